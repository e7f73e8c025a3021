import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../domain/formatting/format';
import { formatDateTime } from '../../domain/formatting/formatDate';
import { formatScoreline } from '../../domain/formatting/formatScore';
import type { Game } from '../../domain/game/game';
import { getProgressLabel } from '../../domain/game/gameStatus';
import type { GameConflict } from '../../state/actions/restorePlan';
import { useDateStyle } from '../../state/StoresContext';
import { ActionRow, SwitchRow } from '../../ui/controls/ListRow';
import { Divider } from '../../ui/layout/Card';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';
import { formatConflictCount } from './backupMessages';

const INITIAL_ROW_COUNT = 3;
const ADDED_ROW_COUNT = 20;

interface ConflictListProps {
  conflicts: GameConflict[];
  /** False when the sheet's own title gives the count. */
  hasTitle: boolean;
  replacedIds: string[];
  onChange(replacedIds: string[]): void;
}

function describeGame(game: Game): string {
  return joinDetails(formatScoreline(game), getProgressLabel(game));
}

function describeConflict({ storedGame, backupGame }: GameConflict): string {
  const storedText = storedGame ? describeGame(storedGame) : 'damaged';
  const backupText = describeGame(backupGame);
  const lines = `Phone: ${storedText}\nBackup: ${backupText}`;
  return storedText === backupText ? `${lines}\nSame score, but other details differ` : lines;
}

/** The games that differ between the phone and a backup, each with a switch that replaces it. */
export function ConflictList({
  conflicts,
  hasTitle,
  replacedIds,
  onChange,
}: ConflictListProps): ReactNode {
  const dateStyle = useDateStyle();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = conflicts.length - rowCount;

  function handleToggle(gameId: string, isOn: boolean): void {
    const otherIds = replacedIds.filter((id) => id !== gameId);
    onChange(isOn ? [...otherIds, gameId] : otherIds);
  }

  return (
    <View>
      {hasTitle && (
        <Text role="heading" variant="heading">
          {formatConflictCount(conflicts.length)}
        </Text>
      )}
      <Text variant="bodySmall" isMuted style={styles.note}>
        The phone’s copy stays unless you replace it with the backup’s. That can’t be undone.
      </Text>
      {conflicts.length > 1 && (
        <SwitchRow
          title={`Replace all ${conflicts.length}`}
          isOn={replacedIds.length === conflicts.length}
          onChange={(isOn) =>
            onChange(isOn ? conflicts.map(({ backupGame }) => backupGame.id) : [])
          }
          testID="restore.replaceAll"
        />
      )}
      {conflicts.slice(0, rowCount).map((conflict) => {
        const { id, playedAt } = conflict.storedGame ?? conflict.backupGame;
        return (
          <Fragment key={id}>
            <Divider />
            <SwitchRow
              title={`Replace ${formatDateTime(playedAt, dateStyle)}`}
              subtitle={describeConflict(conflict)}
              isOn={replacedIds.includes(id)}
              onChange={(isOn) => handleToggle(id, isOn)}
              testID="restore.replace"
            />
          </Fragment>
        );
      })}
      {hiddenCount > 0 && (
        <>
          <Divider />
          <ActionRow
            title={`Show ${Math.min(hiddenCount, ADDED_ROW_COUNT)} more`}
            onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
            testID="restore.showMore"
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
