import { assignLineOffsets } from '../lineOffsets';

const EQUAL_LEVELS = {
  self_direction: 3,
  connection: 3,
  financial_clarity: 3,
  growth_skill: 3,
  purpose: 3,
  body_energy: 3,
};

test('gives six coinciding lines six different offsets', () => {
  const lines = assignLineOffsets([EQUAL_LEVELS], 'purpose');

  expect(new Set(lines.map((line) => line.offset)).size).toBe(6);
});

test('keeps the highlighted root at its true level', () => {
  expect(assignLineOffsets([EQUAL_LEVELS], 'purpose')[0]).toEqual({ root: 'purpose', offset: 0 });
});

test('does not move a line that meets no other', () => {
  const lines = assignLineOffsets([{ ...EQUAL_LEVELS, body_energy: 5 }], 'purpose');

  expect(lines).toContainEqual({ root: 'body_energy', offset: 0 });
});
