import { sumBy } from '../collections';
import { countTypes, getEventCounts } from '../game/eventCounts';
import type { StatEvent } from '../game/events';
import type { GameFacts, GameRecord } from '../game/game';
import { mapSides, type BySide, type Side } from '../game/sides';
import { listShownPeriods } from '../periods/periods';
import { listEventDefinitions, listTypesWithRole } from '../sports/eventDefinitions';
import { getScoringSystem, isPlayedInSets } from '../sports/scoringSystems';

// A lead is team 1's points minus team 2's.

const MIN_SCORE_COUNT_FOR_CHART = 12;

interface LeadStep {
  period: number;
  /** Null for the step that ends a period with its added-later scores, whose order is unknown. */
  side: Side | null;
  points: number;
  /** The lead after the step. */
  lead: number;
}

export interface PeriodLead {
  period: number;
  startLead: number;
  steps: LeadStep[];
}

/** Consecutive scores by one side. */
interface Run {
  side: Side;
  points: number;
  scoreCount: number;
  /** Null when it continued into another period. */
  period: number | null;
}

interface LeadSummary {
  leadChangeCount: number;
  biggestLead: BySide<number>;
  longestRun: BySide<Run | null>;
}

export function countScoringEvents(game: GameFacts): number {
  const scoreTypes = listTypesWithRole(getScoringSystem(game), 'score');
  const counts = getEventCounts(game);
  return countTypes(counts[1], scoreTypes) + countTypes(counts[2], scoreTypes);
}

export function hasLeadChart(game: GameFacts): boolean {
  return countScoringEvents(game) >= MIN_SCORE_COUNT_FOR_CHART;
}

/** Returns the lead through each period. It restarts at 0 in each set. */
export function listPeriodLeads({ game, events }: GameRecord): PeriodLead[] {
  const pointsByType = new Map(
    listEventDefinitions(getScoringSystem(game)).map(({ type, points }) => [type, points]),
  );
  const getLeadChange = ({ side, type }: StatEvent): number =>
    (pointsByType.get(type) ?? 0) * (side === 1 ? 1 : -1);
  const scores = events.filter((event) => !event.isVoided && pointsByType.get(event.type));
  let lead = 0;

  return listShownPeriods(game).map((period) => {
    const startLead = isPlayedInSets(game) ? 0 : lead;
    const periodScores = scores.filter((event) => event.period === period);
    const addedLaterScores = periodScores.filter((event) => event.isCorrection);
    const steps: LeadStep[] = [];
    lead = startLead;
    for (const event of periodScores.filter(({ isCorrection }) => !isCorrection)) {
      const change = getLeadChange(event);
      lead += change;
      steps.push({ period, side: event.side, points: Math.abs(change), lead });
    }
    if (addedLaterScores.length > 0) {
      const change = sumBy(addedLaterScores, getLeadChange);
      lead += change;
      steps.push({ period, side: null, points: Math.abs(change), lead });
    }
    return { period, startLead, steps };
  });
}

/** Groups the periods over which a lead carries: all of them, or each set alone. */
export function groupLeadSeries(game: GameFacts, periodLeads: PeriodLead[]): PeriodLead[][] {
  return isPlayedInSets(game) ? periodLeads.map((periodLead) => [periodLead]) : [periodLeads];
}

/** Returns false if a score was added later. */
export function hasKnownOrder(periodLeads: PeriodLead[]): boolean {
  return periodLeads.every(({ steps }) => steps.at(-1)?.side !== null);
}

/** Returns every value that the lead had, in order. */
export function listLeads(periodLeads: PeriodLead[]): number[] {
  return periodLeads.flatMap(({ startLead, steps }) => [
    startLead,
    ...steps.map(({ lead }) => lead),
  ]);
}

/** A level score between two leads of the same side is not a change. */
function countLeadChanges(series: PeriodLead[]): number {
  const signs = listLeads(series)
    .filter((lead) => lead !== 0)
    .map(Math.sign);
  return signs.filter((sign, index) => index > 0 && sign !== signs[index - 1]).length;
}

function listRuns(series: PeriodLead[]): Run[] {
  const runs: Run[] = [];
  let openRun: Run | null = null;
  for (const { period, side, points } of series.flatMap(({ steps }) => steps)) {
    if (side === null) {
      openRun = null;
    } else if (openRun && openRun.side === side) {
      openRun.points += points;
      openRun.scoreCount += 1;
      openRun.period = openRun.period === period ? period : null;
    } else {
      openRun = { side, points, scoreCount: 1, period };
      runs.push(openRun);
    }
  }
  return runs;
}

function findLongestRun(runs: Run[]): Run | null {
  return runs.reduce<Run | null>(
    (longest, run) => (longest && longest.points >= run.points ? longest : run),
    null,
  );
}

export function summarizeLead(game: GameFacts, periodLeads: PeriodLead[]): LeadSummary {
  const allSeries = groupLeadSeries(game, periodLeads);
  const leads = listLeads(periodLeads);
  const runs = allSeries.flatMap(listRuns);
  return {
    leadChangeCount: sumBy(allSeries, countLeadChanges),
    biggestLead: mapSides((side) =>
      leads.reduce((biggest, lead) => Math.max(biggest, side === 1 ? lead : -lead), 0),
    ),
    longestRun: mapSides((side) => findLongestRun(runs.filter((run) => run.side === side))),
  };
}
