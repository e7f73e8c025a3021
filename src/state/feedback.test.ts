import { buildSetup } from '../../test/support/builders';
import { getLiveGame, getToast, recordEvents, startTestGame } from '../../test/support/storeSteps';
import { removeGame, startGame } from './actions/gameActions';
import { endLiveGame, endLivePeriod, setPossession } from './actions/live/liveActions';
import { runToastAction, showToast } from './feedback';

const CHANGES = {
  'a possession tap': (stores) => setPossession(stores, 2),
  'a pass': (stores) => recordEvents(stores, 1, 'passComplete'),
  'a shot': (stores) => recordEvents(stores, 1, 'shotMiss'),
  'the end of the period': endLivePeriod,
  'the end of the game': endLiveGame,
  'a new game': (stores) => startGame(stores, buildSetup()),
  'deleting the game': (stores) => removeGame(stores, getLiveGame(stores).id),
};

function showActionToast(survives) {
  const stores = startTestGame();
  recordEvents(stores, 1, 'passComplete');
  const action = { label: 'Do it', onPress: jest.fn(), survives };
  const toast = { kind: 'info', message: 'Saved', action };
  showToast(stores, toast);
  return { stores, toast };
}

test.each([
  { survives: undefined, expectedChanges: [] },
  { survives: ['clock'], expectedChanges: ['a possession tap'] },
  { survives: ['clock', 'pass'], expectedChanges: ['a possession tap', 'a pass'] },
])(
  'an action that survives $survives runs only after $expectedChanges',
  ({ survives, expectedChanges }) => {
    const survivedChanges = Object.keys(CHANGES).filter((name) => {
      const { stores, toast } = showActionToast(survives);
      CHANGES[name](stores);
      runToastAction(stores, toast);
      return toast.action.onPress.mock.calls.length > 0;
    });

    expect(survivedChanges).toEqual(expectedChanges);
  },
);

test('an action runs once when it is pressed twice', () => {
  const { stores, toast } = showActionToast();

  runToastAction(stores, toast);
  runToastAction(stores, toast);

  expect(toast.action.onPress).toHaveBeenCalledTimes(1);
});

test('a toast that an action shows stays', () => {
  const { stores, toast } = showActionToast();
  const nextToast = { kind: 'success', message: 'Done' };
  toast.action.onPress.mockImplementation(() => showToast(stores, nextToast));

  runToastAction(stores, toast);

  expect(getToast(stores)).toBe(nextToast);
});
