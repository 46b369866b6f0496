import { act, screen } from '@testing-library/react-native';

import { selectValue } from '../../../storage/keyValueQueries';
import { drafts } from '../../../storage/schema';
import type { Account } from '../../../store/account';
import { buildAssessmentWithAnswers, buildDraft } from '../../../testing/assessmentBuilders';
import { renderWithFakes, waitForIdle } from '../../../testing/renderWithFakes';
import { buildAssessment, buildReport } from '../../../testing/rowBuilders';
import { GeneratingScreen } from '../GeneratingScreen';
import { ReportWatcher } from '../ReportWatcher';
import { DRAFT_KEY } from '../storedKeys';

const FAILURE_MESSAGE = "Couldn't write your report. Your answers are saved.";
const SUBMITTED_DRAFTS = { [DRAFT_KEY.name]: buildDraft({ isSubmitted: true }) };
const WRITING_OPTIONS = {
  drafts: SUBMITTED_DRAFTS,
  rows: buildAssessmentWithAnswers({ status: 'submitted' }),
};
const REPORT_ROWS = [buildReport(), buildAssessment({ status: 'reported' })];

function readDraft(account: Account) {
  return selectValue(account.database.orm, drafts, DRAFT_KEY.name);
}

describe('writing', () => {
  test('opens the report when it arrives', async () => {
    const { receiveRows, navigations } = await renderWithFakes(
      <GeneratingScreen />,
      WRITING_OPTIONS,
    );

    await receiveRows(REPORT_ROWS);

    expect(navigations).toEqual([
      { type: 'REPLACE', name: 'Report', params: { reportId: 'report-1' } },
    ]);
  });

  test('returns to the questions when the report did not read the latest edits', async () => {
    const draft = buildDraft({ answerTexts: { purpose_1: 'Text written after submitting.' } });
    const { receiveRows, navigations } = await renderWithFakes(<GeneratingScreen />, {
      ...WRITING_OPTIONS,
      drafts: { [DRAFT_KEY.name]: draft },
    });

    await receiveRows(REPORT_ROWS);

    expect(navigations).toMatchObject([{ type: 'REPLACE', name: 'Question' }]);
  });

  test('shows the failure message when the job fails', async () => {
    const { receiveRows } = await renderWithFakes(<GeneratingScreen />, WRITING_OPTIONS);

    await receiveRows([buildAssessment({ status: 'failed' })]);

    expect(screen.getByRole('heading', { name: FAILURE_MESSAGE })).toBeOnTheScreen();
  });
});

describe('failed', () => {
  test('Retry reuses the assessment id', async () => {
    const { user, api } = await renderWithFakes(<GeneratingScreen />, { drafts: SUBMITTED_DRAFTS });

    await user.press(screen.getByRole('button', { name: 'Retry' }));
    await waitForIdle();

    expect(api.listRequestBodies('/reports')).toMatchObject([{ assessmentId: 'assessment-1' }]);
  });

  test('shows progress while the retry awaits its response', async () => {
    const { user, api } = await renderWithFakes(<GeneratingScreen />, { drafts: SUBMITTED_DRAFTS });
    const releaseRoute = api.holdRoute('/reports');

    await user.press(screen.getByRole('button', { name: 'Retry' }));
    await waitForIdle();

    expect(screen.getByRole('heading', { name: 'Writing your report' })).toBeOnTheScreen();
    act(releaseRoute);
    await waitForIdle();
  });

  test('a rate-limited retry names the cause', async () => {
    const { user, api } = await renderWithFakes(<GeneratingScreen />, { drafts: SUBMITTED_DRAFTS });
    api.failRoute('/reports', { status: 429, code: 'rate_limited' });

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText(/That was a lot of tries/)).toBeOnTheScreen();
  });

  test('a retry whose response is lost shows progress until the next sync ends', async () => {
    const { user, api } = await renderWithFakes(<GeneratingScreen />, { drafts: SUBMITTED_DRAFTS });
    const releaseRequest = api.holdRoute('/reports');
    const releaseSync = api.holdRoute('/changes');
    api.failRoute('/reports');
    await user.press(screen.getByRole('button', { name: 'Retry' }));
    await waitForIdle();

    act(releaseRequest);
    await waitForIdle();

    expect(screen.getByRole('heading', { name: 'Writing your report' })).toBeOnTheScreen();
    act(releaseSync);
    expect(await screen.findByRole('heading', { name: FAILURE_MESSAGE })).toBeOnTheScreen();
  });

  test('Retry is disabled offline', async () => {
    await renderWithFakes(<GeneratingScreen />, { drafts: SUBMITTED_DRAFTS, isOnline: false });

    expect(screen.getByRole('button', { name: 'Retry' })).toBeDisabled();
  });
});

describe('flagged', () => {
  const rows = buildAssessmentWithAnswers({ status: 'flagged', flaggedQuestionIds: ['purpose_1'] });

  test('the support card opens Support', async () => {
    const { user, navigations } = await renderWithFakes(<GeneratingScreen />, { rows });

    await user.press(screen.getByRole('button', { name: 'Find support now' }));

    expect(navigations).toMatchObject([{ name: 'Support' }]);
  });

  test('reopening restores the synced answers at the flagged question', async () => {
    const { user, getAccount } = await renderWithFakes(<GeneratingScreen />, { rows });

    await user.press(screen.getByRole('button', { name: /Reopen answer 13/ }));
    await waitForIdle();

    expect(await readDraft(getAccount())).toEqual(
      buildDraft({ questionIndex: 12, isSubmitted: true }),
    );
  });

  test('offers all answers when no single answer was flagged', async () => {
    await renderWithFakes(<GeneratingScreen />, {
      rows: buildAssessmentWithAnswers({ status: 'flagged' }),
    });

    expect(screen.getByRole('button', { name: 'Reopen my answers' })).toBeOnTheScreen();
  });
});

describe('ReportWatcher', () => {
  test('removes the draft once its report exists', async () => {
    const { receiveRows, getAccount } = await renderWithFakes(<ReportWatcher />, WRITING_OPTIONS);

    await receiveRows(REPORT_ROWS);

    expect(await readDraft(getAccount())).toBeNull();
  });

  test('keeps the draft when the job fails', async () => {
    const { receiveRows, getAccount } = await renderWithFakes(<ReportWatcher />, WRITING_OPTIONS);

    await receiveRows([buildAssessment({ status: 'failed' })]);

    expect(await readDraft(getAccount())).toEqual(buildDraft({ isSubmitted: true }));
  });

  test('keeps a draft with text that the report did not read', async () => {
    const draft = buildDraft({ answerTexts: { purpose_1: 'Text written after submitting.' } });

    const { getAccount } = await renderWithFakes(<ReportWatcher />, {
      drafts: { [DRAFT_KEY.name]: draft },
      rows: [...buildAssessmentWithAnswers({ status: 'reported' }), buildReport()],
    });

    expect(await readDraft(getAccount())).toEqual(draft);
  });
});
