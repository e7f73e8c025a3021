import { fireEvent } from '@testing-library/react-native';
import {
  enterText,
  getControl,
  pressControl,
  pressControls,
  renderApp,
  runAction,
} from './renderApp';

/** From History, starts a game and leaves Live Game open. `choices` are chips or options to press. */
export async function startGame({
  team1Name = 'Hawks',
  team2Name = 'Owls',
  sport,
  choices = [],
} = {}) {
  await pressControl('New Game');
  await enterText('Team 1 name', team1Name);
  await enterText('Team 2 name', team2Name);
  if (sport) {
    await enterText('Sport', sport);
  }
  await pressControls([...choices, 'Start']);
}

export async function renderLiveGame(options) {
  const phone = await renderApp();
  await startGame(options);
  return phone;
}

/** Matches an accessible name that starts with `prefix`. */
export function matchPrefix(prefix) {
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

/** Presses a stat button by its team and name, such as "Hawks Shot (miss)". */
export async function pressStat(teamAndStat, tapCount = 1) {
  const button = getControl(matchPrefix(`${teamAndStat},`));
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
    await runAction(() => fireEvent.press(button));
  }
}

/** Matches the Undo button, whose label goes on to name its event. */
export const UNDO = /^Undo\b/;

export async function givePossession(teamName) {
  await pressControl(`${teamName}, Give possession`);
}

/** From Live Game, ends the game and leaves Summary open. */
export async function endGame() {
  await pressControl('End Game');
  await pressControl('End Game');
}

/** From Live Game, ends the 1st half and returns from Summary to Live Game. */
export async function endFirstHalf() {
  await pressControls(['End half', 'End 1st half', 'Back to game']);
}
