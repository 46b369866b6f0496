import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Svg } from 'react-native-svg';

import { getLevelName, ROOT_NAMES, ROOTS, type Root, type RootLevels } from '../domain/roots';
import { CANVAS, formatViewBox, getLevelScale } from './illustration/geometry';
import { GrowingRoot } from './illustration/GrowingRoot';
import { RootShape } from './illustration/RootShape';
import { RootTipIcon } from './illustration/RootTipIcon';
import { SproutShape } from './illustration/SproutShape';

const DIMMED_OPACITY = 0.55;

export interface RootIllustrationProps {
  width: number;
  /** Scales each root to its level and adds its icon at the tip. */
  levels?: RootLevels;
  /** Dims every other root. */
  focusRoot?: Root;
  /** Animates the roots from the stem to full size. */
  isGrowing?: boolean;
  sproutScale?: number;
}

function describeLevels(levels: RootLevels): string {
  return ROOTS.map((root) => `${ROOT_NAMES[root]}: ${getLevelName(levels[root])}`).join('. ');
}

/** The sprout and its six roots. It is decorative unless `levels` is given. */
export function RootIllustration({
  width,
  levels,
  focusRoot,
  isGrowing = false,
  sproutScale = 1.2,
}: RootIllustrationProps): ReactElement {
  const unitSize = width / CANVAS.width;
  const canvasHeight = CANVAS.heightAboveOrigin + CANVAS.heightBelowOrigin;
  const accessibilityProps: ViewProps = levels
    ? { accessible: true, role: 'img', 'aria-label': describeLevels(levels) }
    : { 'aria-hidden': true };

  return (
    <View style={{ width, height: canvasHeight * unitSize }} {...accessibilityProps}>
      {isGrowing && ROOTS.map((root) => <GrowingRoot key={root} root={root} unitSize={unitSize} />)}
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width={width}
          height={canvasHeight * unitSize}
          viewBox={formatViewBox(
            -CANVAS.width / 2,
            -CANVAS.heightAboveOrigin,
            CANVAS.width,
            canvasHeight,
          )}
        >
          {!isGrowing &&
            ROOTS.map((root) => (
              <RootShape
                key={root}
                root={root}
                scale={levels ? getLevelScale(levels[root]) : 1}
                opacity={focusRoot && focusRoot !== root ? DIMMED_OPACITY : 1}
              />
            ))}
          <SproutShape scale={sproutScale} />
        </Svg>
      </View>
      {levels &&
        ROOTS.map((root) => (
          <RootTipIcon
            key={root}
            root={root}
            level={levels[root]}
            isFocus={root === focusRoot}
            unitSize={unitSize}
          />
        ))}
    </View>
  );
}
