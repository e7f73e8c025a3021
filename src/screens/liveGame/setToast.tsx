import type { StatEvent } from '../../domain/game/events';
import type { Game } from '../../domain/game/game';
import { getPoints } from '../../domain/game/score';
import { getSetStatus } from '../../domain/game/sets';
import { getOpponent } from '../../domain/game/sides';
import { canEndPeriod } from '../../domain/periods/periods';
import { getEventDefinition } from '../../domain/sports/eventDefinitions';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import { getDistinctName } from '../../domain/teams/names';
import type { Navigation } from '../../navigation/navigation';
import { endLivePeriod } from '../../state/actions/live/liveActions';
import { readMissedSetEnd } from '../../state/queries/readMissedSetEnd';
import type { Stores, Toast } from '../../state/stores';
import { endGameAndOpenSummary } from './endGameAndOpenSummary';
import { MissedSetEndSheet } from './MissedSetEndSheet';

function endSet(stores: Stores, navigation: Navigation, game: Game): void {
  const missedEnd = readMissedSetEnd(stores, game);
  if (missedEnd) {
    navigation.openSheet(<MissedSetEndSheet game={game} missedEnd={missedEnd} />);
  } else {
    endLivePeriod(stores);
  }
}

/** Offers to end the set or the game when `event` is a point after which the set is won. */
export function createSetToast(
  stores: Stores,
  navigation: Navigation,
  game: Game,
  event: StatEvent,
): Toast | null {
  const status = getSetStatus(game);
  if (!status?.isWon || getEventDefinition(getScoringSystem(game), event.type).role !== 'score') {
    return null;
  }
  const { side, decidesMatch } = status;
  const points = getPoints(game, game.currentPeriod);
  const action =
    canEndPeriod(game) && !decidesMatch
      ? { label: 'End set', onPress: () => endSet(stores, navigation, game) }
      : { label: 'End Game', onPress: () => endGameAndOpenSummary(stores, navigation) };
  return {
    kind: 'info',
    message: `${points[side]}–${points[getOpponent(side)]} to ${getDistinctName(game.teams, side)}`,
    action: { ...action, survives: ['clock'] },
  };
}
