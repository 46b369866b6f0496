import { act } from '@testing-library/react-native';

import type { Row } from '../../../api/types';
import { addDays, getLocalInstant } from '../../../domain/calendarDate';
import { type RenderResult, waitForIdle } from '../../../testing/renderWithFakes';
import {
  buildPathWithTasks,
  buildUser,
  SUBSCRIBER_FIELDS,
  TODAY,
} from '../../../testing/rowBuilders';

export const SUBSCRIBER = buildUser(SUBSCRIBER_FIELDS);
export const DONE_YESTERDAY = {
  completedAt: '2027-03-09T12:00:00.000Z',
  completedOn: '2027-03-09',
};

/** The rows of a path on which TODAY is dayNumber. */
export function buildPathOnDay(
  dayNumber: number,
  changesByDay: Record<number, Partial<Row<'dayTask'>>> = {},
) {
  return buildPathWithTasks({ startDate: addDays(TODAY, 1 - dayNumber) }, changesByDay);
}

export async function resumeAt(
  { services }: RenderResult,
  date: string,
  time: string,
): Promise<void> {
  act(() => {
    services.clock.setCurrentTime(getLocalInstant(date, time));
    services.appLifecycle.setState('active');
  });
  await waitForIdle();
}

export function findTask(api: RenderResult['api'], dayNumber: number) {
  return api.listRows('dayTask').find((task) => task.dayNumber === dayNumber);
}
