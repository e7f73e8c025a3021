import { useState } from 'react';
import { selectLastTeamNames } from '../../database/queries/settingsQueries';
import type { GameListing } from '../../domain/game/game';
import { createDefaultSetup } from '../../domain/setup/gameSetup';
import type { NewGameForm } from '../../domain/setup/newGameForm';
import { listTrackedGames } from '../../domain/setup/sportDefaults';
import { listRecentTeams, moveEnteredTeamsLast } from '../../domain/teams/recentTeams';
import type { TeamIdentity } from '../../domain/teams/team';
import type { Database } from '../../services/Database';
import { useStores } from '../StoresContext';
import { useInitialListings } from './useListings';

interface NewGameDefaults {
  initialForm: NewGameForm;
  /** Newest first. */
  listings: GameListing[];
  recentTeams: TeamIdentity[];
}

/** Prefills the form from the last tracked game, so that a repeat fixture starts in two taps. */
function selectNewGameDefaults(database: Database, listings: GameListing[]): NewGameDefaults {
  const trackedGames = listTrackedGames(listings);
  const { teams, sport } = trackedGames[0] ?? createDefaultSetup(selectLastTeamNames(database));
  return {
    initialForm: { teams, sportText: sport ?? '', choices: {} },
    listings,
    recentTeams: moveEnteredTeamsLast(listRecentTeams([...trackedGames, ...listings]), teams),
  };
}

/** Reads once, when the form opens. */
export function useNewGameDefaults(): NewGameDefaults {
  const { database } = useStores();
  const listings = useInitialListings();
  const [defaults] = useState(() => selectNewGameDefaults(database, listings));
  return defaults;
}
