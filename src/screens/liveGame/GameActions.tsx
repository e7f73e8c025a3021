import type { LucideIcon } from 'lucide-react-native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Flag from 'lucide-react-native/icons/flag';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Game } from '../../domain/game/game';
import { canEndPeriod, getPeriodNoun, isOvertimeNext } from '../../domain/game/periods';
import { useNavigation } from '../../navigation/NavigationContext';
import { undoLastEvent } from '../../state/actions/undoActions';
import { requireLiveGame } from '../../state/stores';
import { useLiveGame, useStores } from '../../state/StoresContext';
import { Pressable, type PressableProps } from '../../ui/controls/Pressable';
import { Icon } from '../../ui/theme/Icon';
import { Text } from '../../ui/theme/Text';
import { MIN_TARGET_SIZE } from '../../ui/theme/tokens';
import { EndGameSheet, EndPeriodSheet } from './endSheets';

function ActionButton({ icon, ...props }: PressableProps & { icon: LucideIcon }): ReactNode {
  return (
    <Pressable {...props} isRapid feedback="opacity" style={styles.action}>
      <Icon glyph={icon} size={20} />
      <Text variant="captionStrong" size={12} numberOfLines={1}>
        {props.label}
      </Text>
    </Pressable>
  );
}

function getPeriodActionLabel(game: Game): string {
  return isOvertimeNext(game) ? 'Overtime' : `End ${getPeriodNoun(game)}`;
}

export function GameActions(): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const { canUndo, isPeriodActionEnabled, periodActionLabel } = useLiveGame((game) => ({
    canUndo: game.latestEvent !== null,
    isPeriodActionEnabled: canEndPeriod(game),
    periodActionLabel: getPeriodActionLabel(game),
  }));
  const getGame = (): Game => requireLiveGame(stores.gameStore.getState());

  return (
    <View style={styles.row}>
      <ActionButton
        icon={Undo2}
        label="Undo"
        isDisabled={!canUndo}
        onPress={() => undoLastEvent(stores)}
        testID="live.undo"
      />
      <ActionButton
        icon={ChartNoAxesColumn}
        label="Summary"
        onPress={() => navigation.pushRoute({ name: 'summary', gameId: getGame().id })}
        testID="live.summary"
      />
      <ActionButton
        icon={SkipForward}
        label={periodActionLabel}
        isDisabled={!isPeriodActionEnabled}
        onPress={() => navigation.openSheet(<EndPeriodSheet game={getGame()} />)}
        testID="live.endPeriod"
      />
      <ActionButton
        icon={Flag}
        label="End Game"
        onPress={() => navigation.openSheet(<EndGameSheet game={getGame()} />)}
        testID="live.endGame"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: MIN_TARGET_SIZE, flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 1, paddingBottom: 3 },
});
