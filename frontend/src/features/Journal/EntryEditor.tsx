import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { TextInputBase } from '../../components/TextInputBase';
import { TEXT_STYLES } from '../../design/typography';
import { formatLongDate } from '../../domain/dateFormat';
import { useToday } from '../../hooks/useDeviceState';
import { ConflictCopyChip } from './ConflictCopyChip';
import type { EditorStore } from './editorStore';
import type { EntryOrigin } from './useEntryOrigin';
import { useEntryText } from './useEntryText';

interface EntryEditorProps {
  origin: EntryOrigin;
  editorStore: EditorStore;
  /** Makes the sheet fill the screen, for when nothing is shown below it. */
  isExpanded: boolean;
}

export function EntryEditor({ origin, editorStore, isExpanded }: EntryEditorProps) {
  const today = useToday();
  const { text, updateText, flush } = useEntryText(origin, editorStore);

  return (
    <Card variant="paper" style={isExpanded && styles.expanded}>
      <Text variant="overline" color="accent" role="heading">
        {formatLongDate(origin.localDate, today)}
      </Text>
      {origin.isConflictCopy && <ConflictCopyChip />}
      {text !== undefined && (
        <TextInputBase
          aria-label="Journal entry"
          placeholder="What's on your mind?"
          textVariant="reading"
          multiline
          // The input grows and the screen scrolls, which keeps the caret above the footer.
          scrollEnabled={false}
          autoFocus={origin.isNew}
          value={text}
          onChangeText={updateText}
          onBlur={() => void flush()}
          style={styles.input}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  expanded: { flexGrow: 1 },
  input: { flexGrow: 1, minHeight: 3 * TEXT_STYLES.reading.lineHeight },
});
