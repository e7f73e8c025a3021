import { screen } from '@testing-library/react-native';
import { sharePossession } from '../support/clockSteps';
import { HOUR, MINUTE } from '../support/createTestPhone';
import { endGame, givePossession } from '../support/gameSteps';
import { listVisibleScreens, readBothSides, readText } from '../support/readScreen';
import { pressControl, pressSystemBack } from '../support/renderApp';
import {
  holdPossession,
  logEvents,
  PAUSE,
  renderSummary,
  renderWithGames,
} from './support/seedGames';

/** Each team has 30 minutes. Hawks then score, and their clock runs for `idleMs`. */
function listIdleSteps(idleMs) {
  return [(stores) => sharePossession(stores, 30), logEvents(1, 'goal'), holdPossession(1, idleMs)];
}

function renderIdleGame() {
  return renderWithGames([{ steps: listIdleSteps(3 * HOUR), isFinished: false }]);
}

function expectNoCheck() {
  expect(listVisibleScreens()).toEqual(['summary']);
  expect(screen.queryByTestId('gameCheck.card')).toBeNull();
}

describe('a clock that was forgotten for 3 hours', () => {
  test('is put right with one tap in Summary', async () => {
    await renderSummary({ steps: [...listIdleSteps(3 * HOUR), PAUSE] });

    await pressControl('Remove it');

    expect(readBothSides('summary.possessionTime')).toEqual(['30:00', '30:00']);
  });

  test.each([
    ['Pause', () => pressControl('Pause')],
    ['the other team', () => givePossession('Owls')],
  ])('is put right from the toast of a tap on %s', async (_description, endSilence) => {
    await renderIdleGame();
    await endSilence();

    await pressControl('Remove it');

    expect(readBothSides('live.clock')).toEqual(['30:00', '30:00']);
  });

  test('is not asked about again after "Keep it" in the sheet', async () => {
    await renderIdleGame();
    await endGame();

    await pressControl('Keep it');

    expectNoCheck();
  });

  test('is still asked about if the sheet is only dismissed', async () => {
    const phone = await renderIdleGame();
    await endGame();

    await pressSystemBack(phone);

    expect(readText('gameCheck.card')).toMatch(
      /^3 hours with no tapThe clock ran for Hawks from 60:00 in the 1st half\./,
    );
  });
});

test('"It was half-time" moves a later goal to the 2nd half', async () => {
  await renderSummary({ steps: [...listIdleSteps(15 * MINUTE), logEvents(2, 'goal')] });

  await pressControl('It was half-time');

  expect(screen.getByText('2nd half · 0–1')).toBeOnTheScreen();
});

test.each([
  ['They had none', '0.0%'],
  ["I didn't track them", '—'],
])('the answer "%s" makes Save %% read %s', async (answer, expected) => {
  await renderSummary({ steps: [logEvents(1, 'shotOnNet', 5), logEvents(2, 'goal')] });

  await pressControl(answer);

  expect(readText('summary.savePct.1')).toBe(expected);
});

describe('a finished game with only possession', () => {
  beforeEach(() => renderSummary({ steps: [holdPossession(1, MINUTE)] }));

  test('has no check after "It was 0–0"', async () => {
    await pressControl('It was 0–0');

    expectNoCheck();
  });

  test('opens Edit Game on "Enter the score"', async () => {
    await pressControl('Enter the score');

    expect(listVisibleScreens()).toEqual(['edit']);
  });
});
