import * as v from 'valibot';
import { BUTTON_LAYOUTS, PERIOD_ORIGINS } from './game/game';
import { SIDES, type BySide } from './game/sides';
import { MAX_PERIOD_COUNT, MAX_REGULATION_PERIOD_COUNT } from './periods/periods';
import { findCounterDefinition, findEventDefinition } from './sports/eventDefinitions';
import type { ScoringSystem } from './sports/scoringSystem';
import { SCORING_SYSTEMS } from './sports/scoringSystems';
import { nameSchema } from './teams/names';
import { TEAM_COLORS } from './teams/team';

// Database rows and backup files are both validated with these schemas.

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

/** One predicate rather than a pipe of four, because a list of games validates thousands of integers. */
function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.custom<number>(
    (value) =>
      typeof value === 'number' && Number.isInteger(value) && value >= minimum && value <= maximum,
    `Expected an integer from ${minimum} to ${maximum}`,
  );
}

export const countSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);
export const timestampSchema = createIntegerSchema(0, MAX_TIMESTAMP);
export const periodSchema = createIntegerSchema(1, MAX_PERIOD_COUNT);
export const regulationPeriodCountSchema = createIntegerSchema(1, MAX_REGULATION_PERIOD_COUNT);
export const idSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const nonEmptyNameSchema = v.pipe(nameSchema, v.nonEmpty());
export const sideSchema = v.picklist(SIDES);
export const teamColorSchema = v.picklist(TEAM_COLORS);
export const buttonLayoutSchema = v.picklist(BUTTON_LAYOUTS);
export const scoringSystemIdSchema = v.picklist(SCORING_SYSTEMS.map(({ id }) => id));
export const shirtNumberSchema = v.pipe(v.string(), v.regex(/^\d{1,3}$/));

export const localDateTimeSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d$/),
  // An impossible date, such as 30 February, does not survive the round trip.
  v.check((text) => new Date(`${text}Z`).toJSON() === `${text}.000Z`),
);

export function createEventTypeSchema(system: ScoringSystem): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check((type) => findEventDefinition(system, type) !== null),
  );
}

export function createBySideSchema<Value>(
  schema: v.GenericSchema<Value>,
): v.GenericSchema<BySide<Value>> {
  return v.object({ 1: schema, 2: schema });
}

export const scoreSchema = createBySideSchema(countSchema);

export const periodsSchema = v.array(
  v.object({
    startedAt: timestampSchema,
    endedAt: v.nullable(timestampSchema),
    origin: v.picklist(PERIOD_ORIGINS),
  }),
);

export const countersSchema = v.array(
  v.object({
    type: v.pipe(
      v.string(),
      v.check((type) => findCounterDefinition(type) !== null),
    ),
    isHidden: v.boolean(),
    sides: v.array(sideSchema),
  }),
);

export const enteredResultSchema = v.object({
  score: scoreSchema,
  goalCounts: v.nullable(scoreSchema),
  isAfterOvertime: v.boolean(),
});

export const checkAnswersSchema = v.object({
  keptIdleStarts: v.array(timestampSchema),
  areShotsTracked: createBySideSchema(v.nullable(v.boolean())),
  isScorelessConfirmed: v.boolean(),
});

export const tableRulesSchema = v.object({
  points: v.object({
    win: countSchema,
    draw: countSchema,
    loss: countSchema,
    overtimeWin: v.nullable(countSchema),
    overtimeLoss: v.nullable(countSchema),
  }),
  isHeadToHeadFirst: v.boolean(),
  adjustments: v.array(
    v.object({ teamName: nonEmptyNameSchema, points: v.pipe(v.number(), v.safeInteger()) }),
  ),
});

// Events and segments are too many for a schema each, so these predicates check them.

export function isTimestamp(value: number): boolean {
  return Number.isInteger(value) && value >= 0 && value <= MAX_TIMESTAMP;
}

export function isPeriodNumber(value: number): boolean {
  return Number.isInteger(value) && value >= 1 && value <= MAX_PERIOD_COUNT;
}
