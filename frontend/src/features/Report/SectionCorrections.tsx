import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { SPACING } from '../../design/tokens';
import { type ReportSection, SECTION_NAMES } from '../../domain/reportSections';
import { useRows } from '../../hooks/useRows';
import type { CorrectionTarget } from './useCorrectionForm';

const ADD_LABEL = "That's not quite right";

interface SectionCorrectionsProps {
  reportId: string;
  section: ReportSection;
  onEdit: (target: CorrectionTarget) => void;
}

/** A section has several corrections only when two devices each added one while offline. */
export function SectionCorrections({ reportId, section, onEdit }: SectionCorrectionsProps) {
  const corrections = useRows('reportCorrection', { group: reportId }, (rows) =>
    rows.filter((row) => row.section === section),
  );

  if (!corrections?.length) {
    return (
      <Row>
        <TextLink
          role="button"
          variant="caption"
          color="textMuted"
          label={ADD_LABEL}
          aria-label={`${ADD_LABEL}: ${SECTION_NAMES[section]}`}
          onPress={() => {
            onEdit({ reportId, section, correction: null });
          }}
        />
      </Row>
    );
  }
  return (
    <Stack gap="sm" style={styles.list}>
      {corrections.map((correction) => (
        <Card
          key={correction.id}
          variant="inset"
          gap="xs"
          accessibilityHint={`Edits your correction to ${SECTION_NAMES[section]}`}
          onPress={() => {
            onEdit({ reportId, section, correction });
          }}
        >
          <Row justify="space-between">
            <Text variant="overline" color="textMuted">
              Your correction
            </Text>
            <Text variant="captionStrong" color="accent">
              Edit
            </Text>
          </Row>
          <Text>{correction.text}</Text>
        </Card>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ list: { paddingVertical: SPACING.md } });
