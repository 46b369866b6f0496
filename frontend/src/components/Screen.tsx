import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { StatusBar } from 'expo-status-bar';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorToken } from '../design/colors';
import { ThemeScope } from '../design/ThemeScope';
import { SCREEN_GUTTER, SPACING, type SpacingToken } from '../design/tokens';
import { useTheme } from '../design/useTheme';
import { FixedScreenBody, ScrollingScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScreenTitle, type ScreenTitleProps } from './ScreenTitle';
import { Stack } from './Stack';

const BACKGROUND_SCOPES = { background: 'base', inset: 'inset', hero: 'hero' } as const;

interface ScreenProps
  extends ScreenHeaderProps, ScreenTitleProps, Pick<ScreenBodyProps, 'footer' | 'scrollRef'> {
  background?: keyof typeof BACKGROUND_SCOPES;
  /** Full-width content fixed below the header buttons. */
  header?: ReactNode;
  /** Full-width content at the top of the body; the header buttons are drawn over it. */
  hero?: ReactNode;
  /** The color behind the status bar. Defaults to `sky` with `hero`, else to `background`. */
  statusBarColor?: ColorToken;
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
  const {
    isScrollable = true,
    isPadded = true,
    gap = 'lg',
    statusBarColor = hero ? 'sky' : background,
  } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(TabBarLayoutContext)?.height;
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const Body = isScrollable ? ScrollingScreenBody : FixedScreenBody;

  return (
    <ThemeScope name={BACKGROUND_SCOPES[background]}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!isScrollable}
        keyboardVerticalOffset={-bottomInset}
        style={[styles.fill, { backgroundColor: colors[background] }]}
      >
        {statusBarColor === 'hero' && <StatusBar style="light" />}
        <View style={{ height: insets.top, backgroundColor: colors[statusBarColor] }} />
        {!hero && <ScreenHeader {...props} />}
        {header}
        <Body
          backgroundColor={colors[background]}
          bottomInset={bottomInset}
          tabBarHeight={tabBarHeight ?? 0}
          footer={footer}
          scrollRef={scrollRef}
        >
          {hero ? (
            <View style={styles.heroHeader}>
              <ThemeScope name="inset">
                <ScreenHeader {...props} />
              </ThemeScope>
            </View>
          ) : null}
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
  heroHeader: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
});
