import type { GameListing, GameSetup } from '../game/game';
import { SIDES } from '../game/sides';
import { memoize } from '../memoize';
import { getScoringSystem } from '../sports/scoringSystems';
import { getNameKey, isFallbackName, isolateName, isSameName, sanitizeName } from '../teams/names';
import { getRecordSystemId, isSameSport, type SportSetup } from '../teams/recordSport';
import type { Competition } from './competition';

/** What decides whether a game can be in a competition. The names can be as typed. */
export type CompetitionSetup = SportSetup & Pick<GameSetup, 'teams' | 'competition'>;

export function hasSameScoring(competition: Competition, setup: SportSetup): boolean {
  return competition.scoringSystemId === getRecordSystemId(setup);
}

/** Two blank names are not one team, because they become "Team 1" and "Team 2". */
export function isTeamPlayingItself({ teams }: Pick<GameSetup, 'teams'>): boolean {
  const name = sanitizeName(teams[1].name);
  return name !== '' && isSameName(name, sanitizeName(teams[2].name));
}

/** Returns the message to show beside the competition field, or null when `setup` is valid. */
export function findCompetitionError(
  setup: CompetitionSetup,
  competitions: Competition[],
): string | null {
  const { competition: name } = setup;
  if (name === null) {
    return null;
  }
  if (isTeamPlayingItself(setup)) {
    return 'A team can’t play itself in a competition.';
  }
  const competition = competitions.find((candidate) => isSameName(candidate.name, name));
  if (competition && !hasSameScoring(competition, setup)) {
    const gameSystem = getScoringSystem({ scoringSystemId: getRecordSystemId(setup) });
    return `${isolateName(competition.name)} uses ${getScoringSystem(competition).name} scoring, and this game uses ${gameSystem.name}. Choose another competition, or none.`;
  }
  return null;
}

/**
 * Returns the competition that New Game prefills: the latest one of the sport in which both teams
 * already play. `listings` are newest first.
 */
export function suggestCompetition(
  setup: Omit<CompetitionSetup, 'competition'>,
  listings: GameListing[],
): string | null {
  const names = SIDES.map((side) => sanitizeName(setup.teams[side].name));
  if (names.some(isFallbackName) || isTeamPlayingItself(setup)) {
    return null;
  }
  const getKey = memoize(getNameKey);
  const games = listings.filter((game) => game.competition !== null && isSameSport(game, setup));
  const [team1Competitions = [], team2Competitions = []] = names.map((name) =>
    games
      .filter(({ teams }) => SIDES.some((side) => getKey(teams[side].name) === getKey(name)))
      .map(({ competition }) => competition),
  );
  return team1Competitions.find((name) => team2Competitions.includes(name)) ?? null;
}
