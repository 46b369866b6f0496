import { setModelMode } from '../../dev/stack/controls';
import {
  answerQuestions,
  CRISIS_ANSWER_TEXTS,
  DEFAULT_ANSWER_TEXTS,
  FAILURE_HEADING,
  getAnswerField,
  JOB_TIMEOUT,
  submitAssessment,
  submitThroughApi,
} from '../support/assessmentSteps';
import { expect, test } from '../support/screenshotFixtures';

const SHORT_ANSWER_TEXT =
  "There's a pile of letters on the microwave. I pick one up, feel my stomach go, and make tea instead.";

test('first run', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('new');
  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeVisible();
  await capture('assessment-intro');

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: 'Start assessment' })).toBeVisible();
  await capture('assessment-card-start');

  await page.getByRole('tab', { name: 'Practice' }).click();
  await expect(page.getByRole('button', { name: 'Take the assessment' })).toBeVisible();
  await capture('path-no-report');
});

test('question', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('new');
  await answerQuestions(page, [...DEFAULT_ANSWER_TEXTS.slice(0, 7), SHORT_ANSWER_TEXT]);
  await expect(page.getByText('Saved on this phone', { exact: true })).toBeVisible();
  await capture('assessment-question');

  await getAnswerField(page).fill(`${SHORT_ANSWER_TEXT} `.repeat(16));
  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByRole('alert')).toBeInViewport();
  await capture('assessment-question-over-limit');

  await getAnswerField(page).fill('Not really');
  await expect(page.getByText('Say a little more.')).toBeVisible();
  await capture('assessment-question-too-short');
});

test('draft', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('new');
  await answerQuestions(page, DEFAULT_ANSWER_TEXTS.slice(0, 8));
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
  await capture('assessment-card-resume');

  await page.getByRole('button', { name: 'Overview' }).click();
  await expect(page.getByRole('button', { name: 'Start over' })).toBeVisible();
  await capture('assessment-intro-resume');

  await page.getByRole('button', { name: 'Start over' }).click();
  await capture('assessment-start-over');
});

test('replacing a path', async ({ page, device, startSignedIn, capture }) => {
  await startSignedIn('free_day_4');
  await page.getByRole('button', { name: /^New assessment/ }).click();
  await expect(page.getByText(/will replace your current/)).toBeVisible();
  await capture('assessment-intro-replace');

  await answerQuestions(page);
  await capture('assessment-submit-replace');

  await device.goOffline();
  await expect(page.getByText('Connect to get your report.')).toBeVisible();
  await capture('assessment-submit-offline');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /Resume where you left off/ }).scrollIntoViewIfNeeded();
  await capture('assessment-tile-resume');
});

test('consent', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('new');
  await answerQuestions(page);
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByRole('button', { name: 'I agree' })).toBeInViewport();
  await capture('assessment-consent');

  await page.route('**/account', (route) => route.abort());
  await page.getByRole('button', { name: 'I agree' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('assessment-consent-error');

  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('assessment-consent-declined');
});

test('writing', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('new');
  await setModelMode('delay', { delaySeconds: 50 });
  await answerQuestions(page);
  await submitAssessment(page);
  await expect(page.getByRole('heading', { name: 'Writing your report' })).toBeVisible();
  await capture('assessment-writing');

  await page.getByRole('button', { name: 'Leave for now' }).click();
  await expect(page.getByRole('button', { name: 'See progress' })).toBeVisible();
  await capture('assessment-card-writing');
});

test('failed', async ({ page, device, createAccount, capture }) => {
  const account = await createAccount('new');
  await setModelMode('error');
  await submitThroughApi(account);
  await device.start(account);
  await expect(page.getByRole('button', { name: 'Open assessment' })).toBeVisible();
  await capture('assessment-card-failed');

  await page.getByRole('button', { name: 'Open assessment' }).click();
  await expect(page.getByRole('heading', FAILURE_HEADING)).toBeVisible(JOB_TIMEOUT);
  await capture('assessment-failed');
});

test('flagged', async ({ page, device, createAccount, capture }) => {
  const account = await createAccount('new');
  await submitThroughApi(account, CRISIS_ANSWER_TEXTS);
  await device.start(account);
  await expect(page.getByRole('button', { name: 'See support' })).toBeVisible();
  await capture('assessment-card-flagged');

  await page.getByRole('button', { name: 'See support' }).click();
  await expect(page.getByRole('button', { name: 'Find support now' })).toBeVisible();
  await capture('assessment-flagged');
});

test('failed, with an earlier report', async ({ page, device, createAccount, capture }) => {
  const account = await createAccount('free_day_4');
  await setModelMode('error');
  await submitThroughApi(account);
  await device.start(account);
  await page.getByRole('button', { name: /^New assessment/ }).scrollIntoViewIfNeeded();
  await capture('assessment-tile-failed');
});
