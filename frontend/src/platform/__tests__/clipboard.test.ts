import { setStringAsync } from 'expo-clipboard';

import { clipboard } from '../clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('copies the text unchanged', async () => {
  await clipboard.copyText(' two\nlines ');

  expect(setStringAsync).toHaveBeenCalledWith(' two\nlines ');
});
