import type { ReactElement } from 'react';

import { createStyles } from '../design/createStyles';
import { RADIUS, SPACING } from '../design/tokens';
import { CheckMark } from './CheckMark';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioRowProps {
  label: string;
  subtitle?: string;
  value?: string;
  /** `card` draws its own border; `row` belongs in a `ListGroup`. */
  variant?: 'row' | 'card';
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({
  label,
  subtitle,
  value,
  variant = 'row',
  isSelected,
  onSelect,
}: RadioRowProps): ReactElement {
  const styles = useStyles();
  const isCard = variant === 'card';

  return (
    <Touchable
      role="radio"
      aria-label={[label, subtitle, value].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => {
        onSelect();
      }}
      style={[styles.row, isCard && styles.card, isCard && isSelected && styles.selectedCard]}
    >
      <CheckMark isChecked={isSelected} />
      <Row gap="xs" isFlexible isWrapping>
        <Stack gap="none" style={styles.labels}>
          <Text variant={isCard ? 'label' : 'body'}>{label}</Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {value ? <Text variant="heading">{value}</Text> : null}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The value wraps below the labels when they would get less than flexBasis.
  labels: { flexGrow: 1, flexBasis: 120 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
}));
