import type { GameFacts } from '../../game/game';
import { getShootout, isResult } from '../../game/score';
import { getOpponent, SIDES, type Side } from '../../game/sides';
import { getPeriodPhrase } from '../../periods/periods';
import { getScoringSystem, isPlayedInSets } from '../../sports/scoringSystems';
import { getDistinctName } from '../../teams/names';
import type { GameAnalysis } from '../gameAnalysis';
import {
  countScoringEvents,
  groupLeadSeries,
  hasKnownOrder,
  hasLeadChart,
  listLeads,
  summarizeLead,
  type PeriodLead,
} from '../lead';
import { filterByPeriod, type PeriodStatistics, type ScopeStatistics } from '../statistics';
import { getComebackEffect, getCountEffect, getRunEffect } from './effects';
import type { KeyPoint } from './keyPoint';
import { getPeriodSuffix, spellCount } from './phrases';

/** A margin in the score matters more than the same margin in another count. */
const DECISIVE_PERIOD_WEIGHT = 1.25;

/** Converts points to scores of the game's average value, which compare between sports. */
function convertToScoreCount(
  { game, fullGame: { statistics } }: GameAnalysis,
  points: number,
): number {
  return (points * countScoringEvents(game)) / (statistics[1].points + statistics[2].points);
}

function getScoreSource(side: Side, period: number | null): string {
  return `score.${side}.${period}`;
}

/** Reports a period that a team won by more than all the other periods together. */
function findDecisivePeriod(
  analysis: GameAnalysis,
  { period, statistics }: PeriodStatistics,
  side: Side,
): KeyPoint | null {
  const { game, fullGame } = analysis;
  const points = statistics[side].points;
  const otherPoints = statistics[getOpponent(side)].points;
  const margin = points - otherPoints;
  const gameMargin =
    fullGame.statistics[side].points - fullGame.statistics[getOpponent(side)].points;
  const hasEnded = isResult(game) || period < game.currentPeriod;
  if (!hasEnded || margin <= Math.max(0, gameMargin - margin)) {
    return null;
  }
  return {
    side,
    figure: `${points}–${otherPoints}`,
    sentence: `${getDistinctName(game.teams, side)} won ${getPeriodPhrase(game, period)} by ${spellCount(points)} ${getScoringSystem(game).scoreNoun}s to ${spellCount(otherPoints)}.`,
    effect:
      DECISIVE_PERIOD_WEIGHT *
      getCountEffect(
        convertToScoreCount(analysis, points),
        convertToScoreCount(analysis, otherPoints),
      ),
    sources: ['margin', getScoreSource(side, period)],
  };
}

/** Reports the longer of the two runs that the lead chart's card shows. */
function findRun(analysis: GameAnalysis, periodLeads: PeriodLead[]): KeyPoint | null {
  const { game } = analysis;
  const { 1: team1Run, 2: team2Run } = summarizeLead(game, periodLeads).longestRun;
  // Against a side that never scored, the run is the score itself.
  if (!team1Run || !team2Run || team1Run.points === team2Run.points) {
    return null;
  }
  const { side, points, scoreCount, period } =
    team1Run.points > team2Run.points ? team1Run : team2Run;
  return {
    side,
    figure: `${points}–0`,
    sentence: `${getDistinctName(game.teams, side)} scored ${spellCount(points)} unanswered ${getScoringSystem(game).scoreNoun}s${getPeriodSuffix(game, period)}.`,
    effect: getRunEffect(
      Math.max(scoreCount, convertToScoreCount(analysis, points)),
      countScoringEvents(game),
    ),
    sources: [`run.${side}`, getScoreSource(side, period)],
  };
}

/** `period` is null for a comeback over the full game. */
function describeComebackOutcome(game: GameFacts, period: number | null, isLevel: boolean): string {
  if (period === null && isResult(game) && !getShootout(game)) {
    return isLevel ? 'draw' : 'win';
  }
  const hasSetEnded = isPlayedInSets(game) && (isResult(game) || period !== game.currentPeriod);
  if (period !== null && hasSetEnded && !isLevel) {
    return `win ${getPeriodPhrase(game, period)}`;
  }
  return `${isLevel ? 'draw level' : 'lead'}${getPeriodSuffix(game, period)}`;
}

function findComeback(
  analysis: GameAnalysis,
  series: PeriodLead[],
  period: number | null,
): KeyPoint | null {
  const { game } = analysis;
  const leads = listLeads(series);
  const lastLead = leads.filter((lead) => lead !== 0).at(-1);
  if (lastLead === undefined) {
    return null;
  }
  const isLevel = leads.at(-1) === 0;
  const lastLeader = lastLead > 0 ? 1 : 2;
  const side = isLevel ? getOpponent(lastLeader) : lastLeader;
  const deficit = summarizeLead(game, series).biggestLead[getOpponent(side)];
  return {
    side,
    figure: `−${deficit}`,
    sentence: `${getDistinctName(game.teams, side)} came back from ${spellCount(deficit)} ${getScoringSystem(game).scoreNoun}s down to ${describeComebackOutcome(game, period, isLevel)}.`,
    effect: getComebackEffect(
      getScoringSystem(game),
      convertToScoreCount(analysis, deficit),
      series.flatMap(({ steps }) => steps).length,
    ),
    sources: ['margin', `run.${side}`],
  };
}

/** Returns every decisive period, run and comeback, however small. */
export function listScorePoints(analysis: GameAnalysis, scope: ScopeStatistics): KeyPoint[] {
  const { game, periods } = analysis;
  const periodLeads = filterByPeriod(analysis.leads, scope.period);
  const comebacks = groupLeadSeries(game, periodLeads)
    .filter(hasKnownOrder)
    .map((series) =>
      findComeback(
        analysis,
        series,
        isPlayedInSets(game) ? (series[0]?.period ?? null) : scope.period,
      ),
    );
  const run =
    hasLeadChart(game) && hasKnownOrder(periodLeads) ? findRun(analysis, periodLeads) : null;
  // A set's score is already the result.
  const hasDecisivePeriods = scope.period === null && periods.length > 1 && !isPlayedInSets(game);
  const decisivePeriods = hasDecisivePeriods
    ? periods.flatMap((period) => SIDES.map((side) => findDecisivePeriod(analysis, period, side)))
    : [];
  return [...comebacks, run, ...decisivePeriods].filter((keyPoint) => keyPoint !== null);
}
