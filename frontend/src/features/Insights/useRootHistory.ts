import { useState } from 'react';

import { listLevelPoints, type PointWindow, selectPointWindow } from '../../domain/rootHistory';
import type { Root } from '../../domain/roots';
import { usePagedRows } from '../../hooks/useRows';

export interface RootHistory extends PointWindow {
  highlightedRoot: Root;
  highlightRoot: (root: Root) => void;
  showEarlier: () => void;
  showLater: () => void;
}

/** Null when the member has no report; undefined while it loads. */
export function useRootHistory(): RootHistory | null | undefined {
  const reports = usePagedRows('report');
  const letters = usePagedRows('weeklyLetter', { group: 'ready' });
  const [pageIndex, setPageIndex] = useState(0);
  const [selectedRoot, highlightRoot] = useState<Root>();

  if (!reports.rows || !letters.rows) return undefined;
  const [latestReport] = reports.rows;
  if (!latestReport) return null;

  return {
    ...selectPointWindow(listLevelPoints(reports.rows, letters.rows), pageIndex),
    highlightedRoot: selectedRoot ?? latestReport.focusRoot,
    highlightRoot,
    showEarlier: () => {
      // A page of rows is larger than a window, so loading stays ahead of the chart.
      reports.loadMore();
      letters.loadMore();
      setPageIndex(pageIndex + 1);
    },
    showLater: () => {
      setPageIndex(pageIndex - 1);
    },
  };
}
