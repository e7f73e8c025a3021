import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { LiveClock } from '../../components/game/LiveClock';
import { Screen } from '../../components/Screen';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import { useGameStore, useLiveGame } from '../../state/StoresContext';
import { MaxFontScaleContext } from '../../ui/theme/Text';
import { BottomBar } from './BottomBar';
import { LiveHeader } from './LiveHeader';
import { calculateLiveLayout, type LiveLayout } from './liveLayout';
import { StatPad } from './pad/StatPad';

const MAX_FONT_SCALE = 1.1;

function OnePane({ layout }: { layout: LiveLayout }): ReactNode {
  return (
    <>
      <LiveHeader layout={layout} />
      <View style={styles.padArea}>
        <StatPad layout={layout} />
      </View>
      <BottomBar layout={layout} />
    </>
  );
}

function TwoPanes({ layout }: { layout: LiveLayout }): ReactNode {
  const { padding, gap } = layout;
  return (
    <View
      style={[
        styles.panes,
        {
          gap,
          paddingTop: padding.top,
          paddingBottom: padding.bottom,
          paddingLeft: padding.left,
          paddingRight: padding.right,
        },
      ]}
    >
      <View style={[styles.leftPane, { gap }]}>
        <LiveHeader layout={layout} />
        <BottomBar layout={layout} />
      </View>
      <StatPad layout={layout} />
    </View>
  );
}

function LiveGame(): ReactNode {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const system = useLiveGame(getScoringSystem);
  const layout = useMemo(() => calculateLiveLayout(frame, insets, system), [frame, insets, system]);
  return (
    <Screen hasDarkHeader={!layout.hasTwoPanes} testID="live">
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <LiveClock>
          {layout.hasTwoPanes ? <TwoPanes layout={layout} /> : <OnePane layout={layout} />}
        </LiveClock>
      </MaxFontScaleContext>
    </Screen>
  );
}

export function LiveGameScreen(): ReactNode {
  const hasLiveGame = useGameStore((state) => state.liveGame !== null);
  return hasLiveGame && <LiveGame />;
}

const styles = StyleSheet.create({
  padArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  panes: { flex: 1, flexDirection: 'row' },
  leftPane: { flex: 1 },
});
