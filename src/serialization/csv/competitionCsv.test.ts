import { buildReport } from '../../../test/support/leagueBuilders';
import { createCompetitionCsvFile } from './competitionCsv';

const LOCALE = { getDecimalSeparator: () => '.' };

function listLines(pane) {
  return createCompetitionCsvFile(buildReport(), pane, LOCALE).text.trim().split('\r\n');
}

test('the table has every column, with negative figures as numbers', () => {
  expect(listLines('table')).toEqual([
    'Position,Team,Played,Won,Drawn,Lost,For,Against,Difference,Adjustment,Points',
    '1,Hawks,2,2,0,0,4,2,2,-1,5',
    '2,Owls,2,0,0,2,2,4,-2,0,0',
  ]);
});

test('a result has each score in its own column', () => {
  expect(listLines('results').slice(1)).toEqual([
    '2027-03-13 10:30,Owls,Hawks,1,1,Shootout,3,4,1–1 (3–4 pens)',
    '2027-03-06 15:05,Hawks,Owls,3,1,Full time,,,3–1',
  ]);
});

test('a scorer has a shirt number and a team', () => {
  expect(listLines('scorers')).toEqual([
    'Position,Player,Shirt number,Team,Assists,Goals',
    '1,Maya,#7,Hawks,1,2',
  ]);
});
