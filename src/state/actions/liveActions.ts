import type { EventInput } from '../../domain/game/events';
import type { GameChange, GameTransition } from '../../domain/game/gameChange';
import { endPeriod, finishGame } from '../../domain/game/lifecycle';
import {
  applySegmentCap,
  givePossession,
  pauseClock,
  resumeClock,
} from '../../domain/game/possession';
import { addLiveEvent } from '../../domain/game/recording';
import type { Side } from '../../domain/game/sides';
import { getEventDefinition } from '../../domain/sports/eventDefinitions';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import type { Stores } from '../stores';
import { playHaptic } from './feedback';
import { changeLiveGame } from './gameChanges';

function hasChangedClock({ segments = [] }: GameChange): boolean {
  return segments.length > 0;
}

export function setSelectedSide({ gameStore }: Stores, selectedSide: Side): void {
  gameStore.setState({ selectedSide });
}

export function recordEvent(stores: Stores, input: EventInput): void {
  const change = changeLiveGame(stores, (game, timestamp) => addLiveEvent(game, input, timestamp));
  if (!change?.events?.length) {
    return;
  }
  if (getEventDefinition(getScoringSystem(change.game), input.type).role === 'score') {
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

export function setPossession(stores: Stores, side: Side): void {
  if (changeClock(stores, (game, timestamp) => givePossession(game, side, timestamp))) {
    setSelectedSide(stores, side);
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

export function endLivePeriod(stores: Stores): boolean {
  return changeLiveGame(stores, endPeriod) !== null;
}

export function endLiveGame(stores: Stores): boolean {
  return changeLiveGame(stores, finishGame) !== null;
}
