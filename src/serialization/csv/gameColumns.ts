import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import { formatGameScore } from '../../domain/formatting/formatScore';
import type { Game } from '../../domain/game/game';
import { getProgressLabel } from '../../domain/game/gameStatus';
import { getScore, getShootout, getWinner, isResult } from '../../domain/game/score';
import { getOpponent, type Side } from '../../domain/game/sides';
import { getPeriodName, getShortPeriodName } from '../../domain/periods/periods';
import { getScoringSystem, isPlayedInSets } from '../../domain/sports/scoringSystems';
import { getDistinctName } from '../../domain/teams/names';
import type { CsvRow } from './csvWriter';

// The columns that every CSV of a game has.

export const LEADING_HEADERS = ['Game ID', 'Date', 'Sport', 'Status', 'Team', 'Opponent', 'Period'];

export const RESULT_HEADERS = [
  'Competition',
  'Scoring',
  'Game score',
  'Team game score',
  'Opponent game score',
  'Team shootout',
  'Opponent shootout',
  'Result',
];

function formatPeriod(game: Game, period: number | null): string {
  if (period === null) {
    return 'Full game';
  }
  // An Italian or Portuguese spreadsheet reads "Set 1" as 1 September.
  return isPlayedInSets(game)
    ? `${getShortPeriodName(game, period)} set`
    : getPeriodName(game, period);
}

export function listLeadingCells(game: Game, side: Side, period: number | null): CsvRow {
  return [
    game.id,
    { localDateTime: game.playedAt },
    game.sport,
    getProgressLabel(game),
    getDistinctName(game.teams, side),
    getDistinctName(game.teams, getOpponent(side)),
    formatPeriod(game, period),
  ];
}

function formatOutcome(game: Game, side: Side): string {
  const winner = getWinner(game);
  if (winner === null) {
    return 'Draw';
  }
  return winner === side ? 'Win' : 'Loss';
}

export function listResultCells(game: Game, side: Side): CsvRow {
  const opponent = getOpponent(side);
  const score = getScore(game);
  const shootout = getShootout(game);
  return [
    game.competition,
    getScoringSystem(game).name,
    formatGameScore(game, side),
    score[side],
    score[opponent],
    shootout?.[side] ?? null,
    shootout?.[opponent] ?? null,
    isResult(game) ? formatOutcome(game, side) : null,
  ];
}

/** Durations are whole seconds, because a spreadsheet reads "29:10" as hours and minutes. */
export function convertToSeconds(durationMs: number | null): number | null {
  return durationMs === null ? null : millisecondsToSeconds(durationMs);
}
