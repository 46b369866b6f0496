import type { ReactElement } from 'react';

import { createStyles } from '../design/createStyles';
import { RADIUS, SPACING } from '../design/tokens';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

interface ChoiceChipsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Share the width of the row, which also fits more options on a narrow one. */
  isFlexible?: boolean;
}

/** A wrapping group of single-choice options. */
export function ChoiceChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isFlexible = false,
}: ChoiceChipsProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <Row role="radiogroup" aria-label={label} gap="sm" isWrapping>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              onChange(option.value);
            }}
            style={[
              styles.chip,
              isFlexible && styles.flexibleChip,
              isSelected && styles.selectedChip,
            ]}
          >
            <Text variant="label" color={isSelected ? 'onAccent' : 'text'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.control,
  },
  flexibleChip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  selectedChip: { backgroundColor: colors.accent },
}));
