import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_NAMES, type TabName } from '../navigation/routes';
import { Icon } from '../ui/theme/Icon';
import { useContentLayout } from '../ui/layout/layout';
import { Pressable } from '../ui/controls/Pressable';
import { Text } from '../ui/theme/Text';
import { createStylesHook, useColors } from '../ui/theme/theme';
import { RADIUS, SPACING } from '../ui/theme/tokens';

const TABS = {
  history: { label: 'History', icon: History },
  teams: { label: 'Teams', icon: Shield },
  settings: { label: 'Settings', icon: Settings },
};

interface TabBarProps {
  selectedTab: TabName;
  onSelect(tab: TabName): void;
}

export function TabBar({ selectedTab, onSelect }: TabBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { paddingHorizontal } = useContentLayout();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.sm);
  return (
    <View
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      collapsable={false}
      style={[styles.bar, { paddingHorizontal, paddingBottom }]}
    >
      {TAB_NAMES.map((tab) => {
        const { label, icon } = TABS[tab];
        const isSelected = tab === selectedTab;
        const color = isSelected ? colors.text : colors.textMuted;
        return (
          <Pressable
            key={tab}
            role="tab"
            label={label}
            isSelected={isSelected}
            onPress={() => onSelect(tab)}
            style={styles.tab}
            testID={`tab.${tab}`}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon glyph={icon} color={color} />
            </View>
            <Text variant="footnoteStrong" color={color} maxFontSizeMultiplier={1.5}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: SPACING.sm },
  indicator: { paddingHorizontal: 20, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
  selectedIndicator: { backgroundColor: colors.surfaceMuted },
}));
