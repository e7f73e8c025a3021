import { screen } from '@testing-library/react-native';
import { SECOND } from '../support/createTestPhone';
import { endGame, startGame } from '../support/gameSteps';
import { listLabels, listVisibleScreens, readText } from '../support/readScreen';
import {
  advanceTimers,
  enterText,
  getControl,
  pressControl,
  pressControls,
  renderApp,
} from '../support/renderApp';
import { logEvents, renderHawksPage, renderWithGames } from './support/seedGames';

function buildGame(team1Name, team1Goals, team2Goals, team2Name) {
  return {
    names: [team1Name, team2Name],
    steps: [logEvents(1, 'goal', team1Goals), logEvents(2, 'goal', team2Goals)],
  };
}

const SEASON = [
  buildGame('Hawks', 3, 1, 'Owls'),
  buildGame('Bears', 2, 0, 'Hawks'),
  buildGame('Hawks', 1, 1, 'Lions'),
];

async function renderTeams(games) {
  await renderWithGames(games);
  await pressControl('Teams');
}

/** Returns each row as "Hawks, 3 games". */
function listTeams() {
  return listLabels(/Recent form/).map((label) => label.match(/^.*? games?/)[0]);
}

describe('the Teams tab', () => {
  test('says how to get a team when there is none', async () => {
    await renderTeams([]);

    expect(screen.getByText(/Name the teams and finish a game/)).toBeOnTheScreen();
  });

  test('shows a team’s record and recent form, on either side of a game', async () => {
    await renderTeams(SEASON);

    expect(listLabels(/^Hawks,/)).toEqual([
      'Hawks, 3 games, 1 won, 1 drawn, 1 lost. Recent form: won, lost, drawn',
    ]);
  });

  test('lists "hawks", "Hawks " and "HAWKS" as one team in its latest spelling', async () => {
    await renderApp();
    for (const team1Name of ['hawks', 'Hawks ', 'HAWKS']) {
      await startGame({ team1Name, team2Name: '' });
      await endGame();
      await pressControl('Back');
      await advanceTimers(SECOND);
    }

    await pressControl('Teams');

    expect(listTeams()).toEqual(['HAWKS, 3 games']);
  });

  test('leaves out fallback names, identical names and the unfinished game', async () => {
    await renderTeams([
      { names: ['Hawks', 'Team 2'] },
      { names: ['Hawks', 'hawks'] },
      { names: ['Hawks', 'Owls'], isFinished: false },
    ]);

    expect(listTeams()).toEqual(['Hawks, 1 game']);
  });

  test('includes a game that finished after the tab was first opened', async () => {
    await renderTeams([{ isFinished: false }]);
    await pressControls(['History', /In progress/]);
    await endGame();

    await pressControls(['Back', 'Teams']);

    expect(listTeams()).toEqual(['Hawks, 1 game', 'Owls, 1 game']);
  });
});

describe('a team’s page', () => {
  test('shows the record and the goals', async () => {
    await renderHawksPage([...SEASON, buildGame('Hawks', 1, 0, 'Owls')]);

    expect(['team.won', 'team.drawn', 'team.lost'].map(readText)).toEqual(['2', '1', '1']);
    expect(screen.getByText('4 games · 5 for, 4 against')).toBeOnTheScreen();
  });

  test('lists the games newest first, from the team’s side', async () => {
    await renderHawksPage(SEASON);

    expect(listLabels(/against/).map((label) => label.split(',')[0])).toEqual([
      'Drawn 1–1 against Lions',
      'Lost 0–2 against Bears',
      'Won 3–1 against Owls',
    ]);
  });

  test('divides summed totals instead of averaging percentages', async () => {
    await renderHawksPage([
      { steps: [logEvents(1, 'passComplete'), logEvents(2, 'passAttempt')] },
      { steps: [logEvents(1, 'passAttempt', 3)] },
    ]);

    expect(readText('team.passPct')).toBe('25.0%');
  });

  test('shows a correction made in one of its games', async () => {
    await renderHawksPage(SEASON);

    await pressControls([/against Lions/, 'Edit Game', /^Increase Hawks Goals/, 'Done', 'Back']);

    expect(getControl(/^Won 2–1 against Lions/)).toBeOnTheScreen();
  });

  test('closes when the team’s only game is deleted', async () => {
    await renderHawksPage([{}]);

    await pressControls([/against Owls/, 'Delete', 'Delete']);

    expect(listVisibleScreens()).toEqual(['teams']);
  });
});

describe('the trend', () => {
  const PASSING_GAME = { steps: [logEvents(1, 'passComplete'), logEvents(1, 'passAttempt')] };

  test('has a gap, not a zero, where the statistic was not tracked for the team', async () => {
    await renderHawksPage([
      PASSING_GAME,
      { steps: [logEvents(2, 'passComplete')] },
      { steps: [logEvents(1, 'passAttempt')] },
    ]);

    await pressControl('Pass %');

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Pass %, oldest first: 50.0%, not tracked, 0.0%',
    );
  });

  test('says what to track for a metric with no data', async () => {
    await renderHawksPage([PASSING_GAME, PASSING_GAME]);

    await pressControl('Possession');

    expect(screen.getByText(/^Track this team’s possession/)).toBeOnTheScreen();
  });

  test('of one game is a sentence in place of the chart', async () => {
    await renderHawksPage([PASSING_GAME]);

    expect(screen.getByText('Finish another game to see the trend.')).toBeOnTheScreen();
    expect(screen.queryByTestId('team.trendChart')).toBeNull();
  });

  test('of a long season groups the games', async () => {
    await renderHawksPage(Array(60).fill(PASSING_GAME));

    expect(screen.getByText('Each point covers 2 games.')).toBeOnTheScreen();
  });
});

describe('renaming a team', () => {
  beforeEach(async () => {
    await renderHawksPage([
      { names: ['Hawks FC', 'Lions'] },
      { names: ['Bears', 'hawks'] },
      { names: ['Hawks', 'Owls'] },
    ]);
    await pressControl('Rename Hawks');
  });

  test('keeps its page open under the new name', async () => {
    await enterText('Team name', 'Falcons');

    await pressControl('Rename');

    expect(readText('team.name')).toBe('Falcons');
  });

  test('to an existing name warns of the merge', async () => {
    await enterText('Team name', 'hawks fc');

    expect(screen.getByText(/^Hawks FC already exists/)).toBeOnTheScreen();
  });

  test('to an existing name merges the two teams', async () => {
    await enterText('Team name', 'Hawks FC');

    await pressControls(['Merge', 'Back']);

    expect(listTeams().filter((row) => /hawks/i.test(row))).toEqual(['Hawks FC, 3 games']);
  });

  test.each([
    { text: ' ', message: 'Enter a name.' },
    { text: 'team 1', message: /stands for an unnamed team/ },
    { text: 'Owls', message: /would play itself in Hawks v Owls/ },
    { text: 'x'.repeat(31), message: /30 characters or fewer/ },
  ])('to "$text" is rejected', async ({ text, message }) => {
    await enterText('Team name', text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getControl('Rename')).toBeDisabled();
  });
});
