import {
  INVALID_DURATION_MESSAGE,
  parseDuration,
  type DurationInput,
} from '../../../components/game/clock/durationInput';
import {
  findNeighbors,
  getMaxDurationMs,
  MIN_SEGMENT_MS,
} from '../../../domain/corrections/segmentCorrections';
import { formatDuration, formatDurationInWords } from '../../../domain/formatting/format';
import type { ClosedSegment, GameRecord } from '../../../domain/game/game';
import { getDurationMs, MAX_SEGMENT_MS } from '../../../domain/game/possession';
import { getPeriodNoun } from '../../../domain/periods/periods';

interface DurationLimits {
  recordedMs: number;
  maxMs: number;
  /** Says what sets `maxMs`. */
  reason: string;
}

type ParsedDuration = { durationMs: number; error: null } | { durationMs: null; error: string };

function describeLimit(record: GameRecord, segment: ClosedSegment, maxMs: number): string {
  if (maxMs === MAX_SEGMENT_MS) {
    return `A possession can last ${formatDurationInWords(maxMs)} at most.`;
  }
  if (findNeighbors(record, segment).next?.period === segment.period) {
    return 'The next possession starts then.';
  }
  return record.game.periods[segment.period - 1]?.endedAt === null
    ? 'It began only that long ago.'
    : `The ${getPeriodNoun(record.game)} ends then.`;
}

export function getDurationLimits(
  record: GameRecord,
  segment: ClosedSegment,
  timestamp: number,
): DurationLimits {
  const maxMs = getMaxDurationMs(record, segment, timestamp);
  return {
    recordedMs: getDurationMs(segment),
    maxMs,
    reason: describeLimit(record, segment, maxMs),
  };
}

/** The recorded length and the limit keep the milliseconds that the fields do not show. */
export function parseSegmentDuration(
  input: DurationInput,
  { recordedMs, maxMs, reason }: DurationLimits,
): ParsedDuration {
  const typedMs = parseDuration(input);
  if (typedMs === null) {
    return { durationMs: null, error: INVALID_DURATION_MESSAGE };
  }
  const isTyped = (durationMs: number): boolean =>
    formatDuration(durationMs) === formatDuration(typedMs);
  if (isTyped(recordedMs)) {
    return { durationMs: recordedMs, error: null };
  }
  if (typedMs < MIN_SEGMENT_MS) {
    return { durationMs: null, error: 'Enter at least 1 second, or tap Remove.' };
  }
  if (typedMs > maxMs) {
    return { durationMs: null, error: `Enter ${formatDuration(maxMs)} or less. ${reason}` };
  }
  return { durationMs: isTyped(maxMs) ? maxMs : typedMs, error: null };
}
