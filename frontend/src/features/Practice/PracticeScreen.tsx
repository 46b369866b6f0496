import type { ReactNode } from 'react';

import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  type PracticeSection,
  useAppNavigation,
  useRouteParams,
} from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useDeviceState';

const SECTION_OPTIONS: { value: PracticeSection; label: string }[] = [
  { value: 'path', label: 'Path' },
  { value: 'habits', label: 'Habits' },
  { value: 'goals', label: 'Goals' },
];

export function PracticeScreen({ sections }: { sections: Record<PracticeSection, ReactNode> }) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const section = useRouteParams<'Practice'>()?.section ?? 'path';

  return (
    <Screen title="Practice" banner={!isOnline && <OfflineBanner />}>
      <SegmentedControl
        label="Practice sections"
        options={SECTION_OPTIONS}
        value={section}
        onChange={(selectedSection) => {
          navigation.setParams({ section: selectedSection });
        }}
      />
      {sections[section]}
    </Screen>
  );
}
