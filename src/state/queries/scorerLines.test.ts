import { BASKETBALL_SETUP } from '../../../test/support/builders';
import { MINUTE } from '../../../test/support/createTestPhone';
import {
  getDirectory,
  getLatestEventKey,
  recordPlayerEvent,
} from '../../../test/support/playerSteps';
import {
  advanceTime,
  holdPossession,
  readRecord,
  recordEvents,
  startTestGame,
} from '../../../test/support/storeSteps';
import { formatScorerLines, listScorerLines } from '../../domain/players/scorerLines';
import { endLivePeriod } from '../actions/live/liveActions';
import { undoLastEvent } from '../actions/live/undoActions';
import { setScoreKind } from '../actions/teams/attributionActions';

function readScorers(stores, period = null) {
  return formatScorerLines(listScorerLines(readRecord(stores), getDirectory(stores), period)[1]);
}

/** Maya scores at 4:30 of the 1st half and at 21:00 of the 2nd. */
function startTwoGoalGame() {
  const stores = startTestGame();
  holdPossession(stores, 1, 4.5 * MINUTE);
  recordPlayerEvent(stores, 1, 'goal', 'Maya');
  endLivePeriod(stores);
  holdPossession(stores, 1, 21 * MINUTE);
  recordPlayerEvent(stores, 1, 'goal', 'Maya');
  return stores;
}

test('a scorer’s line has the minute in progress and the period of each goal', () => {
  expect(readScorers(startTwoGoalGame())).toBe('Maya 5′ 1st, 22′ 2nd');
});

test('a name that ends in a digit is separated from its total', () => {
  const line = { name: '#4', details: [{ value: '1 pt', periodName: null }] };

  expect(formatScorerLines([line])).toBe('#4 · 1 pt');
});

test('one period lists only its own goals', () => {
  expect(readScorers(startTwoGoalGame(), 2)).toBe('Maya 22′ 2nd');
});

test('an undone goal is left out', () => {
  const stores = startTwoGoalGame();

  undoLastEvent(stores);

  expect(readScorers(stores)).toBe('Maya 5′ 1st');
});

test('a period that a goal started has no minutes', () => {
  const stores = startTestGame();

  for (const text of ['Maya', 'Ade', 'Maya']) {
    recordPlayerEvent(stores, 1, 'goal', text);
    advanceTime(stores, MINUTE);
  }

  expect(readScorers(stores)).toBe('Maya ×2; Ade');
});

test('a later period with a known start keeps its minutes', () => {
  const stores = startTestGame();
  recordPlayerEvent(stores, 1, 'goal', 'Maya');
  endLivePeriod(stores);

  holdPossession(stores, 1, MINUTE);
  recordPlayerEvent(stores, 1, 'goal', 'Maya');

  expect(readScorers(stores)).toBe('Maya 1st half, 2′ 2nd');
});

test('an own goal is listed for the team that benefits, and a goal with no player is not', () => {
  const stores = startTestGame();
  holdPossession(stores, 1, 5 * MINUTE);
  recordEvents(stores, 1, 'goal', 'goal');

  setScoreKind(stores, getLatestEventKey(stores), 'ownGoal');

  expect(readScorers(stores)).toBe('Own goal 6′ 1st');
});

test('two scorers who share a name have a line each', () => {
  const stores = startTestGame();

  recordPlayerEvent(stores, 1, 'goal', 'Sam #4');
  recordPlayerEvent(stores, 1, 'goal', 'Sam #9');

  expect(readScorers(stores)).toBe('Sam #4; Sam #9');
});

test('a sport with several kinds of score names the kind', () => {
  const stores = startTestGame({ scoringSystemId: 'rugbyUnion' });
  holdPossession(stores, 1, MINUTE);

  recordPlayerEvent(stores, 1, 'tryScored', 'Maya');
  recordPlayerEvent(stores, 1, 'conversion', 'Maya');

  expect(readScorers(stores)).toBe('Maya (try) 2′ 1st; Maya (conversion) 2′ 1st');
});

test('basketball lists the top three, and anyone level with the third', () => {
  const stores = startTestGame(BASKETBALL_SETUP);
  recordPlayerEvent(stores, 1, 'freeThrow', 'Jo');

  ['Ade', 'Luca', 'Sam', 'Maya', 'Maya'].forEach((text) =>
    recordPlayerEvent(stores, 1, 'twoPointer', text),
  );

  expect(readScorers(stores)).toBe('Maya 4 pts; Ade 2 pts; Luca 2 pts; Sam 2 pts');
});

test('a game’s twelfth goal replaces the minutes with totals', () => {
  const stores = startTwoGoalGame();

  recordEvents(stores, 2, ...Array(10).fill('goal'));

  expect(readScorers(stores)).toBe('Maya 2 goals');
});
