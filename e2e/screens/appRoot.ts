import { tapToNavigate, waitUntilMounted } from '../support/elements';

export const appRoot = {
  async openTab(tab: 'history' | 'teams' | 'settings'): Promise<void> {
    await tapToNavigate(`tab.${tab}`);
  },

  async expectTheme(expectedTheme: 'light' | 'dark'): Promise<void> {
    await waitUntilMounted(`app.theme.${expectedTheme}`);
  },
};
