import { type NavigationAction, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { RowInput } from '../../../dev/app/fakes/InMemoryApi';
import { AccountProvider } from '../hooks/useAccount';
import { RuntimeContext } from '../hooks/useRuntime';
import { useSessionState } from '../hooks/useSession';
import { ToastHost } from '../navigation/ToastHost';
import { type FakeRuntime, type FakeRuntimeOptions, startFakeRuntime } from './startFakeRuntime';

interface RenderOptions extends FakeRuntimeOptions {
  /** The route params that useRouteParams returns. */
  params?: object;
  /** Device drafts and settings, by key, to store before the first render. */
  drafts?: Record<string, unknown>;
  settings?: Record<string, unknown>;
}

export interface RenderResult extends FakeRuntime {
  user: ReturnType<typeof userEvent.setup>;
  /** Each navigation that the element asked for, such as `{ type: 'NAVIGATE', name, params }`. */
  navigations: { type: string; name?: string; params?: object }[];
  /** Stores rows on the server, as a job or another device would, and pulls them. */
  receiveRows: (rows: RowInput[]) => Promise<void>;
  /** Pushes and pulls now, and waits until the screen shows the result. */
  syncNow: () => Promise<void>;
}

const Stack = createNativeStackNavigator();

/** Lets every queued promise settle; the fakes use no timers. */
async function settlePromises(): Promise<void> {
  await new Promise(jest.requireActual<{ setImmediate: () => void }>('node:timers').setImmediate);
}

function SessionScope({ children }: { children: ReactElement }) {
  const { account } = useSessionState();
  return account ? <AccountProvider account={account}>{children}</AccountProvider> : children;
}

/** Renders element as the only screen of a stack, on the real data layer with fake services. */
export async function renderWithFakes(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<RenderResult> {
  const { params, drafts = {}, settings = {}, isSignedIn = true } = options;
  const fakes = await startFakeRuntime(options);
  const { runtime, api, getAccount } = fakes;
  for (const [key, value] of Object.entries(drafts)) await getAccount().saveDraft(key, value);
  for (const [key, value] of Object.entries(settings)) await getAccount().saveSetting(key, value);

  const navigations: RenderResult['navigations'] = [];
  function recordNavigation({ type, payload }: NavigationAction): void {
    navigations.push({ type, ...payload });
  }

  // As in the app, a screen exists only on its own side of sign-in.
  function ScreenUnderTest() {
    return Boolean(useSessionState().account) === isSignedIn ? element : null;
  }

  render(
    <RuntimeContext value={runtime}>
      <SessionScope>
        <NavigationContainer onUnhandledAction={recordNavigation}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="UnderTest" component={ScreenUnderTest} initialParams={params} />
          </Stack.Navigator>
        </NavigationContainer>
      </SessionScope>
      <ToastHost />
    </RuntimeContext>,
  );
  await waitForIdle();

  async function syncNow(): Promise<void> {
    await act(() => getAccount().sync.syncNow());
    await waitForIdle();
  }

  return {
    ...fakes,
    user: userEvent.setup(),
    navigations,
    syncNow,
    receiveRows: (rows) => {
      api.putRows(rows);
      return syncNow();
    },
  };
}

// A query can depend on the result of another, and each level starts only after a render.
const MAX_QUERY_DEPTH = 4;

/** Waits until the reads and writes in progress have finished and rendered. */
export async function waitForIdle(): Promise<void> {
  for (let depth = 0; depth < MAX_QUERY_DEPTH; depth += 1) await act(settlePromises);
}
