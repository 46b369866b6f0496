import { Linking } from 'react-native';

import { linkOpener } from '../linkOpener';

test('resolves to true when an app opens the URL', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  expect(await linkOpener.openUrl('https://understory.test')).toBe(true);
});

test('resolves to false when no app opens the URL', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));

  expect(await linkOpener.openUrl('tel:5550100')).toBe(false);
});
