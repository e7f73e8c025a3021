import { screen } from '@testing-library/react-native';
import { BASKETBALL_SETUP } from '../support/builders';
import { pressStat } from '../support/gameSteps';
import { recordPlayerEvent } from '../support/playerSteps';
import { getFocusedFieldLabel, listVisibleScreens, readText } from '../support/readScreen';
import {
  doublePressControl,
  enterText,
  pressControl,
  pressControls,
  pressReturnKey,
} from '../support/renderApp';
import {
  logEvents,
  renderSummary,
  renderUnfinishedGame,
  renderWithGames,
} from './support/seedGames';

function scoreGoals(...playerTexts) {
  return (stores) => playerTexts.forEach((text) => recordPlayerEvent(stores, 1, 'goal', text));
}

function listRows(testID) {
  return screen.queryAllByTestId(testID).map((row) => row.props.accessibilityLabel);
}

async function renderTeamPage(...playerTexts) {
  await renderWithGames([{ steps: [logEvents(1, 'goal'), scoreGoals(...playerTexts)] }]);
  await pressControls(['Teams', /^Hawks, /]);
}

async function renderEmptyRoster() {
  await renderTeamPage();
  await pressControl(/^Add players/);
}

test('the return key adds a player and focuses the number for the next', async () => {
  await renderEmptyRoster();
  await enterText('Shirt number', '00');
  await pressReturnKey('Shirt number');
  await enterText('Player’s name', 'Maya');

  await pressReturnKey('Player’s name');

  expect(listRows('roster.playerRow')).toEqual(['Maya #00']);
  expect(getFocusedFieldLabel()).toBe('Shirt number');
});

test('a double tap on Add player adds one', async () => {
  await renderEmptyRoster();
  await enterText('Player’s name', 'Maya');

  await doublePressControl('Add player');

  expect(listRows('roster.playerRow')).toEqual(['Maya']);
});

test('Done with an invalid number stays on the roster and says why', async () => {
  await renderEmptyRoster();
  await enterText('Shirt number', '1.5');

  await pressControl('Done');

  expect(screen.getByText('A shirt number is up to three digits, such as 7.')).toBeOnTheScreen();
});

test('a first basketball game gets players from its menu, and Done saves the last one typed', async () => {
  await renderUnfinishedGame(BASKETBALL_SETUP);
  await pressControls(['Game menu', 'Players', 'Hawks, Add players']);
  await enterText('Shirt number', '7');
  await pressControl('Done');

  await pressStat('Hawks 2 points');
  await pressControl('Who?');

  expect(listRows('player.option')).toEqual(['7']);
});

test('a team’s player opens a page with their totals and games', async () => {
  await renderTeamPage('Maya', 'Maya');

  await pressControl('Maya, Goals 2');

  expect(readText('player.total.score')).toBe('2');
  expect(listRows('player.gameRow')).toEqual([
    expect.stringMatching(/^Owls, Won 3–0 .*, Goals 2$/),
  ]);
});

test('merging a player from their page returns to the team, with one row for both', async () => {
  await renderTeamPage('Maya', 'Maia');

  await pressControls(['Maia, Goals 1', 'Edit Maia', /^Merge with/, 'Maya', 'Merge']);

  expect(listVisibleScreens()).toEqual(['team']);
  expect(listRows('team.playerRow')).toEqual(['Maya, Goals 2']);
});

test('a game without players has no Players pane', async () => {
  await renderSummary({ steps: [logEvents(1, 'goal')] });

  expect(screen.queryByTestId('summary.pane.players')).toBeNull();
});

test('deleting a game’s only player leaves Summary on its statistics', async () => {
  await renderSummary({ steps: [scoreGoals('Maya')] });

  await pressControls(['Players', 'Maya, Goals 1', 'Edit Maya', 'Delete player', 'Delete player']);

  expect(screen.getByTestId('summary.stats')).toBeOnTheScreen();
  expect(screen.queryByText(/Maya/)).toBeNull();
});
