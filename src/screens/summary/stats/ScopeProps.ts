import type { GameAnalysis } from '../../../domain/statistics/gameAnalysis';
import type { ScopeStatistics } from '../../../domain/statistics/statistics';

export interface ScopeProps {
  analysis: GameAnalysis;
  /** The selected period, or the full game. */
  scope: ScopeStatistics;
}
