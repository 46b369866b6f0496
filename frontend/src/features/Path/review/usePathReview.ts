import { PATH_DAY_COUNT } from '../../../domain/pathDays';
import { useRow } from '../../../hooks/useRows';
import { useDrafts } from '../../../hooks/useStoredValue';
import { getTextDraftKey, type TextDraft } from '../../../sync/textEditor';
import type { PathDay, PathProgress } from '../usePathProgress';

const NOTE_DRAFT_PREFIX = { name: getTextDraftKey({ entity: 'dayTask', id: '' }) };

interface PathReview {
  /** What the member wrote in the assessment that led to the path. */
  startingQuote: string | undefined;
  doneDays: PathDay[];
  /** Days that are not done but have a note, or that only this screen still leads to. */
  unfinishedDays: PathDay[];
  isFinished: boolean;
}

export function usePathReview({ path, days, currentDay }: PathProgress): PathReview {
  const report = useRow('report', path.reportId);
  const noteDrafts = useDrafts<TextDraft>(NOTE_DRAFT_PREFIX);
  const daysWithNotes = days.map((day) => ({
    ...day,
    note: noteDrafts?.find(({ target }) => target.id === day.id)?.text ?? day.note,
  }));
  const isLastDayDone = currentDay?.dayNumber === PATH_DAY_COUNT && currentDay.state === 'done';

  function isListedAsUnfinished({ state, note }: PathDay): boolean {
    if (state === 'done') return false;
    return Boolean(note?.trim()) || (state === 'missed' && path.status === 'completed');
  }

  return {
    startingQuote: (report?.keyGapQuote ?? report?.avoidingQuote ?? report?.workingQuote)?.text,
    doneDays: daysWithNotes.filter(({ state }) => state === 'done'),
    unfinishedDays: daysWithNotes.filter(isListedAsUnfinished),
    isFinished: path.status !== 'active' || !currentDay || isLastDayDone,
  };
}
