import { Stack } from '../../components/Stack';
import { ROOT_ICONS } from '../../design/rootIcons';
import { ROOT_NAMES, type RootLevels, ROOTS } from '../../domain/roots';
import { LevelRow } from './LevelRow';

/** The level of each root at one time. */
export function RootLevelList({ levels }: { levels: RootLevels }) {
  return (
    <Stack role="list" gap="none">
      {ROOTS.map((root) => (
        <LevelRow
          key={root}
          root={root}
          level={levels[root]}
          title={ROOT_NAMES[root]}
          icon={ROOT_ICONS[root]}
        />
      ))}
    </Stack>
  );
}
