import type { CalendarDate } from './calendarDate';
import { formatDayAndMonth } from './dateFormat';
import { validateRequiredText } from './requiredText';
import { MAX_LENGTHS } from './text';

const LATEST_DATE: CalendarDate = '9999-12-31';

export interface GoalValues {
  title: string;
  targetDate: CalendarDate | null;
}

interface Goal {
  id: string;
  targetDate: CalendarDate | null;
}

interface Step {
  goalId: string;
  order: number;
  done: boolean;
}

export function validateGoal({ title }: GoalValues) {
  return { title: validateRequiredText(title, MAX_LENGTHS.goalTitle, 'Give your goal a title.') };
}

export function validateStep({ text }: { text: string }) {
  return { text: validateRequiredText(text, MAX_LENGTHS.step, 'Write the step first.') };
}

/** Returns the order of a step that is added after steps. */
export function getNextStepOrder(steps: readonly Pick<Step, 'order'>[]): number {
  return Math.max(-1, ...steps.map((step) => step.order)) + 1;
}

/** Sorts by the nearest target date. Goals without one come last; ties keep their order. */
export function sortGoals<G extends Goal>(goals: readonly G[]): G[] {
  return [...goals].sort((first, second) =>
    (first.targetDate ?? LATEST_DATE).localeCompare(second.targetDate ?? LATEST_DATE),
  );
}

/**
 * Returns the first unticked step of the first goal, in sortGoals order, that has one. steps must
 * be in ascending order. A step whose goal is not in goals is ignored.
 */
export function findNextStep<S extends Step>(
  goals: readonly Goal[],
  steps: readonly S[],
): S | undefined {
  return sortGoals(goals)
    .flatMap((goal) => steps.filter((step) => step.goalId === goal.id))
    .find((step) => !step.done);
}

/** "No steps yet", "2 of 5 steps done" or "All steps done". */
export function formatStepProgress(steps: readonly Pick<Step, 'done'>[]): string {
  if (steps.length === 0) return 'No steps yet';
  const doneCount = steps.filter((step) => step.done).length;
  if (doneCount === steps.length) return 'All steps done';
  return `${doneCount} of ${steps.length} ${steps.length === 1 ? 'step' : 'steps'} done`;
}

/** "By 1 March". */
export function formatTargetDate(targetDate: CalendarDate, today: CalendarDate): string {
  return `By ${formatDayAndMonth(targetDate, today)}`;
}
