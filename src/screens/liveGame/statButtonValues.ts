import type { EventCounts, StatEventType } from '../../domain/game/events';
import { formatCount, formatPercentage } from '../../domain/formatting/format';
import { calculateEventTotals } from '../../domain/statistics/totals';

export const STAT_HINTS: Record<StatEventType, string> = {
  goal: 'Counts the shot too',
  shotMiss: 'Wide or blocked',
  shotOnNet: 'Saved',
  passAttempt: 'Didn’t arrive',
  passComplete: 'Counts the attempt too',
};

export interface StatButtonValues {
  /** The total that the button's name gives. */
  count: number;
  detail: string;
}

/** From three digits on, the full wording no longer fits a narrow button. */
function formatShotAttempts(count: number): string {
  return formatCount(count, count < 100 ? 'shot attempt' : 'shot');
}

export function getStatButtonValues(type: StatEventType, counts: EventCounts): StatButtonValues {
  const totals = calculateEventTotals(counts);
  switch (type) {
    case 'goal':
      return { count: totals.goals, detail: `${formatPercentage(totals.goalPct)} scored` };
    case 'shotMiss':
      return {
        count: totals.shotsMissed,
        detail: formatShotAttempts(totals.shotAttempts),
      };
    case 'shotOnNet':
      return { count: totals.shotsOnNet, detail: `${formatPercentage(totals.onNetPct)} on net` };
    case 'passAttempt':
      return { count: totals.passAttempts, detail: `${counts.passAttempt} incomplete` };
    case 'passComplete':
      return {
        count: totals.passesCompleted,
        detail: `${formatPercentage(totals.passPct)} complete`,
      };
  }
}
