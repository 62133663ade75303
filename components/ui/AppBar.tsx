import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { IconButton } from '@/components/ui/IconButton';
import { APP_BAR_HEIGHT, SPACING } from '@/constants/layout';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';

const NAVIGATION_BUTTONS = {
  back: { icon: 'arrow-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

type NavigationButtonProps = { variant: keyof typeof NAVIGATION_BUTTONS };

function NavigationButton({ variant }: NavigationButtonProps) {
  const navigation = useNavigation();
  return <IconButton {...NAVIGATION_BUTTONS[variant]} onPress={() => navigation.goBack()} />;
}

export type AppBarProps = {
  title: string;
  /** A control that takes the place of the title. */
  titleControl?: ReactNode;
  navigationButton?: NavigationButtonProps['variant'];
  actions?: ReactNode;
};

export function AppBar({ title, titleControl, navigationButton, actions }: AppBarProps) {
  return (
    <View style={styles.bar}>
      {navigationButton && <NavigationButton variant={navigationButton} />}
      <View style={[styles.title, !navigationButton && styles.leadingTitle]}>
        {titleControl ?? (
          <FittedText
            role="heading"
            variant={navigationButton ? 'titleMedium' : 'titleLarge'}
            maxFontScale={FIXED_LAYOUT_MAX_FONT_SCALE}
          >
            {title}
          </FittedText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: APP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
  leadingTitle: { paddingLeft: SPACING.md },
});
