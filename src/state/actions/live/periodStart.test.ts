import { readEventTimes } from '../../../../test/support/clockSteps';
import { MINUTE, SECOND, START_TIME } from '../../../../test/support/createTestPhone';
import { recordStatements } from '../../../../test/support/databaseProbes';
import {
  advanceTime,
  AUTOMATIC_POSSESSION,
  getLiveGame,
  holdPossession,
  readPossessionMs,
  readRecord,
  recordEvents,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { getProgressLabel } from '../../../domain/game/gameStatus';
import { updateEvent } from '../../../domain/game/recording';
import { hasKnownStart } from '../../../domain/periods/periodStart';
import { changeLiveGame } from '../../writes/gameChanges';
import {
  decrementCount,
  removeTimelineEvent,
  removeTimelineSegment,
} from '../corrections/correctionActions';
import { endLivePeriod, pausePossession, setPossession } from './liveActions';
import { returnToBreak, setTimePlayed, startLivePeriod } from './periodActions';
import { undoLastEvent } from './undoActions';

function startHalfTime() {
  const stores = startTestGame();
  holdPossession(stores, 1, MINUTE);
  endLivePeriod(stores);
  return stores;
}

describe('starting a period', () => {
  test('changes neither the state nor possession', () => {
    const stores = startTestGame();

    startLivePeriod(stores);

    expect(getLiveGame(stores)).toMatchObject({ state: 'setup', possessionSide: null });
  });

  test('times the first event from that moment', () => {
    const stores = startTestGame();
    startLivePeriod(stores);
    advanceTime(stores, 7 * MINUTE);

    recordEvents(stores, 1, 'goal');

    expect(readEventTimes(stores)).toEqual(['1st 7:00']);
  });

  test('a second time keeps the first start', () => {
    const stores = startTestGame();
    startLivePeriod(stores);
    advanceTime(stores, SECOND);

    startLivePeriod(stores);

    expect(getLiveGame(stores).periods).toMatchObject([{ startedAt: START_TIME }]);
  });

  test('persists after the Undo of its only event', () => {
    const stores = startTestGame();
    startLivePeriod(stores);
    recordEvents(stores, 1, 'goal');

    undoLastEvent(stores);

    expect(getLiveGame(stores).periods).toHaveLength(1);
  });
});

describe('a period that a tap started', () => {
  test.each([
    ['Undo', undoLastEvent],
    ['Timeline', (stores, game) => removeTimelineEvent(stores, game.id, game.lastSequence)],
    ['a stepper', (stores, game) => decrementCount(stores, game.id, game.latestEvent, null)],
    [
      'a move to another period',
      (stores) =>
        changeLiveGame(stores, (game) =>
          updateEvent(game, game.latestEvent, { period: 1, isCorrection: true }),
        ),
    ],
  ])('has not started once %s takes its only event', (_description, removeEvent) => {
    const stores = startHalfTime();
    recordEvents(stores, 1, 'goal');

    removeEvent(stores, getLiveGame(stores));

    expect(getProgressLabel(readRecord(stores).game)).toBe('Half-time');
  });

  test('starts again at the next tap once its only possession is removed', () => {
    const stores = startHalfTime();
    holdPossession(stores, 2, 15 * SECOND);
    pausePossession(stores);
    removeTimelineSegment(stores, getLiveGame(stores).id, getLiveGame(stores).lastSequence);
    advanceTime(stores, 15 * MINUTE);

    recordEvents(stores, 1, 'goal');

    expect(readEventTimes(stores)).toEqual(['2nd 0:00']);
  });

  test('keeps its start while it has possession', () => {
    const stores = startTestGame();
    recordEvents(stores, 1, 'goal');
    advanceTime(stores, MINUTE);
    setPossession(stores, 2);

    undoLastEvent(stores);

    expect(getLiveGame(stores).periods).toMatchObject([{ startedAt: START_TIME }]);
  });

  test('stays ended when it loses its only event', () => {
    const stores = startTestGame();
    recordEvents(stores, 1, 'goal');
    endLivePeriod(stores);

    undoLastEvent(stores);

    expect(getLiveGame(stores)).toMatchObject({
      currentPeriod: 2,
      periods: [{ origin: 'skipped' }],
    });
  });
});

describe('returning to the break', () => {
  test('removes the possession of the period only', () => {
    const stores = startHalfTime();
    holdPossession(stores, 1, SECOND);
    holdPossession(stores, 2, SECOND);

    returnToBreak(stores, getLiveGame(stores).id);

    expect(readPossessionMs(stores)).toEqual({ 1: MINUTE, 2: 0 });
  });

  test('leaves no team in possession', () => {
    const stores = startHalfTime();
    setPossession(stores, 2);

    returnToBreak(stores, getLiveGame(stores).id);

    expect(getLiveGame(stores)).toMatchObject({ state: 'paused', possessionSide: null });
  });

  test('does nothing once the period has an event', () => {
    const stores = startHalfTime();
    setPossession(stores, 2);
    recordEvents(stores, 2, 'goal');
    const record = readRecord(stores);

    returnToBreak(stores, record.game.id);

    expect(readRecord(stores)).toEqual(record);
  });
});

describe('the start of a period', () => {
  test.each([
    ['a score', false, (stores) => recordEvents(stores, 1, 'goal')],
    ['a pass', true, (stores) => recordEvents(stores, 1, 'passComplete')],
    ['possession', true, (stores) => setPossession(stores, 1)],
    ['the badge', true, startLivePeriod],
  ])('that %s started is known: %p', (_description, expected, startPeriod) => {
    const stores = startTestGame();

    startPeriod(stores);
    recordEvents(stores, 1, 'goal');

    expect(hasKnownStart(readRecord(stores), 1)).toBe(expected);
  });

  test('that a score started is known once its clock is set', () => {
    const stores = startTestGame();
    recordEvents(stores, 1, 'goal');

    setTimePlayed(stores, getLiveGame(stores).id, 1, 12 * MINUTE);

    expect(hasKnownStart(readRecord(stores), 1)).toBe(true);
  });
});

test('a stat tap that starts a period and takes possession reads nothing', async () => {
  const stores = startTestGame(AUTOMATIC_POSSESSION);

  const statements = await recordStatements(stores.database, () =>
    recordEvents(stores, 1, 'passComplete'),
  );

  expect(statements.filter(({ sql }) => sql.includes('SELECT'))).toEqual([]);
});
