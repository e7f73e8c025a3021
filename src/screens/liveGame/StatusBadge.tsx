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
import {
  getPeriodName,
  getShortPeriodName,
  hasCurrentPeriodStarted,
} from '../../domain/periods/periods';
import { useNavigation } from '../../navigation/NavigationContext';
import { startLivePeriod } from '../../state/actions/live/periodActions';
import { useLiveGame, useStores } from '../../state/StoresContext';
import { Pressable } from '../../ui/controls/Pressable';
import { useMeasuredWidth } from '../../ui/layout/layout';
import { Icon } from '../../ui/theme/Icon';
import { useFontScale } from '../../ui/theme/Text';
import { FIXED_COLORS, MIN_TARGET_SIZE, RADIUS } from '../../ui/theme/tokens';

const BADGE_HEIGHT = 34;
/** In less width, at a font scale of 1, the badge is compact: it shows the period's short name. */
const MIN_FULL_WIDTH = 195;

function useOpenClockSheet(): () => void {
  const navigation = useNavigation();
  const props = useLiveGame((game) => ({ gameId: game.id, period: game.currentPeriod }));
  return () => navigation.openSheet(<ClockSheet {...props} />);
}

/** The second button opens the clock sheet, which is the way back from a period ended by mistake. */
function StartButtons({ isCompact }: { isCompact: boolean }): ReactNode {
  const stores = useStores();
  const openClockSheet = useOpenClockSheet();
  const { label, shortLabel, isBreak } = useLiveGame((game) => ({
    label: `Start ${getPeriodName(game, game.currentPeriod).toLowerCase()}`,
    shortLabel: `Start ${getShortPeriodName(game, game.currentPeriod)}`,
    isBreak: game.currentPeriod > 1,
  }));
  return (
    <>
      <SingleTapZone>
        <Pressable
          label={label}
          onPress={() => startLivePeriod(stores)}
          style={styles.target}
          testID="live.status"
        >
          <HeaderBadge label={isCompact ? shortLabel : label} kind="start" style={styles.badge} />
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

interface ClockButtonProps {
  minuteCount: number | null;
  isCompact: boolean;
}

/** Memoized, so that a clock tick re-renders only `ClockText`. */
const ClockButton = memo(function ClockButton({
  minuteCount,
  isCompact,
}: ClockButtonProps): ReactNode {
  const openClockSheet = useOpenClockSheet();
  const { label, kind } = useLiveGame((game) =>
    getLiveStatus(game, isCompact ? getShortPeriodName(game, game.currentPeriod) : undefined),
  );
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
        trailingIcon={isCompact ? undefined : ChevronDown}
        style={styles.badge}
      />
    </Pressable>
  );
});

export function StatusBadge(): ReactNode {
  const hasStarted = useLiveGame(hasCurrentPeriodStarted);
  const { periodElapsedMs } = useLiveTimes();
  const minuteCount = periodElapsedMs === null ? null : millisecondsToMinutes(periodElapsedMs);
  const [width = Infinity, handleLayout] = useMeasuredWidth();
  const isCompact = width < MIN_FULL_WIDTH * useFontScale();
  return (
    <View onLayout={handleLayout} style={styles.row}>
      {hasStarted ? (
        <ClockButton minuteCount={minuteCount} isCompact={isCompact} />
      ) : (
        <StartButtons isCompact={isCompact} />
      )}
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
