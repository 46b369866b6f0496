import { useEffect } from 'react';

import { useAccount } from '../../hooks/useAccount';
import { useLatestRow } from '../../hooks/useRows';
import { useGuardedWrite } from '../../hooks/useSaveChange';
import { useSetting } from '../../hooks/useStoredValue';
import { HAS_LAUNCHED_KEY } from './storedKeys';
import { useAssessmentState } from './useAssessmentState';
import { useFirstValue } from './useFirstValue';

type LaunchRoute = 'AssessmentIntro' | 'Generating' | null;

function useCurrentRoute(): LaunchRoute | undefined {
  const state = useAssessmentState();
  const latestReport = useLatestRow('report');
  const hasLaunched = useSetting(HAS_LAUNCHED_KEY);

  if (!state || latestReport === undefined || hasLaunched === undefined) return undefined;
  // If the app ended before the response arrived, the job may be running all the same.
  if (state.stage === 'writing' || state.isUnconfirmed) return 'Generating';
  return state.stage === 'idle' && !latestReport && !hasLaunched ? 'AssessmentIntro' : null;
}

/** The route to open above Home at launch. It is undefined while it loads, then never changes. */
export function useLaunchRoute(): LaunchRoute | undefined {
  const account = useAccount();
  const guardWrite = useGuardedWrite();
  const launchRoute = useFirstValue(useCurrentRoute());

  useEffect(() => {
    if (launchRoute !== 'AssessmentIntro') return;
    void guardWrite(account.saveSetting(HAS_LAUNCHED_KEY.name, true));
  }, [launchRoute, account, guardWrite]);

  return launchRoute;
}
