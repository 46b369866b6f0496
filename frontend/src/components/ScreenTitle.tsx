import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../design/tokens';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export interface ScreenTitleProps {
  overline?: string;
  title?: string;
  titleVariant?: 'display' | 'title';
  titleTrailing?: ReactNode;
}

export function ScreenTitle({
  overline,
  title,
  titleVariant = 'display',
  titleTrailing,
}: ScreenTitleProps): ReactElement | null {
  if (!title) {
    return null;
  }
  return (
    <Row style={styles.row}>
      <Stack gap="xs" isFlexible>
        {overline ? (
          <Text variant="overline" color="accent">
            {overline}
          </Text>
        ) : null}
        <Text variant={titleVariant} role="heading">
          {title}
        </Text>
      </Stack>
      {titleTrailing}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TARGET_SIZE } });
