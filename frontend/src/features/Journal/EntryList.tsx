import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Stack } from '../../components/Stack';
import { useAnnouncement } from '../../components/useAnnouncement';
import { CONTROL_HEIGHT, SCREEN_GUTTER, SPACING } from '../../design/tokens';
import { getSearchTerms } from '../../domain/journalList';
import { EntryListItem } from './EntryListItem';
import { SearchField } from './SearchField';
import type { Journal } from './useJournal';

const NO_RESULTS_TITLE = 'No entries found';

function NoResults() {
  useAnnouncement(NO_RESULTS_TITLE);
  return (
    <Stack style={styles.noResults}>
      <EmptyState
        illustration={<IconBadge icon={Search} size={64} />}
        title={NO_RESULTS_TITLE}
        message="Try fewer or shorter words."
      />
    </Stack>
  );
}

export function EntryList({ journal, banner }: { journal: Journal; banner: ReactNode }) {
  const { entries, query, updateQuery, loadMore } = journal;

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <EntryListItem {...item} query={getSearchTerms(query)} />}
      ListHeaderComponent={
        <Stack>
          {banner}
          <ScreenTitle title="Journal" />
          <SearchField query={query} onChange={updateQuery} />
        </Stack>
      }
      ListEmptyComponent={query === '' ? null : <NoResults />}
      onEndReached={loadMore}
      // The default would keep a new entry out of view, above the previous first one.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.md,
    // Lets the last entry scroll clear of the floating button, at any text size.
    paddingBottom: 2 * CONTROL_HEIGHT,
  },
  noResults: { paddingTop: SPACING.xxl },
});
