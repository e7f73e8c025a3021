import { isTimestamp } from '../../domain/fieldSchemas';
import type { StatEvent } from '../../domain/game/events';
import type { ClosedSegment } from '../../domain/game/game';
import type { BackupGame } from './version2Schema';

// A game has thousands of rows but few distinct kinds, so a row is the index of its kind and its
// times, in one flat array of numbers. A false flag is undefined, which JSON.stringify omits.

const NUMBERS_PER_EVENT = 2;
const NUMBERS_PER_SEGMENT = 3;

type EncodedEvents = Pick<BackupGame, 'eventKinds' | 'events'>;
type EncodedSegments = Pick<BackupGame, 'segmentKinds' | 'segments'>;
type Attribution = BackupGame['attributions'][number];

export function encodeEvents(
  rows: Omit<StatEvent, 'sequence' | 'playerId' | 'assistPlayerId'>[],
): EncodedEvents {
  const encoded: EncodedEvents = { eventKinds: [], events: [] };
  const kindIndexes = new Map<string, number>();
  let previousTimestamp = 0;
  for (const { side, type, period, occurredAt, isVoided, isCorrection } of rows) {
    const key = `${side} ${period} ${isVoided} ${isCorrection} ${type}`;
    const kindIndex = kindIndexes.get(key) ?? kindIndexes.size;
    if (kindIndex === kindIndexes.size) {
      kindIndexes.set(key, kindIndex);
      encoded.eventKinds.push({
        side,
        type,
        period,
        isVoided: isVoided || undefined,
        isCorrection: isCorrection || undefined,
      });
    }
    encoded.events.push(kindIndex, occurredAt - previousTimestamp);
    previousTimestamp = occurredAt;
  }
  return encoded;
}

/** Returns the events without players, or null if a number is missing or out of range. */
export function decodeEvents({ eventKinds, events }: EncodedEvents): StatEvent[] | null {
  const rows: StatEvent[] = [];
  let occurredAt = 0;
  for (let index = 0; index < events.length; index += NUMBERS_PER_EVENT) {
    const kind = eventKinds[events[index] ?? NaN];
    occurredAt += events[index + 1] ?? NaN;
    if (!kind || !isTimestamp(occurredAt)) {
      return null;
    }
    rows.push({
      sequence: rows.length + 1,
      side: kind.side,
      type: kind.type,
      period: kind.period,
      occurredAt,
      isVoided: kind.isVoided ?? false,
      isCorrection: kind.isCorrection ?? false,
      playerId: null,
      assistPlayerId: null,
    });
  }
  return rows;
}

/** Returns the indexes of each player's events and assists, in order of first appearance. */
export function listAttributions(events: StatEvent[]): Attribution[] {
  const attributions = new Map<string, Attribution>();

  function getAttribution(playerId: string): Attribution {
    const attribution = attributions.get(playerId) ?? { playerId, events: [], assists: [] };
    attributions.set(playerId, attribution);
    return attribution;
  }

  events.forEach(({ playerId, assistPlayerId }, index) => {
    if (playerId !== null) {
      getAttribution(playerId).events.push(index);
    }
    if (assistPlayerId !== null) {
      getAttribution(assistPlayerId).assists.push(index);
    }
  });
  return Array.from(attributions.values());
}

/** Sets the players of `events` in place. Returns false if an index is out of range or repeated. */
export function applyAttributions(events: StatEvent[], attributions: Attribution[]): boolean {
  function setPlayer(index: number, field: 'playerId' | 'assistPlayerId', id: string): boolean {
    const event = events[index];
    if (event?.[field] !== null) {
      return false;
    }
    event[field] = id;
    return true;
  }

  return attributions.every(
    ({ playerId, events: eventIndexes, assists }) =>
      eventIndexes.every((index) => setPlayer(index, 'playerId', playerId)) &&
      assists.every((index) => setPlayer(index, 'assistPlayerId', playerId)),
  );
}

export function encodeSegments(
  rows: Omit<ClosedSegment, 'sequence' | 'openedBy'>[],
): EncodedSegments {
  const encoded: EncodedSegments = { segmentKinds: [], segments: [] };
  const kindIndexes = new Map<string, number>();
  let previousEnd = 0;
  for (const { side, period, startedAt, endedAt, isVoided } of rows) {
    const key = `${side} ${period} ${isVoided}`;
    const kindIndex = kindIndexes.get(key) ?? kindIndexes.size;
    if (kindIndex === kindIndexes.size) {
      kindIndexes.set(key, kindIndex);
      encoded.segmentKinds.push({ side, period, isVoided: isVoided || undefined });
    }
    encoded.segments.push(kindIndex, startedAt - previousEnd, endedAt - startedAt);
    previousEnd = endedAt;
  }
  return encoded;
}

/** Returns null if a number is missing or out of range. */
export function decodeSegments({
  segmentKinds,
  segments,
}: EncodedSegments): ClosedSegment[] | null {
  const rows: ClosedSegment[] = [];
  let endedAt = 0;
  for (let index = 0; index < segments.length; index += NUMBERS_PER_SEGMENT) {
    const kind = segmentKinds[segments[index] ?? NaN];
    const startedAt = endedAt + (segments[index + 1] ?? NaN);
    endedAt = startedAt + (segments[index + 2] ?? NaN);
    if (!kind || !isTimestamp(startedAt) || !isTimestamp(endedAt)) {
      return null;
    }
    rows.push({
      sequence: rows.length + 1,
      side: kind.side,
      period: kind.period,
      startedAt,
      endedAt,
      isVoided: kind.isVoided ?? false,
      openedBy: null,
    });
  }
  return rows;
}
