import { getCurrentDayNumber } from '../pathDays';
import { getResumptionOffer, type ResumptionInput } from '../pathResumption';

/** A subscriber who started on 1 March and did day 4 on 4 March. */
function buildInput(today: string, changes: Partial<ResumptionInput> = {}): ResumptionInput {
  const { startDate = '2027-03-01' } = changes;
  return {
    startDate,
    today,
    currentDayNumber: getCurrentDayNumber(startDate, today),
    isSubscribed: true,
    lastLockedDayNumber: 0,
    days: [{ dayNumber: 4, completedOn: '2027-03-04' }],
    ...changes,
  };
}

test('offers the day after the last done day after three inactive days', () => {
  expect(getResumptionOffer(buildInput('2027-03-08'))).toEqual({
    dayNumber: 5,
    startDate: '2027-03-04',
  });
});

test('makes no offer after two inactive days', () => {
  expect(getResumptionOffer(buildInput('2027-03-07'))).toBeNull();
});

test('offers day 1 when nothing is done', () => {
  expect(getResumptionOffer(buildInput('2027-03-04', { days: [] }))).toEqual({
    dayNumber: 1,
    startDate: '2027-03-04',
  });
});

test('counts the late completion of a missed day as activity', () => {
  const days = [{ dayNumber: 4, completedOn: '2027-03-07' }];

  expect(getResumptionOffer(buildInput('2027-03-08', { days }))).toBeNull();
});

test('counts inactivity from the last resumption', () => {
  expect(getResumptionOffer(buildInput('2027-03-09', { startDate: '2027-03-04' }))).toBeNull();
});

test('offers a late subscriber the day that was locked', () => {
  const input = buildInput('2027-03-06', { lastLockedDayNumber: 6 });

  expect(getResumptionOffer(input)).toMatchObject({ dayNumber: 5 });
});

test('makes no offer to a member who subscribes on the first locked day', () => {
  expect(getResumptionOffer(buildInput('2027-03-05', { lastLockedDayNumber: 5 }))).toBeNull();
});

test('makes no offer to a free member', () => {
  expect(getResumptionOffer(buildInput('2027-03-08', { isSubscribed: false }))).toBeNull();
});

test('makes no offer after day 30', () => {
  expect(getResumptionOffer(buildInput('2027-03-31'))).toBeNull();
});
