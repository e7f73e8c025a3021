import * as v from 'valibot';
import {
  buttonLayoutSchema,
  checkAnswersSchema,
  countersSchema,
  createBySideSchema,
  enteredResultSchema,
  idSchema,
  localDateTimeSchema,
  nonEmptyNameSchema,
  periodSchema,
  periodsSchema,
  regulationPeriodCountSchema,
  scoreSchema,
  scoringSystemIdSchema,
  shirtNumberSchema,
  sideSchema,
  tableRulesSchema,
  teamColorSchema,
  timestampSchema,
} from '../../domain/fieldSchemas';
import { listShownCounterTypes } from '../../domain/setup/gameCounters';
import { MAX_COUNTER_COUNT } from '../../domain/sports/counters';
import { getNameKey } from '../../domain/teams/names';

// docs/file-formats.md describes each field.

// `sanitizeName` removes U+FFFD, so in a file it can only stand for bytes that are not UTF-8.
const nameSchema = v.pipe(v.string(), v.excludes('\uFFFD'), nonEmptyNameSchema);

const integersSchema = v.custom<number[]>(
  (values) => Array.isArray(values) && values.every(Number.isSafeInteger),
);

function areDistinct(keys: string[]): boolean {
  return new Set(keys).size === keys.length;
}

const competitionSchema = v.object({
  name: nameSchema,
  sport: v.nullable(nameSchema),
  scoringSystemId: scoringSystemIdSchema,
  rules: tableRulesSchema,
});

const playerSchema = v.pipe(
  v.object({
    id: idSchema,
    teamName: nameSchema,
    shirtNumber: v.nullable(shirtNumberSchema),
    name: v.nullable(nameSchema),
    isRetired: v.boolean(),
  }),
  v.check(({ shirtNumber, name }) => shirtNumber !== null || name !== null),
);

export const version2HeaderSchema = v.object({
  formatVersion: v.literal(2),
  savedAt: timestampSchema,
  autoAskTeamNames: v.array(nameSchema),
  competitions: v.pipe(
    v.array(competitionSchema),
    v.check((competitions) => areDistinct(competitions.map(({ name }) => getNameKey(name)))),
  ),
  players: v.pipe(
    v.array(playerSchema),
    v.check((players) => areDistinct(players.map(({ id }) => id))),
  ),
});

export const version2GameSchema = v.object({
  id: idSchema,
  teams: createBySideSchema(v.object({ name: nameSchema, color: teamColorSchema })),
  sport: v.nullable(nameSchema),
  scoringSystemId: scoringSystemIdSchema,
  hasScoringOverride: v.boolean(),
  regulationPeriodCount: regulationPeriodCountSchema,
  buttonLayout: buttonLayoutSchema,
  isAutomaticPossession: v.boolean(),
  counters: v.pipe(
    countersSchema,
    v.everyItem(({ type }) => v.is(nameSchema, type) && v.parse(nameSchema, type) === type),
    v.check((counters) => areDistinct(counters.map(({ type }) => type))),
    v.check((counters) => listShownCounterTypes({ counters }).length <= MAX_COUNTER_COUNT),
  ),
  competition: v.nullable(nameSchema),
  state: v.picklist(['setup', 'paused', 'finished']),
  isIncomplete: v.boolean(),
  playedAt: localDateTimeSchema,
  isDateEdited: v.boolean(),
  possessionSide: v.nullable(sideSchema),
  currentPeriod: periodSchema,
  periods: periodsSchema,
  shootout: v.nullable(scoreSchema),
  enteredResult: v.nullable(enteredResultSchema),
  checkAnswers: checkAnswersSchema,
  lastTapAt: timestampSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  finishedAt: v.nullable(timestampSchema),
  eventKinds: v.array(
    v.object({
      side: sideSchema,
      type: nameSchema,
      period: periodSchema,
      isVoided: v.optional(v.boolean()),
      isCorrection: v.optional(v.boolean()),
    }),
  ),
  events: integersSchema,
  attributions: v.array(
    v.object({ playerId: idSchema, events: integersSchema, assists: integersSchema }),
  ),
  segmentKinds: v.array(
    v.object({ side: sideSchema, period: periodSchema, isVoided: v.optional(v.boolean()) }),
  ),
  segments: integersSchema,
});

export type BackupGame = v.InferOutput<typeof version2GameSchema>;
