import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFailedItems } from '../../hooks/useSyncState';

export function UnsyncedChangesLink() {
  const navigation = useAppNavigation();
  const failedItems = useFailedItems();

  if (!failedItems?.length) return null;
  return (
    <ListGroup>
      <ListRow
        icon={CircleAlert}
        title="Some changes not synced"
        subtitle="They are safe on this phone"
        isProminent
        isDestructive
        hasChevron
        onPress={() => {
          navigation.navigate('UnsyncedChanges');
        }}
      />
    </ListGroup>
  );
}
