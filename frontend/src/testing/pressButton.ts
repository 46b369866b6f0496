import { fireEvent, screen } from '@testing-library/react-native';

import { waitForIdle } from './renderWithFakes';

/** Presses a button, and waits for the reads and writes that it starts. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await waitForIdle();
}
