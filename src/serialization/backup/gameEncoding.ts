import { countEvents } from '../../domain/game/eventCounts';
import { findLatestEvent } from '../../domain/game/events';
import type { GameRecord } from '../../domain/game/game';
import { closeSegment, sumSegmentTimes } from '../../domain/game/possession';
import { findEventDefinition } from '../../domain/sports/eventDefinitions';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import {
  applyAttributions,
  decodeEvents,
  decodeSegments,
  encodeEvents,
  encodeSegments,
  listAttributions,
} from './rowEncoding';
import type { BackupGame } from './version2Schema';

/** A running game is encoded as if it had been paused at `timestamp`. */
export function encodeGame({ game, events, segments }: GameRecord, timestamp: number): BackupGame {
  // A segment that Undo voided is put back only through `openedBy`, which a backup does not hold.
  const closedSegments = segments
    .filter(({ isVoided, openedBy }) => !isVoided || openedBy === null)
    .map((segment) => closeSegment(segment, timestamp));
  return {
    id: game.id,
    teams: game.teams,
    sport: game.sport,
    scoringSystemId: game.scoringSystemId,
    hasScoringOverride: game.hasScoringOverride,
    regulationPeriodCount: game.regulationPeriodCount,
    buttonLayout: game.buttonLayout,
    isAutomaticPossession: game.isAutomaticPossession,
    counters: game.counters,
    competition: game.competition,
    state: game.state === 'running' ? 'paused' : game.state,
    isIncomplete: game.isIncomplete,
    playedAt: game.playedAt,
    isDateEdited: game.isDateEdited,
    possessionSide: game.possessionSide,
    currentPeriod: game.currentPeriod,
    periods: game.periods,
    shootout: game.shootout,
    enteredResult: game.enteredResult,
    checkAnswers: game.checkAnswers,
    lastTapAt: game.lastTapAt,
    createdAt: game.createdAt,
    updatedAt: game.state === 'running' ? timestamp : game.updatedAt,
    finishedAt: game.finishedAt,
    ...encodeEvents(events),
    attributions: listAttributions(events),
    ...encodeSegments(closedSegments),
  };
}

/** A field whose value does not fit the game's other fields. */
export class InvalidFieldError extends Error {
  readonly field: keyof BackupGame;

  constructor(field: keyof BackupGame) {
    super(`The field ${field} of a backup game is invalid`);
    this.field = field;
  }
}

function assertField(isValid: boolean, field: keyof BackupGame): asserts isValid {
  if (!isValid) {
    throw new InvalidFieldError(field);
  }
}

/**
 * Throws an InvalidFieldError. The returned game has no `clockReference`, which an unfinished one
 * needs before it is stored.
 */
export function decodeGame({
  eventKinds,
  events: eventNumbers,
  attributions,
  segmentKinds,
  segments: segmentNumbers,
  ...fields
}: BackupGame): GameRecord {
  const system = getScoringSystem(fields);
  const events = decodeEvents({ eventKinds, events: eventNumbers });
  const segments = decodeSegments({ segmentKinds, segments: segmentNumbers });
  const areTypesKnown = eventKinds.every(({ type }) => findEventDefinition(system, type));
  assertField(fields.enteredResult === null || fields.state === 'finished', 'enteredResult');
  assertField(areTypesKnown, 'eventKinds');
  assertField(events !== null, 'events');
  assertField(segments !== null, 'segments');
  const arePlayersSet = applyAttributions(events, attributions);
  assertField(arePlayersSet, 'attributions');
  return {
    game: {
      ...fields,
      openSegment: null,
      possessionMs: sumSegmentTimes(segments.filter((segment) => !segment.isVoided)),
      periodCounts: countEvents(events),
      latestEvent: findLatestEvent(events),
      lastSequence: Math.max(events.length, segments.length),
      clockReference: null,
    },
    events,
    segments,
  };
}

/**
 * Ignores what changes without the user: `updatedAt` at a reboot, and the two fields that version 1
 * lacks, of which `playedAt` then depends on the phone's time zone.
 */
function formatContent(game: BackupGame): string {
  const playedAt = game.isDateEdited || game.enteredResult ? game.playedAt : null;
  return JSON.stringify({ ...game, playedAt, updatedAt: null, lastTapAt: null });
}

export function hasSameContent(first: BackupGame, second: BackupGame): boolean {
  return formatContent(first) === formatContent(second);
}
