import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount, joinDetails, NO_VALUE } from '../../domain/formatting/format';
import { formatDateTime, type DateStyle } from '../../domain/formatting/formatDate';
import { formatFixture, formatGameScore } from '../../domain/formatting/formatScore';
import { getEventCounts } from '../../domain/game/eventCounts';
import type { Game } from '../../domain/game/game';
import { getProgressLabel } from '../../domain/game/gameStatus';
import type { GameConflict } from '../../state/actions/files/restorePlan';
import { useDateStyle } from '../../state/StoresContext';
import { ControlGroup } from '../../ui/controls/ControlGroup';
import { Pressable } from '../../ui/controls/Pressable';
import { FittedText } from '../../ui/text/FittedText';
import { Icon } from '../../ui/theme/Icon';
import { Text } from '../../ui/theme/Text';
import { createStylesHook } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

const MARK_SIZE = 16;

function formatDetails(game: Game, dateStyle: DateStyle): string {
  return joinDetails(formatDateTime(game.playedAt, dateStyle), game.sport, game.competition);
}

/** Returns the score, the status and the number of events, which tells equal scores apart. */
function listCopyLines(game: Game | null): [score: string, ...details: string[]] {
  if (!game) {
    return [NO_VALUE, 'Damaged'];
  }
  const eventCount = Object.values(getEventCounts(game))
    .flatMap((counts) => Object.values(counts))
    .reduce((sum, count) => sum + count, 0);
  const contents = game.enteredResult ? 'Result only' : formatCount(eventCount, 'play');
  return [formatGameScore(game), getProgressLabel(game), contents];
}

/** Describes a difference that the two options do not show. */
function describeDifference(
  { storedGame, backupGame }: GameConflict,
  dateStyle: DateStyle,
): string | null {
  if (!storedGame) {
    return null;
  }
  const listHeadings = (game: Game): string[] => [
    formatFixture(game),
    formatDetails(game, dateStyle),
  ];
  const storedHeadings = listHeadings(storedGame);
  const changedHeadings = listHeadings(backupGame).filter((text) => !storedHeadings.includes(text));
  if (changedHeadings.length > 0) {
    return `In the backup: ${joinDetails(...changedHeadings)}`;
  }
  return listCopyLines(storedGame).join() === listCopyLines(backupGame).join()
    ? 'Only details differ, such as players or times.'
    : null;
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
  const [score, ...details] = listCopyLines(game);
  return (
    <Pressable
      {...props}
      role="radio"
      label={joinDetails(title, score, ...details)}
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
      <FittedText variant="countSmall" text={score} maxLines={game?.shootout ? 2 : 1} />
      <Text variant="footnote" isMuted>
        {details.join('\n')}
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
export function ConflictRow({ conflict, isReplaced, onChange }: ConflictRowProps): ReactNode {
  const styles = useStyles();
  const dateStyle = useDateStyle();
  const game = conflict.storedGame ?? conflict.backupGame;
  const fixture = formatFixture(game);
  const difference = describeDifference(conflict, dateStyle);
  return (
    <View style={styles.row}>
      <FittedText variant="label" text={fixture} maxLines={3} />
      <Text variant="caption" isMuted>
        {formatDetails(game, dateStyle)}
      </Text>
      {difference !== null && (
        <Text variant="caption" isMuted>
          {difference}
        </Text>
      )}
      <ControlGroup role="radiogroup" label={fixture} style={styles.options}>
        <CopyOption
          title="This phone"
          game={conflict.storedGame}
          isSelected={!isReplaced}
          onPress={() => onChange(false)}
          testID="restore.keep"
        />
        <CopyOption
          title="Backup"
          game={conflict.backupGame}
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
