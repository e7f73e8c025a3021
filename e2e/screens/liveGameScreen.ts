import { readLabelGroups, tapElement, tapToNavigate, waitForLabel } from '../support/elements';
import { formatScoreline, TEAM_NAMES } from '../support/teamNames';
import type { StatEventType, Team } from '../support/types';

/** Parses a label such as "Hawks possession, 0:30, 75.0%". */
async function readPossession(team: Team): Promise<{ seconds: number; percentage: number }> {
  const [minutes, seconds, percentage] = await readLabelGroups(
    new RegExp(`^${TEAM_NAMES[team]} possession, ([0-9]+):([0-9]+), (.+)$`),
  );
  return {
    seconds: Number(minutes) * 60 + Number(seconds),
    percentage: Number.parseFloat(percentage),
  };
}

export const liveGameScreen = {
  async selectTeam(team: Team): Promise<void> {
    await tapElement(`live.selectTeam.${team}`);
  },

  async recordEvents(team: Team, eventTypes: StatEventType[]): Promise<void> {
    for (const eventType of eventTypes) {
      await tapElement(`live.stat.${team}.${eventType}`);
    }
  },

  async givePossession(team: Team): Promise<void> {
    await tapElement(`live.possession.${team}`);
  },

  async togglePause(): Promise<void> {
    await tapElement('live.pauseResume');
  },

  async undoLastEvent(): Promise<void> {
    await tapElement('live.undo');
  },

  async openSummary(): Promise<void> {
    await tapToNavigate('live.summary');
  },

  async endGame(): Promise<void> {
    await tapToNavigate('live.endGame');
    await tapToNavigate('dialog.confirm');
  },

  async readClockSeconds(team: Team): Promise<number> {
    return (await readPossession(team)).seconds;
  },

  async readPossessionPercentage(team: Team): Promise<number> {
    return (await readPossession(team)).percentage;
  },

  async expectScore(team1Score: number, team2Score: number): Promise<void> {
    await waitForLabel(formatScoreline(team1Score, team2Score));
  },

  async expectCount(team: Team, buttonLabel: string, expectedCount: number): Promise<void> {
    await waitForLabel(new RegExp(`^${TEAM_NAMES[team]} ${buttonLabel}, ${expectedCount}(, .+)?$`));
  },

  /** The message of a toast that has an action is the button that dismisses it. */
  async expectActionToast(expectedMessage: string): Promise<void> {
    await waitForLabel(`Dismiss: ${expectedMessage}`);
  },
};
