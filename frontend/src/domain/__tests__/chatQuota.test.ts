import vectors from '../../../../test-vectors/free-messages.json';
import { countFreeMessagesLeft } from '../chatQuota';

test.each(vectors)('countFreeMessagesLeft: $name', ({ today, expectedCount, ...quota }) => {
  expect(countFreeMessagesLeft(quota, today)).toBe(expectedCount);
});
