import { screen } from '@testing-library/react-native';

import { renderWithFakes } from '../../../testing/renderWithFakes';
import { buildLetter, ROOT_LEVELS } from '../../../testing/rowBuilders';
import { LetterScreen } from '../LetterScreen';

const LETTER = buildLetter({ rootLevels: { ...ROOT_LEVELS, financial_clarity: 2 } });
const OPTIONS = { rows: [LETTER], params: { letterId: LETTER.id } };

test("shows that week's levels as words", async () => {
  await renderWithFakes(<LetterScreen />, OPTIONS);

  expect(screen.getByLabelText('Financial Clarity, Stirring')).toBeOnTheScreen();
});

test('opens the report form for the letter', async () => {
  const app = await renderWithFakes(<LetterScreen />, OPTIONS);

  await app.user.press(screen.getByRole('button', { name: 'Report this' }));

  expect(app.navigations).toMatchObject([
    { name: 'ContentReport', params: { entity: 'weeklyLetter', entityId: LETTER.id } },
  ]);
});
