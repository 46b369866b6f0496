import { useWindowDimensions } from 'react-native';

import type { Row as DataRow } from '../../api/types';
import { RootChip } from '../../components/RootChip';
import { RootScene } from '../../components/RootScene';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDayAndMonth } from '../../domain/dateFormat';
import { ROOT_NAMES } from '../../domain/roots';
import { useToday } from '../../hooks/useDeviceState';

const SCENE_HEIGHT_RATIO = 0.31;

export function ReportHero({ report }: { report: DataRow<'report'> }) {
  const today = useToday();
  const { height } = useWindowDimensions();
  const { focusRoot, rootLevels, localDate } = report;

  return (
    <RootScene
      height={height * SCENE_HEIGHT_RATIO}
      levels={rootLevels}
      focusRoot={focusRoot}
      hasRoundedBottom
    >
      <Stack gap="none">
        <Text variant="overline" color="textMuted">
          {`Your report · ${formatDayAndMonth(localDate, today)}`}
        </Text>
        <Row gap="sm" justify="space-between" isWrapping>
          <Text variant="title" role="heading">
            {ROOT_NAMES[focusRoot]}
          </Text>
          <RootChip root={focusRoot} label="Focus root" />
        </Row>
      </Stack>
    </RootScene>
  );
}
