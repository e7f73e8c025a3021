import { GOALS } from '../sports/systems/goals';
import { findNameError, parseSport, parseTeamName } from '../teams/names';
import type { TeamColor } from '../teams/team';
import type { Game, GameSetup } from './game';
import type { GameChange } from './gameChange';
import { mapSides, type BySide } from './sides';

const DEFAULT_COLORS: BySide<TeamColor> = { 1: 'blue', 2: 'orange' };

export const SPORT_PRESETS = [
  { sport: 'Soccer', regulationPeriodCount: 2 },
  { sport: 'Ice hockey', regulationPeriodCount: 3 },
  { sport: 'Lacrosse', regulationPeriodCount: 4 },
  { sport: 'Handball', regulationPeriodCount: 2 },
  { sport: 'Field hockey', regulationPeriodCount: 4 },
  { sport: 'Futsal', regulationPeriodCount: 2 },
  { sport: 'Water polo', regulationPeriodCount: 4 },
  { sport: 'Netball', regulationPeriodCount: 4 },
  { sport: 'Floorball', regulationPeriodCount: 3 },
] as const;

export function createDefaultSetup(names: BySide<string>): GameSetup {
  return {
    teams: mapSides((side) => ({ name: names[side], color: DEFAULT_COLORS[side] })),
    sport: null,
    scoringSystemId: GOALS.id,
    hasScoringOverride: false,
    regulationPeriodCount: 2,
    buttonLayout: 'oneTeam',
    isAutomaticPossession: false,
    counters: [],
    competition: null,
  };
}

/** Copies the setup fields of `source` and drops any others. */
export function pickSetup(source: GameSetup): GameSetup {
  return {
    teams: source.teams,
    sport: source.sport,
    scoringSystemId: source.scoringSystemId,
    hasScoringOverride: source.hasScoringOverride,
    regulationPeriodCount: source.regulationPeriodCount,
    buttonLayout: source.buttonLayout,
    isAutomaticPossession: source.isAutomaticPossession,
    counters: source.counters,
    competition: source.competition,
  };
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
  return { ...form, teams, sport: parseSport(sport) };
}

/** The number of periods is fixed once a game exists. */
export type SetupChanges = Partial<Omit<GameSetup, 'regulationPeriodCount'>>;

export function changeSetup(game: Game, changes: SetupChanges): GameChange {
  return { game: { ...game, ...changes } };
}
