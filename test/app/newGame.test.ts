import { fireEvent, screen, within } from '@testing-library/react-native';
import { TEAM_COLOR_TOKENS } from '../../src/ui/theme/teamColors';
import { dumpDatabase } from '../support/databaseProbes';
import { renderLiveGame } from '../support/gameSteps';
import {
  getFocusedFieldLabel,
  listHeadings,
  listLabels,
  listVisibleScreens,
  readBothSides,
  readText,
} from '../support/readScreen';
import {
  enterText,
  getControl,
  pressControl,
  pressControls,
  pressReturnKey,
  pressSystemBack,
  runAction,
} from '../support/renderApp';
import { logEvents, renderWithGames } from './support/seedGames';

const LAST_GAME = {
  colors: ['green', 'red'],
  sport: 'Lacrosse',
  regulationPeriodCount: 4,
  buttonLayout: 'bothTeams',
  isAutomaticPossession: true,
};

async function renderNewGame(games = []) {
  const phone = await renderWithGames(games);
  await pressControl('New Game');
  return phone;
}

function listColorLabels() {
  return listLabels(/^Team \d colour/).map((label) => label.split(', ')[1]);
}

function listRecentTeams() {
  return within(screen.getByLabelText('Recent teams'))
    .getAllByRole('button')
    .map((chip) => chip.props.accessibilityLabel);
}

test('the first game defaults to blue and orange, halves and the One team layout', async () => {
  await renderNewGame();

  expect(listColorLabels()).toEqual(['Blue', 'Orange']);
  expect(getControl('Played in, Halves')).toBeOnTheScreen();
  expect(getControl('One team')).toBeChecked();
});

test('every field is prefilled from the last game', async () => {
  await renderNewGame([{ names: ['Bears', 'Lions'] }, LAST_GAME]);

  expect(screen.getByLabelText('Team 1 name')).toHaveDisplayValue('Hawks');
  expect(screen.getByLabelText('Team 2 name')).toHaveDisplayValue('Owls');
  expect(screen.getByLabelText('Sport')).toHaveDisplayValue('Lacrosse');
  expect(listColorLabels()).toEqual(['Green', 'Red']);
  expect(getControl('Played in, Quarters')).toBeOnTheScreen();
  expect(getControl('Both teams')).toBeChecked();
  expect(getControl(/^Automatic possession/)).toBeChecked();
});

test('a repeat fixture starts in two taps', async () => {
  await renderWithGames([{ steps: [logEvents(1, 'goal')] }]);

  await pressControls(['New Game', 'Start']);

  expect(listVisibleScreens()).toEqual(['live']);
  expect(listHeadings()).toEqual(['Hawks 0–0 Owls']);
});

test('Cancel returns to History and saves nothing', async () => {
  const phone = await renderNewGame();
  const previousRows = dumpDatabase(phone.database);
  await enterText('Team 1 name', 'Hawks');

  await pressControl('Cancel');

  expect(listVisibleScreens()).toEqual(['history']);
  expect(dumpDatabase(phone.database)).toEqual(previousRows);
});

describe('names', () => {
  test('blank names fall back to Team 1 and Team 2', async () => {
    await renderLiveGame({ team1Name: '', team2Name: '   ' });

    expect(readBothSides('live.teamName')).toEqual(['Team 1', 'Team 2']);
  });

  test('a name is trimmed and loses control characters', async () => {
    await renderLiveGame({ team1Name: '  Haw\u0000ks\n' });

    expect(readText('live.teamName.1')).toBe('Hawks');
  });

  test('a name of 30 code points is accepted', async () => {
    await renderLiveGame({ team1Name: '🦉'.repeat(30) });

    expect(readText('live.teamName.1')).toBe('🦉'.repeat(30));
  });

  test.each(['Team 1 name', 'Team 2 name', 'Sport'])(
    '31 characters in %s show a message and disable Start',
    async (label) => {
      await renderNewGame();

      await enterText(label, 'x'.repeat(31));

      expect(screen.getByText(/30 characters or fewer/)).toBeOnTheScreen();
      expect(getControl('Start')).toBeDisabled();
    },
  );

  test('a name’s text is selected on focus', async () => {
    await renderNewGame([LAST_GAME]);

    expect(screen.getByLabelText('Team 2 name')).toHaveProp('selectTextOnFocus', true);
  });

  test.each([
    { label: 'Team 1 name', nextLabel: 'Team 2 name' },
    { label: 'Team 2 name', nextLabel: 'Sport' },
  ])('Return in $label focuses $nextLabel', async ({ label, nextLabel }) => {
    await renderNewGame();

    await pressReturnKey(label);

    expect(getFocusedFieldLabel()).toBe(nextLabel);
  });
});

