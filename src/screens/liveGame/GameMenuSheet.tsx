import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AutomaticPossessionRow } from '../../components/setup/AutomaticPossessionRow';
import { CountersRow } from '../../components/setup/CountersRow';
import { LayoutPicker } from '../../components/setup/LayoutPicker';
import type { SetupChanges } from '../../domain/setup/setupChanges';
import { supportsAutomaticPossession } from '../../domain/setup/setupOptions';
import { useNavigation } from '../../navigation/NavigationContext';
import { changeLiveSetup } from '../../state/actions/live/liveActions';
import { saveSettings } from '../../state/actions/settingsActions';
import { useLiveGame, useSettings, useStores } from '../../state/StoresContext';
import { ActionRow, SwitchRow } from '../../ui/controls/ListRow';
import { Divider } from '../../ui/layout/Card';
import { SheetHeading } from '../../ui/layout/SheetHeading';
import { RostersRow } from './RostersRow';

/** It has the same rows whichever layout is chosen, so that no control moves under the finger. */
export function GameMenuSheet(): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const game = useLiveGame((liveGame) => liveGame);
  const { mirroredGameId } = useSettings();
  const handleChange = (changes: SetupChanges): boolean => changeLiveSetup(stores, changes);
  return (
    <>
      <SheetHeading title="Game menu" />
      <View>
        <LayoutPicker setup={game} onChange={handleChange} isOnSurface />
        <CountersRow setup={game} onChange={handleChange} testID="menu.counters" />
        <Divider />
        <SwitchRow
          icon={ArrowLeftRight}
          title="Swap sides"
          subtitle="Mirror this screen"
          isOn={mirroredGameId === game.id}
          onChange={(isOn) => saveSettings(stores, { mirroredGameId: isOn ? game.id : null })}
          testID="menu.swapSides"
        />
        <Divider />
        {supportsAutomaticPossession(game) && (
          <>
            <AutomaticPossessionRow setup={game} onChange={handleChange} />
            <Divider />
          </>
        )}
        <RostersRow game={game} />
        <Divider />
        <ActionRow
          icon={Pencil}
          title="Edit Game"
          subtitle="Names, colours and counts"
          onPress={() => navigation.pushRoute({ name: 'editGame', gameId: game.id })}
          testID="menu.editGame"
        />
        <Divider />
        <ActionRow
          icon={Info}
          title="How to track"
          onPress={() => navigation.pushRoute({ name: 'howToTrack' })}
          testID="menu.howToTrack"
        />
      </View>
    </>
  );
}
