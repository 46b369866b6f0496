import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { TextInputBase } from '../../components/TextInputBase';
import { createStyles } from '../../design/createStyles';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../design/tokens';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps) {
  const styles = useStyles();

  return (
    <Row gap="sm" style={styles.frame}>
      <Icon icon={Search} color="textMuted" size={18} />
      <TextInputBase
        aria-label="Search entries"
        placeholder="Search entries"
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="quiet"
          onPress={() => {
            onChange('');
          }}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { paddingLeft: SPACING.lg, borderRadius: RADIUS.field, backgroundColor: colors.control },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TARGET_SIZE + SPACING.xs },
}));
