import { fireEvent, screen } from '@testing-library/react-native';
import { TEAM_COLOR_TOKENS } from '../../src/ui/theme/teamColors';
import { SECOND } from '../support/createTestPhone';
import { givePossession, pressStat, UNDO } from '../support/gameSteps';
import { listLabels, listNativeButtons, readBothSides, readText } from '../support/readScreen';
import {
  advanceTimers,
  getControl,
  pressControl,
  pressControls,
  runAction,
} from '../support/renderApp';
import { recordSqlKeywords } from './support/readDatabase';
import {
  END_PERIOD,
  holdPossession,
  logEvents,
  PAUSE,
  renderRunningGame,
  renderUnfinishedGame,
  renderWithGames,
} from './support/seedGames';

describe('the selected team', () => {
  test('is highlighted in its color', async () => {
    await renderUnfinishedGame({ colors: ['blue', 'green'] });

    await pressControl('Owls');

    expect(getControl(/^Owls Pass complete/)).toHaveStyle({
      backgroundColor: TEAM_COLOR_TOKENS.green.light.fill,
    });
  });

  test('follows a possession tap', async () => {
    await renderRunningGame();

    await givePossession('Owls');

    expect(getControl('Owls')).toBeChecked();
  });

  test('returns to the team in possession when that team is tapped again', async () => {
    await renderRunningGame();
    await pressControls(['Owls', 'Hawks, In possession']);

    await pressControl(/^\w+ Goal,/);

    expect(readBothSides('live.score')).toEqual(['1', '0']);
  });

  test('changes with the toggle while possession stays', async () => {
    await renderRunningGame();

    await pressControl('Owls');

    expect(getControl('Owls')).toBeChecked();
    expect(getControl('Hawks, In possession')).toBeChecked();
  });
});

describe('stat buttons', () => {
  test('each shows the total that its name gives, and its derived figure', async () => {
    await renderUnfinishedGame({
      steps: [
        logEvents(1, 'goal'),
        logEvents(1, 'shotOnNet', 2),
        logEvents(1, 'shotMiss', 5),
        logEvents(1, 'passComplete', 6),
        logEvents(1, 'passAttempt', 3),
      ],
    });

    expect(listLabels(/^Hawks (Goal|Shot|Pass)/)).toEqual([
      'Hawks Goal, 1, 33.3% scored',
      'Hawks Shot (miss), 5, of 8 taken',
      'Hawks Shot on net, 3, 37.5%',
      'Hawks Pass attempt, 9, 3 lost',
      'Hawks Pass complete, 6, 66.7%',
    ]);
  });

  test('100 taps within one millisecond are 100 events, in order', async () => {
    const phone = await renderRunningGame();
    const buttons = {
      passAttempt: getControl(/^Hawks Pass attempt/),
      passComplete: getControl(/^Hawks Pass complete/),
    };
    const types = Array.from({ length: 100 }, (_, index) =>
      index % 7 === 0 ? 'passAttempt' : 'passComplete',
    );

    await runAction(() => types.forEach((type) => fireEvent.press(buttons[type])));

    const rows = phone.database.executeSql('SELECT type FROM stat_events ORDER BY sequence');
    expect(rows.map((row) => row.type)).toEqual(types);
    expect(readText('live.count.1.passAttempt')).toBe('100');
  });

  test('two buttons pressed in one frame both count', async () => {
    await renderUnfinishedGame({ buttonLayout: 'bothTeams' });
    const buttons = [getControl(/^Hawks Goal/), getControl(/^Owls Goal/)];

    await runAction(() => buttons.forEach((button) => fireEvent.press(button)));

    expect(readBothSides('live.score')).toEqual(['1', '1']);
  });

  test('no native button is exclusive, so a second finger is not dropped', async () => {
    await renderRunningGame();

    const buttons = listNativeButtons();

    expect(new Set(buttons.map((button) => button.props.exclusive))).toEqual(new Set([false]));
  });

  test('a slow tap is not taken for a long press', async () => {
    await renderRunningGame();

    expect(getControl(/^Hawks Goal/)).toHaveProp('hasLongPressHandler', false);
  });

  test('a tap during a pause counts and leaves the clock stopped', async () => {
    await renderUnfinishedGame({ steps: [holdPossession(1, SECOND), PAUSE] });

    await pressStat('Hawks Goal');

    expect(readText('live.score.1')).toBe('1');
    expect(getControl('Resume')).toBeEnabled();
  });
});

