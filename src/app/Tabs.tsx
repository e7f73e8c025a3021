import { memo, type ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { TabView } from 'react-native-tab-view';
import { Layer } from '../navigation/Layer';
import { getTopEntry } from '../navigation/navigation';
import { useNavigation, useNavigationState } from '../navigation/NavigationContext';
import { TAB_NAMES, type TabName } from '../navigation/routes';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TeamsScreen } from '../screens/teams/TeamsScreen';
import { FocusContext } from '../state/FocusContext';
import { TabBar } from './TabBar';

// The routes never change, because iOS rebuilds the pager when the page count does.
const ROUTES = TAB_NAMES.map((key) => ({ key }));

const SCENES: Record<TabName, ReactNode> = {
  history: <HistoryScreen />,
  teams: <TeamsScreen />,
  settings: <SettingsScreen />,
};

export const Tabs = memo(function Tabs(): ReactNode {
  const navigation = useNavigation();
  const tab = useNavigationState((state) => state.tab);
  const isUncovered = useNavigationState((state) => getTopEntry(state) === undefined);
  const { width } = useSafeAreaFrame();
  return (
    <Layer isActive={isUncovered}>
      <TabView
        navigationState={{ index: TAB_NAMES.indexOf(tab), routes: ROUTES }}
        onIndexChange={(index) => navigation.selectTab(TAB_NAMES[index] ?? 'history')}
        renderScene={({ route }) => (
          <FocusContext value={isUncovered && route.key === tab}>{SCENES[route.key]}</FocusContext>
        )}
        renderTabBar={() => <TabBar selectedTab={tab} onSelect={navigation.selectTab} />}
        tabBarPosition="bottom"
        initialLayout={{ width }}
        keyboardDismissMode="none"
        animationEnabled={false}
        swipeEnabled={false}
        lazy
      />
    </Layer>
  );
});
