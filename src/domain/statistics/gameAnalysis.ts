import { listIdleSpells } from '../checks/idleSpells';
import type { Game, GameListing, GameRecord } from '../game/game';
import type { BySide } from '../game/sides';
import { calculatePossessionByInterval, type PeriodFlow } from './gameFlow';
import { listPeriodLeads, type PeriodLead } from './lead';
import { calculateGameStatistics, type GameStatistics, type ScopeStatistics } from './statistics';
import { createListing, getTracking, type Tracking } from './tracking';

/** Everything that needs a game's events and segments. Nothing that reads it walks them again. */
export interface GameAnalysis extends GameStatistics {
  game: Game & GameListing;
  tracking: BySide<Tracking>;
  /** True while a game check asks whether some of the possession time is real. */
  hasIdleSpell: boolean;
  leads: PeriodLead[];
  /** Empty unless possession was tracked. */
  flows: PeriodFlow[];
}

export function analyzeGame(record: GameRecord, timestamp: number): GameAnalysis {
  // A side whose clock started at `timestamp` has time for as long as the analysis is shown.
  const game = createListing(record, timestamp + 1);
  const tracking = getTracking(game);
  return {
    ...calculateGameStatistics(record, timestamp),
    game,
    tracking,
    hasIdleSpell: listIdleSpells(record, timestamp).length > 0,
    leads: listPeriodLeads(record),
    flows: tracking[1].possession ? calculatePossessionByInterval(record, timestamp) : [],
  };
}

/** Returns the full game when `period` is null. */
export function getScope(
  { fullGame, periods }: GameStatistics,
  period: number | null,
): ScopeStatistics {
  return periods.find((scope) => scope.period === period) ?? fullGame;
}
