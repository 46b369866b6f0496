import { useStore } from 'zustand';

import type { CalendarDate } from '../domain/calendarDate';
import type { DeviceState } from '../store/deviceStore';
import { useRuntime } from './useRuntime';

/** Renders again only when the selected value changes. */
export function useDeviceState<Value>(select: (state: DeviceState) => Value): Value {
  return useStore(useRuntime().deviceStore, select);
}

export function useIsOnline(): boolean {
  return useDeviceState((state) => state.isOnline);
}

/** The device's date. It changes at midnight and when the app resumes on a later day. */
export function useToday(): CalendarDate {
  return useDeviceState((state) => state.today);
}
