import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { countCharacters } from '../domain/text';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface CharacterCountProps {
  text: string;
  limit: number;
}

function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

export function CharacterCount({ text, limit }: CharacterCountProps): ReactElement {
  const characterCount = countCharacters(text);
  const isOverLimit = characterCount > limit;
  useAnnouncement(isOverLimit ? `Over the limit of ${formatCount(limit)} characters` : null);

  return (
    <Text
      variant={isOverLimit ? 'captionStrong' : 'caption'}
      color={isOverLimit ? 'error' : 'textMuted'}
      style={styles.count}
    >
      {isOverLimit
        ? `${formatCount(characterCount - limit)} over`
        : `${formatCount(characterCount)} / ${formatCount(limit)}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  count: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
});
