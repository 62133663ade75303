import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppBar, type AppBarProps } from '@/components/ui/AppBar';
import { FIELD_HEIGHT, MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

/** The space kept below the caret for the rest of its field and an error message. */
const FOCUSED_FIELD_CLEARANCE = 48;

type ScreenProps = AppBarProps & {
  /**
   * `scroll` pads and scrolls the content. The others leave both to it; `wide` has no width
   * limit.
   */
  variant?: 'scroll' | 'fixed' | 'wide';
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
};

/** Owns a screen's safe areas, app bar, scrolling and keyboard avoidance. */
export function Screen({
  variant = 'scroll',
  footer,
  scrollRef,
  children,
  ...appBarProps
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // Without a footer, the same space reveals the field or button after the focused one.
  const [footerHeight, setFooterHeight] = useState(FIELD_HEIGHT);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const background = { backgroundColor: colors.background };
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, background, safeArea]}>
      <View style={[styles.column, variant !== 'wide' && styles.limitedWidth]}>
        <AppBar {...appBarProps} />
        {variant === 'scroll' ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
          >
            <View style={styles.content}>{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        {footer && (
          <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, background]}
          >
            {footer}
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%' },
  limitedWidth: { maxWidth: MAX_CONTENT_WIDTH },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
