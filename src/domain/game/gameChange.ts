import type { StatEvent } from './events';
import type { ClosedSegment, Game, GameSetup, PossessionSegment } from './game';

/** A segment that ran on long after the last tap, probably because nobody stopped the clock. */
export interface IdleClock {
  segment: ClosedSegment;
  idleMs: number;
}

/** The next value of a game, and the rows to write with it in one transaction. */
export interface GameChange {
  game: Game;
  /** The setup is written only when this is set, which halves the UPDATE of a tap. */
  setup?: GameSetup;
  /** Inserted, or updated if the sequence exists. */
  event?: StatEvent;
  /** Inserted or updated in this order, after `removedSegment` is deleted. */
  segments?: PossessionSegment[];
  removedSegment?: PossessionSegment;
  idleClock?: IdleClock;
}

/** A rule of the game. It returns the same `game` object when it has no effect. */
export type GameTransition = (game: Game, timestamp: number) => GameChange;

/** Applies `getNextChange` to the result of `change` and merges the two changes. */
export function chainChange(
  change: GameChange,
  getNextChange: (game: Game) => GameChange,
): GameChange {
  const nextChange = getNextChange(change.game);
  const segments = [...(change.segments ?? []), ...(nextChange.segments ?? [])];
  return { ...change, ...nextChange, segments };
}
