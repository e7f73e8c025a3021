import { screen } from '@testing-library/react-native';
import { DAY, MINUTE, SECOND } from '../support/createTestPhone';
import { givePossession } from '../support/gameSteps';
import { listHeadings, listLabels, readBothSides, readText } from '../support/readScreen';
import { advanceTimers, getControl, pressControl, pressControls } from '../support/renderApp';
import {
  END_PERIOD,
  holdPossession,
  logEvents,
  renderRunningGame,
  renderSummary,
  renderWithGames,
} from './support/seedGames';

const TWO_HALVES = [
  holdPossession(1, 30 * SECOND),
  logEvents(1, 'passComplete', 3),
  logEvents(1, 'goal', 2),
  holdPossession(2, 10 * SECOND),
  END_PERIOD,
  holdPossession(2, 20 * SECOND),
  logEvents(2, 'shotOnNet', 3),
  logEvents(2, 'goal'),
];

function listCardTitles() {
  // The first heading is the scoreboard.
  return listHeadings().slice(1);
}

test('a game with nothing tracked shows zeros and dashes', async () => {
  await renderSummary();

  for (const key of ['goals', 'shotAttempts', 'shotsOnNet', 'passAttempts', 'passesCompleted']) {
    expect(readBothSides(`summary.${key}`)).toEqual(['0', '0']);
  }
  for (const key of ['goalPct', 'passPct', 'possessionPct']) {
    expect(readBothSides(`summary.${key}`)).toEqual(['—', '—']);
  }
  expect(readBothSides('summary.possessionTime')).toEqual(['0:00', '0:00']);
});

test('the derived statistics are shown side by side', async () => {
  await renderSummary({ steps: TWO_HALVES });

  expect(listLabels(/: Hawks/)).toEqual(
    expect.arrayContaining([
      'On net %: Hawks 100.0%, Owls 100.0%',
      'Saves: Hawks 3, Owls 0',
      'Save %: Hawks 75.0%, Owls 0.0%',
      'Strings of 3+ passes: Hawks 1, Owls 0',
      'Possessions: Hawks 1, Owls 2',
      'Average possession: Hawks 0:30, Owls 0:15',
      'Longest possession: Hawks 0:30, Owls 0:20',
    ]),
  );
});

describe('the order of the cards', () => {
  test.each([
    { tracked: 'nothing', steps: [], expectedTitles: ['Possession', 'Shooting', 'Passing'] },
    {
      tracked: 'only shots',
      steps: [logEvents(1, 'shotOnNet')],
      expectedTitles: ['Shooting', 'Possession', 'Passing'],
    },
    {
      tracked: 'only possession',
      steps: [holdPossession(1, MINUTE)],
      expectedTitles: ['Possession', 'Game flow', 'Control', 'Shooting', 'Passing'],
    },
    {
      tracked: 'everything',
      steps: TWO_HALVES,
      expectedTitles: ['Possession', 'Shooting', 'Passing', 'By half', 'Game flow', 'Control'],
    },
  ])('puts data first when $tracked was tracked', async ({ steps, expectedTitles }) => {
    await renderSummary({ steps });

    expect(listCardTitles()).toEqual(expectedTitles);
  });
});

test.each([
  { title: 'Possession', definition: /time with the ball out of both teams’ time/ },
  { title: 'Shooting', definition: 'Goals out of shots on net, without own goals.' },
  { title: 'Game flow', definition: /A ring marks a goal/ },
])('the info button of $title shows its definitions', async ({ title, definition }) => {
  await renderSummary({ steps: [holdPossession(1, MINUTE)] });

  await pressControl(`About ${title}`);

  expect(screen.getByText(definition)).toBeOnTheScreen();
});

