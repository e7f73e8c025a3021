import { getNameKey } from '../../src/domain/teams/names';
import { startGame } from '../../src/state/actions/gameActions';
import {
  changeCompetitionGames,
  changeTableRules,
  removeCompetition,
  renameCompetition,
} from '../../src/state/actions/teams/competitionActions';
import { addPlayer } from '../../src/state/actions/teams/rosterActions';
import { renameTeam } from '../../src/state/actions/teams/teamActions';
import { buildSetup } from '../support/builders';
import { describeFailedWrites, launchRepeatableStores } from '../support/failedWrites';
import { recordWin, readCompetition, readListings } from '../support/leagueSteps';

/** Hawks have a player, a deduction, a result and a live game in League. Eagles have a friendly. */
function createLeagueFixture() {
  const stores = launchRepeatableStores();
  recordWin(stores, 'Hawks', 'Owls', { competition: 'League' });
  recordWin(stores, 'Eagles', 'Bears');
  const [friendly, result] = readListings(stores);
  addPlayer(stores, 'Hawks', { shirtNumber: '7', name: 'Maya' });
  addPlayer(stores, 'Eagles', { shirtNumber: '7', name: 'Maya' });
  changeTableRules(stores, readCompetition(stores), {
    adjustments: [{ teamName: 'Hawks', points: -1 }],
  });
  startGame(stores, buildSetup({ competition: 'League' }));
  return { stores, competition: readCompetition(stores), friendly, result };
}

describeFailedWrites(
  {
    'renaming a team': ({ stores }) => renameTeam(stores, getNameKey('Hawks'), 'Falcons'),
    'merging two teams': ({ stores }) => renameTeam(stores, getNameKey('Hawks'), 'Eagles'),
    'renaming a competition': ({ stores, competition }) =>
      renameCompetition(stores, competition, 'Spring'),
    'changing the table rules': ({ stores, competition }) =>
      changeTableRules(stores, competition, { isHeadToHeadFirst: true }),
    'choosing a competition’s games': ({ stores, competition, friendly, result }) =>
      changeCompetitionGames(stores, competition, { added: [friendly], removed: [result] }),
    'deleting a competition': ({ stores, competition }) => removeCompetition(stores, competition),
  },
  createLeagueFixture,
);
