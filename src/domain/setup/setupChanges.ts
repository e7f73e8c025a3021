import type { Game, GameFacts, GameSetup } from '../game/game';
import type { GameChange } from '../game/gameChange';
import { pauseClock } from '../game/possession';
import { DEFAULT_SYSTEM_ID, getScoringSystem, isPlayedInSets } from '../sports/scoringSystems';
import { getLabelSystemId } from '../sports/sportLabels';
import { updateCounterSides } from './gameCounters';
import { setScoringSystem } from './gameSetup';
import { listPeriodCounts } from './setupOptions';

/** The number of periods has its own rule, because it renames the periods that were played. */
export type SetupChanges = Partial<Omit<GameSetup, 'regulationPeriodCount' | 'hasScoringOverride'>>;

/** The system is fixed while a game has an event that counts, or an entered score. */
export function canChangeScoringSystem(game: GameFacts): boolean {
  return game.periodCounts.length === 0 && game.enteredResult === null;
}

/** Returns `game` unchanged if the system has no format that includes the periods already played. */
function rescoreGame(game: Game, scoringSystemId: string): Game {
  const rescoredGame = setScoringSystem(game, scoringSystemId);
  if (!isPlayedInSets(rescoredGame)) {
    return rescoredGame;
  }
  const minSetCount = Math.max(rescoredGame.regulationPeriodCount, game.currentPeriod);
  const setCount = listPeriodCounts(rescoredGame).find((count) => count >= minSetCount);
  return setCount === undefined
    ? game
    : { ...rescoredGame, regulationPeriodCount: setCount, shootout: null };
}

/**
 * A new label brings its system while that can change. Otherwise the game keeps its own, which then
 * counts as the user's choice unless it is only the default.
 */
function applyLabel(game: Game): Game {
  const labelSystemId = getLabelSystemId(game.sport);
  if (canChangeScoringSystem(game) && !game.hasScoringOverride && game.competition === null) {
    return rescoreGame(game, labelSystemId);
  }
  const isChosen = game.hasScoringOverride || game.scoringSystemId !== DEFAULT_SYSTEM_ID;
  return { ...game, hasScoringOverride: isChosen && game.scoringSystemId !== labelSystemId };
}

function applyScoringChanges(game: Game, { sport, scoringSystemId }: SetupChanges): Game {
  if (scoringSystemId !== undefined && canChangeScoringSystem(game)) {
    return rescoreGame(game, scoringSystemId);
  }
  return sport === undefined ? game : applyLabel(game);
}

/** If the scoring system changes, the caller must delete the voided events that it does not define. */
export function changeSetup(game: Game, changes: SetupChanges): GameChange {
  const counters = (changes.counters ?? game.counters).map((counter) => ({
    ...counter,
    sides: game.counters.find(({ type }) => type === counter.type)?.sides ?? [],
  }));
  const editedGame = { ...game, ...changes, counters, scoringSystemId: game.scoringSystemId };
  const rescoredGame = applyScoringChanges(editedGame, changes);
  const nextGame = { ...rescoredGame, counters: updateCounterSides(rescoredGame) };
  // A system without possession has no control that could stop a running clock.
  return getScoringSystem(nextGame).hasNoPossession
    ? pauseClock(nextGame, game.updatedAt)
    : { game: nextGame };
}
