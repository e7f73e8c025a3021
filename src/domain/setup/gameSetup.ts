import { findCompetitionError, type CompetitionSetup } from '../competitions/gameCompetition';
import type { FieldError } from '../fieldErrors';
import type { GameSetup } from '../game/game';
import { mapSides, SIDES, type BySide } from '../game/sides';
import { DEFAULT_SYSTEM_ID, getScoringSystem } from '../sports/scoringSystems';
import { getLabelSystemId } from '../sports/sportLabels';
import { findNameError, parseSport, parseTeamName } from '../teams/names';
import type { TeamColor } from '../teams/team';
import { createCounters, listShownCounterTypes } from './gameCounters';
import { DEFAULT_PERIOD_COUNT, normalizeSetup } from './setupOptions';

const DEFAULT_COLORS: BySide<TeamColor> = { 1: 'blue', 2: 'orange' };

export function createDefaultSetup(names: BySide<string>): GameSetup {
  return {
    teams: mapSides((side) => ({ name: names[side], color: DEFAULT_COLORS[side] })),
    sport: null,
    scoringSystemId: DEFAULT_SYSTEM_ID,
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
