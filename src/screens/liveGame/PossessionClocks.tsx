import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveTimes } from '../../components/game/LiveClock';
import { PossessionSplitBar } from '../../components/game/PossessionSplitBar';
import { formatDuration, formatPercentage } from '../../domain/formatting/format';
import type { Side } from '../../domain/game/sides';
import { calculatePossessionPct } from '../../domain/statistics/totals';
import { getDistinctName } from '../../domain/teams/names';
import { useLiveGame } from '../../state/StoresContext';
import { Icon } from '../../ui/theme/Icon';
import { Text } from '../../ui/theme/Text';
import { FIXED_COLORS, SPACING } from '../../ui/theme/tokens';

interface TeamClockProps {
  side: Side;
  name: string;
  time: string;
  share: string;
  size: number;
}

/** Memoized, because most ticks change only the clock of the team in possession. */
const TeamClock = memo(function TeamClock({
  side,
  name,
  time,
  share,
  size,
}: TeamClockProps): ReactNode {
  return (
    <View
      accessible
      role="timer"
      aria-label={`${name} possession, ${time}, ${share}`}
      style={side === 1 ? styles.leftClock : styles.rightClock}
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
        size={Math.round(size * 0.68)}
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
  const { possessionMs } = useLiveTimes();
  const possessionPct = calculatePossessionPct(possessionMs);

  function renderClock(side: Side): ReactNode {
    return (
      <TeamClock
        side={side}
        name={getDistinctName(teams, side)}
        time={formatDuration(possessionMs[side])}
        share={formatPercentage(possessionPct[side])}
        size={clockSize}
      />
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {renderClock(1)}
        <Icon
          glyph={Timer}
          size={Math.round(clockSize * 0.52)}
          color={FIXED_COLORS.onHeaderMuted}
        />
        {renderClock(2)}
      </View>
      <PossessionSplitBar teams={teams} team1Pct={possessionPct[1]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center' },
  leftClock: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  rightClock: { flex: 1, flexDirection: 'row-reverse', alignItems: 'baseline', gap: SPACING.sm },
});
