import { useStore } from 'zustand';

import { SaveStatus } from '../../components/SaveStatus';
import { UnsavedTextDialog } from '../../components/UnsavedTextDialog';
import { useAutosaveLeaveGuard } from '../../hooks/useLeaveGuard';
import type { EditorStore } from './editorStore';

/** Shows whether the text is saved, and asks before the member leaves text that is not. */
export function EntrySaveStatus({ editorStore }: { editorStore: EditorStore }) {
  const length = useStore(editorStore, (state) => state.length);
  const status = useStore(editorStore, (state) =>
    state.length === 'blank' ? 'idle' : state.saveStatus,
  );
  const flush = () => editorStore.getState().flush();
  const leaveGuard = useAutosaveLeaveGuard({ status, flush });

  return (
    <>
      <SaveStatus
        status={status}
        savedLabel={length === 'overLimit' ? 'Saved on this phone' : 'Saved'}
        onRetry={() => void flush()}
      />
      <UnsavedTextDialog {...leaveGuard} />
    </>
  );
}
