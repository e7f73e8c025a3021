import { convertToLocalDateTime } from '../../domain/formatting/formatDate';
import type { Period } from '../../domain/game/game';
import { encodeEvents, encodeSegments } from './rowEncoding';
import type { Version1Game } from './version1Schema';
import type { BackupGame } from './version2Schema';

/** Version 1 did not store when a period ended, so it gets the latest time possible. */
function upgradePeriods({ periods, currentPeriod, state, updatedAt }: Version1Game): Period[] {
  return periods.map(({ startedAt }, index) => {
    const isInPlay = index + 1 === currentPeriod && state !== 'finished';
    const endedAt = isInPlay ? null : (periods[index + 1]?.startedAt ?? updatedAt);
    return { startedAt, endedAt, origin: 'tap' };
  });
}

/**
 * Gives the same game as `migrateToVersion2`, with the fields in the order of `version2GameSchema`,
 * so that an old backup equals the upgraded database.
 */
export function upgradeVersion1Game(game: Version1Game): BackupGame {
  const events = game.events.map((event) => ({
    side: event.team,
    type: event.type,
    period: event.period,
    occurredAt: event.occurredAt,
    isVoided: event.isVoided ?? false,
    isCorrection: event.isCorrection ?? false,
  }));
  const segments = game.segments.map(({ team, period, startedAt, endedAt }) => ({
    side: team,
    period,
    startedAt,
    endedAt,
    isVoided: false,
  }));
  return {
    id: game.id,
    teams: {
      1: { name: game.team1Name, color: game.team1Color },
      2: { name: game.team2Name, color: game.team2Color },
    },
    sport: game.sport,
    scoringSystemId: 'goals',
    hasScoringOverride: false,
    regulationPeriodCount: game.regulationPeriodCount,
    buttonLayout: game.buttonLayout,
    isAutomaticPossession: game.isAutomaticPossession,
    counters: [],
    competition: null,
    state: game.state,
    isIncomplete: false,
    playedAt: convertToLocalDateTime(game.createdAt),
    isDateEdited: false,
    possessionSide: game.possessionTeam,
    currentPeriod: game.currentPeriod,
    periods: upgradePeriods(game),
    shootout: null,
    enteredResult: null,
    checkAnswers: {
      keptIdleStarts: [],
      areShotsTracked: { 1: null, 2: null },
      isScorelessConfirmed: false,
    },
    lastTapAt: game.updatedAt,
    createdAt: game.createdAt,
    updatedAt: game.updatedAt,
    finishedAt: game.finishedAt,
    ...encodeEvents(events),
    attributions: [],
    ...encodeSegments(segments),
  };
}
