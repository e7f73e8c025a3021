import type { TeamIdentity } from '../teams/team';
import type { PeriodCounts } from './eventCounts';
import type { EventType, StatEvent } from './events';
import type { BySide, Side } from './sides';

export const GAME_STATES = ['setup', 'running', 'paused', 'finished'] as const;
export type GameState = (typeof GAME_STATES)[number];

export const BUTTON_LAYOUTS = ['oneTeam', 'bothTeams', 'shotsOnly', 'myTeam'] as const;
export type ButtonLayout = (typeof BUTTON_LAYOUTS)[number];

export interface ClockReading {
  wallClockMs: number;
  uptimeMs: number;
  /** Null where the system does not count boots. */
  bootCount: number | null;
}

export interface TimeRange {
  startedAt: number;
  endedAt: number;
}

export interface PossessionSegment {
  sequence: number;
  side: Side;
  period: number;
  startedAt: number;
  endedAt: number | null;
  /** True when it was removed. It then counts nowhere, and can be put back. */
  isVoided: boolean;
  /** Set when automatic possession opened the segment, so that Undo can revert it. */
  openedBy: { eventSequence: number; previousState: GameState } | null;
}

export interface ClosedSegment extends PossessionSegment {
  endedAt: number;
}

export const PERIOD_ORIGINS = ['tap', 'manual', 'skipped'] as const;

export interface Period {
  startedAt: number;
  /** Null while the period is in play. */
  endedAt: number | null;
  /**
   * `tap`: its first event or possession started it. `manual`: the user started it or set its
   * clock. `skipped`: it ended without having started, so it has no length.
   */
  origin: (typeof PERIOD_ORIGINS)[number];
}

/** An extra counter of a game. */
export interface Counter {
  type: EventType;
  /** A hidden counter has no button and keeps its events. */
  isHidden: boolean;
  /** The sides that have had its button. */
  sides: Side[];
}

/** The choices made in New Game. */
export interface GameSetup {
  teams: BySide<TeamIdentity>;
  /** Free text. See `findSport`. */
  sport: string | null;
  scoringSystemId: string;
  /** True when the user chose the system, so that it does not follow `sport`. */
  hasScoringOverride: boolean;
  regulationPeriodCount: number;
  buttonLayout: ButtonLayout;
  isAutomaticPossession: boolean;
  counters: Counter[];
  /** The name of a competition, in its stored spelling. */
  competition: string | null;
}

/** The score of a game that was not tracked. */
export interface EnteredResult {
  /** The total points, or the sets won. */
  score: BySide<number>;
  /** Non-null exactly when the score format is `goalsAndPoints`. */
  goalCounts: BySide<number> | null;
  isAfterOvertime: boolean;
}

/** The answers to game checks that change no event or segment. */
export interface CheckAnswers {
  /** The `startedAt` of each idle spell that the user kept. */
  keptIdleStarts: number[];
  /** Null until the user says whether a side's shots were tracked. */
  areShotsTracked: BySide<boolean | null>;
  isScorelessConfirmed: boolean;
}

/** What a game and its listing share: enough for its score, its result and its totals. */
export interface GameFacts extends GameSetup {
  id: string;
  state: GameState;
  /** True for a finished game that is not a result. It counts nowhere. */
  isIncomplete: boolean;
  /** The local date and time, as `yyyy-MM-ddTHH:mm:ss`, which no change of time zone affects. */
  playedAt: string;
  /** True when the user set `playedAt`, so that it does not follow the first period's start. */
  isDateEdited: boolean;
  /** The 1-based period in play, or the next one during a break. */
  currentPeriod: number;
  /** One entry for each period that has started or ended. */
  periods: Period[];
  periodCounts: PeriodCounts;
  /** The sum of each side's closed, non-voided segments. */
  possessionMs: BySide<number>;
  /** As entered. Read it through `getShootout`, which applies it only to a level score. */
  shootout: BySide<number> | null;
  /** Non-null for a game that has no events because its result was entered afterwards. */
  enteredResult: EnteredResult | null;
  checkAnswers: CheckAnswers;
  createdAt: number;
}

/**
 * Everything that a live tap reads. Its size does not grow with the number of events.
 * All of its timestamps are game timestamps: see `getGameTimestamp`.
 */
export interface Game extends GameFacts {
  possessionSide: Side | null;
  /** Non-null exactly when `state` is `running`. */
  openSegment: PossessionSegment | null;
  /** The non-voided event with the highest sequence, which Undo voids next. */
  latestEvent: StatEvent | null;
  /** The highest sequence issued to an event or a segment. */
  lastSequence: number;
  lastTapAt: number;
  updatedAt: number;
  finishedAt: number | null;
  /** The device's clocks at `updatedAt`. Null while the game is finished. */
  clockReference: ClockReading | null;
}

/** A game with all of its rows, voided ones included. */
export interface GameRecord {
  game: Game;
  /** In sequence order. */
  events: StatEvent[];
  /** In order of `startedAt`, then of sequence. */
  segments: PossessionSegment[];
}

/** What a list needs to know about a game. Reading it scans no events of a finished game. */
export interface GameListing extends GameFacts {
  /** See `hasLongIdleSpell`. */
  hasLongIdleSpell: boolean;
}

export interface GameList {
  /** Newest first, by `playedAt`. */
  listings: GameListing[];
  damagedGameIds: string[];
}
