import { sumBy } from '../collections';
import { NO_VALUE } from '../formatting/format';
import { sumEventCounts } from '../game/eventCounts';
import type { GameRecord } from '../game/game';
import { mapSides, type BySide } from '../game/sides';
import type { ScoringSystem } from '../sports/scoringSystem';
import { getScoringSystem } from '../sports/scoringSystems';
import {
  createSideGame,
  listBoxScoreColumns,
  type BoxScoreColumn,
  type RowCounts,
  type SideGame,
} from './boxScoreColumns';
import { countPlayerEvents } from './playerCounts';
import type { NamedPlayer, PlayerDirectory } from './playerNames';
import { comparePlayers } from './roster';

export interface Figure {
  count: number;
  /** Non-null for a fraction. */
  attemptCount: number | null;
}

export interface PlayerRow {
  player: NamedPlayer;
  /** One for each column. */
  figures: Figure[];
}

/** One team's players over one game or several. */
export interface BoxScore {
  columns: BoxScoreColumn[];
  /** The players who have an event or an assist, highest score first. */
  rows: PlayerRow[];
  /** The figures of the events that have no player, or null if they are all 0. */
  noPlayerFigures: Figure[] | null;
  totalFigures: Figure[];
}

/** Formats as "8" or "8/15". A null `figure` was not tracked. */
export function formatFigure(figure: Figure | null): string {
  if (!figure) {
    return NO_VALUE;
  }
  const { count, attemptCount } = figure;
  return attemptCount === null ? String(count) : `${count}/${attemptCount}`;
}

export function isZeroFigure({ count, attemptCount }: Figure): boolean {
  return (attemptCount ?? count) === 0;
}

function sumRowCounts(addends: RowCounts[]): RowCounts {
  return {
    eventCounts: sumEventCounts(addends.map(({ eventCounts }) => eventCounts)),
    assistCount: sumBy(addends, ({ assistCount }) => assistCount),
  };
}

export function calculateFigure(column: BoxScoreColumn, addends: RowCounts[]): Figure {
  return {
    count: sumBy(addends, column.getCount),
    attemptCount: column.getAttemptCount ? sumBy(addends, column.getAttemptCount) : null,
  };
}

export function calculateFigures(
  columns: BoxScoreColumn[],
  listCounts: (game: SideGame) => RowCounts[],
): Figure[] {
  return columns.map((column) => calculateFigure(column, column.games.flatMap(listCounts)));
}

export function listPlayerCounts({ playerCounts }: SideGame, playerId: string): RowCounts[] {
  return playerCounts.filter((counts) => counts.playerId === playerId);
}

function countEventsWithoutPlayer(game: SideGame, directory: PlayerDirectory): RowCounts {
  const { eventCounts } = sumRowCounts(
    game.playerCounts.filter(({ playerId }) => directory.has(playerId)),
  );
  const remainders = Object.entries(game.teamCounts).map(([type, count]) => [
    type,
    count - (eventCounts[type] ?? 0),
  ]);
  return { eventCounts: Object.fromEntries(remainders), assistCount: 0 };
}

function getRowScore({ figures }: PlayerRow): number {
  return figures.at(-1)?.count ?? 0;
}

/** Every game of `games` is one team's, and is scored by `system`. */
export function buildBoxScore(
  system: ScoringSystem,
  games: SideGame[],
  directory: PlayerDirectory,
): BoxScore {
  const columns = listBoxScoreColumns(system, games);
  const playerIds = games.flatMap((game) => game.playerCounts.map(({ playerId }) => playerId));
  const rows = Array.from(new Set(playerIds))
    .flatMap((playerId) => directory.get(playerId) ?? [])
    .map((player) => ({
      player,
      figures: calculateFigures(columns, (game) => listPlayerCounts(game, player.id)),
    }))
    .sort(
      (first, second) =>
        getRowScore(second) - getRowScore(first) || comparePlayers(first.player, second.player),
    );
  const noPlayerFigures = calculateFigures(columns, (game) => [
    countEventsWithoutPlayer(game, directory),
  ]);

  return {
    columns,
    rows,
    noPlayerFigures: noPlayerFigures.every(isZeroFigure) ? null : noPlayerFigures,
    totalFigures: calculateFigures(columns, (game) => [
      { ...sumRowCounts(game.playerCounts), eventCounts: game.teamCounts },
    ]),
  };
}

export function buildGameBoxScores(
  { game, events }: GameRecord,
  directory: PlayerDirectory,
): BySide<BoxScore> {
  const playerCounts = countPlayerEvents(events);
  // Idle spells affect only possession, which a box score does not show.
  const listing = { ...game, hasLongIdleSpell: false };
  return mapSides((side) =>
    buildBoxScore(
      getScoringSystem(game),
      [createSideGame({ listing, side }, playerCounts)],
      directory,
    ),
  );
}
