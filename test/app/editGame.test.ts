import { screen } from '@testing-library/react-native';
import { MINUTE } from '../support/createTestPhone';
import { dumpDatabase } from '../support/databaseProbes';
import { matchPrefix } from '../support/gameSteps';
import { listLabels, readBothSides, readText } from '../support/readScreen';
import { doublePressControl, getControl, pressControl, pressControls } from '../support/renderApp';
import { renderEditGame } from './support/correctionScreens';
import { advanceClock, END_PERIOD, logEvents, renderSummary } from './support/seedGames';

const TOTAL_KEYS = ['goals', 'shotsOnNet', 'shotAttempts', 'passesCompleted', 'passAttempts'];

/** Returns the team's totals in the order of `TOTAL_KEYS`. */
function readTotals(side) {
  return TOTAL_KEYS.map((key) => Number(readText(`edit.${key}.${side}`)));
}

describe('a stepper', () => {
  test.each([
    { stepper: 'Goals', expectedTotals: [1, 1, 1, 0, 0] },
    { stepper: 'Shots on net', expectedTotals: [0, 1, 1, 0, 0] },
    { stepper: 'Shot attempts', expectedTotals: [0, 0, 1, 0, 0] },
    { stepper: 'Passes completed', expectedTotals: [0, 0, 0, 1, 1] },
    { stepper: 'Pass attempts', expectedTotals: [0, 0, 0, 0, 1] },
  ])('for $stepper raises each total that includes it', async ({ stepper, expectedTotals }) => {
    await renderEditGame();

    await pressControl(`Increase Owls ${stepper}, 0`);

    expect(readTotals(2)).toEqual(expectedTotals);
  });

  test('cannot go below 0', async () => {
    await renderEditGame({ steps: [logEvents(1, 'goal')] });

    await doublePressControl('Decrease Hawks Goals, 1');

    expect(getControl('Decrease Hawks Goals, 0')).toBeDisabled();
  });

  test('shows no error when a second tap decrements a total of 0', async () => {
    await renderEditGame({ steps: [logEvents(1, 'goal')] });

    await doublePressControl('Decrease Hawks Goals, 1');

    expect(screen.queryByText(/can’t have fewer/)).toBeNull();
  });

  test('voids the latest event of its type', async () => {
    const steps = [logEvents(1, 'goal'), advanceClock(MINUTE), logEvents(1, 'goal')];
    await renderEditGame({ steps: [...steps, logEvents(1, 'shotMiss')] });

    await pressControls([/^Decrease Hawks Goals/, 'Done', 'Summary', 'Timeline']);

    expect(listLabels(/, Hawks, /)).toEqual(['Shot (miss), Hawks, 1:00', 'Goal, Hawks, 0:00, 1–0']);
  });

  test('− then + under Full game leaves a 1st-half goal where it was', async () => {
    await renderEditGame({ steps: [logEvents(1, 'goal'), END_PERIOD, logEvents(2, 'shotMiss')] });

    await pressControls([/^Decrease Hawks Goals/, /^Increase Hawks Goals/, '1st half']);

    expect(readText('edit.goals.1')).toBe('1');
  });

  test('does not start the period', async () => {
    await renderEditGame();

    await pressControls([/^Increase Hawks Goals/, 'Done']);

    expect(readText('live.status')).toBe('Start 1st half');
  });

  test('corrects a finished game in both Summary and History', async () => {
    await renderSummary({ steps: [logEvents(1, 'goal', 2)] });

    await pressControls(['Edit Game', /^Decrease Hawks Goals/, /^Increase Owls Goals/, 'Done']);
    expect(readBothSides('summary.goals')).toEqual(['1', '1']);

    await pressControl('Back');
    expect(getControl('Hawks 1–1 Owls · Sat 12 Oct, 14:05')).toBeOnTheScreen();
  });
});

describe('a decrement below another total', () => {
  test.each([
    { type: 'passComplete', stepper: 'Pass attempts', blockingTotal: 'Passes completed' },
    { type: 'goal', stepper: 'Shots on net', blockingTotal: 'Goals' },
    { type: 'shotOnNet', stepper: 'Shot attempts', blockingTotal: 'Shots on net' },
  ])(
    'of $stepper is rejected and names $blockingTotal',
    async ({ type, stepper, blockingTotal }) => {
      const phone = await renderEditGame({ steps: [logEvents(1, type)] });
      const previousRows = dumpDatabase(phone.database);

      await pressControl(`Decrease Hawks ${stepper}, 1`);

      expect(screen.getByText(`Lower ${blockingTotal} first`, { exact: false })).toBeOnTheScreen();
      expect(dumpDatabase(phone.database)).toEqual(previousRows);
    },
  );

  test('loses its message once that total is lowered', async () => {
    await renderEditGame({ steps: [logEvents(1, 'passComplete')] });
    await pressControl(/^Decrease Hawks Pass attempts/);

    await pressControl(/^Decrease Hawks Passes completed/);

    expect(screen.queryByText(/Lower .* first/)).not.toBeOnTheScreen();
  });
});

describe('the period filter', () => {
  beforeEach(async () => {
    await renderEditGame({ steps: [logEvents(1, 'goal', 2), END_PERIOD, logEvents(1, 'goal')] });
  });

  test('limits the counts to one period', async () => {
    await pressControl('1st half');

    expect(readText('edit.goals.1')).toBe('2');
  });

  test.each([
    { filter: '1st half', step: 'Increase', expected: ['1st half · 3–0', '2nd half · 1–0'] },
    { filter: '1st half', step: 'Decrease', expected: ['1st half · 1–0', '2nd half · 1–0'] },
    { filter: 'Full game', step: 'Increase', expected: ['1st half · 2–0', '2nd half · 2–0'] },
  ])('$step under $filter gives $expected', async ({ filter, step, expected }) => {
    await pressControls([filter, matchPrefix(`${step} Hawks Goals`), 'Done', 'Summary']);

    expect(listLabels(/half · /)).toEqual(expected);
  });
});
