import type { ReactElement, ReactNode } from 'react';

import { Row } from './Row';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A short status such as "1 of 2". */
  detail?: string;
  action?: ReactNode;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      ) : null}
      {action}
    </Row>
  );
}
