import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { SECOND } from '../support/createTestPhone';
import { UNDO } from '../support/gameSteps';
import {
  listAccessibleNames,
  listHeadings,
  listLabels,
  listNativeButtons,
  listVisibleScreens,
} from '../support/readScreen';
import {
  enterText,
  getControl,
  pressControl,
  pressControls,
  renderApp,
  runAction,
} from '../support/renderApp';
import {
  holdPossession,
  logEvents,
  PAUSE,
  renderRunningGame,
  renderSummary,
  renderUnfinishedGame,
  renderWithGames,
} from './support/seedGames';

const STEPS = [
  holdPossession(1, 45 * SECOND),
  logEvents(1, 'goal'),
  holdPossession(2, 15 * SECOND),
];
const GAME_ROW = /^Hawks 1–0 Owls/;

/** The state that a control of each role must report. */
const STATE_BY_ROLE = { button: 'disabled', radio: 'checked', switch: 'checked', tab: 'selected' };

function isFullyDescribed({
  accessible,
  accessibilityRole,
  accessibilityLabel,
  accessibilityState,
}) {
  const state = accessibilityState?.[STATE_BY_ROLE[accessibilityRole]];
  return accessible && Boolean(accessibilityLabel) && typeof state === 'boolean';
}

// No time passes, so no screen unmounts and each path checks every screen that it passes.
test.each([
  { screens: 'the tabs', path: ['Search games', 'Teams', 'Settings', 'Delete all games'] },
  { screens: 'New Game', path: ['New Game', 'Both teams', /^Team 1 colour/] },
  { screens: 'Live Game', path: [/In progress/, 'Game menu', 'How to track'] },
  { screens: 'Summary', path: [GAME_ROW, 'Share'] },
  { screens: 'Timeline', path: [GAME_ROW, 'Timeline', /^Goal,/] },
  { screens: 'Edit Game', path: [GAME_ROW, 'Edit Game', 'Edit name and colour, Hawks'] },
  { screens: 'a team’s page', path: ['Teams', /^Hawks,/, 'Rename Hawks'] },
])('every control of $screens has a role, a label and a state', async ({ path }) => {
  await renderWithGames([{ steps: STEPS }, { names: ['Lions', 'Bears'], isFinished: false }]);

  await pressControls(path);

  const controls = listNativeButtons().map((button) => button.props);
  const incompleteControls = controls.filter((props) => !isFullyDescribed(props));
  expect(controls.length).toBeGreaterThan(0);
  expect(incompleteControls.map((props) => props.testID ?? props.accessibilityLabel)).toEqual([]);
});

test('every group of controls is exempt from view flattening', async () => {
  await renderWithGames([{ steps: STEPS }]);
  await pressControls(['Settings', 'History', 'New Game', /^Team 1 colour/]);

  const groups = screen.root.findAll(
    ({ type, props }) =>
      type === 'View' && /group|tabbar|tablist/.test(props.role ?? props.accessibilityRole),
  );

  expect(new Set(groups.map(({ props }) => props.collapsable))).toEqual(new Set([false]));
});

test('a History row offers Delete as a screen reader action', async () => {
  await renderWithGames([{ steps: STEPS }]);
  const row = getControl(GAME_ROW);
  const { name } = row.props.accessibilityActions.find((action) => action.label === 'Delete');

  await runAction(() =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } }),
  );

  expect(listHeadings()).toEqual(['Delete this game?']);
});

describe('teams with identical names', () => {
  const GAME = { names: ['Hawks', 'Hawks'], steps: [...STEPS, PAUSE] };

  /** Returns what a screen reader says for each element that has "Hawks" without a number. */
  function listAmbiguousNames() {
    return listAccessibleNames().filter((name) => /Hawks(?! \([12]\))/.test(name));
  }

  test.each([
    { screenName: 'Live Game', path: [] },
    { screenName: 'Summary', path: ['Summary'] },
    { screenName: 'Timeline', path: ['Summary', 'Timeline'] },
    { screenName: 'Edit Game', path: ['Game menu', /^Edit Game/] },
  ])('are numbered for a screen reader on $screenName', async ({ path }) => {
    await renderUnfinishedGame(GAME);

    await pressControls(path);

    expect(listAmbiguousNames()).toEqual([]);
  });
});

