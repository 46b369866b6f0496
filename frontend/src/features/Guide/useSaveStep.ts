import { AccessibilityInfo } from 'react-native';

import type { Row } from '../../api/types';
import { useRow } from '../../hooks/useRows';
import { useServices } from '../../hooks/useRuntime';
import { useSaveChange } from '../../hooks/useSaveChange';

interface SaveStep {
  /** Null when the step was never saved; undefined while it loads. */
  status: Row<'savedStep'>['status'] | null | undefined;
  saveStep: () => void;
}

/** A saved step has the id of the reply that offered it, so saving twice creates one row. */
export function useSaveStep(messageId: string, text: string): SaveStep {
  const { haptics } = useServices();
  const saveChange = useSaveChange();
  const status = useRow('savedStep', messageId, (step) => step?.status ?? null);

  async function saveStep(): Promise<void> {
    const fields = { text, status: 'saved' } as const;
    if (!(await saveChange({ entity: 'savedStep', id: messageId, fields }))) return;
    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility('Saved to Home');
  }

  return { status, saveStep: () => void saveStep() };
}
