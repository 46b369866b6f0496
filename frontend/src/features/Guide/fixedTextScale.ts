/** Text that never scrolls stops growing here, so that the thread has room above the keyboard. */
export const MAX_FIXED_TEXT_SCALE = 1.3;
