import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton } from '../../../testing/pressButton';
import { renderWithFakes, waitForIdle } from '../../../testing/renderWithFakes';
import {
  buildChatMessage,
  buildReport,
  buildSavedStep,
  buildUser,
  SUBSCRIBER_FIELDS,
  TODAY,
} from '../../../testing/rowBuilders';
import { GuideScreen } from '../GuideScreen';
import { COMPOSER_DRAFT_KEY, getUnsentMessageKey } from '../storedKeys';

const UNSENT_DRAFTS = {
  [getUnsentMessageKey('message-1')]: {
    id: 'message-1',
    text: 'Hello',
    createdAt: '2027-03-10T08:00:00.000Z',
  },
};

const REPLY = buildChatMessage({
  id: 'reply-1',
  role: 'guide',
  text: 'Start small.',
  nextStep: 'Open one letter.',
});

function getComposer() {
  return screen.getByLabelText('Message to Wren');
}

async function sendMessage(text: string): Promise<void> {
  fireEvent.changeText(getComposer(), text);
  await pressButton('Send');
}

describe('composer', () => {
  test('does not render the thread for a keystroke', async () => {
    await renderWithFakes(<GuideScreen />, { rows: [REPLY] });
    const previousProps = screen.getByText('Start small.').props;

    fireEvent.changeText(getComposer(), 'H');

    expect(screen.getByText('Start small.').props).toBe(previousProps);
  });

  test('sends the trimmed text', async () => {
    const { api } = await renderWithFakes(<GuideScreen />);

    await sendMessage('  Hello\n');

    expect(api.listRequestBodies('/chat')).toMatchObject([{ text: 'Hello' }]);
  });

  test('sends one message on a double tap', async () => {
    const { api } = await renderWithFakes(<GuideScreen />);
    fireEvent.changeText(getComposer(), 'Hello');

    const sendButton = screen.getByRole('button', { name: 'Send' });

    act(() => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });
    await waitForIdle();

    expect(api.listRequestBodies('/chat')).toHaveLength(1);
  });

  test('keeps what is typed while the previous message is being stored', async () => {
    await renderWithFakes(<GuideScreen />);
    fireEvent.changeText(getComposer(), 'Hello');
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));

    fireEvent.changeText(getComposer(), 'And');
    await waitForIdle();

    expect(getComposer()).toHaveDisplayValue('And');
  });

  test('restores its draft', async () => {
    await renderWithFakes(<GuideScreen />, { drafts: { [COMPOSER_DRAFT_KEY.name]: 'Half a' } });

    expect(getComposer()).toHaveDisplayValue('Half a');
  });

  test('accepts 999 letters and one emoji', async () => {
    const { api } = await renderWithFakes(<GuideScreen />);

    await sendMessage(`${'a'.repeat(999)}🙂`);

    expect(api.listRequestBodies('/chat')).toHaveLength(1);
  });

  test('keeps text over the limit and blocks Send', async () => {
    await renderWithFakes(<GuideScreen />);

    fireEvent.changeText(getComposer(), 'a'.repeat(1050));

    expect(screen.getByText('50 over')).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue('a'.repeat(1050));
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('keeps the text when the device cannot store the message', async () => {
    const { services } = await renderWithFakes(<GuideScreen />);
    services.databases.writeError = new Error('Disk full');

    await sendMessage('Hello');

    expect(getComposer()).toHaveDisplayValue('Hello');
  });

  test('is disabled while offline', async () => {
    await renderWithFakes(<GuideScreen />, { isOnline: false });

    expect(getComposer()).toBeDisabled();
    expect(screen.getByText('Available when online.')).toBeOnTheScreen();
  });

  test('stays editable when the connection drops during typing', async () => {
    const { services } = await renderWithFakes(<GuideScreen />);
    fireEvent(getComposer(), 'focus');

    act(() => {
      services.networkMonitor.setOnline(false);
    });

    expect(getComposer()).toBeEnabled();
  });

  test('shows the free messages left today', async () => {
    const rows = [buildUser({ chatQuotaDate: TODAY, chatMessageCount: 2 })];

    await renderWithFakes(<GuideScreen />, { rows });

    expect(screen.getByText('3 of 5 free messages left today')).toBeOnTheScreen();
  });

  test('shows no message count to a subscriber', async () => {
    await renderWithFakes(<GuideScreen />, { rows: [buildUser(SUBSCRIBER_FIELDS)] });

    expect(screen.queryByText(/free messages/)).toBeNull();
  });
});

