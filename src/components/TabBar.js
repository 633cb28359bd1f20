import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, RADII, SIZES, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICON_BY_ROUTE_NAME = {
  Groups: 'account-group',
  Schedule: 'calendar-month',
  Notifications: 'bell',
  Settings: 'cog',
  Sessions: 'calendar-month',
  Members: 'account-group',
  Venues: 'map-marker',
};

function Tab({ name, options, isSelected, onPress }) {
  const { tabBarBadge: badge, tabBarAccessibilityLabel = name } = options;
  const styles = useStyles();
  const color = isSelected ? 'text' : 'textMuted';
  const icon = ICON_BY_ROUTE_NAME[name];
  return (
    <Touchable
      role="tab"
      aria-label={tabBarAccessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
      <Text variant="pill" color={color} maxFontSizeMultiplier={1.5} numberOfLines={1} adjustsFontSizeToFit>
        {name}
      </Text>
      {badge && (
        <View style={styles.badge}>
          <Text variant="pill" color="onPrimary" align="center" allowFontScaling={false}>
            {badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

/**
 * Reads each screen's `tabBarBadge` and `tabBarAccessibilityLabel` options.
 * `action` is an optional button that is docked after the tabs.
 */
export function TabBar({ state, descriptors, navigation, insets, action }) {
  const styles = useStyles();
  const tabWidthPercent = 100 / state.routes.length;
  const indicatorPosition = `${state.index * tabWidthPercent}%`;
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withTiming(indicatorPosition, { duration: ANIMATION_DURATION_MS }),
  }));

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name}
            options={descriptors[route.key].options}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
        <Animated.View style={[styles.indicatorSlot, { width: `${tabWidthPercent}%` }, indicatorStyle]}>
          <View style={styles.indicator} />
        </Animated.View>
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  action: {
    justifyContent: 'center',
    paddingTop: SPACING.xs,
    paddingLeft: SPACING.xxs,
    paddingRight: SPACING.sm,
  },
  tab: { flex: 1, minHeight: SIZES.control, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  badge: {
    position: 'absolute',
    top: SPACING.xxs,
    left: '55%',
    minWidth: 18,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: 1,
    borderRadius: RADII.round,
    backgroundColor: colors.primary,
  },
  indicatorSlot: { position: 'absolute', top: 0, alignItems: 'center' },
  indicator: { width: 24, height: 3, borderRadius: RADII.round, backgroundColor: colors.primaryText },
}));
