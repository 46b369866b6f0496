import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSheetState } from '../../../hooks/useSheetState';
import { HabitNameSheet } from './HabitNameSheet';

const TITLE = 'Keep one as a habit';

export function KeepHabit({ taskTitles }: { taskTitles: string[] }) {
  const taskSheet = useSheetState();
  const nameSheet = useSheetState<string>();
  const [savedName, setSavedName] = useState<string | null>(null);

  return (
    <>
      {savedName === null ? (
        <Button label={TITLE} icon={Repeat} variant="secondary" onPress={taskSheet.openSheet} />
      ) : (
        <Notice message={`“${savedName}” is now one of your habits.`} />
      )}
      <Sheet isOpen={taskSheet.isOpen} title={TITLE} onClose={taskSheet.closeSheet}>
        <Text color="textSecondary">Which one is worth doing again? You can reword it next.</Text>
        <ListGroup>
          {taskTitles.map((title) => (
            <ListRow
              key={title}
              title={title}
              onPress={() => {
                taskSheet.closeSheet();
                nameSheet.openSheet(title);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
      <HabitNameSheet
        key={nameSheet.openCount}
        isOpen={nameSheet.isOpen}
        initialName={nameSheet.item ?? ''}
        onSaved={setSavedName}
        onClose={nameSheet.closeSheet}
      />
    </>
  );
}
