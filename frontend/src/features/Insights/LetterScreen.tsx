import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Entrance } from '../../components/Entrance';
import { ReportThisLink } from '../../components/ReportThisLink';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { useRow } from '../../hooks/useRows';
import { LetterContent } from './LetterContent';
import { RootLevelList } from './RootLevelList';

export function LetterScreen() {
  const navigation = useAppNavigation();
  const { letterId } = useRouteParams<'Letter'>();
  const letter = useRow('weeklyLetter', letterId);

  return (
    <Screen
      background="inset"
      onBack={() => {
        navigation.goBack();
      }}
    >
      {letter === undefined && <Skeleton heights={[420, 280]} />}
      {letter === null && (
        <EmptyState title="This letter isn't here." message="Your other letters are in Insights." />
      )}
      {letter && (
        <Entrance>
          <LetterContent letter={letter} />
          <ReportThisLink
            onPress={() => {
              navigation.navigate('ContentReport', { entity: 'weeklyLetter', entityId: letterId });
            }}
          />
        </Entrance>
      )}
      {letter?.rootLevels && (
        <Entrance index={1}>
          <Card>
            <SectionHeader title="Your roots that week" />
            <RootLevelList levels={letter.rootLevels} />
          </Card>
        </Entrance>
      )}
    </Screen>
  );
}
