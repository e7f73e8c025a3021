import { screen, within } from '@testing-library/react-native';
import { DAY, SECOND } from '../support/createTestPhone';
import { pressStat } from '../support/gameSteps';
import { listHeadings, listLabels, listVisibleScreens } from '../support/readScreen';
import {
  advanceTimers,
  enterText,
  getControl,
  longPressControl,
  pressControl,
  pressControls,
  renderApp,
  runAction,
} from '../support/renderApp';
import {
  createPhoneWithGames,
  logEvents,
  renderRunningGame,
  renderWithGames,
} from './support/seedGames';

const GAMES = [
  { names: ['Hawks', 'Owls'], sport: 'Soccer', steps: [logEvents(1, 'goal', 2)] },
  { names: ['Hawks', 'Bears'], sport: 'Futsal', startDelayMs: DAY },
  { names: ['Ünïon', 'Owls'], startDelayMs: 30 * DAY },
];

function listScorelines() {
  return listLabels(/\d–\d.* · /).map((label) => label.split(' · ')[0]);
}

test('a row shows the date, the sport, both names and the score', async () => {
  await renderWithGames(GAMES);

  const row = within(getControl(/^Hawks 2–0 Owls/));

  for (const text of ['Sat 12 Oct, 14:05', 'Soccer', 'Hawks', '2', 'Owls', '0']) {
    expect(row.getByText(text)).toBeOnTheScreen();
  }
});

test('games are listed newest first', async () => {
  await renderWithGames(GAMES);

  expect(listScorelines()).toEqual(['Ünïon 0–0 Owls', 'Hawks 0–0 Bears', 'Hawks 2–0 Owls']);
});

test('each month of each year has one heading', async () => {
  await renderWithGames([...GAMES, { startDelayMs: 365 * DAY }]);

  expect(listHeadings()).toEqual(['History', 'November 2025', 'November 2024', 'October 2024']);
});

test('a long history mounts only its first rows', async () => {
  await renderWithGames(Array(60).fill({}));

  expect(listScorelines().length).toBeLessThan(30);
});

test('a search finds a game beyond the first page of a long history', async () => {
  await renderWithGames([{ names: ['Bears', 'Lions'] }, ...Array(40).fill({})]);

  await pressControl('Search games');
  await enterText('Search', 'bears');

  expect(listScorelines()).toEqual(['Bears 0–0 Lions']);
});

test('Android Back closes the search field', async () => {
  const phone = await renderWithGames(GAMES);
  await pressControl('Search games');

  await runAction(phone.backHandler.emitBack);

  expect(screen.queryByLabelText('Search')).toBeNull();
});

describe('an unfinished game', () => {
  test('unmounts History once its Live Game has slid in', async () => {
    await renderWithGames([{ isFinished: false }]);

    await pressControl(/In progress/);
    await advanceTimers(SECOND);

    expect(screen.queryByTestId('history', { includeHiddenElements: true })).toBeNull();
  });

  test("is shown by Back after it was reopened from a team's page", async () => {
    await renderWithGames([{}]);

    await pressControls(['Teams', /^Hawks, 1 game/, /^Drawn 0–0/, 'Reopen', 'Back']);

    expect(getControl(/In progress/)).toBeOnTheScreen();
  });

  test('is pinned above newer games', async () => {
    await renderWithGames(GAMES);

    await pressControls([/^Hawks 2–0 Owls/, 'Reopen', 'Back']);

    expect(listScorelines()).toEqual(['Hawks 2–0 Owls', 'Ünïon 0–0 Owls', 'Hawks 0–0 Bears']);
  });

  test('shows its current score and the In progress badge', async () => {
    await renderRunningGame();
    await pressStat('Hawks Goal');

    await pressControl('Back');

    expect(within(getControl(/^Hawks 1–0 Owls/)).getByText('In progress')).toBeOnTheScreen();
  });

  test('can be deleted while its clock runs', async () => {
    await renderRunningGame();
    await pressControl('Back');

    await longPressControl(/In progress/);
    await pressControl('Delete');
    await advanceTimers(2 * SECOND);

    expect(screen.getByText(/^No games yet/)).toBeOnTheScreen();
  });
});

describe('a long press', () => {
  beforeEach(async () => {
    await renderWithGames(GAMES);
    await longPressControl(/^Hawks 0–0 Bears/);
  });

  test('names the game that it offers to delete', () => {
    expect(screen.getByText(/^Hawks 0–0 Bears, Sun 13 Oct/)).toBeOnTheScreen();
  });

  test('deletes only that game', async () => {
    await pressControl('Delete');

    expect(listScorelines()).toEqual(['Ünïon 0–0 Owls', 'Hawks 2–0 Owls']);
  });

  test('deletes nothing on Cancel', async () => {
    await pressControl('Cancel');

    expect(listScorelines()).toHaveLength(3);
  });
});

describe('search', () => {
  beforeEach(async () => {
    await renderWithGames([...GAMES, { names: ['Lions', 'Bears'], isFinished: false }]);
    await pressControl('Search games');
  });

  test.each([
    { query: 'hawks', expectedGames: ['Hawks 0–0 Bears', 'Hawks 2–0 Owls'] },
    { query: 'BEAR ', expectedGames: ['Lions 0–0 Bears', 'Hawks 0–0 Bears'] },
    { query: 'soccer', expectedGames: ['Hawks 2–0 Owls'] },
    { query: 'union', expectedGames: ['Ünïon 0–0 Owls'] },
  ])('for "$query" lists the games of that team or sport', async ({ query, expectedGames }) => {
    await enterText('Search', query);

    expect(listScorelines()).toEqual(expectedGames);
  });

  test('with no results says what to try', async () => {
    await enterText('Search', 'Zebras');

    expect(screen.getByText(/“Zebras”. Try another team, sport/)).toBeOnTheScreen();
  });

  test('lists every game again when cancelled', async () => {
    await enterText('Search', 'Zebras');

    await pressControl('Cancel search');

    expect(listScorelines()).toHaveLength(4);
  });
});

describe('a damaged game', () => {
  async function renderWithDamage(assignment, isFinished = true) {
    const phone = createPhoneWithGames([{}, { names: ['Lions', 'Bears'], isFinished }]);
    phone.database.executeSql(`UPDATE games SET ${assignment} WHERE team1_name = 'Lions'`);
    await renderApp(phone);
  }

  test('does not hide the other games', async () => {
    await renderWithDamage(`team1_color = 'invalid'`);

    expect(listScorelines()).toEqual(['Hawks 0–0 Owls']);
  });

  test('can be deleted from its notice', async () => {
    await renderWithDamage(`team1_color = 'invalid'`);

    await pressControls([/^A game couldn’t be read/, 'Delete', 'Delete']);

    expect(listVisibleScreens()).toEqual(['history']);
    expect(listLabels(/couldn’t be read/)).toEqual([]);
  });

  test('whose row is readable explains itself when opened', async () => {
    const phone = createPhoneWithGames([
      { names: ['Lions', 'Bears'], steps: [logEvents(1, 'shotMiss')] },
    ]);
    phone.database.executeSql('UPDATE stat_events SET occurred_at = -1');
    await renderApp(phone);

    await pressControl(/^Lions 0–0 Bears/);

    expect(listHeadings()).toContain('Couldn’t read this game');
  });

  test('that is unfinished does not block a new game', async () => {
    await renderWithDamage(`team1_color = 'invalid'`, false);

    await pressControls(['New Game', 'Start']);

    expect(listVisibleScreens()).toEqual(['live']);
  });
});
