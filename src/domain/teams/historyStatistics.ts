import { getEventCounts, sumEventCounts, type EventCounts } from '../game/eventCounts';
import { getOpponent, mapSides } from '../game/sides';
import { GOALS } from '../sports/systems/goals';
import { calculateTotals, type TeamTotals } from '../statistics/totals';
import type { TeamGame } from './teamHistory';

const MAX_TREND_POINT_COUNT = 30;

/** A value is null when its statistic was not tracked in any of the games. */
export interface HistoryStatistics {
  possessionPct: number | null;
  passPct: number | null;
  goalPct: number | null;
  savePct: number | null;
  averageShotAttempts: number | null;
  averageShotsOnNet: number | null;
  averageShotsFaced: number | null;
}

export interface Trend {
  gamesPerPoint: number;
  /** Oldest first. */
  points: HistoryStatistics[];
}

/** Returns the totals of the season's team, as if `games` were one long game. */
function sumTotals(games: TeamGame[]): TeamTotals {
  // Team 2's possession rounds differently, so a single game keeps its side to match its Summary.
  const ownSide = games[0]?.side ?? 1;
  const otherSide = getOpponent(ownSide);
  const counts = mapSides((): EventCounts => ({}));
  const possessionMs = { 1: 0, 2: 0 };
  for (const { side, listing } of games) {
    const eventCounts = getEventCounts(listing);
    const opponent = getOpponent(side);
    possessionMs[ownSide] += listing.possessionMs[side];
    possessionMs[otherSide] += listing.possessionMs[opponent];
    counts[ownSide] = sumEventCounts([counts[ownSide], eventCounts[side]]);
    counts[otherSide] = sumEventCounts([counts[otherSide], eventCounts[opponent]]);
  }
  return calculateTotals({ scoringSystemId: GOALS.id, counters: [] }, counts, possessionMs)[
    ownSide
  ];
}

/** Returns the mean, with one decimal, over the games in which shots were tracked. */
function calculateShotAverage(
  totalsByGame: TeamTotals[],
  key: 'shotAttempts' | 'shotsOnNet',
): number | null {
  const trackedTotals = totalsByGame.filter((totals) => (totals.shotAttempts ?? 0) > 0);
  if (trackedTotals.length === 0) {
    return null;
  }
  const shotCount = trackedTotals.reduce((sum, totals) => sum + (totals[key] ?? 0), 0);
  return Math.round((shotCount * 10) / trackedTotals.length) / 10;
}

export function calculateHistoryStatistics(games: TeamGame[]): HistoryStatistics {
  const ownTotals: TeamTotals[] = [];
  const opponentTotals: TeamTotals[] = [];
  for (const { side, listing } of games) {
    const eventCounts = getEventCounts(listing);
    const totals = calculateTotals(listing, eventCounts, listing.possessionMs);
    ownTotals.push(totals[side]);
    opponentTotals.push(totals[getOpponent(side)]);
  }
  const historyTotals = sumTotals(games);
  return {
    possessionPct: historyTotals.possessionMs > 0 ? historyTotals.possessionPct : null,
    passPct: historyTotals.passPct ?? null,
    goalPct: historyTotals.goalPct ?? null,
    savePct: historyTotals.savePct ?? null,
    averageShotAttempts: calculateShotAverage(ownTotals, 'shotAttempts'),
    averageShotsOnNet: calculateShotAverage(ownTotals, 'shotsOnNet'),
    averageShotsFaced: calculateShotAverage(opponentTotals, 'shotsOnNet'),
  };
}

/**
 * Returns a point for each of `games`, which are newest first. A long season is divided into runs
 * of consecutive games, counted from the newest, so that the line stays readable.
 */
export function calculateTrend(games: TeamGame[]): Trend {
  const gamesPerPoint = Math.ceil(games.length / MAX_TREND_POINT_COUNT);
  const points: HistoryStatistics[] = [];
  for (let index = 0; index < games.length; index += gamesPerPoint) {
    points.unshift(calculateHistoryStatistics(games.slice(index, index + gamesPerPoint)));
  }
  return { gamesPerPoint, points };
}
