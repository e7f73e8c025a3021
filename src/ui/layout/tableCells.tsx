import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from '../controls/Pressable';
import { Text, type TextVariant } from '../theme/Text';
import { createStylesHook } from '../theme/theme';
import { MIN_TARGET_SIZE } from '../theme/tokens';

export const TITLE_VARIANT = 'footnote';

export interface TableColumn {
  title: string;
  /** What a screen reader says in place of an abbreviated `title`. */
  spokenTitle?: string;
}

export interface TableRow {
  key: string;
  name: string;
  /** Drawn before the name, such as a crest. */
  leading?: ReactNode;
  /** One for each column. */
  values: (string | number)[];
  /** What a screen reader says in place of `name`, before each column's title and value. */
  spokenName?: string;
  isMuted?: boolean;
  onPress?(): void;
  testID?: string;
  nameTestID?: string;
  /** One for each column. */
  valueTestIDs?: (string | undefined)[];
}

interface SizedColumn extends TableColumn {
  index: number;
  width: number;
  isLast: boolean;
}

export function getValueVariant(isLast: boolean): TextVariant {
  return isLast ? 'countSmall' : 'valueSmall';
}

export function TitleRow({ columns }: { columns: SizedColumn[] }): ReactNode {
  return (
    <View aria-hidden style={useStyles().titleRow}>
      {columns.map(({ index, title, width }) => (
        <Text key={index} variant={TITLE_VARIANT} isMuted align="right" style={{ width }}>
          {title}
        </Text>
      ))}
    </View>
  );
}

export function ValueCells({ row, columns }: { row: TableRow; columns: SizedColumn[] }): ReactNode {
  return columns.map(({ index, width, isLast }) => (
    <Text
      key={index}
      variant={getValueVariant(isLast)}
      isMuted={!isLast}
      align="right"
      style={{ width }}
      testID={row.valueTestIDs?.[index]}
    >
      {row.values[index]}
    </Text>
  ));
}

interface RowFrameProps {
  row: TableRow;
  /** Every column of the table, for the spoken label. */
  columns: TableColumn[];
  testID?: string;
}

export function RowFrame({
  row,
  columns,
  testID,
  children,
}: PropsWithChildren<RowFrameProps>): ReactNode {
  const styles = useStyles();
  const label = [
    row.spokenName ?? row.name,
    ...columns.map(
      ({ title, spokenTitle = title }, index) => `${spokenTitle} ${row.values[index]}`,
    ),
  ].join(', ');
  return row.onPress ? (
    <Pressable
      label={label}
      onPress={row.onPress}
      feedback="opacity"
      style={styles.row}
      testID={testID}
    >
      <View style={styles.rule} />
      {children}
    </Pressable>
  ) : (
    <View accessible aria-label={label} style={styles.row} testID={testID}>
      <View style={styles.rule} />
      {children}
    </View>
  );
}

// The heights are fixed, so that scrolling columns stay level with their rows.
const useStyles = createStylesHook((colors) => ({
  titleRow: { height: 24, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  row: { height: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  rule: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
}));
