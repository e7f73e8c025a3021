import { suggestCompetition } from '../competitions/gameCompetition';
import type { GameListing, GameSetup } from '../game/game';
import type { BySide } from '../game/sides';
import { findSport } from '../sports/sportLabels';
import type { TeamIdentity } from '../teams/team';
import { setScoringSystem } from './gameSetup';
import { normalizeSetup } from './setupOptions';
import { getSportDefaults, listTrackedGames } from './sportDefaults';

export type SetupChoices = Partial<Omit<GameSetup, 'teams' | 'sport' | 'hasScoringOverride'>>;

/** What the user typed and chose in New Game. Everything else follows from it. */
export interface NewGameForm {
  teams: BySide<TeamIdentity>;
  sportText: string;
  choices: SetupChoices;
}

/** A label that comes to name another sport brings that sport's scoring, periods and counters. */
export function changeSportText(form: NewGameForm, sportText: string): NewGameForm {
  const sport = findSport(sportText);
  const choices = { ...form.choices };
  if (sport !== null && sport !== findSport(form.sportText)) {
    delete choices.scoringSystemId;
    delete choices.regulationPeriodCount;
    delete choices.counters;
  }
  return { ...form, sportText, choices };
}

/** Returns the setup that the form shows, with its names as typed. `listings` are newest first. */
export function resolveSetup(
  { teams, sportText, choices }: NewGameForm,
  listings: GameListing[],
): GameSetup {
  const defaults = {
    ...getSportDefaults(sportText, listTrackedGames(listings)),
    teams,
    competition: null,
  };
  const setup = normalizeSetup({
    ...setScoringSystem(defaults, choices.scoringSystemId ?? defaults.scoringSystemId),
    ...choices,
  });
  return choices.competition === undefined
    ? { ...setup, competition: suggestCompetition(setup, listings) }
    : setup;
}
