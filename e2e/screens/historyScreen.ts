import { by, element } from 'detox';
import {
  tapToNavigate,
  waitForElementWithText,
  waitForTransition,
  waitUntilUnmounted,
  waitUntilVisible,
} from '../support/elements';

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
    await waitForElementWithText('No games yet.\nTap New Game to start.');
    await waitUntilUnmounted('history.gameRow');
  },

  async expectOneFinishedGame(): Promise<void> {
    await waitUntilVisible('history.gameRow');
    await waitUntilUnmounted('history.inProgress');
  },
};