describe('periods', () => {
  test('a game with one period has no filter', async () => {
    await renderSummary({ steps: [logEvents(1, 'goal')] });

    expect(listLabels('Full game')).toEqual([]);
  });

  test('the filter starts at the full game', async () => {
    await renderSummary({ steps: TWO_HALVES });

    expect(getControl('Full game')).toBeChecked();
    expect(readBothSides('summary.goals')).toEqual(['2', '1']);
  });

  test('the filter limits the figures to one period', async () => {
    await renderSummary({ steps: TWO_HALVES });

    await pressControl('1st half · 2–0');

    expect(readBothSides('summary.goals')).toEqual(['2', '0']);
    expect(readBothSides('summary.possessionTime')).toEqual(['0:30', '0:10']);
  });

  test('ending a period selects that period', async () => {
    await renderWithGames([{ regulationPeriodCount: 4, steps: TWO_HALVES, isFinished: false }]);

    await pressControls(['End quarter', 'End 2nd quarter']);

    expect(getControl('2nd quarter · 0–1')).toBeChecked();
  });

  test('the table compares the teams in each period', async () => {
    await renderSummary({ steps: TWO_HALVES });

    expect(listLabels(/half (Goals|Possession %):/)).toEqual([
      '1st half Goals: Hawks 2, Owls 0',
      '2nd half Goals: Hawks 0, Owls 1',
      '1st half Possession %: Hawks 75.0%, Owls 25.0%',
      '2nd half Possession %: Hawks 0.0%, Owls 100.0%',
    ]);
  });
});

describe('during a game', () => {
  beforeEach(async () => {
    await renderRunningGame(10 * SECOND);
    await givePossession('Owls');
    await pressControl('Summary');
  });

  test('the figures stay current', async () => {
    await advanceTimers(30 * SECOND);

    expect(readBothSides('summary.possessionTime')).toEqual(['0:10', '0:30']);
    expect(readBothSides('summary.possessionPct')).toEqual(['25.0%', '75.0%']);
    expect(readBothSides('summary.longestPossessionMs')).toEqual(['0:10', '0:30']);
  });

  test('Back to game replaces Reopen and Delete', () => {
    expect(listLabels(/^(Back to game|Reopen|Delete)$/)).toEqual(['Back to game']);
  });
});

describe('Reopen', () => {
  test('returns to a paused Live Game', async () => {
    await renderSummary({ steps: [holdPossession(2, MINUTE)] });

    await pressControl('Reopen');
    await advanceTimers(5 * SECOND);

    expect(readBothSides('live.clock')).toEqual(['0:00', '1:00']);
    expect(getControl('Resume')).toBeEnabled();
  });

  test('three days later leaves no gap in the times', async () => {
    const phone = await renderSummary({ steps: [holdPossession(2, MINUTE)] });
    phone.clock.advanceTime(3 * DAY);

    await pressControls(['Reopen', 'Resume']);
    await advanceTimers(5 * SECOND);

    expect(readText('live.status')).toBe('1st half · 1:05');
    expect(readText('live.clock.2')).toBe('1:05');
  });

  test.each([
    { answer: 'Finish it', expectedGame: 'Hawks 0–0 Owls' },
    { answer: 'Cancel', expectedGame: 'Lions 0–0 Bears' },
  ])(
    'during another game leaves $expectedGame in progress on "$answer"',
    async ({ answer, expectedGame }) => {
      await renderWithGames([{}, { names: ['Lions', 'Bears'], isFinished: false }]);

      await pressControls([/^Hawks 0–0 Owls/, 'Reopen', answer, 'Back']);

      expect(listLabels(/In progress/)).toEqual([expect.stringContaining(expectedGame)]);
    },
  );
});

describe('Delete', () => {
  beforeEach(async () => {
    await renderSummary();
    await pressControls(['Delete', 'Delete']);
  });

  test('returns to a History without the game', () => {
    expect(screen.getByText(/^No games yet/)).toBeOnTheScreen();
  });

  test('does not report the game as damaged while Summary slides out', () => {
    expect(
      screen.queryByText('Couldn’t read this game', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });
});
