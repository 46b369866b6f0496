import type { AssessmentDraft } from '../../domain/assessmentDraft';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGuardedWrite } from '../../hooks/useSaveChange';
import { DRAFT_KEY } from './storedKeys';

/** Returns a function that replaces the current screen with the question at questionIndex. */
export function useReopenAnswer(draft: AssessmentDraft): (questionIndex: number) => Promise<void> {
  const account = useAccount();
  const navigation = useAppNavigation();
  const guardWrite = useGuardedWrite();

  return async (questionIndex) => {
    const isSaved = await guardWrite(
      account.saveDraft(DRAFT_KEY.name, { ...draft, questionIndex }),
    );
    if (isSaved) navigation.replace('Question');
  };
}
