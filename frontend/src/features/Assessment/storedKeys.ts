import type { AssessmentDraft } from '../../domain/assessmentDraft';
import type { StoredKey } from '../../hooks/useStoredValue';

export const DRAFT_KEY: StoredKey<AssessmentDraft> = { name: 'assessment' };

/** The failed or flagged assessment that "Start over" discarded; its rows stay on the server. */
export const DISCARDED_ID_KEY: StoredKey<string> = { name: 'discardedAssessmentId' };

export const HAS_LAUNCHED_KEY: StoredKey<boolean> = { name: 'hasLaunched' };
