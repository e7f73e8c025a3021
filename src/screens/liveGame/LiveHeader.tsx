import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '../../components/BackButton';
import { ScoreRow } from '../../components/game/Scoreboard';
import { HeaderGradient } from '../../components/HeaderGradient';
import { TopBar } from '../../components/TopBar';
import { formatNamedScore, getLiveScoreParts } from '../../domain/formatting/formatScore';
import type { Side } from '../../domain/game/sides';
import { getScoringSystem, isPlayedInSets } from '../../domain/sports/scoringSystems';
import { useNavigation } from '../../navigation/NavigationContext';
import { useLiveGame } from '../../state/StoresContext';
import { IconButton } from '../../ui/controls/IconButton';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import { GameMenuSheet } from './GameMenuSheet';
import type { LiveLayout } from './liveLayout';
import { PossessionClocks } from './PossessionClocks';
import { SetScores } from './SetScores';
import { StatusBadge } from './StatusBadge';
import { useLiveSides } from './useLiveSides';

/** Re-renders only when a score changes. In a game of sets, it shows the current set's points. */
function LiveScoreboard({ layout, leftSide }: { layout: LiveLayout; leftSide: Side }): ReactNode {
  const teams = useLiveGame((game) => game.teams);
  const { isHighScoring } = useLiveGame(getScoringSystem);
  const [total1, breakdown1, total2, breakdown2] = useLiveGame((game) => {
    const parts = getLiveScoreParts(game);
    return [parts[1].total, parts[1].breakdown, parts[2].total, parts[2].breakdown] as const;
  });
  const parts = {
    1: { total: total1, breakdown: breakdown1 },
    2: { total: total2, breakdown: breakdown2 },
  };
  return (
    <ScoreRow
      teams={teams}
      parts={parts}
      label={formatNamedScore(teams, parts)}
      leftSide={leftSide}
      // A pulse marks a rare moment. Where most taps score, the header would never be still.
      hasPulse={!isHighScoring}
      scoreSize={layout.scoreSize}
      nameSize={layout.nameSize}
      testIDPrefix="live"
    />
  );
}

export function LiveHeader({ layout }: { layout: LiveLayout }): ReactNode {
  const navigation = useNavigation();
  const teams = useLiveGame((game) => game.teams);
  const hasSets = useLiveGame(isPlayedInSets);
  const [leftSide, rightSide] = useLiveSides();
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
      <HeaderGradient leftColor={teams[leftSide].color} rightColor={teams[rightSide].color} />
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
      <LiveScoreboard layout={layout} leftSide={leftSide} />
      {hasSets && <SetScores size={layout.clockSize} />}
      {layout.hasPossession && <PossessionClocks clockSize={layout.clockSize} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', overflow: 'hidden' },
  banner: { borderBottomLeftRadius: RADIUS.xl, borderBottomRightRadius: RADIUS.xl },
  pane: { flex: 1, paddingTop: SPACING.sm, borderRadius: RADIUS.lg },
  topBar: { marginHorizontal: -SPACING.sm },
});
