import { buildEventCounts, buildListing } from '../../../test/support/builders';
import { buildCompetition, buildResult } from '../../../test/support/leagueBuilders';
import { formatStandingValue, listStandingColumns } from './standingColumns';
import { calculateStandings, listCompetitionResults } from './standings';

const ICE_HOCKEY = { sport: 'Ice hockey' };
const AUSTRALIAN_RULES = { sport: 'Australian rules', scoringSystemId: 'australianRules' };
const HEAD_TO_HEAD_FIRST = { rules: { isHeadToHeadFirst: true } };

/** Returns each row as "1 Hawks 6": its position, its team and its points. */
function listRows(results, overrides) {
  return calculateStandings(buildCompetition(overrides), results).map(
    ({ position, identity, points }) => `${position} ${identity.name} ${points}`,
  );
}

/** Returns the cells of a team's row, by column title. */
function readCells(teamName, results, overrides) {
  const competition = buildCompetition(overrides);
  const standings = calculateStandings(competition, results);
  const standing = standings.find(({ identity }) => identity.name === teamName);
  return Object.fromEntries(
    listStandingColumns(competition, standings).map((column) => [
      column.title,
      formatStandingValue(column, standing),
    ]),
  );
}

test.each([
  [null, 'goals', [3, 1, 0]],
  ['U10 soccer', 'goals', [3, 1, 0]],
  ['Football', 'goals', [3, 1, 0]],
  ['Futsal', 'goals', [3, 1, 0]],
  ['Field hockey', 'goals', [3, 1, 0]],
  ['Rugby union', 'rugbyUnion', [4, 2, 0]],
  ['Australian rules', 'australianRules', [4, 2, 0]],
  ['Handball', 'goals', [2, 1, 0]],
  ['Korfball', 'goals', [2, 1, 0]],
])(
  'the sport %s scored in %s gives %j for a win, a draw and a loss',
  (sport, scoringSystemId, expected) => {
    const { win, draw, loss } = buildCompetition({ sport, scoringSystemId }).rules.points;

    expect([win, draw, loss]).toEqual(expected);
  },
);

test('a row counts a team’s results on either side and in any spelling', () => {
  const results = [
    buildResult('Hawks', 3, 1, 'Owls'),
    buildResult('Bears', 2, 2, 'HAWKS'),
    buildResult('Lions', 4, 0, 'hawks'),
  ];

  expect(readCells('Hawks', results)).toEqual({
    P: '3',
    W: '1',
    D: '1',
    L: '1',
    F: '5',
    A: '7',
    '+/−': '−2',
    Pts: '4',
  });
});

test.each([
  ['an unfinished game', { state: 'paused' }],
  ['an incomplete game', { isIncomplete: true }],
  ['a friendly', { competition: null }],
  ['a game of another scoring system', { scoringSystemId: 'basketball' }],
])('%s is not a result of the competition', (_description, overrides) => {
  const result = buildListing({ competition: 'League' });

  expect(listCompetitionResults(buildCompetition(), [result, { ...result, ...overrides }])).toEqual(
    [result],
  );
});

describe('teams level on points', () => {
  // Owls beat Hawks, and Hawks have the better difference.
  const UPSET = [buildResult('Owls', 1, 0, 'Hawks'), buildResult('Hawks', 5, 0, 'Bears')];

  test('are ranked by difference', () => {
    expect(listRows(UPSET)).toEqual(['1 Hawks 3', '2 Owls 3', '3 Bears 0']);
  });

  test('are ranked by the game between them when head-to-head is first', () => {
    expect(listRows(UPSET, HEAD_TO_HEAD_FIRST)).toEqual(['1 Owls 3', '2 Hawks 3', '3 Bears 0']);
  });

  test('are ranked by difference when head-to-head is first and level', () => {
    const results = [
      buildResult('Hawks', 1, 1, 'Owls'),
      buildResult('Hawks', 1, 0, 'Bears'),
      buildResult('Owls', 2, 0, 'Bears'),
    ];

    expect(listRows(results, HEAD_TO_HEAD_FIRST)).toEqual(['1 Owls 4', '2 Hawks 4', '3 Bears 0']);
  });

  test('and on difference are ranked by goals scored', () => {
    const results = [buildResult('Hawks', 1, 0, 'Bears'), buildResult('Owls', 3, 2, 'Bears')];

    expect(listRows(results)).toEqual(['1 Owls 3', '2 Hawks 3', '3 Bears 0']);
  });

  test('and on everything else share a position', () => {
    const results = [buildResult('Owls', 1, 0, 'Bears'), buildResult('Hawks', 1, 0, 'Bears')];

    expect(listRows(results)).toEqual(['1 Hawks 3', '1 Owls 3', '3 Bears 0']);
  });
});

