import { screen } from '@testing-library/react-native';
import { dumpDatabase } from '../support/databaseProbes';
import { givePossession, pressStat, renderLiveGame } from '../support/gameSteps';
import { listLabels, readText } from '../support/readScreen';
import { getControl, pressControls } from '../support/renderApp';
import { logEvents, renderUnfinishedGame } from './support/seedGames';

const STAT_NAMES = ['Goal', 'Shot (miss)', 'Shot on net', 'Pass attempt', 'Pass complete'];

function listStatButtons() {
  return listLabels(/^(Hawks|Owls) (Goal|Shot|Pass)/).map((label) => label.split(',')[0]);
}

describe('button layouts', () => {
  test.each([
    { layout: 'One team', teamNames: ['Hawks'], statNames: STAT_NAMES },
    { layout: 'Both teams', teamNames: ['Hawks', 'Owls'], statNames: STAT_NAMES },
    { layout: 'Shots only', teamNames: ['Hawks', 'Owls'], statNames: STAT_NAMES.slice(0, 3) },
  ])('$layout, chosen in New Game, shows its buttons', async ({ layout, teamNames, statNames }) => {
    await renderLiveGame({ choices: [layout] });

    expect(listStatButtons()).toEqual(
      statNames.flatMap((statName) => teamNames.map((teamName) => `${teamName} ${statName}`)),
    );
  });

  test.each(['bothTeams', 'shotsOnly'])('%s has no team toggle', async (buttonLayout) => {
    await renderUnfinishedGame({ buttonLayout });

    expect(screen.queryByLabelText('Owls')).toBeNull();
  });

  test('the game menu changes the layout and keeps the counts', async () => {
    await renderUnfinishedGame({ steps: [logEvents(2, 'goal')] });

    await pressControls(['Game menu', 'Shots only', 'Close']);

    expect(getControl(/^Owls Goal, 1,/)).toBeOnTheScreen();
  });
});

describe('My team', () => {
  test('keeps team 1’s buttons and team 2’s Goal when team 2 has the ball', async () => {
    await renderUnfinishedGame({ buttonLayout: 'myTeam' });

    await givePossession('Owls');

    expect(listStatButtons()).toEqual(['Owls Goal', ...STAT_NAMES.map((name) => `Hawks ${name}`)]);
  });

  test('counts team 2’s score with no percentage', async () => {
    await renderUnfinishedGame({ buttonLayout: 'myTeam' });

    await pressStat('Owls Goal');

    expect(listLabels(/^Owls Goal,/)).toEqual(['Owls Goal, 1']);
  });
});

test('a counter chosen in the game menu counts in one tap', async () => {
  await renderUnfinishedGame({ sport: 'Soccer' });
  await pressControls(['Game menu', /^Extra counters/, /^Corners/, 'Done']);

  await pressStat('Hawks Corner');

  expect(readText('live.count.1.corner')).toBe('1');
});

describe('Swap sides', () => {
  const SIDED_ID_PATTERN =
    /^live\.((teamName|score|clock|selectTeam|possession)\.\d|stat\.\d\.goal)$/;
  let phone;

  /** Returns the side of each name, score, clock and button, in the order in which they are drawn. */
  function readSideOrder() {
    return screen
      .getAllByTestId(SIDED_ID_PATTERN)
      .map(({ props }) => props.testID.match(/\d/)[0])
      .join('');
  }

  beforeEach(async () => {
    phone = await renderUnfinishedGame({
      buttonLayout: 'bothTeams',
      steps: [logEvents(1, 'goal')],
    });
  });

  test('puts team 2 first everywhere on Live Game', async () => {
    await pressControls(['Game menu', /^Swap sides/, 'Close']);

    expect(readSideOrder()).toBe('2211212121');
  });

  test('changes no row of the game', async () => {
    const { games, stat_events } = dumpDatabase(phone.database);

    await pressControls(['Game menu', /^Swap sides/]);

    expect(dumpDatabase(phone.database)).toMatchObject({ games, stat_events });
  });

  test('does not apply to the next game', async () => {
    await pressControls(['Game menu', /^Swap sides/, 'Close']);

    await pressControls(['Back', 'New Game', 'Start', 'Finish it']);

    expect(readSideOrder()).toBe('1122121212');
  });
});
