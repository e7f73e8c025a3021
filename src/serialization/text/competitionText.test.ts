import { buildReport } from '../../../test/support/leagueBuilders';
import { createCompetitionText } from './competitionText';

function listLines(pane) {
  return createCompetitionText(buildReport(), pane).split('\n');
}

test('the table lists each team, then the adjustments and the rules', () => {
  expect(listLines('table')).toEqual([
    'League · Table as of 13 Mar 2027',
    '',
    '1. Hawks: 5 pts (played 2, won 2, difference +2, adjustment −1)',
    '2. Owls: 0 pts (played 2, lost 2, difference −2)',
    '',
    'Hawks: 1 point deducted',
    'Win 3 · Draw 1 · Goal difference breaks ties',
  ]);
});

test('the results are grouped by day, newest first', () => {
  expect(listLines('results').slice(2)).toEqual([
    'Sat 13 Mar 2027',
    'Owls 1–1 Hawks (3–4 pens)',
    '',
    'Sat 6 Mar 2027',
    'Hawks 3–1 Owls',
  ]);
});

test('a scorer has a position, a team and a score', () => {
  expect(listLines('scorers').slice(2)).toEqual(['1. Maya (Hawks): 2 goals']);
});
