import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { RootEmblem } from '../../components/RootEmblem';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function NoReportCard() {
  const navigation = useAppNavigation();

  return (
    <Card>
      <EmptyState
        illustration={<RootEmblem size={120} />}
        title="See your roots grow"
        message="Your first assessment sets a starting point for each of the six."
        action={{
          label: 'Take the assessment',
          onPress: () => {
            navigation.navigate('AssessmentIntro');
          },
        }}
      />
    </Card>
  );
}
