import { addDays, type CalendarDate } from './calendarDate';
import { formatDayAndMonth } from './dateFormat';
import { getLevelName, type Root, ROOT_NAMES, type RootLevels } from './roots';

const WINDOW_SIZE = 8;

export interface LevelPoint {
  id: string;
  source: 'assessment' | 'week';
  date: CalendarDate;
  createdAt: string;
  levels: RootLevels;
}

interface Report {
  id: string;
  localDate: CalendarDate;
  createdAt: string;
  rootLevels: RootLevels;
}

interface Letter {
  id: string;
  weekStart: CalendarDate;
  createdAt: string;
  /** Null when the member had no report yet. */
  rootLevels: RootLevels | null;
}

function convertReport({ id, localDate, createdAt, rootLevels }: Report): LevelPoint {
  return { id, source: 'assessment', date: localDate, createdAt, levels: rootLevels };
}

function convertLetter({ id, weekStart, createdAt, rootLevels }: Letter): LevelPoint[] {
  if (!rootLevels) return [];
  return [{ id, source: 'week', date: addDays(weekStart, 7), createdAt, levels: rootLevels }];
}

/** Returns the points oldest first. A letter is dated the Monday after its week. */
export function listLevelPoints(reports: Report[], letters: Letter[]): LevelPoint[] {
  return [...reports.map(convertReport), ...letters.flatMap(convertLetter)].sort(
    (first, second) =>
      Date.parse(first.date) - Date.parse(second.date) ||
      Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}

export interface PointWindow {
  points: LevelPoint[];
  hasEarlier: boolean;
  hasLater: boolean;
}

/** Page 0 holds the newest points. The oldest page overlaps the next one, so that it is full. */
export function selectPointWindow(points: LevelPoint[], pageIndex: number): PointWindow {
  const startIndex = Math.max(points.length - (pageIndex + 1) * WINDOW_SIZE, 0);
  return {
    points: points.slice(startIndex, startIndex + WINDOW_SIZE),
    hasEarlier: startIndex > 0,
    hasLater: pageIndex > 0,
  };
}

/** Summarizes root's line for a screen reader: its first level, then each change. */
export function describeRootHistory(points: LevelPoint[], root: Root, today: CalendarDate): string {
  const changes = points
    .filter((point, index) => point.levels[root] !== points[index - 1]?.levels[root])
    .map(
      ({ levels, date }) => `${getLevelName(levels[root])} on ${formatDayAndMonth(date, today)}`,
    );
  const suffix = changes.length === 1 && points.length > 1 ? ', with no change' : '';
  return `${ROOT_NAMES[root]}: ${changes.join(', then ')}${suffix}.`;
}
