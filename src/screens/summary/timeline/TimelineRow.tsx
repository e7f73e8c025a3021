import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICONS } from '../../../components/game/icons';
import { useClockTick } from '../../../components/game/useClockTick';
import { formatDuration } from '../../../domain/formatting/format';
import { formatScore } from '../../../domain/formatting/formatScore';
import type { Game } from '../../../domain/game/game';
import { closeSegment, getDurationMs } from '../../../domain/game/possession';
import {
  formatEntryTime,
  type EventEntry,
  type SegmentEntry,
  type TimelineEntry,
} from '../../../domain/game/timeline';
import { getEventDefinition } from '../../../domain/sports/eventDefinitions';
import { getScoringSystem } from '../../../domain/sports/scoringSystems';
import { getDistinctName } from '../../../domain/teams/names';
import { useNavigation } from '../../../navigation/NavigationContext';
import { readGameTimestamp } from '../../../state/clock';
import { useStores } from '../../../state/StoresContext';
import { Pressable } from '../../../ui/controls/Pressable';
import { Dot } from '../../../ui/layout/Dot';
import { useContentLayout, useHasLargeText } from '../../../ui/layout/layout';
import { Icon } from '../../../ui/theme/Icon';
import { Text } from '../../../ui/theme/Text';
import { useColors, useTeamPalette, useTintOnSurface } from '../../../ui/theme/theme';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';
import { EventSheet } from './EventSheet';
import { SegmentSheet } from './SegmentSheet';

interface EntryProps<Entry> {
  game: Game;
  entry: Entry;
}

interface EntryRowProps extends EntryProps<TimelineEntry> {
  icon: LucideIcon;
  title: string;
  /** The score after a goal, or the length of a possession. */
  value: string | null;
  isHighlighted: boolean;
  /** The sheet that corrects the entry. Null for the open segment, which cannot be corrected. */
  sheet: ReactNode;
}

function EntryRow({
  game,
  entry,
  icon,
  title,
  value,
  isHighlighted,
  sheet,
}: EntryRowProps): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const { name, color } = game.teams[entry.side];
  const palette = useTeamPalette(color);
  const tint = useTintOnSurface(color);
  const { isNarrow } = useContentLayout();
  const hasLargeText = useHasLargeText();
  const isAccessoryShown = !hasLargeText && !isNarrow;
  const time = formatEntryTime(entry);
  const label = [title, getDistinctName(game.teams, entry.side), time, value]
    .filter(Boolean)
    .join(', ');

  const valueText = value !== null && (
    <Text variant="count" size={23}>
      {value}
    </Text>
  );
  const content = (
    <>
      <Text
        variant={entry.elapsedMs === null ? 'caption' : 'value'}
        size={entry.elapsedMs === null ? 12 : 19}
        isMuted
        maxFontSizeMultiplier={1}
        style={styles.time}
      >
        {time}
      </Text>
      <View style={[styles.icon, { backgroundColor: isHighlighted ? palette.fill : tint }]}>
        <Icon glyph={icon} size={20} color={isHighlighted ? palette.onFill : palette.text} />
      </View>
      <View style={styles.text}>
        <Text variant="label" maxFontSizeMultiplier={isNarrow ? 1.6 : undefined}>
          {title}
        </Text>
        <Text variant="captionStrong" color={palette.text} numberOfLines={1}>
          {name}
        </Text>
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      {isAccessoryShown && (
        <View style={styles.accessory}>
          {sheet ? (
            <Icon glyph={Ellipsis} size={18} color={colors.textMuted} />
          ) : (
            <Dot color={colors.success} />
          )}
        </View>
      )}
    </>
  );

  if (!sheet) {
    return (
      <View accessible role="group" aria-label={`${label}, still running`} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      label={label}
      onPress={() => navigation.openSheet(sheet)}
      feedback="opacity"
      style={styles.row}
      testID="timeline.row"
    >
      {content}
    </Pressable>
  );
}

function EventRow(props: EntryProps<EventEntry>): ReactNode {
  const { type, score } = props.entry;
  const { icon, label, role } = getEventDefinition(getScoringSystem(props.game), type);
  const isGoal = role === 'score';
  return (
    <EntryRow
      {...props}
      icon={ICONS[icon]}
      title={label}
      value={isGoal ? formatScore(score) : null}
      isHighlighted={isGoal}
      sheet={<EventSheet {...props} />}
    />
  );
}

function SegmentRow(props: EntryProps<SegmentEntry>): ReactNode {
  const { game, entry } = props;
  const isOpen = entry.endedAt === null;
  const durationMs = getDurationMs(closeSegment(entry, readGameTimestamp(useStores(), game)));
  useClockTick(isOpen ? durationMs : null);
  return (
    <EntryRow
      {...props}
      icon={Timer}
      title="Possession"
      value={formatDuration(durationMs)}
      isHighlighted={isOpen}
      sheet={isOpen ? null : <SegmentSheet {...props} recordedMs={durationMs} />}
    />
  );
}

export const TimelineRow = memo(function TimelineRow({
  game,
  entry,
}: EntryProps<TimelineEntry>): ReactNode {
  return entry.kind === 'event' ? (
    <EventRow game={game} entry={entry} />
  ) : (
    <SegmentRow game={game} entry={entry} />
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  time: { width: 52, marginRight: -SPACING.xs },
  icon: { padding: 9, borderRadius: RADIUS.pill },
  text: { flex: 1, paddingLeft: SPACING.xs },
  accessory: { width: 20, alignItems: 'center' },
});
