import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SCREEN_GUTTER, SPACING } from '../../design/tokens';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedRows } from '../../hooks/useRows';
import { PastReportCard } from './PastReportCard';

export function PastReportsScreen() {
  const navigation = useAppNavigation();
  const { rows: reports, loadMore } = usePagedRows('report');
  const screenProps = {
    onBack: navigation.goBack,
    overline: 'Yours to keep',
    title: 'Past reports',
  };

  if (!reports?.length) {
    return (
      <Screen {...screenProps}>
        {reports ? (
          <EmptyState
            title="No report yet."
            message="Fifteen minutes in your own words, and your first one will be here."
            action={{
              label: 'Go to the assessment',
              onPress: () => {
                navigation.navigate('AssessmentIntro');
              },
            }}
          />
        ) : (
          <Skeleton heights={[150, 150]} />
        )}
      </Screen>
    );
  }
  return (
    <Screen {...screenProps} isScrollable={false} isPadded={false}>
      <FlashList
        data={reports}
        keyExtractor={(report) => report.id}
        renderItem={({ item, index }) => <PastReportCard report={item} isLatest={index === 0} />}
        onEndReached={loadMore}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.lg },
});
