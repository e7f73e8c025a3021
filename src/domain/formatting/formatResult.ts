import type { GameFacts } from '../game/game';
import { isDecidedAfterRegulation } from '../game/score';
import { getOpponent, type Side } from '../game/sides';
import { formatShootout, getGameScoreParts } from './formatScore';

/** A result for a narrow cell, whatever its score format. */
interface CompactResult {
  /** Such as "29–19". */
  totals: string;
  /** Such as "1-26 – 0-19", "4–3 pens" and "Overtime". */
  notes: string[];
}

export function formatCompactResult(game: GameFacts, firstSide: Side = 1): CompactResult {
  const parts = getGameScoreParts(game);
  const [first, second] = [parts[firstSide], parts[getOpponent(firstSide)]];
  const breakdown = first.breakdown === null ? null : `${first.breakdown} – ${second.breakdown}`;
  const decider =
    formatShootout(game, firstSide) ?? (isDecidedAfterRegulation(game) ? 'Overtime' : null);
  return {
    totals: `${first.total}–${second.total}`,
    notes: [breakdown, decider].filter((note) => note !== null),
  };
}
