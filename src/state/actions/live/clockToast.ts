import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { findRunningIdleSpell } from '../../../domain/checks/idleSpells';
import type { Game } from '../../../domain/game/game';
import type { GameChange } from '../../../domain/game/gameChange';
import { getBreakLabel } from '../../../domain/game/gameStatus';
import { getDurationMs } from '../../../domain/game/possession';
import { getPeriodName } from '../../../domain/periods/periods';
import { readGameTimestamp } from '../../clock';
import type { Stores, Toast } from '../../stores';
import { removeEndedIdleTime } from '../corrections/checkActions';
import { returnToBreak } from './periodActions';

function createNotYetToast(stores: Stores, previousGame: Game, change: GameChange): Toast | null {
  const { game, events = [] } = change;
  if (getBreakLabel(previousGame) === null || game.openSegment === null || events.length > 0) {
    return null;
  }
  return {
    kind: 'info',
    message: `${getPeriodName(game, game.currentPeriod)} started`,
    action: {
      label: 'Not yet',
      onPress: () => returnToBreak(stores, game.id),
      survives: ['clock'],
    },
  };
}

function createIdleToast(stores: Stores, previousGame: Game, change: GameChange): Toast | null {
  const { game, idleClock } = change;
  // A tap on the side that has the ball changes nothing, so it leaves no `updatedAt`.
  const tappedAt = game === previousGame ? readGameTimestamp(stores, game) : game.updatedAt;
  const spell = findRunningIdleSpell(previousGame, tappedAt);
  if (spell === null || idleClock) {
    return null;
  }
  return {
    kind: 'info',
    message: `${millisecondsToMinutes(getDurationMs(spell))} min with no tap`,
    action: {
      label: 'Remove it',
      onPress: () => removeEndedIdleTime(stores, game.id, spell),
      survives: ['clock', 'pass'],
    },
  };
}

/** Returns the "Not yet" or idle-time toast of a live tap, or null. It runs no query. */
export function createClockToast(
  stores: Stores,
  previousGame: Game,
  change: GameChange,
): Toast | null {
  return (
    createNotYetToast(stores, previousGame, change) ?? createIdleToast(stores, previousGame, change)
  );
}
