/** Format `percent` (0 to 100) as a style dimension. Callable on the UI thread. */
export function toPercentage(percent: number): `${number}%` {
  'worklet';
  return `${String(percent)}%` as `${number}%`;
}
