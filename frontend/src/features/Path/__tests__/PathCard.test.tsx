import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../testing/pressButton';
import { renderWithFakes } from '../../../testing/renderWithFakes';
import { buildPathWithTasks, buildReport, TODAY } from '../../../testing/rowBuilders';
import { PathCard } from '../PathCard';
import { buildPathOnDay, DONE_YESTERDAY, findTask, resumeAt, SUBSCRIBER } from './pathFixtures';

test('a report without an active path leads to the path start', async () => {
  const rows = [...buildPathWithTasks({ status: 'replaced' }), buildReport({ id: 'report-2' })];
  const { navigations } = await renderWithFakes(<PathCard />, { rows });

  await pressButton('Start my 30-day path');

  expect(navigations).toMatchObject([{ name: 'PathStart', params: { reportId: 'report-2' } }]);
});

test("the member's cue replaces the task's own", async () => {
  await renderWithFakes(<PathCard />, { rows: buildPathWithTasks({ cue: 'on the bus' }) });

  expect(screen.getByText('5 minutes · on the bus')).toBeOnTheScreen();
});

test("Mark done shows tomorrow's task", async () => {
  await renderWithFakes(<PathCard />, { rows: buildPathOnDay(1) });

  await pressButton('Mark done');

  expect(screen.getByText('Task 2')).toBeOnTheScreen();
});

test('a failed write leaves the task open and says so', async () => {
  const { services } = await renderWithFakes(<PathCard />, { rows: buildPathOnDay(1) });
  services.databases.writeError = new Error('database or disk is full');

  await pressButton('Mark done');

  expect(screen.getByText(/Couldn't save on this phone/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
});

test('Skip hides the task', async () => {
  await renderWithFakes(<PathCard />, { rows: buildPathOnDay(1) });

  await pressButton('Skip');

  expect(screen.queryByText('Task 1')).not.toBeOnTheScreen();
});

test('a skipped task can be brought back', async () => {
  const rows = buildPathOnDay(1, { 1: { skippedOn: TODAY } });
  await renderWithFakes(<PathCard />, { rows });

  await pressButton('Bring it back');

  expect(screen.getByText('Task 1')).toBeOnTheScreen();
});

test('Mark done records the two-minute version that follows two missed days', async () => {
  const { api } = await renderWithFakes(<PathCard />, { rows: buildPathOnDay(3) });

  await pressButton('Mark done');

  expect(findTask(api, 3)).toMatchObject({ variant: 'twoMinute', completedOn: TODAY });
});

test('a locked day shows no task text, even when the device still has it', async () => {
  await renderWithFakes(<PathCard />, { rows: buildPathOnDay(4) });

  expect(screen.getByRole('button', { name: 'Unlock day 4' })).toBeOnTheScreen();
  expect(screen.queryByText('Task 4')).not.toBeOnTheScreen();
});

test('a locked day keeps a missed free day reachable', async () => {
  const rows = buildPathOnDay(4, { 1: DONE_YESTERDAY });
  const { navigations } = await renderWithFakes(<PathCard />, { rows });

  await pressButton('Do day 2 for free');

  expect(navigations).toMatchObject([{ name: 'TaskDetail', params: { taskId: 'path-1-day-2' } }]);
});

test('an unlocked day cannot be completed before its text arrives', async () => {
  const rows = buildPathOnDay(4, { 3: DONE_YESTERDAY, 4: { title: null, body: null } });
  await renderWithFakes(<PathCard />, { rows: [SUBSCRIBER, ...rows] });

  expect(screen.getByText("Today's task is on its way")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark done' })).not.toBeOnTheScreen();
});

test('resumption works offline', async () => {
  const rows = [SUBSCRIBER, ...buildPathOnDay(9)];
  await renderWithFakes(<PathCard />, { rows, isOnline: false });

  await pressButton('Pick up where I stopped');

  expect(screen.getByText('Day 1 of 30')).toBeOnTheScreen();
});

test('a declined resumption is not offered again the next day', async () => {
  const result = await renderWithFakes(<PathCard />, { rows: [SUBSCRIBER, ...buildPathOnDay(9)] });

  await pressButton('Stay on day 9');
  await resumeAt(result, '2027-03-11', '09:00');

  expect(screen.getByText('Day 10 of 30')).toBeOnTheScreen();
});

test('resuming the app the next morning shows the new day', async () => {
  const result = await renderWithFakes(<PathCard />, { rows: buildPathOnDay(1) });

  await resumeAt(result, '2027-03-11', '07:00');

  expect(screen.getByText('Task 2')).toBeOnTheScreen();
});

test('westward travel to the previous date keeps the opened day', async () => {
  const result = await renderWithFakes(<PathCard />, { rows: buildPathOnDay(2) });

  await resumeAt(result, '2027-03-09', '12:00');

  expect(screen.getByText('Task 2')).toBeOnTheScreen();
});

test('day 31 offers a new assessment', async () => {
  const { navigations } = await renderWithFakes(<PathCard />, { rows: buildPathOnDay(31) });

  await pressButton('Start a new assessment');

  expect(navigations).toMatchObject([{ name: 'AssessmentIntro' }]);
});

test('a subscriber is not told which days are free', async () => {
  await renderWithFakes(<PathCard />, { rows: [SUBSCRIBER, buildReport()] });

  expect(screen.getByText('One small task a day, chosen for Financial Clarity.')).toBeOnTheScreen();
});

test('a free member on day 12 is offered day 4', async () => {
  const rows = buildPathOnDay(12, { 3: DONE_YESTERDAY });
  const { navigations } = await renderWithFakes(<PathCard />, { rows });

  await pressButton('Unlock day 4');

  expect(navigations).toMatchObject([{ name: 'Paywall', params: { dayNumber: 4 } }]);
});

test('a member who subscribes after day 30 is offered the day after the last done day', async () => {
  const rows = [SUBSCRIBER, ...buildPathOnDay(31, { 3: DONE_YESTERDAY })];
  const { navigations } = await renderWithFakes(<PathCard />, { rows });

  await pressButton('Carry on with day 4');

  expect(navigations).toMatchObject([{ name: 'TaskDetail', params: { taskId: 'path-1-day-4' } }]);
});

test("a variant is shown without the full task's title", async () => {
  await renderWithFakes(<PathCard />, { rows: buildPathOnDay(1, { 1: { variant: 'twoMinute' } }) });

  expect(screen.getByText('Find one payment date.')).toBeOnTheScreen();
  expect(screen.queryByText('Task 1')).not.toBeOnTheScreen();
});
