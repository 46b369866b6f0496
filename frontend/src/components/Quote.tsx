import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '../design/colors';
import { SPACING } from '../design/tokens';
import { useTheme } from '../design/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface QuoteProps extends Pick<TouchableProps, 'accessibilityHint'> {
  /** The quoted text, without quotation marks. */
  text: string;
  color?: ColorToken;
  onPress?: () => void;
}

export function Quote({
  text,
  color = 'accent',
  onPress,
  accessibilityHint,
}: QuoteProps): ReactElement {
  const { colors } = useTheme();
  const quoteStyle = [styles.quote, { borderLeftColor: colors[color] }];
  const content = (
    <Text variant="quote" color="textSecondary" style={styles.text}>{`“${text}”`}</Text>
  );

  if (!onPress) {
    return <View style={quoteStyle}>{content}</View>;
  }
  return (
    <Touchable
      accessibilityHint={accessibilityHint}
      onPress={() => {
        onPress();
      }}
      style={quoteStyle}
    >
      {content}
      <Icon icon={ChevronRight} color="textMuted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  quote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderLeftWidth: 2,
  },
  text: { flex: 1 },
});
