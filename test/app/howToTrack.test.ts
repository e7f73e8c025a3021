import { screen } from '@testing-library/react-native';
import { pressControls, renderApp } from '../support/renderApp';
import { renderUnfinishedGame } from './support/seedGames';

test('from the game menu, it uses the words of that game’s sport', async () => {
  await renderUnfinishedGame({
    sport: 'Basketball',
    scoringSystemId: 'basketball',
    regulationPeriodCount: 4,
  });

  await pressControls(['Game menu', 'How to track']);

  expect(screen.getByText('Free throw')).toBeOnTheScreen();
  expect(screen.queryAllByText(/goal|half/i)).toEqual([]);
});

test('outside a game, a sport’s chip changes its words', async () => {
  await renderApp();

  await pressControls(['How to track', 'Volleyball']);

  expect(screen.getByText('End each set')).toBeOnTheScreen();
  expect(screen.queryAllByText(/half|possession/i)).toEqual([]);
});
