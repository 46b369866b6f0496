import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope } from '../design/ThemeScope';
import { SCREEN_GUTTER, SPACING, type SpacingToken } from '../design/tokens';
import { useTheme } from '../design/useTheme';
import { FixedScreenBody, ScrollingScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScreenTitle, type ScreenTitleProps } from './ScreenTitle';
import { ScreenTopBar } from './ScreenTopBar';
import { Stack } from './Stack';

const BACKGROUND_SCOPES = { background: 'base', inset: 'inset', hero: 'hero' } as const;

interface ScreenProps
  extends ScreenHeaderProps, ScreenTitleProps, Pick<ScreenBodyProps, 'footer' | 'scrollRef'> {
  background?: keyof typeof BACKGROUND_SCOPES;
  /** Full-width content fixed below the header buttons. */
  header?: ReactNode;
  /** Full-width content at the top of the body; the header buttons are drawn over it. */
  hero?: ReactNode;
  /** The color that continues `hero` behind the status bar. */
  statusBarColor?: 'sky' | 'background';
  /** Content above the title, such as the offline banner. */
  banner?: ReactNode;
  /** Pass false when `children` hold a list; the body then shrinks above the keyboard. */
  isScrollable?: boolean;
  /** Pass false to remove the padding around `children`. */
  isPadded?: boolean;
  gap?: SpacingToken;
  children?: ReactNode;
}

/** The frame of every screen. Inside a tab navigator, the tab bar pads the bottom inset instead. */
export function Screen(props: ScreenProps): ReactElement {
  const {
    background = 'background',
    header,
    hero,
    banner,
    title,
    footer,
    scrollRef,
    children,
  } = props;
  const { isScrollable = true, isPadded = true, gap = 'lg', statusBarColor = 'sky' } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(TabBarLayoutContext)?.height;
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const [isScrolled, setIsScrolled] = useState(false);
  const Body = isScrollable ? ScrollingScreenBody : FixedScreenBody;

  return (
    <ThemeScope name={BACKGROUND_SCOPES[background]}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!isScrollable}
        keyboardVerticalOffset={-bottomInset}
        style={[styles.fill, { backgroundColor: colors[background] }]}
      >
        <ScreenTopBar
          isFloating={Boolean(hero)}
          isScrolled={isScrollable && isScrolled}
          backgroundColor={colors[hero ? 'background' : background]}
        >
          <ThemeScope name={hero ? 'inset' : BACKGROUND_SCOPES[background]}>
            <ScreenHeader {...props} />
          </ThemeScope>
          {header}
        </ScreenTopBar>
        {hero ? (
          <View style={{ height: insets.top, backgroundColor: colors[statusBarColor] }} />
        ) : null}
        <Body
          backgroundColor={colors[background]}
          bottomInset={bottomInset}
          tabBarHeight={tabBarHeight ?? 0}
          footer={footer}
          scrollRef={scrollRef}
          onScrolledChange={setIsScrolled}
        >
          {hero ? <View style={styles.hero}>{hero}</View> : null}
          {banner || title ? (
            <Stack style={styles.padded}>
              {banner}
              <ScreenTitle {...props} />
            </Stack>
          ) : null}
          <Stack
            gap={gap}
            style={[isScrollable ? styles.growing : styles.fill, isPadded && styles.padded]}
          >
            {children}
          </Stack>
        </Body>
      </KeyboardAvoidingView>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  growing: { flexGrow: 1 },
  padded: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.md },
  hero: { marginBottom: SPACING.sm },
});
