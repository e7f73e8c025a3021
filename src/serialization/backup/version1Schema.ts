import * as v from 'valibot';

// Backup version 1 is released, so this file never changes. It imports nothing from the app, and
// repeats the limits and rules of that release, so that no later rule can reject one of its files.

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);
const MAX_SEGMENT_MS = 6 * 60 * 60 * 1000;
const MAX_NAME_LENGTH = 30;
const DISALLOWED_CHARACTERS =
  /[\p{Cc}\p{Cs}\u200B\u200E\u200F\u2028-\u202E\u2060-\u2069\uFEFF\uFFFD]/gu;

/** One predicate is several times faster than a pipe, and a file has a million of these values. */
function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.custom<number>(
    (value) =>
      typeof value === 'number' && Number.isInteger(value) && value >= minimum && value <= maximum,
  );
}

const timestampSchema = createIntegerSchema(0, MAX_TIMESTAMP);
const periodSchema = createIntegerSchema(1, 12);
const teamSchema = v.picklist([1, 2]);
const colorSchema = v.picklist([
  'blue',
  'orange',
  'red',
  'green',
  'yellow',
  'purple',
  'sky',
  'pink',
  'black',
  'white',
]);

const nameSchema = v.pipe(
  v.string(),
  v.excludes('\uFFFD'),
  v.transform((text) => text.replace(DISALLOWED_CHARACTERS, '').trim()),
  v.check((name) => name !== '' && Array.from(name).length <= MAX_NAME_LENGTH),
);

export const version1HeaderSchema = v.object({
  formatVersion: v.literal(1),
  savedAt: timestampSchema,
});

export const version1GameSchema = v.object({
  id: v.pipe(v.string(), v.uuid(), v.toLowerCase()),
  team1Name: nameSchema,
  team1Color: colorSchema,
  team2Name: nameSchema,
  team2Color: colorSchema,
  sport: v.nullable(nameSchema),
  regulationPeriodCount: createIntegerSchema(1, 4),
  buttonLayout: v.picklist(['oneTeam', 'bothTeams', 'shotsOnly']),
  isAutomaticPossession: v.boolean(),
  state: v.picklist(['setup', 'paused', 'finished']),
  possessionTeam: v.nullable(teamSchema),
  currentPeriod: periodSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  finishedAt: v.nullable(timestampSchema),
  periods: v.array(v.object({ startedAt: timestampSchema })),
  events: v.array(
    v.object({
      team: teamSchema,
      type: v.picklist(['goal', 'shotOnNet', 'shotMiss', 'passComplete', 'passAttempt']),
      period: periodSchema,
      occurredAt: timestampSchema,
      isVoided: v.optional(v.boolean()),
      isCorrection: v.optional(v.boolean()),
    }),
  ),
  segments: v.array(
    v.object({
      team: teamSchema,
      period: periodSchema,
      startedAt: timestampSchema,
      endedAt: timestampSchema,
    }),
  ),
});

export type Version1Game = v.InferOutput<typeof version1GameSchema>;

type Version1Inconsistency =
  | 'sharedColor'
  | 'stateMismatch'
  | 'periodOrder'
  | 'eventOrder'
  | 'eventOutsidePeriod'
  | 'segmentDuration'
  | 'segmentOverlap'
  | 'segmentOutsidePeriod';

function isNonDecreasing(values: number[]): boolean {
  return values.every((value, index) => index === 0 || value >= (values[index - 1] ?? value));
}

function isWithinPeriod(game: Version1Game, period: number, timestamp: number): boolean {
  const start = game.periods[period - 1]?.startedAt ?? Infinity;
  return timestamp >= start && timestamp <= (game.periods[period]?.startedAt ?? game.updatedAt);
}

function findGameInconsistency(game: Version1Game): Version1Inconsistency | null {
  if (game.team1Color === game.team2Color) {
    return 'sharedColor';
  }
  const hasUsedClock = game.segments.length > 0 || game.possessionTeam !== null;
  if (
    (game.state === 'finished') !== (game.finishedAt !== null) ||
    (game.finishedAt ?? 0) > game.updatedAt ||
    (game.state === 'setup' && hasUsedClock)
  ) {
    return 'stateMismatch';
  }
  const starts = game.periods.map(({ startedAt }) => startedAt);
  const arePeriodsValid =
    [starts.length, starts.length + 1].includes(game.currentPeriod) &&
    isNonDecreasing([game.createdAt, ...starts, game.updatedAt]);
  return arePeriodsValid ? null : 'periodOrder';
}

function findEventInconsistency(game: Version1Game): Version1Inconsistency | null {
  if (!isNonDecreasing([...game.events.map((event) => event.occurredAt), game.updatedAt])) {
    return 'eventOrder';
  }
  const lastPeriod = Math.max(1, game.periods.length);
  const isEachInPeriod = game.events.every(
    ({ period, occurredAt, isVoided, isCorrection }) =>
      isVoided || (isCorrection ? period <= lastPeriod : isWithinPeriod(game, period, occurredAt)),
  );
  return isEachInPeriod ? null : 'eventOutsidePeriod';
}

function findSegmentInconsistency(game: Version1Game): Version1Inconsistency | null {
  let previousEnd = 0;
  for (const { period, startedAt, endedAt } of game.segments) {
    if (endedAt < startedAt || endedAt - startedAt > MAX_SEGMENT_MS) {
      return 'segmentDuration';
    }
    if (startedAt < previousEnd) {
      return 'segmentOverlap';
    }
    if (!isWithinPeriod(game, period, startedAt) || !isWithinPeriod(game, period, endedAt)) {
      return 'segmentOutsidePeriod';
    }
    previousEnd = endedAt;
  }
  return null;
}

/** Returns the first violated rule that spans several fields or rows, or null if all hold. */
export function findVersion1Inconsistency(game: Version1Game): Version1Inconsistency | null {
  return (
    findGameInconsistency(game) ?? findEventInconsistency(game) ?? findSegmentInconsistency(game)
  );
}
