import { hasOtherEventInPeriod, selectLatestEvent } from '../../database/queries/eventQueries';
import { selectLatestClosedSegment } from '../../database/queries/segmentQueries';
import type { Play } from '../../domain/game/events';
import type { GameChange, GameTransition } from '../../domain/game/gameChange';
import { endPeriod, finishGame } from '../../domain/game/lifecycle';
import { logPlay } from '../../domain/game/recording';
import {
  applySegmentCap,
  givePossession,
  pauseClock,
  resumeClock,
} from '../../domain/game/possession';
import type { Team } from '../../domain/teams/team';
import { formatUndoMessage, undoEvent, type UndoTarget } from '../../domain/game/undo';
import type { Database } from '../../services/Database';
import { playHaptic, showToast } from './feedback';
import { changeLiveGame } from './gameChanges';
import type { Stores } from '../stores';

function hasChangedClock({ segments = [] }: GameChange): boolean {
  return segments.length > 0;
}

export function setSelectedTeam({ gameStore }: Stores, selectedTeam: Team): void {
  gameStore.setState({ selectedTeam });
}

export function recordPlay(stores: Stores, play: Play): void {
  const change = changeLiveGame(stores, (game, timestamp) => logPlay(game, play, timestamp));
  if (!change?.event) {
    return;
  }
  if (play.type === 'goal') {
    playHaptic(stores, 'goal');
  } else {
    playHaptic(stores, hasChangedClock(change) ? 'possession' : 'stat');
  }
}

/** Returns true if `transition` opened or closed a segment and the write succeeded. */
function changeClock(stores: Stores, transition: GameTransition): boolean {
  const change = changeLiveGame(stores, transition);
  const isChanged = change !== null && hasChangedClock(change);
  if (isChanged) {
    playHaptic(stores, 'possession');
  }
  return isChanged;
}

export function setPossession(stores: Stores, team: Team): void {
  if (changeClock(stores, (game, timestamp) => givePossession(game, team, timestamp))) {
    setSelectedTeam(stores, team);
  }
}

export function pausePossession(stores: Stores): void {
  changeClock(stores, pauseClock);
}

export function resumePossession(stores: Stores): void {
  changeClock(stores, resumeClock);
}

export function enforceSegmentCap(stores: Stores): void {
  changeLiveGame(stores, applySegmentCap);
}

function selectUndoTarget(database: Database, gameId: string): UndoTarget | null {
  const event = selectLatestEvent(database, gameId);
  if (!event) {
    return null;
  }
  return {
    event,
    isOnlyEventInPeriod: !hasOtherEventInPeriod(database, gameId, event),
    latestClosedSegment: selectLatestClosedSegment(database, gameId),
  };
}

export function undoLastEvent(stores: Stores): void {
  const change = changeLiveGame(stores, (game, timestamp) => {
    const target = selectUndoTarget(stores.database, game.id);
    return target ? undoEvent(game, target, timestamp) : { game };
  });
  if (change?.event) {
    showToast(stores, { kind: 'undo', message: formatUndoMessage(change.game, change.event) });
    playHaptic(stores, 'undo');
  }
}

export function endLivePeriod(stores: Stores): boolean {
  return changeLiveGame(stores, endPeriod) !== null;
}

export function endLiveGame(stores: Stores): boolean {
  return changeLiveGame(stores, finishGame) !== null;
}
