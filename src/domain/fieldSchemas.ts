import * as v from 'valibot';
import { STAT_EVENT_TYPES } from './game/events';
import { BUTTON_LAYOUTS } from './game/game';
import { MAX_PERIOD_COUNT, MAX_REGULATION_PERIOD_COUNT } from './game/periods';
import { SIDES } from './game/sides';
import { nameSchema } from './teams/names';
import { TEAM_COLORS } from './teams/team';

// Database rows and backup files are both validated with these schemas.

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

export const countSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);
export const timestampSchema = createIntegerSchema(0, MAX_TIMESTAMP);
export const periodSchema = createIntegerSchema(1, MAX_PERIOD_COUNT);
export const regulationPeriodCountSchema = createIntegerSchema(1, MAX_REGULATION_PERIOD_COUNT);
export const gameIdSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const nonEmptyNameSchema = v.pipe(nameSchema, v.nonEmpty());
export const sideSchema = v.picklist(SIDES);
export const teamColorSchema = v.picklist(TEAM_COLORS);
export const eventTypeSchema = v.picklist(STAT_EVENT_TYPES);
export const buttonLayoutSchema = v.picklist(BUTTON_LAYOUTS);
