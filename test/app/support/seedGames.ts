import { createDefaultSetup } from '../../../src/domain/setup/gameSetup';
import { startGame } from '../../../src/state/actions/gameActions';
import {
  endLiveGame,
  endLivePeriod,
  pausePossession,
  recordEvent,
  setPossession,
} from '../../../src/state/actions/live/liveActions';
import { launchStores } from '../../../src/state/launch';
import { createAppPhone, pressControl, pressControls, renderApp } from '../../support/renderApp';

// Games are written through the app's own actions before the launch, which is much faster than
// pressing controls. A step is a function of the stores.

export const PAUSE = pausePossession;
export const END_PERIOD = endLivePeriod;

export function logEvents(side, type, eventCount = 1) {
  return (stores) => {
    for (let eventIndex = 0; eventIndex < eventCount; eventIndex += 1) {
      recordEvent(stores, { side, type });
    }
  };
}

export function advanceClock(durationMs) {
  return (stores) => stores.services.clock.advanceTime(durationMs);
}

/** Gives `side` possession and advances the clock, which is left running. */
export function holdPossession(side, durationMs) {
  return (stores) => {
    setPossession(stores, side);
    stores.services.clock.advanceTime(durationMs);
  };
}

function seedGame(
  stores,
  {
    names = ['Hawks', 'Owls'],
    colors = ['blue', 'orange'],
    startDelayMs = 0,
    steps = [],
    isFinished = true,
    ...setup
  },
) {
  stores.services.clock.advanceTime(startDelayMs);
  startGame(stores, {
    ...createDefaultSetup({ 1: '', 2: '' }),
    teams: { 1: { name: names[0], color: colors[0] }, 2: { name: names[1], color: colors[1] } },
    ...setup,
  });
  steps.forEach((runStep) => runStep(stores));
  if (isFinished) {
    endLiveGame(stores);
  }
}

/** Returns a phone that holds `games`, which are oldest first, and has recorded no mock call. */
export function createPhoneWithGames(games) {
  const phone = createAppPhone();
  const stores = launchStores(phone);
  games.forEach((game) => seedGame(stores, game));
  phone.haptics.playPattern.mockClear();
  phone.systemBars.setAppearance.mockClear();
  return phone;
}

export function renderWithGames(games) {
  return renderApp(createPhoneWithGames(games));
}

/** Opens Live Game for an unfinished game whose clock is not running. */
export async function renderUnfinishedGame(game = {}) {
  const phone = await renderWithGames([{ ...game, isFinished: false }]);
  await pressControl(/In progress/);
  return phone;
}

/** Launches into Live Game, with team 1 in possession for `elapsedMs`. */
export function renderRunningGame(elapsedMs = 0) {
  return renderWithGames([{ steps: [holdPossession(1, elapsedMs)], isFinished: false }]);
}

/** Opens Summary for a finished game. */
export async function renderSummary(game = {}) {
  const phone = await renderWithGames([game]);
  await pressControl(/ \d+–\d+ /);
  return phone;
}

export async function renderHawksPage(games) {
  await renderWithGames(games);
  await pressControls(['Teams', /^Hawks,/]);
}
