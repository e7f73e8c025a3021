import { countTypes, getEventCounts } from '../game/eventCounts';
import type { Game, GameRecord } from '../game/game';
import { getDurationMs } from '../game/possession';
import { isResult } from '../game/score';
import { getOpponent, mapSides, SIDES, type Side } from '../game/sides';
import { listTypesWithRole } from '../sports/eventDefinitions';
import { getScoringSystem } from '../sports/scoringSystems';
import { MAX_BREAK_MS } from './breakAnswer';
import { listIdleSpells, type IdleSpell } from './idleSpells';

const MAX_SEPARATE_SPELL_COUNT = 2;
const MIN_FAILED_SHOT_COUNT = 5;

/** A question about a game, derived from its stored rows. */
export type GameCheck =
  /** `spells` holds at least one, longest first. */
  | { kind: 'idleTime'; spells: [IdleSpell, ...IdleSpell[]] }
  /** `side` has no shot that failed to score, and its opponent has many. */
  | { kind: 'missingShots'; side: Side; opponentShotCount: number }
  | { kind: 'missingScore' };

function findIdleTimeCheck(record: GameRecord, timestamp: number): GameCheck | null {
  const [longest, ...others] = listIdleSpells(record, timestamp).sort(
    (first, second) => getDurationMs(second) - getDurationMs(first),
  );
  if (!longest) {
    return null;
  }
  // Hours of forgotten clock get their own answer, which must not remove long but real possessions.
  const isOutlier =
    getDurationMs(longest) > MAX_BREAK_MS &&
    others.every((spell) => getDurationMs(spell) * 2 <= getDurationMs(longest));
  const isShared = others.length >= MAX_SEPARATE_SPELL_COUNT && !isOutlier;
  return { kind: 'idleTime', spells: isShared ? [longest, ...others] : [longest] };
}

function findMissingShotsCheck(game: Game): GameCheck | null {
  if (game.buttonLayout === 'myTeam') {
    return null;
  }
  const failedShotTypes = listTypesWithRole(getScoringSystem(game), 'miss', 'savedShot');
  const counts = getEventCounts(game);
  const shotCounts = mapSides((side) => countTypes(counts[side], failedShotTypes));
  const side = SIDES.find(
    (candidate) =>
      shotCounts[candidate] === 0 &&
      shotCounts[getOpponent(candidate)] >= MIN_FAILED_SHOT_COUNT &&
      game.checkAnswers.areShotsTracked[candidate] === null,
  );
  return side
    ? { kind: 'missingShots', side, opponentShotCount: shotCounts[getOpponent(side)] }
    : null;
}

function findMissingScoreCheck(game: Game): GameCheck | null {
  const isOpen =
    isResult(game) &&
    game.possessionMs[1] + game.possessionMs[2] > 0 &&
    game.periodCounts.length === 0 &&
    !game.checkAnswers.isScorelessConfirmed;
  return isOpen ? { kind: 'missingScore' } : null;
}

/** Returns the first check that the user has not answered, or null. */
export function findOpenCheck(record: GameRecord, timestamp: number): GameCheck | null {
  return (
    findIdleTimeCheck(record, timestamp) ??
    findMissingShotsCheck(record.game) ??
    findMissingScoreCheck(record.game)
  );
}
