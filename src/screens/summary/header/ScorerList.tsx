import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICONS } from '../../../components/game/icons';
import { sumBy } from '../../../domain/collections';
import type { GameFacts } from '../../../domain/game/game';
import { SIDES, type BySide, type Side } from '../../../domain/game/sides';
import {
  formatScorerLine,
  formatScorerLines,
  getNameSeparator,
  type ScorerLine,
} from '../../../domain/players/scorerLines';
import { findSport } from '../../../domain/sports/sportLabels';
import { getDistinctName } from '../../../domain/teams/names';
import { FittedText } from '../../../ui/text/FittedText';
import { estimateTextWidth } from '../../../ui/text/textWidth';
import { Icon } from '../../../ui/theme/Icon';
import { Text, TYPOGRAPHY } from '../../../ui/theme/Text';
import { FIXED_COLORS } from '../../../ui/theme/tokens';

// Fractions of the font size.
const PERIOD_NAME_SIZE = 0.86;
const DETAIL_WIDTH = 3.8;
const ICON_COLUMN_WIDTH = 2.6;

function getColumnWidth(listWidth: number, size: number): number {
  return (listWidth - size * ICON_COLUMN_WIDTH) / 2;
}

/** Returns the number of lines of text that one side's `lines` take. A first detail never wraps. */
export function estimateScorerLineCount(
  lines: ScorerLine[],
  listWidth: number,
  size: number,
): number {
  const font = { ...TYPOGRAPHY.body, fontSize: size };
  const countLines = (line: ScorerLine): number =>
    Math.ceil(estimateTextWidth(formatScorerLine(line), font) / getColumnWidth(listWidth, size));
  return sumBy(lines, (line) => (line.details.length > 1 ? countLines(line) : 1));
}

function limitLines(lines: ScorerLine[], maxLineCount: number): ScorerLine[] {
  const shownCount = maxLineCount - 1;
  return lines.length > maxLineCount
    ? [...lines.slice(0, shownCount), { name: `+${lines.length - shownCount} more`, details: [] }]
    : lines;
}

interface ScorerProps {
  line: ScorerLine;
  teammateNames: string[];
  side: Side;
  width: number;
  size: number;
}

/** Each detail is a view of its own, so that a line wraps only between details. */
function Scorer({ line, teammateNames, side, width, size }: ScorerProps): ReactNode {
  const color = FIXED_COLORS.onHeader;
  const separator = getNameSeparator(line);
  const nameWidth = line.details.length > 0 ? width - size * DETAIL_WIDTH : width;
  return (
    <View style={[styles.line, side === 1 && styles.rightAligned]}>
      <FittedText
        text={line.name}
        siblingTexts={teammateNames}
        size={size}
        width={nameWidth}
        color={color}
      />
      {separator !== '' && (
        <Text size={size} color={FIXED_COLORS.onHeaderMuted}>
          {separator}
        </Text>
      )}
      {line.details.map(({ value, periodName }, index) => (
        <View key={index} style={styles.detail}>
          {value !== null && <Text size={size} color={color}>{` ${value}`}</Text>}
          {periodName !== null && (
            <Text
              size={size * PERIOD_NAME_SIZE}
              color={FIXED_COLORS.onHeaderMuted}
            >{` ${periodName}`}</Text>
          )}
          {index < line.details.length - 1 && (
            <Text size={size} color={color}>
              ,
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

interface ScorerListProps {
  game: GameFacts;
  lines: BySide<ScorerLine[]>;
  maxLineCount: number;
  width: number;
  /** The font size. */
  size: number;
  testIDPrefix: string;
}

/** Each team's scorers on its own side of the sport's icon. It is drawn on a gradient. */
export function ScorerList({
  game,
  lines,
  maxLineCount,
  width,
  size,
  testIDPrefix,
}: ScorerListProps): ReactNode {
  const columnWidth = getColumnWidth(width, size);

  function renderColumn(side: Side): ReactNode {
    const names = lines[side].map(({ name }) => name);
    const hasLines = names.length > 0;
    const label = `Scorers for ${getDistinctName(game.teams, side)}: ${formatScorerLines(lines[side])}`;
    return (
      <View
        accessible={hasLines}
        aria-label={hasLines ? label : undefined}
        style={{ width: columnWidth }}
        testID={`${testIDPrefix}.scorers.${side}`}
      >
        {limitLines(lines[side], maxLineCount).map((line) => (
          <Scorer
            key={line.name}
            line={line}
            teammateNames={names}
            side={side}
            width={columnWidth}
            size={size}
          />
        ))}
      </View>
    );
  }

  if (SIDES.every((side) => lines[side].length === 0)) {
    return null;
  }
  return (
    <View style={[styles.list, { width }]}>
      {renderColumn(1)}
      <View style={{ marginTop: size * 0.1 }}>
        <Icon
          glyph={ICONS[findSport(game.sport)?.icon ?? 'ball']}
          size={size * 1.1}
          color={FIXED_COLORS.onHeaderMuted}
        />
      </View>
      {renderColumn(2)}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', flexDirection: 'row', justifyContent: 'space-between' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', marginBottom: 2 },
  detail: { flexDirection: 'row', alignItems: 'baseline' },
  rightAligned: { justifyContent: 'flex-end' },
});
