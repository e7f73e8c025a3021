import { createEventCounts, STAT_EVENT_TYPES, type EventCounts } from '../game/events';
import { getOpponent, type BySide } from '../game/sides';
import { isGroupTracked } from '../statistics/metrics';
import { calculateTotals, type TeamTotals } from '../statistics/totals';
import type { TeamGame } from './teamHistory';

const MAX_TREND_POINT_COUNT = 30;

export interface CountedTeamGame extends TeamGame {
  eventCounts: BySide<EventCounts>;
}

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
function sumTotals(games: CountedTeamGame[]): TeamTotals {
  // Team 2's possession rounds differently, so a single game keeps its side to match its Summary.
  const ownSide = games[0]?.side ?? 1;
  const otherSide = getOpponent(ownSide);
  const counts = createEventCounts();
  const possessionMs = { 1: 0, 2: 0 };
  for (const { side, eventCounts, listing } of games) {
    const opponent = getOpponent(side);
    possessionMs[ownSide] += listing.possessionMs[side];
    possessionMs[otherSide] += listing.possessionMs[opponent];
    for (const type of STAT_EVENT_TYPES) {
      counts[ownSide][type] += eventCounts[side][type];
      counts[otherSide][type] += eventCounts[opponent][type];
    }
  }
  return calculateTotals(counts, possessionMs)[ownSide];
}

/** Returns the mean, with one decimal, over the games in which shots were tracked. */
function calculateShotAverage(
  totalsByGame: TeamTotals[],
  key: 'shotAttempts' | 'shotsOnNet',
): number | null {
  const trackedTotals = totalsByGame.filter((totals) => isGroupTracked('shooting', totals));
  if (trackedTotals.length === 0) {
    return null;
  }
  const shotCount = trackedTotals.reduce((sum, totals) => sum + totals[key], 0);
  return Math.round((shotCount * 10) / trackedTotals.length) / 10;
}

export function calculateHistoryStatistics(games: CountedTeamGame[]): HistoryStatistics {
  const ownTotals: TeamTotals[] = [];
  const opponentTotals: TeamTotals[] = [];
  for (const { side, eventCounts, listing } of games) {
    const totals = calculateTotals(eventCounts, listing.possessionMs);
    ownTotals.push(totals[side]);
    opponentTotals.push(totals[getOpponent(side)]);
  }
  const historyTotals = sumTotals(games);
  return {
    possessionPct: isGroupTracked('possession', historyTotals) ? historyTotals.possessionPct : null,
    passPct: historyTotals.passPct,
    goalPct: historyTotals.goalPct,
    savePct: historyTotals.savePct,
    averageShotAttempts: calculateShotAverage(ownTotals, 'shotAttempts'),
    averageShotsOnNet: calculateShotAverage(ownTotals, 'shotsOnNet'),
    averageShotsFaced: calculateShotAverage(opponentTotals, 'shotsOnNet'),
  };
}

/**
 * Returns a point for each of `games`, which are newest first. A long season is divided into runs
 * of consecutive games, counted from the newest, so that the line stays readable.
 */
export function calculateTrend(games: CountedTeamGame[]): Trend {
  const gamesPerPoint = Math.ceil(games.length / MAX_TREND_POINT_COUNT);
  const points: HistoryStatistics[] = [];
  for (let index = 0; index < games.length; index += gamesPerPoint) {
    points.unshift(calculateHistoryStatistics(games.slice(index, index + gamesPerPoint)));
  }
  return { gamesPerPoint, points };
}
