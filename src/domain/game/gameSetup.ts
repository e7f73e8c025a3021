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
    regulationPeriodCount: 2,
    buttonLayout: 'oneTeam',
    isAutomaticPossession: false,
  };
}

/** Copies the setup fields of `source` and drops any others. */
export function pickSetup(source: GameSetup): GameSetup {
  const { teams, sport, regulationPeriodCount, buttonLayout, isAutomaticPossession } = source;
  return { teams, sport, regulationPeriodCount, buttonLayout, isAutomaticPossession };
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
  const setup = { ...pickSetup(game), ...changes };
  return { game: { ...game, ...setup }, setup };
}
