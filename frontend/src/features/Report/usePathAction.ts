import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLatestRow } from '../../hooks/useRows';
import { useIsSubscribed } from '../../hooks/useUser';

export interface PathAction {
  label: string;
  caption?: string;
  onPress: () => void;
}

/** The action under a report. Only the latest report has one. */
export function usePathAction(reportId: string): PathAction | null {
  const navigation = useAppNavigation();
  const latestReport = useLatestRow('report');
  const latestPath = useLatestRow('path');
  const isSubscribed = useIsSubscribed();

  if (latestReport?.id !== reportId || latestPath === undefined) return null;
  if (latestPath?.reportId === reportId) {
    return {
      label: 'Go to my path',
      onPress: () => {
        navigation.popTo('Tabs', { screen: 'Practice', params: { section: 'path' } });
      },
    };
  }
  return {
    label: 'Start my 30-day path',
    caption: isSubscribed
      ? 'Your report is yours to keep.'
      : 'Days 1–3 are free. Your report is yours to keep.',
    onPress: () => {
      navigation.navigate('PathStart', { reportId });
    },
  };
}
