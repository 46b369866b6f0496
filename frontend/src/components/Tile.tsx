import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

// Two tiles fit side by side on a 320-point screen; larger text makes them wrap.
const MIN_TILE_WIDTH = 130;

interface TileProps {
  icon: LucideIcon;
  title: string;
  message: string;
  onPress: () => void;
}

/** A quiet shortcut. Tiles share the width of a wrapping Row. */
export function Tile({ icon, title, message, onPress }: TileProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <Card
      variant="inset"
      gap="xs"
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Icon icon={icon} color="accent" size={22} />
      <Text variant="label">{title}</Text>
      <Text variant="caption" color="textMuted" numberOfLines={3}>
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexShrink: 1 } });
