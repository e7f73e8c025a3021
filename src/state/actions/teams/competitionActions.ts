import {
  deleteCompetition,
  selectCompetitions,
  updateCompetition,
  updateCompetitionOfGames,
} from '../../../database/queries/competitionQueries';
import {
  findCompetitionNameError,
  type Competition,
  type TableRules,
} from '../../../domain/competitions/competition';
import { listEligibleResults } from '../../../domain/competitions/standings';
import type { GameListing } from '../../../domain/game/game';
import { sanitizeName } from '../../../domain/teams/names';
import type { Stores } from '../../stores';
import { tryWriteAndReload } from '../../writes/reloadStores';

// Each action returns false if its write failed or its input is refused.

export function renameCompetition(stores: Stores, competition: Competition, text: string): boolean {
  const { database } = stores;
  return tryWriteAndReload(stores, () => {
    const others = selectCompetitions(database).filter(({ name }) => name !== competition.name);
    if (findCompetitionNameError(text, others) !== null) {
      return false;
    }
    updateCompetition(database, competition.name, { ...competition, name: sanitizeName(text) });
    return true;
  });
}

export function changeTableRules(
  stores: Stores,
  competition: Competition,
  changes: Partial<TableRules>,
): boolean {
  return tryWriteAndReload(stores, () => {
    const rules = { ...competition.rules, ...changes };
    updateCompetition(stores.database, competition.name, { ...competition, rules });
  });
}

export interface GameSelection {
  /** These leave any other competition. */
  added: GameListing[];
  removed: GameListing[];
}

export function changeCompetitionGames(
  stores: Stores,
  competition: Competition,
  { added, removed }: GameSelection,
): boolean {
  if (listEligibleResults(competition, added).length < added.length) {
    return false;
  }
  return tryWriteAndReload(stores, () => {
    updateCompetitionOfGames(
      stores.database,
      added.map(({ id }) => id),
      competition.name,
    );
    updateCompetitionOfGames(
      stores.database,
      removed.map(({ id }) => id),
      null,
    );
  });
}

/** Its games stay, in no competition. */
export function removeCompetition(stores: Stores, { name }: Competition): boolean {
  return tryWriteAndReload(stores, () => deleteCompetition(stores.database, name));
}
