import type { ReactElement } from 'react';

import { Row } from './Row';
import { TextLink } from './TextLink';

/** The action under every AI-written text. */
export function ReportThisLink({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Row>
      <TextLink
        role="button"
        variant="caption"
        color="textMuted"
        label="Report this"
        onPress={onPress}
      />
    </Row>
  );
}
