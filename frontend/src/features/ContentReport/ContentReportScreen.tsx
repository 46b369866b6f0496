import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { RadioRow } from '../../components/RadioRow';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useDeviceState';
import { OFFLINE_AI_MESSAGE } from '../../hooks/useServerAction';
import { REASON_OPTIONS, REPORTED_CONTENT_LABELS } from './reportLabels';
import { ReportThanks } from './ReportThanks';
import { useContentReport } from './useContentReport';

export function ContentReportScreen() {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const report = useContentReport();
  if (report.isSent) return <ReportThanks />;

  return (
    <Screen
      overline="Report this"
      title="What went wrong?"
      onClose={navigation.goBack}
      footer={
        <>
          {!isOnline && <Notice variant="offline" message={OFFLINE_AI_MESSAGE} />}
          {isOnline && report.errorMessage && (
            <Notice variant="error" message={report.errorMessage} />
          )}
          <Button
            label="Send report"
            isLoading={report.isPending}
            isDisabled={!isOnline || !report.reason}
            onPress={report.sendReport}
          />
        </>
      }
    >
      <Text color="textSecondary">
        The people who run Understory will see your reason and that it came from your account, and
        can read {REPORTED_CONTENT_LABELS[report.entity]}.
      </Text>
      <Stack role="radiogroup" aria-label="Reason">
        <ListGroup>
          {REASON_OPTIONS.map(({ reason, label, subtitle }) => (
            <RadioRow
              key={reason}
              label={label}
              subtitle={subtitle}
              isSelected={reason === report.reason}
              onSelect={() => {
                report.selectReason(reason);
              }}
            />
          ))}
        </ListGroup>
      </Stack>
    </Screen>
  );
}
