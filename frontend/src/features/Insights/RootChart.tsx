import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CurveType, LineChart } from 'react-native-gifted-charts';

import { Row } from '../../components/Row';
import { SPACING } from '../../design/tokens';
import { TEXT_STYLES } from '../../design/typography';
import { useTheme } from '../../design/useTheme';
import { describeRootHistory, type LevelPoint } from '../../domain/rootHistory';
import { LEVEL_NAMES, type Root, ROOTS } from '../../domain/roots';
import { useToday } from '../../hooks/useDeviceState';
import { buildColumnDataSets, buildLineDataSets } from './chartDataSets';
import { DateLabels, RootLabels } from './ChartLabels';

const LEVEL_HEIGHT = 34;
const PLOT_HEIGHT = LEVEL_NAMES.length * LEVEL_HEIGHT;
const Y_AXIS_WIDTH = 56;
// The axis starts at an unlabelled 0, which leaves room for lines offset below the first level.
const Y_AXIS_LABELS = [' ', ...LEVEL_NAMES];

interface RootChartProps {
  points: LevelPoint[];
  highlightedRoot: Root;
}

export function RootChart({ points, highlightedRoot }: RootChartProps) {
  const { colors } = useTheme();
  const today = useToday();
  const [plotWidth, setPlotWidth] = useState(0);
  const onlyPoint = points.length === 1 ? points[0] : undefined;
  const columnWidth = plotWidth / (onlyPoint ? ROOTS.length : points.length);
  const dataSet = onlyPoint
    ? buildColumnDataSets(onlyPoint.levels, highlightedRoot, colors)
    : buildLineDataSets(points, highlightedRoot, colors);

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart. ${describeRootHistory(points, highlightedRoot, today)}`}
      onLayout={({ nativeEvent }) => {
        setPlotWidth(nativeEvent.layout.width - Y_AXIS_WIDTH);
      }}
    >
      <View aria-hidden style={styles.plot}>
        {plotWidth > 0 && (
          <LineChart
            // The library keeps point positions in state and does not always recompute them.
            key={`${columnWidth} ${highlightedRoot} ${points[0]?.id ?? ''}`}
            dataSet={dataSet}
            curved
            // The default cubic curve overshoots, which would draw a level that was never reached.
            curveType={CurveType.QUADRATIC}
            width={plotWidth}
            height={PLOT_HEIGHT}
            spacing={columnWidth}
            initialSpacing={columnWidth / 2}
            endSpacing={0}
            maxValue={LEVEL_NAMES.length}
            noOfSections={LEVEL_NAMES.length}
            yAxisLabelTexts={Y_AXIS_LABELS}
            yAxisLabelWidth={Y_AXIS_WIDTH}
            yAxisTextStyle={[styles.levelLabel, { color: colors.textMuted }]}
            yAxisThickness={0}
            xAxisThickness={0}
            rulesType="solid"
            rulesColor={colors.border}
            allowFontScaling={false}
            disableScroll
          />
        )}
      </View>
      <Row aria-hidden gap="none" align="flex-start" style={styles.xAxis}>
        {onlyPoint ? <RootLabels /> : <DateLabels points={points} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
  levelLabel: { ...TEXT_STYLES.caption, width: Y_AXIS_WIDTH, fontSize: 12, textAlign: 'left' },
  xAxis: { paddingLeft: Y_AXIS_WIDTH, paddingTop: SPACING.xs },
});
