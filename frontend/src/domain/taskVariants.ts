import type { DayState } from './pathDays';

export type TaskVariant = 'full' | 'twoMinute' | 'alternative';
export type TaskDifficulty = 'easy' | 'aboutRight' | 'hard';

const TWO_MINUTE_DURATION = 2;
const DIFFICULT_DAY_THRESHOLD = 2;

interface DayOutcome {
  dayNumber: number;
  state: DayState;
  difficulty: TaskDifficulty | null;
}

interface TaskContent {
  body: string | null;
  doneWhen: string | null;
  minutes: number | null;
  twoMinuteVersion: string | null;
  alternative: string | null;
}

type VariantContent = Pick<TaskContent, 'body' | 'doneWhen' | 'minutes'>;

/** True when each of the two days before dayNumber was missed or rated hard. */
export function shouldSuggestTwoMinuteVariant(days: DayOutcome[], dayNumber: number): boolean {
  const difficultDays = days
    .filter((day) => day.dayNumber < dayNumber)
    .slice(-DIFFICULT_DAY_THRESHOLD)
    .filter((day) => day.state === 'missed' || day.difficulty === 'hard');
  return difficultDays.length === DIFFICULT_DAY_THRESHOLD;
}

/** Returns the instructions of variant. doneWhen and minutes describe only the full task. */
export function getVariantContent(task: TaskContent, variant: TaskVariant): VariantContent {
  switch (variant) {
    case 'full':
      return { body: task.body, doneWhen: task.doneWhen, minutes: task.minutes };
    case 'twoMinute':
      return { body: task.twoMinuteVersion, doneWhen: null, minutes: TWO_MINUTE_DURATION };
    case 'alternative':
      return { body: task.alternative, doneWhen: null, minutes: null };
  }
}
