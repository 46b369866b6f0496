import { screen } from '@testing-library/react-native';

import { renderWithFakes } from '../../../testing/renderWithFakes';
import { buildAnswer, buildReport, ROOT_LEVELS } from '../../../testing/rowBuilders';
import { PastReportsScreen } from '../PastReportsScreen';
import { ReportComparisonScreen } from '../ReportComparisonScreen';

const rows = [
  buildReport(),
  buildAnswer({ text: 'The letters stay shut.' }),
  buildReport({
    id: 'report-2',
    assessmentId: 'assessment-2',
    rootLevels: { ...ROOT_LEVELS, financial_clarity: 3 },
    focusRoot: 'purpose',
    localDate: '2027-03-09',
    createdAt: '2027-03-09T09:00:00.000Z',
  }),
  buildAnswer({
    id: 'assessment-2:financial_clarity_2',
    assessmentId: 'assessment-2',
    text: 'I open them the same day.',
  }),
];

describe('Past reports', () => {
  test('marks the newest report as the latest', async () => {
    await renderWithFakes(<PastReportsScreen />, { rows });

    expect(screen.getByText('Latest · 9 March')).toBeOnTheScreen();
  });

  test('opens the pressed report', async () => {
    const { user, navigations } = await renderWithFakes(<PastReportsScreen />, { rows });

    await user.press(screen.getByRole('button', { name: /^1 March/ }));

    expect(navigations).toMatchObject([{ name: 'Report', params: { reportId: 'report-1' } }]);
  });

  test('leads to the assessment when there is no report', async () => {
    const { user, navigations } = await renderWithFakes(<PastReportsScreen />);

    await user.press(screen.getByRole('button', { name: 'Go to the assessment' }));

    expect(navigations).toMatchObject([{ name: 'AssessmentIntro' }]);
  });
});

describe('Then and now', () => {
  const options = { rows, params: { reportId: 'report-2' } };

  test('starts with both answers for the previous focus root, earlier first', async () => {
    await renderWithFakes(<ReportComparisonScreen />, options);

    const [earlierAnswer, laterAnswer] = screen.getAllByText(/stay shut|the same day/);
    expect(earlierAnswer).toHaveTextContent('The letters stay shut.');
    expect(laterAnswer).toHaveTextContent('I open them the same day.');
  });

  test('names the level of each report', async () => {
    await renderWithFakes(<ReportComparisonScreen />, options);

    expect(screen.getByLabelText('Then, 1 March: Seed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Now, 9 March: Growing')).toBeOnTheScreen();
  });

  test('selecting another root replaces the comparison', async () => {
    const { user } = await renderWithFakes(<ReportComparisonScreen />, options);

    await user.press(screen.getByRole('radio', { name: 'Connection and Communication' }));

    expect(await screen.findByLabelText('Now, 9 March: Steady')).toBeOnTheScreen();
  });
});
