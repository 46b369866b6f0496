import { getResumptionOffer } from '../../domain/pathResumption';
import { useAccount } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useDeviceState';
import { useGuardedWrite, useSaveChange } from '../../hooks/useSaveChange';
import { useSetting } from '../../hooks/useStoredValue';
import { getPathSettingKey, type PathProgress } from './usePathProgress';

export interface Resumption {
  dayNumber: number;
  /** Resets once a later day is done and another gap follows. */
  isDeclined: boolean;
  acceptOffer: () => void;
  declineOffer: () => void;
}

/** The offer to continue after the last done day; null for none; undefined while it loads. */
export function useResumption(progress: PathProgress): Resumption | null | undefined {
  const { path } = progress;
  const account = useAccount();
  const today = useToday();
  const saveChange = useSaveChange();
  const guardWrite = useGuardedWrite();
  const declinedKey = getPathSettingKey(path, 'declinedResumptionDay');
  const declinedDayNumber = useSetting<number>({ name: declinedKey });

  const offer = getResumptionOffer({ ...progress, startDate: path.startDate, today });
  if (offer === null) return null;
  if (declinedDayNumber === undefined) return undefined;

  const { dayNumber, startDate } = offer;
  return {
    dayNumber,
    isDeclined: dayNumber === declinedDayNumber,
    acceptOffer: () => void saveChange({ entity: 'path', id: path.id, fields: { startDate } }),
    declineOffer: () => void guardWrite(account.saveSetting(declinedKey, dayNumber)),
  };
}
