import vectors from '../../../../test-vectors/letter-week.json';
import { formatWeekRange, getPreviousWeekStart, splitParagraphs } from '../letters';

test.each(vectors)('getPreviousWeekStart: $name', ({ today, expectedWeekStart }) => {
  expect(getPreviousWeekStart(today)).toBe(expectedWeekStart);
});

test.each([
  ['2027-01-25', '25–31 January'],
  ['2027-03-29', '29 March – 4 April'],
  ['2026-12-21', '21–27 December 2026'],
])('formats the week of %s as %s', (weekStart, expectedLabel) => {
  expect(formatWeekRange(weekStart, '2027-04-10')).toBe(expectedLabel);
});

test('splits a body at blank lines', () => {
  expect(splitParagraphs('One.\r\n\r\nTwo.\n\n\n')).toEqual(['One.', 'Two.']);
});
