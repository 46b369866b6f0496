import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../design/createStyles';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../design/tokens';
import { FieldError } from './FieldError';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { TextInputBase, type TextInputBaseProps } from './TextInputBase';

interface TextFieldProps extends Omit<TextInputBaseProps, 'textVariant'> {
  label: string;
  /** Keep `label` as the accessible name only, where a heading already names the field. */
  isLabelHidden?: boolean;
  /** `reading` is a multiline serif editor. */
  variant?: 'standard' | 'reading';
  hint?: string;
  error?: string | null;
  /** A row inside the border, below the text. */
  footer?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  variant = 'standard',
  hint,
  error,
  footer,
  multiline = variant === 'reading',
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isReading = variant === 'reading';

  return (
    <Stack gap="sm">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View
        collapsable={false}
        style={[
          styles.frame,
          isReading && styles.readingFrame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <TextInputBase
          aria-label={label}
          accessibilityHint={error ?? hint}
          textVariant={isReading ? 'reading' : 'body'}
          multiline={multiline}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            multiline && styles.multilineInput,
            isReading && styles.readingInput,
            style,
          ]}
          {...inputProps}
        />
        {footer ? (
          <Row justify="space-between" gap="sm" isWrapping style={styles.footer}>
            {footer}
          </Row>
        ) : null}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  readingFrame: { borderRadius: RADIUS.card },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accent}2E` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.field,
  },
  multilineInput: { minHeight: 96 },
  readingInput: { minHeight: 220, paddingTop: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
