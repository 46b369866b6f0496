import { enqueuePeriodicTask, setModelMode } from '../dev/stack/controls';
import { ROOT_NAMES, ROOTS } from '../frontend/src/domain/roots';
import {
  answerQuestions,
  completeAssessment,
  CRISIS_ANSWER_TEXTS,
  DEFAULT_ANSWER_TEXTS,
  expectQuestionNumber,
  FAILURE_HEADING,
  getAnswerField,
  JOB_TIMEOUT,
  submitAssessment,
  submitThroughApi,
  waitForReport,
} from './support/assessmentSteps';
import { expect, test } from './support/fixtures';

test('acceptance check 2: Resume returns to the same question with the text intact', async ({
  page,
  device,
  startSignedIn,
}) => {
  const text = 'I looked at my balance on Sunday, briefly';
  await startSignedIn('new');
  await answerQuestions(page, [...DEFAULT_ANSWER_TEXTS.slice(0, 8), text]);
  await expect(page.getByText('Saved on this phone', { exact: true })).toBeVisible();

  await device.restart();
  await page.getByRole('button', { name: 'Resume' }).click();

  await expectQuestionNumber(page, 9);
  await expect(getAnswerField(page)).toHaveValue(text);
});

test('acceptance check 3: a 10-character answer does not advance', async ({
  page,
  startSignedIn,
}) => {
  await startSignedIn('new');
  await answerQuestions(page, ['Not really']);

  await page.getByRole('button', { name: 'Next' }).click();

  await expect(page.getByRole('alert')).toHaveText('Say a little more.');
  await expectQuestionNumber(page, 1);
});

test('acceptance check 4: the report shows every section and focuses on the lowest root', async ({
  page,
  startSignedIn,
}) => {
  const account = await startSignedIn('new');

  await completeAssessment(page);

  const [report] = await account.fetchRows('report');
  await expect(page.getByRole('heading')).toHaveText([
    'Financial Clarity',
    'Key gap',
    'Working',
    'Avoiding',
    'Your six roots',
    ...ROOTS.map((root) => ROOT_NAMES[root]),
  ]);
  await expect(page.getByText('Focus root')).toBeVisible();
  await expect(page.getByText(String(report?.rootNotes.purpose))).toBeVisible();
  expect(report?.rootLevels.financial_clarity).toBe(
    Math.min(...Object.values(report?.rootLevels ?? {})),
  );
});

for (const mode of ['error', 'invalid_json'] as const) {
  test(`Retry after model mode ${mode} yields exactly one report`, async ({
    page,
    startSignedIn,
  }) => {
    const account = await startSignedIn('new');
    await setModelMode(mode);
    await answerQuestions(page);
    await submitAssessment(page);
    await expect(page.getByRole('heading', FAILURE_HEADING)).toBeVisible(JOB_TIMEOUT);

    await setModelMode('normal');
    await page.getByRole('button', { name: 'Retry' }).click();

    await waitForReport(page);
    expect(await account.fetchRows('report')).toHaveLength(1);
  });
}

test('Retry after a model slower than the job deadline yields exactly one report', async ({
  page,
  clock,
  startSignedIn,
}) => {
  const account = await startSignedIn('new');
  await setModelMode('delay', { delaySeconds: 15 });
  await answerQuestions(page);
  await submitAssessment(page);
  await expect.poll(() => account.fetchRows('assessment')).toHaveLength(1);
  await clock.setTime(new Date(clock.getCurrentTime().getTime() + 6 * 60_000).toISOString());
  await enqueuePeriodicTask('stale_jobs');
  await expect(page.getByRole('heading', FAILURE_HEADING)).toBeVisible(JOB_TIMEOUT);

  await setModelMode('normal');
  await page.getByRole('button', { name: 'Retry' }).click();

  await waitForReport(page);
  expect(await account.fetchRows('report')).toHaveLength(1);
});

test('a refused first Submit names its cause', async ({ page, startSignedIn }) => {
  await startSignedIn('new');
  await page.route('**/reports', (route) => route.abort());
  await answerQuestions(page);

  await submitAssessment(page);

  await expect(page.getByRole('heading', FAILURE_HEADING)).toBeVisible();
  await expect(page.getByText("Couldn't reach Understory.")).toBeVisible();
});

test('a restart while the report is being written ends on exactly one report', async ({
  page,
  device,
  startSignedIn,
}) => {
  const account = await startSignedIn('new');
  await setModelMode('delay', { delaySeconds: 15 });
  await answerQuestions(page);
  await submitAssessment(page);
  await expect.poll(() => account.fetchRows('assessment')).toHaveLength(1);

  await device.restart();

  await waitForReport(page);
  expect(await account.fetchRows('report')).toHaveLength(1);
});

test('a restart before the response to Submit arrives ends on exactly one report', async ({
  page,
  device,
  startSignedIn,
}) => {
  const account = await startSignedIn('new');
  await answerQuestions(page);
  await page.route('**/changes?*', (route) => route.abort());
  // The server receives the request, and the app never receives the response.
  await page.route('**/reports', (route) => route.fetch());
  await submitAssessment(page);
  await expect.poll(() => account.fetchRows('assessment')).toHaveLength(1);

  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await device.start();

  await waitForReport(page);
  expect(await account.fetchRows('report')).toHaveLength(1);
});

test('a report that arrives after leaving Generating is offered on Home', async ({
  page,
  startSignedIn,
}) => {
  await startSignedIn('new');
  await setModelMode('delay', { delaySeconds: 6 });
  await answerQuestions(page);
  await submitAssessment(page);

  await page.getByRole('button', { name: 'Leave for now' }).click();

  await expect(page.getByRole('heading', { name: 'Wren is writing your report' })).toBeVisible();
  await page.getByRole('button', { name: /^Your new report/ }).click(JOB_TIMEOUT);
  await waitForReport(page);
});

test('a flagged assessment shows support, and yields a report once the answer is rewritten', async ({
  page,
  startSignedIn,
}) => {
  const account = await startSignedIn('new');
  await answerQuestions(page, CRISIS_ANSWER_TEXTS);
  await submitAssessment(page);
  await expect(page.getByRole('button', { name: 'Find support now' })).toBeVisible();
  expect(await account.fetchRows('report')).toEqual([]);

  await page.getByRole('button', { name: /Reopen answer 13/i }).click();
  await getAnswerField(page).fill('I helped my neighbour move a sofa, and we laughed a lot.');
  await page.getByRole('button', { name: 'Skip to the end' }).click();
  await submitAssessment(page);

  await waitForReport(page);
  expect(await account.fetchRows('assessment')).toMatchObject([{ status: 'reported' }]);
});

test('an assessment that failed on another phone can be retried from its synced answers', async ({
  page,
  device,
  createAccount,
}) => {
  const account = await createAccount('new');
  await setModelMode('error');
  await submitThroughApi(account);
  await setModelMode('normal');

  await device.start(account);
  await page.getByRole('button', { name: 'Open assessment' }).click();
  await page.getByRole('button', { name: 'Retry' }).click();

  await waitForReport(page);
  expect(await account.fetchRows('assessment')).toMatchObject([{ status: 'reported' }]);
});
