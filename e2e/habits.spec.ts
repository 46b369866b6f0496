import { expect, test } from './support/fixtures';
import { createHabit, openHabits, swipeLeft } from './support/habitSteps';

const STRETCH = { name: 'Stretch', exact: true };

test('a habit ticked offline survives a restart and reaches the server', async ({
  page,
  device,
  createAccount,
}) => {
  const account = await createAccount('free_day_4');
  const habitId = await createHabit(account, { name: 'Stretch' });
  await device.start(account);
  await expect(page.getByRole('checkbox', STRETCH)).toBeVisible();

  await device.goOffline();
  await page.getByRole('checkbox', STRETCH).click();
  await expect(page.getByText('1 of 2')).toBeVisible();
  await device.restart();
  await expect(page.getByRole('checkbox', STRETCH)).toBeChecked();
  await device.goOnline();

  await expect
    .poll(() => account.fetchRows('habitLog'))
    .toContainEqual(expect.objectContaining({ habitId, done: true }));
});

test('a tick on one device shows on another without a reload', async ({
  page,
  device,
  createAccount,
  createDevice,
}) => {
  const account = await createAccount('free_day_4');
  await createHabit(account, { name: 'Stretch' });
  const otherDevice = await createDevice();
  await otherDevice.start(account);
  await expect(otherDevice.page.getByRole('checkbox', STRETCH)).not.toBeChecked();
  await device.start(account);

  await page.getByRole('checkbox', STRETCH).click();

  await expect(otherDevice.page.getByRole('checkbox', STRETCH)).toBeChecked();
});

test('a confirmed swipe archives the habit', async ({ page, device, createAccount }) => {
  const account = await createAccount('free_day_4');
  const id = await createHabit(account, { name: 'Stretch' });
  await device.start(account);
  await openHabits(page);

  await swipeLeft(page.getByRole('button', { name: /^Edit Stretch/ }));
  await expect(page.getByRole('heading', { name: 'Delete this habit?' })).toBeVisible();
  await page.getByRole('button', { name: 'Delete habit' }).click();

  await expect(page.getByRole('checkbox', STRETCH)).toBeHidden();
  await expect
    .poll(() => account.fetchRows('habit'))
    .toContainEqual(expect.objectContaining({ id, archived: true }));
});

test('a cancelled swipe leaves the habit usable', async ({ page, device, createAccount }) => {
  const account = await createAccount('free_day_4');
  await createHabit(account, { name: 'Stretch' });
  await device.start(account);
  await openHabits(page);

  await swipeLeft(page.getByRole('button', { name: /^Edit Stretch/ }));
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('checkbox', STRETCH).click();

  await expect(page.getByRole('checkbox', STRETCH)).toBeChecked();
});

test('a tick after resuming on the next morning has the new date', async ({
  page,
  device,
  clock,
  createAccount,
}) => {
  await clock.setTime('2027-03-09T23:58:00Z');
  const account = await createAccount('free_day_4');
  const habitId = await createHabit(account, { name: 'Stretch' });
  await device.start(account);
  await expect(page.getByRole('checkbox', STRETCH)).toBeVisible();

  await device.sendToBackground();
  await clock.setTime('2027-03-10T07:00:00Z');
  await device.bringToForeground();
  await page.getByRole('checkbox', STRETCH).click();

  await expect
    .poll(async () =>
      (await account.fetchRows('habitLog')).filter((log) => log.habitId === habitId),
    )
    .toMatchObject([{ date: '2027-03-10', done: true }]);
});

test.describe('in Singapore', () => {
  test.use({ timezoneId: 'Asia/Singapore' });

  test('10 March keeps one log when it is reached again in Los Angeles', async ({
    page,
    device,
    clock,
    createAccount,
    createDevice,
  }) => {
    await clock.setTime('2027-03-10T08:00:00+08:00');
    const account = await createAccount('free_day_4');
    const habitId = await createHabit(account, { name: 'Stretch' });
    const fetchLogs = async () =>
      (await account.fetchRows('habitLog')).filter((log) => log.habitId === habitId);
    await device.start(account);
    await page.getByRole('checkbox', STRETCH).click();
    await expect.poll(fetchLogs).toHaveLength(1);

    await clock.setTime('2027-03-10T09:00:00-08:00');
    const travelledDevice = await createDevice({ timezone: 'America/Los_Angeles' });
    await travelledDevice.start(account);

    await expect(travelledDevice.page.getByRole('checkbox', STRETCH)).toBeChecked();
    expect(await fetchLogs()).toMatchObject([{ date: '2027-03-10', done: true }]);
  });
});
