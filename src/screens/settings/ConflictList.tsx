import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameConflict } from '../../state/actions/files/restorePlan';
import { ActionRow, SwitchRow } from '../../ui/controls/ListRow';
import { Divider } from '../../ui/layout/Card';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';
import { formatConflictCount } from './backupMessages';
import { ConflictRow } from './ConflictRow';

const INITIAL_ROW_COUNT = 2;
const ADDED_ROW_COUNT = 20;

interface ConflictListProps {
  conflicts: GameConflict[];
  /** False when the sheet's own title gives the count. */
  hasTitle: boolean;
  replacedIds: string[];
  onChange(replacedIds: string[]): void;
}

/** The games that differ between the phone and a backup. */
export function ConflictList({
  conflicts,
  hasTitle,
  replacedIds,
  onChange,
}: ConflictListProps): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = conflicts.length - rowCount;

  function handleChoice(gameId: string, isReplaced: boolean): void {
    const otherIds = replacedIds.filter((id) => id !== gameId);
    onChange(isReplaced ? [...otherIds, gameId] : otherIds);
  }

  return (
    <View>
      {hasTitle && (
        <Text role="heading" variant="heading">
          {formatConflictCount(conflicts.length)}
        </Text>
      )}
      <Text isMuted style={styles.note}>
        Choose which copy to keep. Replacing this phone’s copy can’t be undone.
      </Text>
      {conflicts.length > 1 && (
        <SwitchRow
          title={`Use the backup for all ${conflicts.length}`}
          isOn={replacedIds.length === conflicts.length}
          onChange={(isOn) =>
            onChange(isOn ? conflicts.map(({ backupGame }) => backupGame.id) : [])
          }
          testID="restore.replaceAll"
        />
      )}
      {conflicts.slice(0, rowCount).map((conflict) => {
        const { id } = conflict.backupGame;
        return (
          <Fragment key={id}>
            <Divider />
            <ConflictRow
              conflict={conflict}
              isReplaced={replacedIds.includes(id)}
              onChange={(isReplaced) => handleChoice(id, isReplaced)}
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
  note: { marginBottom: SPACING.md, lineHeight: 21 },
});
