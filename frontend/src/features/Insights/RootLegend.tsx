import { StyleSheet, View } from 'react-native';

import { RootChip } from '../../components/RootChip';
import { SPACING } from '../../design/tokens';
import { type Root, ROOT_NAMES, ROOT_SHORT_NAMES, ROOTS } from '../../domain/roots';

interface RootLegendProps {
  highlightedRoot: Root;
  onSelect: (root: Root) => void;
}

export function RootLegend({ highlightedRoot, onSelect }: RootLegendProps) {
  return (
    <View role="radiogroup" aria-label="Highlighted root" style={styles.row}>
      {ROOTS.map((root) => (
        <RootChip
          key={root}
          root={root}
          label={ROOT_SHORT_NAMES[root]}
          role="radio"
          aria-label={ROOT_NAMES[root]}
          aria-checked={root === highlightedRoot}
          isSelected={root === highlightedRoot}
          onPress={() => {
            onSelect(root);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the first two chips share a row on a 320-point screen.
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginRight: -SPACING.sm },
});
