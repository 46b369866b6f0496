/** The six life areas, in the fixed order that resolves focus-root ties. */
export const ROOTS = [
  'self_direction',
  'connection',
  'financial_clarity',
  'growth_skill',
  'purpose',
  'body_energy',
] as const;

export type Root = (typeof ROOTS)[number];

/** A level from 1 to 5 for each root. */
export type RootLevels = Record<Root, number>;

export const ROOT_NAMES: Record<Root, string> = {
  self_direction: 'Self-Direction',
  connection: 'Connection and Communication',
  financial_clarity: 'Financial Clarity',
  growth_skill: 'Growth and Skill',
  purpose: 'Purpose and Meaning',
  body_energy: 'Body and Energy',
};

export const ROOT_SHORT_NAMES: Record<Root, string> = {
  ...ROOT_NAMES,
  connection: 'Connection',
  purpose: 'Purpose',
};

export const LEVEL_NAMES = ['Seed', 'Stirring', 'Growing', 'Steady', 'Deep'] as const;

export function getLevelName(level: number): string {
  const name = LEVEL_NAMES[level - 1];
  if (name === undefined) throw new RangeError(`level must be from 1 to 5, received ${level}`);
  return name;
}
