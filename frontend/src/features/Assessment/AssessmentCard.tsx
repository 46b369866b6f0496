import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Entrance } from '../../components/Entrance';
import { RootScene } from '../../components/RootScene';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../design/tokens';
import { useIsCompactWindow } from '../../design/useIsCompactWindow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { DraftProgress } from './DraftProgress';
import { useAssessmentSummary } from './useAssessmentSummary';

// The share of the window height that leaves the button in view on a small phone.
const SCENE_HEIGHT_RATIO = { compact: 0.25, regular: 0.35 };

/** Home's only content until the first report. */
export function AssessmentCard() {
  const navigation = useAppNavigation();
  const summary = useAssessmentSummary();
  const { height } = useWindowDimensions();
  const isCompact = useIsCompactWindow();
  if (!summary) return <Skeleton heights={[420]} />;

  const { stage, draft, content, openAssessment } = summary;
  const { title, message, actionLabel } = content.card;
  const heightRatio = SCENE_HEIGHT_RATIO[isCompact ? 'compact' : 'regular'];

  return (
    <Entrance>
      <RootScene
        hasSun
        hasRoundedBottom
        height={height * heightRatio}
        isGrowing={stage === 'writing'}
      >
        <Stack>
          <Chip icon={content.icon} label="Your assessment" />
          <Stack gap="sm" style={styles.message}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </Stack>
          {stage === 'draft' && draft ? (
            <>
              <DraftProgress draft={draft} />
              <Row isWrapping>
                <Button
                  label={actionLabel}
                  isFlexible
                  onPress={() => {
                    navigation.navigate('Question');
                  }}
                />
                <Button label="Overview" variant="secondary" onPress={openAssessment} />
              </Row>
            </>
          ) : (
            <Button label={actionLabel} onPress={openAssessment} />
          )}
        </Stack>
      </RootScene>
    </Entrance>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: SPACING.xs } });
