import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ButtonLayoutPicker } from '../../components/game/ButtonLayoutPicker';
import { formatScoreline } from '../../domain/formatting/formatScore';
import { useNavigation } from '../../navigation/NavigationContext';
import { changeGameSetup } from '../../state/actions/gameActions';
import { useLiveGame, useStores } from '../../state/StoresContext';
import { ActionRow } from '../../ui/controls/ListRow';
import { Divider } from '../../ui/layout/Card';
import { SheetHeading } from '../../ui/layout/SheetHeading';

export function GameMenuSheet(): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const game = useLiveGame((liveGame) => liveGame);
  return (
    <>
      <SheetHeading title={formatScoreline(game)} />
      <View>
        <ButtonLayoutPicker
          setup={game}
          onChange={(changes) => changeGameSetup(stores, game.id, changes)}
        />
        {game.buttonLayout === 'bothTeams' && <Divider />}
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
