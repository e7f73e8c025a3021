import type { GameListing } from '../game/game';
import { getScore, isResult } from '../game/score';
import { getOpponent, SIDES, type Side } from '../game/sides';
import { getNameKey, isFallbackName, isSameName } from './names';
import type { TeamIdentity } from './team';

export const GAME_RESULTS = ['won', 'drawn', 'lost'] as const;
export type GameResult = (typeof GAME_RESULTS)[number];

export const RESULT_LABELS: Record<GameResult, { word: string; letter: string }> = {
  won: { word: 'Won', letter: 'W' },
  drawn: { word: 'Drawn', letter: 'D' },
  lost: { word: 'Lost', letter: 'L' },
};

/** A finished game from the point of view of one of its teams. */
export interface TeamGame {
  listing: GameListing;
  side: Side;
  goalsFor: number;
  goalsAgainst: number;
  result: GameResult;
}

export interface TeamHistory {
  nameKey: string;
  /** The latest spelling and color. */
  identity: TeamIdentity;
  /** Newest first. */
  games: TeamGame[];
}

interface ResultCounts extends Record<GameResult, number> {
  goalsFor: number;
  goalsAgainst: number;
}

function getResult(goalsFor: number, goalsAgainst: number): GameResult {
  if (goalsFor === goalsAgainst) {
    return 'drawn';
  }
  return goalsFor > goalsAgainst ? 'won' : 'lost';
}

function listTeamGames(listing: GameListing): TeamGame[] {
  const { teams } = listing;
  const score = getScore(listing);
  if (!isResult(listing) || isSameName(teams[1].name, teams[2].name)) {
    return [];
  }
  return SIDES.filter((side) => !isFallbackName(teams[side].name)).map((side) => {
    const goalsFor = score[side];
    const goalsAgainst = score[getOpponent(side)];
    return { listing, side, goalsFor, goalsAgainst, result: getResult(goalsFor, goalsAgainst) };
  });
}

/** Groups `listings`, which are newest first, by team. The team with the most games comes first. */
export function listTeamHistories(listings: GameListing[]): TeamHistory[] {
  const historiesByKey = new Map<string, TeamHistory>();
  for (const game of listings.flatMap(listTeamGames)) {
    const identity = game.listing.teams[game.side];
    const nameKey = getNameKey(identity.name);
    const history = historiesByKey.get(nameKey) ?? { nameKey, identity, games: [] };
    history.games.push(game);
    historiesByKey.set(nameKey, history);
  }
  return Array.from(historiesByKey.values()).sort(
    (first, second) => second.games.length - first.games.length,
  );
}

export function countResults(games: TeamGame[]): ResultCounts {
  const record = { won: 0, drawn: 0, lost: 0, goalsFor: 0, goalsAgainst: 0 };
  for (const game of games) {
    record[game.result] += 1;
    record.goalsFor += game.goalsFor;
    record.goalsAgainst += game.goalsAgainst;
  }
  return record;
}
