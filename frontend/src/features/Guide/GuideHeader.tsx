import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { WrenAvatar } from '../../components/WrenAvatar';
import { createStyles } from '../../design/createStyles';
import { SCREEN_GUTTER, SPACING } from '../../design/tokens';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { MAX_FIXED_TEXT_SCALE } from './fixedTextScale';

export function GuideHeader() {
  const styles = useStyles();
  const navigation = useAppNavigation();

  return (
    <Row style={styles.header}>
      <WrenAvatar />
      <Stack gap="none" isFlexible>
        <Text variant="heading" role="heading" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
          Wren
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
          Your AI guide, not a person or a therapist
        </Text>
      </Stack>
      <IconButton
        icon={LifeBuoy}
        label="Get support"
        onPress={() => {
          navigation.navigate('Support');
        }}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
