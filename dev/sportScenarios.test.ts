import { listIdleSpells } from '../src/domain/checks/idleSpells';
import { findInconsistency } from '../src/domain/game/consistency';
import { getWinner } from '../src/domain/game/score';
import { SCORING_SYSTEMS } from '../src/domain/sports/scoringSystems';
import { launchScenarioStores } from '../test/support/launchScenarioStores';
import { readAllRecords } from '../test/support/storeSteps';

describe('the sports scenario', () => {
  let records;
  beforeAll(() => {
    records = readAllRecords(launchScenarioStores('sports'));
  });

  test('has a decided game of every scoring system', () => {
    const decidedGames = records.map(({ game }) => game).filter(getWinner);

    expect(new Set(decidedGames.map((game) => game.scoringSystemId))).toEqual(
      new Set(SCORING_SYSTEMS.map(({ id }) => id)),
    );
  });

  test('has only games that a restore accepts', () => {
    expect(records.map(findInconsistency).filter(Boolean)).toEqual([]);
  });

  test('has no idle spell', () => {
    expect(records.flatMap((record) => listIdleSpells(record, record.game.updatedAt))).toEqual([]);
  });
});

test('the sport scenario opens a running game with the given system, layout and counters', () => {
  const [{ game }] = readAllRecords(
    launchScenarioStores('sport&system=hurling&layout=myTeam&counters=4'),
  );

  expect(game).toMatchObject({
    state: 'running',
    scoringSystemId: 'hurling',
    buttonLayout: 'myTeam',
    counters: { length: 4 },
  });
});
