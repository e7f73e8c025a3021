import fc from 'fast-check';
import { SCORING_SYSTEMS } from '../../../src/domain/sports/scoringSystems';
import { readGameTimestamp } from '../../../src/state/clock';
import { readAllRecords } from '../../support/storeSteps';
import { closeTestDatabases } from '../../support/testDatabase';
import { createScenarioArbitrary, runScenario } from './scenarios';

/**
 * Runs `checkScenario` on `runCount` scenarios of `system`, and throws the smallest that fails. The
 * environment variables PROPERTY_SEED and PROPERTY_RUNS replace `seed` and `runCount`.
 */
export function assertOfScenarios(system, { seed, runCount }, checkScenario) {
  const property = fc.asyncProperty(createScenarioArbitrary(system), checkScenario);
  return fc.assert(property.afterEach(closeTestDatabases), {
    seed: Number(process.env.PROPERTY_SEED ?? seed) + SCORING_SYSTEMS.indexOf(system),
    numRuns: Number(process.env.PROPERTY_RUNS ?? runCount),
    // By default the first runs are the shortest, and a few runs would test little.
    unbiased: true,
  });
}

/** Every scenario ends with a backup, Delete all games and a restore. */
function assertAfterEveryBatch(system, options, checkState) {
  return assertOfScenarios(system, options, async ({ setups, batches }) => {
    await runScenario(
      { setups, batches: [...batches, [{ name: 'restoreAfterDeletion' }]] },
      (stores) => checkState(stores, readAllRecords(stores)),
    );
  });
}

/** Returns an invariant that calls `checkRecord` with each game's record, the stores and its time. */
export function forEveryGame(checkRecord) {
  return (stores, records) =>
    records.forEach((record) =>
      checkRecord(record, stores, readGameTimestamp(stores, record.game)),
    );
}

/**
 * Declares a test for each scoring system and each of `invariants`, which maps a description to a
 * function that takes the stores and every game's record and throws if the invariant is violated.
 * Scenarios are slow, so all invariants share one run. A violated one is rerun alone to shrink it.
 */
export function describeInvariants(options, invariants) {
  describe.each(SCORING_SYSTEMS)('in $name, after any steps', (system) => {
    const errors = new Map();

    beforeAll(() =>
      assertAfterEveryBatch(system, options, (stores, records) => {
        for (const checkState of Object.values(invariants)) {
          try {
            checkState(stores, records);
          } catch (error) {
            errors.set(checkState, error);
          }
        }
      }),
    );

    test.each(Object.entries(invariants))('%s', async (_description, checkState) => {
      if (errors.has(checkState)) {
        await assertAfterEveryBatch(system, options, checkState);
      }

      expect(errors.get(checkState)).toBeUndefined();
    });
  });
}
