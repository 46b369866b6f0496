import PenLine from 'lucide-react-native/icons/pen-line';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SCREEN_GUTTER, SHADOW, SPACING } from '../../design/tokens';
import { useIsOnline } from '../../hooks/useDeviceState';
import { EntryList } from './EntryList';
import { useJournal } from './useJournal';

export function JournalScreen() {
  const journal = useJournal();
  const banner = !useIsOnline() && <OfflineBanner />;
  const newEntryAction = { label: 'New entry', icon: PenLine, onPress: journal.createEntry };

  if (journal.status === 'ready') {
    return (
      <Screen isScrollable={false} isPadded={false}>
        <EntryList journal={journal} banner={banner} />
        {journal.query === '' && <Button {...newEntryAction} style={styles.floatingButton} />}
      </Screen>
    );
  }
  return (
    <Screen title="Journal" banner={banner}>
      {journal.status === 'loading' ? (
        <Skeleton heights={[48, 110, 110, 110]} />
      ) : (
        <EmptyState
          title="Nothing written yet."
          message="A sentence is enough. Wren only reads an entry when you ask."
          action={newEntryAction}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  floatingButton: {
    position: 'absolute',
    right: SCREEN_GUTTER,
    bottom: SPACING.lg,
    boxShadow: SHADOW.raised,
  },
});
