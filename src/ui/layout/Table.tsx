import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { FittedText } from '../text/FittedText';
import { estimateTextWidth } from '../text/textWidth';
import {
  MaxFontScaleContext,
  Text,
  TYPOGRAPHY,
  useFontScale,
  type TextVariant,
} from '../theme/Text';
import { createStylesHook } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { useCardContentWidth } from './Card';
import {
  getValueVariant,
  RowFrame,
  TITLE_VARIANT,
  TitleRow,
  ValueCells,
  type TableColumn,
  type TableRow,
} from './tableCells';
import { calculateTableLayout } from './tableLayout';

/** The largest scale at which a name of two lines fits its row. */
const MAX_FONT_SCALE = 1.25;
const NAME_VARIANT = 'labelSmall';

interface TableProps {
  columns: TableColumn[];
  rows: TableRow[];
  /** The width of the rows' `leading` elements. */
  leadingWidth?: number;
  /** Defaults to the width inside a card. */
  width?: number;
  testID?: string;
}

/**
 * Named rows of right-aligned figures, with a bold last column. When the columns do not fit, the
 * names and the last column stay in place, and the columns between them scroll sideways.
 */
export function Table({ columns, rows, leadingWidth = 0, width, testID }: TableProps): ReactNode {
  const styles = useStyles();
  const cardContentWidth = useCardContentWidth();
  const fontScale = Math.max(1, useFontScale(MAX_FONT_SCALE));

  function estimateMaxWidth(texts: string[], variant: TextVariant): number {
    const widths = texts.map((text) => estimateTextWidth(text, TYPOGRAPHY[variant]));
    return Math.ceil(Math.max(0, ...widths) * fontScale);
  }

  const names = rows.map((row) => row.name);
  const nameOffset = leadingWidth > 0 ? leadingWidth + SPACING.sm : 0;
  const getUnusedOffset = (row: TableRow): number => (row.leading ? 0 : nameOffset);
  const lastIndex = columns.length - 1;
  const { nameWidth, columnWidths, isScrolling } = calculateTableLayout({
    width: (width ?? cardContentWidth) - nameOffset,
    longestNameWidth: Math.max(
      0,
      ...rows.map((row) => estimateMaxWidth([row.name], NAME_VARIANT) - getUnusedOffset(row)),
    ),
    contentWidths: columns.map(({ title }, index) => {
      const values = rows.map((row) => String(row.values[index]));
      return Math.max(
        estimateMaxWidth([title], TITLE_VARIANT),
        estimateMaxWidth(values, getValueVariant(index === lastIndex)),
      );
    }),
  });
  const sizedColumns = columns.map((column, index) => ({
    ...column,
    index,
    width: columnWidths[index] ?? 0,
    isLast: index === lastIndex,
  }));
  const fixedColumns = isScrolling ? sizedColumns.slice(lastIndex) : sizedColumns;
  const scrollingColumns = sizedColumns.slice(0, lastIndex);

  return (
    <MaxFontScaleContext value={fontScale}>
      <View testID={testID}>
        <View>
          <TitleRow columns={fixedColumns} />
          {rows.map((row) => (
            <RowFrame key={row.key} row={row} columns={columns} testID={row.testID}>
              {row.leading && (
                <View style={[styles.leading, { width: nameOffset }]}>{row.leading}</View>
              )}
              <View style={styles.name}>
                <FittedText
                  text={row.name}
                  siblingTexts={names}
                  width={nameWidth + getUnusedOffset(row)}
                  maxLines={2}
                  variant={NAME_VARIANT}
                  isMuted={row.isMuted}
                  testID={row.nameTestID}
                />
              </View>
              <ValueCells row={row} columns={fixedColumns} />
            </RowFrame>
          ))}
          {isScrolling && (
            <View
              aria-hidden
              style={[
                styles.scrollArea,
                { left: nameOffset + nameWidth + SPACING.xs, right: columnWidths[lastIndex] },
              ]}
            >
              <ScrollView horizontal bounces={false} contentContainerStyle={styles.scrollContent}>
                <View>
                  <TitleRow columns={scrollingColumns} />
                  {rows.map((row) => (
                    <RowFrame key={row.key} row={row} columns={columns}>
                      <ValueCells row={row} columns={scrollingColumns} />
                    </RowFrame>
                  ))}
                </View>
              </ScrollView>
            </View>
          )}
        </View>
        {isScrolling && (
          <Text aria-hidden variant="footnote" isMuted align="center" style={styles.hint}>
            Swipe the figures to see more
          </Text>
        )}
      </View>
    </MaxFontScaleContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  leading: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  scrollArea: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  scrollContent: { paddingRight: SPACING.sm },
  hint: { paddingVertical: SPACING.xs },
}));
