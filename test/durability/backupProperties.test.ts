import { selectCompetitions } from '../../src/database/queries/competitionQueries';
import { selectPlayers } from '../../src/database/queries/playerQueries';
import { selectSettings } from '../../src/database/queries/settingsQueries';
import { SCORING_SYSTEMS } from '../../src/domain/sports/scoringSystems';
import { pausePossession } from '../../src/state/actions/live/liveActions';
import {
  deleteEverything,
  exportBackupText,
  planRestoreOfText,
  readAllRecords,
  restoreBackupText,
} from '../support/storeSteps';
import { assertOfScenarios } from './scenarios/describeInvariants';
import { runScenario } from './scenarios/scenarios';

const OPTIONS = { seed: 20261012, runCount: 3 };

/** Leaves out what a backup omits: sequences, clock references and Undo's links. */
function removeDeviceFields({ game, events, segments }) {
  const removeSequence = (row) => row && { ...row, sequence: null };
  return {
    game: {
      ...game,
      latestEvent: removeSequence(game.latestEvent),
      lastSequence: null,
      clockReference: null,
    },
    events: events.map(removeSequence),
    segments: segments
      .filter(({ isVoided, openedBy }) => !isVoided || openedBy === null)
      .map((segment) => ({ ...removeSequence(segment), openedBy: null })),
  };
}

function readUserData(stores) {
  return {
    records: readAllRecords(stores).map(removeDeviceFields),
    players: selectPlayers(stores.database),
    competitions: selectCompetitions(stores.database),
    autoAskTeamNames: selectSettings(stores.database).autoAskTeamNames,
  };
}

/** Runs the scenario, and returns its stores, its backup and the data that the backup stands for. */
async function backUpScenario(scenario) {
  const stores = await runScenario(scenario);
  const text = await exportBackupText(stores);
  // A running game is written as paused at the moment of the backup.
  pausePossession(stores);
  return { stores, text, expectedData: readUserData(stores) };
}

describe.each(SCORING_SYSTEMS)('in $name', (system) => {
  test('a backup, Delete all games and any number of restores give the same data', () =>
    assertOfScenarios(system, OPTIONS, async (scenario) => {
      const { stores, text, expectedData } = await backUpScenario(scenario);
      await deleteEverything(stores);

      await restoreBackupText(stores, text);
      expect(readUserData(stores)).toEqual(expectedData);

      expect((await planRestoreOfText(stores, text)).conflicts).toEqual([]);
      await restoreBackupText(stores, text);
      expect(readUserData(stores)).toEqual(expectedData);
    }));
});
