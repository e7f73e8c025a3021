import {
  removeTimelineEvent,
  removeTimelineSegment,
} from '../../src/state/actions/corrections/correctionActions';
import { enforceSegmentCap } from '../../src/state/actions/live/liveActions';
import { undoLastEvent } from '../../src/state/actions/live/undoActions';
import { hideToast } from '../../src/state/feedback';
import { pressToastAction, readTimelessRecord } from '../support/repairSteps';
import { advanceTime, getLiveGame, getToast } from '../support/storeSteps';
import { describeInvariants } from './scenarios/describeInvariants';
import { pickItem } from './scenarios/stepHandlers';

/** Picks a row that counts. The choice varies as the game grows. */
function pickSequence(game, rows) {
  return (
    pickItem(
      rows.filter(({ isVoided }) => !isVoided),
      game.lastSequence,
    )?.sequence ?? 0
  );
}

/** Returns an invariant of the live game, or else the newest one: Put back reverts `removeRow`. */
function createPutBackInvariant(removeRow) {
  return (stores, records) => {
    const game = getLiveGame(stores) ?? records.at(-1)?.game;
    if (!game) {
      return;
    }
    // Nobody removes a row in the millisecond of its tap.
    advanceTime(stores, 1);
    enforceSegmentCap(stores);
    hideToast(stores);
    const expected = readTimelessRecord(stores, game.id);

    removeRow(stores, expected);
    if (getToast(stores)?.action) {
      pressToastAction(stores);
    }

    expect(readTimelessRecord(stores, game.id)).toEqual(expected);
  };
}

describeInvariants(
  { seed: 20251012, runCount: 1 },
  {
    'Put back reverts Undo': createPutBackInvariant(undoLastEvent),
    'Put back reverts the removal of an event': createPutBackInvariant((stores, { game, events }) =>
      removeTimelineEvent(stores, game.id, pickSequence(game, events)),
    ),
    'Put back reverts the removal of a segment': createPutBackInvariant(
      (stores, { game, segments }) =>
        removeTimelineSegment(stores, game.id, pickSequence(game, segments)),
    ),
  },
);