describe('Undo', () => {
  test('is disabled once nothing is left to undo', async () => {
    await renderUnfinishedGame({ steps: [logEvents(1, 'goal')] });

    await pressControl(UNDO);

    expect(getControl(UNDO)).toBeDisabled();
  });

  test('after a relaunch voids the latest event, whichever team is selected', async () => {
    await renderUnfinishedGame({ steps: [logEvents(1, 'goal'), logEvents(2, 'goal')] });

    await pressControls(['Hawks', UNDO]);

    expect(readBothSides('live.score')).toEqual(['1', '0']);
  });

  test('names the period of an event from an earlier one', async () => {
    await renderUnfinishedGame({ steps: [logEvents(1, 'goal'), END_PERIOD] });

    await pressControl(UNDO);

    expect(readText('toast.message')).toBe('Undid Hawks Goal (1st half)');
  });

  test('numbers the team when both names are identical', async () => {
    await renderUnfinishedGame({ names: ['Hawks', 'Hawks'], steps: [logEvents(2, 'goal')] });

    await pressControl(UNDO);

    expect(readText('toast.message')).toBe('Undid Hawks (2) Goal');
  });

  test('names its event in the team’s color', async () => {
    await renderUnfinishedGame({ steps: [logEvents(1, 'shotMiss'), logEvents(2, 'goal')] });

    expect(getControl('Undo Owls Goal')).toBeEnabled();
    expect(screen.getByTestId('live.undoEvent')).toHaveStyle({
      color: TEAM_COLOR_TOKENS.orange.light.text,
    });
  });
});

describe('the cost of tracking', () => {
  function listButtonProps() {
    return listNativeButtons().map((button) => button.props);
  }

  /** A native button that re-rendered has a new props object. */
  async function listRerenderedButtons(action) {
    const previousProps = listButtonProps();
    await action();
    return listButtonProps()
      .filter((props) => !previousProps.includes(props))
      .map((props) => props.accessibilityLabel.split(',')[0]);
  }

  test('a clock tick re-renders no button', async () => {
    await renderRunningGame();

    const rerenderedButtons = await listRerenderedButtons(() => advanceTimers(SECOND));

    expect(readText('live.clock.1')).toBe('0:01');
    expect(rerenderedButtons).toEqual([]);
  });

  test('a tap re-renders only the buttons whose figures it changes', async () => {
    await renderRunningGame();
    await pressStat('Hawks Pass complete');

    const rerenderedButtons = await listRerenderedButtons(() => pressStat('Hawks Pass complete'));

    expect(rerenderedButtons).toEqual(['Hawks Pass attempt', 'Hawks Pass complete']);
  });

  test('a tap that does not score re-renders no text of the header', async () => {
    await renderRunningGame();
    const listTextProps = () =>
      screen.getAllByTestId(/^live\.(score|teamName|clock)\./).map(({ props }) => props);
    const previousProps = listTextProps();

    await pressStat('Hawks Pass complete');

    const changedProps = listTextProps().filter((props) => !previousProps.includes(props));
    expect(changedProps.map(({ testID }) => testID)).toEqual([]);
  });

  test('a tap is one transaction with no SELECT after every tab was visited', async () => {
    const phone = await renderWithGames([{}, { isFinished: false }]);
    await pressControls(['Teams', 'Settings', 'History', /In progress/]);

    const keywords = await recordSqlKeywords(phone.database, () => pressStat('Hawks Goal'));

    expect(keywords.join(' ')).toMatch(/^BEGIN( INSERT| UPDATE)+ COMMIT$/);
  });
});
