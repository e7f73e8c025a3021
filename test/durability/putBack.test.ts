import fc from 'fast-check';
import {
  removeTimelineEvent,
  removeTimelineSegment,
} from '../../src/state/actions/corrections/correctionActions';
import { enforceSegmentCap } from '../../src/state/actions/live/liveActions';
import { undoLastEvent } from '../../src/state/actions/live/undoActions';
import { hideToast } from '../../src/state/feedback';
import { pressToastAction, readTimelessRecord } from '../support/repairSteps';
import { getLiveGame, getToast, readAllRecords } from '../support/storeSteps';
import { closeTestDatabases } from '../support/testDatabase';
import { runScenario, scenarioArbitrary } from './arbitrarySteps';

const PARAMETERS = { seed: 20241012, numRuns: 40 };

/** Checks the last game of each scenario in which `removeRow` finds something to remove. */
function expectPutBackToRevert(removeRow) {
  let checkedCount = 0;
  const property = fc.property(scenarioArbitrary, fc.nat(), (scenario, rowIndex) => {
    const stores = runScenario(scenario);
    enforceSegmentCap(stores);
    hideToast(stores);
    const gameId = getLiveGame(stores)?.id ?? readAllRecords(stores).at(-1).game.id;
    const expected = readTimelessRecord(stores, gameId);
    const pickSequence = (rows) => {
      const countedRows = rows.filter(({ isVoided }) => !isVoided);
      return countedRows[rowIndex % countedRows.length]?.sequence ?? 0;
    };

    removeRow(stores, expected, pickSequence);
    if (getToast(stores)?.action) {
      pressToastAction(stores);
      checkedCount += 1;
    }

    expect(readTimelessRecord(stores, gameId)).toEqual(expected);
  });

  fc.assert(property.afterEach(closeTestDatabases), PARAMETERS);
  expect(checkedCount).toBeGreaterThan(0);
}

test('Put back reverts Undo in any game', () => {
  expectPutBackToRevert(undoLastEvent);
});

test('Put back reverts the removal of any event', () => {
  expectPutBackToRevert((stores, { game, events }, pickSequence) =>
    removeTimelineEvent(stores, game.id, pickSequence(events)),
  );
});

test('Put back reverts the removal of any segment', () => {
  expectPutBackToRevert((stores, { game, segments }, pickSequence) =>
    removeTimelineSegment(stores, game.id, pickSequence(segments)),
  );
});
