import { BASKETBALL_SETUP, buildSetup } from '../../../test/support/builders';
import { readBoxScore, recordPlayerEvent } from '../../../test/support/playerSteps';
import { recordEvents, startTestGame } from '../../../test/support/storeSteps';
import { isPass } from '../../domain/game/events';
import { createCounters } from '../../domain/setup/gameCounters';
import { getScoringSystem } from '../../domain/sports/scoringSystems';

test.each([
  ['goals', 'Shots, On net, Goals', '3 2 1'],
  ['basketball', 'FG, 3PT, FT, Pts', '2/4 1/2 1/2 6'],
  ['netball', 'Shooting, Goals', '1/2 1'],
  ['rugbyUnion', 'Tries, Kicks, Pts', '1 3/4 13'],
  ['rugbyLeague', 'Tries, Kicks, Pts', '1 3/4 9'],
  ['americanFootball', 'TD, FG, XP, Pts', '1 1 1 14'],
  ['gaelicFootball', 'Goals, 2-pt, Points, Shooting, Total', '1 1 1 3/4 6'],
  ['hurling', 'Goals, Points, Shooting, Total', '1 1 2/3 4'],
  ['australianRules', 'Goals, Behinds, Total', '1 1 7'],
  ['ultimate', 'Goals', '1'],
  ['volleyball', 'Kills, Aces, Blocks, Pts', '1 1 1 4'],
  ['points', 'Pts', '6'],
])('one event of each type in %s gives %s: %s', (scoringSystemId, titles, figures) => {
  const stores = startTestGame({ scoringSystemId });

  getScoringSystem({ scoringSystemId })
    .events.filter(({ type }) => !isPass(type))
    .forEach(({ type }) => recordPlayerEvent(stores, 1, type, 'Maya'));

  expect(readBoxScore(stores)).toEqual([titles, `Maya ${figures}`, `Total ${figures}`]);
});

test('the No player row makes each column sum to the total', () => {
  const stores = startTestGame(BASKETBALL_SETUP);
  recordPlayerEvent(stores, 1, 'threePointer', 'Maya');
  recordPlayerEvent(stores, 1, 'twoPointerMiss', 'Maya');

  recordEvents(stores, 1, 'twoPointer', 'freeThrowMiss');

  expect(readBoxScore(stores).slice(1)).toEqual([
    'Maya 1/2 1/1 0/0 3',
    'No player 1/1 0/0 0/1 2',
    'Total 2/3 1/1 0/1 5',
  ]);
});

test('players are ordered by score, then by shirt number', () => {
  const stores = startTestGame();

  ['Luca #10', 'Ade #9', 'Ren #11', 'Ren #11'].forEach((text) =>
    recordPlayerEvent(stores, 1, 'goal', text),
  );

  expect(readBoxScore(stores)).toEqual(['Goals', 'Ren 2', 'Ade 1', 'Luca 1', 'Total 4']);
});

test('an assist adds a column, and a row for a player with nothing else', () => {
  const stores = startTestGame();

  recordPlayerEvent(stores, 1, 'goal', 'Maya', 'Luca');

  expect(readBoxScore(stores)).toEqual(['Assists, Goals', 'Maya 0 1', 'Luca 1 0', 'Total 1 1']);
});

test('with no miss logged, baskets are counts rather than perfect fractions', () => {
  const stores = startTestGame(BASKETBALL_SETUP);

  recordPlayerEvent(stores, 1, 'threePointer', 'Maya');

  expect(readBoxScore(stores)[1]).toBe('Maya 1 1 0 3');
});

test('shots have no column when only the goals have a player', () => {
  const stores = startTestGame();
  recordPlayerEvent(stores, 1, 'goal', 'Maya');

  recordEvents(stores, 1, 'shotMiss', 'shotOnNet');

  expect(readBoxScore(stores)).toEqual(['Goals', 'Maya 1', 'Total 1']);
});

test('a counter has a column only if a player has one', () => {
  const stores = startTestGame({
    counters: createCounters(['corner', 'yellowCard'], buildSetup()),
  });
  recordEvents(stores, 1, 'corner');

  recordPlayerEvent(stores, 1, 'yellowCard', 'Maya');

  expect(readBoxScore(stores)).toEqual(['YC, Goals', 'Maya 1 0', 'Total 1 0']);
});
