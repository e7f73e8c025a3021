import { SECOND } from '../../../test/support/createTestPhone';
import {
  holdPossession,
  readRecord,
  recordEvents,
  startTestGame,
} from '../../../test/support/storeSteps';
import { endLiveGame, endLivePeriod } from '../../state/actions/liveActions';
import { readDateStyle, readLiveTimestamp } from '../../state/clock';
import { formatSummaryText } from './summaryText';

function readLines(stores) {
  return formatSummaryText(
    readRecord(stores),
    readLiveTimestamp(stores),
    readDateStyle(stores),
  ).split('\n');
}

test('the text has the score, the period scores and the main totals', () => {
  const stores = startTestGame({ sport: 'Soccer' });
  holdPossession(stores, 1, 30 * SECOND);
  recordEvents(stores, 1, 'goal', 'goal', 'shotMiss', 'passComplete');
  endLivePeriod(stores);
  holdPossession(stores, 2, 10 * SECOND);
  recordEvents(stores, 2, 'goal', 'passComplete', 'passAttempt');
  endLiveGame(stores);

  expect(readLines(stores)).toEqual([
    'Hawks 2–1 Owls',
    'Final · Soccer · Sat 12 Oct',
    '',
    '1st half: 2–0',
    '2nd half: 0–1',
    '',
    'Possession: 75.0% – 25.0%',
    'Shots on net: 2 – 1',
    'Shot attempts: 3 – 1',
    'Passes completed: 1 – 1',
    'Pass %: 100.0% – 50.0%',
  ]);
});

test('a game with nothing tracked has only its score and status', () => {
  expect(readLines(startTestGame())).toEqual(['Hawks 0–0 Owls', 'In progress · Sat 12 Oct']);
});
