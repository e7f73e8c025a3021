import { screen } from '@testing-library/react-native';
import { DAY, MINUTE, SECOND } from '../support/createTestPhone';
import { listLabels, readBothSides, readText } from '../support/readScreen';
import { advanceTimers, getControl, pressControl, pressControls } from '../support/renderApp';
import { holdPossession, renderSummary, renderWithGames } from './support/seedGames';

describe('Reopen', () => {
  test('returns to a paused Live Game', async () => {
    await renderSummary({ steps: [holdPossession(2, MINUTE)] });

    await pressControl('Reopen');
    await advanceTimers(5 * SECOND);

    expect(readBothSides('live.clock')).toEqual(['0:00', '1:00']);
    expect(getControl('Resume')).toBeEnabled();
  });

  test('three days later leaves no gap in the times', async () => {
    const phone = await renderSummary({ steps: [holdPossession(2, MINUTE)] });
    phone.clock.advanceTime(3 * DAY);

    await pressControls(['Reopen', 'Resume']);
    await advanceTimers(5 * SECOND);

    expect(readText('live.status')).toBe('1st half · 1:05');
    expect(readText('live.clock.2')).toBe('1:05');
  });

  test.each([
    { answer: 'Finish it', expectedGame: 'Hawks 0–0 Owls' },
    { answer: 'Cancel', expectedGame: 'Lions 0–0 Bears' },
  ])(
    'during another game leaves $expectedGame in progress on "$answer"',
    async ({ answer, expectedGame }) => {
      await renderWithGames([{}, { names: ['Lions', 'Bears'], isFinished: false }]);

      await pressControls([/^Hawks 0–0 Owls/, 'Reopen', answer, 'Back']);

      expect(listLabels(/In progress/)).toEqual([expect.stringContaining(expectedGame)]);
    },
  );
});

describe('Delete', () => {
  beforeEach(async () => {
    await renderSummary();
    await pressControls(['Delete', 'Delete']);
  });

  test('returns to a History without the game', () => {
    expect(screen.getByText(/^No games yet/)).toBeOnTheScreen();
  });

  test('does not report the game as damaged while Summary slides out', () => {
    expect(
      screen.queryByText('Couldn’t read this game', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });
});
