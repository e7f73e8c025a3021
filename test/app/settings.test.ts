import { screen } from '@testing-library/react-native';
import { StyleSheet, useColorScheme } from 'react-native';
import { COLORS } from '../../src/ui/theme/theme';
import { SECOND, setReadOnly } from '../support/createTestPhone';
import { dumpDatabase } from '../support/databaseProbes';
import { listHeadings, listVisibleScreens } from '../support/readScreen';
import {
  getControl,
  pressControl,
  pressControls,
  relaunchApp,
  renderApp,
} from '../support/renderApp';
import { countGames } from './support/readDatabase';
import { recordFrames } from './support/recordFrames';
import {
  createPhoneWithGames,
  holdPossession,
  logEvents,
  renderWithGames,
} from './support/seedGames';

describe('the theme', () => {
  afterEach(() => {
    useColorScheme.mockReturnValue('light');
  });

  test.each([
    { path: [], expectedOption: 'System', expectedScheme: 'dark' },
    { path: ['Light'], expectedOption: 'Light', expectedScheme: 'light' },
  ])(
    '$expectedOption is $expectedScheme on a phone in dark mode',
    async ({ path, expectedOption, expectedScheme }) => {
      useColorScheme.mockReturnValue('dark');
      await renderApp();

      await pressControls(['Settings', ...path]);

      expect(getControl(expectedOption)).toBeChecked();
      expect(screen.getByTestId('settings')).toHaveStyle({
        backgroundColor: COLORS[expectedScheme].background,
      });
    },
  );

  test('System returns the appearance to the phone', async () => {
    const { systemBars } = await renderApp();

    await pressControls(['Settings', 'Dark', 'System']);

    expect(systemBars.setAppearance).toHaveBeenLastCalledWith('system');
  });

  test('is saved, and applies before the first frame of the next launch', async () => {
    const phone = await renderApp();
    await pressControls(['Settings', 'Dark']);
    screen.unmount();
    phone.systemBars.setAppearance.mockClear();

    const [firstFrame] = await recordFrames(phone, () => ({
      background: StyleSheet.flatten(screen.getByTestId('history').props.style).backgroundColor,
      appearance: phone.systemBars.setAppearance.mock.lastCall?.[0],
    }));

    expect(firstFrame).toEqual({ background: COLORS.dark.background, appearance: 'dark' });
  });
});

test('the haptics switch shows its saved state', async () => {
  const phone = await renderApp();
  await pressControls(['Settings', 'Haptic feedback']);

  await relaunchApp(phone);
  await pressControl('Settings');

  expect(getControl('Haptic feedback')).not.toBeChecked();
});

test('with no games, Restore is the only enabled action on games', async () => {
  await renderApp();

  await pressControl('Settings');

  expect(getControl('Restore from a backup')).toBeEnabled();
  for (const name of ['Save a backup', 'Export all games', 'Delete all games']) {
    expect(getControl(name)).toBeDisabled();
  }
});

describe('Delete all games, with a clock running', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderWithGames([
      { steps: [logEvents(1, 'goal')] },
      { steps: [holdPossession(1, SECOND)], isFinished: false },
    ]);
    await pressControls(['Back', 'Teams', 'Settings', 'Delete all games']);
  });

  test('asks first and says what it deletes', () => {
    expect(
      screen.getByText(/^2 games will be removed.*rosters and competitions/),
    ).toBeOnTheScreen();
  });

  test('deletes nothing on Cancel', async () => {
    await pressControl('Cancel');

    expect(countGames(phone.database)).toBe(2);
  });

  test('says so when it cannot write', async () => {
    setReadOnly(phone, true);

    await pressControl('Delete all games');

    expect(listHeadings()).toEqual(['Couldn’t finish deleting']);
  });

  test('leaves the database as on a fresh install', async () => {
    await pressControl('Delete all games');

    expect(dumpDatabase(phone.database)).toEqual(dumpDatabase(createPhoneWithGames([]).database));
  });

  test.each([
    { tab: 'History', message: /^No games yet/ },
    { tab: 'Teams', message: 'No teams yet' },
  ])('empties $tab', async ({ tab, message }) => {
    await pressControls(['Delete all games', tab]);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('How to track', () => {
  test.each([
    { origin: 'history', path: [] },
    { origin: 'settings', path: ['Settings'] },
    { origin: 'live', path: ['New Game', 'Start', 'Game menu'] },
  ])('opens from $origin and returns there', async ({ origin, path }) => {
    await renderApp();

    await pressControls([...path, 'How to track']);
    expect(listVisibleScreens()).toEqual(['howToTrack']);

    await pressControl('Done');
    expect(listVisibleScreens()).toEqual([origin]);
  });

  test('gives the counting conventions', async () => {
    await renderApp();

    await pressControl('How to track');

    for (const rule of [/post or was blocked/, /own goal/, /shootout/]) {
      expect(screen.getByText(rule)).toBeOnTheScreen();
    }
  });
});
