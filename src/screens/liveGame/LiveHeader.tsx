import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '../../components/BackButton';
import { Scoreboard } from '../../components/game/Scoreboard';
import { HeaderGradient } from '../../components/HeaderGradient';
import { TopBar } from '../../components/TopBar';
import { useNavigation } from '../../navigation/NavigationContext';
import { useLiveGame } from '../../state/StoresContext';
import { IconButton } from '../../ui/controls/IconButton';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import { GameMenuSheet } from './GameMenuSheet';
import type { LiveLayout } from './liveLayout';
import { PossessionClocks } from './PossessionClocks';
import { StatusBadge } from './StatusBadge';

function LiveScoreboard({ layout }: { layout: LiveLayout }): ReactNode {
  const game = useLiveGame((liveGame) => liveGame);
  return (
    <Scoreboard
      game={game}
      scoreSize={layout.scoreSize}
      nameSize={layout.nameSize}
      testIDPrefix="live"
    />
  );
}

export function LiveHeader({ layout }: { layout: LiveLayout }): ReactNode {
  const navigation = useNavigation();
  const teams = useLiveGame((game) => game.teams);
  const { hasTwoPanes, padding, margin, headerHeight } = layout;
  const frameStyle = hasTwoPanes
    ? styles.pane
    : [styles.banner, { height: padding.top + headerHeight, paddingTop: padding.top }];

  return (
    <View
      style={[
        styles.header,
        frameStyle,
        { paddingHorizontal: margin + SPACING.sm, paddingBottom: margin + SPACING.xs },
      ]}
    >
      <HeaderGradient leftColor={teams[1].color} rightColor={teams[2].color} />
      <TopBar
        left={<BackButton testID="live.back" />}
        right={
          <IconButton
            icon={Ellipsis}
            label="Game menu"
            onPress={() => navigation.openSheet(<GameMenuSheet />)}
            testID="live.menu"
          />
        }
        style={styles.topBar}
      >
        <StatusBadge />
      </TopBar>
      <LiveScoreboard layout={layout} />
      <PossessionClocks clockSize={layout.clockSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', overflow: 'hidden' },
  banner: { borderBottomLeftRadius: RADIUS.xl, borderBottomRightRadius: RADIUS.xl },
  pane: { flex: 1, paddingTop: SPACING.sm, borderRadius: RADIUS.lg },
  topBar: { marginHorizontal: -SPACING.sm },
});
