import { screen } from '@testing-library/react-native';

import { Text } from '../../../components/Text';
import { renderWithFakes } from '../../../testing/renderWithFakes';
import { buildReport } from '../../../testing/rowBuilders';
import { HomeScreen } from '../HomeScreen';

const HOME = (
  <HomeScreen assessmentCard={<Text>Assessment slot</Text>} tiles={<Text>Tile slot</Text>}>
    <Text>Path slot</Text>
  </HomeScreen>
);

test('shows only the assessment card without a report', async () => {
  await renderWithFakes(HOME);

  expect(screen.getByText(/slot$/)).toHaveTextContent('Assessment slot');
});

test('replaces the assessment card with the path and tiles once there is a report', async () => {
  await renderWithFakes(HOME, { rows: [buildReport()] });

  expect(screen.getByText('Path slot')).toBeOnTheScreen();
  expect(screen.getByText('Tile slot')).toBeOnTheScreen();
  expect(screen.queryByText('Assessment slot')).not.toBeOnTheScreen();
});

test('shows the offline banner without a connection', async () => {
  await renderWithFakes(HOME, { isOnline: false });

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});
