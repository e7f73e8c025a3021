import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import { device } from 'detox';
import { appRoot } from './screens/appRoot';
import { historyScreen } from './screens/historyScreen';
import { liveGameScreen } from './screens/liveGameScreen';
import { newGameScreen } from './screens/newGameScreen';
import { settingsScreen } from './screens/settingsScreen';
import { summaryScreen } from './screens/summaryScreen';
import { launchFreshInstall, relaunchApp } from './support/app';
import { canRunOffline, setAirplaneMode } from './support/network';
import { TEAM_NAMES } from './support/teamNames';

// Clocks round down, and they keep running while Detox taps and reads.
const CLOCK_TOLERANCE_SECONDS = 3;
const PERCENTAGE_TOLERANCE = 5;

beforeEach(launchFreshInstall);

test('1. a fresh install shows the empty history', async () => {
  await historyScreen.expectEmpty();
});

describe('tracking a game', defineGameChecks);

const describeOffline = canRunOffline() ? describe : describe.skip;

describeOffline('10. in airplane mode', () => {
  beforeAll(() => setAirplaneMode(true));
  afterAll(() => setAirplaneMode(false));

  defineGameChecks();
});

test('11. the Dark theme applies immediately and on every screen', async () => {
  await appRoot.openTab('settings');
  await settingsScreen.selectTheme('light');
  await appRoot.expectTheme('light');

  await settingsScreen.selectTheme('dark');

  await appRoot.expectTheme('dark');
  await appRoot.openTab('history');
  await appRoot.expectTheme('dark');
  await startGame();
  await appRoot.expectTheme('dark');
  await liveGameScreen.openSummary();
  await appRoot.expectTheme('dark');
});

test('12. a deleted game stays deleted after a restart', async () => {
  await startGame();
  await liveGameScreen.endGame();
  await summaryScreen.goBack();

  await historyScreen.deleteOnlyGame();

  await historyScreen.expectEmpty();
  await relaunchApp();
  await historyScreen.expectEmpty();
});

/** Defines checks 2 to 9, which check 10 repeats. */
function defineGameChecks(): void {
  beforeEach(startGame);

  test('2. a new game shows both names at 0–0', async () => {
    await liveGameScreen.expectScore(0, 0);
  });

  test('3. 30 s against 10 s of possession is about 75% to 25%', async () => {
    await liveGameScreen.givePossession(1);
    await sleep(30_000);
    await liveGameScreen.givePossession(2);
    await sleep(10_000);
    await liveGameScreen.togglePause();

    expectWithin(await liveGameScreen.readClockSeconds(1), 30, CLOCK_TOLERANCE_SECONDS);
    expectWithin(await liveGameScreen.readClockSeconds(2), 10, CLOCK_TOLERANCE_SECONDS);
    expectWithin(await liveGameScreen.readPossessionPercentage(1), 75, PERCENTAGE_TOLERANCE);
    expectWithin(await liveGameScreen.readPossessionPercentage(2), 25, PERCENTAGE_TOLERANCE);
  });

  test('4. Pause stops both clocks and Resume continues with the same team', async () => {
    await liveGameScreen.givePossession(1);
    await sleep(2_000);
    await liveGameScreen.togglePause();
    await sleep(1_000);
    const pausedSeconds = await liveGameScreen.readClockSeconds(1);

    await sleep(20_000);

    expect(await liveGameScreen.readClockSeconds(1)).toBe(pausedSeconds);
    expect(await liveGameScreen.readClockSeconds(2)).toBe(0);

    await liveGameScreen.togglePause();
    await sleep(3_000);

    expect(await liveGameScreen.readClockSeconds(1)).toBeGreaterThan(pausedSeconds);
    expect(await liveGameScreen.readClockSeconds(2)).toBe(0);
  });

  test('5. a goal, a shot on net and a miss give a goal percentage of 50.0', async () => {
    await liveGameScreen.selectTeam(1);

    await liveGameScreen.recordEvents(1, ['goal', 'shotOnNet', 'shotMiss']);

    await liveGameScreen.openSummary();
    await summaryScreen.expectTotals(1, {
      Goals: '1',
      'Shots on net': '2',
      'Shot attempts': '3',
      'Goal %': '50.0%',
    });
  });

  test('6. three completed passes out of four give a pass percentage of 75.0', async () => {
    await liveGameScreen.selectTeam(2);

    await liveGameScreen.recordEvents(2, [
      'passComplete',
      'passComplete',
      'passComplete',
      'passAttempt',
    ]);

    await liveGameScreen.openSummary();
    await summaryScreen.expectTotals(2, {
      'Pass attempts': '4',
      'Passes completed': '3',
      'Pass %': '75.0%',
    });
  });

  test('7. Undo lowers the last count and names the team and the stat', async () => {
    await liveGameScreen.selectTeam(2);
    await liveGameScreen.recordEvents(2, ['shotOnNet', 'shotOnNet']);
    await liveGameScreen.expectCount(2, 'Shot on net', 2);

    await liveGameScreen.undoLastEvent();

    await liveGameScreen.expectActionToast('Undid Owls Shot on net');
    await liveGameScreen.expectCount(2, 'Shot on net', 1);
  });

  test('8. possession keeps counting while the app is terminated for 60 s', async () => {
    await liveGameScreen.givePossession(1);
    const startedAtMs = Date.now();
    await sleep(1_000);

    await device.terminateApp();
    await sleep(60_000);
    await relaunchApp();

    const clockSeconds = await liveGameScreen.readClockSeconds(1);
    const elapsedSeconds = (Date.now() - startedAtMs) / 1000;
    expectWithin(clockSeconds, elapsedSeconds, CLOCK_TOLERANCE_SECONDS);
  });

  test('9. End Game opens Summary and History lists the game as finished', async () => {
    await liveGameScreen.givePossession(1);
    await liveGameScreen.recordEvents(1, ['passComplete', 'goal']);

    await liveGameScreen.endGame();

    await summaryScreen.expectScore(1, 0);
    await summaryScreen.expectComparisonTable();
    await summaryScreen.goBack();
    await historyScreen.expectOneFinishedGame(1, 0);
  });
}

async function startGame(): Promise<void> {
  await historyScreen.openNewGame();
  await newGameScreen.startGame(TEAM_NAMES[1], TEAM_NAMES[2]);
}

function expectWithin(actual: number, expected: number, tolerance: number): void {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}
