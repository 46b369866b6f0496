import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { RootScene } from '../../components/RootScene';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsCompactWindow } from '../../design/useIsCompactWindow';
import type { AssessmentStage } from '../../domain/assessmentStage';
import { QUESTIONS } from '../../domain/questions';
import { NOT_THERAPY_NOTICE } from '../../domain/support';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { DraftProgress } from './DraftProgress';
import { RootList } from './RootList';
import { StartOverButton } from './StartOverButton';
import { useAssessmentState } from './useAssessmentState';
import { usePathReplacementMessage } from './usePathReplacementMessage';

const STAGE_ACTIONS = {
  idle: { label: 'Start', route: 'Question' },
  draft: { label: 'Resume', route: 'Question' },
  writing: { label: 'See progress', route: 'Generating' },
  failed: { label: 'Resume', route: 'Generating' },
  flagged: { label: 'Resume', route: 'Generating' },
} as const;

export function AssessmentIntroScreen() {
  const navigation = useAppNavigation();
  const isCompact = useIsCompactWindow();
  const state = useAssessmentState();
  const replacementMessage = usePathReplacementMessage();

  return (
    <Screen
      onClose={navigation.goBack}
      hero={<RootScene height={isCompact ? 104 : 160} />}
      overline="About 15 minutes"
      title="Start with your roots"
      titleVariant={isCompact ? 'title' : 'display'}
      footer={state && <IntroFooter stage={state.stage} />}
    >
      {replacementMessage && <Notice message={replacementMessage} />}
      {state?.draft && <DraftProgress draft={state.draft} />}
      <Text color="textSecondary">
        {QUESTIONS.length} questions on six parts of life, in your own words. You get a free written
        report, with no score and no type.
      </Text>
      <RootList />
      <Text variant="caption" color="textMuted">
        {NOT_THERAPY_NOTICE}
      </Text>
    </Screen>
  );
}

function IntroFooter({ stage }: { stage: AssessmentStage }) {
  const navigation = useAppNavigation();
  const { label, route } = STAGE_ACTIONS[stage];
  const canStartOver = stage !== 'idle' && stage !== 'writing';

  return (
    <Row isWrapping>
      {canStartOver && <StartOverButton variant="secondary" />}
      <Button
        label={label}
        isFlexible
        onPress={() => {
          navigation.replace(route);
        }}
      />
    </Row>
  );
}
