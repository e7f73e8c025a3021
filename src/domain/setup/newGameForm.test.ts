import { buildListing, buildSetup, buildTeams } from '../../../test/support/builders';
import { createCounters, toggleCounter } from './gameCounters';
import { parseSetup } from './gameSetup';
import { changeSportText, resolveSetup } from './newGameForm';

function buildForm(sportText, choices = {}) {
  return { teams: buildTeams(), sportText, choices };
}

function resolveLabel(sportText, earlierGames = []) {
  return resolveSetup(buildForm(sportText), earlierGames.map(buildListing));
}

function buildCounters(...types) {
  return createCounters(types, buildSetup());
}

test.each([
  ['', 'goals', 2],
  ['Korfball', 'goals', 2],
  ['U10 ice hockey', 'goals', 3],
  ['Wheelchair basketball', 'basketball', 4],
  ['volleyball', 'volleyball', 3],
])('the label "%s" gives %s in %i periods', (label, scoringSystemId, regulationPeriodCount) => {
  expect(resolveLabel(label)).toMatchObject({ scoringSystemId, regulationPeriodCount });
});

describe('a scoring override', () => {
  const overriddenGame = {
    sport: '3x3 basketball',
    scoringSystemId: 'points',
    hasScoringOverride: true,
  };

  test('is stored as one', () => {
    expect(
      resolveSetup(buildForm('3x3 basketball', { scoringSystemId: 'points' }), []),
    ).toMatchObject(overriddenGame);
  });

  test('is remembered with its label, in any letter case', () => {
    expect(
      resolveLabel('3X3 Basketball', [{ sport: 'Soccer' }, overriddenGame]).scoringSystemId,
    ).toBe('points');
  });

  test('does not apply to another label of that sport', () => {
    expect(resolveLabel('Basketball', [overriddenGame]).scoringSystemId).toBe('basketball');
  });

  test('ends when the label’s own system is chosen again', () => {
    const form = buildForm('3x3 basketball', { scoringSystemId: 'basketball' });

    expect(resolveSetup(form, [buildListing(overriddenGame)]).hasScoringOverride).toBe(false);
  });

  test('survives typing an unknown sport', () => {
    const form = changeSportText(buildForm('', { scoringSystemId: 'points' }), 'Korfball');

    expect(resolveSetup(form, []).scoringSystemId).toBe('points');
  });

  test('is replaced by a sport that is picked afterwards', () => {
    const form = changeSportText(buildForm('', { scoringSystemId: 'points' }), 'Netball');

    expect(resolveSetup(form, []).scoringSystemId).toBe('netball');
  });
});

test('a game that kept Goals under the label "Basketball" is followed by Basketball', () => {
  expect(resolveLabel('Basketball', [{ sport: 'Basketball' }]).scoringSystemId).toBe('basketball');
});

test('a volleyball game that was tracked in halves is followed by best of 3', () => {
  expect(resolveLabel('Volleyball', [{ sport: 'Volleyball' }]).regulationPeriodCount).toBe(3);
});

test('a label remembers its periods', () => {
  expect(
    resolveLabel('U8 soccer', [{ sport: 'U8 soccer', regulationPeriodCount: 4 }])
      .regulationPeriodCount,
  ).toBe(4);
});

describe('counters', () => {
  const earlierGames = [
    { sport: 'Futsal', counters: buildCounters('foul') },
    { sport: 'U10 soccer', counters: toggleCounter(buildCounters('corner', 'offside'), 'offside') },
  ];

  test('are those that the latest game of the sport showed', () => {
    expect(parseSetup(resolveLabel('Soccer', earlierGames)).counters).toEqual(
      buildCounters('corner'),
    );
  });

  test('of one sport are not given to another', () => {
    expect(resolveLabel('Handball', earlierGames).counters).toEqual([]);
  });
});

describe('the layout', () => {
  test('of a first volleyball game is Both teams', () => {
    expect(resolveLabel('Volleyball', [{ buttonLayout: 'myTeam' }]).buttonLayout).toBe('bothTeams');
  });

  test('of volleyball does not carry over to a new sport', () => {
    const volleyballGame = {
      sport: 'Volleyball',
      scoringSystemId: 'volleyball',
      buttonLayout: 'bothTeams',
    };

    expect(resolveLabel('Soccer', [volleyballGame, { buttonLayout: 'myTeam' }]).buttonLayout).toBe(
      'myTeam',
    );
  });

  test('Shots only becomes Both teams in a sport with no passes', () => {
    expect(resolveLabel('Hurling', [{ buttonLayout: 'shotsOnly' }]).buttonLayout).toBe('bothTeams');
  });
});

test('an entered result changes no remembered choice', () => {
  const trackedGame = {
    sport: 'Soccer',
    buttonLayout: 'myTeam',
    counters: buildCounters('corner'),
  };
  const enteredResult = { score: { 1: 1, 2: 0 }, goalCounts: null, isAfterOvertime: false };

  expect(resolveLabel('Soccer', [{ sport: 'Soccer', enteredResult }, trackedGame])).toEqual(
    resolveLabel('Soccer', [trackedGame]),
  );
});

describe('the competition in which both teams play', () => {
  const listings = [buildListing({ competition: 'U12 Spring' })];

  test('is prefilled', () => {
    expect(resolveSetup(buildForm(''), listings).competition).toBe('U12 Spring');
  });

  test('can be declined', () => {
    expect(resolveSetup(buildForm('', { competition: null }), listings).competition).toBeNull();
  });
});
