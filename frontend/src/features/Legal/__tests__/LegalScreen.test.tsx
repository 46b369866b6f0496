import { screen } from '@testing-library/react-native';

import { renderWithFakes } from '../../../testing/renderWithFakes';
import { LegalScreen } from '../LegalScreen';

test.each([
  ['terms', 'Not professional care'],
  ['privacy', 'What the AI provider receives'],
])('shows the %s document while signed out and offline', async (document, name) => {
  await renderWithFakes(<LegalScreen />, {
    params: { document },
    isSignedIn: false,
    isOnline: false,
  });

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});
