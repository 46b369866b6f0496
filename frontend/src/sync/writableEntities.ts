import type { Fields, WritableEntity, WritableFields } from '../api/types';

interface WriteRules<E extends WritableEntity> {
  fieldNames: (keyof WritableFields<E>)[];
  /** The field whose edits carry baseText. */
  textFieldName?: keyof WritableFields<E>;
  /** The server-written fields of a row that the device creates. Absent when it cannot create one. */
  initialFields?: Partial<Fields<E>>;
}

export interface AnyWriteRules {
  fieldNames: string[];
  textFieldName?: string;
  initialFields?: object;
}

/** Parents come before their children, which is the order in which the server can create them. */
const WRITE_RULES: { [E in WritableEntity]: WriteRules<E> } = {
  path: { fieldNames: ['startDate', 'cue', 'reminderTime'] },
  dayTask: {
    fieldNames: ['completedAt', 'completedOn', 'skippedOn', 'note', 'variant', 'difficulty'],
    textFieldName: 'note',
  },
  habit: { fieldNames: ['name', 'weekdays', 'reminderTime', 'archived'], initialFields: {} },
  habitLog: { fieldNames: ['habitId', 'date', 'done'], initialFields: {} },
  journalEntry: {
    fieldNames: ['text', 'localDate'],
    textFieldName: 'text',
    initialFields: {
      conflictSourceId: null,
      reflection: null,
      reflectionRoot: null,
      reflectionStatus: null,
      reflectionSourceUpdatedAt: null,
      safetyFlag: false,
    },
  },
  goal: { fieldNames: ['title', 'targetDate'], initialFields: { stepsStatus: null } },
  goalStep: { fieldNames: ['goalId', 'order', 'text', 'done'], initialFields: {} },
  savedStep: { fieldNames: ['text', 'status'], initialFields: {} },
  reportCorrection: { fieldNames: ['reportId', 'section', 'text'], initialFields: {} },
};

export const WRITABLE_ENTITIES = Object.keys(WRITE_RULES);

/** Returns undefined for an entity that only the server writes. */
export function getWriteRules(entity: string): AnyWriteRules | undefined {
  return (WRITE_RULES as Record<string, AnyWriteRules>)[entity];
}
