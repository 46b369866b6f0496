import createClient from 'openapi-fetch';

import type { Services } from '../platform/services';
import { ApiError } from './apiError';
import type { paths } from './generated/schema';
import { type RequestStarter, sendRequest } from './sendRequest';
import type { RequestBody } from './types';

export interface Connection {
  baseUrl: string;
  fetch: Services['fetch'];
}

export type SessionEndReason = 'expired' | 'deleted';

/** The routes that need no token. */
export function createAuthApi(connection: Connection) {
  const client = createClient<paths>(connection);
  return {
    requestCode: (body: RequestBody<'/auth/request-code'>) =>
      sendRequest((signal) => client.POST('/auth/request-code', { body, signal })),
    verifyCode: (body: RequestBody<'/auth/verify'>) =>
      sendRequest((signal) => client.POST('/auth/verify', { body, signal })),
  };
}

/** The routes of one signed-in account. onSessionEnd runs when the server refuses token. */
export function createAccountApi(
  connection: Connection,
  token: string,
  onSessionEnd: (reason: SessionEndReason) => void,
) {
  const headers = { Authorization: `Bearer ${token}` };
  const client = createClient<paths>({ ...connection, headers });

  async function send<Body>(startRequest: RequestStarter<Body>): Promise<Body> {
    try {
      return await sendRequest(startRequest);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) onSessionEnd('expired');
      if (error instanceof ApiError && error.code === 'account_deleted') onSessionEnd('deleted');
      throw error;
    }
  }

  return {
    signOut: () => send((signal) => client.POST('/auth/signout', { signal })),
    updateAccount: (body: RequestBody<'/account', 'patch'>) =>
      send((signal) => client.PATCH('/account', { body, signal })),
    deleteAccount: (body: RequestBody<'/account', 'delete'>) =>
      send((signal) => client.DELETE('/account', { body, signal })),
    pushItems: (body: RequestBody<'/sync'>) =>
      send((signal) => client.POST('/sync', { body, signal })),
    pullChanges: (since: number) =>
      send((signal) => client.GET('/changes', { params: { query: { since } }, signal })),
    requestReport: (body: RequestBody<'/reports'>) =>
      send((signal) => client.POST('/reports', { body, signal })),
    startPath: (body: RequestBody<'/paths'>) =>
      send((signal) => client.POST('/paths', { body, signal })),
    sendChatMessage: (body: RequestBody<'/chat'>) =>
      send((signal) => client.POST('/chat', { body, signal })),
    requestReflection: (body: RequestBody<'/reflect'>) =>
      send((signal) => client.POST('/reflect', { body, signal })),
    requestGoalSteps: (body: RequestBody<'/goal-steps'>) =>
      send((signal) => client.POST('/goal-steps', { body, signal })),
    requestLetter: (body: RequestBody<'/letters'>) =>
      send((signal) => client.POST('/letters', { body, signal })),
    reportContent: (body: RequestBody<'/content-reports'>) =>
      send((signal) => client.POST('/content-reports', { body, signal })),
    submitReceipt: (body: RequestBody<'/subscription'>) =>
      send((signal) => client.POST('/subscription', { body, signal })),
  };
}

export type AccountApi = ReturnType<typeof createAccountApi>;
