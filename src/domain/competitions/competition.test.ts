import { buildSetup } from '../../../test/support/builders';
import { getLabelSystemId } from '../sports/sportLabels';
import { createCompetition } from './competition';

test.each([
  [null, 3, 1],
  ['Soccer', 3, 1],
  ['Futsal', 3, 1],
  ['Field hockey', 3, 1],
  ['Rugby union', 4, 2],
  ['Australian rules', 4, 2],
  ['Rugby league', 2, 1],
  ['Korfball', 2, 1],
])('by default, the sport %p gives %i points for a win and %i for a draw', (sport, win, draw) => {
  const setup = buildSetup({ sport, scoringSystemId: getLabelSystemId(sport) });

  expect(createCompetition('League', setup).rules.points).toMatchObject({ win, draw, loss: 0 });
});
