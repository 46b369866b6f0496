import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { SPACING } from '../design/tokens';
import { ScreenFooter } from './ScreenFooter';
import { useOverflow } from './useOverflow';

export interface ScreenBodyProps {
  backgroundColor: string;
  /** The safe area inset that the body pads; 0 above a tab bar. */
  bottomInset: number;
  tabBarHeight: number;
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** Called on each scroll event, with whether the content has left its top position. */
  onScrolledChange: (isScrolled: boolean) => void;
  children: ReactNode;
}

/** A body that scrolls the caret into view above a footer that follows the keyboard. */
export function ScrollingScreenBody({
  backgroundColor,
  bottomInset,
  tabBarHeight,
  footer,
  scrollRef,
  onScrolledChange,
  children,
}: ScreenBodyProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const { isOverflowing, measurementProps } = useOverflow();
  const footerHeightAboveKeyboard = footer ? Math.max(footerHeight - bottomInset, 0) : 0;

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        // A hardware keyboard can scroll only a focusable region.
        tabIndex={0}
        bottomOffset={footerHeightAboveKeyboard + SPACING.xxxl}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onScroll={(event) => {
          onScrolledChange(event.nativeEvent.contentOffset.y > SPACING.sm);
        }}
        {...measurementProps}
        style={styles.fill}
        contentContainerStyle={[
          styles.scrollContent,
          { paddingBottom: (footer ? 0 : bottomInset) + SPACING.lg },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset + tabBarHeight }}
          onLayout={(event) => {
            setFooterHeight(event.nativeEvent.layout.height);
          }}
        >
          <ScreenFooter
            backgroundColor={backgroundColor}
            bottomInset={bottomInset}
            hasDivider={isOverflowing}
          >
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

/** A body for content that scrolls itself, such as a list. */
export function FixedScreenBody({
  backgroundColor,
  bottomInset,
  footer,
  children,
}: ScreenBodyProps): ReactElement {
  return (
    <>
      <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      {footer ? (
        <ScreenFooter backgroundColor={backgroundColor} bottomInset={bottomInset}>
          {footer}
        </ScreenFooter>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, scrollContent: { flexGrow: 1 } });
