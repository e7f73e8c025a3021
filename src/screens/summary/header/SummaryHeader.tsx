import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { getScoreHeading } from '../../../domain/formatting/scoreHeading';
import type { GameRecord } from '../../../domain/game/game';
import { listScorerLines } from '../../../domain/players/scorerLines';
import { usePlayerDirectory } from '../../../state/queries/usePlayers';
import { useContentLayout } from '../../../ui/layout/layout';
import { MaxFontScaleContext, TYPOGRAPHY } from '../../../ui/theme/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { ScoreBanner } from './ScoreBanner';
import { ScorerList } from './ScorerList';

const MAX_WIDTH = 480;
const MAX_FONT_SCALE = 1.3;
const MIN_HEIGHT_FOR_FULL_SIZE = 600;
const COMPACT_SCALE = 0.72;
/** Keeps the key points in view. The Players pane lists everyone. */
const MAX_SCORER_LINE_COUNT = 4;

export const SummaryHeader = memo(function SummaryHeader({
  record,
}: {
  record: GameRecord;
}): ReactNode {
  const { game } = record;
  const width = Math.min(MAX_WIDTH, useContentLayout().width);
  const isFullSize = useSafeAreaFrame().height >= MIN_HEIGHT_FOR_FULL_SIZE;
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View style={styles.header}>
        <ScoreBanner
          teams={game.teams}
          heading={getScoreHeading(game)}
          width={width}
          scale={isFullSize ? 1 : COMPACT_SCALE}
          testIDPrefix="summary"
        />
        <ScorerList
          game={game}
          lines={listScorerLines(record, usePlayerDirectory())}
          maxLineCount={MAX_SCORER_LINE_COUNT}
          width={width}
          size={TYPOGRAPHY.caption.fontSize}
          testIDPrefix="summary"
        />
      </View>
    </MaxFontScaleContext>
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
