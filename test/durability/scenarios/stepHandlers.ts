import { selectCompetitions } from '../../../src/database/queries/competitionQueries';
import { selectGameIds } from '../../../src/database/queries/gameQueries';
import { findCompetitionError } from '../../../src/domain/competitions/gameCompetition';
import { getScoringSystem } from '../../../src/domain/sports/scoringSystems';
import { readRecord } from '../../support/storeSteps';

// A table of steps maps each name to its relative frequency and its handler. A handler takes the
// stores and a step, and calls an action only with what the action's screen could pass.

export function pickItem(items, index) {
  return items[index % items.length];
}

export function pickEventInput(game, { side, itemIndex }) {
  return {
    side,
    type: pickItem([...getScoringSystem(game).events, ...game.counters], itemIndex).type,
  };
}

export function hasValidCompetition({ database }, setup) {
  return findCompetitionError(setup, selectCompetitions(database)) === null;
}

/** Returns a handler that picks any stored game, and skips one that does not pass `isCandidate`. */
export function createGameHandler(changeGame, isCandidate = (game) => !game.enteredResult) {
  return (stores, step) => {
    const gameId = pickItem(selectGameIds(stores.database), step.gameIndex);
    const record = gameId && readRecord(stores, gameId);
    if (record && isCandidate(record.game)) {
      changeGame(stores, record.game, step, record);
    }
  };
}

/** Applies `createGameHandler` to each handler of a table. */
export function createGameSteps(steps) {
  return Object.fromEntries(
    Object.entries(steps).map(([name, [weight, handler]]) => [
      name,
      [weight, createGameHandler(handler)],
    ]),
  );
}
