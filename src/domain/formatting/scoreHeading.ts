import { getEventCounts } from '../game/eventCounts';
import type { GameFacts } from '../game/game';
import { getProgressLabel } from '../game/gameStatus';
import { isDecidedAfterRegulation, isResult } from '../game/score';
import { mapSides, type BySide } from '../game/sides';
import { getPeriodName } from '../periods/periods';
import { getScoringSystem } from '../sports/scoringSystems';
import { getDistinctName } from '../teams/names';
import {
  calculateScoreParts,
  formatScoreline,
  formatScoreParts,
  formatShootout,
  getGameScoreParts,
  type ScoreParts,
} from './formatScore';

/** The score and status at the top of Summary, a shared picture and shared text. */
export interface ScoreHeading {
  parts: BySide<ScoreParts>;
  /** Such as "Hawks 1–1 Owls (4–3 pens)". */
  scoreline: string;
  status: string;
  /** Such as "4–3 pens". */
  shootout: string | null;
}

function getGameHeading(game: GameFacts): ScoreHeading {
  const shootout = formatShootout(game);
  const isOvertimeWin = isResult(game) && shootout === null && isDecidedAfterRegulation(game);
  return {
    parts: getGameScoreParts(game),
    scoreline: formatScoreline(game),
    status: `${getProgressLabel(game)}${isOvertimeWin ? ' (OT)' : ''}`,
    shootout,
  };
}

function getPeriodHeading(game: GameFacts, period: number): ScoreHeading {
  const counts = getEventCounts(game, period);
  const parts = mapSides((side) => calculateScoreParts(getScoringSystem(game), counts[side]));
  const names = mapSides((side) => getDistinctName(game.teams, side));
  return {
    parts,
    scoreline: `${names[1]} ${formatScoreParts(parts[1], parts[2])} ${names[2]}`,
    status: `${getPeriodName(game, period)} only`,
    shootout: null,
  };
}

/** Describes one period, or the full game when `period` is null. */
export function getScoreHeading(game: GameFacts, period: number | null = null): ScoreHeading {
  return period === null ? getGameHeading(game) : getPeriodHeading(game, period);
}
