import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

function NameField(): ReactElement {
  const [name, setName] = useState('');
  return <TextField label="Name" value={name} onChangeText={setName} />;
}

function createSheet(isOpen: boolean, onClose: () => void = jest.fn()): ReactElement {
  return (
    <Sheet isOpen={isOpen} title="New habit" onClose={onClose}>
      <NameField />
    </Sheet>
  );
}

test('renders nothing before it opens', () => {
  render(createSheet(false));

  expect(screen.toJSON()).toBeNull();
});

test('calls onClose from the close button', async () => {
  const onClose = jest.fn();
  render(createSheet(true, onClose));

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("calls onClose for the platform's back action", () => {
  const eventName = Platform.select({ ios: 'accessibilityEscape', default: 'requestClose' });
  const onClose = jest.fn();
  render(createSheet(true, onClose));

  fireEvent(screen.getByRole('heading', { name: 'New habit' }), eventName);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('hides its content from screen readers as soon as it closes', () => {
  render(createSheet(true));

  screen.rerender(createSheet(false));

  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
});

test('resets the state of its content when it reopens', async () => {
  render(createSheet(true));
  await userEvent.type(screen.getByLabelText('Name'), 'Walk');

  screen.rerender(createSheet(false));
  screen.rerender(createSheet(true));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});
