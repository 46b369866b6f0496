import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../../dev/app/fakes/createFakeServices';
import { pressButton } from '../../../testing/pressButton';
import { renderWithFakes } from '../../../testing/renderWithFakes';
import { buildPath, buildUser, SUBSCRIBER_FIELDS } from '../../../testing/rowBuilders';
import { PaywallScreen } from '../PaywallScreen';

function renderPaywall(options: Parameters<typeof renderWithFakes>[1] = {}) {
  return renderWithFakes(<PaywallScreen />, { params: { reason: 'general' }, ...options });
}

describe('title', () => {
  test.each([
    [{ reason: 'day', dayNumber: 4 }, 'Day 4 is ready for you'],
    [{ reason: 'day', dayNumber: 5 }, 'Open the rest of your path'],
    [{ reason: 'chat' }, 'Keep talking with Wren'],
  ])('on day 4, %j is "%s"', async (params, name) => {
    await renderPaywall({ params, rows: [buildPath({ startDate: '2027-03-07' })] });

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  test('tells a subscriber that they are subscribed', async () => {
    await renderPaywall({ rows: [buildUser(SUBSCRIBER_FIELDS)] });

    expect(screen.getByRole('heading', { name: "You're subscribed" })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });
});

describe('plans', () => {
  test('states the renewal terms of the selected plan', async () => {
    const { user } = await renderPaywall();

    await user.press(screen.getByRole('radio', { name: 'Monthly, Billed every month, $7.99' }));

    expect(screen.getByText('$7.99 a month. Renews until you cancel.')).toBeOnTheScreen();
  });

  test('says so when the store offers no plan', async () => {
    const services = createFakeServices();
    services.billing.mode = 'unavailable';

    await renderPaywall({ services });

    expect(screen.getByText(/Subscriptions are unavailable/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('loads the plans again after a failure', async () => {
    const services = createFakeServices();
    services.billing.mode = 'fail';
    await renderPaywall({ services });
    services.billing.mode = 'normal';

    await pressButton('Retry');

    expect(screen.getByRole('radio', { name: /Yearly/ })).toBeChecked();
  });

  test('disables Subscribe while offline', async () => {
    await renderPaywall({ isOnline: false });

    expect(screen.getByText(/Connect to subscribe/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });
});

describe('purchase', () => {
  test('sends the receipt of the selected plan', async () => {
    const { api, user } = await renderPaywall();
    await user.press(screen.getByRole('radio', { name: /Monthly/ }));

    await pressButton('Subscribe');

    expect(api.listRequestBodies('/subscription')).toEqual([{ receipt: 'sandbox:monthly:now' }]);
  });

  test('returns to the previous screen', async () => {
    const { navigations } = await renderPaywall();

    await pressButton('Subscribe');

    expect(navigations).toEqual([{ type: 'GO_BACK' }]);
  });

  test.each([
    ['cancel', /You haven't been charged/],
    ['fail', /couldn't complete the purchase/],
  ] as const)('explains the store outcome "%s"', async (mode, expectedMessage) => {
    const { services } = await renderPaywall();
    services.billing.mode = mode;

    await pressButton('Subscribe');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('resends an unsent receipt without the store', async () => {
    const { api, navigations, services } = await renderPaywall();
    const restoreRoute = api.failRoute('/subscription');
    await pressButton('Subscribe');
    restoreRoute();
    services.billing.mode = 'fail';

    await pressButton('Finish subscribing');

    expect(navigations).toEqual([{ type: 'GO_BACK' }]);
  });

  test('drops a receipt that the server rejects', async () => {
    const { api } = await renderPaywall();
    api.failRoute('/subscription', { status: 400, code: 'invalid_receipt' });

    await pressButton('Subscribe');

    expect(screen.getByText(/couldn't confirm that purchase/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });
});

describe('restore', () => {
  test('sends the receipt that the store has', async () => {
    const { api, services } = await renderPaywall();
    services.billing.receipt = 'sandbox:yearly:1';

    await pressButton('Restore');

    expect(api.listRequestBodies('/subscription')).toEqual([{ receipt: 'sandbox:yearly:1' }]);
  });

  test('says so when there is nothing to restore', async () => {
    await renderPaywall();

    await pressButton('Restore');

    expect(screen.getByText(/No active subscription/)).toBeOnTheScreen();
  });

  test('treats an expired receipt as nothing to restore', async () => {
    const { api, services } = await renderPaywall();
    services.billing.receipt = 'sandbox:monthly:1';
    api.handlers['/subscription'] = () => ({
      rows: api.putRows([buildUser({ subscriptionStatus: 'expired' })]),
    });

    await pressButton('Restore');

    expect(screen.getByText(/No active subscription/)).toBeOnTheScreen();
  });
});