describe('a three-way tie', () => {
  test('is decided by the games among the three', () => {
    // Each has 6 points, 6 goals for and 3 against. Among them: Owls +2, Lions 0, Hawks −2.
    const results = [
      buildResult('Owls', 3, 0, 'Hawks'),
      buildResult('Hawks', 1, 0, 'Lions'),
      buildResult('Lions', 1, 0, 'Owls'),
      buildResult('Owls', 3, 2, 'Bears'),
      buildResult('Hawks', 5, 0, 'Bears'),
      buildResult('Lions', 5, 2, 'Bears'),
    ];

    expect(listRows(results)).toEqual(['1 Owls 6', '2 Lions 6', '3 Hawks 6', '4 Bears 0']);
  });

  test('with identical results is a shared position', () => {
    const results = [
      buildResult('Owls', 1, 0, 'Hawks'),
      buildResult('Hawks', 1, 0, 'Lions'),
      buildResult('Lions', 1, 0, 'Owls'),
    ];

    expect(listRows(results)).toEqual(['1 Hawks 3', '1 Lions 3', '1 Owls 3']);
  });
});

describe('a game decided after regulation', () => {
  const LEVEL_PERIOD = buildEventCounts({ goal: 1 }, { goal: 1 });

  test.each([
    ['an entered overtime', buildResult('Hawks', 3, 2, 'Owls', { isAfterOvertime: true })],
    ['a shootout', buildResult('Hawks', 2, 2, 'Owls', { shootout: { 1: 2, 2: 1 } })],
    [
      'a tracked overtime',
      buildListing({
        regulationPeriodCount: 3,
        periodCounts: [LEVEL_PERIOD, LEVEL_PERIOD, LEVEL_PERIOD, buildEventCounts({ goal: 1 })],
      }),
    ],
  ])('gives the loser of %s a point in ice hockey', (_description, result) => {
    expect(listRows([result], ICE_HOCKEY)).toEqual(['1 Hawks 2', '2 Owls 1']);
  });

  test('is any other win and loss in soccer', () => {
    const result = buildResult('Hawks', 1, 1, 'Owls', { shootout: { 1: 3, 2: 4 } });

    expect(listRows([result], { sport: 'Soccer' })).toEqual(['1 Owls 3', '2 Hawks 0']);
  });

  test('has its own column where it has its own points', () => {
    const results = [
      buildResult('Hawks', 3, 2, 'Owls', { isAfterOvertime: true }),
      buildResult('Hawks', 3, 2, 'Owls'),
    ];

    expect(readCells('Owls', results, ICE_HOCKEY)).toMatchObject({ L: '1', OTL: '1', Pts: '1' });
  });
});

describe('a deduction', () => {
  const results = [buildResult('Hawks', 1, 0, 'Owls')];
  const overrides = { rules: { adjustments: [{ teamName: 'HAWKS', points: -4 }] } };

  test('lowers the team’s points and position', () => {
    expect(listRows(results, overrides)).toEqual(['1 Owls 0', '2 Hawks -1']);
  });

  test('is marked in the team’s row', () => {
    expect(readCells('Hawks', results, overrides).Adj).toBe('−4');
  });
});

test('volleyball’s difference is in sets', () => {
  const volleyball = { sport: 'Volleyball', scoringSystemId: 'volleyball' };
  const periodCounts = [
    buildEventCounts({ point: 25 }, { point: 23 }),
    buildEventCounts({ point: 10 }, { point: 25 }),
    buildEventCounts({ point: 15 }, { point: 13 }),
  ];

  const cells = readCells('Hawks', [buildListing({ ...volleyball, periodCounts })], volleyball);

  expect(cells).toMatchObject({ F: '2', A: '1', '+/−': '+1' });
});

describe('Australian rules', () => {
  test('ranks level teams by scored ÷ conceded, not by difference', () => {
    const results = [buildResult('Hawks', 150, 100, 'Bears'), buildResult('Owls', 60, 30, 'Bears')];

    expect(listRows(results, AUSTRALIAN_RULES)).toEqual(['1 Owls 4', '2 Hawks 4', '3 Bears 0']);
  });

  test('ranks a team that conceded nothing above any ratio', () => {
    const results = [buildResult('Hawks', 150, 1, 'Bears'), buildResult('Owls', 6, 0, 'Bears')];

    expect(listRows(results, AUSTRALIAN_RULES)).toEqual(['1 Owls 4', '2 Hawks 4', '3 Bears 0']);
  });

  test('shows the ratio as a percentage', () => {
    const results = [buildResult('Hawks', 90, 86, 'Owls')];

    expect(readCells('Hawks', results, AUSTRALIAN_RULES)['%']).toBe('104.7');
  });
});
