import fc from 'fast-check';
import { BUTTON_LAYOUTS } from '../../../src/domain/game/game';
import { SIDES } from '../../../src/domain/game/sides';
import { createCounters } from '../../../src/domain/setup/gameCounters';
import { parseSetup } from '../../../src/domain/setup/gameSetup';
import { resolveSetup } from '../../../src/domain/setup/newGameForm';
import { SCORING_SYSTEMS } from '../../../src/domain/sports/scoringSystems';
import { buildTeams, SPECIAL_CHARACTER_NAMES } from '../../support/builders';
import { DAY, HOUR, MINUTE, SECOND } from '../../support/createTestPhone';
import { launchRepeatableStores } from '../../support/failedWrites';
import { parsePlayer } from '../../support/playerSteps';
import { CORRECTION_STEPS } from './correctionSteps';
import { DEVICE_STEPS } from './deviceSteps';
import { HISTORY_STEPS } from './historySteps';
import { LIVE_STEPS, startStepGame } from './liveSteps';
import { ROSTER_STEPS } from './rosterSteps';

const STEPS = {
  ...LIVE_STEPS,
  ...CORRECTION_STEPS,
  ...ROSTER_STEPS,
  ...HISTORY_STEPS,
  ...DEVICE_STEPS,
};
const TEAM_NAMES = ['Hawks', 'Owls', 'HAWKS', 'Eagles', 'Storm', 'Foxes'];
const PLAYER_TEXTS = ['Maya #7', 'Luca #4', 'Luca', '#7'];
const SETUP_COUNT = 3;
const BATCH_COUNT = 8;
const MAX_BATCH_LENGTH = 20;

/** Matches any name that a scenario gives a player. */
export const PLAYER_NAME_PATTERN = /maya|luca/i;

const nameArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.constantFrom(...TEAM_NAMES) },
  fc.constantFrom('', ...SPECIAL_CHARACTER_NAMES),
  fc.string({ unit: 'binary', maxLength: 30 }),
);

/** Returns the setup with which New Game would start. */
function parseForm({ names, sportText, counterTypes, ...choices }) {
  const counters = createCounters(counterTypes, choices);
  return parseSetup(
    resolveSetup({ teams: buildTeams(...names), sportText, choices: { ...choices, counters } }, []),
  );
}

function createSetupArbitrary(system) {
  return fc
    .record({
      names: fc.tuple(nameArbitrary, nameArbitrary),
      sportText: fc.constantFrom('', 'U10 basketball', ...system.sports.map(({ name }) => name)),
      counterTypes: fc.subarray(['foul', 'custom:Dunks']),
      scoringSystemId: fc.constant(system.id),
      regulationPeriodCount: fc.integer({ min: 1, max: 5 }),
      buttonLayout: fc.constantFrom('bothTeams', ...BUTTON_LAYOUTS),
      isAutomaticPossession: fc.constant(true),
      competition: fc.constantFrom(null, 'League', 'Cup'),
    })
    .map(parseForm);
}

/** Every step has every parameter, and its handler reads those that it needs. */
const stepArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.entries(STEPS).flatMap(([name, [weight]]) => Array(weight).fill(name)),
  ),
  side: fc.constantFrom(...SIDES),
  isEnabled: fc.boolean(),
  delayMs: fc.constantFrom(0, SECOND, MINUTE, 4 * MINUTE, 15 * MINUTE),
  durationMs: fc.constantFrom(0, 1, SECOND, MINUTE, 11 * MINUTE, 6 * HOUR - 1, 3 * DAY),
  deltaMs: fc.constantFrom(MINUTE, HOUR, -HOUR, 60 * DAY, -60 * DAY),
  shootout: fc.constantFrom({ 1: 4, 2: 3 }, { 1: 0, 2: 2 }),
  teamName: fc.constantFrom(...TEAM_NAMES),
  playerField: fc.constantFrom('playerId', 'playerId', 'assistPlayerId'),
  playerDetails: fc.constantFrom(...PLAYER_TEXTS.map(parsePlayer)),
  setupIndex: fc.nat(SETUP_COUNT),
  gameIndex: fc.nat(11),
  periodIndex: fc.nat(11),
  rowIndex: fc.nat(99),
  itemIndex: fc.nat(99),
});

// Shrinking only removes steps, because shrinking their parameters too takes minutes.
const batchArbitrary = fc.array(fc.noShrink(stepArbitrary), {
  maxLength: MAX_BATCH_LENGTH,
  size: 'max',
});

/** Setups of `system` and one of any system, and the taps, corrections and restores that use them. */
export function createScenarioArbitrary(system) {
  return fc.record({
    setups: fc.noShrink(
      fc.tuple(
        ...Array(SETUP_COUNT).fill(createSetupArbitrary(system)),
        fc.oneof(...SCORING_SYSTEMS.map(createSetupArbitrary)),
      ),
    ),
    batches: fc.tuple(...Array(BATCH_COUNT).fill(batchArbitrary)),
  });
}

/** Starts a game and runs each batch of steps, after which it calls `onBatch`. Returns the stores. */
export async function runScenario({ setups, batches }, onBatch = () => {}) {
  const runState = { stores: launchRepeatableStores(), backupText: null };
  startStepGame(runState.stores, { setup: setups[0] });
  for (const batch of batches.filter(({ length }) => length > 0)) {
    for (const step of batch) {
      const [, runStep] = STEPS[step.name];
      await runStep(runState.stores, { ...step, setup: setups[step.setupIndex] }, runState);
    }
    onBatch(runState.stores);
  }
  return runState.stores;
}
