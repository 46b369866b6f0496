import Feather from 'lucide-react-native/icons/feather';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { CharacterCount } from '../../components/CharacterCount';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { MAX_LENGTHS } from '../../domain/text';
import { useIsOnline } from '../../hooks/useDeviceState';
import { OFFLINE_AI_MESSAGE } from '../../hooks/useServerAction';
import type { EditorStore } from './editorStore';
import type { ReflectionState } from './useReflection';

function LimitCaption({ editorStore }: { editorStore: EditorStore }) {
  const { text, length } = useStore(editorStore);

  return (
    <Row gap="sm">
      {length === 'overLimit' && (
        <Text variant="caption" color="textSecondary">
          Shorten it to sync or reflect.
        </Text>
      )}
      <CharacterCount text={text} limit={MAX_LENGTHS.journalEntry} />
    </Row>
  );
}

interface EntryFooterProps {
  editorStore: EditorStore;
  reflectionState: ReflectionState;
}

export function EntryFooter({ editorStore, reflectionState }: EntryFooterProps) {
  const { reflection, isWaiting, isFlagged, isTextReplaced, requestReflection } = reflectionState;
  const isOnline = useIsOnline();
  const length = useStore(editorStore, (state) => state.length);
  const wasDeletedElsewhere = useStore(editorStore, (state) => state.wasDeletedElsewhere);
  const limitCaption = (length === 'nearLimit' || length === 'overLimit') && (
    <LimitCaption editorStore={editorStore} />
  );

  if (wasDeletedElsewhere) {
    return (
      <>
        {limitCaption}
        <Notice message="Deleted on another device. If you edit it here, it's kept as a copy." />
      </>
    );
  }
  return (
    <>
      {limitCaption}
      {isTextReplaced && (
        <Notice message="Changed on another device. Open it again to see the latest version." />
      )}
      <Button
        label={reflection ? 'Reflect again' : 'Reflect'}
        icon={Feather}
        variant={isFlagged ? 'secondary' : 'primary'}
        isLoading={isWaiting && isOnline}
        isDisabled={!isOnline || length === 'blank' || length === 'overLimit'}
        onPress={requestReflection}
      />
      {!isOnline && (
        <Text variant="caption" color="textMuted" align="center">
          {OFFLINE_AI_MESSAGE}
        </Text>
      )}
    </>
  );
}
