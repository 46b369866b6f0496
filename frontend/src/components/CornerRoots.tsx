import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { ROOTS, type Root } from '../domain/roots';
import { RootShape } from './illustration/RootShape';

/** Decorative roots in the top right corner of a hero card. Render it as the first child. */
export function CornerRoots({ focusRoot }: { focusRoot?: Root }): ReactElement {
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={128} height={64} viewBox="-165 8 330 165">
        {ROOTS.map((root) => (
          <RootShape key={root} root={root} opacity={root === focusRoot ? 0.95 : 0.45} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
