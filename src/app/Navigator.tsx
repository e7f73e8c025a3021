import { memo, useCallback, useState, type ReactNode } from 'react';
import { ToastOverlay } from '../components/Toast';
import { DoubleTapGuard, runGuardedPress } from '../navigation/DoubleTapGuard';
import { Layer } from '../navigation/Layer';
import { createNavigation, getTopEntry, hasOpenSheet } from '../navigation/navigation';
import { NavigationContext, useNavigationState } from '../navigation/NavigationContext';
import type { Route } from '../navigation/routes';
import { SheetHost } from '../navigation/SheetHost';
import { StackScreen } from '../navigation/StackScreen';
import { CompetitionScreen } from '../screens/competition/CompetitionScreen';
import { CompetitionGamesScreen } from '../screens/competitionGames/CompetitionGamesScreen';
import { EditGameScreen } from '../screens/editGame/EditGameScreen';
import { HowToTrackScreen } from '../screens/howToTrack/HowToTrackScreen';
import { LiveGameScreen } from '../screens/liveGame/LiveGameScreen';
import { NewGameScreen } from '../screens/newGame/NewGameScreen';
import { PlayerScreen } from '../screens/player/PlayerScreen';
import { ResultScreen } from '../screens/result/ResultScreen';
import { RosterScreen } from '../screens/roster/RosterScreen';
import { SummaryScreen } from '../screens/summary/SummaryScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import { PressDispatcherContext, type PressDispatcher } from '../ui/controls/Pressable';
import { useTransitionEnd } from '../ui/theme/motion';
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
      return <TeamScreen initialNameKey={route.nameKey} competitionName={route.competitionName} />;
    case 'roster':
      return <RosterScreen teamName={route.teamName} />;
    case 'player':
      return <PlayerScreen playerId={route.playerId} initialFilter={route.filter} />;
    case 'competition':
      return <CompetitionScreen initialName={route.competitionName} />;
    case 'competitionGames':
      return <CompetitionGamesScreen competitionName={route.competitionName} />;
    case 'result':
      return <ResultScreen gameId={route.gameId} competitionName={route.competitionName} />;
    case 'howToTrack':
      return <HowToTrackScreen />;
  }
});

/** Returns true from the end of Live Game's slide in until the start of its slide out. */
function useIsCoveredByLiveGame(): boolean {
  const hasLiveGame = useNavigationState(
    (state) =>
      getTopEntry(state) !== undefined &&
      state.stack.some(({ route, status }) => route.name === 'liveGame' && status !== 'closing'),
  );
  const [isCovered, setIsCovered] = useState(hasLiveGame);
  useTransitionEnd(hasLiveGame, () => setIsCovered(true));
  if (isCovered && !hasLiveGame) {
    setIsCovered(false);
  }
  return isCovered;
}

function Screens(): ReactNode {
  const stack = useNavigationState((state) => state.stack);
  const isUnderSheet = useNavigationState(hasOpenSheet);
  const isCoveredByLiveGame = useIsCoveredByLiveGame();
  return (
    <Layer isActive={!isUnderSheet}>
      {/* Unmounted during play, so that neither a tap nor a relaunch reads the history. */}
      {!isCoveredByLiveGame && <Tabs />}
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
  const dispatchPress = useCallback<PressDispatcher>(
    (point, handlePress) => runGuardedPress(navigation, point, handlePress),
    [navigation],
  );
  return (
    <NavigationContext value={navigation}>
      <PressDispatcherContext value={dispatchPress}>
        <Screens />
        <SheetHost toastOverlay={<ToastOverlay />} />
      </PressDispatcherContext>
      <DoubleTapGuard />
      <AppEffects />
    </NavigationContext>
  );
}
