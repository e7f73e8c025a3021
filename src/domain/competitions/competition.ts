import type { GameListing } from '../game/game';
import type { TablePoints } from '../sports/scoringSystem';
import { findRequiredNameError, isSameName, sanitizeName } from '../teams/names';
import { getRecordSport, type SportSetup } from '../teams/recordSport';

/** Bonus points, or a deduction when `points` is negative. */
interface PointAdjustment {
  teamName: string;
  points: number;
}

export interface TableRules {
  points: TablePoints;
  /** True when the games among level teams rank them before the difference does. */
  isHeadToHeadFirst: boolean;
  adjustments: PointAdjustment[];
}

export interface Competition {
  /** Compared by `getNameKey`. A game refers to it in this spelling. */
  name: string;
  sport: string | null;
  scoringSystemId: string;
  rules: TableRules;
}

const BASE_TABLE_POINTS: TablePoints = {
  win: 2,
  draw: 1,
  loss: 0,
  overtimeWin: null,
  overtimeLoss: null,
};

/** Returns a competition with the sport, the scoring system and the usual rules of its first game. */
export function createCompetition(name: string, game: SportSetup): Competition {
  const { sport } = game;
  const { scoringSystemId, knownSport } = getRecordSport(game);
  const points = {
    ...BASE_TABLE_POINTS,
    ...(sport === null ? { win: 3 } : knownSport?.tablePoints),
  };
  return {
    name,
    sport,
    scoringSystemId,
    rules: { points, isHeadToHeadFirst: false, adjustments: [] },
  };
}

export function getAdjustment({ adjustments }: TableRules, teamName: string): number {
  return adjustments.find((adjustment) => isSameName(adjustment.teamName, teamName))?.points ?? 0;
}

/** Replaces the adjustment of `teamName`. `points` of 0 removes it. */
export function setAdjustment(rules: TableRules, teamName: string, points: number): TableRules {
  const others = rules.adjustments.filter((other) => !isSameName(other.teamName, teamName));
  return { ...rules, adjustments: points === 0 ? others : [...others, { teamName, points }] };
}

/** Moves the adjustment of `oldName` to `newName`. In a merge, the two teams' adjustments add up. */
export function moveAdjustment(rules: TableRules, oldName: string, newName: string): TableRules {
  const otherRules = setAdjustment(rules, oldName, 0);
  const points = getAdjustment(rules, oldName) + getAdjustment(otherRules, newName);
  return setAdjustment(otherRules, newName, points);
}

/** Each is null when it is the same as for any other win or loss. */
export function getDistinctOvertimePoints({
  rules: { points },
}: Competition): Pick<TablePoints, 'overtimeWin' | 'overtimeLoss'> {
  return {
    overtimeWin: points.overtimeWin === points.win ? null : points.overtimeWin,
    overtimeLoss: points.overtimeLoss === points.loss ? null : points.overtimeLoss,
  };
}

/** Returns the message to show beside a competition's new name, or null when `text` is valid. */
export function findCompetitionNameError(
  text: string,
  otherCompetitions: Competition[],
): string | null {
  const name = sanitizeName(text);
  return otherCompetitions.some((other) => isSameName(other.name, name))
    ? 'Another competition has that name.'
    : findRequiredNameError(name);
}

/** `listings` are newest first. A competition with no game comes last. */
export function sortByLatestGame(
  competitions: Competition[],
  listings: GameListing[],
): Competition[] {
  const names = Array.from(
    new Set([
      ...listings.map((listing) => listing.competition),
      ...competitions.map(({ name }) => name),
    ]),
  );
  return [...competitions].sort(
    (first, second) => names.indexOf(first.name) - names.indexOf(second.name),
  );
}
