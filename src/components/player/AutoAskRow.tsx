import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { isAutoAskTeam } from '../../domain/players/roster';
import { setAutoAsk } from '../../state/actions/teams/rosterActions';
import { useSettings, useStores } from '../../state/StoresContext';
import { SwitchRow } from '../../ui/controls/ListRow';

interface AutoAskRowProps {
  teamName: string;
  subtitle: string;
}

export function AutoAskRow({ teamName, subtitle }: AutoAskRowProps): ReactNode {
  const stores = useStores();
  return (
    <SwitchRow
      icon={User}
      title="Ask after every play"
      subtitle={subtitle}
      isOn={isAutoAskTeam(useSettings(), teamName)}
      onChange={(isOn) => setAutoAsk(stores, teamName, isOn)}
      testID="player.autoAsk"
    />
  );
}
