import {
  selectCompetitions,
  updateCompetition,
} from '../../../database/queries/competitionQueries';
import { selectGameList } from '../../../database/queries/gameQueries';
import { updateTeamName } from '../../../database/queries/gameWrites';
import { moveRoster } from '../../../database/queries/rosterWrites';
import { getAdjustment, moveAdjustment } from '../../../domain/competitions/competition';
import { SIDES } from '../../../domain/game/sides';
import { getNameKey } from '../../../domain/teams/names';
import { planTeamRename } from '../../../domain/teams/teamRename';
import type { Database } from '../../../services/Database';
import type { Stores } from '../../stores';
import { tryWriteAndReload } from '../../writes/reloadStores';

function moveAdjustments(database: Database, oldName: string, newName: string): void {
  for (const competition of selectCompetitions(database)) {
    if (getAdjustment(competition.rules, oldName) !== 0) {
      const rules = moveAdjustment(competition.rules, oldName, newName);
      updateCompetition(database, competition.name, { ...competition, rules });
    }
  }
}

/**
 * Renames the team `nameKey` in every game, or merges it into the team that has the name `text`.
 * Returns false if the write failed or `planTeamRename` refuses it.
 */
export function renameTeam(stores: Stores, nameKey: string, text: string): boolean {
  const { database } = stores;
  return tryWriteAndReload(stores, () => {
    const { listings } = selectGameList(database);
    const { name, error } = planTeamRename(listings, nameKey, text);
    const appearances = listings
      .flatMap(({ id, teams }) => SIDES.map((side) => ({ id, side, name: teams[side].name })))
      .filter((appearance) => getNameKey(appearance.name) === nameKey);
    const oldName = appearances[0]?.name;
    if (error !== null || oldName === undefined) {
      return false;
    }
    appearances.forEach(({ id, side }) => updateTeamName(database, id, side, name));
    moveAdjustments(database, oldName, name);
    moveRoster(database, oldName, name);
    return true;
  });
}
