import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../testing/pressButton';
import { renderWithFakes } from '../../../testing/renderWithFakes';
import { buildPathWithTasks } from '../../../testing/rowBuilders';
import { PathCard } from '../PathCard';
import { PathSection } from '../PathSection';
import { buildPathOnDay, DONE_YESTERDAY, SUBSCRIBER } from './pathFixtures';

test('each cell names its day and state', async () => {
  await renderWithFakes(<PathSection />, { rows: buildPathOnDay(3, { 1: DONE_YESTERDAY }) });

  expect(screen.getByRole('button', { name: 'Day 1, done' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Day 2, missed' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Day 3, open' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Day 4, locked' })).toBeOnTheScreen();
});

test('a day locked by subscription opens the Paywall', async () => {
  const { navigations } = await renderWithFakes(<PathSection />, { rows: buildPathOnDay(4) });

  await pressButton('Day 4, locked');

  expect(navigations).toMatchObject([{ name: 'Paywall', params: { reason: 'day', dayNumber: 4 } }]);
});

test('a day locked by date says when it opens', async () => {
  const rows = [SUBSCRIBER, ...buildPathOnDay(4)];
  await renderWithFakes(<PathSection />, { rows });

  await pressButton('Day 6, locked, opens Friday');

  expect(screen.getByText('Opens Friday')).toBeOnTheScreen();
});

test('a missed day still opens after day 30', async () => {
  const { navigations } = await renderWithFakes(<PathSection />, {
    rows: buildPathOnDay(35),
  });

  await pressButton('Day 2, missed');

  expect(navigations).toMatchObject([{ name: 'TaskDetail', params: { taskId: 'path-1-day-2' } }]);
});

test('a member without a report is led to the assessment', async () => {
  const { navigations } = await renderWithFakes(<PathSection />);

  await pressButton('Take the assessment');

  expect(navigations).toMatchObject([{ name: 'AssessmentIntro' }]);
});

test('an earlier path opens its review', async () => {
  const rows = buildPathWithTasks({ status: 'replaced' });
  const { navigations } = await renderWithFakes(<PathSection />, { rows });

  await pressButton(/^Financial Clarity, Started/);

  expect(navigations).toMatchObject([{ name: 'PathReview', params: { pathId: 'path-1' } }]);
});

test('the cue can be changed', async () => {
  const { user, api } = await renderWithFakes(<PathSection />, { rows: buildPathOnDay(1) });

  await pressButton(/^When you do it/);
  await user.press(screen.getByRole('radio', { name: 'Before bed' }));
  await pressButton('Save');

  expect(api.listRows('path')).toMatchObject([{ cue: 'before bed' }]);
});

test('a resumption declined on Home can still be accepted', async () => {
  const rows = [SUBSCRIBER, ...buildPathOnDay(9)];
  await renderWithFakes(
    <>
      <PathCard />
      <PathSection />
    </>,
    { rows },
  );
  await pressButton('Stay on day 9');

  await pressButton('Pick up where I stopped');

  expect(screen.getByRole('button', { name: 'Day 1, open' })).toBeOnTheScreen();
});

test('the earliest missed days are listed after day 30', async () => {
  await renderWithFakes(<PathSection />, { rows: [SUBSCRIBER, ...buildPathOnDay(31)] });

  expect(screen.getByText('Missed · Day 1')).toBeOnTheScreen();
  expect(screen.queryByText('Missed · Day 30')).not.toBeOnTheScreen();
});
