import { selectCompetitions } from '../../src/database/queries/competitionQueries';
import { endLiveGame } from '../../src/state/actions/live/liveActions';
import { changeTableRules } from '../../src/state/actions/teams/competitionActions';
import { setAutoAsk } from '../../src/state/actions/teams/rosterActions';
import { addPlayers, recordPlayerEvent } from './playerSteps';
import { startTestGame } from './storeSteps';

/**
 * Returns stores with a result in the competition "Spring", which has its own rules: Hawks 1–0 Owls,
 * scored by Maya Reyes #00 and assisted by Luca Bell. Hawks also have Zoe #9, who has no event.
 */
export function createClubStores() {
  const stores = startTestGame({ competition: 'Spring' });
  addPlayers(stores, ['Maya Reyes #00', 'Luca Bell', 'Zoe #9']);
  setAutoAsk(stores, 'Hawks', true);
  recordPlayerEvent(stores, 1, 'goal', 'Maya Reyes #00', 'Luca Bell');
  endLiveGame(stores);
  changeTableRules(stores, selectCompetitions(stores.database)[0], {
    isHeadToHeadFirst: true,
    adjustments: [{ teamName: 'Owls', points: -3 }],
  });
  return stores;
}
