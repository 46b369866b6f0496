import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import MailOpen from 'lucide-react-native/icons/mail-open';

import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDayAndMonth } from '../../domain/dateFormat';
import type { LevelPoint } from '../../domain/rootHistory';
import { type Root, ROOT_NAMES } from '../../domain/roots';
import { useToday } from '../../hooks/useDeviceState';
import { LevelRow } from './LevelRow';

const SOURCES = {
  assessment: { subtitle: 'Assessment', icon: ClipboardPen },
  week: { subtitle: 'Weekly letter', icon: MailOpen },
};

/** The level of one root at each point: the chart's line as text. */
export function RootTable({ points, root }: { points: LevelPoint[]; root: Root }) {
  const today = useToday();

  return (
    <Stack gap="xs">
      <Text variant="overline" color={root}>
        {ROOT_NAMES[root]}
      </Text>
      <Stack role="list" gap="none">
        {points.map(({ id, source, date, levels }) => (
          <LevelRow
            key={id}
            root={root}
            level={levels[root]}
            title={formatDayAndMonth(date, today)}
            {...SOURCES[source]}
          />
        ))}
      </Stack>
    </Stack>
  );
}
