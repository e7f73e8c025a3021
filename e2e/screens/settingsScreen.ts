import { tapElement } from '../support/elements';

export const settingsScreen = {
  async selectTheme(theme: 'system' | 'light' | 'dark'): Promise<void> {
    await tapElement(`settings.theme.${theme}`);
  },
};
