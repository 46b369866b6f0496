import type { TaskDifficulty, TaskVariant } from '../../../domain/taskVariants';

export const VARIANT_LABELS: Record<TaskVariant, string | null> = {
  full: null,
  twoMinute: 'Two-minute version',
  alternative: 'Another way in',
};

export const DIFFICULTY_LABELS: Record<TaskDifficulty, string> = {
  easy: 'Easy',
  aboutRight: 'About right',
  hard: 'Hard',
};

export const PENDING_TASK_MESSAGE = "This task will appear as soon as you're connected.";
