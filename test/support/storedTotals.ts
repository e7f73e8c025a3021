import {
  selectListTotals,
  selectPlayerCountsByGame,
} from '../../src/database/queries/totalsQueries';
import { hasLongIdleSpell } from '../../src/domain/checks/idleSpells';
import { countEvents } from '../../src/domain/game/eventCounts';
import { countPlayerEvents } from '../../src/domain/players/playerCounts';
import { readAllRecords } from './storeSteps';

/** Compares the stored totals of every finished game with a recount of its rows. */
export function expectStoredTotalsToEqualRecount(
  stores,
  records = readAllRecords(stores).filter(Boolean),
) {
  const listTotals = selectListTotals(
    stores.database,
    records.map(({ game }) => game.id),
  );
  const playerCounts = selectPlayerCountsByGame(stores.database);

  const storedTotals = Array.from(listTotals, ([gameId, totals]) => [
    gameId,
    { ...totals, playerCounts: playerCounts.get(gameId) ?? [] },
  ]);
  const recounts = records
    .filter(({ game }) => game.state === 'finished')
    .map((record) => [
      record.game.id,
      {
        periodCounts: countEvents(record.events),
        hasLongIdleSpell: hasLongIdleSpell(record, record.game.updatedAt),
        playerCounts: countPlayerEvents(record.events),
      },
    ]);
  expect(Object.fromEntries(storedTotals)).toEqual(Object.fromEntries(recounts));
}
