import { createClubStores } from '../../../../test/support/clubFixture';
import { recordWin } from '../../../../test/support/leagueSteps';
import { listRoster } from '../../../../test/support/playerSteps';
import {
  exportBackupText,
  getLiveGame,
  restoreBackupText,
} from '../../../../test/support/storeSteps';
import { getNameKey } from '../../../domain/teams/names';
import { renameTeam } from '../teams/teamActions';

const ROSTER = ['Maya Reyes #00', 'Luca Bell', 'Zoe #9'];

describe('replacing a game whose team was renamed after the backup', () => {
  let stores;
  let gameId;
  let text;

  beforeEach(async () => {
    stores = createClubStores();
    gameId = getLiveGame(stores).id;
    text = await exportBackupText(stores);
    renameTeam(stores, getNameKey('Hawks'), 'Falcons');
  });

  test('returns the roster to the old name', async () => {
    await restoreBackupText(stores, text, [gameId]);

    expect(listRoster(stores, 'Hawks')).toEqual(ROSTER);
    expect(listRoster(stores, 'Falcons')).toEqual([]);
  });

  test('returns the roster when it is repeated after the transfer failed', async () => {
    stores.database.executeSql(
      `CREATE TRIGGER refuse_update BEFORE UPDATE ON players BEGIN SELECT raise(ABORT, 'refused'); END`,
    );
    expect((await restoreBackupText(stores, text, [gameId])).stopCause).toBe('unknown');
    stores.database.executeSql('DROP TRIGGER refuse_update');

    await restoreBackupText(stores, text);

    expect(listRoster(stores, 'Hawks')).toEqual(ROSTER);
  });

  test('copies that game’s players if the new name has other games', async () => {
    recordWin(stores, 'Falcons', 'Owls');

    await restoreBackupText(stores, text, [gameId]);

    expect(listRoster(stores, 'Hawks')).toEqual(['Maya Reyes #00', 'Luca Bell']);
    expect(listRoster(stores, 'Falcons')).toEqual(ROSTER);
  });
});
