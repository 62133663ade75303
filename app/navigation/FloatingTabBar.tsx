import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useSurfaceStyle } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTENT_WIDTH, RADII, SPACING, TAB_BAR_HEIGHT } from '@/constants/layout';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { findLongestText } from '@/domain/text';
import { useSlidingPill } from '@/hooks/useSlidingPill';

const TAB_ICONS: Record<string, IconName> = {
  Calculator: 'calculate',
  Business: 'storefront',
  Finance: 'account-balance',
  History: 'history',
};

const PILL_HEIGHT = 30;
const PILL_TOP = 7;

/** It takes its own space in the layout, so no screen content is hidden behind it. */
export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const surfaceStyle = useSurfaceStyle();
  const pillStyle = useSlidingPill(state.index, state.routes.length);

  function selectTab(route: Route<string>) {
    // A focused tab's stack listens for this event to return to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== state.routes[state.index]) navigation.navigate(route.name);
  }

  return (
    <View style={[styles.container, { paddingBottom: insets.bottom + SPACING.sm }]}>
      <View
        role="tablist"
        style={[styles.bar, surfaceStyle, { boxShadow: `0 4px 16px ${colors.shadow}` }]}
      >
        <Animated.View style={[styles.pillSlot, pillStyle]}>
          <View style={[styles.pill, { backgroundColor: colors.primaryContainer }]} />
        </Animated.View>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <View style={styles.icon}>
                <Icon
                  name={TAB_ICONS[route.name] ?? 'apps'}
                  color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
                />
              </View>
              <FittedText
                variant="labelSmall"
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                align="center"
                sizingText={findLongestText(state.routeNames)}
                maxFontScale={FIXED_LAYOUT_MAX_FONT_SCALE}
              >
                {route.name}
              </FittedText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
  },
  bar: { height: TAB_BAR_HEIGHT, flexDirection: 'row', borderRadius: RADII.card },
  pillSlot: { top: PILL_TOP, alignItems: 'center' },
  pill: { width: 58, height: PILL_HEIGHT, borderRadius: RADII.full },
  tab: { flex: 1, paddingTop: PILL_TOP, borderRadius: RADII.card },
  icon: { height: PILL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
