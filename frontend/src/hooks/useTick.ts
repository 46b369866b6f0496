import { useRef, useState } from 'react';

import { useServices } from './useRuntime';

interface Tick {
  isChecked: boolean;
  onChange: () => void;
}

/**
 * The props of a checkbox that stores its value. A tap shows at once, and the stored value takes
 * over when the last write has ended, so a failed write is undone on screen.
 */
export function useTick(
  storedValue: boolean,
  saveValue: (isChecked: boolean) => Promise<unknown>,
): Tick {
  const { haptics } = useServices();
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  // A second tap can arrive before the first has rendered.
  const lastWrite = useRef<{ isChecked: boolean }>(null);

  async function toggleValue(): Promise<void> {
    const write = { isChecked: !(lastWrite.current?.isChecked ?? storedValue) };
    lastWrite.current = write;
    setPendingValue(write.isChecked);
    haptics.playSelection();

    await saveValue(write.isChecked);
    if (lastWrite.current !== write) return;
    lastWrite.current = null;
    setPendingValue(null);
  }

  return { isChecked: pendingValue ?? storedValue, onChange: () => void toggleValue() };
}
