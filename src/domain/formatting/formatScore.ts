import { getEventCounts, type EventCounts } from '../game/eventCounts';
import type { GameFacts } from '../game/game';
import {
  calculateGoalPoints,
  calculateScore,
  getScore,
  getShootout,
  type ScoredGame,
} from '../game/score';
import { getOpponent, mapSides, SIDES, type BySide, type Side } from '../game/sides';
import type { ScoringSystem } from '../sports/scoringSystem';
import { getScoringSystem, isPlayedInSets } from '../sports/scoringSystems';
import { findSport } from '../sports/sportLabels';
import { getDistinctName } from '../teams/names';
import type { TeamIdentity } from '../teams/team';

/** One side's score. */
export interface ScoreParts {
  total: number;
  /** The goals and the other points, such as "1-08" or "12.18". Null in other score formats. */
  breakdown: string | null;
}

function createScoreParts(system: ScoringSystem, total: number, goalCount: number): ScoreParts {
  const { scoreFormat } = system;
  if (scoreFormat.kind !== 'goalsAndPoints') {
    return { total, breakdown: null };
  }
  const otherPoints = total - calculateGoalPoints(system, goalCount);
  const pointsText = String(otherPoints).padStart(scoreFormat.pointDigitCount, '0');
  return { total, breakdown: `${goalCount}${scoreFormat.separator}${pointsText}` };
}

function countGoals({ scoreFormat }: ScoringSystem, counts: EventCounts): number {
  return scoreFormat.kind === 'goalsAndPoints' ? (counts[scoreFormat.goalType] ?? 0) : 0;
}

/** Returns the points that `counts` make: those of a period, a player or a moment in a game. */
export function calculateScoreParts(system: ScoringSystem, counts: EventCounts): ScoreParts {
  return createScoreParts(system, calculateScore(system, counts), countGoals(system, counts));
}

export function getGameScoreParts(game: ScoredGame): BySide<ScoreParts> {
  const system = getScoringSystem(game);
  const score = getScore(game);
  const counts = getEventCounts(game);
  return mapSides((side) =>
    createScoreParts(
      system,
      score[side],
      game.enteredResult?.goalCounts?.[side] ?? countGoals(system, counts[side]),
    ),
  );
}

/** Returns the points of one period, or of every period when `period` is null. */
export function getPeriodScoreParts(game: ScoredGame, period: number | null): BySide<ScoreParts> {
  const system = getScoringSystem(game);
  const counts = getEventCounts(game, period);
  return mapSides((side) => calculateScoreParts(system, counts[side]));
}

/** Returns the points that the next score adds to: the current set's, or else the game's. */
export function getLiveScoreParts(game: ScoredGame): BySide<ScoreParts> {
  return getPeriodScoreParts(game, isPlayedInSets(game) ? game.currentPeriod : null);
}

/** Formats as "2" or "1-08 (11)". */
export function formatSideScore({ total, breakdown }: ScoreParts): string {
  return breakdown === null ? String(total) : `${breakdown} (${total})`;
}

/** Formats as "2–1" or "1-08 (11) – 0-09 (9)". */
export function formatScoreParts(first: ScoreParts, second: ScoreParts): string {
  return [first, second].map(formatSideScore).join(first.breakdown === null ? '–' : ' – ');
}

/** Formats two plain numbers as "2–1". */
export function formatScore(score: BySide<number>): string {
  return `${score[1]}–${score[2]}`;
}

export function formatPeriodScore(game: ScoredGame, period: number): string {
  const parts = getPeriodScoreParts(game, period);
  return formatScoreParts(parts[1], parts[2]);
}

/** Formats as "4–3 pens", or returns null when no shootout decided the game. */
export function formatShootout(game: GameFacts, firstSide: Side = 1): string | null {
  const shootout = getShootout(game);
  if (!shootout) {
    return null;
  }
  const noun = findSport(game.sport)?.shootoutNoun ?? 'shootout';
  return `${shootout[firstSide]}–${shootout[getOpponent(firstSide)]} ${noun}`;
}

function appendShootout(text: string, shootoutText: string | null): string {
  return shootoutText === null ? text : `${text} (${shootoutText})`;
}

/** Formats as "2–1" or "1–1 (4–3 pens)". */
export function formatGameScore(game: GameFacts, firstSide: Side = 1): string {
  const parts = getGameScoreParts(game);
  return appendShootout(
    formatScoreParts(parts[firstSide], parts[getOpponent(firstSide)]),
    formatShootout(game, firstSide),
  );
}

/** Formats as "Hawks 2–1 Owls". */
export function formatNamedScore(teams: BySide<TeamIdentity>, parts: BySide<ScoreParts>): string {
  const names = mapSides((side) => getDistinctName(teams, side));
  return `${names[1]} ${formatScoreParts(parts[1], parts[2])} ${names[2]}`;
}

/** Formats as "Hawks 2–1 Owls" or "Hawks 1–1 Owls (4–3 pens)". */
export function formatScoreline(game: GameFacts): string {
  return appendShootout(
    formatNamedScore(game.teams, getGameScoreParts(game)),
    formatShootout(game),
  );
}

/** Formats as "Hawks v Owls". */
export function formatFixture({ teams }: Pick<GameFacts, 'teams'>): string {
  return SIDES.map((side) => getDistinctName(teams, side)).join(' v ');
}
