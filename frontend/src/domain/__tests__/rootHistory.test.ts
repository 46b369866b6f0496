import { ROOT_LEVELS } from '../../testing/rowBuilders';
import { listDates } from '../calendarDate';
import {
  describeRootHistory,
  type LevelPoint,
  listLevelPoints,
  selectPointWindow,
} from '../rootHistory';

function createPoint(date: string, purposeLevel = 2): LevelPoint {
  const levels = { ...ROOT_LEVELS, purpose: purposeLevel };
  return { id: date, source: 'week', date, createdAt: `${date}T06:00:00.000Z`, levels };
}

describe('listLevelPoints', () => {
  const letter = {
    id: 'letter',
    weekStart: '2027-03-01',
    createdAt: '2027-03-08T06:00:00.000Z',
    rootLevels: ROOT_LEVELS,
  };

  test.each([
    ['2027-03-03', ['report', 'letter']],
    ['2027-03-08', ['letter', 'report']],
  ])('orders a report from noon on %s and the letter of 8 March as %j', (date, expectedIds) => {
    const createdAt = `${date}T12:00:00.000Z`;
    const report = { id: 'report', localDate: date, createdAt, rootLevels: ROOT_LEVELS };

    expect(listLevelPoints([report], [letter]).map((point) => point.id)).toEqual(expectedIds);
  });

  test('omits a letter without levels', () => {
    expect(listLevelPoints([], [{ ...letter, rootLevels: null }])).toEqual([]);
  });
});

describe('selectPointWindow', () => {
  const points = listDates('2027-01-01', 150).map((date) => createPoint(date));

  test('starts with the newest eight points', () => {
    const expectedWindow = { points: points.slice(142), hasEarlier: true, hasLater: false };

    expect(selectPointWindow(points, 0)).toEqual(expectedWindow);
  });

  test('fills the oldest page', () => {
    const expectedWindow = { points: points.slice(0, 8), hasEarlier: false, hasLater: true };

    expect(selectPointWindow(points, 18)).toEqual(expectedWindow);
  });
});

describe('describeRootHistory', () => {
  test('names the first level and each change', () => {
    const points = [
      createPoint('2027-03-01', 2),
      createPoint('2027-03-08', 2),
      createPoint('2027-03-15', 3),
    ];

    expect(describeRootHistory(points, 'purpose', '2027-03-20')).toBe(
      'Purpose and Meaning: Stirring on 1 March, then Growing on 15 March.',
    );
  });

  test('says when the level did not change', () => {
    const points = [createPoint('2027-03-01'), createPoint('2027-03-08')];

    expect(describeRootHistory(points, 'purpose', '2027-03-20')).toBe(
      'Purpose and Meaning: Stirring on 1 March, with no change.',
    );
  });
});
