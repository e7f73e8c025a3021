import { countTypes, getEventCounts, type EventCounts } from '../game/eventCounts';
import type { EventType } from '../game/events';
import { calculateScore } from '../game/score';
import type { BySide } from '../game/sides';
import { getCounterDefinition, listTypesWithRole } from '../sports/eventDefinitions';
import type { PlayerColumn, ScoringSystem } from '../sports/scoringSystem';
import { createCounterMetric, type EventMetric } from '../statistics/metrics';
import { getTracking, isMetricTracked, type Tracking } from '../statistics/tracking';
import type { GameSide } from '../teams/teamHistory';
import type { PlayerCounts } from './playerCounts';

/** From this number of the system's own columns on, "Assists" is abbreviated. */
const CROWDED_COLUMN_COUNT = 3;

/** One team's part in one game. */
export interface SideGame extends GameSide {
  teamCounts: EventCounts;
  playerCounts: PlayerCounts[];
  tracking: BySide<Tracking>;
}

/** `playerCounts` can hold both sides. */
export function createSideGame<Source extends GameSide>(
  source: Source,
  playerCounts: PlayerCounts[],
): Source & SideGame {
  const { listing, side } = source;
  return {
    ...source,
    teamCounts: getEventCounts(listing)[side],
    playerCounts: playerCounts.filter((counts) => counts.side === side),
    tracking: getTracking(listing),
  };
}

export type RowCounts = Pick<PlayerCounts, 'eventCounts' | 'assistCount'>;

export interface BoxScoreColumn {
  key: string;
  title: string;
  /** `title` in full. */
  spokenTitle: string;
  /** The games in which the column was tracked. It counts no other. */
  games: SideGame[];
  getCount(counts: RowCounts): number;
  /** Set for a fraction, such as "8/15". */
  getAttemptCount?(counts: RowCounts): number;
}

function createTypeCounter(types: EventType[]): (counts: RowCounts) => number {
  return ({ eventCounts }) => countTypes(eventCounts, types);
}

function hasPlayerWith({ playerCounts }: SideGame, types: EventType[]): boolean {
  return playerCounts.some(({ eventCounts }) => countTypes(eventCounts, types) > 0);
}

/**
 * Returns the games in which `metric` was tracked for the players. It was not if the team has
 * events of `evidenceTypes` and no player has one: a scorer would otherwise seem never to miss.
 */
function listGamesWithMetric(
  games: SideGame[],
  metric: EventMetric,
  evidenceTypes: EventType[],
): SideGame[] {
  return games.filter(
    (game) =>
      isMetricTracked(metric, game.tracking, game.side) &&
      (countTypes(game.teamCounts, evidenceTypes) === 0 || hasPlayerWith(game, evidenceTypes)),
  );
}

function createMetricColumns(
  system: ScoringSystem,
  games: SideGame[],
  { heading, metricKey }: PlayerColumn,
): BoxScoreColumn[] {
  const metric = system.metrics.find(({ key }) => key === metricKey);
  if (!metric) {
    throw new Error(`Scoring system ${system.id} has no metric ${metricKey}`);
  }
  const evidenceTypes = metric.requires ? listTypesWithRole(system, 'miss', 'savedShot') : [];
  const column = {
    key: metric.key,
    title: heading,
    spokenTitle: metric.label.replace(' %', ''),
    games: listGamesWithMetric(games, metric, evidenceTypes),
    getCount: createTypeCounter(metric.types),
  };
  if (column.games.length > 0) {
    const getAttemptCount = metric.outOfTypes && createTypeCounter(metric.outOfTypes);
    return [{ ...column, getAttemptCount }];
  }
  // Without misses a fraction's numerator is still true, and is shown unless it is every score.
  const isPartOfScore = metric.types.length < listTypesWithRole(system, 'score').length;
  return metric.outOfTypes && isPartOfScore ? [{ ...column, games }] : [];
}

function createAssistColumns(system: ScoringSystem, games: SideGame[]): BoxScoreColumn[] {
  const getCount = ({ assistCount }: RowCounts): number => assistCount;
  const title = system.playerColumns.length >= CROWDED_COLUMN_COUNT ? 'Ast' : 'Assists';
  return games.some((game) => game.playerCounts.some(getCount))
    ? [{ key: 'assists', title, spokenTitle: 'Assists', games, getCount }]
    : [];
}

/** A counter that no player has, such as a team's corners, gets no column. */
function createCounterColumns(games: SideGame[]): BoxScoreColumn[] {
  const types = games.flatMap(({ listing }) => listing.counters.map(({ type }) => type));
  return Array.from(new Set(types))
    .filter((type) => games.some((game) => hasPlayerWith(game, [type])))
    .map((type) => {
      const { pluralLabel, abbreviation = pluralLabel } = getCounterDefinition(type);
      return {
        key: type,
        title: abbreviation,
        spokenTitle: pluralLabel,
        games: listGamesWithMetric(games, createCounterMetric(type), [type]),
        getCount: createTypeCounter([type]),
      };
    });
}

export function getScoreTitles({
  scoreNoun,
  scoreFormat,
}: ScoringSystem): Pick<BoxScoreColumn, 'title' | 'spokenTitle'> {
  if (scoreFormat.kind === 'goalsAndPoints') {
    return { title: 'Total', spokenTitle: 'Total points' };
  }
  return scoreNoun === 'goal'
    ? { title: 'Goals', spokenTitle: 'Goals' }
    : { title: 'Pts', spokenTitle: 'Points' };
}

/** Returns the columns that have something true to show. The last is always the score. */
export function listBoxScoreColumns(system: ScoringSystem, games: SideGame[]): BoxScoreColumn[] {
  return [
    ...system.playerColumns.flatMap((column) => createMetricColumns(system, games, column)),
    ...createAssistColumns(system, games),
    ...createCounterColumns(games),
    {
      key: 'score',
      ...getScoreTitles(system),
      games,
      getCount: ({ eventCounts }) => calculateScore(system, eventCounts),
    },
  ];
}
