import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { AssessmentDraft } from '../../domain/assessmentDraft';
import { LAST_QUESTION_INDEX } from '../../domain/questions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useDeviceState';
import { ConnectionHint } from './FooterHint';
import { FAILURE_MESSAGE } from './stageContent';
import { useReopenAnswer } from './useReopenAnswer';
import { useReportRequest, useReportRequestError } from './useReportRequest';

export function FailedView({ draft }: { draft: AssessmentDraft }) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const reopenAnswer = useReopenAnswer(draft);
  const { requestReport, consentMessage } = useReportRequest();
  const requestError = useReportRequestError();
  useAnnouncement(FAILURE_MESSAGE);

  return (
    <Screen
      onClose={navigation.goBack}
      footer={
        <>
          {!isOnline && <ConnectionHint />}
          <Button
            label="Retry"
            icon={RotateCw}
            isDisabled={!isOnline}
            onPress={() => void requestReport(draft)}
          />
          <Button
            label="Back to my answers"
            variant="secondary"
            onPress={() => void reopenAnswer(LAST_QUESTION_INDEX)}
          />
        </>
      }
    >
      <EmptyState
        title={FAILURE_MESSAGE}
        message={
          consentMessage ?? requestError ?? 'Try again now, or come back to it later from Home.'
        }
      />
    </Screen>
  );
}
