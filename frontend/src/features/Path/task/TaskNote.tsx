import { CharacterCount } from '../../../components/CharacterCount';
import { SaveStatus } from '../../../components/SaveStatus';
import { Skeleton } from '../../../components/Skeleton';
import { TextField } from '../../../components/TextField';
import { UnsavedTextDialog } from '../../../components/UnsavedTextDialog';
import { countCharacters, MAX_LENGTHS } from '../../../domain/text';
import { useAutosaveLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSyncedText } from '../../../hooks/useSyncedText';
import type { PathDay } from '../usePathProgress';

const OVER_LIMIT_MESSAGE = 'This note is too long. It stays on this phone until you shorten it.';

export function TaskNote({ day }: { day: PathDay }) {
  const target = { entity: 'dayTask', id: day.id } as const;
  const { text, status, updateText, flush } = useSyncedText(target, day.note);
  const leaveGuard = useAutosaveLeaveGuard({ status, flush });
  if (text === undefined) return <Skeleton heights={[150]} />;

  return (
    <>
      <TextField
        label="Note (optional)"
        placeholder="What did you notice?"
        multiline
        value={text}
        onChangeText={updateText}
        onBlur={() => void flush()}
        error={countCharacters(text) > MAX_LENGTHS.taskNote ? OVER_LIMIT_MESSAGE : null}
        footer={
          <>
            <SaveStatus status={status} onRetry={() => void flush()} />
            <CharacterCount text={text} limit={MAX_LENGTHS.taskNote} />
          </>
        }
      />
      <UnsavedTextDialog {...leaveGuard} />
    </>
  );
}
