import {
  leaveClockRunning,
  readOpenCheck,
  sharePossession,
} from '../../../test/support/clockSteps';
import { MINUTE } from '../../../test/support/createTestPhone';
import {
  getLiveGame,
  holdPossession,
  readRecord,
  recordEvents,
  startTestGame,
} from '../../../test/support/storeSteps';
import { createCounters, toggleCounter } from '../../domain/setup/gameCounters';
import { changeGameSetup } from './gameActions';
import { pausePossession } from './live/liveActions';
import { undoLastEvent } from './live/undoActions';

function startCornerGame(buttonLayout = 'oneTeam') {
  return startTestGame({ buttonLayout, counters: createCounters(['corner'], { buttonLayout }) });
}

/** Applies each change in turn, and returns the stored game. */
function applyChanges(stores, ...changeList) {
  changeList.forEach((changes) => changeGameSetup(stores, getLiveGame(stores).id, changes));
  return readRecord(stores).game;
}

function toggleCorners(stores) {
  return applyChanges(stores, { counters: toggleCounter(getLiveGame(stores).counters, 'corner') });
}

describe('a counter', () => {
  test('added in My team is tracked for team 1 only', () => {
    const stores = startTestGame({ buttonLayout: 'myTeam' });

    expect(toggleCorners(stores).counters).toEqual([
      { type: 'corner', isHidden: false, sides: [1] },
    ]);
  });

  test('gains team 2 when the layout gives it the button', () => {
    const game = applyChanges(startCornerGame('myTeam'), { buttonLayout: 'bothTeams' });

    expect(game.counters[0].sides).toEqual([1, 2]);
  });

  test('keeps team 2 after a change to My team during play', () => {
    const stores = startCornerGame();
    recordEvents(stores, 1, 'goal');

    expect(applyChanges(stores, { buttonLayout: 'myTeam' }).counters[0].sides).toEqual([1, 2]);
  });

  test('loses team 2 after a change to My team before the first event', () => {
    expect(applyChanges(startCornerGame(), { buttonLayout: 'myTeam' }).counters[0].sides).toEqual([
      1,
    ]);
  });

  test('that is hidden keeps its events and its sides', () => {
    const stores = startCornerGame();
    recordEvents(stores, 1, 'corner');

    expect(toggleCorners(stores)).toMatchObject({
      counters: [{ isHidden: true, sides: [1, 2] }],
      periodCounts: [{ 1: { corner: 1 } }],
    });
  });

  test('that is hidden unused is tracked for nobody', () => {
    expect(toggleCorners(startCornerGame()).counters[0].sides).toEqual([]);
  });
});

describe('the scoring system', () => {
  test('is fixed once an event counts', () => {
    const stores = startTestGame();
    recordEvents(stores, 1, 'goal');

    expect(applyChanges(stores, { scoringSystemId: 'hurling' }).scoringSystemId).toBe('goals');
  });

  test('follows a new label until then', () => {
    expect(applyChanges(startTestGame(), { sport: 'Hurling' }).scoringSystemId).toBe('hurling');
  });

  test('does not follow the label of a game in a competition', () => {
    const game = applyChanges(startTestGame({ competition: 'Cup' }), { sport: 'Hurling' });

    expect(game).toMatchObject({ scoringSystemId: 'goals', competition: 'Cup' });
  });

  test('is remembered with a new label that names no sport', () => {
    const stores = startTestGame({ sport: 'Basketball', scoringSystemId: 'basketball' });
    recordEvents(stores, 1, 'twoPointer');

    expect(applyChanges(stores, { sport: 'U12 hoops' }).hasScoringOverride).toBe(true);
  });
});

describe('a change of scoring system', () => {
  test('replaces the choices that the new system lacks', () => {
    const stores = startTestGame({ buttonLayout: 'shotsOnly', isAutomaticPossession: true });

    expect(applyChanges(stores, { scoringSystemId: 'volleyball' })).toMatchObject({
      buttonLayout: 'bothTeams',
      isAutomaticPossession: false,
      regulationPeriodCount: 3,
    });
  });

  test('leaves the competition', () => {
    expect(
      applyChanges(startTestGame({ competition: 'Cup' }), { scoringSystemId: 'hurling' })
        .competition,
    ).toBeNull();
  });

  test('stops a clock that the new system has no control for', () => {
    const stores = startTestGame();
    holdPossession(stores, 1, 5000);

    expect(applyChanges(stores, { scoringSystemId: 'volleyball' }).openSegment).toBeNull();
  });

  test('to one without possession leaves no idle time to ask about', () => {
    const stores = startTestGame();
    sharePossession(stores, 1);
    leaveClockRunning(stores, 20 * MINUTE);
    pausePossession(stores);

    applyChanges(stores, { scoringSystemId: 'volleyball' });

    expect(readOpenCheck(stores)).toBeNull();
  });

  test('keeps only the undone events that the new system defines', () => {
    const stores = startTestGame();
    recordEvents(stores, 1, 'goal', 'shotOnNet');
    undoLastEvent(stores);
    undoLastEvent(stores);

    applyChanges(stores, { scoringSystemId: 'netball' });

    expect(readRecord(stores).events.map(({ type }) => type)).toEqual(['goal']);
  });
});
