import { EmptyState } from '../../../components/EmptyState';
import { describeNewPath } from '../../../domain/pathLabels';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLatestRow } from '../../../hooks/useRows';
import { useIsSubscribed } from '../../../hooks/useUser';

export function NoPath() {
  const navigation = useAppNavigation();
  const report = useLatestRow('report');
  const isSubscribed = useIsSubscribed() ?? false;
  if (report === undefined) return null;

  if (report === null) {
    return (
      <EmptyState
        title="Your path starts here"
        message="Fifteen minutes in your own words, then one small task a day."
        action={{
          label: 'Take the assessment',
          onPress: () => {
            navigation.navigate('AssessmentIntro');
          },
        }}
      />
    );
  }
  return (
    <EmptyState
      title="Your path is ready"
      message={describeNewPath(report.focusRoot, isSubscribed)}
      action={{
        label: 'Start my 30-day path',
        onPress: () => {
          navigation.navigate('PathStart', { reportId: report.id });
        },
      }}
    />
  );
}
