import { MINUTE, SECOND } from '../../support/createTestPhone';
import { listLabels } from '../../support/readScreen';
import { pressControl, pressControls } from '../../support/renderApp';
import {
  advanceClock,
  END_PERIOD,
  holdPossession,
  logEvents,
  renderSummary,
  renderUnfinishedGame,
} from './seedGames';

export const TWO_HALVES = [
  holdPossession(1, 10 * SECOND),
  logEvents(1, 'goal'),
  holdPossession(2, 30 * SECOND),
  logEvents(2, 'passComplete'),
  logEvents(2, 'shotMiss'),
  END_PERIOD,
  advanceClock(10 * MINUTE),
  holdPossession(1, 20 * SECOND),
  logEvents(1, 'goal'),
];

export async function renderTimeline(steps) {
  const phone = await renderSummary({ steps });
  await pressControl('Timeline');
  return phone;
}

export function listRows() {
  return listLabels(/, (Hawks|Owls), /);
}

export async function renderEditGame(game) {
  const phone = await renderUnfinishedGame(game);
  await pressControls(['Game menu', /^Edit Game/]);
  return phone;
}
