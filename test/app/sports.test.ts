import { fireEvent, screen } from '@testing-library/react-native';
import { endGame, pressStat, renderLiveGame } from '../support/gameSteps';
import { listLabels, readBothSides, readText } from '../support/readScreen';
import { enterText, pressControl, pressControls, runAction } from '../support/renderApp';
import { logEvents, renderUnfinishedGame } from './support/seedGames';

// Each game starts from New Game, and each event is a press of its own button.

function startSport(sport) {
  return renderLiveGame({ sport, choices: ['Both teams'] });
}

async function pressStats(tapCounts) {
  for (const [teamAndStat, tapCount] of Object.entries(tapCounts)) {
    await pressStat(teamAndStat, tapCount);
  }
}

/** Checks the score on Live Game, then ends the game and checks it on Summary. */
async function expectFinalScore(expectedScore) {
  expect(readBothSides('live.score')).toEqual(expectedScore);
  await endGame();
  expect(readBothSides('summary.score')).toEqual(expectedScore);
}

test('rugby union: 2 tries, 2 conversions and 6 penalties against 4 penalties is 32–12', async () => {
  await startSport('Rugby union');

  await pressStats({ 'Hawks Try': 2, 'Hawks Conversion': 2, 'Hawks Penalty': 6 });
  await pressStats({ 'Owls Penalty': 4 });

  await expectFinalScore(['32', '12']);
});

test('Australian rules: 12 goals and 18 behinds beat 13 goals and 8 behinds', async () => {
  await startSport('Australian rules');

  await pressStats({ 'Hawks Goal': 12, 'Hawks Behind': 18, 'Owls Goal': 13, 'Owls Behind': 8 });

  await expectFinalScore(['12.18 (90)', '13.8 (86)']);
});

test('Gaelic football: a goal, 5 two-pointers and 16 points is 1-26', async () => {
  await startSport('Gaelic football');

  await pressStats({ 'Hawks Goal': 1, 'Hawks Two-pointer': 5, 'Hawks Point': 16 });
  await pressStats({ 'Owls Point': 19 });

  await expectFinalScore(['1-26 (29)', '0-19 (19)']);
});

test('basketball: 16 of 40 twos, 9 of 23 threes and 16 of 20 free throws', async () => {
  await startSport('Basketball');

  await pressStats({ 'Hawks 2 points': 16, 'Hawks 2-point miss': 24 });
  await pressStats({ 'Hawks 3 points': 9, 'Hawks 3-point miss': 14 });
  await pressStats({ 'Hawks Free throw': 16, 'Hawks Free throw miss': 4 });

  await expectFinalScore(['75', '0']);
  expect(readText('summary.fieldGoalPct.1')).toBe('39.7%');
  expect(readText('summary.threePointPct.1')).toBe('39.1%');
  expect(readText('summary.freeThrowPct.1')).toBe('80.0%');
});

test('netball: 12 goals and 8 misses is 60.0%, with no Save %', async () => {
  await startSport('Netball');

  await pressStats({ 'Hawks Goal': 12, 'Hawks Shot (miss)': 8 });

  await expectFinalScore(['12', '0']);
  expect(readText('summary.shootingPct.1')).toBe('60.0%');
  expect(screen.queryByText('Save %')).toBeNull();
});

test('ice hockey: an empty-net goal is a shot on net but is outside Save %', async () => {
  await startSport('Ice hockey');

  await pressStats({ 'Owls Shot on net': 18, 'Owls Goal': 3 });
  await pressControls(['Who?', 'Empty net', 'Done']);

  await expectFinalScore(['0', '3']);
  expect(readText('summary.savePct.1')).toBe('90.0%');
  expect(readText('summary.shotsOnNet.2')).toBe('21');
});

test('soccer: an own goal is a goal but not a shot', async () => {
  await startSport('Soccer');

  await pressStat('Hawks Goal');
  await pressControls(['Who?', 'Own goal by Owls']);

  await expectFinalScore(['1', '0']);
  expect(readText('summary.shotsOnNet.1')).toBe('0');
  expect(readText('summary.goalPct.1')).toBe('—');
});

describe('volleyball', () => {
  beforeEach(() => renderLiveGame({ sport: 'Volleyball' }));

  async function recordSet(team1Points, team2Points) {
    await pressStats({ 'Hawks Point': team1Points, 'Owls Point': team2Points });
    await runAction(() => fireEvent.press(screen.getByTestId('toast.action')));
  }

  test('25–23, 10–25 and 15–13, each ended from its toast, is won 2–1', async () => {
    await recordSet(25, 23);
    await recordSet(10, 25);
    await recordSet(15, 13);

    expect(readBothSides('summary.score')).toEqual(['2', '1']);
    expect(readText('summary.status')).toBe('Final');
  });

  test('shows the current set’s points above the sets', async () => {
    await recordSet(25, 23);

    await pressStat('Owls Ace');

    expect(readBothSides('live.score')).toEqual(['0', '1']);
    expect(readBothSides('live.sets')).toEqual(['1', '0']);
    expect(readText('live.endedSets')).toBe('25–23');
  });

  test('has no possession control', () => {
    expect(listLabels(/possession|^Pause$/)).toEqual([]);
  });

  test('End Game counts the current set in the final score that it quotes', async () => {
    await pressStat('Owls Point');

    await pressControl('End Game');

    expect(screen.getByText(/^Hawks 0–1 Owls will be/)).toBeOnTheScreen();
  });
});

describe('a shootout', () => {
  async function enterShootout(team1Text, team2Text) {
    await pressControls(['End Game', 'Decided by a shootout']);
    await enterText('Hawks shootout score', team1Text);
    await enterText('Owls shootout score', team2Text);
    await pressControl('End Game');
  }

  beforeEach(() =>
    renderUnfinishedGame({ sport: 'Soccer', steps: [logEvents(1, 'goal'), logEvents(2, 'goal')] }),
  );

  test('decides a level game', async () => {
    await enterShootout('4', '3');

    expect(screen.getByLabelText(/^Hawks 1–1 Owls \(4–3 pens\)/)).toBeOnTheScreen();
  });

  test('that is level gets a message and keeps the numbers', async () => {
    await enterShootout('4', '4');

    expect(screen.getByText(/needs a winner/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Hawks shootout score')).toHaveDisplayValue('4');
  });

  test('is not offered when a team leads', async () => {
    await pressStat('Hawks Goal');

    await pressControl('End Game');

    expect(screen.queryByTestId('dialog.shootout')).toBeNull();
  });
});
