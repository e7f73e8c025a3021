import {
  readText,
  tapElement,
  tapToNavigate,
  waitForElementWithText,
  waitForText,
} from '../support/elements';
import type { StatEventType, Team } from '../support/types';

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
    const [minutes, seconds] = (await readText(`live.clock.${team}`)).split(':');
    return Number(minutes) * 60 + Number(seconds);
  },

  async readPossessionPercentage(team: Team): Promise<number> {
    return Number.parseFloat(await readText(`live.possessionPct.${team}`));
  },

  async expectTeam(team: Team, expected: { name: string; score: number }): Promise<void> {
    await waitForText(`live.teamName.${team}`, expected.name);
    await waitForText(`live.score.${team}`, String(expected.score));
  },

  async expectCount(team: Team, eventType: StatEventType, expectedCount: number): Promise<void> {
    await waitForText(`live.count.${team}.${eventType}`, String(expectedCount));
  },

  async expectToast(expectedText: string): Promise<void> {
    await waitForElementWithText(expectedText);
  },
};
