import { screen } from '@testing-library/react-native';
import { HOUR, SECOND, setReadOnly } from '../support/createTestPhone';
import { dumpDatabase } from '../support/databaseProbes';
import { endGame, pressStat, UNDO } from '../support/gameSteps';
import { listLabels, readText } from '../support/readScreen';
import { enterText, longPressControl, pressControl, pressControls } from '../support/renderApp';
import {
  advanceClock,
  holdPossession,
  logEvents,
  renderRunningGame,
  renderWithGames,
} from './support/seedGames';

const FAILURE_MESSAGE = "Couldn't save — try again";

const STEPS = [holdPossession(1, 30 * SECOND), logEvents(1, 'goal')];
const FINISHED_GAME = { steps: STEPS };
const RUNNING_GAME = { steps: STEPS, isFinished: false };
const IDLE_GAME = { steps: [...STEPS, advanceClock(HOUR)], isFinished: false };
const GAME_ROW = /^Hawks 1–0 Owls/;

/** Returns the stored rows, and the label and state of everything on the screen. */
function captureState(phone) {
  return {
    rows: dumpDatabase(phone.database),
    labels: listLabels(/./),
    states: screen.getAllByLabelText(/./).map(({ props }) => props.accessibilityState),
  };
}

async function expectFailedPress(phone, controlName) {
  const previousState = captureState(phone);
  setReadOnly(phone, true);

  await pressControl(controlName);

  expect(readText('toast.message')).toBe(FAILURE_MESSAGE);
  expect(captureState(phone)).toEqual(previousState);
}

describe.each([
  {
    screenName: 'Live Game',
    game: RUNNING_GAME,
    openPath: [],
    actions: {
      'a stat tap': [/^Hawks Goal/],
      'a possession tap': ['Owls, Give possession'],
      Pause: ['Pause'],
      Resume: ['Pause', 'Resume'],
      Undo: [UNDO],
      'End half': ['End half', 'End 1st half'],
      'End Game': ['End Game', 'End Game'],
      'Swap sides': ['Game menu', /^Swap sides/],
      'a change of layout': ['Game menu', 'Both teams'],
    },
  },
  {
    screenName: 'the sheet for a clock left running',
    game: IDLE_GAME,
    openPath: ['End Game', 'End Game'],
    actions: { 'Remove that time': ['Remove that time'] },
  },
  {
    screenName: 'New Game',
    game: FINISHED_GAME,
    openPath: ['New Game'],
    actions: { Start: ['Start'] },
  },
  {
    screenName: 'New Game during another game',
    game: RUNNING_GAME,
    openPath: ['Back', 'New Game'],
    actions: { 'Finish it': ['Start', 'Finish it'] },
  },
  {
    screenName: 'Summary',
    game: FINISHED_GAME,
    openPath: [GAME_ROW],
    actions: { Reopen: ['Reopen'], Delete: ['Delete', 'Delete'] },
  },
  {
    screenName: 'Timeline',
    game: FINISHED_GAME,
    openPath: [GAME_ROW, 'Timeline'],
    actions: {
      'changing an event': [/^Goal,/, 'Owls', 'Done'],
      'removing an event': [/^Goal,/, 'Remove'],
      'changing a possession': ['Possession', /^Possession,/, 'Owls', 'Done'],
      'removing a possession': ['Possession', /^Possession,/, 'Remove'],
    },
  },
  {
    screenName: 'Edit Game',
    game: RUNNING_GAME,
    openPath: ['Game menu', /^Edit Game/],
    actions: {
      'an increment': [/^Increase Hawks Goals/],
      'a decrement': [/^Decrease Hawks Goals/],
      'saving a team': ['Edit name and colour, Hawks', 'Green', 'Save'],
      'saving the sport': [/^Sport,/, 'Save'],
    },
  },
  {
    screenName: 'Settings',
    game: FINISHED_GAME,
    openPath: ['Settings'],
    actions: {
      'a change of theme': ['Dark'],
      'the haptics switch': ['Haptic feedback'],
    },
  },
])('a failed write on $screenName', ({ game, openPath, actions }) => {
  // The last control of each path is the one that writes.
  test.each(Object.entries(actions))('%s shows the toast and changes nothing', async (_, path) => {
    const phone = await renderWithGames([game]);
    await pressControls([...openPath, ...path.slice(0, -1)]);

    await expectFailedPress(phone, path.at(-1));
  });
});

test('a failed delete in History shows the toast and changes nothing', async () => {
  const phone = await renderWithGames([FINISHED_GAME]);
  await longPressControl(GAME_ROW);

  await expectFailedPress(phone, 'Delete');
});

test('a failed rename on a team’s page shows the toast and keeps the typed name', async () => {
  const phone = await renderWithGames([FINISHED_GAME]);
  await pressControls(['Teams', /^Hawks,/, 'Rename Hawks']);
  await enterText('Team name', 'Falcons');

  await expectFailedPress(phone, 'Rename');

  expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Falcons');
});

describe('a stat tap that is repeated after a failure', () => {
  beforeEach(async () => {
    const phone = await renderRunningGame();
    setReadOnly(phone, true);
    await pressStat('Hawks Goal');
    setReadOnly(phone, false);
    await pressStat('Hawks Goal');
  });

  test('counts once', () => {
    expect(readText('live.score.1')).toBe('1');
  });

  test('removes the toast that asks to try again', () => {
    expect(screen.queryByText(FAILURE_MESSAGE)).not.toBeOnTheScreen();
  });
});

test('a confirmation can be repeated after a failure', async () => {
  const phone = await renderRunningGame();
  setReadOnly(phone, true);
  await endGame();
  setReadOnly(phone, false);

  await pressControl('End Game');

  expect(readText('summary.status')).toBe('Final');
});
