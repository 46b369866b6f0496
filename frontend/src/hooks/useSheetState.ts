import { useState } from 'react';

export interface SheetState<Item> {
  isOpen: boolean;
  /** The item of the last opening; it is kept while the sheet animates out. */
  item: Item | null;
  /** Increments on each opening; as a React key it resets the sheet's form. */
  openCount: number;
  openSheet: (item?: Item) => void;
  closeSheet: () => void;
}

export function useSheetState<Item>(): SheetState<Item> {
  const [state, setState] = useState({ isOpen: false, item: null as Item | null, openCount: 0 });

  return {
    ...state,
    openSheet: (item) => {
      setState(({ openCount }) => ({ isOpen: true, item: item ?? null, openCount: openCount + 1 }));
    },
    closeSheet: () => {
      setState((previousState) => ({ ...previousState, isOpen: false }));
    },
  };
}
