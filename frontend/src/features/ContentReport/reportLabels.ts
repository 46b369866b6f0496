import type { StackParamList } from '../../hooks/useAppNavigation';
import type { ReportReason } from './useContentReport';

export const REASON_OPTIONS: { reason: ReportReason; label: string; subtitle?: string }[] = [
  { reason: 'harmful', label: 'Harmful or unsafe', subtitle: 'It could hurt or upset someone' },
  { reason: 'inaccurate', label: 'Wrong or made up', subtitle: "It says things that aren't true" },
  { reason: 'unhelpful', label: 'Not helpful', subtitle: 'It is vague or misses the point' },
  { reason: 'other', label: 'Something else' },
];

/** What the operator can read in the row that a report points to. */
export const REPORTED_CONTENT_LABELS: Record<StackParamList['ContentReport']['entity'], string> = {
  chatMessage: 'this reply',
  goal: 'this goal and its steps',
  journalEntry: 'this reflection and the entry it is about',
  report: 'this report and its quotes from you',
  weeklyLetter: 'this letter',
};
