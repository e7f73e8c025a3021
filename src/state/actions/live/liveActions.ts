import type { EventInput } from '../../../domain/game/events';
import type { GameChange, GameTransition } from '../../../domain/game/gameChange';
import { endPeriod, finishGame } from '../../../domain/game/lifecycle';
import {
  applySegmentCap,
  givePossession,
  pauseClock,
  resumeClock,
} from '../../../domain/game/possession';
import { addLiveEvent } from '../../../domain/game/recording';
import type { BySide, Side } from '../../../domain/game/sides';
import { endSetAtWinningPoint } from '../../../domain/periods/missedSetEnd';
import { changeSetup, type SetupChanges } from '../../../domain/setup/setupChanges';
import { getEventDefinition } from '../../../domain/sports/eventDefinitions';
import { getScoringSystem } from '../../../domain/sports/scoringSystems';
import type { HapticPattern } from '../../../services/device';
import { playHaptic } from '../../feedback';
import type { Stores } from '../../stores';
import { changeGameRecord, changeLiveGame } from '../../writes/gameChanges';

function hasChangedClock({ segments = [] }: GameChange): boolean {
  return segments.length > 0;
}

export function setSelectedSide({ gameStore }: Stores, selectedSide: Side): void {
  gameStore.setState(({ liveGame }) => ({
    selectedSide,
    isSelectedDuringPause: liveGame?.state === 'paused',
  }));
}

function selectSideInPossession({ gameStore }: Stores): void {
  const { liveGame, selectedSide, isSelectedDuringPause } = gameStore.getState();
  const side = liveGame?.possessionSide ?? selectedSide;
  if (side !== selectedSide || isSelectedDuringPause) {
    gameStore.setState({ selectedSide: side, isSelectedDuringPause: false });
  }
}

function chooseEventHaptic(change: GameChange, { type }: EventInput): HapticPattern {
  if (getEventDefinition(getScoringSystem(change.game), type).role === 'score') {
    return 'goal';
  }
  return hasChangedClock(change) ? 'possession' : 'stat';
}

// Each tap returns its committed change, or null if the write failed.

export function recordEvent(stores: Stores, input: EventInput): GameChange | null {
  const change = changeLiveGame(stores, (game, timestamp) => addLiveEvent(game, input, timestamp));
  if (change?.events?.length) {
    playHaptic(stores, chooseEventHaptic(change, input));
  }
  return change;
}

function changeClock(stores: Stores, transition: GameTransition): GameChange | null {
  const change = changeLiveGame(stores, transition);
  if (change && hasChangedClock(change)) {
    playHaptic(stores, 'possession');
  }
  return change;
}

/** Also selects `side`, even if it already has possession. */
export function setPossession(stores: Stores, side: Side): GameChange | null {
  const change = changeClock(stores, (game, timestamp) => givePossession(game, side, timestamp));
  if (change) {
    selectSideInPossession(stores);
  }
  return change;
}

export function pausePossession(stores: Stores): GameChange | null {
  return changeClock(stores, pauseClock);
}

export function resumePossession(stores: Stores): GameChange | null {
  const change = changeClock(stores, resumeClock);
  if (change && stores.gameStore.getState().isSelectedDuringPause) {
    stores.gameStore.setState({ isSelectedDuringPause: false });
  } else if (change) {
    selectSideInPossession(stores);
  }
  return change;
}

/** A change of layout also selects the team in possession. */
export function changeLiveSetup(stores: Stores, changes: SetupChanges): boolean {
  const previousLayout = stores.gameStore.getState().liveGame?.buttonLayout;
  const change = changeLiveGame(stores, (game) => changeSetup(game, changes));
  if (change && change.game.buttonLayout !== previousLayout) {
    selectSideInPossession(stores);
  }
  return change !== null;
}

export function enforceSegmentCap(stores: Stores): void {
  changeLiveGame(stores, applySegmentCap);
}

export function endLivePeriod(stores: Stores): boolean {
  return changeLiveGame(stores, endPeriod) !== null;
}

export function endSetWhereWon(stores: Stores, gameId: string): boolean {
  return changeGameRecord(stores, gameId, endSetAtWinningPoint) !== null;
}

/** Without `shootout`, a reopened game keeps the one that it had. */
export function endLiveGame(stores: Stores, shootout?: BySide<number>): boolean {
  const change = changeLiveGame(stores, (game, timestamp) =>
    finishGame(shootout ? { ...game, shootout } : game, timestamp),
  );
  return change !== null;
}
