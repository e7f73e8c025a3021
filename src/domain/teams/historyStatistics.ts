import { createEventCounts, STAT_EVENT_TYPES, type EventCounts } from '../game/events';
import { isGroupTracked } from '../statistics/metrics';
import type { SeasonGame } from './teamHistory';
import { getOpponent, type ByTeam } from './team';
import { calculateTotals, type TeamTotals } from '../statistics/totals';

const MAX_TREND_POINT_COUNT = 30;

export interface CountedSeasonGame extends SeasonGame {
  eventCounts: ByTeam<EventCounts>;
}

/** A value is null when its statistic was not tracked in any of the games. */
export interface SeasonStatistics {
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
  points: SeasonStatistics[];
}

/** Returns the totals of the season's team, as if `games` were one long game. */
function sumTotals(games: CountedSeasonGame[]): TeamTotals {
  // Team 2's possession rounds differently, so a single game keeps its side to match its Summary.
  const side = games[0]?.team ?? 1;
  const otherSide = getOpponent(side);
  const counts = createEventCounts();
  const possessionMs = { 1: 0, 2: 0 };
  for (const { team, eventCounts, listing } of games) {
    const opponent = getOpponent(team);
    possessionMs[side] += listing.possessionMs[team];
    possessionMs[otherSide] += listing.possessionMs[opponent];
    for (const type of STAT_EVENT_TYPES) {
      counts[side][type] += eventCounts[team][type];
      counts[otherSide][type] += eventCounts[opponent][type];
    }
  }
  return calculateTotals(counts, possessionMs)[side];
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

export function calculateSeasonStatistics(games: CountedSeasonGame[]): SeasonStatistics {
  const ownTotals: TeamTotals[] = [];
  const opponentTotals: TeamTotals[] = [];
  for (const { team, eventCounts, listing } of games) {
    const totals = calculateTotals(eventCounts, listing.possessionMs);
    ownTotals.push(totals[team]);
    opponentTotals.push(totals[getOpponent(team)]);
  }
  const seasonTotals = sumTotals(games);
  return {
    possessionPct: isGroupTracked('possession', seasonTotals) ? seasonTotals.possessionPct : null,
    passPct: seasonTotals.passPct,
    goalPct: seasonTotals.goalPct,
    savePct: seasonTotals.savePct,
    averageShotAttempts: calculateShotAverage(ownTotals, 'shotAttempts'),
    averageShotsOnNet: calculateShotAverage(ownTotals, 'shotsOnNet'),
    averageShotsFaced: calculateShotAverage(opponentTotals, 'shotsOnNet'),
  };
}

/**
 * Returns a point for each of `games`, which are newest first. A long season is divided into runs
 * of consecutive games, counted from the newest, so that the line stays readable.
 */
export function calculateTrend(games: CountedSeasonGame[]): Trend {
  const gamesPerPoint = Math.ceil(games.length / MAX_TREND_POINT_COUNT);
  const points: SeasonStatistics[] = [];
  for (let index = 0; index < games.length; index += gamesPerPoint) {
    points.unshift(calculateSeasonStatistics(games.slice(index, index + gamesPerPoint)));
  }
  return { gamesPerPoint, points };
}
