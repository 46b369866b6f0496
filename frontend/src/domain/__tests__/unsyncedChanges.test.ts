import {
  findTypedText,
  getChangeLabel,
  mergePendingChanges,
  type UnsyncedChange,
} from '../unsyncedChanges';

function buildChange(changes: Partial<UnsyncedChange>): UnsyncedChange {
  return {
    entity: 'dayTask',
    entityId: 'task-1',
    op: 'upsert',
    fields: {},
    rejectionCode: null,
    ...changes,
  };
}

test('pending changes of one row merge into its latest text', () => {
  const changes = [
    buildChange({ fields: { note: 'Paid' } }),
    buildChange({ fields: { note: 'Paid the gas bill' } }),
    buildChange({ fields: { difficulty: 'easy' } }),
  ];

  expect(mergePendingChanges(changes)).toEqual([
    buildChange({ fields: { note: 'Paid the gas bill', difficulty: 'easy' } }),
  ]);
});

test('a rejected change stays separate, ahead of pending ones', () => {
  const pendingChange = buildChange({ fields: { note: 'Paid' } });
  const rejectedChange = buildChange({ fields: { note: 'Called' }, rejectionCode: 'not_found' });

  expect(mergePendingChanges([pendingChange, rejectedChange])).toEqual([
    rejectedChange,
    pendingChange,
  ]);
});

test('a tick has no typed text', () => {
  expect(findTypedText({ habitId: 'habit-1', date: '2027-03-10', done: true })).toBeNull();
});

test('a deletion is labelled as one', () => {
  expect(getChangeLabel(buildChange({ entity: 'goal', op: 'delete' }))).toBe('Goal removed');
});
