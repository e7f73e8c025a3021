import { buildTeams } from '../../../test/support/builders';
import { replaceTeam } from './team';

test.each([
  ['red', 'orange'],
  ['orange', 'blue'],
])('when the blue team picks %s, the orange team is %s', (color, expected) => {
  const teams = replaceTeam(buildTeams(), 1, { name: 'Foxes', color });

  expect(teams).toEqual({ 1: { name: 'Foxes', color }, 2: { name: 'Owls', color: expected } });
});
