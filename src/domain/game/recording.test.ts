import { buildGame } from '../../../test/support/builders';
import { START_TIME } from '../../../test/support/createTestPhone';
import { addLiveEvent } from './recording';
import { getScore } from './score';

test.each([
  ['setup', 1],
  ['running', 1],
  ['paused', 1],
  ['finished', 0],
])('a goal tapped in the %s state counts %i', (state, expected) => {
  const { game } = addLiveEvent(buildGame({ state }), { side: 2, type: 'goal' }, START_TIME);

  expect([game.state, getScore(game)]).toEqual([state, { 1: 0, 2: expected }]);
});

test.each([
  ['passComplete', 'bothTeams', true, 2],
  ['passAttempt', 'bothTeams', true, 2],
  ['goal', 'bothTeams', true, null],
  ['passComplete', 'bothTeams', false, null],
  ['passComplete', 'oneTeam', true, null],
])(
  "team 2's %s in the %s layout with automatic possession %p gives possession to %p",
  (type, buttonLayout, isAutomaticPossession, expected) => {
    const game = buildGame({ buttonLayout, isAutomaticPossession });

    expect(addLiveEvent(game, { side: 2, type }, START_TIME).game.possessionSide).toBe(expected);
  },
);
