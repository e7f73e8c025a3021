import type { Counter, GameListing } from '../game/game';
import { getScoringSystem } from '../sports/scoringSystems';
import type { MetricKey } from '../statistics/metrics';
import {
  calculateFigureValue,
  calculateTeamFigures,
  hasStatistics,
  type TeamFigure,
} from './teamFigures';
import type { GameSide } from './teamHistory';

const MAX_TREND_POINT_COUNT = 30;

/** What a team's page shows for games of one sport. */
export interface TeamStatistics {
  /** The games that were tracked in the sport's own scoring system, newest first. */
  listings: GameListing[];
  tiles: TeamFigure[];
  /** The tiles' figures, then the sport's other headline figures. */
  trends: TeamFigure[];
  /** The games left out of possession until their idle clock check is answered. */
  idleListings: GameListing[];
}

interface Trend {
  gamesPerPoint: number;
  /** Oldest first. Null where the metric was not tracked. */
  values: (number | null)[];
}

function listDistinctCounters(listings: GameListing[]): Counter[] {
  const counters = listings.flatMap((listing) => listing.counters);
  return Array.from(new Map(counters.map((counter) => [counter.type, counter])).values());
}

/** `games` are newest first, and all count in the records of `scoringSystemId`. */
export function calculateTeamStatistics(
  scoringSystemId: string,
  games: GameSide[],
): TeamStatistics {
  const { teamKeys, headlineKeys } = getScoringSystem({ scoringSystemId });
  const listings = games
    .filter((game) => hasStatistics(game, scoringSystemId))
    .map((game) => game.listing);
  const counters = listDistinctCounters(listings);
  const figures = calculateTeamFigures({ scoringSystemId, counters }, games);
  const pickFigures = (keys: MetricKey[]): TeamFigure[] =>
    Array.from(new Set(keys)).flatMap(
      (key) => figures.find(({ metric }) => metric.key === key) ?? [],
    );
  const tileKeys = [...teamKeys, ...counters.map((counter) => counter.type)];
  return {
    listings,
    tiles: pickFigures(tileKeys),
    trends: pickFigures([...tileKeys, ...headlineKeys]),
    idleListings: listings.filter((listing) => listing.hasLongIdleSpell),
  };
}

/**
 * Returns a value for each of `listings`, which are newest first. A long season is divided into
 * runs of consecutive games, counted from the newest, so that the line stays readable.
 */
export function calculateTrend({ metric, samples }: TeamFigure, listings: GameListing[]): Trend {
  const samplesByListing = new Map(samples.map((sample) => [sample.listing, sample]));
  const gamesPerPoint = Math.ceil(listings.length / MAX_TREND_POINT_COUNT);
  const values: (number | null)[] = [];
  for (let index = 0; index < listings.length; index += gamesPerPoint) {
    const pointSamples = listings
      .slice(index, index + gamesPerPoint)
      .flatMap((listing) => samplesByListing.get(listing) ?? []);
    values.unshift(calculateFigureValue(metric, pointSamples));
  }
  return { gamesPerPoint, values };
}
