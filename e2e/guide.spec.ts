import type { Page } from '@playwright/test';
import { format } from 'date-fns/format';

import { setModelMode } from '../dev/stack/controls';
import { expect, test } from './support/fixtures';
import { getComposer, openGuide, sendMessage, spendFreeMessages } from './support/guideSteps';

const CRISIS_MESSAGE = 'I don’t want to be alive';
// A failing model is tried three times before its job fails.
const JOB_FAILURE_TIMEOUT_MS = 20_000;

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

test('acceptance check 7: the chat input is disabled offline', async ({
  page,
  device,
  startSignedIn,
}) => {
  await startSignedIn('free_day_4');
  await expect(page.getByRole('tab', { name: 'Guide' })).toBeVisible();
  await device.goOffline();

  await openGuide(page);

  await expect(getComposer(page)).toBeDisabled();
  await expect(page.getByText('Available when online.').filter({ visible: true })).toBeVisible();
});

test('acceptance check 11: a crisis message gets the support card and no coaching', async ({
  page,
  startSignedIn,
}) => {
  const account = await startSignedIn('free_day_4');
  await openGuide(page);

  await sendMessage(page, CRISIS_MESSAGE);

  await expect(getButton(page, 'Find support now')).toBeVisible();
  expect(await account.fetchRows('chatMessage')).toContainEqual(
    expect.objectContaining({ role: 'guide', text: '', nextStep: null, safetyFlag: true }),
  );
});

test('an idiom gets an ordinary reply', async ({ page, startSignedIn }) => {
  await startSignedIn('free_day_4');
  await openGuide(page);

  await sendMessage(page, 'These forms are killing me.');

  await expect(getButton(page, 'Report this')).toBeVisible();
  await expect(getButton(page, 'Find support now')).toBeHidden();
});

test('a reply that is taller than the thread opens at its start', async ({
  page,
  startSignedIn,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await setModelMode('delay', { delaySeconds: 1 });
  await startSignedIn('free_day_4');
  await openGuide(page);

  await sendMessage(page, 'Where do I start?');

  const reply = page.getByLabel(/^Wren: /);
  await expect(reply).toBeInViewport({ ratio: 0.8 });
  await expect(getButton(page, 'Report this')).not.toBeInViewport();
});

test.describe('after five free messages', () => {
  test.beforeEach(async ({ page, device, createAccount }) => {
    const account = await createAccount('free_day_4');
    await spendFreeMessages(account);
    await device.start(account);
    await openGuide(page);
  });

  test('acceptance check 8: the sixth message opens the Paywall', async ({ page }) => {
    await sendMessage(page, 'One more thing.');

    await expect(page.getByRole('heading', { name: 'Keep talking with Wren' })).toBeVisible();
  });

  test('a crisis message gets the support card, not the Paywall', async ({ page }) => {
    await sendMessage(page, CRISIS_MESSAGE);

    await expect(getButton(page, 'Find support now')).toBeInViewport();
    await expect(getButton(page, 'Subscribe')).toBeHidden();
  });

  test('the refusal is in view after the Paywall is closed', async ({ page }) => {
    await sendMessage(page, 'One more thing.');

    await getButton(page, 'Close').click();

    await expect(getButton(page, 'Retry')).toBeInViewport({ ratio: 1 });
  });

  test('the refusal stays in view when the window shrinks', async ({ page }) => {
    await sendMessage(page, 'One more thing.');
    await getButton(page, 'Close').click();
    await expect(getButton(page, 'Retry')).toBeInViewport();

    await page.setViewportSize({ width: 390, height: 500 });

    await expect(getButton(page, 'Retry')).toBeInViewport();
  });

  test('the refused message survives a restart', async ({ page, device }) => {
    await sendMessage(page, 'One more thing.');
    await expect(getButton(page, 'Subscribe')).toBeVisible();

    await device.restart();
    await openGuide(page);

    await expect(page.getByText('One more thing.')).toBeInViewport();
    await expect(getButton(page, 'Retry')).toBeEnabled();
  });
});

test.describe('without AI consent', () => {
  test.beforeEach(async ({ page, device, createAccount }) => {
    const account = await createAccount('free_day_4');
    await account.api.PATCH('/account', { body: { aiConsent: false } });
    await device.start(account);
    await openGuide(page);
  });

  test('a crisis message gets the support card', async ({ page }) => {
    await sendMessage(page, CRISIS_MESSAGE);

    await expect(getButton(page, 'Find support now')).toBeVisible();
  });

  test('an ordinary message is answered after the member agrees', async ({ page }) => {
    await sendMessage(page, 'Where do I start?');

    await getButton(page, 'I agree').click();

    await expect(getButton(page, 'Report this')).toBeVisible();
  });
});

test('two retries after a model error give one message and one reply, counted once', async ({
  page,
  startSignedIn,
}) => {
  const account = await startSignedIn('free_day_4');
  await openGuide(page);
  await setModelMode('error');
  await sendMessage(page, 'Where do I start?');
  await expect(getButton(page, 'Retry')).toBeVisible({ timeout: JOB_FAILURE_TIMEOUT_MS });
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Retry')).toBeHidden();
  await expect(getButton(page, 'Retry')).toBeVisible({ timeout: JOB_FAILURE_TIMEOUT_MS });
  await setModelMode('normal');

  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'Report this')).toBeVisible();
  await expect(page.getByText('4 of 5 free messages left today')).toBeVisible();
  expect(await account.fetchRows('chatMessage')).toHaveLength(2);
});

