import { findCompetitionError, type CompetitionSetup } from '../competitions/gameCompetition';
import type { FieldError } from '../fieldErrors';
import type { Game, GameFacts, GameSetup } from '../game/game';
import type { GameChange } from '../game/gameChange';
import { pauseClock } from '../game/possession';
import { mapSides, SIDES, type BySide } from '../game/sides';
import { getScoringSystem, isPlayedInSets } from '../sports/scoringSystems';
import { getLabelSystemId } from '../sports/sportLabels';
import { GOALS } from '../sports/systems/goals';
import { findNameError, parseSport, parseTeamName } from '../teams/names';
import type { TeamColor } from '../teams/team';
import { createCounters, listShownCounterTypes, updateCounterSides } from './gameCounters';
import { DEFAULT_PERIOD_COUNT, listPeriodCounts, normalizeSetup } from './setupOptions';

const DEFAULT_COLORS: BySide<TeamColor> = { 1: 'blue', 2: 'orange' };

export function createDefaultSetup(names: BySide<string>): GameSetup {
  return {
    teams: mapSides((side) => ({ name: names[side], color: DEFAULT_COLORS[side] })),
    sport: null,
    scoringSystemId: GOALS.id,
    hasScoringOverride: false,
    regulationPeriodCount: DEFAULT_PERIOD_COUNT,
    buttonLayout: 'oneTeam',
    isAutomaticPossession: false,
    counters: [],
    competition: null,
  };
}

/** Finds a name that is too long, or a team that plays itself in a competition. */
export function findTeamsError(setup: CompetitionSetup): FieldError | null {
  for (const side of SIDES) {
    const message = findNameError(setup.teams[side].name);
    if (message !== null) {
      return { message, sides: [side] };
    }
  }
  // Without the stored competitions, only the teams can cause an error.
  const message = findCompetitionError(setup, []);
  return message === null ? null : { message, sides: SIDES };
}

/** Sanitizes the names and the sport of a setup as typed. Returns null if one is too long. */
export function parseSetup(form: GameSetup): GameSetup | null {
  const sport = form.sport ?? '';
  if ([form.teams[1].name, form.teams[2].name, sport].some(findNameError)) {
    return null;
  }
  const teams = mapSides((side) => ({
    ...form.teams[side],
    name: parseTeamName(form.teams[side].name, side),
  }));
  const counters = createCounters(listShownCounterTypes(form), form);
  return { ...form, teams, counters, sport: parseSport(sport) };
}

/** The system is fixed while a game has an event that counts, or an entered score. */
export function canChangeScoringSystem(game: GameFacts): boolean {
  return game.periodCounts.length === 0 && game.enteredResult === null;
}

/** Gives `setup` another system, with choices that suit it. A competition has only one system. */
export function setScoringSystem<Setup extends GameSetup>(
  setup: Setup,
  scoringSystemId: string,
): Setup {
  const hasScoringOverride = scoringSystemId !== getLabelSystemId(setup.sport);
  if (scoringSystemId === setup.scoringSystemId) {
    return { ...setup, hasScoringOverride };
  }
  return normalizeSetup({
    ...setup,
    scoringSystemId,
    hasScoringOverride,
    buttonLayout: getScoringSystem({ scoringSystemId }).defaultLayout ?? setup.buttonLayout,
    competition: null,
  });
}

/** The number of periods has its own rule, because it renames the periods that were played. */
export type SetupChanges = Partial<Omit<GameSetup, 'regulationPeriodCount' | 'hasScoringOverride'>>;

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
  const isChosen = game.hasScoringOverride || game.scoringSystemId !== GOALS.id;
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
