import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { formatClockTime } from '../../../domain/dateFormat';
import { formatCue } from '../../../domain/pathLabels';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useRuntime';
import { useSheetState } from '../../../hooks/useSheetState';
import { CueSheet } from '../cue/CueSheet';
import type { PathProgress } from '../usePathProgress';

export function PathOptions({ progress: { path, currentDay } }: { progress: PathProgress }) {
  const navigation = useAppNavigation();
  const { config } = useServices();
  const cueSheet = useSheetState();
  const reminderLabel = path.reminderTime
    ? `reminder at ${formatClockTime(path.reminderTime, config.uses24HourClock)}`
    : 'no reminder';

  return (
    <>
      <ListGroup>
        {currentDay && (
          <ListRow
            icon={Bell}
            title="When you do it"
            subtitle={`${path.cue ? formatCue(path.cue) : 'No set time'} · ${reminderLabel}`}
            onPress={() => {
              cueSheet.openSheet();
            }}
          />
        )}
        <ListRow
          icon={BookOpen}
          title="Look back"
          subtitle="Your finished tasks and notes"
          onPress={() => {
            navigation.navigate('PathReview', { pathId: path.id });
          }}
        />
      </ListGroup>
      <CueSheet
        key={cueSheet.openCount}
        path={path}
        isOpen={cueSheet.isOpen}
        onClose={cueSheet.closeSheet}
      />
    </>
  );
}
