import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';

import { Icon, Text, Touchable, type IconComponent } from '@/components';
import {
  centeredColumn,
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  fonts,
  radii,
  spacing,
} from '@/theme';

import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconComponent> = {
  Screener: ChartCandlestick,
  Strategies: FlaskConical,
  Alerts: Bell,
  Settings,
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name as keyof TabParamList}
            badge={descriptors[key]?.options.tabBarBadge}
            isSelected={index === state.index}
            onPress={() => {
              // `useScrollToTop` listens to this event.
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  name: keyof TabParamList;
  badge: string | number | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, badge, isSelected, onPress }: TabButtonProps) {
  const styles = useStyles();
  const color = isSelected ? 'selection' : 'textTertiary';
  return (
    <Touchable
      role="tab"
      aria-label={badge ? `${name}, ${badge} unread` : name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.iconPill, isSelected && styles.selectedPill]}>
        <Icon icon={TAB_ICONS[name]} color={color} />
        {badge ? (
          <View style={styles.badge}>
            <Text variant="dataTiny" color="onPrimary" allowFontScaling={false}>
              {badge}
            </Text>
          </View>
        ) : null}
      </View>
      <Text
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.panel },
  tabs: { ...centeredColumn, flexDirection: 'row', paddingHorizontal: spacing.sm },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 6 },
  iconPill: {
    width: 56,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
  selectedPill: { backgroundColor: colors.selectionBackground },
  badge: {
    position: 'absolute',
    top: -3,
    left: 31,
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.selection,
  },
  label: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 16 },
  selectedLabel: { fontFamily: fonts.semibold },
}));
