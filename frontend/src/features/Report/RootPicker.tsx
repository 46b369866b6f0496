import { IconBadge } from '../../components/IconBadge';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { ROOT_ICONS } from '../../design/rootIcons';
import { type Root, ROOT_NAMES, ROOTS } from '../../domain/roots';

interface RootPickerProps {
  selectedRoot: Root;
  onSelect: (root: Root) => void;
}

/** One row of icons. The content below it names selectedRoot. */
export function RootPicker({ selectedRoot, onSelect }: RootPickerProps) {
  return (
    <Row role="radiogroup" aria-label="Root" gap="none" justify="space-between">
      {ROOTS.map((root) => {
        const isSelected = root === selectedRoot;
        return (
          <Touchable
            key={root}
            role="radio"
            aria-label={ROOT_NAMES[root]}
            aria-checked={isSelected}
            onPress={() => {
              onSelect(root);
            }}
          >
            <IconBadge
              icon={ROOT_ICONS[root]}
              color={isSelected ? 'onAccent' : root}
              backgroundColor={isSelected ? root : 'control'}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}
