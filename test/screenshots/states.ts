import { CORRECTION_STATES } from './states/correctionStates';
import { HISTORY_STATES } from './states/historyStates';
import { LIVE_STATES } from './states/liveStates';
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
  ...SETTINGS_STATES,
};
