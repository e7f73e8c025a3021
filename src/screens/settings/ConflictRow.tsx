import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount, joinDetails, NO_VALUE } from '../../domain/formatting/format';
import { formatDateTime, type DateStyle } from '../../domain/formatting/formatDate';
import { formatGameScore } from '../../domain/formatting/formatScore';
import { getEventCounts } from '../../domain/game/eventCounts';
import type { Game } from '../../domain/game/game';
import { getProgressLabel } from '../../domain/game/gameStatus';
import { SIDES } from '../../domain/game/sides';
import { getDistinctName } from '../../domain/teams/names';
import type { GameConflict } from '../../state/actions/restorePlan';
import { useDateStyle } from '../../state/StoresContext';
import { ControlGroup } from '../../ui/controls/ControlGroup';
import { Pressable } from '../../ui/controls/Pressable';
import { FittedText } from '../../ui/text/FittedText';
import { Icon } from '../../ui/theme/Icon';
import { Text } from '../../ui/theme/Text';
import { createStylesHook } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

const MARK_SIZE = 16;

function formatFixture({ teams }: Game): string {
  return SIDES.map((side) => getDistinctName(teams, side)).join(' vs ');
}

function formatDetails(game: Game, dateStyle: DateStyle): string {
  return joinDetails(formatDateTime(game.playedAt, dateStyle), game.competition);
}

/** The number of plays tells two copies with the same score apart. */
function formatStatus(game: Game): string {
  const eventCount = Object.values(getEventCounts(game))
    .flatMap((counts) => Object.values(counts))
    .reduce((sum, count) => sum + count, 0);
  return joinDetails(
    getProgressLabel(game),
    eventCount > 0 ? formatCount(eventCount, 'play') : null,
  );
}

interface CopyOptionProps {
  title: string;
  /** Null for a damaged copy. */
  game: Game | null;
  isSelected: boolean;
  onPress(): void;
  testID: string;
}

function CopyOption({ title, game, ...props }: CopyOptionProps): ReactNode {
  const styles = useStyles();
  const score = game && formatGameScore(game);
  const status = game ? formatStatus(game) : 'Damaged';
  return (
    <Pressable
      {...props}
      role="radio"
      label={joinDetails(title, score, status)}
      style={[styles.option, props.isSelected && styles.selectedOption]}
    >
      <View style={styles.optionHeading}>
        <Text variant="captionStrong" style={styles.optionTitle}>
          {title}
        </Text>
        <View style={styles.mark}>
          {props.isSelected && <Icon glyph={Check} size={MARK_SIZE} />}
        </View>
      </View>
      <FittedText variant="countSmall" text={score ?? NO_VALUE} maxLines={game?.shootout ? 2 : 1} />
      <Text variant="footnote" isMuted>
        {status}
      </Text>
    </Pressable>
  );
}

interface ConflictRowProps {
  conflict: GameConflict;
  isReplaced: boolean;
  onChange(isReplaced: boolean): void;
}

/** A game that differs, with the phone's copy and the backup's to choose from. */
export function ConflictRow({
  conflict: { storedGame, backupGame },
  isReplaced,
  onChange,
}: ConflictRowProps): ReactNode {
  const styles = useStyles();
  const dateStyle = useDateStyle();
  const fixture = formatFixture(storedGame ?? backupGame);
  const details = formatDetails(storedGame ?? backupGame, dateStyle);
  const differences = [formatFixture(backupGame), formatDetails(backupGame, dateStyle)].filter(
    (text) => text !== fixture && text !== details,
  );
  return (
    <View style={styles.row}>
      <FittedText variant="label" text={fixture} maxLines={3} />
      <Text variant="caption" isMuted>
        {details}
      </Text>
      {differences.length > 0 && (
        <Text variant="caption" isMuted>
          {`In the backup: ${joinDetails(...differences)}`}
        </Text>
      )}
      <ControlGroup role="radiogroup" label={fixture} style={styles.options}>
        <CopyOption
          title="This phone"
          game={storedGame}
          isSelected={!isReplaced}
          onPress={() => onChange(false)}
          testID="restore.keep"
        />
        <CopyOption
          title="Backup"
          game={backupGame}
          isSelected={isReplaced}
          onPress={() => onChange(true)}
          testID="restore.replace"
        />
      </ControlGroup>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingVertical: SPACING.md },
  options: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm },
  option: {
    flex: 1,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceMuted,
  },
  selectedOption: { borderColor: colors.primary },
  optionHeading: { flexDirection: 'row', alignItems: 'center' },
  optionTitle: { flex: 1 },
  mark: { width: MARK_SIZE, height: MARK_SIZE },
}));
