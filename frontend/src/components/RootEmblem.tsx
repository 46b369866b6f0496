import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { HeroTheme } from '../design/ThemeScope';
import { RADIUS } from '../design/tokens';
import { useTheme } from '../design/useTheme';
import { ROOTS } from '../domain/roots';
import { RootShape } from './illustration/RootShape';
import { SproutShape } from './illustration/SproutShape';

/** The decorative round illustration of empty states. */
export function RootEmblem({ size }: { size: number }): ReactElement {
  const { colors, isDark } = useTheme();

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-150 -146 300 300">
        <Circle cy={4} r={150} fill={isDark ? colors.hero : colors.sky} />
        <Path d="M-150 18Q0 -20 150 18V154H-150Z" fill={isDark ? colors.surface : colors.hero} />
        <HeroTheme>
          {ROOTS.map((root) => (
            <RootShape key={root} root={root} scale={0.72} />
          ))}
        </HeroTheme>
        <SproutShape scale={1.3} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ circle: { overflow: 'hidden', borderRadius: RADIUS.pill } });
