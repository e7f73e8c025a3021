import type { GameListing } from '../game/game';
import { getLeader, getScore, getWinner, isResult } from '../game/score';
import { getOpponent, SIDES, type Side } from '../game/sides';
import { memoize } from '../memoize';
import { getNameKey, isFallbackName } from './names';
import { getRecordSport, type RecordSport } from './recordSport';
import type { TeamIdentity } from './team';

export const GAME_RESULTS = ['won', 'drawn', 'lost'] as const;
export type GameResult = (typeof GAME_RESULTS)[number];

export const RESULT_LABELS: Record<GameResult, { word: string; letter: string }> = {
  won: { word: 'Won', letter: 'W' },
  drawn: { word: 'Drawn', letter: 'D' },
  lost: { word: 'Lost', letter: 'L' },
};

const FORM_GAME_COUNT = 3;

/** A game and the side on which a team played it. */
export interface GameSide {
  listing: GameListing;
  side: Side;
}

/** A result from the point of view of one of its teams. */
export interface TeamResult extends GameSide {
  /** Points, or sets won. A shootout adds nothing. */
  scored: number;
  conceded: number;
  /** A shootout is a win or a loss. */
  result: GameResult;
  opponentKey: string;
}

export interface TeamGame extends TeamResult {
  sport: RecordSport;
}

export interface TeamHistory<Game extends TeamResult = TeamGame> {
  nameKey: string;
  /** The latest spelling and color. */
  identity: TeamIdentity;
  /** Newest first. */
  games: Game[];
}

export interface ResultCounts extends Record<GameResult, number> {
  scored: number;
  conceded: number;
}

function getResult(side: Side, winner: Side | null): GameResult {
  if (winner === null) {
    return 'drawn';
  }
  return winner === side ? 'won' : 'lost';
}

/**
 * Groups the results among `listings`, which are newest first, by team. A game between identical
 * names counts for nobody.
 */
export function groupResultsByTeam(listings: GameListing[]): TeamHistory<TeamResult>[] {
  const getKey = memoize(getNameKey);
  const historiesByKey = new Map<string, TeamHistory<TeamResult>>();
  for (const listing of listings) {
    const { teams } = listing;
    if (!isResult(listing) || getKey(teams[1].name) === getKey(teams[2].name)) {
      continue;
    }
    const score = getScore(listing);
    // `getWinner` calculates the score again, so it runs only where a shootout can matter.
    const winner = getLeader(score) ?? getWinner(listing);
    for (const side of SIDES) {
      const nameKey = getKey(teams[side].name);
      const history = historiesByKey.get(nameKey) ?? { nameKey, identity: teams[side], games: [] };
      history.games.push({
        listing,
        side,
        scored: score[side],
        conceded: score[getOpponent(side)],
        result: getResult(side, winner),
        opponentKey: getKey(teams[getOpponent(side)].name),
      });
      historiesByKey.set(nameKey, history);
    }
  }
  return Array.from(historiesByKey.values());
}

/** A game with no sport label gets the team's latest sport of the same scoring system. */
function assignSports(results: TeamResult[]): TeamGame[] {
  const games = results.map((result) => ({ ...result, sport: getRecordSport(result.listing) }));
  const findLatestSport = memoize(
    (scoringSystemId: string) =>
      games.find(
        ({ listing, sport }) => listing.sport !== null && sport.scoringSystemId === scoringSystemId,
      )?.sport,
  );
  return games.map((game) => {
    const sport = game.listing.sport === null && findLatestSport(game.sport.scoringSystemId);
    return sport ? { ...game, sport } : game;
  });
}

/** Returns the named teams of `listings`, which are newest first. The most games come first. */
export function listTeamHistories(listings: GameListing[]): TeamHistory[] {
  return groupResultsByTeam(listings)
    .filter(({ identity }) => !isFallbackName(identity.name))
    .map((history) => ({ ...history, games: assignSports(history.games) }))
    .sort((first, second) => second.games.length - first.games.length);
}

export function countResults(games: TeamResult[]): ResultCounts {
  const counts = { won: 0, drawn: 0, lost: 0, scored: 0, conceded: 0 };
  for (const game of games) {
    counts[game.result] += 1;
    counts.scored += game.scored;
    counts.conceded += game.conceded;
  }
  return counts;
}

/** Returns the latest results of `games`, which are newest first, with the newest last. */
export function getForm(games: TeamResult[]): GameResult[] {
  return games
    .slice(0, FORM_GAME_COUNT)
    .map((game) => game.result)
    .reverse();
}
