import { act, render, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../../dev/app/fakes/createFakeServices';
import type { RowInput } from '../../../../../dev/app/fakes/InMemoryApi';
import { RuntimeContext } from '../../../hooks/useRuntime';
import type { NotificationPermission } from '../../../platform/pushService';
import { waitForIdle } from '../../../testing/renderWithFakes';
import {
  buildHabit,
  buildHabitLog,
  buildPathWithTasks,
  buildUser,
  SUBSCRIBER_FIELDS,
  TODAY,
} from '../../../testing/rowBuilders';
import { startFakeRuntime } from '../../../testing/startFakeRuntime';
import { ReminderScheduler } from '../ReminderScheduler';

// The fake clock reads 09:00 on Wednesday 2027-03-10.
const TOMORROW = '2027-03-11';
const EVENING_HABIT = buildHabit({ reminderTime: '20:00' });
const EVENING_PATH = { startDate: TODAY, reminderTime: '20:00' };
const DAY_MS = 86_400_000;

async function runAndSettle(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
  });
  await waitForIdle();
}

async function renderScheduler(rows: RowInput[], permission: NotificationPermission = 'granted') {
  const services = createFakeServices();
  const { pushService, appLifecycle } = services;
  pushService.permission = permission;
  const { runtime, api, getAccount } = await startFakeRuntime({ rows, services });
  render(
    <RuntimeContext value={runtime}>
      <ReminderScheduler />
    </RuntimeContext>,
  );
  await waitForIdle();

  return {
    ...services,
    session: runtime.session,
    getAccount,
    listDates: () => pushService.listSchedules().flatMap((schedule) => schedule.dates),
    resumeApp: () =>
      runAndSettle(() => {
        appLifecycle.setState('active');
      }),
    receiveRows: (newRows: RowInput[]) =>
      runAndSettle(() => getAccount().storeRows(api.putRows(newRows))),
  };
}

describe('habit reminders', () => {
  test('a Sunday-only habit fires on Sundays', async () => {
    const { listDates } = await renderScheduler([
      buildHabit({ weekdays: [0], reminderTime: '08:00' }),
    ]);

    expect(listDates().slice(0, 3)).toEqual(['2027-03-14', '2027-03-21', '2027-03-28']);
  });

  test('a new time replaces the old one', async () => {
    const { pushService, receiveRows } = await renderScheduler([
      buildHabit({ reminderTime: '08:00' }),
    ]);

    await receiveRows([buildHabit({ reminderTime: '09:00' })]);

    expect(pushService.listSchedules()).toMatchObject([{ clockTime: '09:00' }]);
  });

  test('an archived habit has none', async () => {
    const { listDates, receiveRows } = await renderScheduler([EVENING_HABIT]);

    await receiveRows([buildHabit({ reminderTime: '20:00', archived: true })]);

    expect(listDates()).toEqual([]);
  });

  test('a tick at 09:00 moves the next reminder to tomorrow', async () => {
    const { listDates, receiveRows } = await renderScheduler([EVENING_HABIT]);
    expect(listDates()[0]).toBe(TODAY);

    await receiveRows([buildHabitLog(EVENING_HABIT.id, TODAY)]);

    expect(listDates()[0]).toBe(TOMORROW);
  });

  test('ten daily habits all fire tomorrow, within 60 reminders', async () => {
    const habits = Array.from({ length: 10 }, (_, index) =>
      buildHabit({ id: `habit-${index}`, reminderTime: '08:00' }),
    );

    const { listDates } = await renderScheduler(habits);

    expect(listDates().filter((date) => date === TOMORROW)).toHaveLength(10);
    expect(listDates()).toHaveLength(60);
  });
});

