import type { EventType } from '../game/events';
import type { ButtonLayout } from '../game/game';
import type { EventMetric, MetricKey } from '../statistics/metrics';
import type { CounterDefinition } from './counters';

/** Names a drawing in `ICONS`, in the components layer. */
export type IconName =
  | 'goal'
  | 'target'
  | 'miss'
  | 'pass'
  | 'lostPass'
  | 'point'
  | 'flag'
  | 'bolt'
  | 'shield'
  | 'tally'
  | 'yellowCard'
  | 'redCard'
  | 'greenCard'
  | 'blackCard'
  | 'soccerBall'
  | 'basketball'
  | 'volleyball'
  | 'rugbyBall'
  | 'football'
  | 'iceHockey'
  | 'stick'
  | 'disc'
  | 'water'
  | 'ball';

/** What an event means to the rules that all systems share. */
export type EventRole =
  'score' | 'savedShot' | 'miss' | 'completePass' | 'incompletePass' | 'counter';

export interface EventDefinition {
  type: EventType;
  role: EventRole;
  /** Never changes once the system is released, because scores are calculated from it. */
  points: number;
  label: string;
  /** Replaces `label` on a half-width button. */
  shortLabel?: string;
  icon: IconName;
  /** An instruction on the button. */
  hint?: string;
  /** When to tap it, for How to track. */
  description: string;
  /** The count that its button and stepper show. */
  metricKey: MetricKey;
  /** Replaces `metricKey` on its stepper. */
  stepperMetricKey?: MetricKey;
  /** Shown beside the button's count. `{key}` stands for the formatted value of that metric. */
  detail?: string;
}

/** A kind of score that has no button. The user turns an event of `baseType` into it. */
export interface ScoreVariant extends EventDefinition {
  baseType: EventType;
  /** Set when no player of the scoring team made it. */
  hasNoPlayer?: true;
  /** Set when a player of the other team made it, so it is not a shot. */
  isByOpponent?: true;
}

export interface TablePoints {
  win: number;
  draw: number;
  loss: number;
  /** For a game decided after regulation ended level. Null means the same as `win` or `loss`. */
  overtimeWin: number | null;
  overtimeLoss: number | null;
}

export interface Sport {
  name: string;
  /** Other names that mean only this sport. */
  aliases?: string[];
  /** A name that it shares with other sports, such as "football". */
  familyName?: string;
  icon: IconName;
  /** Set when its chip comes before the others, which are in alphabetical order. */
  isFeatured?: true;
  regulationPeriodCount: number;
  suggestedCounters: CounterDefinition[];
  /** Defaults to 2, 1 and 0. */
  tablePoints?: Partial<TablePoints>;
  /** Defaults to "shootout". */
  shootoutNoun?: string;
  /** Defaults to "ball". */
  ballNoun?: string;
}

type ScoreFormat =
  | { kind: 'total' }
  /** The goals, the other points and the total, such as `1-08 (11)` or `12.18 (90)`. */
  | {
      kind: 'goalsAndPoints';
      goalType: EventType;
      separator: string;
      pointDigitCount: number;
      pointsLabel: string;
    }
  /** Each period is a set, and the result is sets won. There is no overtime or shootout. */
  | { kind: 'sets'; setPoints: number; decidingSetPoints: number; winningMargin: number };

/** A column of a box score. A percentage is shown as its fraction, such as "8/15". */
export interface PlayerColumn {
  heading: string;
  metricKey: MetricKey;
}

/** Everything that differs between sports. No other code tests for a sport or a system by name. */
export interface ScoringSystem {
  /** Stored in the database and in backups. */
  id: string;
  name: string;
  sports: Sport[];
  /** What the score of a period counts. */
  scoreNoun: 'goal' | 'point';
  /** What an attempt to score is called. Absent when the system has no misses. */
  attemptNoun?: 'shot' | 'kick';
  scoreFormat: ScoreFormat;
  /** The events that have a button and a stepper. */
  events: EventDefinition[];
  scoreVariants?: ScoreVariant[];
  /** One side's buttons, top to bottom, in at most three rows of one or two. */
  buttonRows: EventType[][];
  /** Set when a two-column layout keeps the pairs of `buttonRows` even if single buttons fit. */
  keepsButtonPairs?: true;
  /** The most frequent tap, whose button is filled. */
  primaryType: EventType;
  /** Defaults to `oneTeam`. */
  defaultLayout?: ButtonLayout;
  /** In display order. */
  metrics: EventMetric[];
  /** The metrics of a shared picture or text, most important first. */
  headlineKeys: MetricKey[];
  /** The tiles of a team's page. A count is shown as its average. */
  teamKeys: MetricKey[];
  /** The columns of a box score that precede assists, counters and the score. */
  playerColumns: PlayerColumn[];
  /** The events that can have an assist. */
  assistedTypes?: EventType[];
  /** Set when scores are so frequent that "Who?" is offered only for a team with players. */
  isHighScoring?: true;
  hasNoPossession?: true;
  /** Set when a table separates level teams by scored ÷ conceded instead of the difference. */
  ranksByScoreRatio?: true;
  /** How long the clock can run with no tap before a game check asks. Defaults to 3. */
  idleMinutes?: number;
}
