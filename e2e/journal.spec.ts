import { expect, test } from './support/fixtures';
import {
  fetchEntryTexts,
  getEditor,
  getEntryCard,
  leaveEntry,
  openEntry,
  openJournal,
  startEntry,
} from './support/journalSteps';

test('an entry is in the list after an immediate Back', async ({ page, startSignedIn }) => {
  await startSignedIn('free_day_4');
  await openJournal(page);

  await startEntry(page, 'Written in a hurry');
  await leaveEntry(page);

  await expect(getEntryCard(page, 'Written in a hurry')).toBeVisible();
});

test('10,050 pasted characters survive a restart', async ({ page, device, startSignedIn }) => {
  const text = 'abcdefghi.'.repeat(1005);
  const account = await startSignedIn('free_day_4');
  await openJournal(page);
  await startEntry(page, text);
  await expect(page.getByText('Saved on this phone')).toBeVisible();

  await device.restart();
  await openJournal(page);
  await openEntry(page, 'Too long to sync');

  await expect(getEditor(page)).toHaveValue(text);
  await expect(page.getByText('50 over')).toBeInViewport();
  expect(await fetchEntryTexts(account)).toEqual([]);
});

test('the last of 40 lines stays above Reflect on a small phone', async ({
  page,
  startSignedIn,
}) => {
  // 568 points, less a 216-point keyboard.
  await page.setViewportSize({ width: 320, height: 352 });
  await startSignedIn('free_day_4');
  await openJournal(page);
  await startEntry(page, 'Line\n'.repeat(39));

  await page.keyboard.type('Last line');

  const reflectButton = page.getByRole('button', { name: 'Reflect' });
  await expect(reflectButton).toBeInViewport({ ratio: 1 });
  const editorBottom = await getEditor(page).evaluate(
    (node) => node.getBoundingClientRect().bottom,
  );
  const buttonTop = await reflectButton.evaluate((node) => node.getBoundingClientRect().top);
  expect(editorBottom).toBeLessThanOrEqual(buttonTop);
});

test('Reflect shows a reflection tagged with the focus root', async ({ page, startSignedIn }) => {
  const account = await startSignedIn('free_day_4');
  await openJournal(page);
  await startEntry(page, 'I opened the gas bill, and it was less than I feared.');

  await page.getByRole('button', { name: 'Reflect' }).click();

  await expect(page.getByRole('button', { name: 'Report this' })).toBeVisible();
  const [entry] = await account.fetchRows('journalEntry');
  await expect(page.getByText(String(entry?.reflection))).toBeVisible();
  await expect(
    page.getByText('Financial Clarity', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await expect(page.getByText('Written for an earlier version')).toBeHidden();
});

test('scrolling loads entries beyond the first page', async ({ page, device, createAccount }) => {
  const account = await createAccount('free_day_4');
  await account.upsertRow('journalEntry', { text: 'The oldest entry', localDate: '2020-01-01' });
  const fields = { text: 'A later entry', localDate: '2020-01-02' };
  await Promise.all(Array.from({ length: 50 }, () => account.upsertRow('journalEntry', fields)));
  await device.start(account);
  await openJournal(page);
  await getEntryCard(page, 'A later entry').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getEntryCard(page, 'The oldest entry')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test.describe('in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('an entry keeps its date in Lisbon', async ({
    page,
    clock,
    createDevice,
    startSignedIn,
  }) => {
    await clock.setTime('2027-03-10T08:00:00+13:00');
    const account = await startSignedIn('free_day_4');
    await openJournal(page);
    await startEntry(page, 'Before the flight');
    await expect.poll(() => fetchEntryTexts(account)).toEqual(['Before the flight']);

    const lisbonDevice = await createDevice({ timezone: 'Europe/Lisbon' });
    await lisbonDevice.start(account);
    await openJournal(lisbonDevice.page);

    const heading = lisbonDevice.page.getByRole('heading', { name: 'Wednesday 10 March' });
    await expect(heading).toBeVisible();
    const { data: exportText } = await account.api.GET('/export', { parseAs: 'text' });
    expect(exportText).toMatch(/"localDate": ?"2027-03-10"/);
  });
});
