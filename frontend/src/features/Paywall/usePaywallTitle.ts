import { getDayDate } from '../../domain/pathDays';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useDeviceState';
import { useLatestRow } from '../../hooks/useRows';
import { PAYWALL_TITLES } from './paywallContent';

/** A purchase does not open a future day, so only a day whose date has come is called ready. */
export function usePaywallTitle(): string {
  const { reason, dayNumber } = useRouteParams<'Paywall'>();
  const path = useLatestRow('path', 'active');
  const today = useToday();

  if (dayNumber === undefined) return PAYWALL_TITLES[reason];
  const isFutureDay = path && getDayDate(path.startDate, dayNumber) > today;
  return isFutureDay ? PAYWALL_TITLES.day : `Day ${dayNumber} is ready for you`;
}
