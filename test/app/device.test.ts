import { SECOND, setReadOnly } from '../support/createTestPhone';
import { pressStat, UNDO } from '../support/gameSteps';
import { pressControl, pressControls, relaunchApp, renderApp } from '../support/renderApp';
import {
  holdPossession,
  logEvents,
  renderRunningGame,
  renderUnfinishedGame,
  renderWithGames,
} from './support/seedGames';

describe('haptics', () => {
  const RUNNING_GAME = {
    steps: [holdPossession(1, SECOND), logEvents(1, 'shotMiss')],
    isFinished: false,
  };

  test.each([
    { controlName: /^Hawks Pass complete/, expectedPattern: 'stat' },
    { controlName: /^Hawks Goal/, expectedPattern: 'goal' },
    { controlName: 'Owls, Give possession', expectedPattern: 'possession' },
    { controlName: UNDO, expectedPattern: 'undo' },
  ])('$expectedPattern plays once, after the commit', async ({ controlName, expectedPattern }) => {
    const phone = await renderWithGames([RUNNING_GAME]);
    const executeSqlSpy = jest.spyOn(phone.database, 'executeSql');
    const playbacks = [];
    phone.haptics.playPattern.mockImplementation((pattern) =>
      playbacks.push({ pattern, previousSql: executeSqlSpy.mock.lastCall?.[0] }),
    );

    await pressControl(controlName);

    expect(playbacks).toEqual([{ pattern: expectedPattern, previousSql: 'COMMIT' }]);
  });

  test('a failed write plays only the error pattern', async () => {
    const phone = await renderRunningGame();
    setReadOnly(phone, true);

    await pressStat('Hawks Goal');

    expect(phone.haptics.playPattern.mock.calls).toEqual([['error']]);
  });

  test('the saved setting silences every pattern', async () => {
    const phone = await renderRunningGame();
    await pressControls(['Back', 'Settings', 'Haptic feedback']);
    await relaunchApp(phone);

    await pressControls([/^Hawks Pass complete/, /^Hawks Goal/, 'Owls, Give possession', UNDO]);
    setReadOnly(phone, true);
    await pressStat('Owls Goal');

    expect(phone.haptics.playPattern).not.toHaveBeenCalled();
  });
});

describe('keep-awake', () => {
  test('is off in History, even with an unfinished game', async () => {
    const phone = await renderWithGames([{ isFinished: false }]);

    expect(phone.keepAwake.setEnabled).not.toHaveBeenCalledWith(true);
  });

  test.each([
    { situation: 'on Live Game', path: [], isEnabled: true },
    { situation: 'on Summary over Live Game', path: ['Summary'], isEnabled: true },
    { situation: 'after leaving Live Game', path: ['Back'], isEnabled: false },
    { situation: 'after End Game', path: ['End Game', 'End Game'], isEnabled: false },
    { situation: 'after Reopen', path: ['End Game', 'End Game', 'Reopen'], isEnabled: true },
  ])('is $isEnabled $situation', async ({ path, isEnabled }) => {
    const phone = await renderUnfinishedGame();

    await pressControls(path);

    expect(phone.keepAwake.setEnabled).toHaveBeenLastCalledWith(isEnabled);
  });
});

describe('the system bars', () => {
  test.each([
    { situation: 'History', path: [], scheme: 'light' },
    { situation: 'the Live Game header', path: [/In progress/], scheme: 'dark' },
    { situation: 'History after Live Game', path: [/In progress/, 'Back'], scheme: 'light' },
    { situation: 'Edit Game', path: [/^Hawks 0–0 Bears/, 'Edit Game'], scheme: 'light' },
    {
      situation: 'the Summary header after Edit Game',
      path: [/^Hawks 0–0 Bears/, 'Edit Game', 'Done'],
      scheme: 'dark',
    },
    { situation: 'a team’s header', path: ['Teams', /^Hawks,/], scheme: 'dark' },
  ])('suit a $scheme background over $situation', async ({ path, scheme }) => {
    const phone = await renderWithGames([{ names: ['Hawks', 'Bears'] }, { isFinished: false }]);

    await pressControls(path);

    expect(phone.systemBars.setStatusBarScheme).toHaveBeenLastCalledWith(scheme);
  });

  test('follow a change of theme', async () => {
    const { systemBars } = await renderApp();

    await pressControls(['Settings', 'Dark']);

    expect(systemBars.setStatusBarScheme).toHaveBeenLastCalledWith('dark');
    expect(systemBars.setNavigationBarScheme).toHaveBeenLastCalledWith('dark');
    expect(systemBars.setAppearance).toHaveBeenLastCalledWith('dark');
  });
});
