import { useState } from 'react';

import { validateDisplayName } from '../../domain/profile';
import { sanitizeText } from '../../domain/text';
import { useServerAction } from '../../hooks/useServerAction';

export function useNameForm(savedName: string, onSaved: () => void) {
  const { runAction, isPending, errorMessage } = useServerAction();
  const [name, setName] = useState(savedName);
  const nameError = validateDisplayName(name);
  const displayName = sanitizeText(name).trim();
  const hasChanges = displayName !== savedName;

  async function saveName(): Promise<void> {
    if (isPending || nameError) return;
    const outcome = hasChanges
      ? await runAction((api) => api.updateAccount({ displayName }))
      : null;
    if (outcome?.status !== 'failed') onSaved();
  }

  return {
    name,
    nameError,
    hasChanges,
    isPending,
    saveError: errorMessage,
    updateName: setName,
    submitForm: () => void saveName(),
  };
}
