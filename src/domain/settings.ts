export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  theme: ThemePreference;
  isHapticsEnabled: boolean;
  /** False when shared pictures, text and CSV show shirt numbers or initials instead of names. */
  arePlayerNamesShared: boolean;
  /** The teams for which the player sheet opens by itself after every event but a pass. */
  autoAskTeamNames: string[];
  /** The game whose Live Game shows team 2 on the left. */
  mirroredGameId: string | null;
  /** Wall clock milliseconds. */
  lastBackupAt: number | null;
}