describe('colors', () => {
  test('the picked color is used in the game', async () => {
    await renderLiveGame({ choices: [/^Team 1 colour/, 'Purple'] });

    expect(getControl(/^Hawks Pass complete/)).toHaveStyle({
      backgroundColor: TEAM_COLOR_TOKENS.purple.light.fill,
    });
  });

  test('picking the other team’s color swaps the two', async () => {
    await renderNewGame();

    await pressControls([/^Team 1 colour/, /^Orange/]);

    expect(listColorLabels()).toEqual(['Orange', 'Blue']);
  });
});

describe('recent teams', () => {
  beforeEach(async () => {
    await renderNewGame([
      { names: ['Team 1', 'Lions'], colors: ['blue', 'green'] },
      { names: ['Hawks', 'Bears'], colors: ['blue', 'pink'] },
      { names: ['Hawks', 'Bears'], colors: ['blue', 'black'] },
      LAST_GAME,
    ]);
  });

  test('are the named teams, newest first, with the prefilled ones last', () => {
    expect(listRecentTeams()).toEqual(['Bears', 'Lions', 'Hawks', 'Owls']);
  });

  test('keep their order when one is picked', async () => {
    await pressControl('Bears');

    expect(listRecentTeams()).toEqual(['Bears', 'Lions', 'Hawks', 'Owls']);
  });

  test('give their color to a name that is typed in full', async () => {
    await enterText('Team 2 name', 'bears');

    expect(listColorLabels()).toEqual(['Green', 'Black']);
  });

  test('are narrowed by a partly typed name', async () => {
    await enterText('Team 2 name', 'li');

    expect(listRecentTeams()).toEqual(['Lions']);
  });

  test('fill in the name and its last color', async () => {
    await pressControl('Bears');

    expect(screen.getByLabelText('Team 2 name')).toHaveDisplayValue('Bears');
    expect(listColorLabels()).toEqual(['Green', 'Black']);
  });

  test('fill the focused field', async () => {
    await runAction(() => fireEvent(screen.getByLabelText('Team 1 name'), 'focus'));

    await pressControl('Bears');

    expect(screen.getByLabelText('Team 1 name')).toHaveDisplayValue('Bears');
  });

  test('never change the other team’s color', async () => {
    await pressControl('Lions');

    expect(listColorLabels()).toEqual(['Green', 'Red']);
  });
});

test('the system’s Back asks before discarding a typed name', async () => {
  const phone = await renderNewGame();
  await enterText('Team 1 name', 'Hawks');

  await pressSystemBack(phone);

  expect(listHeadings()).toEqual(['Discard your changes?']);
});

describe('Start while another game is unfinished', () => {
  beforeEach(async () => {
    await renderNewGame([{ isFinished: false }]);
    await enterText('Team 2 name', 'Bears');
    await pressControl('Start');
  });

  test('asks first', () => {
    expect(listHeadings()).toEqual(['Finish current game?']);
  });

  test('Cancel keeps the form', async () => {
    await pressControl('Cancel');

    expect(screen.getByLabelText('Team 2 name')).toHaveDisplayValue('Bears');
  });

  test('Cancel leaves that game in progress', async () => {
    await pressControls(['Cancel', 'Cancel']);

    expect(listLabels(/0–0.*Oct/)).toEqual([expect.stringMatching(/Owls · In progress/)]);
  });

  test('"Finish it" closes that game and starts the new one', async () => {
    await pressControls(['Finish it', 'Back']);

    expect(listLabels(/0–0.*Oct/)).toEqual([
      expect.stringMatching(/^Hawks 0–0 Bears · In progress/),
      'Hawks 0–0 Owls · Not played · Sat 12 Oct, 14:05',
    ]);
  });
});
