import type { GameListing } from '../game/game';
import { getNameKey, isFallbackName, isSameName } from './names';
import { getOpponent, TEAMS, type Team, type TeamIdentity } from './team';

export const GAME_RESULTS = ['won', 'drawn', 'lost'] as const;
export type GameResult = (typeof GAME_RESULTS)[number];

export const RESULT_LABELS: Record<GameResult, { word: string; letter: string }> = {
  won: { word: 'Won', letter: 'W' },
  drawn: { word: 'Drawn', letter: 'D' },
  lost: { word: 'Lost', letter: 'L' },
};

/** A finished game from the point of view of one of its teams. */
export interface SeasonGame {
  listing: GameListing;
  team: Team;
  goalsFor: number;
  goalsAgainst: number;
  result: GameResult;
}

export interface Season {
  nameKey: string;
  /** The latest spelling and color. */
  identity: TeamIdentity;
  /** Newest first. */
  games: SeasonGame[];
}

interface SeasonRecord extends Record<GameResult, number> {
  goalsFor: number;
  goalsAgainst: number;
}

function getResult(goalsFor: number, goalsAgainst: number): GameResult {
  if (goalsFor === goalsAgainst) {
    return 'drawn';
  }
  return goalsFor > goalsAgainst ? 'won' : 'lost';
}

function listSeasonGames(listing: GameListing): SeasonGame[] {
  const { teams, score, state } = listing;
  if (state !== 'finished' || isSameName(teams[1].name, teams[2].name)) {
    return [];
  }
  return TEAMS.filter((team) => !isFallbackName(teams[team].name)).map((team) => {
    const goalsFor = score[team];
    const goalsAgainst = score[getOpponent(team)];
    return { listing, team, goalsFor, goalsAgainst, result: getResult(goalsFor, goalsAgainst) };
  });
}

/** Groups `listings`, which are newest first, by team. The team with the most games comes first. */
export function listSeasons(listings: GameListing[]): Season[] {
  const seasonsByKey = new Map<string, Season>();
  for (const game of listings.flatMap(listSeasonGames)) {
    const identity = game.listing.teams[game.team];
    const nameKey = getNameKey(identity.name);
    const season = seasonsByKey.get(nameKey) ?? { nameKey, identity, games: [] };
    season.games.push(game);
    seasonsByKey.set(nameKey, season);
  }
  return Array.from(seasonsByKey.values()).sort(
    (first, second) => second.games.length - first.games.length,
  );
}

export function calculateSeasonRecord(games: SeasonGame[]): SeasonRecord {
  const record = { won: 0, drawn: 0, lost: 0, goalsFor: 0, goalsAgainst: 0 };
  for (const game of games) {
    record[game.result] += 1;
    record.goalsFor += game.goalsFor;
    record.goalsAgainst += game.goalsAgainst;
  }
  return record;
}
