import type { paths } from '../../../frontend/src/api/generated/schema';
import type { RequestBody, ServerRow, SyncResponse } from '../../../frontend/src/api/types';
import { addDays, getLocalDate, getWeekStart } from '../../../frontend/src/domain/calendarDate';
import type { Clock } from '../../../frontend/src/platform/clock';
import {
  buildAssessment,
  buildChatMessage,
  buildLetter,
  buildPathWithTasks,
  buildUser,
  SUBSCRIBER_FIELDS,
  USER_ID,
} from '../../../frontend/src/testing/rowBuilders';
import type { InMemoryApi } from './InMemoryApi';

type VerifyResponse =
  paths['/auth/verify']['post']['responses'][200]['content']['application/json'];
type ActionPath =
  '/reports' | '/paths' | '/chat' | '/reflect' | '/goal-steps' | '/letters' | '/subscription';
type AccountBody = RequestBody<'/account', 'patch'> | RequestBody<'/account', 'delete'>;

export type RouteHandlers = {
  [Path in ActionPath]: (body: RequestBody<Path>) => { rows: ServerRow[] };
} & {
  '/account': (body: AccountBody) => { rows: ServerRow[] } | undefined;
  '/auth/request-code': () => undefined;
  '/auth/signout': () => undefined;
  '/auth/verify': (body: RequestBody<'/auth/verify'>) => VerifyResponse;
  '/content-reports': () => undefined;
  '/sync': (body: RequestBody<'/sync'>) => SyncResponse;
};

/** Each AI route leaves its job pending; a test finishes it by storing the resulting rows. */
export function createCannedHandlers(api: InMemoryApi, clock: Clock): Omit<RouteHandlers, '/sync'> {
  const getToday = () => getLocalDate(clock.getCurrentTime());
  const getNow = () => clock.getCurrentTime().toISOString();

  return {
    '/auth/request-code': () => undefined,
    '/auth/signout': () => undefined,
    '/auth/verify': () => ({ token: 'new-token', user: { id: USER_ID, ...buildUser().fields } }),
    '/content-reports': () => undefined,
    '/account': (body) =>
      'confirmation' in body ? undefined : { rows: api.patchRow('user', USER_ID, body as object) },
    '/subscription': () => ({ rows: api.patchRow('user', USER_ID, SUBSCRIBER_FIELDS) }),
    '/reports': ({ assessmentId }) => ({
      rows: api.putRows([
        buildAssessment({ id: assessmentId, status: 'submitted', startedAt: getNow() }),
      ]),
    }),
    '/paths': ({ reportId }) => ({
      rows: api.putRows(
        buildPathWithTasks({
          id: 'new-path',
          reportId,
          startDate: getToday(),
          createdAt: getNow(),
        }),
      ),
    }),
    '/chat': ({ id, text }) => ({
      rows: api.putRows([
        buildChatMessage({ id, text, createdAt: getNow(), replyStatus: 'pending' }),
      ]),
    }),
    '/reflect': ({ entryId }) => ({
      rows: api.patchRow('journalEntry', entryId, { reflectionStatus: 'pending' }),
    }),
    '/goal-steps': ({ goalId }) => ({
      rows: api.patchRow('goal', goalId, { stepsStatus: 'pending' }),
    }),
    '/letters': () => {
      const weekStart = addDays(getWeekStart(getToday()), -7);
      const emptyFields = { title: null, body: null, rootLevels: null };
      return { rows: api.putRows([buildLetter({ weekStart, status: 'pending', ...emptyFields })]) };
    },
  };
}
