import type { StatEvent } from './events';
import type { ClosedSegment, Game, GameRecord, PossessionSegment, TimeRange } from './game';

/** A segment that ran on long after the last tap, probably because nobody stopped the clock. */
export interface IdleClock {
  segment: ClosedSegment;
  idleMs: number;
}

export function getIdleRange({ segment, idleMs }: IdleClock): TimeRange {
  return { startedAt: segment.endedAt - idleMs, endedAt: segment.endedAt };
}

/** The next value of a game, and the rows to write with it in one transaction. */
export interface GameChange {
  game: Game;
  /** Inserted, or updated if the sequence exists, in this order. */
  events?: StatEvent[];
  /** Inserted or updated in this order. */
  segments?: PossessionSegment[];
  idleClock?: IdleClock;
}

/** A rule of the game. It returns the same `game` object when it has no effect. */
export type GameTransition = (game: Game, timestamp: number) => GameChange;

/** A rule that needs the game's rows. A stat tap never uses one, because reading them is slow. */
export type RecordTransition = (record: GameRecord, timestamp: number) => GameChange;

function concatenateRows<Row>(first: Row[] = [], second: Row[] = []): Row[] {
  return first.concat(second);
}

/** Applies `getNextChange` to the result of `change` and merges the two changes. */
export function chainChange(
  change: GameChange,
  getNextChange: (game: Game) => GameChange,
): GameChange {
  const nextChange = getNextChange(change.game);
  return {
    ...change,
    ...nextChange,
    events: concatenateRows(change.events, nextChange.events),
    segments: concatenateRows(change.segments, nextChange.segments),
  };
}

function replaceRows<Row extends { sequence: number }>(
  rows: Row[],
  changedRows: Row[] = [],
): Row[] {
  return [...new Map(rows.concat(changedRows).map((row) => [row.sequence, row])).values()];
}

/** Returns `record` as the database holds it once `change` is written. */
export function applyChange(record: GameRecord, change: GameChange): GameRecord {
  return {
    game: change.game,
    events: replaceRows(record.events, change.events),
    segments: replaceRows(record.segments, change.segments).sort(
      (first, second) => first.startedAt - second.startedAt || first.sequence - second.sequence,
    ),
  };
}

/** Merges one change for each of `items`, each made to the record that the earlier ones left. */
export function chainRecordChanges<Item>(
  record: GameRecord,
  items: Item[],
  getChange: (record: GameRecord, item: Item) => GameChange,
): GameChange {
  return items.reduce<GameChange>(
    (change, item) => chainChange(change, () => getChange(applyChange(record, change), item)),
    { game: record.game },
  );
}