describe('daily task reminders', () => {
  test('a subscriber has one on each day through day 30', async () => {
    const { listDates } = await renderScheduler([
      buildUser(SUBSCRIBER_FIELDS),
      ...buildPathWithTasks(EVENING_PATH),
    ]);

    expect([listDates().length, listDates().at(-1)]).toEqual([30, '2027-04-08']);
  });

  test('a free member has them on days 1 to 3, without task text', async () => {
    const { pushService } = await renderScheduler(buildPathWithTasks(EVENING_PATH));

    expect(pushService.listSchedules()).toMatchObject([
      {
        title: "Today's task is ready",
        body: 'One small thing, when it suits you.',
        dates: [TODAY, TOMORROW, '2027-03-12'],
      },
    ]);
  });

  test('subscribing adds the locked days', async () => {
    const { listDates, receiveRows } = await renderScheduler(buildPathWithTasks(EVENING_PATH));

    await receiveRows([buildUser(SUBSCRIBER_FIELDS)]);

    expect(listDates()).toHaveLength(30);
  });

  test.each([
    ['done', { completedAt: '2027-03-10T09:00:00.000Z' }],
    ['skipped', { skippedOn: TODAY }],
  ])("today is silent once today's task is %s", async (_state, changes) => {
    const { listDates, receiveRows } = await renderScheduler(buildPathWithTasks(EVENING_PATH));

    await receiveRows(buildPathWithTasks(EVENING_PATH, { 1: changes }));

    expect(listDates()[0]).toBe(TOMORROW);
  });

  test('a replaced path has none', async () => {
    const { listDates, receiveRows } = await renderScheduler(buildPathWithTasks(EVENING_PATH));

    await receiveRows(buildPathWithTasks({ ...EVENING_PATH, status: 'replaced' }));

    expect(listDates()).toEqual([]);
  });
});

describe('rebuilding', () => {
  test('an unchanged plan makes no calls', async () => {
    const { pushService, receiveRows, resumeApp } = await renderScheduler([EVENING_HABIT]);
    const callCount = pushService.calls.length;

    await receiveRows([
      buildHabit({ reminderTime: '20:00', updatedAt: '2027-03-10T09:00:00.000Z' }),
    ]);
    await resumeApp();

    expect(pushService.calls).toHaveLength(callCount);
  });

  test('resuming a day later refills the 60 reminders', async () => {
    const { clock, listDates, resumeApp } = await renderScheduler([EVENING_HABIT]);

    clock.advanceTime(DAY_MS);
    await resumeApp();

    expect([listDates()[0], listDates().length]).toEqual([TOMORROW, 60]);
  });

  test('resuming in another time zone schedules them again', async () => {
    const { clock, pushService, resumeApp } = await renderScheduler([EVENING_HABIT]);
    pushService.calls.length = 0;

    clock.timezone = 'Asia/Singapore';
    await resumeApp();

    expect(pushService.calls).toMatchObject([{ method: 'cancelAll' }, { method: 'schedule' }]);
  });

  test('a failed rebuild is reported and repeated on resumption', async () => {
    const { crashReporter, pushService, listDates, receiveRows, resumeApp } = await renderScheduler(
      [],
    );
    jest.spyOn(pushService, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));
    await receiveRows([EVENING_HABIT]);

    await resumeApp();

    expect(crashReporter.reports).toHaveLength(1);
    expect(listDates()).toHaveLength(60);
  });

  test('nothing is scheduled until permission is granted in the settings', async () => {
    const { pushService, listDates, resumeApp } = await renderScheduler([EVENING_HABIT], 'denied');
    expect(listDates()).toEqual([]);

    pushService.permission = 'granted';
    await resumeApp();

    expect(listDates()).toHaveLength(60);
  });

  test.each(['signOut', 'deleteAccount'] as const)('%s clears the reminders', async (method) => {
    const { session, getAccount, listDates } = await renderScheduler([EVENING_HABIT]);

    await runAndSettle(() => session[method](getAccount()));

    expect(listDates()).toEqual([]);
  });

  test('unmounting keeps the reminders', async () => {
    const { listDates } = await renderScheduler([EVENING_HABIT]);

    screen.unmount();
    await waitForIdle();

    expect(listDates()).toHaveLength(60);
  });
});
