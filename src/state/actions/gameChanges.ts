import { selectLatestEvent } from '../../database/queries/eventQueries';
import { selectGame } from '../../database/queries/gameQueries';
import { writeGameChange } from '../../database/queries/gameWrites';
import type { Game } from '../../domain/game/game';
import { chainChange, type GameChange, type GameTransition } from '../../domain/game/gameChange';
import { getGameTimestamp, setClockReference } from '../../domain/game/gameClock';
import { applySegmentCap } from '../../domain/game/possession';
import { readClock } from '../clock';
import type { Stores } from '../stores';
import { runWrite } from './runWrite';

function loadGame({ database, gameStore }: Stores, gameId: string): Game {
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

/**
 * Applies and writes the 6-hour cap, then `transition`, which can therefore query the capped
 * segment. Call inside a transaction.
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
    const timedChange = { ...change, game: setClockReference(change.game, timestamp, reading) };
    writeGameChange(stores.database, timedChange);
    return { ...timedChange, game: refreshLatestEvent(stores, timedChange.game) };
  }

  const capChange = applyAndWrite(initialGame, applySegmentCap);
  return chainChange(capChange, (cappedGame) => applyAndWrite(cappedGame, transition));
}

function publishChange({ gameStore }: Stores, { game, idleClock }: GameChange): void {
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

export function changeLiveGame(stores: Stores, transition: GameTransition): GameChange | null {
  const { liveGame } = stores.gameStore.getState();
  return liveGame && changeGame(stores, liveGame.id, transition);
}

/** Reruns the screens' queries after a write that produced no GameChange. */
export function invalidateQueries({ gameStore }: Stores): void {
  gameStore.setState(({ revision }) => ({ revision: revision + 1 }));
}
