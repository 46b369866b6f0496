import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../design/createStyles';
import { RADIUS } from '../design/tokens';
import { Row } from './Row';

interface WeekDotsProps {
  /** Whether each day is done, oldest first. */
  days: readonly boolean[];
}

export function WeekDots({ days }: WeekDotsProps): ReactElement {
  const styles = useStyles();
  const doneCount = days.filter(Boolean).length;
  const label = `Done on ${String(doneCount)} of the last ${String(days.length)} days`;

  return (
    <Row accessible role="img" aria-label={label} gap="xs">
      {days.map((isDone, index) => (
        <View key={index} style={[styles.dot, isDone && styles.doneDot]} />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  doneDot: { backgroundColor: colors.accent },
}));
