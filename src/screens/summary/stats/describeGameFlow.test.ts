import { readAnalysis } from '../../../../test/support/analysisSteps';
import { BASKETBALL_SETUP } from '../../../../test/support/builders';
import { MINUTE } from '../../../../test/support/createTestPhone';
import {
  getLiveGame,
  holdPossession,
  recordEvents,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { incrementCount } from '../../../state/actions/corrections/correctionActions';
import { describeGameFlow } from './describeGameFlow';

function startTimedGame(setup = {}) {
  const stores = startTestGame(setup);
  holdPossession(stores, 1, 2 * MINUTE);
  holdPossession(stores, 2, MINUTE);
  return stores;
}

test('the description counts a goal that was added later', () => {
  const stores = startTimedGame();
  incrementCount(stores, getLiveGame(stores).id, { side: 2, type: 'goal' }, 1);

  expect(describeGameFlow(readAnalysis(stores), null)).toBe(
    '1st half: Hawks had more of the ball in 2 of 3 spells and scored 0 goals; Owls had more of the ball in 1 of 3 spells and scored 1 goal.',
  );
});

test('the description counts points where scores differ in value', () => {
  const stores = startTimedGame(BASKETBALL_SETUP);
  recordEvents(stores, 2, 'threePointer');

  expect(describeGameFlow(readAnalysis(stores), null)).toMatch(/scored 3 points\.$/);
});
