import { screen } from '@testing-library/react-native';
import { HOUR, MINUTE, SECOND } from '../support/createTestPhone';
import { endGame, pressStat } from '../support/gameSteps';
import {
  listHeadings,
  listLabels,
  listVisibleScreens,
  readBothSides,
  readText,
} from '../support/readScreen';
import {
  advanceTimers,
  getControl,
  pressControl,
  pressControls,
  relaunchApp,
  setAppState,
} from '../support/renderApp';
import { recordFrames } from './support/recordFrames';
import {
  advanceClock,
  createPhoneWithGames,
  holdPossession,
  logEvents,
  renderRunningGame,
  renderWithGames,
} from './support/seedGames';

const RUNNING_GAME = { steps: [holdPossession(1, 5 * SECOND)], isFinished: false };

describe.each([
  { direction: 'back', deltaMs: -HOUR },
  { direction: 'forward', deltaMs: HOUR },
])('when the phone’s clock moves an hour $direction during a possession', ({ deltaMs }) => {
  beforeEach(async () => {
    const phone = await renderRunningGame(10 * SECOND);
    await pressStat('Hawks Goal');
    phone.clock.shiftWallClock(deltaMs);
    await advanceTimers(5 * SECOND);
    await pressStat('Hawks Shot on net');
  });

  test('no time changes', () => {
    expect(readBothSides('live.clock')).toEqual(['0:15', '0:00']);
    expect(readText('live.status')).toBe('1st half · 0:15');
  });

  test('no order changes', async () => {
    await pressControls(['Summary', 'Timeline']);

    expect(listLabels(/, Hawks, /)).toEqual(['Shot on net, Hawks, 0:15', 'Goal, Hawks, 0:10, 1–0']);
  });
});

describe('when the phone reboots during a possession', () => {
  test('the elapsed time counts', async () => {
    const phone = await renderRunningGame(10 * SECOND);

    await relaunchApp(phone, () => phone.clock.rebootDevice(2 * MINUTE));
    await advanceTimers(SECOND);

    expect(readText('live.clock.1')).toBe('2:11');
  });

  test('the elapsed time is not negative if the phone’s clock also moved back', async () => {
    const phone = await renderRunningGame(10 * SECOND);
    await pressStat('Hawks Goal');

    await relaunchApp(phone, () => phone.clock.rebootDevice(-HOUR));
    await advanceTimers(SECOND);

    expect(readText('live.clock.1')).toBe('0:11');
  });

  test.each([
    ['stayed open for a second', () => advanceTimers(SECOND), '1st half · 1:11'],
    ['went to the background', () => setAppState('background'), '1st half · 1:10'],
  ])('an earlier change of its clock adds nothing if the app %s', async (_case, wait, expected) => {
    const phone = await renderRunningGame(10 * SECOND);
    phone.clock.shiftWallClock(2 * HOUR);
    await wait();

    await relaunchApp(phone, () => phone.clock.rebootDevice(MINUTE));

    expect(readText('live.status')).toBe(expected);
  });
});

describe.each([
  {
    situation: 'in the background',
    hideLiveGame: () => setAppState('background'),
    showLiveGame: () => setAppState('active'),
  },
  {
    situation: 'under another screen',
    hideLiveGame: () => pressControls(['Game menu', 'How to track']),
    showLiveGame: () => pressControl('Done'),
  },
])('Live Game $situation', ({ hideLiveGame, showLiveGame }) => {
  test('runs no timer that reads the clock', async () => {
    const phone = await renderRunningGame();
    await hideLiveGame();
    const getUptimeSpy = jest.spyOn(phone.clock, 'getUptimeMs');

    await advanceTimers(MINUTE);

    expect(getUptimeSpy).not.toHaveBeenCalled();
  });

  test('shows the right times in the first frame back', async () => {
    const phone = createPhoneWithGames([RUNNING_GAME]);
    const frames = await recordFrames(
      phone,
      () => screen.queryByTestId('live') && [readText('live.clock.1'), readText('live.status')],
    );
    await hideLiveGame();
    phone.clock.advanceTime(MINUTE);
    const firstFrameIndex = frames.length;

    await showLiveGame();

    expect(frames[firstFrameIndex]).toEqual(['1:05', '1st half · 1:05']);
  });
});

