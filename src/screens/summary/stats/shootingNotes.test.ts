import { readAnalysis, recordCounts } from '../../../../test/support/analysisSteps';
import { startTestGame } from '../../../../test/support/storeSteps';
import { listShootingNotes } from './shootingNotes';

function readNotes(team1Counts, team2Counts, setup = {}) {
  const stores = startTestGame(setup);
  recordCounts(stores, 1, team1Counts);
  recordCounts(stores, 2, team2Counts);
  return listShootingNotes(readAnalysis(stores), null);
}

test.each([
  [{}, {}, []],
  [{ shotMiss: 1 }, { shotMiss: 1 }, []],
  [{ goal: 3 }, { goal: 1 }, ['Only goals were logged, not the shots that didn’t score.']],
  [
    { shotMiss: 1 },
    { goal: 1 },
    ['Only goals were logged for Owls, not the shots that didn’t score.'],
  ],
  [
    { shotMiss: 1, ownGoal: 1 },
    { shotMiss: 1 },
    ['The own goal is left out of shots, Goal %, On net % and Save %.'],
  ],
  [
    { shotMiss: 1, emptyNetGoal: 2 },
    { shotMiss: 1 },
    ['The 2 empty-net goals are left out of Save %.'],
  ],
])('the events %j and %j give the notes %j', (team1Counts, team2Counts, expected) => {
  expect(readNotes(team1Counts, team2Counts)).toEqual(expected);
});

test("a note uses the scoring system's words", () => {
  expect(readNotes({ conversion: 1 }, {}, { scoringSystemId: 'rugbyUnion' })).toEqual([
    'Only scores were logged, not the kicks that didn’t score.',
  ]);
});
