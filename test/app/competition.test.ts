import { screen } from '@testing-library/react-native';
import { setEventNewPlayer } from '../../src/state/actions/teams/attributionActions';
import { getLatestEventKey } from '../support/playerSteps';
import { listLabels, readText } from '../support/readScreen';
import {
  enterText,
  getControl,
  pressControl,
  pressControls,
  pressSystemBack,
} from '../support/renderApp';
import { logEvents, renderWithGames } from './support/seedGames';

function buildWin(names, competition = 'League', ...laterSteps) {
  return { names, competition, steps: [logEvents(1, 'goal'), ...laterSteps] };
}

function nameScorer(stores) {
  const key = getLatestEventKey(stores);
  setEventNewPlayer(stores, key, 'playerId', { shirtNumber: '7', name: 'Maya' });
}

const HAWKS_WIN = buildWin(['Hawks', 'Owls']);
const MAYA_SCORES = buildWin(['Hawks', 'Owls'], 'League', nameScorer);

async function renderLeague(games = [HAWKS_WIN]) {
  const phone = await renderWithGames(games);
  await pressControls(['Teams', /^League,/]);
  return phone;
}

/** Returns each row as "1, Hawks, Points 3". */
function listTableRows() {
  return listLabels(/, Played /).map((label) => label.replace(/Played.*Points/, 'Points'));
}

test('the Teams tab lists competitions above teams', async () => {
  await renderWithGames([HAWKS_WIN]);

  await pressControl('Teams');

  expect(listLabels(/1 game/).map((label) => label.split(',')[0])).toEqual([
    'League',
    'Hawks',
    'Owls',
  ]);
});

test('a row of the table opens the team’s games in the competition', async () => {
  await renderLeague([HAWKS_WIN, buildWin(['Hawks', 'Bears'], null)]);

  await pressControl(/^1, Hawks/);

  expect(readText('team.won')).toBe('1');
});

test('a correction made from Results changes the table', async () => {
  await renderLeague();
  await pressControls(['Results', 'Hawks 1–0 Owls', 'Edit Game']);

  await pressControls([/^Increase Owls Goals/, 'Done', 'Back', 'Table']);

  expect(listTableRows()).toEqual(['1, Hawks, Points 1', '1, Owls, Points 1']);
});

test('there is no Scorers pane without players', async () => {
  await renderLeague();

  expect(listLabels(/^(Table|Results|Scorers)$/)).toEqual(['Table', 'Results']);
});

test('Scorers lists each scorer with their team', async () => {
  await renderLeague([MAYA_SCORES]);

  await pressControl('Scorers');

  expect(getControl('1, Maya, Hawks, Goals 1')).toBeOnTheScreen();
});

test('shared scorers have no name once "Include player names" is off', async () => {
  const { shareService } = await renderLeague([MAYA_SCORES]);

  await pressControls(['Scorers', 'Share', 'Include player names', /^Text/, /^Spreadsheet/]);

  expect(shareService.shareText).toHaveBeenCalledWith(expect.stringContaining('1. #7 (Hawks)'));
  expect(shareService.shareFile.mock.lastCall[0].text).toContain('1,#7,#7,Hawks,1');
  expect(screen.getByTestId('sheet')).not.toHaveTextContent(/Maya/);
});

describe('editing', () => {
  test('a rename keeps the page open under the new name', async () => {
    await renderLeague();
    await pressControls(['Edit competition', /^Name/]);
    await enterText('Competition name', 'Spring');

    await pressControl('Rename');

    expect(readText('competition.name')).toBe('Spring');
  });

  test('new points for a win change the table', async () => {
    await renderLeague();
    await pressControls(['Edit competition', /^Table rules/]);
    await enterText('Win points', '2');

    await pressControl('Save');

    expect(listTableRows()[0]).toBe('1, Hawks, Points 2');
  });

  test('blank points get a message and cannot be saved', async () => {
    await renderLeague();
    await pressControls(['Edit competition', /^Table rules/]);

    await enterText('Win points', '');

    expect(screen.getByText('Enter a whole number from 0 to 99.')).toBeOnTheScreen();
    expect(getControl('Save')).toBeDisabled();
  });

  test('a deduction is named under the table', async () => {
    await renderLeague();
    await pressControls(['Edit competition', 'Bonus points and deductions']);

    await pressControls([/^Deduct a point from Hawks/, /^Deduct a point from Hawks/, 'Save']);

    expect(screen.getByText('Hawks: 2 points deducted')).toBeOnTheScreen();
  });

  test('the system’s Back asks before it discards a deduction', async () => {
    const phone = await renderLeague();
    await pressControls([
      'Edit competition',
      'Bonus points and deductions',
      /^Deduct a point from Hawks/,
    ]);

    await pressSystemBack(phone);

    expect(getControl('Keep editing')).toBeOnTheScreen();
  });

  test('deleting returns to Teams, where the games still count', async () => {
    await renderLeague();

    await pressControls(['Edit competition', 'Delete competition', 'Delete']);

    expect(listLabels(/1 game/).map((label) => label.split(',')[0])).toEqual(['Hawks', 'Owls']);
  });

  test('Select all adds the friendlies of the same sport', async () => {
    const friendly = buildWin(['Bears', 'Owls'], null);
    await renderLeague([
      { ...HAWKS_WIN, sport: 'Soccer' },
      friendly,
      friendly,
      { ...friendly, sport: 'Futsal' },
      { ...friendly, competition: 'Cup' },
    ]);
    await pressControls(['Edit competition', /^Add or remove games/]);

    await pressControls(['Select all', 'Add 2 games']);

    expect(listTableRows()[0]).toBe('1, Bears, Points 6');
  });

  test('removing the last game leaves a page that offers to add some', async () => {
    await renderLeague();
    await pressControls(['Edit competition', /^Add or remove games/]);

    await pressControls([/^Hawks 1–0 Owls/, 'Remove 1 game']);

    expect(getControl('Add existing games')).toBeOnTheScreen();
  });
});
