import { screen } from '@testing-library/react-native';

import { Text } from '../../../components/Text';
import { UNREAD_REPORT_KEY } from '../../../hooks/useUnreadReport';
import { buildAssessmentWithAnswers, buildDraft } from '../../../testing/assessmentBuilders';
import { renderWithFakes, waitForIdle } from '../../../testing/renderWithFakes';
import { buildPath, buildReport } from '../../../testing/rowBuilders';
import { AssessmentCard } from '../AssessmentCard';
import { AssessmentIntroScreen } from '../AssessmentIntroScreen';
import { AssessmentTile } from '../AssessmentTile';
import { DRAFT_KEY } from '../storedKeys';
import { useLaunchRoute } from '../useLaunchRoute';

const drafts = { [DRAFT_KEY.name]: buildDraft() };

function LaunchRouteLabel() {
  return <Text>{String(useLaunchRoute())}</Text>;
}

describe('useLaunchRoute', () => {
  test.each([
    ['a first launch', {}, 'AssessmentIntro'],
    ['a draft', { drafts }, 'null'],
    [
      'a lost response',
      { drafts: { [DRAFT_KEY.name]: buildDraft({ isSubmitted: true }) } },
      'Generating',
    ],
    ['a report', { rows: [buildReport()] }, 'null'],
    ['a running job', { rows: buildAssessmentWithAnswers({ status: 'submitted' }) }, 'Generating'],
  ])('selects the route for %s', async (_description, options, expectedRoute) => {
    await renderWithFakes(<LaunchRouteLabel />, options);

    expect(screen.getByText(expectedRoute)).toBeOnTheScreen();
  });

  test('does not open the intro on the second launch', async () => {
    const { runtime, services, api } = await renderWithFakes(<LaunchRouteLabel />);
    screen.unmount();
    runtime.stop();

    await renderWithFakes(<LaunchRouteLabel />, { services, api });

    expect(screen.getByText('null')).toBeOnTheScreen();
  });

  test('keeps its first value when a report arrives', async () => {
    const { receiveRows } = await renderWithFakes(<LaunchRouteLabel />);

    await receiveRows([buildReport()]);

    expect(screen.getByText('AssessmentIntro')).toBeOnTheScreen();
  });
});

describe('Assessment intro', () => {
  test('says that a running path will be replaced', async () => {
    await renderWithFakes(<AssessmentIntroScreen />, { rows: [buildPath()] });

    expect(screen.getByText(/will replace your current path/)).toBeOnTheScreen();
  });

  test('omits the replacement notice after day 30', async () => {
    const rows = [buildPath({ startDate: '2027-02-08' })];

    await renderWithFakes(<AssessmentIntroScreen />, { rows });

    expect(screen.queryByText(/will replace/)).not.toBeOnTheScreen();
  });

  test('cancelling "Start over" keeps the answers', async () => {
    const { user } = await renderWithFakes(<AssessmentIntroScreen />, { drafts });

    await user.press(screen.getByRole('button', { name: 'Start over' }));
    await user.press(screen.getByRole('button', { name: 'Keep my answers' }));

    expect(screen.getByRole('progressbar', { name: '18 of 18 answered' })).toBeOnTheScreen();
  });

  test('"Start over" discards a failed assessment and does not restore it', async () => {
    const rows = buildAssessmentWithAnswers({ status: 'failed' });
    const { user, navigations } = await renderWithFakes(<AssessmentIntroScreen />, {
      rows,
      drafts,
    });

    await user.press(screen.getByRole('button', { name: 'Start over' }));
    await user.press(screen.getByRole('button', { name: 'Clear and start over' }));
    await waitForIdle();

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
    expect(navigations).toMatchObject([{ name: 'Question' }]);
  });
});

describe('Home', () => {
  test.each([
    ['Start assessment', 'AssessmentIntro', {}],
    ['Resume', 'Question', { drafts }],
    ['See progress', 'Generating', { rows: buildAssessmentWithAnswers({ status: 'submitted' }) }],
    ['See support', 'Generating', { rows: buildAssessmentWithAnswers({ status: 'flagged' }) }],
  ])('the card button "%s" opens %s', async (name, expectedRoute, options) => {
    const { user, navigations } = await renderWithFakes(<AssessmentCard />, options);

    await user.press(screen.getByRole('button', { name }));

    expect(navigations).toMatchObject([{ name: expectedRoute }]);
  });

  test('the tile opens an unread report', async () => {
    const settings = { [UNREAD_REPORT_KEY.name]: 'report-1' };
    const { user, navigations } = await renderWithFakes(<AssessmentTile />, { settings });

    await user.press(screen.getByRole('button', { name: /Your new report/ }));

    expect(navigations).toMatchObject([{ name: 'Report', params: { reportId: 'report-1' } }]);
  });
});
