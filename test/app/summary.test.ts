import { screen } from '@testing-library/react-native';
import { VOLLEYBALL_SETUP } from '../support/builders';
import { MINUTE, SECOND } from '../support/createTestPhone';
import { givePossession } from '../support/gameSteps';
import { listHeadings, listLabels, readBothSides, readText } from '../support/readScreen';
import { advanceTimers, getControl, pressControl, pressControls } from '../support/renderApp';
import {
  END_PERIOD,
  holdPossession,
  logEvents,
  renderRunningGame,
  renderSummary,
  renderUnfinishedGame,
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

const BOTH_CLOCKS = [holdPossession(1, MINUTE), holdPossession(2, MINUTE)];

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
      'Saves: Hawks 3, Owls 0',
      'Save %: Hawks 75.0%, Owls 0.0%',
      'Strings of 3+ passes: Hawks 1, Owls —',
      'Possessions: Hawks 1, Owls 2',
      'Average possession: Hawks 0:30, Owls 0:15',
      'Longest possession: Hawks 0:30, Owls 0:20',
    ]),
  );
});

test('a fully tracked game has every card', async () => {
  await renderSummary({ steps: TWO_HALVES });

  expect(listCardTitles()).toEqual([
    'Possession',
    'Shooting',
    'Passing',
    'By half',
    'Game flow',
    'Control',
  ]);
});

test('Save % is a dash when only the opponent’s goals were logged', async () => {
  await renderSummary({ steps: [logEvents(1, 'shotOnNet'), logEvents(2, 'goal')] });

  expect(readBothSides('summary.savePct')).toEqual(['—', '100.0%']);
});

test('the time in play is the sum of the times shown', async () => {
  await renderSummary({ steps: [holdPossession(1, 60_600), holdPossession(2, 30_600)] });

  expect(readBothSides('summary.possessionTime')).toEqual(['1:00', '0:30']);
  expect(listLabels(/1:30 in play/)).toHaveLength(1);
});

test('key points are the first card at half-time', async () => {
  await renderUnfinishedGame({ steps: [logEvents(1, 'shotOnNet', 5), logEvents(2, 'shotOnNet')] });

  await pressControls(['End half', 'End 1st half']);

  expect(listCardTitles()[0]).toBe('Key points');
  expect(readText('summary.keyPoint')).toBe('Hawks had five shots on net to one.');
});

test('a high-scoring game has the figures of its lead', async () => {
  await renderSummary({
    scoringSystemId: 'basketball',
    steps: [logEvents(2, 'threePointer', 3), logEvents(1, 'twoPointer', 9)],
  });

  expect(readText('summary.leadChanges')).toBe('1 lead change');
  expect(readBothSides('summary.biggestLead')).toEqual(['9', '9']);
  expect(readBothSides('summary.longestRun')).toEqual(['18', '9']);
});

test('a counter has a row', async () => {
  await renderSummary({
    counters: [{ type: 'corner', isHidden: false, sides: [1, 2] }],
    steps: [logEvents(1, 'corner', 2)],
  });

  expect(readBothSides('summary.corner')).toEqual(['2', '0']);
});

test.each([
  { title: 'Possession', definition: /time with the ball out of both teams’ time/ },
  { title: 'Shooting', definition: 'Goals out of shots on net, without own goals.' },
  { title: 'Game flow', definition: /A ring marks a goal/ },
])('the info button of $title shows its definitions', async ({ title, definition }) => {
  await renderSummary({ steps: BOTH_CLOCKS });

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

  test('the table has a row of goals for each team', async () => {
    await renderSummary({ steps: TWO_HALVES });

    expect(listLabels(/, Total /)).toEqual([
      'Hawks, 1st half 2, 2nd half 0, Total 2',
      'Owls, 1st half 0, 2nd half 1, Total 1',
    ]);
  });

  test('a chip changes the statistic of the table', async () => {
    await renderSummary({ steps: TWO_HALVES });

    await pressControl('Possession %');

    expect(listLabels(/^Hawks, 1st/)).toEqual(['Hawks, 1st half 75.0, 2nd half 0.0, Total 50.0']);
  });

  test('the table of sets ends with the sets won', async () => {
    await renderSummary({
      ...VOLLEYBALL_SETUP,
      steps: [logEvents(1, 'point', 3), END_PERIOD, logEvents(1, 'point', 2)],
    });

    expect(listLabels(/^Hawks, Set 1/)).toEqual(['Hawks, Set 1 3, Set 2 2, Sets 2']);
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
