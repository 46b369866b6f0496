import type { Haptics } from '../../../frontend/src/platform/haptics';

export class FakeHaptics implements Haptics {
  readonly playedEffects: ('selection' | 'success')[] = [];

  playSelection(): void {
    this.playedEffects.push('selection');
  }

  playSuccess(): void {
    this.playedEffects.push('success');
  }
}
