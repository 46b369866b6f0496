import { fireEvent, screen } from '@testing-library/react-native';

import { addDays } from '../../../domain/calendarDate';
import { pressButton } from '../../../testing/pressButton';
import { renderWithFakes } from '../../../testing/renderWithFakes';
import {
  buildLetter,
  buildReport,
  buildUser,
  ROOT_LEVELS,
  SUBSCRIBER_FIELDS,
} from '../../../testing/rowBuilders';
import { InsightsScreen } from '../InsightsScreen';

const SUBSCRIBER = buildUser(SUBSCRIBER_FIELDS);
const REPORT = buildReport();
const LETTER = buildLetter({ rootLevels: { ...ROOT_LEVELS, financial_clarity: 2 } });
const EMPTY_MESSAGE = 'Do a task this week to get a letter.';
const REQUEST_LABEL = "Get last week's letter";

function renderInsights(options?: Parameters<typeof renderWithFakes>[1]) {
  return renderWithFakes(<InsightsScreen />, options);
}

describe('chart', () => {
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });

  test.each([
    ['one point', [REPORT]],
    ['two points', [REPORT, LETTER]],
  ])('labels the levels with words for %s', async (_name, rows) => {
    await renderInsights({ rows });
    // The chart library starts timers that would outlive the test.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

    fireEvent(screen.getByRole('img', { name: /^Chart/ }), 'layout', {
      nativeEvent: { layout: { width: 300 } },
    });

    expect(screen.getByText('Deep', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('offers the assessment without a report', async () => {
    const app = await renderInsights();

    await pressButton('Take the assessment');

    expect(app.navigations).toMatchObject([{ name: 'AssessmentIntro' }]);
  });

  test('summarizes the focus root by default', async () => {
    await renderInsights({ rows: [REPORT, LETTER] });

    expect(screen.getByRole('img', { name: /^Chart/ })).toHaveAccessibleName(
      'Chart. Financial Clarity: Seed on 1 March, then Stirring on 8 March.',
    );
  });

  test('summarizes the root that is chosen in the legend', async () => {
    const { user } = await renderInsights({ rows: [REPORT] });

    await user.press(screen.getByRole('radio', { name: 'Body and Energy' }));

    expect(screen.getByRole('img', { name: /Body and Energy: Growing/ })).toBeOnTheScreen();
  });

  test('lists the points as words in the table', async () => {
    await renderInsights({ rows: [REPORT, LETTER] });

    await pressButton('Show as table');

    expect(screen.getByLabelText('1 March, Assessment, Seed')).toBeOnTheScreen();
    expect(screen.getByLabelText('8 March, Weekly letter, Stirring')).toBeOnTheScreen();
  });

  test('pages to earlier points', async () => {
    const letters = Array.from({ length: 20 }, (_, index) =>
      buildLetter({ id: `letter-${index}`, weekStart: addDays('2027-03-01', -7 * index) }),
    );
    await renderInsights({
      rows: [buildReport({ localDate: '2026-01-01' }), ...letters],
    });

    await pressButton('Earlier');

    expect(screen.getByText('23 Nov – 11 Jan 2027')).toBeOnTheScreen();
  });
});

describe('letters', () => {
  test('shows the empty message to a subscriber without letters', async () => {
    await renderInsights({ rows: [SUBSCRIBER] });

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  test("offers no request once last week's letter is there", async () => {
    await renderInsights({ rows: [SUBSCRIBER, LETTER] });

    expect(screen.queryByRole('button', { name: REQUEST_LABEL })).not.toBeOnTheScreen();
  });

  test('waits for a requested letter', async () => {
    await renderInsights({ rows: [SUBSCRIBER] });

    await pressButton(REQUEST_LABEL);

    expect(screen.getByText('Wren is writing your letter')).toBeOnTheScreen();
  });

  test('says when last week had no activity', async () => {
    const app = await renderInsights({ rows: [SUBSCRIBER] });
    app.api.handlers['/letters'] = () => ({ rows: [] });

    await pressButton(REQUEST_LABEL);

    expect(screen.getByText(/Last week had no tasks/)).toBeOnTheScreen();
  });

  test('says why a request failed', async () => {
    const app = await renderInsights({ rows: [SUBSCRIBER] });
    app.api.failRoute('/letters');

    await pressButton(REQUEST_LABEL);

    expect(screen.getByText(/Couldn't reach Understory/)).toBeOnTheScreen();
  });

  test('retries a failed letter', async () => {
    const app = await renderInsights({ rows: [SUBSCRIBER, buildLetter({ status: 'failed' })] });

    await pressButton('Retry');

    expect(app.api.listRequestBodies('/letters')).toHaveLength(1);
  });

  test('shows the support card in place of a flagged letter', async () => {
    await renderInsights({ rows: [SUBSCRIBER, buildLetter({ status: 'flagged' })] });

    expect(screen.getByRole('button', { name: 'Find support now' })).toBeOnTheScreen();
    expect(screen.queryByText('You stopped guessing.')).not.toBeOnTheScreen();
  });

  test('disables the request offline', async () => {
    await renderInsights({ rows: [SUBSCRIBER], isOnline: false });

    expect(screen.getByRole('button', { name: REQUEST_LABEL })).toBeDisabled();
    expect(screen.getByText('Available when online.')).toBeOnTheScreen();
  });

  test('opens the Paywall for a non-subscriber', async () => {
    const app = await renderInsights();

    await pressButton('Unlock weekly letters');

    expect(app.navigations).toMatchObject([{ name: 'Paywall', params: { reason: 'letters' } }]);
  });

  test('opens an old letter for a non-subscriber', async () => {
    const app = await renderInsights({ rows: [LETTER] });

    await pressButton(/You stopped guessing/);

    expect(app.navigations).toMatchObject([{ name: 'Letter', params: { letterId: LETTER.id } }]);
  });
});
