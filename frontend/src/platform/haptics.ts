import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** Tactile feedback. No method throws. */
export interface Haptics {
  /** A light tap, for ticking a habit or choosing an option. */
  playSelection(): void;
  /** A stronger pattern, for finishing a task. */
  playSuccess(): void;
}

function ignoreError(): void {
  // Feedback is optional: a device without a vibrator must not fail the action that requested it.
}

export const haptics: Haptics = {
  playSelection() {
    selectionAsync().catch(ignoreError);
  },
  playSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
  },
};
