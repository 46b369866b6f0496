import { readRows } from '../../sync/readRows';
import { createSyncDevice } from '../../testing/createSyncDevice';
import { buildEntry, buildHabitLog } from '../../testing/rowBuilders';

test.each([
  { name: 'another case', search: 'CAFÉ' },
  { name: 'no accent', search: 'cafe' },
  { name: 'a straight apostrophe', search: "didn't" },
  { name: 'words in another order', search: '  today   café ' },
  { name: 'an emoji', search: '☕' },
])('finds an entry by a query with $name', async ({ search }) => {
  const { orm } = await createSyncDevice([
    buildEntry({ text: 'Didn’t go to the café\r\ntoday ☕' }),
  ]);

  expect(await readRows(orm, 'journalEntry', { search })).toHaveLength(1);
});

test.each(['%', '_', "' OR 1=1 --"])('treats %s in a query as text', async (search) => {
  const { orm } = await createSyncDevice([buildEntry({ text: 'Plan' })]);

  expect(await readRows(orm, 'journalEntry', { search })).toEqual([]);
});

test('limits a group to an inclusive range', async () => {
  const { orm } = await createSyncDevice([
    buildHabitLog('habit-1', '2027-03-03'),
    buildHabitLog('habit-1', '2027-03-04'),
    buildHabitLog('habit-2', '2027-03-05'),
    buildHabitLog('habit-1', '2027-03-10'),
  ]);

  const logs = await readRows(orm, 'habitLog', {
    group: 'habit-1',
    from: '2027-03-04',
    to: '2027-03-10',
  });

  expect(logs.map((log) => log.date)).toEqual(['2027-03-04', '2027-03-10']);
});
