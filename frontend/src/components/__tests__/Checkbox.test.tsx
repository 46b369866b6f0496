import { render, screen, userEvent } from '@testing-library/react-native';

import { Checkbox } from '../Checkbox';

test('exposes its checked state', () => {
  render(<Checkbox label="Walk" isChecked onChange={jest.fn()} />);

  expect(screen.getByRole('checkbox', { name: 'Walk' })).toBeChecked();
});

test('reports the opposite state on press', async () => {
  const onChange = jest.fn();
  render(<Checkbox label="Walk" isChecked={false} onChange={onChange} />);

  await userEvent.press(screen.getByRole('checkbox', { name: 'Walk' }));

  expect(onChange).toHaveBeenCalledWith(true);
});

test('keeps its accessible name when the label is hidden', () => {
  render(<Checkbox label="Walk" isLabelHidden isChecked={false} onChange={jest.fn()} />);

  expect(screen.getByRole('checkbox', { name: 'Walk' })).not.toHaveTextContent('Walk');
});
