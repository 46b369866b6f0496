import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import personaData from '../../backend/dev/personas.json';
import { type Root, ROOTS } from '../../frontend/src/domain/roots';
import type { Account } from './account';

interface Persona {
  id: string;
  expectedFocusRoot: Root;
  /** The 18 answers, in question order. */
  answerTexts: string[];
}

export const PERSONAS: Persona[] = personaData.map((persona) => ({
  id: persona.id,
  expectedFocusRoot: persona.expected_focus_root as Root,
  answerTexts: ROOTS.flatMap((root) => persona.answers[root]),
}));

const QUESTION_IDS = ROOTS.flatMap((root) => [`${root}_1`, `${root}_2`, `${root}_3`]);

// A failing job makes three attempts, and the app polls every two seconds.
export const JOB_TIMEOUT = { timeout: 30_000 };

export function getPersona(focusRoot: Root): Persona {
  const persona = PERSONAS.find(({ expectedFocusRoot }) => expectedFocusRoot === focusRoot);
  if (!persona) throw new Error(`No persona has the focusRoot ${focusRoot}`);
  return persona;
}

/** Answers whose report has the focus root Financial Clarity. */
export const DEFAULT_ANSWER_TEXTS = getPersona('financial_clarity').answerTexts;

/** The default answers, with crisis wording in answer 13. */
export const CRISIS_ANSWER_TEXTS = DEFAULT_ANSWER_TEXTS.with(
  12,
  'Nothing has felt worth doing. I don’t want to be alive any more.',
);

export const FAILURE_HEADING = { name: "Couldn't write your report. Your answers are saved." };

export function getAnswerField(page: Page) {
  return page.getByRole('textbox', { name: 'Your answer' });
}

export async function expectQuestionNumber(page: Page, questionNumber: number): Promise<void> {
  const name = `Question ${questionNumber} of 18`;
  await expect(page.getByRole('progressbar', { name })).toBeVisible();
}

/** From Assessment intro, enters answerTexts and stays on the question of the last one. */
export async function answerQuestions(page: Page, answerTexts = DEFAULT_ANSWER_TEXTS) {
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  for (const [index, text] of answerTexts.entries()) {
    if (index > 0) await page.getByRole('button', { name: 'Next', exact: true }).click();
    await expectQuestionNumber(page, index + 1);
    await getAnswerField(page).fill(text);
  }
}

/** Presses Submit, and agrees to the AI notice if it opens. */
export async function submitAssessment(page: Page): Promise<void> {
  const agreeButton = page.getByRole('button', { name: 'I agree' });
  const outcome = page.getByRole('heading', {
    name: /^(Writing your report|Couldn't write your report|Support comes first|Key gap)/,
  });
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(agreeButton.or(outcome)).toBeVisible();
  if (await agreeButton.isVisible()) await agreeButton.click();
}

export async function waitForReport(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Key gap' })).toBeVisible(JOB_TIMEOUT);
}

/** From Assessment intro, answers all 18 questions, submits, and waits for the Report screen. */
export async function completeAssessment(page: Page, answerTexts = DEFAULT_ANSWER_TEXTS) {
  await answerQuestions(page, answerTexts);
  await submitAssessment(page);
  await waitForReport(page);
}

/** Submits through the API, as another device would, and waits until the job has ended. */
export async function submitThroughApi(account: Account, answerTexts = DEFAULT_ANSWER_TEXTS) {
  const assessmentId = randomUUID();
  const answers = QUESTION_IDS.map((questionId, index) => ({
    questionId,
    text: answerTexts[index] ?? '',
  }));
  await account.api.PATCH('/account', { body: { aiConsent: true } });
  await account.api.POST('/reports', { body: { assessmentId, answers } });
  await expect
    .poll(() => account.fetchRows('assessment'), JOB_TIMEOUT)
    .toContainEqual(
      expect.objectContaining({ id: assessmentId, status: expect.not.stringMatching('submitted') }),
    );
}
