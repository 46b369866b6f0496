import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from '../Button';

test('calls onPress without the press event', async () => {
  const onPress = jest.fn();
  render(<Button label="Next" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(onPress).toHaveBeenCalledWith();
});

test('ignores a press while disabled', async () => {
  const onPress = jest.fn();
  render(<Button label="Next" onPress={onPress} isDisabled />);

  await userEvent.press(screen.getByRole('button', { name: 'Next', disabled: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('ignores a press while loading', async () => {
  const onPress = jest.fn();
  render(<Button label="Next" onPress={onPress} isLoading />);

  await userEvent.press(screen.getByRole('button', { name: 'Next', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
