import { useEffect, useState } from 'react';

const DISPLAY_DURATION_MS = 1500;

/**
 * State that returns to null a moment after it is set. It keeps a ticked item on screen, so that
 * the tick is seen, and a second tap undoes it and does not tick the next item.
 */
export function useJustTicked<Item extends object>(): [Item | null, (item: Item | null) => void] {
  const [item, setItem] = useState<Item | null>(null);

  useEffect(() => {
    if (!item) return;
    const timer = setTimeout(setItem, DISPLAY_DURATION_MS, null);
    return () => {
      clearTimeout(timer);
    };
  }, [item]);

  return [item, setItem];
}
