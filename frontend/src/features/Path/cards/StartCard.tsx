import type { Row } from '../../../api/types';
import { Button } from '../../../components/Button';
import { ROOT_NAMES } from '../../../domain/roots';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { HeroCard, HeroMessage } from './HeroCard';

export function StartCard({ report }: { report: Row<'report'> }) {
  const navigation = useAppNavigation();
  const params = { reportId: report.id };

  return (
    <HeroCard root={report.focusRoot} label="Your path">
      <HeroMessage
        title="Day 1 is ready"
        message={`One small task a day, chosen for ${ROOT_NAMES[report.focusRoot]}. Days 1–3 are free.`}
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
