import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveTimes } from '../../components/game/LiveClock';
import { PossessionSplitBar } from '../../components/game/PossessionSplitBar';
import { formatDuration, formatPercentage } from '../../domain/formatting/format';
import type { BySide, Side } from '../../domain/game/sides';
import { calculatePossessionPct } from '../../domain/statistics/totals';
import { getDistinctName } from '../../domain/teams/names';
import type { TeamIdentity } from '../../domain/teams/team';
import { useLiveGame } from '../../state/StoresContext';
import { Text } from '../../ui/theme/Text';
import { FIXED_COLORS } from '../../ui/theme/tokens';
import { useLiveSides } from './useLiveSides';

interface TeamClockProps {
  side: Side;
  isOnLeft: boolean;
  teams: BySide<TeamIdentity>;
  time: string;
  share: string;
  size: number;
}

/** Memoized, because most ticks change only the clock of the team in possession. */
const TeamClock = memo(function TeamClock({
  side,
  isOnLeft,
  teams,
  time,
  share,
  size,
}: TeamClockProps): ReactNode {
  return (
    <View
      accessible
      role="timer"
      aria-label={`${getDistinctName(teams, side)} possession, ${time}, ${share}`}
      style={isOnLeft ? styles.leftClock : styles.rightClock}
    >
      <Text
        variant="clock"
        size={size}
        color={FIXED_COLORS.onHeader}
        maxFontSizeMultiplier={1}
        testID={`live.clock.${side}`}
      >
        {time}
      </Text>
      <Text
        variant="value"
        size={Math.round(size * 0.64)}
        color={FIXED_COLORS.onHeaderMuted}
        maxFontSizeMultiplier={1}
        testID={`live.possessionPct.${side}`}
      >
        {share}
      </Text>
    </View>
  );
});

export function PossessionClocks({ clockSize }: { clockSize: number }): ReactNode {
  const teams = useLiveGame((game) => game.teams);
  const sides = useLiveSides();
  const { possessionMs } = useLiveTimes();
  const possessionPct = calculatePossessionPct(possessionMs);

  function renderClock(side: Side): ReactNode {
    return (
      <TeamClock
        key={side}
        side={side}
        isOnLeft={side === sides[0]}
        teams={teams}
        time={formatDuration(possessionMs[side])}
        share={formatPercentage(possessionPct[side])}
        size={clockSize}
      />
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>{sides.map(renderClock)}</View>
      <PossessionSplitBar teams={teams} team1Pct={possessionPct[1]} sides={sides} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center' },
  leftClock: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  rightClock: { flex: 1, flexDirection: 'row-reverse', alignItems: 'baseline', gap: 6 },
});
