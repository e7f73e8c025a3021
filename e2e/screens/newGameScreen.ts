import { by, element } from 'detox';
import { tapToNavigate, waitForTransition, waitUntilVisible } from '../support/elements';

export const newGameScreen = {
  async startGame(team1Name: string, team2Name: string): Promise<void> {
    await waitUntilVisible('newGame.team1Name');
    await element(by.id('newGame.team1Name')).replaceText(team1Name);
    await element(by.id('newGame.team2Name')).replaceText(team2Name);
    // Start moves when the keyboard opens.
    await waitForTransition();
    await tapToNavigate('newGame.start');
  },
};
