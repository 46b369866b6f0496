import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '../design/colors';
import { RADIUS } from '../design/tokens';
import { useTheme } from '../design/useTheme';
import { Icon } from './Icon';

interface IconBadgeProps {
  icon: LucideIcon;
  color?: ColorToken;
  backgroundColor?: ColorToken;
  size?: number;
}

/** A decorative icon on a filled circle. */
export function IconBadge({
  icon,
  color = 'accent',
  backgroundColor = 'control',
  size = 44,
}: IconBadgeProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[backgroundColor] },
      ]}
    >
      <Icon icon={icon} color={color} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
