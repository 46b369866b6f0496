import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { FailedView } from './FailedView';
import { FlaggedView } from './FlaggedView';
import { SubmissionCheck } from './SubmissionCheck';
import { useAssessmentState } from './useAssessmentState';
import { WritingView } from './WritingView';

export function GeneratingScreen() {
  const navigation = useAppNavigation();
  const state = useAssessmentState();
  const reportId = state?.stage === 'idle' ? state.reportId : null;
  // True when the job ended while the draft held edits that it never read.
  const hasUnsentEdits = state?.stage === 'draft';

  useFocusEffect(
    useCallback(() => {
      if (reportId) navigation.replace('Report', { reportId });
      else if (hasUnsentEdits) navigation.replace('Question');
    }, [navigation, reportId, hasUnsentEdits]),
  );

  if (!state?.draft || state.stage === 'writing' || hasUnsentEdits) return <WritingView />;

  const { draft } = state;
  if (state.stage === 'flagged') {
    return <FlaggedView draft={draft} flaggedQuestionIds={state.flaggedQuestionIds} />;
  }
  const failure = <FailedView draft={draft} />;
  return state.isUnconfirmed ? <SubmissionCheck>{failure}</SubmissionCheck> : failure;
}
