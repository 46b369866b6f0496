import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROOT_ICONS } from '../../design/rootIcons';
import { RADIUS } from '../../design/tokens';
import { useTheme } from '../../design/useTheme';
import type { Root } from '../../domain/roots';
import { IconBadge } from '../IconBadge';
import { CANVAS, getLevelScale, ROOT_TIPS } from './geometry';

interface RootTipIconProps {
  root: Root;
  level: number;
  isFocus: boolean;
  /** Points per illustration unit. */
  unitSize: number;
}

export function RootTipIcon({ root, level, isFocus, unitSize }: RootTipIconProps): ReactElement {
  const { colors } = useTheme();
  const size = (isFocus ? 34 : 30) * unitSize;
  const tip = ROOT_TIPS[root];
  const left = (CANVAS.width / 2 + tip.x * getLevelScale(level)) * unitSize - size / 2;
  const top = (CANVAS.heightAboveOrigin + tip.y * getLevelScale(level)) * unitSize - size / 2;

  return (
    <View
      style={[styles.tip, { left, top }, isFocus && { boxShadow: `0 0 0 5px ${colors[root]}38` }]}
    >
      <IconBadge
        icon={ROOT_ICONS[root]}
        size={size}
        color={isFocus ? 'onAccent' : root}
        backgroundColor={isFocus ? root : 'surface'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tip: { position: 'absolute', borderRadius: RADIUS.pill } });
