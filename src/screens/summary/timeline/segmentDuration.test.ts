import { MINUTE } from '../../../../test/support/createTestPhone';
import { holdPossession, readRecord, startTestGame } from '../../../../test/support/storeSteps';
import {
  endLivePeriod,
  pausePossession,
  setPossession,
} from '../../../state/actions/live/liveActions';
import { getDurationLimits, parseSegmentDuration } from './segmentDuration';

const LIMITS = {
  recordedMs: 2 * MINUTE + 5_400,
  maxMs: 3 * MINUTE + 250,
  reason: 'The half ends then.',
};

test.each([
  ['1', '30', 90_000],
  ['', ' 45 ', 45_000],
  ['0', '150', 150_000],
  ['2', '05', LIMITS.recordedMs],
  ['3', '00', LIMITS.maxMs],
])('"%s" minutes and "%s" seconds are %i ms', (minutes, seconds, durationMs) => {
  expect(parseSegmentDuration({ minutes, seconds }, LIMITS)).toEqual({ durationMs, error: null });
});

test.each([
  ['3', '1', 'Enter 3:00 or less. The half ends then.'],
  ['', '', 'at least 1 second'],
  ['1.5', '0', 'whole minutes and seconds'],
  ['1', '-5', 'whole minutes and seconds'],
])('"%s" minutes and "%s" seconds are rejected with "%s"', (minutes, seconds, expected) => {
  expect(parseSegmentDuration({ minutes, seconds }, LIMITS).error).toContain(expected);
});

test.each([
  ['The next possession starts then.', (stores) => setPossession(stores, 2)],
  ['It began only that long ago.', pausePossession],
  ['The half ends then.', endLivePeriod],
])('the limit is explained as "%s"', (reason, closeOpenSegment) => {
  const stores = startTestGame();
  holdPossession(stores, 1, MINUTE);
  closeOpenSegment(stores);
  const record = readRecord(stores);

  const limits = getDurationLimits(record, record.segments[0], record.game.updatedAt);

  expect(limits).toEqual({ recordedMs: MINUTE, maxMs: MINUTE, reason });
});
