import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClockSheet } from '../../components/game/clock/ClockSheet';
import { useLiveTimes } from '../../components/game/LiveClock';
import { HeaderBadge } from '../../components/HeaderBadge';
import { SingleTapZone } from '../../components/SingleTapZone';
import { formatCount, formatDuration, joinDetails } from '../../domain/formatting/format';
import { getLiveStatus } from '../../domain/game/gameStatus';
import { getPeriodName, hasCurrentPeriodStarted } from '../../domain/game/periods';
import { useNavigation } from '../../navigation/NavigationContext';
import { startLivePeriod } from '../../state/actions/periodActions';
import { useLiveGame, useStores } from '../../state/StoresContext';
import { Pressable } from '../../ui/controls/Pressable';
import { Icon } from '../../ui/theme/Icon';
import { FIXED_COLORS, MIN_TARGET_SIZE, RADIUS } from '../../ui/theme/tokens';

const BADGE_HEIGHT = 34;

function useOpenClockSheet(): () => void {
  const navigation = useNavigation();
  const props = useLiveGame((game) => ({ gameId: game.id, period: game.currentPeriod }));
  return () => navigation.openSheet(<ClockSheet {...props} />);
}

/** The second button opens the clock sheet, which is the way back from a period ended by mistake. */
function StartButtons(): ReactNode {
  const stores = useStores();
  const openClockSheet = useOpenClockSheet();
  const label = useLiveGame(
    (game) => `Start ${getPeriodName(game, game.currentPeriod).toLowerCase()}`,
  );
  const isBreak = useLiveGame((game) => game.currentPeriod > 1);
  return (
    <>
      <SingleTapZone>
        <Pressable
          label={label}
          onPress={() => startLivePeriod(stores)}
          style={styles.target}
          testID="live.status"
        >
          <HeaderBadge label={label} kind="start" style={styles.badge} />
        </Pressable>
      </SingleTapZone>
      {isBreak && (
        <Pressable
          label="Clock options"
          onPress={openClockSheet}
          style={styles.optionsTarget}
          testID="live.clockOptions"
        >
          <View style={styles.optionsCircle}>
            <Icon glyph={ChevronDown} size={17} color={FIXED_COLORS.onHeader} />
          </View>
        </Pressable>
      )}
    </>
  );
}

function ClockText({ label }: { label: string }): ReactNode {
  const { periodElapsedMs } = useLiveTimes();
  return joinDetails(label, periodElapsedMs === null ? null : formatDuration(periodElapsedMs));
}

/** Memoized, so that a clock tick re-renders only `ClockText`. */
const ClockButton = memo(function ClockButton({
  minuteCount,
}: {
  minuteCount: number | null;
}): ReactNode {
  const openClockSheet = useOpenClockSheet();
  const { label, kind } = useLiveGame(getLiveStatus);
  const spokenTime = minuteCount === null ? '' : `, ${formatCount(minuteCount, 'minute')} played`;
  return (
    <Pressable
      label={`${label}${spokenTime}, Clock options`}
      onPress={openClockSheet}
      style={styles.target}
      testID="live.status"
    >
      <HeaderBadge
        label={<ClockText label={label} />}
        kind={kind}
        trailingIcon={ChevronDown}
        style={styles.badge}
      />
    </Pressable>
  );
});

export function StatusBadge(): ReactNode {
  const hasStarted = useLiveGame(hasCurrentPeriodStarted);
  const { periodElapsedMs } = useLiveTimes();
  const minuteCount = periodElapsedMs === null ? null : millisecondsToMinutes(periodElapsedMs);
  return (
    <View style={styles.row}>
      {hasStarted ? <ClockButton minuteCount={minuteCount} /> : <StartButtons />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  target: { flexShrink: 1, height: MIN_TARGET_SIZE, justifyContent: 'center' },
  badge: { minHeight: BADGE_HEIGHT },
  optionsTarget: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  optionsCircle: {
    width: BADGE_HEIGHT,
    height: BADGE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.headerControl,
  },
});
