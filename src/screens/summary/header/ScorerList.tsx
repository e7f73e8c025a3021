import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICONS } from '../../../components/game/icons';
import type { GameFacts } from '../../../domain/game/game';
import { SIDES, type BySide, type Side } from '../../../domain/game/sides';
import { formatScorerLines, type ScorerLine } from '../../../domain/players/scorerLines';
import { findSport } from '../../../domain/sports/sportLabels';
import { getDistinctName } from '../../../domain/teams/names';
import { FittedText } from '../../../ui/text/FittedText';
import { Icon } from '../../../ui/theme/Icon';
import { Text } from '../../../ui/theme/Text';
import { FIXED_COLORS } from '../../../ui/theme/tokens';

// Fractions of the font size.
const PERIOD_NAME_SIZE = 0.86;
const ICON_COLUMN_WIDTH = 2.6;

/** Returns the width of one team's scorers in a list of `width` and font `size`. */
export function getScorerColumnWidth(width: number, size: number): number {
  return (width - size * ICON_COLUMN_WIDTH) / 2;
}

function limitLines(lines: ScorerLine[], maxLineCount: number): ScorerLine[] {
  const shownCount = maxLineCount - 1;
  return lines.length > maxLineCount
    ? [...lines.slice(0, shownCount), { name: `+${lines.length - shownCount} more`, details: [] }]
    : lines;
}

interface ScorerProps {
  line: ScorerLine;
  side: Side;
  width: number;
  size: number;
}

/** Each detail is a text of its own, so that a line wraps only between details. */
function Scorer({ line, side, width, size }: ScorerProps): ReactNode {
  const color = FIXED_COLORS.onHeader;
  return (
    <View style={[styles.line, side === 1 && styles.rightAligned]}>
      <FittedText text={line.name} size={size} width={width} color={color} />
      {line.details.map(({ value, periodName }, index) => (
        <Text key={index} size={size} color={color}>
          {value !== null && ` ${value}`}
          {periodName !== null && (
            <Text
              color={FIXED_COLORS.onHeaderMuted}
              // A nested line height would replace the outer one on a phone.
              style={{ fontSize: size * PERIOD_NAME_SIZE, lineHeight: undefined }}
            >{` ${periodName}`}</Text>
          )}
          {index < line.details.length - 1 && ','}
        </Text>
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
  const columnWidth = getScorerColumnWidth(width, size);

  function renderColumn(side: Side): ReactNode {
    const hasLines = lines[side].length > 0;
    const label = `Scorers for ${getDistinctName(game.teams, side)}: ${formatScorerLines(lines[side])}`;
    return (
      <View
        accessible={hasLines}
        aria-label={hasLines ? label : undefined}
        style={{ width: columnWidth }}
        testID={`${testIDPrefix}.scorers.${side}`}
      >
        {limitLines(lines[side], maxLineCount).map((line) => (
          <Scorer key={line.name} line={line} side={side} width={columnWidth} size={size} />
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
  line: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: 2 },
  rightAligned: { justifyContent: 'flex-end' },
});
