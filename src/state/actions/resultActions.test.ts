import { buildResultForm, SHOOTOUT_FIELDS } from '../../../test/support/resultForms';
import {
  exportBackupText,
  getLiveGame,
  holdPossession,
  launchTestStores,
  readAllRecords,
  readRecord,
  relaunchStores,
  restoreBackupText,
  startTestGame,
} from '../../../test/support/storeSteps';
import { formatGameScore } from '../../domain/formatting/formatScore';
import { convertToResultForm, parseResultForm } from '../../domain/setup/resultForm';
import { addResult, updateResult } from './resultActions';

function addTestResult(stores, overrides) {
  const { id } = addResult(stores, parseResultForm(buildResultForm(overrides)));
  return readRecord(stores, id);
}

describe.each([
  ['2–1', {}],
  ['3–2', { decision: 'overtime', scoreTexts: { 1: '3', 2: '2' } }],
  ['2–2 (4–3 pens)', { ...SHOOTOUT_FIELDS, sport: 'Soccer' }],
  ['1-02 (5) – 0-01 (1)', { scoringSystemId: 'hurling', goalTexts: { 1: '1', 2: '0' } }],
  [
    '12.2 (74) – 13.1 (79)',
    { scoringSystemId: 'australianRules', goalTexts: { 1: '12', 2: '13' } },
  ],
  ['3–1', { scoringSystemId: 'volleyball', scoreTexts: { 1: '3', 2: '1' } }],
])('the result %s', (expectedScore, overrides) => {
  test('is stored in its sport’s format', () => {
    expect(formatGameScore(addTestResult(launchTestStores(), overrides).game)).toBe(expectedScore);
  });

  test('returns to the form as it was typed', () => {
    const { game } = addTestResult(launchTestStores(), overrides);

    expect(convertToResultForm(game, game.enteredResult)).toEqual(buildResultForm(overrides));
  });

  test('survives a backup and a restore', async () => {
    const [source, target] = [launchTestStores(), launchTestStores()];
    const record = addTestResult(source, overrides);

    await restoreBackupText(target, await exportBackupText(source));

    expect(readAllRecords(target)).toEqual([record]);
  });
});

test('a shootout that was typed and then deselected is not stored', () => {
  expect(
    addTestResult(launchTestStores(), { ...SHOOTOUT_FIELDS, decision: 'fullTime' }).game.shootout,
  ).toBeNull();
});

test('adding a result leaves the game in progress alone', () => {
  const stores = startTestGame();
  holdPossession(stores, 1, 1000);
  const liveGame = getLiveGame(stores);

  addTestResult(stores);

  expect(getLiveGame(relaunchStores(stores))).toMatchObject({ id: liveGame.id, state: 'running' });
});

test('a result joins a competition in its stored spelling', () => {
  const stores = startTestGame({ competition: 'U12 Spring' });

  expect(addTestResult(stores, { competition: 'u12 SPRING' }).game.competition).toBe('U12 Spring');
});

test('editing replaces the result, even with another sport’s', () => {
  const stores = launchTestStores();
  const { game } = addTestResult(stores, SHOOTOUT_FIELDS);
  const fields = parseResultForm(
    buildResultForm({ scoringSystemId: 'volleyball', playedAt: '2023-01-02T09:00:00' }),
  );

  updateResult(stores, game.id, fields);

  expect(readAllRecords(stores)).toMatchObject([{ game: fields }]);
});
