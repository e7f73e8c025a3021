import { screen } from '@testing-library/react-native';
import { MINUTE, SECOND } from '../support/createTestPhone';
import { readText } from '../support/readScreen';
import { advanceTimers, enterText, pressControl, pressControls } from '../support/renderApp';
import { advanceClock, END_PERIOD, logEvents, renderUnfinishedGame } from './support/seedGames';

const FIRST_HALF = [logEvents(1, 'goal'), advanceClock(10 * MINUTE)];

async function renderClockSheet(steps) {
  await renderUnfinishedGame({ steps });
  await pressControl(/Clock options$/);
}

test('the clock continues from the time that was typed', async () => {
  await renderClockSheet(FIRST_HALF);
  await enterText('Minutes', '22');

  await pressControl('Set clock');
  await advanceTimers(SECOND);

  expect(readText('live.status')).toBe('1st half · 22:01');
});

test('Set clock with nothing typed loses none of the time spent in the sheet', async () => {
  await renderUnfinishedGame();
  await pressControls(['Start 1st half', /Clock options$/]);
  await advanceTimers(20 * SECOND);

  await pressControl('Set clock');

  expect(readText('live.status')).toBe('1st half · 0:20');
});

test('a time before the first tap is refused, with the limit and the typed text', async () => {
  await renderClockSheet(FIRST_HALF);
  await enterText('Minutes', '3');

  await pressControl('Set clock');

  expect(screen.getByText(/^Enter 10:00 or more/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('3');
});

test('a half that was ended by mistake continues', async () => {
  await renderClockSheet([...FIRST_HALF, END_PERIOD, advanceClock(MINUTE)]);

  await pressControl(/^Back to the 1st half/);

  expect(readText('live.status')).toBe('1st half · 11:00');
});

test('returning from a half that has an event asks first', async () => {
  await renderClockSheet([...FIRST_HALF, END_PERIOD, logEvents(2, 'goal')]);

  await pressControls([/^Back to the 1st half, /, 'Back to the 1st half']);

  expect(readText('live.status')).toBe('1st half · 10:00');
});

test('a half that was started too early can be reset to not started', async () => {
  await renderUnfinishedGame();

  await pressControls(['Start 1st half', /Clock options$/, /^It hasn’t started yet/]);

  expect(readText('live.status')).toBe('Start 1st half');
});
