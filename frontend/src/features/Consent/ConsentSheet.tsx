import { useStore } from 'zustand';

import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { TextLink } from '../../components/TextLink';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useUser } from '../../hooks/useUser';
import { ConsentActions } from './ConsentActions';
import { ConsentNotice } from './ConsentNotice';

/** Asks for AI consent while overlayStore.resolveConsent is set. Closing the sheet declines. */
export function ConsentSheet() {
  const navigation = useAppNavigation();
  const user = useUser();
  const resolveConsent = useStore(useRuntime().overlayStore, (state) => state.resolveConsent);

  function declineConsent(): void {
    resolveConsent?.(false);
  }

  function openSupport(): void {
    declineConsent();
    navigation.navigate('Support');
  }

  return (
    <Sheet
      isOpen={resolveConsent !== null}
      title="Before Wren reads"
      onClose={declineConsent}
      footer={user && resolveConsent && <ConsentActions onAnswer={resolveConsent} />}
    >
      {user ? <ConsentNotice providerName={user.aiProviderName} /> : <Skeleton />}
      <TextLink label="Get support" variant="caption" color="textSecondary" onPress={openSupport} />
    </Sheet>
  );
}
