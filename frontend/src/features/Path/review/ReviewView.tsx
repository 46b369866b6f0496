import { Button } from '../../../components/Button';
import { RootScene } from '../../../components/RootScene';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatTaskCount } from '../../../domain/pathLabels';
import { ROOT_NAMES } from '../../../domain/roots';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { PathProgress } from '../usePathProgress';
import { DayHistory } from './DayHistory';
import { KeepHabit } from './KeepHabit';
import { usePathReview } from './usePathReview';

function formatTitle(doneCount: number, isFinished: boolean): string {
  if (doneCount === 0) return isFinished ? 'Looking back' : 'Your path so far';
  const taskCount = formatTaskCount(doneCount);
  return isFinished ? `You did ${taskCount}` : `${taskCount} so far`;
}

export function ReviewView({ progress }: { progress: PathProgress }) {
  const navigation = useAppNavigation();
  const { focusRoot, status } = progress.path;
  const { startingQuote, doneDays, unfinishedDays, isFinished } = usePathReview(progress);

  return (
    <Screen
      onBack={navigation.goBack}
      gap="xl"
      hero={
        <RootScene height={190} focusRoot={focusRoot} hasRoundedBottom>
          <Text variant="overline" color={focusRoot}>
            {ROOT_NAMES[focusRoot]}
          </Text>
          <Text variant="title" role="heading">
            {formatTitle(doneDays.length, isFinished)}
          </Text>
        </RootScene>
      }
      footer={
        isFinished &&
        status === 'active' && (
          <Button
            label="Start a new assessment"
            onPress={() => {
              navigation.navigate('AssessmentIntro');
            }}
          />
        )
      }
    >
      {startingQuote !== undefined && (
        <Stack gap="sm">
          <Text variant="overline" color="accent">
            Before day 1, you wrote
          </Text>
          <Text variant="reading">{`“${startingQuote}”`}</Text>
        </Stack>
      )}
      {doneDays.length === 0 && (
        <Text color="textSecondary">Tasks you finish appear here, with your notes.</Text>
      )}
      <DayHistory title="What you did" days={doneDays}>
        <KeepHabit taskTitles={doneDays.flatMap(({ title }) => title ?? [])} />
      </DayHistory>
      <DayHistory title="Other days" days={unfinishedDays} />
    </Screen>
  );
}
