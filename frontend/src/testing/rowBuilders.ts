import type { Entity, Fields, Row } from '../api/types';
import type { RootLevels } from '../domain/roots';

export const USER_ID = 'user-1';
/** The date of FakeClock's default time, a Wednesday. */
export const TODAY = '2027-03-10';

const INSTANT = '2027-03-01T09:00:00.000Z';
const TIMESTAMPS = { createdAt: INSTANT, updatedAt: INSTANT };

export const SUBSCRIBER_FIELDS = {
  subscriptionStatus: 'active',
  subscriptionExpiresAt: '2028-01-01T00:00:00.000Z',
} as const;

export const ROOT_LEVELS: RootLevels = {
  self_direction: 3,
  connection: 4,
  financial_clarity: 1,
  growth_skill: 3,
  purpose: 2,
  body_energy: 3,
};

export interface BuiltRow<E extends Entity> {
  entity: E;
  id: string;
  fields: Fields<E>;
}

function createBuilder<E extends Entity>(
  entity: E,
  defaultId: string,
  defaults: NoInfer<Fields<E>>,
) {
  return (changes: Partial<Row<E>> = {}): BuiltRow<E> => {
    const { id = defaultId, ...fields } = changes as { id?: string };
    return { entity, id, fields: { ...defaults, ...fields } };
  };
}

export const buildUser = createBuilder('user', USER_ID, {
  email: 'member@example.com',
  displayName: null,
  createdAt: INSTANT,
  timezone: 'UTC',
  subscriptionStatus: 'none',
  subscriptionExpiresAt: null,
  aiConsent: true,
  aiProviderName: 'Example AI',
  chatQuotaDate: null,
  chatMessageCount: 0,
});

export const buildAssessment = createBuilder('assessment', 'assessment-1', {
  status: 'reported',
  safetyFlag: false,
  flaggedQuestionIds: [],
  startedAt: INSTANT,
  completedAt: null,
});

export const buildAnswer = createBuilder('answer', 'assessment-1:financial_clarity_2', {
  assessmentId: 'assessment-1',
  questionId: 'financial_clarity_2',
  root: 'financial_clarity',
  text: 'There is a pile of letters. I pick one up and make tea instead.',
  updatedAt: INSTANT,
});

export const buildReport = createBuilder('report', 'report-1', {
  assessmentId: 'assessment-1',
  working: 'You keep showing up for people.',
  avoiding: 'You leave the letters unopened.',
  keyGap: 'You make choices without looking at the numbers.',
  workingQuote: null,
  avoidingQuote: null,
  keyGapQuote: { questionId: 'financial_clarity_2', text: 'I pick one up and make tea instead.' },
  rootNotes: {
    self_direction: 'You finish some of what you choose.',
    connection: 'You stay in regular contact.',
    financial_clarity: 'You do not look at your accounts.',
    growth_skill: 'You practise now and then.',
    purpose: 'You can name what matters.',
    body_energy: 'You walk on some days.',
  },
  rootLevels: ROOT_LEVELS,
  focusRoot: 'financial_clarity',
  localDate: '2027-03-01',
  createdAt: INSTANT,
});

export const buildCorrection = createBuilder('reportCorrection', 'correction-1', {
  reportId: 'report-1',
  section: 'keyGap',
  text: 'I do look, but only at night.',
  ...TIMESTAMPS,
});

export const buildPath = createBuilder('path', 'path-1', {
  reportId: 'report-1',
  focusRoot: 'financial_clarity',
  startDate: TODAY,
  cue: null,
  reminderTime: null,
  status: 'active',
  ...TIMESTAMPS,
});

export const buildTask = createBuilder('dayTask', 'path-1-day-1', {
  pathId: 'path-1',
  dayNumber: 1,
  root: 'financial_clarity',
  title: 'Task 1',
  body: 'Put the next payment date in your calendar.',
  doneWhen: 'One date is saved.',
  minutes: 5,
  cue: 'after dinner',
  twoMinuteVersion: 'Find one payment date.',
  alternative: 'Write the date on paper.',
  completedAt: null,
  completedOn: null,
  skippedOn: null,
  note: null,
  variant: 'full',
  difficulty: null,
  updatedAt: INSTANT,
});

/** A path and its 30 tasks. Task n has the id `<path id>-day-<n>` and the title "Task n". */
export function buildPathWithTasks(
  pathChanges: Partial<Row<'path'>> = {},
  changesByDay: Record<number, Partial<Row<'dayTask'>>> = {},
): (BuiltRow<'path'> | BuiltRow<'dayTask'>)[] {
  const path = buildPath(pathChanges);
  const tasks = Array.from({ length: 30 }, (_, index) => index + 1).map((dayNumber) =>
    buildTask({
      id: `${path.id}-day-${dayNumber}`,
      pathId: path.id,
      dayNumber,
      title: `Task ${dayNumber}`,
      ...changesByDay[dayNumber],
    }),
  );
  return [path, ...tasks];
}

export const buildHabit = createBuilder('habit', 'habit-1', {
  name: 'Walk',
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  reminderTime: null,
  archived: false,
  ...TIMESTAMPS,
});

export function buildHabitLog(habitId: string, date: string, done = true): BuiltRow<'habitLog'> {
  const fields = { habitId, date, done, updatedAt: INSTANT };
  return { entity: 'habitLog', id: `${habitId}:${date}`, fields };
}

export const buildEntry = createBuilder('journalEntry', 'entry-1', {
  text: 'Opened two letters.',
  localDate: TODAY,
  conflictSourceId: null,
  reflection: null,
  reflectionRoot: null,
  reflectionStatus: null,
  reflectionSourceUpdatedAt: null,
  safetyFlag: false,
  ...TIMESTAMPS,
});

export const buildChatMessage = createBuilder('chatMessage', 'message-1', {
  role: 'user',
  text: 'Where do I start?',
  createdAt: INSTANT,
  safetyFlag: false,
  replyStatus: null,
  replyToId: null,
  nextStep: null,
});

export const buildSavedStep = createBuilder('savedStep', 'message-2', {
  text: 'Add up one month of fixed costs.',
  status: 'saved',
  ...TIMESTAMPS,
});

export const buildLetter = createBuilder('weeklyLetter', 'letter-1', {
  weekStart: '2027-03-01',
  status: 'ready',
  title: 'You stopped guessing.',
  body: 'Five tasks, and a decision made with the numbers in front of you.',
  rootLevels: ROOT_LEVELS,
  createdAt: '2027-03-08T06:00:00.000Z',
});

export const buildGoal = createBuilder('goal', 'goal-1', {
  title: 'Run a 5k',
  targetDate: null,
  stepsStatus: null,
  ...TIMESTAMPS,
});

export const buildGoalStep = createBuilder('goalStep', 'step-1', {
  goalId: 'goal-1',
  order: 0,
  text: 'Walk the route once.',
  done: false,
  updatedAt: INSTANT,
});
