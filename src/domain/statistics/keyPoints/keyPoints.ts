import type { BySide } from '../../game/sides';
import type { TeamFigure } from '../../teams/teamFigures';
import type { GameAnalysis } from '../gameAnalysis';
import type { ScopeStatistics } from '../statistics';
import type { KeyPoint } from './keyPoint';
import { listMetricPoints } from './metricPoints';
import { listScorePoints } from './scorePoints';

const MAX_KEY_POINT_COUNT = 3;

/** Returns the findings worth reporting, largest effect first, of which no two share a source. */
export function listKeyPoints(
  analysis: GameAnalysis,
  scope: ScopeStatistics,
  earlierFigures: BySide<TeamFigure[]>,
): KeyPoint[] {
  const candidates = [
    ...listScorePoints(analysis, scope),
    ...listMetricPoints(analysis, scope, earlierFigures),
  ]
    .filter(({ effect }) => effect >= 1)
    .sort((first, second) => second.effect - first.effect);

  const keyPoints: KeyPoint[] = [];
  for (const candidate of candidates) {
    const usedSources = keyPoints.flatMap(({ sources }) => sources);
    if (!candidate.sources.some((source) => usedSources.includes(source))) {
      keyPoints.push(candidate);
    }
  }
  return keyPoints.slice(0, MAX_KEY_POINT_COUNT);
}
