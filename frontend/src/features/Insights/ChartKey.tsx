import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { RADIUS } from '../../design/tokens';
import { useTheme } from '../../design/useTheme';
import type { Root } from '../../domain/roots';

/** Explains the chart's solid and hollow points, in the color of root. */
export function ChartKey({ root }: { root: Root }) {
  const color = useTheme().colors[root];

  return (
    <Row aria-hidden gap="lg" justify="flex-end" isWrapping>
      <Row gap="xs">
        <View style={[styles.point, { borderColor: color, backgroundColor: color }]} />
        <Text variant="caption" color="textMuted">
          Assessment
        </Text>
      </Row>
      <Row gap="xs">
        <View style={[styles.point, { borderColor: color }]} />
        <Text variant="caption" color="textMuted">
          Weekly letter
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  point: { width: 10, height: 10, borderWidth: 2, borderRadius: RADIUS.pill },
});
