import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { WritableFields } from '../../../api/types';
import { getLocalDate } from '../../../domain/calendarDate';
import { formatTaskTiming } from '../../../domain/pathLabels';
import {
  getVariantContent,
  shouldSuggestTwoMinuteVariant,
  type TaskVariant,
} from '../../../domain/taskVariants';
import { useAccount } from '../../../hooks/useAccount';
import { useServices } from '../../../hooks/useRuntime';
import { useGuardedWrite, useSaveChange } from '../../../hooks/useSaveChange';
import { useSetting } from '../../../hooks/useStoredValue';
import type { PathDay, PathProgress } from '../usePathProgress';

export interface Task {
  /** The member's choice, else the suggested variant. */
  variant: TaskVariant;
  /** Null until the text of a newly unlocked day has been pulled. */
  body: string | null;
  doneWhen: string | null;
  timing: string;
  selectVariant: (variant: TaskVariant) => void;
  markDone: () => void;
  skipToday: () => void;
}

export function useTask({ path, days }: PathProgress, day: PathDay): Task {
  const { clock, haptics } = useServices();
  const account = useAccount();
  const saveChange = useSaveChange();
  const guardWrite = useGuardedWrite();
  // 'full' is also the stored default, so choosing it over the suggestion needs its own record.
  const fullChoiceKey = `dayTask:${day.id}:hasChosenFullVariant`;
  const hasChosenFullVariant = useSetting<boolean>({ name: fullChoiceKey });
  // Keeps the instructions on screen from changing when midnight makes the day a missed one.
  const [wasOpenOnMount] = useState(day.state === 'open');

  const isCurrent = day.state === 'open' || (day.state === 'missed' && wasOpenOnMount);
  const isUndecided = isCurrent && day.variant === 'full' && !hasChosenFullVariant;
  const isSuggested = isUndecided && shouldSuggestTwoMinuteVariant(days, day.dayNumber);
  const variant = isSuggested ? 'twoMinute' : day.variant;
  const { body, doneWhen, minutes } = getVariantContent(day, variant);

  function saveFields(fields: WritableFields<'dayTask'>): Promise<boolean> {
    return saveChange({ entity: 'dayTask', id: day.id, fields });
  }

  async function selectVariant(selectedVariant: TaskVariant): Promise<void> {
    haptics.playSelection();
    if (selectedVariant === 'full') await guardWrite(account.saveSetting(fullChoiceKey, true));
    await saveFields({ variant: selectedVariant });
  }

  async function markDone(): Promise<void> {
    const now = clock.getCurrentTime();
    const fields = { completedAt: now.toISOString(), completedOn: getLocalDate(now), variant };
    if (!(await saveFields(fields))) return;
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(`Day ${day.dayNumber} is done`);
  }

  async function skipToday(): Promise<void> {
    if (!(await saveFields({ skippedOn: getLocalDate(clock.getCurrentTime()) }))) return;
    AccessibilityInfo.announceForAccessibility('Set aside for today');
  }

  return {
    variant,
    body,
    doneWhen,
    timing: formatTaskTiming(minutes, path.cue ?? day.cue),
    selectVariant: (selectedVariant) => void selectVariant(selectedVariant),
    markDone: () => void markDone(),
    skipToday: () => void skipToday(),
  };
}
