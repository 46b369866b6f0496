export interface UnsyncedChange {
  entity: string;
  entityId: string;
  op: 'upsert' | 'delete';
  fields: Record<string, unknown>;
  /** Null while the server has not answered. */
  rejectionCode: string | null;
}

const TEXT_FIELD_NAMES = ['text', 'note', 'name', 'title', 'cue'];

const ENTITY_LABELS: Record<string, string> = {
  dayTask: 'Daily task',
  goal: 'Goal',
  goalStep: 'Goal step',
  habit: 'Habit',
  habitLog: 'Habit tick',
  journalEntry: 'Journal entry',
  path: 'Path',
  reportCorrection: 'Report correction',
  savedStep: 'Saved step',
};

const REJECTION_REASONS: Record<string, string> = {
  not_found: 'What this belongs to is no longer in your account.',
  subscription_required: 'This needs a subscription. Subscribe, then retry.',
  too_large: 'This is too large to send.',
};

/** Returns the text that the member typed in fields, or null when there is none. */
export function findTypedText(fields: object): string | null {
  const values = TEXT_FIELD_NAMES.map((name) => (fields as Record<string, unknown>)[name]);
  return values.find((value): value is string => typeof value === 'string' && value !== '') ?? null;
}

export function getChangeLabel({ entity, op }: UnsyncedChange): string {
  const label = ENTITY_LABELS[entity] ?? 'Change';
  return op === 'delete' ? `${label} removed` : label;
}

export function getFailureReason({ rejectionCode }: UnsyncedChange): string {
  if (rejectionCode === null) return "Couldn't reach Understory. It will keep trying.";
  return REJECTION_REASONS[rejectionCode] ?? "Understory couldn't accept this change.";
}

/**
 * Merges the unanswered changes of each row into one, because every autosave during an outage
 * queues another. Rejected changes stay separate and come first, as only they need a decision.
 */
export function mergePendingChanges<Change extends UnsyncedChange>(changes: Change[]): Change[] {
  const pendingChangesByRow = new Map<string, Change>();
  for (const change of changes.filter(({ rejectionCode }) => rejectionCode === null)) {
    const rowKey = `${change.entity}/${change.entityId}`;
    const fields = { ...pendingChangesByRow.get(rowKey)?.fields, ...change.fields };
    pendingChangesByRow.set(rowKey, { ...change, fields });
  }
  const rejectedChanges = changes.filter(({ rejectionCode }) => rejectionCode !== null);
  return [...rejectedChanges, ...pendingChangesByRow.values()];
}
