import { screen } from '@testing-library/react-native';
import { launchStores } from '../../src/state/launch';
import { recordPlayerEvent } from '../support/playerSteps';
import { readBothSides, readText } from '../support/readScreen';
import { pressControl, pressControls } from '../support/renderApp';
import { END_PERIOD, logEvents, renderSummary } from './support/seedGames';

describe('player names', () => {
  let phone;
  beforeEach(async () => {
    phone = await renderSummary({
      steps: [(stores) => recordPlayerEvent(stores, 1, 'goal', 'Maya #7')],
    });
    await pressControl('Share');
  });

  test('are in the picture at first', () => {
    expect(readText('share.scorers.1')).toBe('Maya');
  });

  test('become shirt numbers in the picture when switched off', async () => {
    await pressControl('Include player names');

    expect(readText('share.scorers.1')).toBe('#7');
  });

  test('become shirt numbers in the text when switched off', async () => {
    await pressControls(['Include player names', /^Text/]);

    expect(phone.shareService.shareText.mock.lastCall[0]).toMatch(/\nHawks: #7$/);
  });

  test('leave the players spreadsheet when switched off', async () => {
    await pressControls(['Include player names', /^Spreadsheet/, /^Players/]);

    expect(phone.shareService.shareFile.mock.lastCall[0].text).not.toContain('Maya');
  });

  test('stay off after a relaunch', async () => {
    await pressControl('Include player names');

    expect(launchStores(phone).settingsStore.getState().arePlayerNamesShared).toBe(false);
  });
});

test('a simple game has no switch, period or notice', async () => {
  await renderSummary({ steps: [logEvents(1, 'goal')] });

  await pressControl('Share');

  expect(screen.queryAllByTestId(/^share\.(playerNames|period|openCheck)/)).toEqual([]);
});

describe('with a period selected in Summary', () => {
  beforeEach(async () => {
    await renderSummary({ steps: [logEvents(1, 'goal'), END_PERIOD, logEvents(2, 'goal', 2)] });
    await pressControls(['1st half · 1–0', 'Share']);
  });

  test('the full game is shared by default', () => {
    expect(readBothSides('share.score')).toEqual(['1', '2']);
  });

  test('that period is offered', async () => {
    await pressControl('1st half');

    expect(readBothSides('share.score')).toEqual(['1', '0']);
  });
});

test('an open game check is mentioned', async () => {
  await renderSummary({ steps: [logEvents(1, 'shotMiss', 5)] });

  await pressControl('Share');

  expect(readText('share.openCheck')).toMatch(/may change these figures/);
});
