import { buildJournalList, getSearchTerms } from '../journalList';

function createEntry(id: string, localDate: string, text = 'Stored text') {
  return { id, localDate, text, conflictSourceId: null, reflectionRoot: null };
}

function createDraft(id: string, localDate: string, text = 'Draft text') {
  return { target: { id, localDate }, text };
}

test('marks only the first entry of each date', () => {
  const entries = [
    createEntry('a', '2027-03-10'),
    createEntry('b', '2027-03-10'),
    createEntry('c', '2027-03-09'),
  ];

  const list = buildJournalList(entries, [], '');

  expect(list.map((entry) => entry.isFirstOfDate)).toEqual([true, false, true]);
});

test('lists a draft without a row under its date', () => {
  const entries = [createEntry('a', '2027-03-10'), createEntry('c', '2027-03-08')];

  const list = buildJournalList(entries, [createDraft('b', '2027-03-09')], '');

  expect(list.map((entry) => entry.id)).toEqual(['a', 'b', 'c']);
});

test('lists a draft in place of its row', () => {
  const list = buildJournalList(
    [createEntry('a', '2027-03-10')],
    [createDraft('a', '2027-03-10')],
    '',
  );

  expect(list).toMatchObject([{ text: 'Draft text', isOverLimit: true }]);
});

test('keeps only the drafts that contain every word of the query', () => {
  const drafts = [
    createDraft('a', '2027-03-10', 'The gas bill'),
    createDraft('b', '2027-03-10', 'The phone bill'),
  ];

  expect(buildJournalList([], drafts, 'BILL gas')).toMatchObject([{ id: 'a' }]);
});

test.each(['"gas bill"', '“gas bill”', ' gas,bill '])('searches %s as two plain words', (query) => {
  expect(getSearchTerms(query)).toBe('gas bill');
});
