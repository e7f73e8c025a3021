import { buildSetup } from '../../../test/support/builders';
import { listSameSportGames } from './recordSport';

test.each([
  ['Soccer', [null, 'Soccer']],
  [null, [null, 'Ice hockey']],
])('a game labelled %p has the sport of the games labelled %j', (sport, expectedLabels) => {
  const games = [null, 'Ice hockey', 'Soccer'].map((label) => buildSetup({ sport: label }));

  const sameSportGames = listSameSportGames(games, buildSetup({ sport }));

  expect(sameSportGames.map((game) => game.sport)).toEqual(expectedLabels);
});
