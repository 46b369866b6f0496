import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { DURATION_MS } from '../design/motion';

interface Presence {
  /** True while open, and until the exit animation has ended. */
  isMounted: boolean;
  /** Increments on each opening; as a React key it resets the content. */
  openCount: number;
}

export function usePresence(isOpen: boolean): Presence {
  const isMotionReduced = useReducedMotion();
  const [state, setState] = useState({ isOpen, isExiting: false, openCount: 0 });

  if (isOpen !== state.isOpen) {
    setState({
      isOpen,
      isExiting: !isOpen && !isMotionReduced,
      openCount: state.openCount + (isOpen ? 1 : 0),
    });
  }

  useEffect(() => {
    if (!state.isExiting) {
      return undefined;
    }
    const timer = setTimeout(() => {
      setState({ ...state, isExiting: false });
    }, DURATION_MS.entrance);
    return () => {
      clearTimeout(timer);
    };
  }, [state]);

  return { isMounted: isOpen || state.isExiting, openCount: state.openCount };
}
