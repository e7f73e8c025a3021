import fc from 'fast-check';
import { SIDES } from '../../src/domain/game/sides';
import { parseSetup } from '../../src/domain/setup/gameSetup';
import { normalizeSetup } from '../../src/domain/setup/setupOptions';
import { buildSetup, buildTeams, SPECIAL_CHARACTER_NAMES } from '../support/builders';
import { DAY, HOUR, MINUTE, SECOND } from '../support/createTestPhone';
import { AUTOMATIC_POSSESSION, relaunchStores, startTestGame } from '../support/storeSteps';
import { STEP_ACTIONS } from './stepActions';

const nameArbitrary = fc.oneof(
  fc.constantFrom(...SPECIAL_CHARACTER_NAMES),
  fc.string({ unit: 'binary', maxLength: 30 }),
);

const setupArbitrary = fc
  .record({
    teams: fc.tuple(nameArbitrary, nameArbitrary).map((names) => buildTeams(...names)),
    sport: fc.option(nameArbitrary),
    scoringSystemId: fc.constantFrom('goals', 'goals', 'netball', 'basketball', 'volleyball'),
    regulationPeriodCount: fc.integer({ min: 1, max: 4 }),
    layout: fc.constantFrom(AUTOMATIC_POSSESSION, { buttonLayout: 'oneTeam' }),
  })
  .map(({ layout, ...fields }) => parseSetup(normalizeSetup(buildSetup({ ...layout, ...fields }))));

/** Every step has every parameter, and its action reads those that it needs. */
const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(STEP_ACTIONS).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  side: fc.constantFrom(...SIDES),
  typeIndex: fc.nat(29),
  delayMs: fc.constantFrom(0, SECOND, MINUTE, 4 * MINUTE, 15 * MINUTE),
  durationMs: fc.constantFrom(0, 1, SECOND, MINUTE, 11 * MINUTE, 6 * HOUR - 1, 3 * DAY),
  deltaMs: fc.constantFrom(MINUTE, HOUR, -HOUR, 60 * DAY, -60 * DAY),
  gameIndex: fc.nat(9),
  periodIndex: fc.nat(11),
  rowIndex: fc.nat(99),
  setup: setupArbitrary,
});

/** A first game and the actions, corrections, relaunches and clock changes that follow it. */
export const scenarioArbitrary = fc.record({
  setup: setupArbitrary,
  steps: fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
});

/** Returns the final stores. Calls `onStep` with the current ones after each step. */
export function runScenario({ setup, steps }, onStep = () => {}) {
  let stores = startTestGame(setup);
  for (const step of steps) {
    const [, runAction] = STEP_ACTIONS[step.action];
    runAction(stores, step);
    if (step.action === 'relaunch' || step.action === 'reboot') {
      stores = relaunchStores(stores);
    }
    onStep(stores);
  }
  return stores;
}
