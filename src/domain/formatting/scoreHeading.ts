import type { GameFacts } from '../game/game';
import { getProgressLabel } from '../game/gameStatus';
import { isDecidedAfterRegulation, isResult } from '../game/score';
import type { BySide } from '../game/sides';
import { getPeriodName } from '../periods/periods';
import {
  formatNamedScore,
  formatScoreline,
  formatShootout,
  getGameScoreParts,
  getPeriodScoreParts,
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
  const parts = getPeriodScoreParts(game, period);
  return {
    parts,
    scoreline: formatNamedScore(game.teams, parts),
    status: `${getPeriodName(game, period)} only`,
    shootout: null,
  };
}

/** Describes one period, or the full game when `period` is null. */
export function getScoreHeading(game: GameFacts, period: number | null = null): ScoreHeading {
  return period === null ? getGameHeading(game) : getPeriodHeading(game, period);
}
