import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import type { AssessmentDraft } from '../../../domain/assessmentDraft';
import { getQuestion } from '../../../domain/questions';
import { selectValue } from '../../../storage/keyValueQueries';
import { drafts } from '../../../storage/schema';
import type { Account } from '../../../store/account';
import { pressButton } from '../../../testing/pressButton';
import {
  buildAssessmentWithAnswers,
  buildDraft,
  VALID_ANSWERS,
} from '../../../testing/assessmentBuilders';
import { renderWithFakes, waitForIdle } from '../../../testing/renderWithFakes';
import { buildPath, buildUser } from '../../../testing/rowBuilders';
import { QuestionScreen } from '../QuestionScreen';
import { DRAFT_KEY } from '../storedKeys';

function renderDraft(
  changes: Partial<AssessmentDraft> = {},
  options: Parameters<typeof renderWithFakes>[1] = {},
) {
  const storedDrafts = { [DRAFT_KEY.name]: buildDraft(changes) };
  return renderWithFakes(<QuestionScreen />, { drafts: storedDrafts, ...options });
}

function readDraft(account: Account) {
  return selectValue(account.database.orm, drafts, DRAFT_KEY.name);
}

/** The blur saves at once, so that no autosave timer fires later in the test. */
async function enterAnswer(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Your answer'), text);
  fireEvent(screen.getByLabelText('Your answer'), 'blur');
  await waitForIdle();
}

describe('answering', () => {
  test('a 19-character answer shows an error and does not advance', async () => {
    await renderWithFakes(<QuestionScreen />);

    await enterAnswer('a'.repeat(19));
    await pressButton('Next');

    expect(screen.getByRole('alert')).toHaveTextContent('Say a little more.');
    expect(screen.getByRole('progressbar', { name: 'Question 1 of 18' })).toBeOnTheScreen();
  });

  test('an over-limit answer is refused and kept whole', async () => {
    await renderWithFakes(<QuestionScreen />);

    await enterAnswer('a'.repeat(1550));
    await pressButton('Next');

    expect(screen.getByRole('alert')).toHaveTextContent(/over the limit/);
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('a'.repeat(1550));
  });

  test('Next announces the new question', async () => {
    await renderDraft({ questionIndex: 2 });

    await pressButton('Next');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `Question 4 of 18. Connection and Communication. ${getQuestion(3).prompt}`,
    );
  });

  test('Back shows the previous answer', async () => {
    await renderDraft({ questionIndex: 4 });

    await pressButton('Back');

    expect(screen.getByDisplayValue('This is my answer to question 4.')).toBeOnTheScreen();
  });

  test('Android Back shows the previous answer', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderDraft({ questionIndex: 4 });
    platform.restore();

    act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));
    await waitForIdle();

    expect(screen.getByDisplayValue('This is my answer to question 4.')).toBeOnTheScreen();
  });

  test('"Skip to the end" is absent while an answer is invalid', async () => {
    await renderDraft({ questionIndex: 4 });

    await enterAnswer('Short');

    expect(screen.queryByRole('button', { name: 'Skip to the end' })).not.toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('typed text is saved without a press', async () => {
    const { getAccount } = await renderWithFakes(<QuestionScreen />);

    fireEvent.changeText(screen.getByLabelText('Your answer'), 'Half a');

    await screen.findByText('Saved on this phone');
    expect(await readDraft(getAccount())).toMatchObject({
      answerTexts: { self_direction_1: 'Half a' },
    });
  });

  test('clearing the only answer removes the draft', async () => {
    const answerTexts = { self_direction_1: 'Half a' };
    const { getAccount } = await renderDraft({ questionIndex: 0, answerTexts });

    await enterAnswer('');

    expect(await readDraft(getAccount())).toBeNull();
  });

  test('a failed save is shown and the text stays in the field', async () => {
    const { services } = await renderWithFakes(<QuestionScreen />);
    services.databases.writeError = new Error('disk full');

    await enterAnswer('Half a');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Half a');
  });
});

describe('submitting', () => {
  test('Submit sends all 18 answers and opens Generating', async () => {
    const { api, navigations } = await renderDraft();

    await pressButton('Submit');

    const answers = VALID_ANSWERS.map(({ questionId, text }) => ({ questionId, text }));
    expect(api.listRequestBodies('/reports')).toEqual([{ assessmentId: 'assessment-1', answers }]);
    expect(navigations).toMatchObject([{ type: 'REPLACE', name: 'Generating' }]);
  });

  test('Submit is disabled offline', async () => {
    await renderDraft({}, { isOnline: false });

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
    expect(screen.getByText('Connect to get your report.')).toBeOnTheScreen();
  });

  test('declining consent sends nothing and leaves Submit usable', async () => {
    const { api, runtime } = await renderDraft({}, { rows: [buildUser({ aiConsent: false })] });
    await pressButton('Submit');

    act(() => runtime.overlayStore.getState().resolveConsent?.(false));
    await waitForIdle();

    expect(api.listRequestBodies('/reports')).toEqual([]);
    expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
  });

  test('declining consent says why there is no report', async () => {
    const { runtime } = await renderDraft({}, { rows: [buildUser({ aiConsent: false })] });
    await pressButton('Submit');

    act(() => runtime.overlayStore.getState().resolveConsent?.(false));

    expect(
      await screen.findByText('Wren needs your permission to write a report.'),
    ).toBeOnTheScreen();
  });

  test('the last question says that the active path will be replaced', async () => {
    await renderDraft({}, { rows: [buildPath()] });

    expect(screen.getByText(/will replace your current path/)).toBeOnTheScreen();
  });

  test('text edited after its report arrived is sent as a new assessment', async () => {
    const { api, receiveRows } = await renderDraft();
    await enterAnswer('I changed my mind about this one.');
    await receiveRows(buildAssessmentWithAnswers({ status: 'reported' }));

    await pressButton('Submit');

    expect(api.listRows('assessment')).toMatchObject([
      { status: 'reported' },
      { status: 'submitted' },
    ]);
  });
});
