import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from '../Button';
import { RootScene } from '../RootScene';
import { Screen } from '../Screen';

test('shows the title as a heading', () => {
  render(<Screen title="Journal" />);

  expect(screen.getByRole('heading', { name: 'Journal' })).toBeOnTheScreen();
});

test('keeps the back button operable over a hero', async () => {
  const onBack = jest.fn();
  render(<Screen onBack={onBack} hero={<RootScene height={200} isGrowing />} />);

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(onBack).toHaveBeenCalledTimes(1);
});

test.each([true, false])('shows the footer when isScrollable is %s', (isScrollable) => {
  render(
    <Screen isScrollable={isScrollable} footer={<Button label="Next" onPress={jest.fn()} />} />,
  );

  expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
});
