import type { CheckAnswers, Game } from '../game/game';
import type { GameChange } from '../game/gameChange';
import type { Side } from '../game/sides';

export function setCheckAnswers(game: Game, answers: Partial<CheckAnswers>): GameChange {
  return { game: { ...game, checkAnswers: { ...game.checkAnswers, ...answers } } };
}

/** A null `isTracked` reopens the check. */
export function setShotsTracked(game: Game, side: Side, isTracked: boolean | null): GameChange {
  return setCheckAnswers(game, {
    areShotsTracked: { ...game.checkAnswers.areShotsTracked, [side]: isTracked },
  });
}