describe('announcements', () => {
  test('each toast is announced, even when its text repeats', async () => {
    await renderUnfinishedGame({ steps: [logEvents(1, 'goal', 2)] });

    await pressControls([UNDO, UNDO]);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Undid Hawks Goal. Put back'],
      ['Undid Hawks Goal. Put back'],
    ]);
  });

  test('a sheet announces its title', async () => {
    await renderRunningGame();

    await pressControl('End Game');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('End this game?');
  });

  test('an inline error is announced', async () => {
    await renderApp();
    await pressControl('New Game');

    await enterText('Team 1 name', 'x'.repeat(31));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('30 characters or fewer'),
    );
  });
});

test('the charts of Summary are described in words', async () => {
  await renderSummary({ steps: STEPS });

  const [possessionChart, gameFlowChart] = screen.getAllByRole('img');

  expect(possessionChart).toHaveAccessibleName(/^Possession: Hawks 75.0%, Owls 25.0%/);
  expect(gameFlowChart).toHaveAccessibleName(/Hawks had more of the ball in 1 .* scored 1 goal;/);
});

describe('covered content is hidden from screen readers', () => {
  test('under a screen, although it stays mounted', async () => {
    await renderRunningGame();

    await pressControl('Summary');

    expect(screen.getByTestId('live', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(listVisibleScreens()).toEqual(['summary']);
    expect(screen.queryAllByRole('tab')).toHaveLength(0);
  });

  test('under a sheet', async () => {
    await renderRunningGame();

    await pressControl('End Game');

    expect(listLabels(/./)).toEqual(['End Game', 'Decided by a shootout', 'Cancel', 'Close']);
  });
});

test.each([
  { target: 'a sheet', path: ['Share'], testID: 'sheet', expectedScreen: 'summary' },
  { target: 'a screen', path: [], testID: 'summary', expectedScreen: 'history' },
])('the escape gesture closes $target', async ({ path, testID, expectedScreen }) => {
  await renderSummary();
  await pressControls(path);

  await runAction(() => fireEvent(screen.getByTestId(testID), 'accessibilityEscape'));

  expect(listVisibleScreens()).toEqual([expectedScreen]);
});

describe('motion', () => {
  /** Pulses the score, shows a toast, opens a sheet and a screen, and returns the animations. */
  async function recordAnimations() {
    const timingSpy = jest.spyOn(Animated, 'timing');
    await pressControls([/^Hawks Goal/, UNDO, 'Game menu', 'How to track']);
    const configs = timingSpy.mock.calls.map(([, config]) => config);
    timingSpy.mockRestore();
    return configs;
  }

  test('lasts 120 to 250 ms', async () => {
    await renderRunningGame();

    const durations = (await recordAnimations()).map(({ duration }) => duration);

    expect(durations).not.toHaveLength(0);
    expect(durations.filter((duration) => duration < 120 || duration > 250)).toEqual([]);
  });

  test('runs on the native driver', async () => {
    await renderRunningGame();

    const animations = await recordAnimations();

    expect(new Set(animations.map(({ useNativeDriver }) => useNativeDriver))).toEqual(
      new Set([true]),
    );
  });

  test('is absent with Reduce Motion', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
    await renderRunningGame();

    const animations = await recordAnimations();

    expect(animations.filter(({ duration }) => duration > 0)).toEqual([]);
  });

  test('a pressed button dims instead of scaling once Reduce Motion is switched on', async () => {
    await renderRunningGame();
    const [, listener] = AccessibilityInfo.addEventListener.mock.calls.find(
      ([eventName]) => eventName === 'reduceMotionChanged',
    );

    await runAction(() => listener(true));

    const { activeScale, activeOpacity } = getControl(/^Hawks Goal/).props;
    expect(activeScale).toBe(1);
    expect(activeOpacity).toBeLessThan(1);
  });
});
