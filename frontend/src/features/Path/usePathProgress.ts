import { useEffect } from 'react';

import type { Row } from '../../api/types';
import { type DayState, getCurrentDayNumber, getDayState } from '../../domain/pathDays';
import { useAccount } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useDeviceState';
import { useRows } from '../../hooks/useRows';
import { useGuardedWrite } from '../../hooks/useSaveChange';
import { useSetting } from '../../hooks/useStoredValue';
import { useIsSubscribed } from '../../hooks/useUser';

export type PathDay = Row<'dayTask'> & { state: DayState };

export interface PathProgress {
  path: Row<'path'>;
  /** In day order. */
  days: PathDay[];
  currentDayNumber: number;
  /** Undefined once day 30 has passed. */
  currentDay: PathDay | undefined;
  isSubscribed: boolean;
  /** The latest day that was locked by subscription while it was current; 0 for none. */
  lastLockedDayNumber: number;
}

/** Includes startDate, because moving it gives every day a new date. */
export function getPathSettingKey(path: Row<'path'>, name: string): string {
  return `path:${path.id}:${path.startDate}:${name}`;
}

function useStoredDayNumber(path: Row<'path'>, name: string): number | null | undefined {
  return useSetting<number>({ name: getPathSettingKey(path, name) });
}

/** Stores dayNumber as a device setting each time it changes, unless it is undefined. */
function useDayNumberRecording(path: Row<'path'>, name: string, dayNumber?: number): void {
  const account = useAccount();
  const guardWrite = useGuardedWrite();
  const key = getPathSettingKey(path, name);
  const isOutdated = useStoredDayNumber(path, name) !== dayNumber;

  useEffect(() => {
    if (dayNumber !== undefined && isOutdated) void guardWrite(account.saveSetting(key, dayNumber));
  }, [account, guardWrite, key, dayNumber, isOutdated]);
}

function useDerivedProgress(path: Row<'path'>): PathProgress | undefined {
  const today = useToday();
  const tasks = useRows('dayTask', { group: path.id });
  const isSubscribed = useIsSubscribed();
  const highestDayNumber = useStoredDayNumber(path, 'highestDay');
  const lastLockedDayNumber = useStoredDayNumber(path, 'lastLockedDay');
  if (!tasks?.length || isSubscribed === undefined) return undefined;
  if (highestDayNumber === undefined || lastLockedDayNumber === undefined) return undefined;

  const currentDayNumber = getCurrentDayNumber(path.startDate, today, highestDayNumber ?? 1);
  const access = { currentDayNumber, isSubscribed };
  const days = tasks.map((task) => ({ ...task, state: getDayState(task, access) }));
  const currentDay = days.find((day) => day.dayNumber === currentDayNumber);
  return { path, days, currentDay, lastLockedDayNumber: lastLockedDayNumber ?? 0, ...access };
}

/** The days of path with their states; undefined while they load. Records the day as opened. */
export function usePathProgress(path: Row<'path'>): PathProgress | undefined {
  const progress = useDerivedProgress(path);
  const isLocked = progress?.currentDay?.state === 'lockedBySubscription';
  useDayNumberRecording(path, 'highestDay', progress?.currentDayNumber);
  useDayNumberRecording(path, 'lastLockedDay', isLocked ? progress.currentDayNumber : undefined);
  return progress;
}
