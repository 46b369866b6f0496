import { useState } from 'react';

import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { DeleteEntryButton } from './DeleteEntryButton';
import { createEditorStore } from './editorStore';
import { EntryEditor } from './EntryEditor';
import { EntryFooter } from './EntryFooter';
import { EntrySaveStatus } from './EntrySaveStatus';
import { ReflectionSection } from './ReflectionSection';
import { useEntryOrigin } from './useEntryOrigin';
import { useReflection } from './useReflection';
import { useScrollToReflection } from './useScrollToReflection';

function EntryContent({ entryId }: { entryId: string }) {
  const navigation = useAppNavigation();
  const [editorStore] = useState(createEditorStore);
  const origin = useEntryOrigin(entryId);
  const reflectionState = useReflection(entryId, editorStore);
  const { scrollRef, handleReflectionLayout } = useScrollToReflection(reflectionState);
  const { reflection, isWaiting, isFlagged } = reflectionState;

  return (
    <Screen
      background="inset"
      scrollRef={scrollRef}
      onBack={() => {
        navigation.goBack();
      }}
      headerCenter={<EntrySaveStatus editorStore={editorStore} />}
      headerTrailing={<DeleteEntryButton editorStore={editorStore} />}
      footer={<EntryFooter editorStore={editorStore} reflectionState={reflectionState} />}
    >
      {origin ? (
        <EntryEditor
          origin={origin}
          editorStore={editorStore}
          isExpanded={!reflection && !isWaiting && !isFlagged}
        />
      ) : (
        <Skeleton heights={[280]} />
      )}
      <Stack onLayout={handleReflectionLayout}>
        <ReflectionSection entryId={entryId} state={reflectionState} />
      </Stack>
    </Screen>
  );
}

export function JournalEntryScreen() {
  const { entryId } = useRouteParams<'JournalEntry'>();
  // A second tap in the list can replace the params of this route.
  return <EntryContent key={entryId} entryId={entryId} />;
}
