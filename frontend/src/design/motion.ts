import { useDerivedValue, withTiming, type DerivedValue } from 'react-native-reanimated';

/** Reanimated skips its animations by default when the system requests reduced motion. */
export const DURATION_MS = { press: 90, entrance: 220, crossFade: 400 } as const;

/** Return an animated value that starts at `target` and follows each later change of it. */
export function useTransitionValue(
  target: number,
  duration: number = DURATION_MS.entrance,
): DerivedValue<number> {
  return useDerivedValue(() => withTiming(target, { duration }), [target, duration]);
}
