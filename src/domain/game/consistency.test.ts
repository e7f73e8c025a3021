import { buildGame } from '../../../test/support/builders';
import { HOUR } from '../../../test/support/createTestPhone';
import { findInconsistency } from './consistency';

const FIRST_HALF = { startedAt: 100, endedAt: 200, origin: 'tap' };
const SECOND_HALF = { startedAt: 300, endedAt: 400, origin: 'manual' };
const EVENT = { side: 1, type: 'goal', period: 1, occurredAt: 150 };
const SEGMENT = { side: 1, period: 1, startedAt: 100, endedAt: 150 };
const RESULT = { score: { 1: 11, 2: 5 }, goalCounts: null, isAfterOvertime: false };

/** Returns a finished game of two halves. */
function buildRecord({ events = [], segments = [], ...fields }) {
  const game = buildGame({
    state: 'finished',
    currentPeriod: 2,
    periods: [FIRST_HALF, SECOND_HALF],
    createdAt: 100,
    lastTapAt: 300,
    updatedAt: 400,
    finishedAt: 400,
    ...fields,
  });
  return { game, events, segments };
}

function buildHurlingResult(goalCounts) {
  return { scoringSystemId: 'hurling', enteredResult: { ...RESULT, goalCounts } };
}

test.each([
  ['a first period that starts before the game was set up', { createdAt: 150 }],
  ['a voided event in a dropped overtime', { events: [{ ...EVENT, period: 3, isVoided: true }] }],
  ['an event that was moved', { events: [{ ...EVENT, period: 2, isCorrection: true }] }],
  ['a voided segment under another', { segments: [SEGMENT, { ...SEGMENT, isVoided: true }] }],
  ['an empty segment under another', { segments: [SEGMENT, { ...SEGMENT, endedAt: 100 }] }],
  ['a shootout after a score was corrected', { events: [EVENT], shootout: { 1: 4, 2: 3 } }],
  ['an entered result with goals and points', buildHurlingResult({ 1: 3, 2: 0 })],
])('%s is accepted', (_description, fields) => {
  expect(findInconsistency(buildRecord(fields))).toBeNull();
});

describe.each(
  Object.entries({
    stateMismatch: {
      'an unfinished incomplete game': { state: 'paused', finishedAt: null, isIncomplete: true },
      'a tap after the last write': { lastTapAt: 401 },
      'a level shootout': { shootout: { 1: 4, 2: 4 } },
      'an entered result with an event': { enteredResult: RESULT, events: [EVENT] },
      'an entered result without its goals': buildHurlingResult(null),
      'goals that exceed the entered score': buildHurlingResult({ 1: 4, 2: 0 }),
    },
    periodOrder: {
      'overlapping periods': { periods: [{ ...FIRST_HALF, endedAt: 301 }, SECOND_HALF] },
      'a period in play after the end': {
        periods: [FIRST_HALF, { ...SECOND_HALF, endedAt: null }],
      },
      'an ended period that is live': { state: 'paused', finishedAt: null },
      'a skipped period with a length': { periods: [{ ...FIRST_HALF, origin: 'skipped' }] },
      'a gap before the current period': { currentPeriod: 4 },
    },
    eventOutsidePeriod: {
      'an event during the break': { events: [{ ...EVENT, occurredAt: 250 }] },
      'an event added to no period': { events: [{ ...EVENT, period: 3, isCorrection: true }] },
    },
    segmentDuration: {
      'a voided segment over the cap': {
        segments: [{ ...SEGMENT, endedAt: 7 * HOUR, isVoided: true }],
      },
    },
    segmentOverlap: { 'two counted segments at once': { segments: [SEGMENT, SEGMENT] } },
    segmentOutsidePeriod: {
      'a segment that runs into the break': { segments: [{ ...SEGMENT, endedAt: 250 }] },
    },
  }),
)('%s', (expected, cases) => {
  test.each(Object.entries(cases))('is found for %s', (_description, fields) => {
    expect(findInconsistency(buildRecord(fields))).toBe(expected);
  });
});
