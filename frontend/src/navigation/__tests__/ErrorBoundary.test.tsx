import { screen } from '@testing-library/react-native';

import { Text } from '../../components/Text';
import { renderWithFakes } from '../../testing/renderWithFakes';
import { ErrorBoundary } from '../ErrorBoundary';

function Content({ getText }: { getText: () => string }) {
  return <Text>{getText()}</Text>;
}

async function renderFailingContent() {
  jest.spyOn(console, 'error').mockImplementation();
  const getText = jest.fn<string, []>(() => {
    throw new Error('render failed');
  });
  const result = await renderWithFakes(
    <ErrorBoundary>
      <Content getText={getText} />
    </ErrorBoundary>,
  );
  return { ...result, getText };
}

test('reports a render error', async () => {
  const { services } = await renderFailingContent();

  expect(services.crashReporter.reports).toMatchObject([{ context: { operation: 'render' } }]);
});

test('renders its children again on Retry', async () => {
  const { getText, user } = await renderFailingContent();
  getText.mockReturnValue('Recovered');

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
