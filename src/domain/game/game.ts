import type { TeamIdentity } from '../teams/team';
import type { EventCounts, StatEvent } from './events';
import type { BySide, Side } from './sides';

export const GAME_STATES = ['setup', 'running', 'paused', 'finished'] as const;
type GameState = (typeof GAME_STATES)[number];

export const BUTTON_LAYOUTS = ['oneTeam', 'bothTeams', 'shotsOnly'] as const;
export type ButtonLayout = (typeof BUTTON_LAYOUTS)[number];

export interface ClockReading {
  wallClockMs: number;
  uptimeMs: number;
}

export interface PossessionSegment {
  sequence: number;
  side: Side;
  period: number;
  startedAt: number;
  endedAt: number | null;
  /** Set when automatic possession opened the segment, so that Undo can revert it. */
  openedBy: { eventSequence: number; previousState: GameState } | null;
}

export interface ClosedSegment extends PossessionSegment {
  endedAt: number;
}

/** The choices made in New Game. */
export interface GameSetup {
  teams: BySide<TeamIdentity>;
  sport: string | null;
  regulationPeriodCount: number;
  buttonLayout: ButtonLayout;
  isAutomaticPossession: boolean;
}

/**
 * Everything that a live tap reads. Its size does not grow with the number of events.
 * All of its timestamps are game timestamps: see `getGameTimestamp`.
 */
export interface Game extends GameSetup {
  id: string;
  state: GameState;
  possessionSide: Side | null;
  /** Non-null exactly when `state` is `running`. */
  openSegment: PossessionSegment | null;
  /** The sum of each team's closed segments. */
  possessionMs: BySide<number>;
  eventCounts: BySide<EventCounts>;
  /** The 1-based period in play, or the next one during a break. */
  currentPeriod: number;
  /** One entry for each period that has started. */
  periodStartTimestamps: number[];
  /** The highest sequence issued to an event or a segment. */
  lastSequence: number;
  lastTapAt: number;
  createdAt: number;
  updatedAt: number;
  finishedAt: number | null;
  /** The device's clocks at `updatedAt`. Null while the game is finished. */
  clockReference: ClockReading | null;
}

/** A game with all of its events and segments, each in sequence order. */
export interface GameRecord {
  game: Game;
  events: StatEvent[];
  segments: PossessionSegment[];
}

/** What a list needs to know about a game. */
export interface GameListing extends Pick<
  Game,
  'id' | 'teams' | 'sport' | 'state' | 'possessionMs' | 'createdAt'
> {
  score: BySide<number>;
}

export interface GameList {
  /** Newest first. */
  listings: GameListing[];
  damagedGameIds: string[];
}
