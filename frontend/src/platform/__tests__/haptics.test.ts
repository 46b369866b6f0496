import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(() => Promise.resolve()),
  selectionAsync: jest.fn(),
}));

test('plays the success pattern', () => {
  haptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('handles a rejection from the library', () => {
  const rejection = Promise.reject(new Error('No vibrator'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(selectionAsync).mockReturnValue(rejection);

  haptics.playSelection();

  expect(catchSpy).toHaveBeenCalled();
});
