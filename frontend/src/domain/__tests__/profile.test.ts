import {
  describeSubscription,
  describeSync,
  isDeletionConfirmed,
  validateDisplayName,
} from '../profile';

test.each(['DELETE', ' delete ', 'Delete\n'])('%j confirms deletion', (typedText) => {
  expect(isDeletionConfirmed(typedText)).toBe(true);
});

test.each(['', 'DELET', "don't delete"])('%j does not confirm deletion', (typedText) => {
  expect(isDeletionConfirmed(typedText)).toBe(false);
});

test('a name of 60 emoji is valid', () => {
  expect(validateDisplayName('🌱'.repeat(60))).toBeNull();
});

test('a name of 61 characters is refused', () => {
  expect(validateDisplayName('a'.repeat(61))).toBe('Shorten this to 60 characters or fewer.');
});

test.each([
  [false, null, 'Free'],
  [true, '2027-04-01T12:00:00.000Z', 'Active'],
  [false, '2027-03-01T12:00:00.000Z', 'Ended'],
])('isSubscribed %s with expiry %s is %s', (isSubscribed, expiresAt, expectedStatus) => {
  expect(describeSubscription(isSubscribed, expiresAt, '2027-03-10').status).toBe(expectedStatus);
});

test.each([
  [{ queuedRowCount: 0, isOnline: true, hasLastPassFailed: false }, 'Up to date'],
  [
    { queuedRowCount: 2, isOnline: false, hasLastPassFailed: false },
    '2 changes only on this phone',
  ],
  [
    { queuedRowCount: 0, isOnline: true, hasLastPassFailed: true },
    "Couldn't reach Understory. It will keep trying.",
  ],
])('sync progress %j reads "%s"', (progress, expectedText) => {
  expect(describeSync(progress)).toBe(expectedText);
});
