import { act, screen } from '@testing-library/react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { renderWithFakes, waitForIdle } from '../../testing/renderWithFakes';
import { buildUser } from '../../testing/rowBuilders';
import { useRows } from '../useRows';
import { useServerAction } from '../useServerAction';

function ChatProbe() {
  const { runAction, errorMessage } = useServerAction({ usesAi: true, paywallReason: 'chat' });
  const messages = useRows('chatMessage');
  return (
    <>
      <Button
        label="Send"
        onPress={() => void runAction((api) => api.sendChatMessage({ id: 'id', text: 'Hello' }))}
      />
      <Text>{errorMessage ?? messages?.[0]?.text}</Text>
    </>
  );
}

test('shows the rows of the response', async () => {
  const { user } = await renderWithFakes(<ChatProbe />);

  await user.press(screen.getByRole('button', { name: 'Send' }));

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
});

test.each([402, 403])('opens the Paywall on status %i', async (status) => {
  const { api, navigations, user } = await renderWithFakes(<ChatProbe />);
  api.failRoute('/chat', { status, code: 'subscription_required' });

  await user.press(screen.getByRole('button', { name: 'Send' }));
  await waitForIdle();

  expect(navigations).toMatchObject([{ name: 'Paywall', params: { reason: 'chat' } }]);
});

test('names the cause when the server is unreachable', async () => {
  const { api, user } = await renderWithFakes(<ChatProbe />);
  api.failRoute('/chat');

  await user.press(screen.getByRole('button', { name: 'Send' }));

  expect(await screen.findByText(/Couldn't reach Understory/)).toBeOnTheScreen();
});

test('reports a failed AI request', async () => {
  const { api, services, user } = await renderWithFakes(<ChatProbe />);
  api.failRoute('/chat');

  await user.press(screen.getByRole('button', { name: 'Send' }));
  await waitForIdle();

  expect(services.crashReporter.reports).toMatchObject([{ context: { operation: 'ai' } }]);
});

test('sends nothing when the member declines AI consent', async () => {
  const rows = [buildUser({ aiConsent: false })];
  const { api, runtime, user } = await renderWithFakes(<ChatProbe />, { rows });
  await user.press(screen.getByRole('button', { name: 'Send' }));
  await waitForIdle();

  act(() => runtime.overlayStore.getState().resolveConsent?.(false));
  await waitForIdle();

  expect(api.listRequestBodies('/chat')).toEqual([]);
});
