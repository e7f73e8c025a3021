import { DAY } from '../../../test/support/createTestPhone';
import { changeEventAt, recordAssistedGoal } from '../../../test/support/repairSteps';
import {
  advanceTime,
  getLiveGame,
  readRecord,
  recordEvents,
  startTestGame,
} from '../../../test/support/storeSteps';
import { getWinner } from '../../domain/game/score';
import { putBackEvent } from './corrections/putBackActions';
import { changeGameSetup, setGameDate, setShootout } from './gameActions';
import { endLiveGame } from './live/liveActions';
import { undoLastEvent } from './live/undoActions';

test('an edited date does not follow a later start of the first period', () => {
  const stores = startTestGame();
  setGameDate(stores, getLiveGame(stores).id, '2024-10-05T10:00:00');
  advanceTime(stores, DAY);

  recordEvents(stores, 1, 'goal');

  expect(readRecord(stores).game.playedAt).toBe('2024-10-05T10:00:00');
});

test.each([
  [{ 1: 2, 2: 4 }, 2],
  [null, null],
])('replacing a shootout with %j makes the winner %p', (shootout, winner) => {
  const stores = startTestGame();
  endLiveGame(stores, { 1: 4, 2: 3 });

  setShootout(stores, getLiveGame(stores).id, shootout);

  expect(getWinner(readRecord(stores).game)).toBe(winner);
});

describe('a change of scoring system', () => {
  function changeSystem(stores, scoringSystemId) {
    changeGameSetup(stores, getLiveGame(stores).id, { scoringSystemId });
  }

  test('is refused while an event counts', () => {
    const stores = startTestGame();
    recordEvents(stores, 1, 'shotMiss');

    changeSystem(stores, 'basketball');

    expect(readRecord(stores).game.scoringSystemId).toBe('goals');
  });

  test.each([
    ['basketball', []],
    ['hurling', ['goal']],
  ])('to %s leaves a readable game with the removed events %j', (systemId, expectedTypes) => {
    const stores = startTestGame();
    recordEvents(stores, 1, 'goal', 'shotOnNet');
    undoLastEvent(stores);
    undoLastEvent(stores);

    changeSystem(stores, systemId);

    expect(readRecord(stores).events.map(({ type }) => type)).toEqual(expectedTypes);
  });

  test('to one without assists clears the assist of a goal that is then put back', () => {
    const stores = startTestGame();
    const { playerId } = recordAssistedGoal(stores);
    undoLastEvent(stores);
    changeSystem(stores, 'hurling');

    changeEventAt(stores, 0, putBackEvent);

    expect(readRecord(stores).events).toMatchObject([{ playerId, assistPlayerId: null }]);
  });
});
