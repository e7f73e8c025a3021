import { by, element } from 'detox';
import {
  tapToNavigate,
  waitForLabel,
  waitForTransition,
  waitUntilUnmounted,
  waitUntilVisible,
} from '../support/elements';
import { formatScoreline } from '../support/teamNames';

export const historyScreen = {
  async openNewGame(): Promise<void> {
    await tapToNavigate('history.newGame');
  },

  async deleteOnlyGame(): Promise<void> {
    await waitUntilVisible('history.gameRow');
    await element(by.id('history.gameRow')).longPress(1000);
    await waitForTransition();
    await tapToNavigate('dialog.confirm');
  },

  async expectEmpty(): Promise<void> {
    await waitUntilVisible('history.empty');
    await waitUntilUnmounted('history.gameRow');
  },

  async expectOneFinishedGame(team1Score: number, team2Score: number): Promise<void> {
    await waitUntilVisible('history.gameRow');
    await waitForLabel(new RegExp(`^${formatScoreline(team1Score, team2Score)}.+$`));
    await waitUntilUnmounted('history.inProgress');
  },
};
