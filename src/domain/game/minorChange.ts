import { isPass } from './events';
import type { Game } from './game';

/** `clock` is a possession tap, Pause or any other change that leaves every count as it was. */
export type MinorChange = 'clock' | 'pass';

/** Classifies one change of a game. Returns null for any that is not a `MinorChange`. */
export function findMinorChange(previousGame: Game | null, game: Game | null): MinorChange | null {
  if (!game || game === previousGame || game.id !== previousGame?.id) {
    return null;
  }
  if (game.state === 'finished' || game.currentPeriod !== previousGame.currentPeriod) {
    return null;
  }
  if (game.periodCounts === previousGame.periodCounts) {
    return 'clock';
  }
  const event = game.latestEvent;
  return event && event.sequence > previousGame.lastSequence && isPass(event.type) ? 'pass' : null;
}
