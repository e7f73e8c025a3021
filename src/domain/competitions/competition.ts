import type { GameSetup } from '../game/game';
import type { TablePoints } from '../sports/scoringSystem';
import { findSport } from '../sports/sportLabels';

/** Bonus points, or a deduction when `points` is negative. */
export interface PointAdjustment {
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
export function createCompetition(
  name: string,
  { sport, scoringSystemId }: Pick<GameSetup, 'sport' | 'scoringSystemId'>,
): Competition {
  const sportPoints = sport === null ? { win: 3 } : findSport(sport)?.tablePoints;
  const points = { ...BASE_TABLE_POINTS, ...sportPoints };
  return {
    name,
    sport,
    scoringSystemId,
    rules: { points, isHeadToHeadFirst: false, adjustments: [] },
  };
}
