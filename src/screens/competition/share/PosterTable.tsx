import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { POSTER_PANEL_CONTENT_WIDTH } from '../../../components/share/Poster';
import { Crest } from '../../../components/team/Crest';
import type { TeamIdentity } from '../../../domain/teams/team';
import { getValueVariant } from '../../../ui/layout/tableCells';
import { FittedText } from '../../../ui/text/FittedText';
import { estimateTextWidth } from '../../../ui/text/textWidth';
import { Text, TYPOGRAPHY } from '../../../ui/theme/Text';
import { SCHEME_COLORS, SPACING } from '../../../ui/theme/tokens';

const TITLE_HEIGHT = 22;
const MIN_ROW_HEIGHT = 19;
const MAX_ROW_HEIGHT = 60;
const MAX_NAME_SIZE = 19;
const COLUMN_GAP = 14;
const POSITION_WIDTH = 24;

interface PosterRow {
  key: string;
  position: number;
  identity: TeamIdentity;
  name: string;
  /** Drawn after the name, such as a scorer's team. */
  detail?: string;
  values: string[];
}

interface PosterTableProps {
  titles: string[];
  rows: PosterRow[];
  height: number;
}

/** A table whose rows shrink to fit `height`. Rows that still do not fit are counted instead. */
export function PosterTable({ titles, rows: allRows, height }: PosterTableProps): ReactNode {
  const maxRowCount = Math.floor((height - TITLE_HEIGHT) / MIN_ROW_HEIGHT);
  const rows = allRows.length > maxRowCount ? allRows.slice(0, maxRowCount - 1) : allRows;
  const rowHeight = Math.min(
    MAX_ROW_HEIGHT,
    Math.floor((height - TITLE_HEIGHT) / Math.min(maxRowCount, allRows.length)),
  );
  const nameSize = Math.min(MAX_NAME_SIZE, Math.round(9 + rowHeight / 5));
  const figureSize = Math.round(nameSize * 1.2);
  const crestSize = Math.min(30, rowHeight - 4);
  const columnWidths = titles.map(
    (title, index) =>
      COLUMN_GAP +
      Math.max(
        estimateTextWidth(title, TYPOGRAPHY.caption),
        ...rows.map(({ values }) =>
          estimateTextWidth(values[index] ?? '', {
            ...TYPOGRAPHY.countSmall,
            fontSize: figureSize,
          }),
        ),
      ),
  );
  const textWidth = columnWidths.reduce(
    (rest, width) => rest - width,
    POSTER_PANEL_CONTENT_WIDTH - POSITION_WIDTH - crestSize - SPACING.sm,
  );
  const names = rows.map((row) => row.name);
  const longestNameWidth = Math.max(
    ...names.map((name) => estimateTextWidth(name, { ...TYPOGRAPHY.label, fontSize: nameSize })),
  );

  function renderRow({ key, position, identity, name, detail, values }: PosterRow): ReactNode {
    const nameWidth =
      detail === undefined ? textWidth : Math.min(textWidth / 2, longestNameWidth + SPACING.sm);
    const detailWidth = textWidth - nameWidth;
    return (
      <View key={key} style={[styles.row, { height: rowHeight }]}>
        <Text variant="value" size={figureSize} isMuted style={styles.position}>
          {position}
        </Text>
        <Crest identity={identity} size={crestSize} isOnHeader />
        <View style={[styles.name, { width: nameWidth }]}>
          <FittedText
            text={name}
            siblingTexts={names}
            variant="label"
            size={nameSize}
            width={nameWidth}
          />
        </View>
        {detail !== undefined && (
          <View style={[styles.detail, { width: detailWidth }]}>
            <FittedText text={detail} variant="caption" width={detailWidth - SPACING.sm} isMuted />
          </View>
        )}
        {values.map((value, index) => {
          const isLast = index === values.length - 1;
          return (
            <Text
              key={index}
              variant={getValueVariant(isLast)}
              size={figureSize}
              isMuted={!isLast}
              align="right"
              style={{ width: columnWidths[index] }}
            >
              {value}
            </Text>
          );
        })}
      </View>
    );
  }

  return (
    <View>
      <View style={styles.titles}>
        {titles.map((title, index) => (
          <Text
            key={title}
            variant="caption"
            isMuted
            align="right"
            style={{ width: columnWidths[index] }}
          >
            {title}
          </Text>
        ))}
      </View>
      {rows.map(renderRow)}
      {rows.length < allRows.length && (
        <Text
          variant="caption"
          isMuted
          align="center"
        >{`and ${allRows.length - rows.length} more`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { height: TITLE_HEIGHT, flexDirection: 'row', justifyContent: 'flex-end' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: SCHEME_COLORS.dark.border,
  },
  position: { width: POSITION_WIDTH },
  name: { marginLeft: SPACING.sm },
  detail: { paddingLeft: SPACING.sm },
});
