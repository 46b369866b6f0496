import { screen } from '@testing-library/react-native';

import { createFakeServices, FAKE_CONFIG } from '../../../../../dev/app/fakes/createFakeServices';
import { renderWithFakes } from '../../../testing/renderWithFakes';
import { SupportScreen } from '../SupportScreen';

function renderInBritain(
  services = createFakeServices({ config: { ...FAKE_CONFIG, regionCode: 'GB' } }),
) {
  return renderWithFakes(<SupportScreen />, { services, isSignedIn: false, isOnline: false });
}

test('dials the crisis line of the device region', async () => {
  const { services, user } = await renderInBritain();

  await user.press(screen.getByRole('link', { name: 'Call 116 123, Samaritans' }));

  expect(services.linkOpener.openedUrls).toEqual(['tel:116123']);
});

test('offers the number to copy when the device cannot dial', async () => {
  const { services, user } = await renderInBritain();
  services.linkOpener.canOpenUrls = false;

  await user.press(screen.getByRole('link', { name: /Call 999/ }));
  await user.press(await screen.findByRole('button', { name: 'Copy' }));

  expect(services.clipboard.text).toBe('999');
});

test('keeps a chosen country after a restart', async () => {
  const { services, user } = await renderInBritain();
  await user.press(screen.getByRole('button', { name: 'Change country' }));
  await user.press(screen.getByRole('radio', { name: 'Australia' }));
  screen.unmount();

  await renderInBritain(services);

  expect(screen.getByRole('link', { name: /Call 13 11 14/ })).toBeOnTheScreen();
});
