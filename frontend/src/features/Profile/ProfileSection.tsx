import type { PropsWithChildren } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

export function ProfileSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Stack gap="sm">
      <Text variant="overline" color="textMuted" role="heading">
        {title}
      </Text>
      <ListGroup>{children}</ListGroup>
    </Stack>
  );
}
