import { render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from '../TextField';

test('reports typed text', async () => {
  const onChangeText = jest.fn();
  render(<TextField label="Name" onChangeText={onChangeText} />);

  await userEvent.type(screen.getByLabelText('Name'), 'Walk');

  expect(onChangeText).toHaveBeenLastCalledWith('Walk');
});

test('forwards the blur event', async () => {
  const onBlur = jest.fn();
  render(<TextField label="Name" onBlur={onBlur} />);

  await userEvent.type(screen.getByLabelText('Name'), 'W');

  expect(onBlur).toHaveBeenCalledTimes(1);
});

test('shows the error instead of the hint', () => {
  render(<TextField label="Name" hint="Keep it short." error="Give it a name." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Give it a name.');
  expect(screen.queryByText('Keep it short.')).not.toBeOnTheScreen();
});

test('announces an error when it appears', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  render(<TextField label="Your answer" />);

  screen.rerender(<TextField label="Your answer" error="Say a little more." />);

  expect(announce).toHaveBeenLastCalledWith('Say a little more.');
});
