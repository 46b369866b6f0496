import { EmptyState } from '../../../components/EmptyState';
import { ROOT_NAMES } from '../../../domain/roots';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLatestRow } from '../../../hooks/useRows';

export function NoPath() {
  const navigation = useAppNavigation();
  const report = useLatestRow('report');
  if (report === undefined) return null;

  if (report === null) {
    return (
      <EmptyState
        title="Your path starts with you"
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
      message={`One small task a day for ${ROOT_NAMES[report.focusRoot]}. Days 1–3 are free.`}
      action={{
        label: 'Start my 30-day path',
        onPress: () => {
          navigation.navigate('PathStart', { reportId: report.id });
        },
      }}
    />
  );
}
