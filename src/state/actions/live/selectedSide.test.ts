import { setReadOnly } from '../../../../test/support/createTestPhone';
import { getLiveGame, startTestGame } from '../../../../test/support/storeSteps';
import { createCounters } from '../../../domain/setup/gameCounters';
import {
  changeLiveSetup,
  pausePossession,
  resumePossession,
  setPossession,
  setSelectedSide,
} from './liveActions';

function getSelectedSide(stores) {
  return stores.gameStore.getState().selectedSide;
}

describe('while side 1 has possession and side 2 is selected', () => {
  let stores;

  beforeEach(() => {
    stores = startTestGame();
    setPossession(stores, 1);
    setSelectedSide(stores, 2);
  });

  test('possession is unchanged', () => {
    expect(getLiveGame(stores).openSegment.side).toBe(1);
  });

  test('a possession tap on side 1 selects side 1', () => {
    setPossession(stores, 1);

    expect(getSelectedSide(stores)).toBe(1);
  });

  test('a change of layout selects side 1', () => {
    changeLiveSetup(stores, { buttonLayout: 'bothTeams' });

    expect(getSelectedSide(stores)).toBe(1);
  });

  test('a change of counters keeps side 2', () => {
    changeLiveSetup(stores, { counters: createCounters(['corner'], getLiveGame(stores)) });

    expect(getSelectedSide(stores)).toBe(2);
  });

  test('Pause and Resume select side 1', () => {
    pausePossession(stores);

    resumePossession(stores);

    expect(getSelectedSide(stores)).toBe(1);
  });
});

describe('a side selected during a pause', () => {
  let stores;

  beforeEach(() => {
    stores = startTestGame();
    setPossession(stores, 1);
    pausePossession(stores);
    setSelectedSide(stores, 2);
    resumePossession(stores);
  });

  test('is kept by Resume', () => {
    expect(getSelectedSide(stores)).toBe(2);
  });

  test('is not kept by the Resume of a later pause', () => {
    pausePossession(stores);

    resumePossession(stores);

    expect(getSelectedSide(stores)).toBe(1);
  });
});

test('a possession tap selects that side', () => {
  const stores = startTestGame();

  setPossession(stores, 2);

  expect(getSelectedSide(stores)).toBe(2);
});

test('a possession tap that is not saved keeps the selection', () => {
  const stores = startTestGame();
  setReadOnly(stores.services, true);

  setPossession(stores, 2);

  expect(getSelectedSide(stores)).toBe(1);
});
