import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SECOND } from '../support/createTestPhone';
import { endGame, renderLiveGame } from '../support/gameSteps';
import { listNativeButtons, listVisibleScreens, readText } from '../support/readScreen';
import {
  advanceTimers,
  doublePressControl,
  enterText,
  getControl,
  pressControl,
  pressControls,
  pressSystemBack,
  renderApp,
  runAction,
} from '../support/renderApp';
import { countGames, recordSqlKeywords } from './support/readDatabase';
import {
  holdPossession,
  logEvents,
  PAUSE,
  renderRunningGame,
  renderSummary,
  renderWithGames,
} from './support/seedGames';

describe('the launch route', () => {
  test.each([
    { state: 'running', steps: [holdPossession(1, SECOND)], expectedScreen: 'live' },
    { state: 'paused', steps: [holdPossession(1, SECOND), PAUSE], expectedScreen: 'history' },
    { state: 'without a clock', steps: [logEvents(1, 'goal')], expectedScreen: 'history' },
  ])('is $expectedScreen for a game that is $state', async ({ steps, expectedScreen }) => {
    await renderWithGames([{ steps, isFinished: false }]);

    expect(listVisibleScreens()).toEqual([expectedScreen]);
  });
});

describe('the system Back action', () => {
  test('closes a sheet, then each screen, then returns to History', async () => {
    const phone = await renderWithGames([{}]);
    await pressControls(['Teams', /^Hawks,/, /against Owls/, 'Share']);
    const visitedScreens = [];

    for (let pressIndex = 0; pressIndex < 4; pressIndex += 1) {
      expect(await pressSystemBack(phone)).toBe(true);
      visitedScreens.push(...listVisibleScreens());
    }

    expect(visitedScreens).toEqual(['summary', 'team', 'teams', 'history']);
  });

  test('asks before it discards a typed name', async () => {
    const phone = await renderWithGames([{}]);
    await pressControls(['Teams', /^Hawks,/, 'Rename Hawks']);
    await enterText('Team name', 'Eagles');

    await pressSystemBack(phone);
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Eagles');
  });

  test('leaves the app from History', async () => {
    const phone = await renderApp();

    expect(await pressSystemBack(phone)).toBe(false);
  });

  test('skips New Game after Start', async () => {
    const phone = await renderLiveGame();

    await pressSystemBack(phone);

    expect(listVisibleScreens()).toEqual(['history']);
  });

  test('leaves the clock running when it closes Live Game', async () => {
    const phone = await renderRunningGame();

    await pressSystemBack(phone);
    await advanceTimers(20 * SECOND);
    await pressControl(/In progress/);

    expect(readText('live.clock.1')).toBe('0:20');
  });
});

describe('the edge swipe', () => {
  const getEdgeSwipe = () => getByGestureTestId('edgeSwipe');

  test('is absent from Live Game', async () => {
    await renderRunningGame();

    expect(getEdgeSwipe).toThrow(/edgeSwipe/);
  });

  if (Platform.OS === 'android') {
    test('is absent on Android', async () => {
      await renderSummary();

      expect(getEdgeSwipe).toThrow(/edgeSwipe/);
    });
  } else {
    test.each([
      { gesture: 'a long drag', translationX: 250, velocityX: 0, expectedScreen: 'history' },
      { gesture: 'a flick', translationX: 40, velocityX: 1500, expectedScreen: 'history' },
      { gesture: 'a short drag', translationX: 40, velocityX: 0, expectedScreen: 'summary' },
    ])(
      '$gesture on Summary ends on $expectedScreen',
      async ({ expectedScreen, translationX, velocityX }) => {
        await renderSummary();

        await runAction(() => fireGestureHandler(getEdgeSwipe(), [{ translationX, velocityX }]));

        expect(listVisibleScreens()).toEqual([expectedScreen]);
      },
    );
  }
});

describe('a double tap', () => {
  test('on Start makes one game', async () => {
    const phone = await renderApp();
    await pressControl('New Game');

    await doublePressControl('Start');

    expect(countGames(phone.database)).toBe(1);
    expect(listVisibleScreens()).toEqual(['live']);
  });

  test.each([
    { row: 'a finished game', path: [], controlName: /^Hawks 0–0 Bears/, origin: 'history' },
    { row: 'the pinned game', path: [], controlName: /In progress/, origin: 'history' },
    { row: 'a team', path: ['Teams'], controlName: /^Hawks,/, origin: 'teams' },
  ])('on $row opens one screen', async ({ path, controlName, origin }) => {
    await renderWithGames([{ names: ['Hawks', 'Bears'] }, { isFinished: false }]);
    await pressControls(path);

    await doublePressControl(controlName);
    await pressControl('Back');

    expect(listVisibleScreens()).toEqual([origin]);
  });

  test('on Back closes one screen', async () => {
    await renderRunningGame();
    await pressControl('Summary');

    await doublePressControl('Back');

    expect(listVisibleScreens()).toEqual(['live']);
  });

  test.each([
    { path: ['End half'], controlName: 'End 1st half', expectedScreen: 'summary' },
    { path: ['End Game'], controlName: 'End Game', expectedScreen: 'summary' },
    { path: ['Back', 'New Game', 'Start'], controlName: 'Finish it', expectedScreen: 'live' },
    { path: ['End Game', 'End Game'], controlName: 'Reopen', expectedScreen: 'live' },
    { path: ['End Game', 'End Game', 'Delete'], controlName: 'Delete', expectedScreen: 'history' },
  ])('on "$controlName" acts once', async ({ path, controlName, expectedScreen }) => {
    const phone = await renderRunningGame();
    await pressControls(path);

    const keywords = await recordSqlKeywords(phone.database, () => doublePressControl(controlName));

    expect(keywords.filter((keyword) => keyword === 'BEGIN')).toHaveLength(1);
    expect(listVisibleScreens()).toEqual([expectedScreen]);
  });
});

describe('the guard against a second tap on the next screen', () => {
  async function pressAtPoint(name) {
    const nativeEvent = { absoluteX: 100, absoluteY: 500, pointerInside: true };
    await runAction(() => fireEvent(getControl(name), 'buttonPress', { nativeEvent }));
  }

  /** The guard is the only native button that has no label. */
  function hasGuard() {
    return listNativeButtons().some(({ props }) => !props.accessibilityLabel);
  }

  test('follows a tap that navigates', async () => {
    await renderRunningGame();

    await pressAtPoint('End Game');

    expect(hasGuard()).toBe(true);
  });

  test('expires within half a second', async () => {
    await renderRunningGame();
    await pressAtPoint('End Game');

    await advanceTimers(SECOND / 2);

    expect(hasGuard()).toBe(false);
  });

  test('does not follow a stat tap', async () => {
    await renderRunningGame();

    await pressAtPoint(/^Hawks Goal/);

    expect(readText('live.score.1')).toBe('1');
    expect(hasGuard()).toBe(false);
  });
});

test('Back to game opens Live Game after two thumbs pressed Back and Summary', async () => {
  await renderRunningGame();
  const buttons = [getControl('Back'), getControl('Summary')];
  await runAction(() => buttons.forEach((button) => fireEvent.press(button)));

  await pressControl('Back to game');

  expect(listVisibleScreens()).toEqual(['live']);
});

test('closed screens and sheets are unmounted after their transition', async () => {
  await renderLiveGame();
  await endGame();

  await advanceTimers(SECOND);

  const closedElements = screen.queryAllByTestId(/^(newGame|live|sheet)$/, {
    includeHiddenElements: true,
  });
  expect(closedElements.map((element) => element.props.testID)).toEqual([]);
});
