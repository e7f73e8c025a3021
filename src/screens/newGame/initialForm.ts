import { selectGameList, selectLatestGame } from '../../database/gameQueries';
import { selectLastTeamNames } from '../../database/settingsQueries';
import type { GameSetup } from '../../domain/game';
import { createDefaultSetup, pickSetup } from '../../domain/gameSetup';
import { listRecentTeams } from '../../domain/history';
import type { TeamIdentity } from '../../domain/team';
import type { Database } from '../../services/Database';

const RECENT_GAME_COUNT = 100;

interface InitialForm {
  setup: GameSetup;
  recentTeams: TeamIdentity[];
}

/** Prefills every field from the last game, so that a repeat fixture starts in two taps. */
export function loadInitialForm(database: Database): InitialForm {
  const latestGame = selectLatestGame(database);
  return {
    setup: latestGame ? pickSetup(latestGame) : createDefaultSetup(selectLastTeamNames(database)),
    recentTeams: listRecentTeams(selectGameList(database, RECENT_GAME_COUNT).listings),
  };
}
