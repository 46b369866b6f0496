import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../design/tokens';
import { countCharacters } from '../domain/text';
import { CharacterCount } from './CharacterCount';
import { TextField } from './TextField';

const COUNT_THRESHOLD_RATIO = 0.75;
// Longer text scrolls inside the input, which keeps the caret in view in a sheet above the keyboard.
const MAX_INPUT_HEIGHT = 168;

interface LimitedTextFieldProps extends Omit<ComponentProps<typeof TextField>, 'footer'> {
  value: string;
  limit: number;
  onChangeText: (text: string) => void;
}

/** One line of text that wraps, and shows its character count once value approaches limit. */
export function LimitedTextField({
  limit,
  onChangeText,
  ...fieldProps
}: LimitedTextFieldProps): ReactElement {
  const isNearLimit = countCharacters(fieldProps.value) >= limit * COUNT_THRESHOLD_RATIO;

  return (
    <TextField
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      style={styles.input}
      onChangeText={(text) => {
        onChangeText(text.replace(/[\r\n\t]+/g, ' '));
      }}
      footer={isNearLimit && <CharacterCount text={fieldProps.value} limit={limit} />}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TARGET_SIZE, maxHeight: MAX_INPUT_HEIGHT },
});
