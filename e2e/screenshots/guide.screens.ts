import { setModelMode } from '../../dev/stack/controls';
import { getComposer, openGuide, sendMessage, spendFreeMessages } from '../support/guideSteps';
import { expect, test } from '../support/screenshotFixtures';

test('starter questions', async ({ page, device, startSignedIn, capture }) => {
  await startSignedIn('free_day_4');
  await openGuide(page);
  await expect(page.getByRole('button', { name: /Where do I start/ })).toBeVisible();
  await capture('guide-empty');

  await device.goOffline();
  await expect(getComposer(page)).toBeDisabled();
  await capture('guide-offline');
});

test('reply and saved step', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('free_day_4');
  await openGuide(page);
  await sendMessage(page, 'Where do I start?');
  await expect(page.getByRole('button', { name: 'Save this step' })).toBeEnabled();
  await capture('guide-reply');

  await page.getByRole('button', { name: 'Save this step' }).click();
  await setModelMode('delay', { delaySeconds: 40 });
  await sendMessage(page, 'And if it comes out short?');
  await expect(page.getByText('3 of 5 free messages left today')).toBeVisible();
  await capture('guide-waiting');

  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: /^Dismiss/ }).scrollIntoViewIfNeeded();
  await capture('guide-saved-steps');
});

test('long history and long draft', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('one_month');
  await openGuide(page);
  await expect(page.getByRole('button', { name: 'Report this' }).last()).toBeInViewport();
  await getComposer(page).fill('I keep going back and forth on this offer. '.repeat(25));
  await expect(page.getByText('74 over')).toBeVisible();
  await capture('guide-over-limit');
});

test('failures', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('free_day_4');
  await openGuide(page);
  await setModelMode('error');
  await sendMessage(page, 'I got an offer but it pays less.');
  await expect(page.getByText("Wren couldn't reply.")).toBeVisible({ timeout: 20_000 });
  await page.route('**/chat', (route) => route.abort());
  await sendMessage(page, 'Are you there?');
  await expect(page.getByText('Not sent.')).toBeVisible();
  await capture('guide-failed');

  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('Discard this message?')).toBeVisible();
  await capture('guide-discard');
});

test('daily limit and support card', async ({ page, createAccount, device, capture }) => {
  const account = await createAccount('free_day_4');
  await spendFreeMessages(account);
  await device.start(account);
  await openGuide(page);
  await sendMessage(page, 'One more thing.');
  await page.getByRole('button', { name: 'Close' }).click();
  await capture('guide-limit');

  await sendMessage(page, 'I don’t want to be alive');
  await expect(page.getByRole('button', { name: 'Find support now' })).toBeVisible();
  await capture('guide-support');
});

test('report a reply', async ({ page, device, startSignedIn, capture }) => {
  await startSignedIn('subscriber_week_4');
  await openGuide(page);
  await page.getByRole('button', { name: 'Report this' }).last().click();
  await page.getByRole('radio', { name: /Not helpful/ }).click();
  await capture('content-report');

  await page.route('**/content-reports', (route) => route.abort());
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('content-report-failed');

  await page.unroute('**/content-reports');
  await device.goOffline();
  await expect(page.getByRole('button', { name: 'Send report' })).toBeDisabled();
  await capture('content-report-offline');

  await device.goOnline();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await capture('content-report-sent');
});
