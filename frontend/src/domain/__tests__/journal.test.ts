import { buildEntry } from '../../testing/rowBuilders';
import { classifyEntryLength, getReflection } from '../journal';

describe('classifyEntryLength', () => {
  test('treats whitespace as blank', () => {
    expect(classifyEntryLength(' \n ')).toBe('blank');
  });

  test.each([
    [8999, 'normal'],
    [9000, 'nearLimit'],
    [10_000, 'nearLimit'],
    [10_001, 'overLimit'],
  ])('classifies %i emoji as %s', (emojiCount, expectedLength) => {
    expect(classifyEntryLength('🌱'.repeat(emojiCount))).toBe(expectedLength);
  });
});

describe('getReflection', () => {
  const entry = buildEntry({
    reflection: 'You looked anyway.',
    reflectionSourceUpdatedAt: '2027-03-10T09:00:00.000Z',
    updatedAt: '2027-03-10T09:00:00.000Z',
  }).fields;

  test('is current while the entry is unchanged', () => {
    expect(getReflection(entry)?.isOutdated).toBe(false);
  });

  test('is outdated after an edit', () => {
    const editedEntry = { ...entry, updatedAt: '2027-03-10T09:00:00.001Z' };

    expect(getReflection(editedEntry)?.isOutdated).toBe(true);
  });

  test('is withheld from a flagged entry', () => {
    expect(getReflection({ ...entry, safetyFlag: true })).toBeNull();
  });
});
