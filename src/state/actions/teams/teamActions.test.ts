import { buildSetup, buildTeams } from '../../../../test/support/builders';
import {
  recordWin,
  readCompetition,
  readListings,
  readTable,
} from '../../../../test/support/leagueSteps';
import { getLiveGame, launchTestStores, recordEvents } from '../../../../test/support/storeSteps';
import { getNameKey } from '../../../domain/teams/names';
import { planTeamRename } from '../../../domain/teams/teamRename';
import { startGame } from '../gameActions';
import { changeTableRules } from './competitionActions';
import { addPlayer } from './rosterActions';
import { renameTeam } from './teamActions';

const HAWKS = getNameKey('Hawks');
const IN_LEAGUE = { competition: 'League' };

let stores;

beforeEach(() => {
  stores = launchTestStores();
  recordWin(stores, 'Hawks', 'Owls', IN_LEAGUE);
});

function listFixtures() {
  return readListings(stores).map(({ teams }) => `${teams[1].name} v ${teams[2].name}`);
}

function setAdjustments(...adjustments) {
  changeTableRules(stores, readCompetition(stores), { adjustments });
}

test('a rename covers every spelling, on either side', () => {
  recordWin(stores, 'Bears', 'HAWKS');

  renameTeam(stores, HAWKS, 'Eagles');

  expect(listFixtures()).toEqual(['Bears v Eagles', 'Eagles v Owls']);
});

test('a rename can change only the letter case', () => {
  renameTeam(stores, HAWKS, 'HAWKS');

  expect(listFixtures()).toEqual(['HAWKS v Owls']);
});

test('the next tap in the live game keeps the new name', () => {
  startGame(stores, buildSetup());

  renameTeam(stores, HAWKS, 'Eagles');
  recordEvents(stores, 1, 'goal');

  expect(listFixtures()).toEqual(['Eagles v Owls', 'Eagles v Owls']);
});

test('a merge keeps the existing team’s spelling', () => {
  recordWin(stores, 'Eagles FC', 'Bears');

  renameTeam(stores, HAWKS, 'eagles fc');

  expect(listFixtures()).toEqual(['Eagles FC v Bears', 'Eagles FC v Owls']);
});

describe('renaming Hawks to Eagles during Hawks v Eagles', () => {
  beforeEach(() => {
    startGame(stores, buildSetup({ teams: buildTeams('Hawks', 'Eagles') }));
  });

  test('is refused', () => {
    const isRenamed = renameTeam(stores, HAWKS, 'Eagles');

    expect(isRenamed).toBe(false);
    expect(listFixtures()).toEqual(['Hawks v Eagles', 'Hawks v Owls']);
    expect(getLiveGame(stores).teams[1].name).toBe('Hawks');
  });

  test('has an error that names the game', () => {
    const { error } = planTeamRename(readListings(stores), HAWKS, 'eagles');

    expect(error).toMatch(/^The team would play itself in Hawks v Eagles \(\d+ \w+ \d{4}\)/);
  });
});

test('a rename to the opponent of a finished game is refused', () => {
  expect(renameTeam(stores, HAWKS, 'Owls')).toBe(false);
});

test('the roster follows a rename', () => {
  addPlayer(stores, 'Hawks', { shirtNumber: '7', name: 'Maya' });

  renameTeam(stores, HAWKS, 'Eagles');

  expect(stores.rosterStore.getState().players).toMatchObject([{ teamName: 'Eagles' }]);
});

test('a deduction follows a rename', () => {
  setAdjustments({ teamName: 'Hawks', points: -1 });

  renameTeam(stores, HAWKS, 'Eagles');

  expect(readTable(stores)).toEqual(['Eagles 2', 'Owls 0']);
});

test('a change of letter case does not double a deduction', () => {
  setAdjustments({ teamName: 'Hawks', points: -1 });

  renameTeam(stores, HAWKS, 'HAWKS');

  expect(readTable(stores)).toEqual(['HAWKS 2', 'Owls 0']);
});

test('a merge adds up the two teams’ adjustments', () => {
  recordWin(stores, 'Eagles', 'Owls', IN_LEAGUE);
  setAdjustments({ teamName: 'Hawks', points: -1 }, { teamName: 'Eagles', points: -2 });

  renameTeam(stores, HAWKS, 'Eagles');

  expect(readTable(stores)).toEqual(['Eagles 3', 'Owls 0']);
});
