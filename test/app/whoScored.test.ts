import { screen } from '@testing-library/react-native';
import { setAutoAsk } from '../../src/state/actions/teams/rosterActions';
import { BASKETBALL_SETUP } from '../support/builders';
import { recordStatements } from '../support/databaseProbes';
import { pressStat } from '../support/gameSteps';
import { addPlayers, recordPlayerEvent } from '../support/playerSteps';
import { listHeadings, listLabels, readBothSides, readText } from '../support/readScreen';
import { doublePressControl, enterText, pressControl, pressControls } from '../support/renderApp';
import { logEvents, renderUnfinishedGame, renderWithGames } from './support/seedGames';

const ADD_ROSTER = (stores) => addPlayers(stores, ['Maya #7', 'Luca #10']);
const ENABLE_AUTO_ASK = (stores) => setAutoAsk(stores, 'Hawks', true);

async function readPlayerRows() {
  await pressControls(['Summary', 'Players']);
  return screen.getAllByTestId('summary.playerRow').map((row) => row.props.accessibilityLabel);
}

test('a goal gets its scorer and then its assist from the toast', async () => {
  await renderUnfinishedGame({ steps: [ADD_ROSTER] });
  await pressStat('Hawks Goal');

  await pressControls(['Who?', '7, Maya', 'Assist?', '10, Luca']);

  expect(await readPlayerRows()).toEqual(['Maya, Assists 0, Goals 1', 'Luca, Assists 1, Goals 0']);
});

test('Who? still asks about the goal after later passes', async () => {
  await renderUnfinishedGame({ steps: [ADD_ROSTER] });
  await pressStat('Hawks Goal');
  await pressStat('Hawks Pass complete', 2);

  await pressControls(['Who?', '7, Maya']);

  expect(readText('toast.message')).toBe('Maya · Goal');
});

test.each([
  ['a miss', {}, 'Hawks Shot (miss)'],
  ['a basket', BASKETBALL_SETUP, 'Hawks 2 points'],
])('%s by a team without players offers nothing', async (_description, setup, stat) => {
  await renderUnfinishedGame(setup);

  await pressStat(stat);

  expect(screen.queryByTestId('toast')).toBeNull();
});

test('Team 1 is named first, and a double tap on Save adds its first player once', async () => {
  const phone = await renderUnfinishedGame({ names: ['Team 1', 'Team 2'] });
  await pressStat('Team 1 Goal');
  await pressControl('Who?');
  await enterText('Team name', 'Hawks');
  await pressControls(['Next', 'Add a player']);
  await enterText('Player’s name', 'Maya');

  await doublePressControl('Save');

  expect(phone.openDatabase().executeSql('SELECT team_name, name FROM players')).toEqual([
    { team_name: 'Hawks', name: 'Maya' },
  ]);
  expect(await readPlayerRows()).toEqual(['Maya, Goals 1']);
});

test('an own goal needs no team name, and leaves the score alone', async () => {
  await renderUnfinishedGame({ names: ['Team 1', 'Team 2'] });
  await pressStat('Team 1 Goal');

  await pressControls(['Who?', 'Own goal by Team 2']);

  expect(readText('toast.message')).toBe('Own goal');
  expect(readBothSides('live.score')).toEqual(['1', '0']);
});

test('players of another sport are under More', async () => {
  await renderWithGames([
    {
      sport: 'Handball',
      steps: [ADD_ROSTER, (stores) => recordPlayerEvent(stores, 1, 'goal', 'Maya #7')],
    },
    { sport: 'Soccer', isFinished: false },
  ]);
  await pressControl(/In progress/);
  await pressStat('Hawks Goal');
  await pressControl('Who?');
  expect(listLabels(/^\d+, /)).toEqual(['10, Luca']);

  await pressControl('More players');

  expect(listLabels(/^\d+, /)).toEqual(['10, Luca', '7, Maya']);
});

test('a failed write keeps the sheet open with the typed player', async () => {
  const phone = await renderUnfinishedGame();
  await pressStat('Hawks Goal');
  await pressControls(['Who?', 'Add a player']);
  await enterText('Player’s name', 'Maya');
  phone.openDatabase().executeSql('PRAGMA query_only = ON');

  await pressControl('Save');

  expect(screen.getByLabelText('Player’s name').props.value).toBe('Maya');
});

describe('Ask after every play', () => {
  const AUTO_ASK_GAME = {
    ...BASKETBALL_SETUP,
    buttonLayout: 'bothTeams',
    steps: [ADD_ROSTER, ENABLE_AUTO_ASK],
  };

  test('takes two taps for each event once it is switched on', async () => {
    await renderUnfinishedGame({ ...BASKETBALL_SETUP, steps: [ADD_ROSTER] });
    await pressStat('Hawks 2 points');
    await pressControls(['Who?', /^Ask after every play/, '7, Maya']);

    await pressStat('Hawks 3-point miss');
    await pressControl('7, Maya');

    expect(await readPlayerRows()).toEqual([
      'Maya, Field goal 1/2, 3-point 0/1, Free throw 0/0, Points 2',
    ]);
  });

  test('keeps an event that is skipped', async () => {
    await renderUnfinishedGame(AUTO_ASK_GAME);
    await pressStat('Hawks 2 points');

    await pressControl('Skip');

    expect(readBothSides('live.score')).toEqual(['2', '0']);
  });

  test('does not ask about the other team', async () => {
    await renderUnfinishedGame(AUTO_ASK_GAME);

    await pressStat('Owls 2 points');

    expect(screen.queryByTestId('sheet')).toBeNull();
  });

  test('opens the sheet without reading the database', async () => {
    const phone = await renderUnfinishedGame(AUTO_ASK_GAME);

    const statements = await recordStatements(phone.openDatabase(), () =>
      pressStat('Hawks 2 points'),
    );

    expect(listHeadings()).toEqual(['Who scored?']);
    expect(statements.map(({ sql }) => sql.split(' ')[0])).toEqual([
      'BEGIN',
      'INSERT',
      'UPDATE',
      'COMMIT',
    ]);
  });

  test('leaves End set on offer after the player is chosen', async () => {
    await renderUnfinishedGame({
      scoringSystemId: 'volleyball',
      regulationPeriodCount: 3,
      steps: [ADD_ROSTER, ENABLE_AUTO_ASK, logEvents(1, 'point', 24)],
    });
    await pressStat('Hawks Kill');

    await pressControl('7, Maya');

    expect(readText('toast.action')).toBe('End set');
  });
});