describe('delivery', () => {
  test('sends a starter question from the report', async () => {
    const { api } = await renderWithFakes(<GuideScreen />, { rows: [buildReport()] });

    await pressButton('Where do I start with Financial Clarity?');

    expect(api.listRequestBodies('/chat')).toMatchObject([
      { text: 'Where do I start with Financial Clarity?' },
    ]);
  });

  test('shows the typing indicator while the reply is pending', async () => {
    await renderWithFakes(<GuideScreen />);

    await sendMessage('Hello');

    expect(screen.getByRole('progressbar', { name: 'Wren is writing' })).toBeOnTheScreen();
  });

  test('names the cause of a failed request', async () => {
    const { api } = await renderWithFakes(<GuideScreen />);
    api.failRoute('/chat');

    await sendMessage('Hello');

    expect(screen.getByRole('alert')).toHaveTextContent(/Not sent. Couldn't reach Understory/);
  });

  test('keeps the message when the member declines AI consent', async () => {
    const { api, runtime } = await renderWithFakes(<GuideScreen />);
    api.failRoute('/chat', { status: 409, code: 'ai_consent_required' });
    await sendMessage('Hello');

    act(() => runtime.overlayStore.getState().resolveConsent?.(false));
    await waitForIdle();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Not sent. Wren needs your permission first.',
    );
  });

  test('retries an unsent message with its id', async () => {
    const { api } = await renderWithFakes(<GuideScreen />, { drafts: UNSENT_DRAFTS });

    await pressButton('Retry');

    expect(api.listRequestBodies('/chat')).toEqual([{ id: 'message-1', text: 'Hello' }]);
  });

  test('retries a failed reply with the id of its message', async () => {
    const rows = [buildChatMessage({ id: 'message-7', replyStatus: 'failed' })];
    const { api } = await renderWithFakes(<GuideScreen />, { rows });

    await pressButton('Retry');

    expect(api.listRequestBodies('/chat')).toMatchObject([{ id: 'message-7' }]);
  });

  test('discards an unsent message after confirmation', async () => {
    await renderWithFakes(<GuideScreen />, { drafts: UNSENT_DRAFTS });
    await pressButton('Discard');

    await pressButton('Discard message');

    expect(screen.queryByText('Hello')).toBeNull();
  });
});

describe('a message over the free limit', () => {
  async function renderRefusedMessage() {
    const app = await renderWithFakes(<GuideScreen />);
    const restoreRoute = app.api.failRoute('/chat', { status: 402, code: 'subscription_required' });
    await sendMessage('Hello');
    restoreRoute();
    return app;
  }

  test('says why it was not sent', async () => {
    await renderRefusedMessage();

    expect(screen.getByRole('alert')).toHaveTextContent(/used the day's free messages/);
  });

  test('is sent again after a purchase', async () => {
    const { api, receiveRows } = await renderRefusedMessage();

    await receiveRows([buildUser(SUBSCRIBER_FIELDS)]);
    await waitForIdle();

    expect(api.listRows('chatMessage')).toMatchObject([{ text: 'Hello' }]);
  });

  test('is not sent after a purchase once it is discarded', async () => {
    const { api, receiveRows } = await renderRefusedMessage();
    await pressButton('Discard');
    await pressButton('Discard message');

    await receiveRows([buildUser(SUBSCRIBER_FIELDS)]);
    await waitForIdle();

    expect(api.listRows('chatMessage')).toEqual([]);
  });
});

describe('replies', () => {
  afterEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

  test('announces a new reply', async () => {
    const { receiveRows } = await renderWithFakes(<GuideScreen />);

    await receiveRows([REPLY]);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Wren: Start small.');
  });

  test('does not announce a reply from the history', async () => {
    await renderWithFakes(<GuideScreen />, { rows: [REPLY] });

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  test('shows the support card in place of a flagged reply', async () => {
    const rows = [buildChatMessage({ ...REPLY.fields, safetyFlag: true })];

    await renderWithFakes(<GuideScreen />, { rows });

    expect(screen.getByRole('button', { name: 'Find support now' })).toBeOnTheScreen();
    expect(screen.queryByText(/Start small|Open one letter/)).toBeNull();
  });

  test('saves a next step while offline', async () => {
    await renderWithFakes(<GuideScreen />, { rows: [REPLY], isOnline: false });

    await pressButton('Save this step');

    expect(screen.getByText('Saved to Home')).toBeOnTheScreen();
  });

  test('shows that a saved step was done', async () => {
    const rows = [REPLY, buildSavedStep({ id: REPLY.id, status: 'done' })];

    await renderWithFakes(<GuideScreen />, { rows });

    expect(screen.getByText('You did this')).toBeOnTheScreen();
  });
});
