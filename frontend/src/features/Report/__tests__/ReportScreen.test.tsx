import { fireEvent, screen } from '@testing-library/react-native';

import type { RowInput } from '../../../../../dev/app/fakes/InMemoryApi';
import { UNREAD_REPORT_KEY } from '../../../hooks/useUnreadReport';
import { selectValue } from '../../../storage/keyValueQueries';
import { settings } from '../../../storage/schema';
import { pressButton } from '../../../testing/pressButton';
import { renderWithFakes } from '../../../testing/renderWithFakes';
import {
  buildAnswer,
  buildCorrection,
  buildPath,
  buildReport,
  buildUser,
  SUBSCRIBER_FIELDS,
} from '../../../testing/rowBuilders';
import { ReportScreen } from '../ReportScreen';

const params = { reportId: 'report-1' };

function renderReport(rows: RowInput[] = []) {
  return renderWithFakes(<ReportScreen />, { params, rows: [buildReport(), ...rows] });
}

function enterCorrection(text: string): void {
  fireEvent.changeText(screen.getByLabelText('What would you change?'), text);
}

describe('content', () => {
  test('shows levels as words', async () => {
    await renderReport();

    expect(screen.getByText('Seed · Your focus')).toBeOnTheScreen();
    expect(screen.getByText('Steady')).toBeOnTheScreen();
  });

  test('a quote opens its answer with the quote marked', async () => {
    await renderReport([buildAnswer()]);

    await pressButton(/make tea instead/);

    expect(screen.getByText(/^There is a pile of letters/)).toBeOnTheScreen();
    expect(screen.getByText('I pick one up and make tea instead.')).toHaveStyle({
      textDecorationLine: 'underline',
    });
  });

  test('"Report this" names the report', async () => {
    const { navigations } = await renderReport();

    await pressButton('Report this');

    expect(navigations).toMatchObject([
      { name: 'ContentReport', params: { entity: 'report', entityId: 'report-1' } },
    ]);
  });

  test('opening marks the report as read', async () => {
    const { getAccount } = await renderWithFakes(<ReportScreen />, {
      params,
      rows: [buildReport()],
      settings: { [UNREAD_REPORT_KEY.name]: 'report-1' },
    });

    const { orm } = getAccount().database;
    expect(await selectValue(orm, settings, UNREAD_REPORT_KEY.name)).toBeNull();
  });

  test('a first report offers no comparison', async () => {
    await renderReport();

    expect(screen.queryByText('Then and now')).not.toBeOnTheScreen();
  });
});

describe('path action', () => {
  test('the latest report without a path opens PathStart', async () => {
    const { navigations } = await renderReport();

    await pressButton('Start my 30-day path');

    expect(navigations).toMatchObject([{ name: 'PathStart', params }]);
  });

  test('a free member is told which days are free', async () => {
    await renderReport();

    expect(screen.getByText('Days 1–3 are free. Your report is yours to keep.')).toBeOnTheScreen();
  });

  test('a subscriber is not told about free days', async () => {
    await renderReport([buildUser(SUBSCRIBER_FIELDS)]);

    expect(screen.getByText('Your report is yours to keep.')).toBeOnTheScreen();
  });

  test('a report with a path opens that path', async () => {
    const { navigations } = await renderReport([buildPath()]);

    await pressButton('Go to my path');

    expect(navigations).toMatchObject([{ name: 'Tabs', params: { screen: 'Practice' } }]);
  });

  test('an older report has no action', async () => {
    await renderReport([buildReport({ id: 'report-2', createdAt: '2027-03-09T09:00:00.000Z' })]);

    expect(screen.queryByRole('button', { name: /path/ })).not.toBeOnTheScreen();
  });
});

describe('corrections', () => {
  test('a correction is stored for its section', async () => {
    const { api } = await renderReport();
    await pressButton("That's not quite right: Body and Energy");

    enterCorrection(' I walk every day. ');
    await pressButton('Save correction');

    expect(api.listRows('reportCorrection')).toMatchObject([
      { reportId: 'report-1', section: 'body_energy', text: 'I walk every day.' },
    ]);
  });

  test('editing updates the same row', async () => {
    const { api } = await renderReport([buildCorrection()]);
    await pressButton(/Your correction/);

    enterCorrection('I look on Sundays.');
    await pressButton('Save correction');

    expect(api.listRows('reportCorrection')).toMatchObject([
      { id: 'correction-1', text: 'I look on Sundays.' },
    ]);
  });

  test('a confirmed removal deletes the correction', async () => {
    const { api } = await renderReport([buildCorrection()]);
    await pressButton(/Your correction/);
    await pressButton('Remove correction');

    await pressButton('Remove correction');

    expect(api.listRows('reportCorrection')).toEqual([]);
  });

  test.each([
    ['blank', '  ', /Write what you would change/],
    ['over-limit', 'a'.repeat(1001), /Shorten this/],
  ])('%s text is refused', async (_description, text, expectedMessage) => {
    const { api } = await renderReport();
    await pressButton("That's not quite right: Working");

    enterCorrection(text);
    await pressButton('Save correction');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(api.listRows('reportCorrection')).toEqual([]);
  });

  test('closing with typed text asks, and "Keep writing" restores it', async () => {
    await renderReport();
    await pressButton("That's not quite right: Working");
    enterCorrection('Only on weekdays');

    await pressButton('Close');
    await pressButton('Keep writing');

    expect(screen.getByDisplayValue('Only on weekdays')).toBeOnTheScreen();
  });
});
