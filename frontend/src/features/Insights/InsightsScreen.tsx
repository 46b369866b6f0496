import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { SCREEN_GUTTER, SPACING } from '../../design/tokens';
import { useIsOnline } from '../../hooks/useDeviceState';
import { usePagedRows } from '../../hooks/useRows';
import { LetterListItem } from './LetterListItem';
import { LetterStatus } from './LetterStatus';
import { NoReportCard } from './NoReportCard';
import { RootHistoryCard } from './RootHistoryCard';
import { useRootHistory } from './useRootHistory';

function InsightsHeader() {
  const isOnline = useIsOnline();
  const history = useRootHistory();

  return (
    <Stack gap="xl">
      <Stack>
        {!isOnline && <OfflineBanner />}
        <ScreenTitle title="Insights" />
        {history === undefined && <Skeleton heights={[460]} />}
        {history === null && <NoReportCard />}
        {history && <RootHistoryCard history={history} />}
      </Stack>
      <Stack>
        <SectionHeader title="Weekly letters" />
        <LetterStatus />
      </Stack>
    </Stack>
  );
}

export function InsightsScreen() {
  const { rows: letters, loadMore } = usePagedRows('weeklyLetter', { group: 'ready' });

  return (
    <Screen isScrollable={false} isPadded={false}>
      <FlashList
        data={letters}
        keyExtractor={(letter) => letter.id}
        renderItem={({ item }) => <LetterListItem letter={item} />}
        ListHeaderComponent={<InsightsHeader />}
        onEndReached={loadMore}
        // The default would scroll the chart away when a new letter arrives.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});
