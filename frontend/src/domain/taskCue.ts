import { validateRequiredText } from './requiredText';
import { countCharacters, MAX_LENGTHS } from './text';

const PRESET_CUES = ['after breakfast', 'after lunch', 'after dinner', 'before bed'] as const;

export type CueChoice = (typeof PRESET_CUES)[number] | 'custom' | 'none';

interface CueFields {
  cue: string | null;
  /** Local time as `HH:mm`. */
  reminderTime: string | null;
}

export interface CueValues extends Pick<CueFields, 'reminderTime'> {
  choice: CueChoice;
  /** Kept while another choice is selected, so that switching back loses no text. */
  customCue: string;
}

export const EMPTY_CUE_VALUES: CueValues = { choice: 'none', customCue: '', reminderTime: null };

export function getCueValues({ cue, reminderTime }: CueFields): CueValues {
  if (cue === null) return { ...EMPTY_CUE_VALUES, reminderTime };
  const preset = PRESET_CUES.find((presetCue) => presetCue === cue);
  return { choice: preset ?? 'custom', customCue: preset ? '' : cue, reminderTime };
}

/** Returns the cue to store. The cue is optional, so blank custom text means none. */
export function getCue({ choice, customCue }: CueValues): string | null {
  if (choice === 'custom') return countCharacters(customCue) > 0 ? customCue.trim() : null;
  return choice === 'none' ? null : choice;
}

export function validateCue(values: CueValues): string | null {
  const cue = getCue(values);
  return cue === null ? null : validateRequiredText(cue, MAX_LENGTHS.cue, '');
}
