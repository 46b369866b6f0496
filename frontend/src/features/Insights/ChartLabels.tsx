import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ROOT_ICONS } from '../../design/rootIcons';
import { formatDate } from '../../domain/dateFormat';
import type { LevelPoint } from '../../domain/rootHistory';
import { ROOTS } from '../../domain/roots';

function AxisText({ children }: { children: string }) {
  // The columns cannot grow; the table view shows the same data at any text size.
  return (
    <Text variant="caption" color="textMuted" allowFontScaling={false} style={styles.text}>
      {children}
    </Text>
  );
}

/** The day of each point, and its month where that changes. */
export function DateLabels({ points }: { points: LevelPoint[] }) {
  const months = points.map((point) => formatDate(point.date, 'MMM'));

  return points.map(({ id, date }, index) => (
    <Stack key={id} gap="none" align="center" isFlexible>
      <AxisText>{formatDate(date, 'd')}</AxisText>
      {months[index] !== months[index - 1] && <AxisText>{formatDate(date, 'MMM')}</AxisText>}
    </Stack>
  ));
}

export function RootLabels() {
  return ROOTS.map((root) => (
    <Stack key={root} align="center" isFlexible>
      <Icon icon={ROOT_ICONS[root]} color={root} size={18} />
    </Stack>
  ));
}

const styles = StyleSheet.create({ text: { fontSize: 11, lineHeight: 14 } });
