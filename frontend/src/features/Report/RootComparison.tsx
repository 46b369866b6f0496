import ArrowRight from 'lucide-react-native/icons/arrow-right';

import type { Row as DataRow } from '../../api/types';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Entrance } from '../../components/Entrance';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ColorToken } from '../../design/colors';
import { formatDayAndMonth } from '../../domain/dateFormat';
import { QUESTIONS } from '../../domain/questions';
import { getLevelName, type Root, ROOT_NAMES } from '../../domain/roots';
import { useToday } from '../../hooks/useDeviceState';
import { useRows } from '../../hooks/useRows';

interface RootComparisonProps {
  root: Root;
  report: DataRow<'report'>;
  previousReport: DataRow<'report'>;
}

export function RootComparison({ root, report, previousReport }: RootComparisonProps) {
  const earlierSide = { label: 'Then', color: 'textMuted', report: previousReport } as const;
  const laterSide = { label: 'Now', color: root, report } as const;

  return (
    <Entrance key={root}>
      <Stack gap="xxl">
        <Card variant="hero" gap="md">
          <Text variant="overline" color={root} role="heading" align="center">
            {ROOT_NAMES[root]}
          </Text>
          <Row gap="sm">
            <LevelColumn {...earlierSide} root={root} />
            <Icon icon={ArrowRight} color="textMuted" />
            <LevelColumn {...laterSide} root={root} />
          </Row>
        </Card>
        {QUESTIONS.filter((question) => question.root === root).map(({ id, prompt }) => (
          <Stack key={id}>
            <Text variant="label" role="heading">
              {prompt}
            </Text>
            <Card gap="md">
              <AnswerBlock {...earlierSide} questionId={id} />
              <Divider />
              <AnswerBlock {...laterSide} questionId={id} />
            </Card>
          </Stack>
        ))}
      </Stack>
    </Entrance>
  );
}

interface ComparisonSide {
  label: string;
  color: ColorToken;
  report: DataRow<'report'>;
}

function LevelColumn({ label, color, report, root }: ComparisonSide & { root: Root }) {
  const date = formatDayAndMonth(report.localDate, useToday());
  const levelName = getLevelName(report.rootLevels[root]);

  return (
    <Stack
      accessible
      role="group"
      aria-label={`${label}, ${date}: ${levelName}`}
      gap="xs"
      align="center"
      isFlexible
    >
      <Text variant="title" color={color}>
        {levelName}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {date}
      </Text>
    </Stack>
  );
}

function AnswerBlock({
  label,
  color,
  report,
  questionId,
}: ComparisonSide & { questionId: string }) {
  const answers = useRows('answer', { group: report.assessmentId });

  return (
    <Stack gap="xs">
      <Text variant="overline" color={color}>
        {label}
      </Text>
      <Text variant="reading">
        {answers?.find((answer) => answer.questionId === questionId)?.text}
      </Text>
    </Stack>
  );
}
