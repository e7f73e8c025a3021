import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { SECOND } from '../support/createTestPhone';
import { listCsvCells } from '../support/readCsv';
import { listHeadings, listLabels } from '../support/readScreen';
import {
  advanceTimers,
  doublePressControl,
  pressControl,
  pressControls,
} from '../support/renderApp';
import {
  END_PERIOD,
  holdPossession,
  logEvents,
  renderSummary,
  renderWithGames,
} from './support/seedGames';

/** Passes are tracked for Hawks only. */
const GAME = {
  sport: 'Soccer',
  steps: [
    holdPossession(1, 30 * SECOND),
    logEvents(1, 'passComplete'),
    logEvents(1, 'goal'),
    END_PERIOD,
    holdPossession(2, 10 * SECOND),
    logEvents(2, 'shotMiss'),
  ],
};

async function renderShareSheet(game = GAME) {
  const { shareService } = await renderSummary(game);
  await pressControl('Share');
  return shareService;
}

/** Returns the cells of `headers` for each row of the last shared file. */
function readSharedCsv(shareService, headers) {
  const [file] = shareService.shareFile.mock.lastCall;
  return listCsvCells(file, headers);
}

describe('the picture', () => {
  test('is a PNG named after the game', async () => {
    const shareService = await renderShareSheet();

    await pressControl('Share picture');

    expect(shareService.shareView.mock.lastCall[0].fileName).toBe(
      'hawks-vs-owls-2024-10-12-result.png',
    );
  });

  test('is 1080 by 1350 pixels', async () => {
    const shareService = await renderShareSheet();

    await pressControl('Share picture');

    expect(shareService.shareView.mock.lastCall[0]).toMatchObject({
      pixelWidth: 1080,
      pixelHeight: 1350,
    });
  });

  test('is captured from an opaque view that is not collapsed', async () => {
    const shareService = await renderShareSheet({});

    await pressControl('Share picture');

    const [{ view }] = shareService.shareView.mock.lastCall;
    expect(view.props.collapsable).toBe(false);
    expect(StyleSheet.flatten(view.props.style).backgroundColor).toMatch(/^#[0-9A-F]{6}$/i);
  });

  test('has only the rows that were tracked for either team', async () => {
    await renderShareSheet();

    expect(listLabels(/: Hawks/)).toEqual([
      'Possession: Hawks 75.0%, Owls 25.0%',
      'Shots on net: Hawks 1, Owls 0',
      'Shot attempts: Hawks 1, Owls 1',
      'Passes completed: Hawks 1, Owls —',
    ]);
  });
});

describe('the text', () => {
  test('has the score, the period scores and the main totals', async () => {
    const shareService = await renderShareSheet();

    await pressControl(/^Text/);

    expect(shareService.shareText.mock.lastCall[0].split('\n')).toEqual(
      expect.arrayContaining([
        'Hawks 1–0 Owls',
        '1st half: 1–0',
        '2nd half: 0–0',
        'Possession: 75.0% – 25.0%',
      ]),
    );
  });

  test('of a running game includes the open possession', async () => {
    const { shareService } = await renderWithGames([{ ...GAME, isFinished: false }]);
    await pressControl('Summary');
    await advanceTimers(20 * SECOND);

    await pressControls(['Share', /^Text/]);

    expect(shareService.shareText.mock.lastCall[0]).toContain('Possession: 50.0% – 50.0%');
  });
});

describe('the spreadsheet', () => {
  test('of totals has a row for each team and period', async () => {
    const shareService = await renderShareSheet();

    await pressControls([/^Spreadsheet/, /^Totals/]);

    expect(readSharedCsv(shareService, ['Team', 'Period', 'Goals'])).toEqual([
      ['Hawks', '1st half', '1'],
      ['Hawks', '2nd half', '0'],
      ['Owls', '1st half', '0'],
      ['Owls', '2nd half', '0'],
    ]);
  });

  test('of events has a row for each event', async () => {
    const shareService = await renderShareSheet();

    await pressControls([/^Spreadsheet/, /^Every event/]);

    expect(readSharedCsv(shareService, ['Team', 'Event'])).toEqual([
      ['Hawks', 'Pass complete'],
      ['Hawks', 'Goal'],
      ['Owls', 'Shot (miss)'],
    ]);
  });

  test('from Settings has the totals of every game', async () => {
    const { shareService } = await renderWithGames([{}, { names: ['Lions', 'Bears'] }]);

    await pressControls(['Settings', 'Export all games']);

    expect(readSharedCsv(shareService, ['Team']).flat()).toEqual([
      'Hawks',
      'Owls',
      'Lions',
      'Bears',
    ]);
  });
});

test('cancelling the system share sheet is silent', async () => {
  const shareService = await renderShareSheet({});
  // A share resolves in the same way whether it was sent or cancelled.
  shareService.shareView.mockResolvedValue(undefined);

  await pressControl('Share picture');

  expect(listHeadings()).toContain('Share this game');
  expect(screen.queryByTestId('toast')).not.toBeOnTheScreen();
});

test.each([
  { format: 'picture', method: 'shareView', path: ['Share picture'] },
  { format: 'text', method: 'shareText', path: [/^Text/] },
  { format: 'spreadsheet', method: 'shareFile', path: [/^Spreadsheet/, /^Totals/] },
])('a failure to share the $format says what went wrong', async ({ format, method, path }) => {
  const shareService = await renderShareSheet({});
  shareService[method].mockRejectedValue(new Error('No space left on device'));

  await pressControls(path);

  expect(listHeadings()).toEqual([`Couldn’t share the ${format}`]);
  expect(screen.getByText(/No space left on device/)).toBeOnTheScreen();
});

test('a double tap opens one system share sheet', async () => {
  const shareService = await renderShareSheet({});

  await doublePressControl('Share picture');

  expect(shareService.shareView).toHaveBeenCalledTimes(1);
});
