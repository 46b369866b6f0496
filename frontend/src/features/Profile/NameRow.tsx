import UserRound from 'lucide-react-native/icons/user-round';

import { ListRow } from '../../components/ListRow';
import { useIsOnline } from '../../hooks/useDeviceState';
import { OFFLINE_AI_MESSAGE } from '../../hooks/useServerAction';
import { useSheetState } from '../../hooks/useSheetState';
import { NameSheet } from './NameSheet';

export function NameRow({ displayName }: { displayName: string | null }) {
  const isOnline = useIsOnline();
  const { isOpen, openCount, openSheet, closeSheet } = useSheetState();

  return (
    <>
      <ListRow
        icon={UserRound}
        title="Name"
        subtitle={isOnline ? undefined : OFFLINE_AI_MESSAGE}
        value={displayName === null ? 'Add' : 'Edit'}
        isDisabled={!isOnline}
        onPress={openSheet}
      />
      <NameSheet
        key={openCount}
        isOpen={isOpen}
        savedName={displayName ?? ''}
        onClose={closeSheet}
      />
    </>
  );
}
