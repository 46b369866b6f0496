import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextInputBase } from '../../components/TextInputBase';
import { createStyles } from '../../design/createStyles';
import { RADIUS } from '../../design/tokens';
import { CODE_LENGTH } from '../../domain/signIn';

const LABEL = '6-digit code';
const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

interface CodeFieldProps {
  code: string;
  error: string | null;
  onChangeText: (text: string) => void;
}

/** One input drawn as a cell per digit, so that paste, autofill and screen readers see one field. */
export function CodeField({ code, error, onChangeText }: CodeFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Stack gap="sm">
      <Text variant="label">{LABEL}</Text>
      <View>
        <Row gap="sm" align="stretch" aria-hidden>
          {DIGIT_INDEXES.map((index) => (
            <View
              key={index}
              style={[
                styles.cell,
                error !== null && styles.invalidCell,
                isFocused && index === code.length && styles.activeCell,
              ]}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInputBase
          aria-label={LABEL}
          accessibilityHint={error ?? 'Signs you in after the sixth digit'}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          value={code}
          onChangeText={onChangeText}
          onFocus={() => {
            setIsFocused(true);
          }}
          onBlur={() => {
            setIsFocused(false);
          }}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error && <FieldError message={error} />}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  activeCell: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accent}2E` },
  invalidCell: { borderColor: colors.error },
  // iOS sends no touches to a view with an opacity of 0.01 or less. The tiny text keeps the caret
  // at the end wherever the member taps.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
}));
