import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../design/createStyles';
import type { ThemeScopeName } from '../design/themes';
import { ThemeScope } from '../design/ThemeScope';
import { RADIUS, SHADOW, SPACING, type SpacingToken } from '../design/tokens';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Touchable, type TouchableProps } from './Touchable';

type CardVariant = 'surface' | 'paper' | 'inset' | 'hero';

const VARIANT_SCOPES: Record<CardVariant, ThemeScopeName> = {
  surface: 'base',
  paper: 'base',
  inset: 'inset',
  hero: 'hero',
};

interface CardProps extends Pick<TouchableProps, 'aria-label' | 'accessibilityHint' | 'style'> {
  variant?: CardVariant;
  gap?: SpacingToken;
  /** Makes the card one button; its content must then hold no other control. */
  onPress?: () => void;
  hasChevron?: boolean;
  children: ReactNode;
}

export function Card({
  variant = 'surface',
  gap = 'sm',
  onPress,
  hasChevron = false,
  style,
  children,
  ...accessibilityProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], { gap: SPACING[gap] }, style];
  const content = (
    <ThemeScope name={VARIANT_SCOPES[variant]}>
      {hasChevron ? (
        <Row>
          <Stack gap={gap} isFlexible>
            {children}
          </Stack>
          <Icon icon={ChevronRight} color="textMuted" />
        </Row>
      ) : (
        children
      )}
    </ThemeScope>
  );

  if (!onPress) {
    return <View style={cardStyle}>{content}</View>;
  }
  return (
    <Touchable
      onPress={() => {
        onPress();
      }}
      style={cardStyle}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card },
  surface: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  paper: {
    padding: SPACING.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.raised,
  },
  inset: { backgroundColor: colors.control },
  hero: {
    overflow: 'hidden',
    padding: SPACING.xl,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.hero,
  },
}));
