import { TabBarLayoutCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bird from 'lucide-react-native/icons/bird';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../design/createStyles';
import { SPACING } from '../design/tokens';
import { Icon } from './Icon';
import { TAB_ROLE } from './tabRole';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS_BY_ROUTE_NAME: Partial<Record<string, LucideIcon>> = {
  Home: House,
  Practice: Footprints,
  Journal: NotebookPen,
  Guide: Bird,
  Insights: ChartSpline,
};

// Five labels fit a 320-point screen up to this scale; iOS adds its large content viewer.
const MAX_LABEL_FONT_SCALE = 1.2;

/** The `tabBar` of the bottom tab navigator. Each route name is its label. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const reportLayout = useContext(TabBarLayoutCallbackContext);

  function selectTab(route: (typeof state.routes)[number], isSelected: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => reportLayout?.(event.nativeEvent.layout)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        const icon = ICONS_BY_ROUTE_NAME[route.name];
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={route.name}
            onPress={() => {
              selectTab(route, isSelected);
            }}
            style={styles.tab}
          >
            {icon && (
              <Icon icon={icon} color={color} size={24} strokeWidth={isSelected ? 2.2 : 1.6} />
            )}
            <Text
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={styles.label}
            >
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  label: { fontSize: 12, lineHeight: 16 },
}));
