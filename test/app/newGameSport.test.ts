import { screen, within } from '@testing-library/react-native';
import { listLabels, readText } from '../support/readScreen';
import { enterText, getControl, pressControl, pressControls } from '../support/renderApp';
import { renderWithGames } from './support/seedGames';

function listSportChips() {
  return within(screen.getByLabelText('Sports'))
    .getAllByRole('radio')
    .map((chip) => chip.props.accessibilityLabel);
}

function listTeam1Buttons() {
  return screen
    .getAllByTestId(/^live\.stat\.1\.[^.]+$/)
    .map(({ props }) => props.testID.split('.').at(-1));
}

beforeEach(async () => {
  await renderWithGames([]);
  await pressControl('New Game');
});

test('a game with no choices made has the five buttons', async () => {
  await pressControl('Start');

  expect(listTeam1Buttons()).toEqual([
    'goal',
    'shotMiss',
    'shotOnNet',
    'passAttempt',
    'passComplete',
  ]);
});

test('a sport chip fills the label and sets the scoring and the periods', async () => {
  await pressControl('Netball');

  expect(screen.getByLabelText('Sport')).toHaveDisplayValue('Netball');
  expect(listLabels(/^(Scoring|Played in),/)).toEqual(['Scoring, Netball', 'Played in, Quarters']);
});

test('a typed sport is saved with the game', async () => {
  await enterText('Sport', ' Korfball ');

  await pressControls(['Start', 'Back', 'New Game']);

  expect(screen.getByLabelText('Sport')).toHaveProp('value', 'Korfball');
});

test('the chips that "Rugby" narrows stay in place when one is picked', async () => {
  await enterText('Sport', 'Rugby');

  await pressControl('Rugby league');

  expect(listSportChips()).toEqual(['Rugby union', 'Rugby league']);
});

test('Shots only is not offered for a sport with no passes', async () => {
  await pressControl('Basketball');

  expect(screen.queryByLabelText('Shots only')).toBeNull();
});

test('the Scoring row overrides the label', async () => {
  await pressControls(['Soccer', /^Scoring,/, /^Points,/, 'Start']);

  expect(listTeam1Buttons()).toEqual(['threePointer', 'twoPointer', 'point']);
});

test('volleyball can be best of 5', async () => {
  await pressControls(['Volleyball', /^Played in,/, 'Best of 5 sets']);

  expect(getControl('Played in, Best of 5 sets')).toBeOnTheScreen();
});

describe('extra counters', () => {
  beforeEach(() => pressControl(/^Extra counters,/));

  test('get buttons, also when Done is pressed on a typed name', async () => {
    await pressControl('Corners');
    await enterText('Counter name', 'Throw-ins');

    await pressControls(['Done', 'Start']);

    expect(listTeam1Buttons()).toEqual(expect.arrayContaining(['corner', 'custom:Throw-ins']));
  });

  test('stop at four', async () => {
    await pressControls(['Corners', 'Fouls', 'Yellow cards', 'Red cards']);
    await enterText('Counter name', 'Throw-ins');

    expect(getControl('Offsides')).toBeDisabled();
    expect(screen.getByText(/up to 4 counters/)).toBeOnTheScreen();
  });
});

describe('a competition', () => {
  beforeEach(async () => {
    await pressControl(/^Competition,/);
    await enterText('Competition name', 'U12 Spring');
    await pressControl('Save');
  });

  test('is shown beside Start', () => {
    expect(readText('newGame.competitionNote')).toBe('Counts in U12 Spring');
  });

  test('refuses a team that plays itself', async () => {
    await enterText('Team 1 name', 'Hawks');
    await enterText('Team 2 name', 'hawks');

    expect(screen.getByText(/can’t play itself/)).toBeOnTheScreen();
    expect(getControl('Start')).toBeDisabled();
  });
});
