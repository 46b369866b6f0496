import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';

import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';

type LetterNoticeCardProps = PropsWithChildren<{
  icon: LucideIcon;
  title: string;
  message: string;
}>;

export function LetterNoticeCard({ icon, title, message, children }: LetterNoticeCardProps) {
  return (
    <Card gap="md">
      <Row>
        <IconBadge icon={icon} />
        <Text variant="heading">{title}</Text>
      </Row>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Card>
  );
}
