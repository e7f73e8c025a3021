import { buildPlayers } from '../../../test/support/playerSteps';
import { createPlayerDirectory, getTileDetails } from './playerNames';

function listNames(players, areNamesShown) {
  const directory = createPlayerDirectory(players, areNamesShown);
  return players.map(({ id }) => directory.get(id).name);
}

test.each([
  ['a player is their name, or else their number', ['Maya #7', '#17'], ['Maya', '#17']],
  [
    'teammates who share a name get their numbers',
    ['Sam #4', 'sam #9', 'Sam'],
    ['Sam #4', 'sam #9', 'Sam'],
  ],
  [
    'teammates who share everything are numbered',
    ['Sam', 'Sam', '#7', '#7'],
    ['Sam (1)', 'Sam (2)', '#7 (1)', '#7 (2)'],
  ],
  ['0 and 00 are different numbers', ['#0', '#00'], ['#0', '#00']],
])('%s', (_description, texts, expectedNames) => {
  expect(listNames(buildPlayers(texts), true)).toEqual(expectedNames);
});

test('players of different teams can share a name', () => {
  const [hawk, owl] = buildPlayers(['Sam #4', 'Sam #9']);

  expect(listNames([hawk, { ...owl, teamName: 'Owls' }], true)).toEqual(['Sam', 'Sam']);
});

describe('with names hidden', () => {
  test('a player is their number, or else their initials', () => {
    expect(listNames(buildPlayers(['Maya #7', 'émile van Dam']), false)).toEqual(['#7', 'É.V.D.']);
  });

  test.each([
    ['🦉owl', 'O.'],
    ['ünïon'.normalize('NFD'), 'Ü.'],
    ['🦉', '🦉.'],
  ])('the initial of "%s" is %s', (name, expected) => {
    expect(listNames(buildPlayers([name]), false)).toEqual([expected]);
  });

  test('teammates who share a number or initials stay distinguishable', () => {
    const players = buildPlayers(['Maya #7', 'Luca #7', 'Sam', 'Sol']);

    expect(listNames(players, false)).toEqual(['#7 (1)', '#7 (2)', 'S. (1)', 'S. (2)']);
  });

  test('no field of the directory holds a name', () => {
    const directory = createPlayerDirectory(buildPlayers(['Maya #7', 'Maya #7', 'Maya']), false);

    expect(JSON.stringify(Array.from(directory))).not.toContain('Maya');
  });
});

test('a tile repeats no shirt number, and still tells identical players apart', () => {
  const players = buildPlayers(['Sam #4', 'Sam #9', '#17', 'Jo #5', 'Jo #5']);
  const directory = createPlayerDirectory(players, true);

  const names = players.map((player) => getTileDetails(player, directory).name);

  expect(names).toEqual(['Sam', 'Sam', null, 'Jo (1)', 'Jo (2)']);
});
