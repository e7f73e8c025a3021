import { CLOCK_STATES } from './states/clockStates';
import { COMPETITION_STATES } from './states/competitionStates';
import { CORRECTION_STATES } from './states/correctionStates';
import { HISTORY_STATES } from './states/historyStates';
import { LIVE_STATES } from './states/liveStates';
import { PLAYER_STATES } from './states/playerStates';
import { SETTINGS_STATES } from './states/settingsStates';
import { SHARE_STATES } from './states/shareStates';
import { SUMMARY_STATES } from './states/summaryStates';
import { TEAM_STATES } from './states/teamStates';

/** Each state is a scenario followed by steps: a testID to tap, or a function of the page. */
export const STATES = {
  ...LIVE_STATES,
  ...HISTORY_STATES,
  ...SUMMARY_STATES,
  ...CORRECTION_STATES,
  ...SHARE_STATES,
  ...TEAM_STATES,
  ...CLOCK_STATES,
  ...PLAYER_STATES,
  ...COMPETITION_STATES,
  ...SETTINGS_STATES,
};
