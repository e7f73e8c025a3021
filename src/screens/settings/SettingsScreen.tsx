import Info from 'lucide-react-native/icons/info';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactNode } from 'react';
import type { ThemePreference } from '../../domain/settings';
import { useNavigation } from '../../navigation/NavigationContext';
import { setHapticsEnabled, setTheme } from '../../state/actions/settingsActions';
import { useSettings, useStores } from '../../state/StoresContext';
import { Card, Divider } from '../../ui/layout/Card';
import { ActionRow, SwitchRow } from '../../ui/controls/ListRow';
import { PrivacyNote } from '../../ui/layout/PrivacyNote';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Section } from '../../ui/layout/Section';
import { SegmentedControl, type Option } from '../../ui/controls/SegmentedControl';
import { TabTitleBar } from '../../components/TitleBar';
import { GamesSection } from './GamesSection';

const APP_VERSION = '2.0';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'system', label: 'System', icon: Smartphone },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

export function SettingsScreen(): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const settings = useSettings();
  return (
    <Screen testID="settings">
      <TabTitleBar title="Settings" />
      <ScreenScrollView>
        <Section title="Theme">
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={(theme) => setTheme(stores, theme)}
            testIDPrefix="settings.theme"
          />
        </Section>
        <Section title="Live game">
          <Card>
            <SwitchRow
              icon={Vibrate}
              title="Haptic feedback"
              isOn={settings.isHapticsEnabled}
              onChange={(isOn) => setHapticsEnabled(stores, isOn)}
              testID="settings.haptics"
            />
            <Divider />
            <ActionRow
              icon={Info}
              title="How to track"
              onPress={() => navigation.pushRoute({ name: 'howToTrack' })}
              testID="settings.howToTrack"
            />
          </Card>
        </Section>
        <GamesSection />
        <PrivacyNote text={`No account, no ads, no network. Version ${APP_VERSION}`} />
      </ScreenScrollView>
    </Screen>
  );
}
