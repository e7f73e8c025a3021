import { screen } from '@testing-library/react-native';
import { HOUR, MINUTE } from '../support/createTestPhone';
import { listLabels, listVisibleScreens, readText } from '../support/readScreen';
import { pressControl } from '../support/renderApp';
import { holdPossession, logEvents, renderHawksPage, renderWithGames } from './support/seedGames';

const SOCCER_WIN = { sport: 'Soccer', steps: [logEvents(1, 'goal', 2)] };
const BASKETBALL_LOSS = {
  sport: 'Basketball',
  scoringSystemId: 'basketball',
  steps: [
    logEvents(1, 'twoPointer'),
    logEvents(1, 'twoPointerMiss', 3),
    logEvents(2, 'threePointer'),
  ],
};

test('a team with one sport, competition and year has no chips', async () => {
  await renderHawksPage([SOCCER_WIN, SOCCER_WIN]);

  expect(screen.queryAllByTestId(/^filter\./)).toEqual([]);
});

describe('a team with two sports', () => {
  const GAMES = [SOCCER_WIN, BASKETBALL_LOSS];

  test('shows the latest in its row', async () => {
    await renderWithGames(GAMES);

    await pressControl('Teams');

    expect(listLabels(/^Hawks,/)).toEqual([
      'Hawks, Basketball · 1 game, 1 lost. Recent form: lost',
    ]);
  });

  test('opens on the tiles of the latest', async () => {
    await renderHawksPage(GAMES);

    expect(readText('team.fieldGoalPct')).toBe('25.0%');
  });

  test('shows the other after its chip is pressed', async () => {
    await renderHawksPage(GAMES);

    await pressControl('Soccer');

    expect(screen.getByText('1 game · 2 for, 0 against')).toBeOnTheScreen();
  });
});

test('the page links to a game whose idle clock keeps it out of possession', async () => {
  await renderHawksPage([
    { steps: [holdPossession(1, MINUTE), logEvents(1, 'goal'), holdPossession(2, HOUR)] },
  ]);

  await pressControl(/^Possession leaves out 1 game/);

  expect(listVisibleScreens()).toEqual(['summary']);
});
