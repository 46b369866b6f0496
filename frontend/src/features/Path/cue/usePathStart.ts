import { useEffect, useState } from 'react';

import { type CueValues, EMPTY_CUE_VALUES, validateCue } from '../../../domain/taskCue';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { type LeaveGuard, useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useServerAction } from '../../../hooks/useServerAction';
import { useSaveCue } from './useSaveCue';

interface PathStart {
  values: CueValues;
  isValid: boolean;
  isStarting: boolean;
  errorMessage: string | null;
  leaveGuard: LeaveGuard;
  updateValues: (changes: Partial<CueValues>) => void;
  startPath: () => void;
}

export function usePathStart(reportId: string): PathStart {
  const navigation = useAppNavigation();
  const saveCue = useSaveCue();
  const { runAction, errorMessage } = useServerAction();
  const [values, setValues] = useState(EMPTY_CUE_VALUES);
  const [status, setStatus] = useState<'idle' | 'starting' | 'started'>('idle');
  const leaveGuard = useLeaveGuard(values.customCue.trim() !== '' && status !== 'started');

  // Runs after the render that releases leaveGuard, which would otherwise block the navigation.
  useEffect(() => {
    if (status === 'started') navigation.popTo('Tabs', { screen: 'Home' });
  }, [status, navigation]);

  async function createPath(): Promise<boolean> {
    const outcome = await runAction((api) => api.startPath({ reportId }));
    const path = outcome.status === 'sent' && outcome.rows.find(({ entity }) => entity === 'path');
    if (!path) return false;
    // Another device may have started the path, and skipping the question must keep its cue.
    return values === EMPTY_CUE_VALUES || saveCue(path.id, values);
  }

  async function startPath(): Promise<void> {
    setStatus('starting');
    setStatus((await createPath()) ? 'started' : 'idle');
  }

  return {
    values,
    isValid: validateCue(values) === null,
    isStarting: status !== 'idle',
    errorMessage,
    leaveGuard,
    updateValues: (changes) => {
      setValues((previousValues) => ({ ...previousValues, ...changes }));
    },
    startPath: () => void startPath(),
  };
}
