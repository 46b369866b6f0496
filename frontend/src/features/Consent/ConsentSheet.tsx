import { useStore } from 'zustand';

import { Sheet } from '../../components/Sheet';
import { useRuntime } from '../../hooks/useRuntime';
import { ConsentForm } from './ConsentForm';

/** Asks for AI consent while overlayStore.resolveConsent is set. Closing the sheet declines. */
export function ConsentSheet() {
  const resolveConsent = useStore(useRuntime().overlayStore, (state) => state.resolveConsent);

  return (
    <Sheet
      isOpen={resolveConsent !== null}
      title="Before Wren reads"
      onClose={() => resolveConsent?.(false)}
    >
      {resolveConsent && <ConsentForm onAnswer={resolveConsent} />}
    </Sheet>
  );
}