test('the clock ticks while the app is inactive but visible', async () => {
  await renderRunningGame();
  await setAppState('inactive');

  await advanceTimers(3 * SECOND);

  expect(readText('live.clock.1')).toBe('0:03');
});

describe('the 6-hour cap', () => {
  function expectPausedAtSixHours() {
    expect(readBothSides('live.clock')).toEqual(['360:00', '0:00']);
    expect(getControl('Resume')).toBeEnabled();
  }

  test('applies at launch', async () => {
    await renderRunningGame(9 * HOUR);

    await pressControls(['Keep it', /In progress/]);

    expectPausedAtSixHours();
  });

  test('applies on return to the foreground', async () => {
    const phone = await renderRunningGame();
    await setAppState('background');
    phone.clock.advanceTime(9 * HOUR);

    await setAppState('active');
    await pressControl('Keep it');

    expectPausedAtSixHours();
  });

  test('applies while the screen is open', async () => {
    await renderRunningGame(6 * HOUR - SECOND);

    await advanceTimers(2 * SECOND);
    await pressControl('Keep it');

    expectPausedAtSixHours();
  });

  test.each([/^Hawks Goal/, 'Pause'])('applies before a tap on %s', async (controlName) => {
    const phone = await renderRunningGame();
    phone.clock.advanceTime(9 * HOUR);

    await pressControls([controlName, 'Keep it']);

    expectPausedAtSixHours();
  });
});

describe('the sheet for a clock left running', () => {
  /** Hawks have the ball throughout, and score after 1 minute. */
  function renderIdleGame(idleMs) {
    const steps = [holdPossession(1, MINUTE), logEvents(1, 'goal'), advanceClock(idleMs)];
    return renderWithGames([{ steps, isFinished: false }]);
  }

  test('names the team and the time since the last tap', async () => {
    await renderIdleGame(25 * MINUTE);

    await endGame();

    expect(listHeadings()).toEqual(['The clock was left running']);
    expect(screen.getByText(/Hawks for 25 minutes after your last tap/)).toBeOnTheScreen();
  });

  test('does not open at exactly 10 minutes', async () => {
    await renderIdleGame(10 * MINUTE);

    await endGame();

    expect(listVisibleScreens()).toEqual(['summary']);
  });

  test('does not open for Pause', async () => {
    await renderIdleGame(25 * MINUTE);

    await pressControl('Pause');

    expect(listVisibleScreens()).toEqual(['live']);
  });

  test.each([
    { cause: 'a period', path: ['End half', 'End 1st half'] },
    { cause: 'the game', path: ['End Game', 'End Game'] },
  ])('removes the time since the last tap at the end of $cause', async ({ path }) => {
    await renderIdleGame(10 * MINUTE + 1);

    await pressControls([...path, 'Remove that time']);

    expect(readText('summary.possessionTime.1')).toBe('1:00');
  });

  test('removes the time since the last tap at the cap', async () => {
    await renderIdleGame(9 * HOUR);

    await pressControls(['Remove that time', /In progress/]);

    expect(readText('live.clock.1')).toBe('1:00');
  });

  test('corrects the previous game after "Finish it"', async () => {
    await renderIdleGame(25 * MINUTE);
    await pressControls(['Back', 'New Game', 'Start', 'Finish it']);

    await pressControls(['Remove that time', 'Back', /^Hawks 1–0 Owls/]);

    expect(readText('summary.possessionTime.1')).toBe('1:00');
  });

  test('keeps the time on "Keep it"', async () => {
    await renderIdleGame(25 * MINUTE);
    await endGame();

    await pressControl('Keep it');

    expect(readText('summary.possessionTime.1')).toBe('26:00');
  });
});
