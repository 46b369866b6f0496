import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useStoredValue';
import { UNREAD_REPORT_KEY } from '../../hooks/useUnreadReport';
import { STAGE_CONTENT, type StageContent } from './stageContent';
import { type AssessmentState, useAssessmentState } from './useAssessmentState';

interface AssessmentSummary extends AssessmentState {
  content: StageContent;
  openAssessment: () => void;
}

/** What Home says about the assessment and where a tap leads; undefined while it loads. */
export function useAssessmentSummary(): AssessmentSummary | undefined {
  const navigation = useAppNavigation();
  const state = useAssessmentState();
  const unreadReportId = useSetting(UNREAD_REPORT_KEY);
  if (!state) return undefined;

  const { stage } = state;
  const reportId = stage === 'idle' ? unreadReportId : null;
  return {
    ...state,
    content: STAGE_CONTENT[reportId ? 'unread' : stage],
    openAssessment: () => {
      if (reportId) navigation.navigate('Report', { reportId });
      else if (stage === 'idle' || stage === 'draft') navigation.navigate('AssessmentIntro');
      else navigation.navigate('Generating');
    },
  };
}
