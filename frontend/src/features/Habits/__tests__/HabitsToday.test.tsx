import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { renderWithFakes, waitForIdle } from '../../../testing/renderWithFakes';
import { buildHabit, buildHabitLog, TODAY } from '../../../testing/rowBuilders';
import { HabitsToday, HabitsTodayHeader, HabitsTodayRow } from '../HabitsToday';

const WALK = buildHabit({ id: 'walk', name: 'Walk' });
const READ = buildHabit({ id: 'read', name: 'Read' });

const getCheckbox = (name: string) => screen.getByRole('checkbox', { name });

test('renders nothing when no active habit is due today', async () => {
  const rows = [buildHabit({ id: 'sunday', weekdays: [0] }), buildHabit({ archived: true })];

  await renderWithFakes(<HabitsToday />, { rows });

  expect(screen.queryByText('Habits today')).not.toBeOnTheScreen();
});

test('a first habit can be added from Home', async () => {
  const { user } = await renderWithFakes(<HabitsToday />);
  await user.press(screen.getByRole('button', { name: /^Add a habit/ }));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Walk');

  await user.press(screen.getByRole('button', { name: 'Save habit' }));
  await waitForIdle();

  expect(getCheckbox('Walk')).toBeOnTheScreen();
});

test('a tick checks the habit and counts it', async () => {
  const { user } = await renderWithFakes(<HabitsToday />, { rows: [WALK, READ] });

  await user.press(getCheckbox('Walk'));
  await waitForIdle();

  expect(getCheckbox('Walk')).toBeChecked();
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('a tick plays a haptic', async () => {
  const { user, services } = await renderWithFakes(<HabitsToday />, { rows: [WALK] });

  await user.press(getCheckbox('Walk'));
  await waitForIdle();

  expect(services.haptics.playedEffects).toEqual(['selection']);
});

test('unticking updates the same log', async () => {
  const rows = [WALK, buildHabitLog('walk', TODAY)];
  const { user, api, syncNow } = await renderWithFakes(<HabitsToday />, { rows });

  await user.press(getCheckbox('Walk'));
  await syncNow();

  expect(api.listRows('habitLog')).toMatchObject([{ id: `walk:${TODAY}`, done: false }]);
});

test('two taps before the first has rendered end unticked', async () => {
  const { api, syncNow } = await renderWithFakes(<HabitsToday />, { rows: [WALK] });
  const checkbox = getCheckbox('Walk');

  act(() => {
    fireEvent.press(checkbox);
    fireEvent.press(checkbox);
  });
  await waitForIdle();
  await syncNow();

  expect(getCheckbox('Walk')).not.toBeChecked();
  expect(api.listRows('habitLog')).toMatchObject([{ done: false }]);
});

test('a failed write undoes the tick and says so', async () => {
  const { user, services } = await renderWithFakes(<HabitsToday />, { rows: [WALK] });
  services.databases.writeError = new Error('database or disk is full');

  await user.press(getCheckbox('Walk'));
  await waitForIdle();

  expect(getCheckbox('Walk')).not.toBeChecked();
  expect(screen.getByText(/Couldn't save on this phone/)).toBeOnTheScreen();
});

test('a tick and its sync render only that row and the count', async () => {
  const walk = { id: WALK.id, ...WALK.fields };
  const read = { id: READ.id, ...READ.fields };
  const renderedIds = new Set<string>();
  const recordRender = (id: string) => void renderedIds.add(id);
  const { user, syncNow } = await renderWithFakes(
    <>
      <Profiler id="count" onRender={recordRender}>
        <HabitsTodayHeader habits={[walk, read]} />
      </Profiler>
      <Profiler id="walk" onRender={recordRender}>
        <HabitsTodayRow habit={walk} />
      </Profiler>
      <Profiler id="read" onRender={recordRender}>
        <HabitsTodayRow habit={read} />
      </Profiler>
    </>,
    { rows: [WALK, READ] },
  );
  renderedIds.clear();

  await user.press(getCheckbox('Walk'));
  await syncNow();

  expect(renderedIds).toEqual(new Set(['walk', 'count']));
});

test('a tick does not render the list around the rows', async () => {
  const { user, syncNow } = await renderWithFakes(<HabitsToday />, { rows: [WALK, READ] });
  // A render of the list would give every row new props.
  const otherRowProps = getCheckbox('Read').props;

  await user.press(getCheckbox('Walk'));
  await syncNow();

  expect(getCheckbox('Read').props).toBe(otherRowProps);
});
