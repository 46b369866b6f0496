import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CONTROL_HEIGHT, SPACING } from '../design/tokens';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

// `value` and `trailing` wrap when the labels would get less than this, scaled by the font size.
const MIN_LABEL_WIDTH = 110;

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'
> {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  /** Draw `icon` on a circle and emphasize `title`. */
  isProminent?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing` that is not destructive. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  isProminent = false,
  trailing,
  onPress,
  isDestructive = false,
  hasChevron = Boolean(onPress) && !trailing && !isDestructive,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const enabledTitleColor = isDestructive ? 'error' : 'text';
  const RowIcon = isProminent ? IconBadge : Icon;
  const content = (
    <>
      {icon && <RowIcon icon={icon} color={isDestructive ? 'error' : 'accent'} />}
      <Row gap="sm" isFlexible isWrapping>
        <Stack gap="none" style={[styles.labels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          <Text
            variant={isProminent ? 'label' : 'body'}
            color={isDisabled ? 'textMuted' : enabledTitleColor}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {value ? <Text color="textMuted">{value}</Text> : null}
        {trailing}
      </Row>
      {hasChevron && <Icon icon={ChevronRight} color="textMuted" />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => {
        onPress();
      }}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  labels: { flexGrow: 1, flexShrink: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: SPACING.md,
  },
});
