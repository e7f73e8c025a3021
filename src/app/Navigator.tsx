import { memo, useState, type ReactNode } from 'react';
import { DoubleTapGuard } from '../navigation/DoubleTapGuard';
import { Layer } from '../navigation/Layer';
import { createNavigation, hasOpenSheet } from '../navigation/navigation';
import { NavigationContext, useNavigationState } from '../navigation/NavigationContext';
import type { Route } from '../navigation/routes';
import { StackScreen } from '../navigation/StackScreen';
import { EditGameScreen } from '../screens/editGame/EditGameScreen';
import { HowToTrackScreen } from '../screens/howToTrack/HowToTrackScreen';
import { LiveGameScreen } from '../screens/liveGame/LiveGameScreen';
import { NewGameScreen } from '../screens/newGame/NewGameScreen';
import { SummaryScreen } from '../screens/summary/SummaryScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import { SheetHost } from '../ui/SheetHost';
import { AppEffects } from './AppEffects';
import { Tabs } from './Tabs';

const RouteScreen = memo(function RouteScreen({ route }: { route: Route }): ReactNode {
  switch (route.name) {
    case 'newGame':
      return <NewGameScreen />;
    case 'liveGame':
      return <LiveGameScreen />;
    case 'summary':
      return <SummaryScreen gameId={route.gameId} initialPeriod={route.initialPeriod ?? null} />;
    case 'editGame':
      return <EditGameScreen gameId={route.gameId} />;
    case 'team':
      return <TeamScreen initialNameKey={route.nameKey} />;
    case 'howToTrack':
      return <HowToTrackScreen />;
  }
});

function Screens(): ReactNode {
  const stack = useNavigationState((state) => state.stack);
  const isUnderSheet = useNavigationState(hasOpenSheet);
  return (
    <Layer isActive={!isUnderSheet}>
      <Tabs />
      {stack.map((entry) => (
        <StackScreen key={entry.key} entry={entry}>
          <RouteScreen route={entry.route} />
        </StackScreen>
      ))}
    </Layer>
  );
}

export function Navigator({ initialRoutes }: { initialRoutes: Route[] }): ReactNode {
  const [navigation] = useState(() => createNavigation(initialRoutes));
  return (
    <NavigationContext value={navigation}>
      <Screens />
      <SheetHost />
      <DoubleTapGuard />
      <AppEffects />
    </NavigationContext>
  );
}
