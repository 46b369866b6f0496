import { expect, test } from './support/fixtures';

test('a stored session opens the app after an offline restart', async ({
  page,
  device,
  startSignedIn,
}) => {
  await startSignedIn('free_day_4');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await device.goOffline();
  await device.restart();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