test('the draft survives a restart', async ({ page, device, startSignedIn }) => {
  await startSignedIn('free_day_4');
  await openGuide(page);
  await getComposer(page).fill('Half a thought');
  // The composer shows no save status. Writes run in order, so a later one proves that it ended.
  await page.getByRole('tab', { name: 'Home' }).click();
  const syncRequest = page.waitForRequest('**/sync');
  await page.getByRole('checkbox').first().click();
  await syncRequest;

  await device.restart();
  await openGuide(page);

  await expect(getComposer(page)).toHaveValue('Half a thought');
});

test('a long thread opens at the newest message and pages back to the oldest', async ({
  page,
  startSignedIn,
}) => {
  const account = await startSignedIn('one_month');
  const messages = await account.fetchRows('chatMessage');
  const oldestDate = new Date(Math.min(...messages.map(({ createdAt }) => Date.parse(createdAt))));
  const oldestSeparator = page.getByRole('heading', { name: format(oldestDate, 'EEEE d MMMM') });

  await openGuide(page);

  await expect(getButton(page, 'Report this').last()).toBeInViewport();
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(oldestSeparator).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test('a saved step is ticked on Home, and Wren knows it was done', async ({
  page,
  startSignedIn,
}) => {
  const account = await startSignedIn('free_day_4');
  await openGuide(page);
  await sendMessage(page, 'Where do I start?');
  await getButton(page, 'Save this step').click();
  await expect.poll(() => account.fetchRows('savedStep')).toHaveLength(1);
  const [step] = await account.fetchRows('savedStep');

  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('checkbox', { name: step?.text }).click();
  await expect(page.getByRole('heading', { name: 'Saved from Wren' })).toBeHidden();
  await openGuide(page);
  await sendMessage(page, 'How am I doing?');

  await expect(page.getByText(/I saw that you did the step you saved/)).toBeVisible();
});

test('a reply can be reported', async ({ page, startSignedIn }) => {
  await startSignedIn('subscriber_week_4');
  await openGuide(page);

  await getButton(page, 'Report this').last().click();
  await page.getByRole('radio', { name: /Not helpful/ }).click();
  await getButton(page, 'Send report').click();

  await expect(page.getByRole('heading', { name: 'Thank you for telling us' })).toBeVisible();
});
