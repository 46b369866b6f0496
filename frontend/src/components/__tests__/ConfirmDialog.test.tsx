import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { ConfirmDialog } from '../ConfirmDialog';

function renderDialog(props: Partial<ComponentProps<typeof ConfirmDialog>>): void {
  render(
    <ConfirmDialog
      isOpen
      title="Delete this habit?"
      message="Its reminders stop."
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
      {...props}
    />,
  );
}

test('renders nothing while closed', () => {
  renderDialog({ isOpen: false });

  expect(screen.queryByRole('heading')).not.toBeOnTheScreen();
});

test('calls onConfirm from the confirm button', async () => {
  const onConfirm = jest.fn();
  renderDialog({ onConfirm });

  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('calls onCancel from the cancel button', async () => {
  const onCancel = jest.fn();
  renderDialog({ onCancel });

  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('ignores a dismissal while loading', () => {
  const onCancel = jest.fn();
  renderDialog({ onCancel, isLoading: true });

  fireEvent(screen.getByRole('heading'), 'accessibilityEscape');

  expect(onCancel).not.toHaveBeenCalled();
});
