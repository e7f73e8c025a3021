import { screen } from '@testing-library/react-native';
import { COLORS } from '../../src/ui/theme/theme';
import { SECOND } from '../support/createTestPhone';
import {
  endGame,
  givePossession,
  pressStat,
  renderLiveGame,
  startGame,
  UNDO,
} from '../support/gameSteps';
import { readBothSides, readText } from '../support/readScreen';
import {
  advanceTimers,
  longPressControl,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

/** Replaces every network API with one mock, which fails in airplane mode. */
function mockNetwork({ isAirplaneMode }) {
  const requestMock = jest.fn(() => {
    if (isAirplaneMode) {
      throw new TypeError('Network request failed');
    }
  });
  NETWORK_GLOBALS.forEach((name) =>
    Object.defineProperty(globalThis, name, { value: requestMock, configurable: true }),
  );
  return requestMock;
}

describe('check 1: a fresh install', () => {
  test('shows the empty history message', async () => {
    await renderApp();

    expect(screen.getByText('No games yet. Tap New Game to start.')).toBeOnTheScreen();
  });

  test('makes no network request', async () => {
    const requestMock = mockNetwork({ isAirplaneMode: false });

    await renderApp();

    expect(requestMock).not.toHaveBeenCalled();
  });
});

describe.each([
  { name: 'with a network', isAirplaneMode: false },
  { name: 'check 10: in airplane mode', isAirplaneMode: true },
])('$name', ({ isAirplaneMode }) => {
  beforeEach(() => {
    mockNetwork({ isAirplaneMode });
  });

  test('check 2: Start opens Live Game with both names at 0–0', async () => {
    await renderApp();

    await startGame({ team1Name: 'Hawks', team2Name: 'Owls' });

    expect(readBothSides('live.teamName')).toEqual(['Hawks', 'Owls']);
    expect(readBothSides('live.score')).toEqual(['0', '0']);
  });

  test('check 3: 30 s against 10 s of possession is 75% against 25%', async () => {
    await renderLiveGame();

    await givePossession('Hawks');
    await advanceTimers(30 * SECOND);
    await givePossession('Owls');
    await advanceTimers(10 * SECOND);

    expect(readBothSides('live.possessionPct')).toEqual(['75.0%', '25.0%']);
    expect(readBothSides('live.clock')).toEqual(['0:30', '0:10']);
  });

  describe('check 4: after a 20 s pause', () => {
    beforeEach(async () => {
      await renderLiveGame();
      await givePossession('Owls');
      await advanceTimers(5 * SECOND);
      await pressControl('Pause');
      await advanceTimers(20 * SECOND);
    });

    test('neither time has changed', () => {
      expect(readBothSides('live.clock')).toEqual(['0:00', '0:05']);
    });

    test('Resume continues the same team', async () => {
      await pressControl('Resume');
      await advanceTimers(3 * SECOND);

      expect(readBothSides('live.clock')).toEqual(['0:00', '0:08']);
    });
  });

  test('check 5: a goal, a shot on net and a miss give the shooting totals', async () => {
    await renderLiveGame();

    await pressStat('Hawks Goal');
    await pressStat('Hawks Shot on net');
    await pressStat('Hawks Shot (miss)');
    await pressControl('Summary');

    expect(readText('summary.goals.1')).toBe('1');
    expect(readText('summary.shotsOnNet.1')).toBe('2');
    expect(readText('summary.shotAttempts.1')).toBe('3');
    expect(readText('summary.goalPct.1')).toBe('50.0%');
  });

  test('check 6: three completions and an attempt give the passing totals', async () => {
    await renderLiveGame();
    await pressControl('Owls');

    await pressStat('Owls Pass complete', 3);
    await pressStat('Owls Pass attempt');
    await pressControl('Summary');

    expect(readText('summary.passAttempts.2')).toBe('4');
    expect(readText('summary.passesCompleted.2')).toBe('3');
    expect(readText('summary.passPct.2')).toBe('75.0%');
  });

  describe('check 7: Undo', () => {
    beforeEach(async () => {
      await renderLiveGame();
      await pressControl('Owls');
      await pressStat('Owls Shot on net', 2);
      await pressControl(UNDO);
    });

    test('lowers the last count by one', () => {
      expect(readText('live.count.2.shotOnNet')).toBe('1');
    });

    test('names the team and the stat in a toast', () => {
      expect(readText('toast.message')).toBe('Undid Owls Shot on net');
    });
  });

  test('check 8: the clock counts the 60 s for which the app was force-quit', async () => {
    const phone = await renderLiveGame();
    await givePossession('Hawks');
    await advanceTimers(5 * SECOND);

    await relaunchApp(phone, () => phone.clock.advanceTime(60 * SECOND));

    expect(readBothSides('live.clock')).toEqual(['1:05', '0:00']);
  });

  describe('check 9: End Game', () => {
    beforeEach(async () => {
      await renderLiveGame();
      await pressStat('Hawks Goal');
      await endGame();
    });

    test('opens Summary with the table and its bars', () => {
      expect(readBothSides('summary.goals')).toEqual(['1', '0']);
      expect(screen.getByTestId('summary.goals.bar')).toBeOnTheScreen();
    });

    test('lists the game in History without the In progress badge', async () => {
      await pressControl('Back');

      expect(screen.getByRole('button', { name: /^Hawks 1–0 Owls/ })).toBeOnTheScreen();
      expect(screen.queryByText('In progress')).toBeNull();
    });
  });
});

test.each([
  { screenID: 'settings', path: [] },
  { screenID: 'howToTrack', path: ['How to track'] },
  { screenID: 'teams', path: ['Teams'] },
  { screenID: 'history', path: ['History'] },
  { screenID: 'newGame', path: ['History', 'New Game'] },
  { screenID: 'live', path: ['History', 'New Game', 'Start'] },
  { screenID: 'summary', path: ['History', 'New Game', 'Start', 'Summary'] },
  { screenID: 'edit', path: ['History', 'New Game', 'Start', 'Summary', 'Edit Game'] },
])('check 11: Dark applies to $screenID immediately', async ({ screenID, path }) => {
  await renderApp();
  await pressControl('Settings');

  for (const controlName of ['Dark', ...path]) {
    await pressControl(controlName);
  }

  expect(screen.getByTestId(screenID)).toHaveStyle({ backgroundColor: COLORS.dark.background });
});

describe('check 12: a game deleted by a long press', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderLiveGame();
    await endGame();
    await pressControl('Back');
    await longPressControl(/^Hawks 0–0 Owls/);
    await pressControl('Delete');
  });

  test('is gone', () => {
    expect(screen.getByTestId('history.empty')).toBeOnTheScreen();
  });

  test('is still gone after a restart', async () => {
    await relaunchApp(phone);

    expect(screen.getByTestId('history.empty')).toBeOnTheScreen();
  });
});
