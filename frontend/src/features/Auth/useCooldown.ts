import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useRuntime';

const SECOND_MS = 1000;

/** Counts down from mount. It reads the clock, because timers stop while the app is suspended. */
export function useCooldown(durationSeconds: number) {
  const { clock } = useServices();
  const [startTime, setStartTime] = useState(() => clock.getCurrentTime().getTime());
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(Math.round((currentTime - startTime) / SECOND_MS), 0);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      setCurrentTime(clock.getCurrentTime().getTime());
    }, SECOND_MS);
    return () => {
      clearInterval(timer);
    };
  }, [clock, isRunning]);

  function restartCooldown(): void {
    setStartTime(clock.getCurrentTime().getTime());
  }

  return { remainingSeconds, restartCooldown };
}
