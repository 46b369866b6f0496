import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '../design/typography';
import { useTheme } from '../design/useTheme';

export interface TextInputBaseProps extends TextInputProps {
  ref?: Ref<TextInput>;
  textVariant?: TextVariant;
}

/** A themed text input without a label or border. The parent draws the focus indicator. */
export function TextInputBase({
  textVariant = 'body',
  style,
  ...inputProps
}: TextInputBaseProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { fontFamily, fontSize, lineHeight } = TEXT_STYLES[textVariant];

  return (
    <TextInput
      cursorColor={colors.accent}
      // Android paints the selection opaque behind the text; iOS also uses this color for the caret.
      selectionColor={Platform.OS === 'android' ? `${colors.accent}55` : colors.accent}
      selectionHandleColor={colors.accent}
      placeholderTextColor={colors.textMuted}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={getMaxFontScale(textVariant)}
      style={[
        styles.input,
        { fontFamily, fontSize, color: colors.text },
        // On iOS, lineHeight moves the text of a single-line input off center.
        inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
