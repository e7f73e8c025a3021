import { formatCount, joinWithAnd } from '../../../domain/formatting/format';
import { countTypes, getEventCounts } from '../../../domain/game/eventCounts';
import { SIDES } from '../../../domain/game/sides';
import type { ScoreVariant } from '../../../domain/sports/scoringSystem';
import { getScoringSystem } from '../../../domain/sports/scoringSystems';
import type { GameAnalysis } from '../../../domain/statistics/gameAnalysis';
import { countScoringEvents } from '../../../domain/statistics/lead';
import { isTrackedForEitherSide } from '../../../domain/statistics/tracking';
import { getDistinctName } from '../../../domain/teams/names';

function describeUntrackedShots({ game, tracking }: GameAnalysis): string[] {
  const { scoreNoun, attemptNoun } = getScoringSystem(game);
  const [side, otherSide] = SIDES.filter((candidate) => !tracking[candidate].shots);
  if (side === undefined || (otherSide !== undefined && countScoringEvents(game) === 0)) {
    return [];
  }
  const scores = scoreNoun === 'goal' ? 'goals' : 'scores';
  const team = otherSide === undefined ? ` for ${getDistinctName(game.teams, side)}` : '';
  return [`Only ${scores} were logged${team}, not the ${attemptNoun}s that didn’t score.`];
}

/** Names the percentages that count a score of `baseType` but not this kind of it. */
function describeOmittedScores(
  { game, tracking }: GameAnalysis,
  period: number | null,
  { type, baseType, label, isByOpponent }: ScoreVariant,
): string[] {
  const counts = getEventCounts(game, period);
  const count = countTypes(counts[1], [type]) + countTypes(counts[2], [type]);
  const labels = getScoringSystem(game)
    .metrics.filter(
      ({ outOfTypes }) => outOfTypes?.includes(baseType) && !outOfTypes.includes(type),
    )
    .filter((metric) => metric.isShownUntracked || isTrackedForEitherSide(metric, tracking))
    .map((metric) => metric.label);
  if (count === 0 || labels.length === 0) {
    return [];
  }
  const scores = count === 1 ? label.toLowerCase() : formatCount(count, label.toLowerCase());
  const figures = joinWithAnd(isByOpponent ? ['shots', ...labels] : labels);
  return [`The ${scores} ${count === 1 ? 'is' : 'are'} left out of ${figures}.`];
}

/** Returns the sentences that explain what the shooting rows omit. */
export function listShootingNotes(analysis: GameAnalysis, period: number | null): string[] {
  const { scoreVariants = [] } = getScoringSystem(analysis.game);
  return [
    ...describeUntrackedShots(analysis),
    ...scoreVariants.flatMap((variant) => describeOmittedScores(analysis, period, variant)),
  ];
}
