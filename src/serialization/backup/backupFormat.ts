import * as v from 'valibot';
import {
  buttonLayoutSchema,
  idSchema,
  nonEmptyNameSchema,
  periodSchema,
  regulationPeriodCountSchema,
  sideSchema,
  teamColorSchema,
  timestampSchema,
} from '../../domain/fieldSchemas';
import { countEvents } from '../../domain/game/eventCounts';
import type { GameRecord } from '../../domain/game/game';
import { createDefaultSetup } from '../../domain/game/gameSetup';
import { createGame } from '../../domain/game/lifecycle';
import { closeSegment, sumSegmentTimes } from '../../domain/game/possession';
import { FALLBACK_NAMES } from '../../domain/teams/names';

export const BACKUP_FORMAT = 'team-stats-backup';
export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_BYTES = 100_000_000;

// `sanitizeName` removes U+FFFD, so in a file it can only stand for bytes that are not UTF-8.
const backupNameSchema = v.pipe(v.string(), v.excludes('\uFFFD'), nonEmptyNameSchema);

const eventSchema = v.object({
  team: sideSchema,
  type: v.picklist<string[]>(['goal', 'shotOnNet', 'shotMiss', 'passComplete', 'passAttempt']),
  period: periodSchema,
  occurredAt: timestampSchema,
  isVoided: v.optional(v.boolean()),
  isCorrection: v.optional(v.boolean()),
});

const segmentSchema = v.object({
  team: sideSchema,
  period: periodSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
});

export const backupGameSchema = v.object({
  id: idSchema,
  team1Name: backupNameSchema,
  team1Color: teamColorSchema,
  team2Name: backupNameSchema,
  team2Color: teamColorSchema,
  sport: v.nullable(backupNameSchema),
  regulationPeriodCount: regulationPeriodCountSchema,
  buttonLayout: buttonLayoutSchema,
  isAutomaticPossession: v.boolean(),
  state: v.picklist(['setup', 'paused', 'finished']),
  possessionTeam: v.nullable(sideSchema),
  currentPeriod: periodSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  finishedAt: v.nullable(timestampSchema),
  periods: v.array(v.object({ startedAt: timestampSchema })),
  events: v.array(eventSchema),
  segments: v.array(segmentSchema),
});

type BackupGame = v.InferOutput<typeof backupGameSchema>;

/** A running game is converted as if it had been paused at `timestamp`. */
export function convertToBackupGame(
  { game, events, segments }: GameRecord,
  timestamp: number,
): BackupGame {
  return {
    id: game.id,
    team1Name: game.teams[1].name,
    team1Color: game.teams[1].color,
    team2Name: game.teams[2].name,
    team2Color: game.teams[2].color,
    sport: game.sport,
    regulationPeriodCount: game.regulationPeriodCount,
    buttonLayout: game.buttonLayout,
    isAutomaticPossession: game.isAutomaticPossession,
    state: game.state === 'running' ? 'paused' : game.state,
    possessionTeam: game.possessionSide,
    currentPeriod: game.currentPeriod,
    createdAt: game.createdAt,
    updatedAt: game.state === 'running' ? timestamp : game.updatedAt,
    finishedAt: game.finishedAt,
    periods: game.periods.map(({ startedAt }) => ({ startedAt })),
    // JSON.stringify omits undefined, so a false flag takes no space in the file.
    events: events.map(({ side, type, period, occurredAt, isVoided, isCorrection }) => ({
      team: side,
      type,
      period,
      occurredAt,
      isVoided: isVoided || undefined,
      isCorrection: isCorrection || undefined,
    })),
    segments: segments.map((segment) => {
      const { side, period, startedAt, endedAt } = closeSegment(segment, timestamp);
      return { team: side, period, startedAt, endedAt };
    }),
  };
}

/** The returned game has no `clockReference`. An unfinished one needs it before it is stored. */
export function convertToGameRecord(backupGame: BackupGame): GameRecord {
  const events = backupGame.events.map(
    ({ team: side, type, period, occurredAt, isVoided = false, isCorrection = false }, index) => ({
      sequence: index + 1,
      side,
      type,
      period,
      occurredAt,
      isVoided,
      isCorrection,
      playerId: null,
      assistPlayerId: null,
    }),
  );
  const segments = backupGame.segments.map(({ team: side, period, startedAt, endedAt }, index) => ({
    sequence: index + 1,
    side,
    period,
    startedAt,
    endedAt,
    isVoided: false,
    openedBy: null,
  }));
  return {
    game: {
      ...createGame(backupGame.id, createDefaultSetup(FALLBACK_NAMES), {
        wallClockMs: backupGame.createdAt,
        uptimeMs: 0,
        bootCount: null,
      }),
      teams: {
        1: { name: backupGame.team1Name, color: backupGame.team1Color },
        2: { name: backupGame.team2Name, color: backupGame.team2Color },
      },
      sport: backupGame.sport,
      regulationPeriodCount: backupGame.regulationPeriodCount,
      buttonLayout: backupGame.buttonLayout,
      isAutomaticPossession: backupGame.isAutomaticPossession,
      state: backupGame.state,
      possessionSide: backupGame.possessionTeam,
      openSegment: null,
      possessionMs: sumSegmentTimes(segments),
      periodCounts: countEvents(events),
      latestEvent: events.filter((event) => !event.isVoided).at(-1) ?? null,
      currentPeriod: backupGame.currentPeriod,
      periods: backupGame.periods.map(({ startedAt }, index) => ({
        startedAt,
        endedAt:
          backupGame.periods[index + 1]?.startedAt ??
          (index + 1 < backupGame.currentPeriod ? backupGame.updatedAt : backupGame.finishedAt),
        origin: 'tap',
      })),
      lastSequence: Math.max(events.length, segments.length),
      lastTapAt: backupGame.updatedAt,
      createdAt: backupGame.createdAt,
      updatedAt: backupGame.updatedAt,
      finishedAt: backupGame.finishedAt,
      clockReference: null,
    },
    events,
    segments,
  };
}

/** Compares everything except `updatedAt`, which a reboot changes without changing the game. */
export function hasSameContent(first: BackupGame, second: BackupGame): boolean {
  return JSON.stringify({ ...first, updatedAt: 0 }) === JSON.stringify({ ...second, updatedAt: 0 });
}
