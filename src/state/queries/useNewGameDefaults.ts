import { useState } from 'react';
import { selectGameList, selectLatestGame } from '../../database/queries/gameQueries';
import { selectLastTeamNames } from '../../database/queries/settingsQueries';
import type { GameSetup } from '../../domain/game/game';
import { createDefaultSetup, pickSetup } from '../../domain/game/gameSetup';
import { listRecentTeams } from '../../domain/game/listings';
import type { TeamIdentity } from '../../domain/teams/team';
import type { Database } from '../../services/Database';
import { useStores } from '../StoresContext';

const RECENT_GAME_COUNT = 100;

interface NewGameDefaults {
  setup: GameSetup;
  recentTeams: TeamIdentity[];
}

/** Prefills every field from the last game, so that a repeat fixture starts in two taps. */
function selectNewGameDefaults(database: Database): NewGameDefaults {
  const latestGame = selectLatestGame(database);
  return {
    setup: latestGame ? pickSetup(latestGame) : createDefaultSetup(selectLastTeamNames(database)),
    recentTeams: listRecentTeams(selectGameList(database, RECENT_GAME_COUNT).listings),
  };
}

/** Reads once, when the form opens. */
export function useNewGameDefaults(): NewGameDefaults {
  const { database } = useStores();
  const [defaults] = useState(() => selectNewGameDefaults(database));
  return defaults;
}
