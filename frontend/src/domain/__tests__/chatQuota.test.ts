import { countFreeMessagesLeft } from '../chatQuota';

test('a member who never wrote has five messages', () => {
  expect(countFreeMessagesLeft({ chatQuotaDate: null, chatMessageCount: 0 }, '2027-03-10')).toBe(5);
});

test("subtracts today's messages", () => {
  const quota = { chatQuotaDate: '2027-03-10', chatMessageCount: 2 };

  expect(countFreeMessagesLeft(quota, '2027-03-10')).toBe(3);
});

test('resets on the next date', () => {
  const quota = { chatQuotaDate: '2027-03-10', chatMessageCount: 5 };

  expect(countFreeMessagesLeft(quota, '2027-03-11')).toBe(5);
});

test('does not reset when westward travel moves the date back', () => {
  const quota = { chatQuotaDate: '2027-03-10', chatMessageCount: 5 };

  expect(countFreeMessagesLeft(quota, '2027-03-09')).toBe(0);
});
