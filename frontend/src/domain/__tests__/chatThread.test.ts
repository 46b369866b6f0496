import { getLocalInstant } from '../calendarDate';
import { buildThread, getNextMessageTime, type ThreadMessage } from '../chatThread';

function buildMessage(id: string, date: string, time: string): ThreadMessage {
  const createdAt = getLocalInstant(date, time).toISOString();
  return {
    id,
    text: id,
    createdAt,
    role: 'user',
    safetyFlag: false,
    replyStatus: null,
    nextStep: null,
  };
}

describe('buildThread', () => {
  test('orders sent and unsent messages by time', () => {
    const messages = [
      buildMessage('c', '2027-03-10', '11:00'),
      buildMessage('a', '2027-03-10', '09:00'),
    ];

    const thread = buildThread(messages, [buildMessage('b', '2027-03-10', '10:00')]);

    expect(thread.map(({ id }) => id)).toEqual(['a', 'b', 'c']);
  });

  test('starts each local date with a separator', () => {
    const messages = [
      buildMessage('a', '2027-03-09', '23:59'),
      buildMessage('b', '2027-03-10', '00:01'),
      buildMessage('c', '2027-03-10', '23:59'),
    ];

    const separatorDates = buildThread(messages, []).map((item) => item.separatorDate);

    expect(separatorDates).toEqual(['2027-03-09', '2027-03-10', null]);
  });

  test('omits the device copy of a message that the server has', () => {
    const message = buildMessage('a', '2027-03-10', '09:00');

    expect(buildThread([message], [message])).toMatchObject([{ id: 'a', isUnsent: false }]);
  });
});

describe('getNextMessageTime', () => {
  const lastMessage = { id: 'a', text: 'a', createdAt: '2027-03-10T09:00:00.000Z' };

  test('is the current time', () => {
    const now = new Date('2027-03-10T10:00:00Z');

    expect(getNextMessageTime(lastMessage, now)).toBe('2027-03-10T10:00:00.000Z');
  });

  test('follows the last message when the clock is behind', () => {
    const now = new Date('2027-03-10T08:00:00Z');

    expect(getNextMessageTime(lastMessage, now)).toBe('2027-03-10T09:00:00.001Z');
  });
});
