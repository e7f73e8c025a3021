import { selectEvents, selectLatestEvent } from '../../database/queries/eventQueries';
import { selectGame } from '../../database/queries/gameQueries';
import { writeGameChange } from '../../database/queries/gameWrites';
import { selectHasActivity } from '../../database/queries/periodQueries';
import { selectSegments } from '../../database/queries/segmentQueries';
import type { Game } from '../../domain/game/game';
import {
  chainChange,
  type GameChange,
  type GameTransition,
  type RecordTransition,
} from '../../domain/game/gameChange';
import { getGameTimestamp, setClockReference } from '../../domain/game/gameClock';
import { updateGameDate } from '../../domain/game/gameDate';
import { applySegmentCap } from '../../domain/game/possession';
import { clearPeriodStart, listReducedTapPeriods } from '../../domain/periods/periodStart';
import { readClock } from '../clock';
import type { Stores } from '../stores';
import { runWrite } from './runWrite';

export function loadGame({ database, gameStore }: Stores, gameId: string): Game {
  const { liveGame } = gameStore.getState();
  const game = liveGame?.id === gameId ? liveGame : selectGame(database, gameId);
  if (!game) {
    throw new Error(`No readable game has id ${gameId}`);
  }
  return game;
}

function refreshLatestEvent({ database }: Stores, game: Game): Game {
  return game.latestEvent?.isVoided
    ? { ...game, latestEvent: selectLatestEvent(database, game.id) }
    : game;
}

/** Call once `change` is written. It runs no query unless `change` took a row out of a period. */
function clearEmptiedPeriods({ database }: Stores, previousGame: Game, change: GameChange): Game {
  return listReducedTapPeriods(previousGame, change)
    .filter((period) => !selectHasActivity(database, change.game.id, period))
    .reduce(clearPeriodStart, change.game);
}

/**
 * Applies and writes the 6-hour cap, then `transition`, which can therefore query the capped
 * segment. It also applies the two rules that hold after any transition: a period that a tap
 * started has a row, and the date follows the first period. Call inside a transaction.
 */
export function writeTransition(
  stores: Stores,
  gameId: string,
  transition: GameTransition,
): GameChange {
  const initialGame = loadGame(stores, gameId);
  const reading = readClock(stores);
  const timestamp = getGameTimestamp(initialGame, reading);

  function applyAndWrite(game: Game, getChange: GameTransition): GameChange {
    const change = getChange(game, timestamp);
    if (change.game === game) {
      return change;
    }
    const datedGame = updateGameDate(game, change.game, timestamp, reading);
    const timedChange = { ...change, game: setClockReference(datedGame, timestamp, reading) };
    writeGameChange(stores.database, game, timedChange);
    return { ...timedChange, game: refreshLatestEvent(stores, timedChange.game) };
  }

  const capChange = applyAndWrite(initialGame, applySegmentCap);
  const change = chainChange(capChange, (game) => applyAndWrite(game, transition));
  return chainChange(change, (game) =>
    applyAndWrite(game, () => ({ game: clearEmptiedPeriods(stores, initialGame, change) })),
  );
}

export function publishChange({ gameStore }: Stores, { game, idleClock }: GameChange): void {
  const { liveGame, revision, idleClockNotice } = gameStore.getState();
  if (game === liveGame) {
    return;
  }
  gameStore.setState({
    liveGame: game.state !== 'finished' || game.id === liveGame?.id ? game : liveGame,
    revision: revision + 1,
    idleClockNotice: idleClock ? { ...idleClock, game } : idleClockNotice,
  });
}

/** Runs `writeChanges` in one transaction and publishes after the commit. Returns null on failure. */
export function commitChanges(
  stores: Stores,
  writeChanges: () => GameChange[],
): GameChange[] | null {
  const changes = runWrite(stores, writeChanges);
  changes?.forEach((change) => publishChange(stores, change));
  return changes;
}

/** Commits and publishes one transition of one game. Returns null on failure. */
export function changeGame(
  stores: Stores,
  gameId: string,
  transition: GameTransition,
): GameChange | null {
  return commitChanges(stores, () => [writeTransition(stores, gameId, transition)])?.[0] ?? null;
}

/** Commits and publishes a rule that reads all of the game's rows. Returns null on failure. */
export function changeGameRecord(
  stores: Stores,
  gameId: string,
  transition: RecordTransition,
): GameChange | null {
  const { database } = stores;
  return changeGame(stores, gameId, (game, timestamp) =>
    transition(
      { game, events: selectEvents(database, gameId), segments: selectSegments(database, gameId) },
      timestamp,
    ),
  );
}

export function changeLiveGame(stores: Stores, transition: GameTransition): GameChange | null {
  const { liveGame } = stores.gameStore.getState();
  return liveGame && changeGame(stores, liveGame.id, transition);
}

/** Reruns the screens' queries after a write that produced no GameChange. */
export function invalidateQueries({ gameStore }: Stores): void {
  gameStore.setState(({ revision }) => ({ revision: revision + 1 }));
}
