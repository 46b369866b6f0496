import { Entrance } from '../../components/Entrance';
import { IconBadge } from '../../components/IconBadge';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ROOT_ICONS } from '../../design/rootIcons';
import { type Root, ROOT_NAMES, ROOTS } from '../../domain/roots';

const ROOT_DESCRIPTIONS: Record<Root, string> = {
  self_direction: 'Choosing, and following through',
  connection: 'The people in your days',
  financial_clarity: 'Knowing where you stand',
  growth_skill: 'What you are learning',
  purpose: 'What feels worth doing',
  body_energy: 'Sleep, food and movement',
};

export function RootList() {
  return (
    <Stack gap="sm">
      {ROOTS.map((root, index) => (
        <Entrance key={root} index={index}>
          <Row accessible>
            <IconBadge icon={ROOT_ICONS[root]} color={root} size={40} />
            <Stack gap="none" isFlexible>
              <Text variant="label">{ROOT_NAMES[root]}</Text>
              <Text variant="caption" color="textMuted">
                {ROOT_DESCRIPTIONS[root]}
              </Text>
            </Stack>
          </Row>
        </Entrance>
      ))}
    </Stack>
  );
}
