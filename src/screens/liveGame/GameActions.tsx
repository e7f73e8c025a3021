import type { LucideIcon } from 'lucide-react-native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Flag from 'lucide-react-native/icons/flag';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Game } from '../../domain/game/game';
import { canEndPeriod, getPeriodNoun, isOvertimeNext } from '../../domain/periods/periods';
import { useNavigation } from '../../navigation/NavigationContext';
import { readMissedSetEnd } from '../../state/queries/readMissedSetEnd';
import { requireLiveGame } from '../../state/stores';
import { useLiveGame, useStores } from '../../state/StoresContext';
import { Pressable, type PressableProps } from '../../ui/controls/Pressable';
import { FittedText } from '../../ui/text/FittedText';
import { Icon } from '../../ui/theme/Icon';
import { MIN_FONT_SIZE, MIN_TARGET_SIZE } from '../../ui/theme/tokens';
import { EndGameSheet, EndPeriodSheet } from './endSheets';
import { MissedSetEndSheet } from './MissedSetEndSheet';
import { UndoButton } from './UndoButton';

/** Each button's share of the row, in proportion to its longest label. */
const WIDTH_SHARES = { undo: 0.315, summary: 0.21, endPeriod: 0.255, endGame: 0.22 };
/** In a narrower row, the labels have the minimum size. */
const MIN_WIDTH_WITH_FULL_SIZE_LABELS = 330;

interface ActionButtonProps extends PressableProps {
  icon: LucideIcon;
  width: number;
  labelSize?: number;
}

function ActionButton({ icon, width, labelSize, ...props }: ActionButtonProps): ReactNode {
  return (
    <Pressable {...props} isRapid feedback="opacity" style={[styles.action, { width }]}>
      <Icon glyph={icon} size={20} />
      <FittedText text={props.label} variant="footnoteStrong" size={labelSize} width={width} />
    </Pressable>
  );
}

function getPeriodActionLabel(game: Game): string {
  return isOvertimeNext(game) ? 'Overtime' : `End ${getPeriodNoun(game)}`;
}

export function GameActions({ width }: { width: number }): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const isPeriodActionEnabled = useLiveGame(canEndPeriod);
  const periodActionLabel = useLiveGame(getPeriodActionLabel);
  const labelSize = width < MIN_WIDTH_WITH_FULL_SIZE_LABELS ? MIN_FONT_SIZE : undefined;
  const getGame = (): Game => requireLiveGame(stores.gameStore.getState());

  function openEndPeriodSheet(): void {
    const game = getGame();
    const missedEnd = readMissedSetEnd(stores, game);
    navigation.openSheet(
      missedEnd ? (
        <MissedSetEndSheet game={game} missedEnd={missedEnd} />
      ) : (
        <EndPeriodSheet game={game} />
      ),
    );
  }

  return (
    <View style={styles.row}>
      <UndoButton width={width * WIDTH_SHARES.undo} />
      <ActionButton
        icon={ChartNoAxesColumn}
        width={width * WIDTH_SHARES.summary}
        labelSize={labelSize}
        label="Summary"
        onPress={() => navigation.pushRoute({ name: 'summary', gameId: getGame().id })}
        testID="live.summary"
      />
      <ActionButton
        icon={SkipForward}
        width={width * WIDTH_SHARES.endPeriod}
        labelSize={labelSize}
        label={periodActionLabel}
        isDisabled={!isPeriodActionEnabled}
        onPress={openEndPeriodSheet}
        testID="live.endPeriod"
      />
      <ActionButton
        icon={Flag}
        width={width * WIDTH_SHARES.endGame}
        labelSize={labelSize}
        label="End Game"
        onPress={() => navigation.openSheet(<EndGameSheet game={getGame()} />)}
        testID="live.endGame"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: MIN_TARGET_SIZE, flexDirection: 'row' },
  action: { alignItems: 'center', justifyContent: 'flex-end', gap: 1, paddingBottom: 3 },
});
