import { enableAppLock, openProfile, unlockApp } from './support/accountSteps';
import { expect, test } from './support/fixtures';

test('the app lock hides an open sheet, and unlocking returns to its typed text', async ({
  page,
  device,
  startSignedIn,
}) => {
  await startSignedIn('free_day_4');
  await enableAppLock(page);
  await openProfile(page);
  await page.getByRole('button', { name: 'Name' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Half-typed');

  await device.sendToBackground();
  await device.bringToForeground();

  await expect(page.getByRole('heading')).toHaveText(['Understory is locked']);
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await unlockApp(page);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Half-typed');
});

test('the app starts locked, with Support reachable', async ({ page, device, startSignedIn }) => {
  await startSignedIn('free_day_4');
  await enableAppLock(page);
  await page.addInitScript(() => {
    globalThis.configureUnderstoryDev = (controls) => {
      controls.deviceAuthenticator.shouldSucceed = false;
    };
  });

  await device.restart();
  await page.getByRole('link', { name: 'Get support' }).click();
  await page.getByRole('button', { name: 'Change country' }).click();
  await page.getByRole('radio', { name: 'Australia' }).click();

  await expect(page.getByRole('link', { name: 'Call 13 11 14' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('heading')).toHaveText(['Understory is locked']);
  await expect(page.getByRole('tab')).toHaveCount(0);
});
