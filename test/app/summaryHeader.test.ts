import { screen } from '@testing-library/react-native';
import { insertGameRecord } from '../../src/database/queries/gameWrites';
import { launchStores } from '../../src/state/launch';
import { buildGame } from '../support/builders';
import { MINUTE } from '../support/createTestPhone';
import { recordPlayerEvent } from '../support/playerSteps';
import { listLabels, readBothSides, readText } from '../support/readScreen';
import { createAppPhone, pressControl, pressControls, renderApp } from '../support/renderApp';
import {
  END_PERIOD,
  holdPossession,
  logEvents,
  renderSummary,
  renderUnfinishedGame,
  renderWithGames,
} from './support/seedGames';

const MAYA_SCORES = [
  holdPossession(1, 4.5 * MINUTE),
  (stores) => recordPlayerEvent(stores, 1, 'goal', 'Maya #7'),
];

async function renderStoredGame(overrides) {
  const phone = createAppPhone();
  const game = buildGame({ state: 'finished', clockReference: null, ...overrides });
  insertGameRecord(launchStores(phone).database, {
    game: { ...game, finishedAt: game.updatedAt },
    events: [],
    segments: [],
  });
  await renderApp(phone);
  await pressControl(/^Hawks/);
  return phone;
}

test('the title is the competition rather than the sport', async () => {
  await renderSummary({ sport: 'Soccer', competition: 'U12 Spring' });

  expect(readText('summary.title')).toBe('U12 Spring');
});

test("the score is in the scoring system's format", async () => {
  await renderWithGames([
    { scoringSystemId: 'hurling', steps: [logEvents(1, 'goal'), logEvents(1, 'point', 8)] },
  ]);

  await pressControl(/^Hawks/);

  expect(readBothSides('summary.score')).toEqual(['1-08 (11)', '0-00 (0)']);
});

test('a shootout follows the score', async () => {
  await renderStoredGame({ sport: 'Soccer', shootout: { 1: 4, 2: 3 } });

  expect(readText('summary.shootout')).toBe('(4–3 pens)');
});

test('the status between the halves is Half-time', async () => {
  await renderUnfinishedGame({ steps: [logEvents(1, 'goal'), END_PERIOD] });

  await pressControl('Summary');

  expect(readText('summary.status')).toBe('Half-time');
});

test('a scorer is listed with the minute', async () => {
  await renderSummary({ steps: MAYA_SCORES });

  expect(readBothSides('summary.scorers')).toEqual(['Maya 5′ 1st', '']);
});

test.each([
  ['no player', [logEvents(1, 'goal')], ['Stats', 'Timeline']],
  ['a player', MAYA_SCORES, ['Stats', 'Timeline', 'Players']],
])('the panes of a game with %s', async (_description, steps, expected) => {
  await renderSummary({ steps });

  expect(listLabels(/^(Stats|Timeline|Players)$/)).toEqual(expected);
});

test('an incomplete game says that it is not a result', async () => {
  await renderStoredGame({ isIncomplete: true });

  expect(readText('summary.incomplete')).toMatch(/isn’t a result/);
});

describe('an entered result', () => {
  let phone;
  beforeEach(async () => {
    phone = await renderStoredGame({
      scoringSystemId: 'basketball',
      enteredResult: { score: { 1: 68, 2: 62 }, goalCounts: null, isAfterOvertime: true },
    });
  });

  test('has no panes and no Reopen', () => {
    expect(listLabels(/^(Stats|Timeline|Reopen|Delete)$/)).toEqual(['Delete']);
  });

  test('is edited in the result form', async () => {
    await pressControl('Edit result');

    expect(screen.getByTestId('result.score.1')).toHaveDisplayValue('68');
  });

  test('is shared without statistics', async () => {
    await pressControls(['Share', /^Text/]);

    expect(phone.shareService.shareText).toHaveBeenCalledWith(
      'Hawks 68–62 Owls\nFinal (OT) · Sat 12 Oct',
    );
  });
});
