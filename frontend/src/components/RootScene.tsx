import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { DARK_COLORS, LIGHT_COLORS } from '../design/colors';
import { HeroTheme } from '../design/ThemeScope';
import { RADIUS, SCREEN_GUTTER, SPACING } from '../design/tokens';
import { useTheme } from '../design/useTheme';
import { CANVAS } from './illustration/geometry';
import { RootIllustration, type RootIllustrationProps } from './RootIllustration';

// Lengths are in illustration units.
const SUN_LAYOUT = { skyHeight: 140, sproutScale: 1.4 };
const PLAIN_LAYOUT = { skyHeight: 84, sproutScale: 0.85 };
const SUN_HALO_RADIUS = 120;
const SUN_RADIUS = 80;

const HORIZON_CURVE_HEIGHT = 20;

interface RootSceneProps extends Pick<RootIllustrationProps, 'levels' | 'focusRoot' | 'isGrowing'> {
  /** The height of the drawing, without `children`. */
  height: number;
  /** Draws the sun on the `background` color instead of the `sky` color. */
  hasSun?: boolean;
  hasRoundedBottom?: boolean;
  /** Content on the soil, below the roots. */
  children?: ReactNode;
}

/** The root illustration in sky and soil, as wide as its parent. */
export function RootScene({
  height,
  hasSun = false,
  hasRoundedBottom = false,
  children,
  ...illustrationProps
}: RootSceneProps): ReactElement {
  const { isDark, illustrationColors } = useTheme();
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const windowWidth = useWindowDimensions().width;
  const { skyHeight, sproutScale } = hasSun ? SUN_LAYOUT : PLAIN_LAYOUT;
  const unitSize = Math.min(
    windowWidth / CANVAS.width,
    height / (skyHeight + CANVAS.heightBelowOrigin),
  );
  const horizonTop = height - CANVAS.heightBelowOrigin * unitSize;

  function getSunStyle(radius: number, backgroundColor: string): ViewStyle {
    const size = 2 * radius * unitSize;
    return { top: horizonTop - size / 2, width: size, height: size, backgroundColor };
  }

  return (
    <View
      style={[styles.scene, { backgroundColor: colors.hero }, hasRoundedBottom && styles.rounded]}
    >
      <View style={[styles.drawing, { height }]}>
        <View
          style={[
            styles.sky,
            {
              height: horizonTop + HORIZON_CURVE_HEIGHT - 2,
              backgroundColor: hasSun ? colors.background : colors.sky,
            },
          ]}
        >
          {hasSun && (
            <View style={[styles.sun, getSunStyle(SUN_HALO_RADIUS, illustrationColors.sunHalo)]} />
          )}
          {hasSun && <View style={[styles.sun, getSunStyle(SUN_RADIUS, illustrationColors.sun)]} />}
        </View>
        <View aria-hidden style={[styles.horizon, { top: horizonTop - 1 }]}>
          <Svg
            width="100%"
            height={HORIZON_CURVE_HEIGHT}
            viewBox="0 0 100 20"
            preserveAspectRatio="none"
          >
            <Path d="M0 20V18Q50 -18 100 18V20Z" fill={colors.hero} />
          </Svg>
        </View>
        <HeroTheme>
          <RootIllustration
            width={CANVAS.width * unitSize}
            sproutScale={sproutScale}
            {...illustrationProps}
          />
        </HeroTheme>
      </View>
      {children ? (
        <HeroTheme>
          <View style={styles.content}>{children}</View>
        </HeroTheme>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
  rounded: { borderBottomLeftRadius: RADIUS.sheet, borderBottomRightRadius: RADIUS.sheet },
  drawing: { alignItems: 'center', justifyContent: 'flex-end' },
  sky: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    alignItems: 'center',
    overflow: 'hidden',
  },
  sun: { position: 'absolute', borderRadius: RADIUS.pill },
  horizon: { position: 'absolute', right: 0, left: 0 },
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xl },
});
