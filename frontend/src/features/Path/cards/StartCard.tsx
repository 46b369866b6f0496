import type { Row } from '../../../api/types';
import { Button } from '../../../components/Button';
import { describeNewPath } from '../../../domain/pathLabels';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsSubscribed } from '../../../hooks/useUser';
import { HeroCard, HeroMessage } from './HeroCard';

export function StartCard({ report }: { report: Row<'report'> }) {
  const navigation = useAppNavigation();
  const isSubscribed = useIsSubscribed() ?? false;
  const params = { reportId: report.id };

  return (
    <HeroCard root={report.focusRoot} label="Your path">
      <HeroMessage
        title="Day 1 is ready"
        message={describeNewPath(report.focusRoot, isSubscribed)}
      />
      <Button
        label="Start my 30-day path"
        onPress={() => {
          navigation.navigate('PathStart', params);
        }}
      />
      <Button
        label="Read my report"
        variant="quiet"
        isCompact
        onPress={() => {
          navigation.navigate('Report', params);
        }}
      />
    </HeroCard>
  );
}
