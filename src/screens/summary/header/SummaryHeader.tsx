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

const MAX_FONT_SCALE = 1.3;
const MAX_COMPACT_HEIGHT = 600;

// The limit on scorers keeps the key points in view. The Players pane lists everyone.
const SIZES = {
  compact: { scale: 0.72, maxWidth: 480, maxScorerCount: 3 },
  regular: { scale: 1, maxWidth: 480, maxScorerCount: 5 },
  tablet: { scale: 1.35, maxWidth: 640, maxScorerCount: 8 },
};

export const SummaryHeader = memo(function SummaryHeader({
  record,
}: {
  record: GameRecord;
}): ReactNode {
  const { game } = record;
  const layout = useContentLayout();
  const phoneSize = useSafeAreaFrame().height < MAX_COMPACT_HEIGHT ? 'compact' : 'regular';
  const { scale, maxWidth, maxScorerCount } = SIZES[layout.isTablet ? 'tablet' : phoneSize];
  const width = Math.min(maxWidth, layout.width);
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View style={styles.header}>
        <ScoreBanner
          teams={game.teams}
          heading={getScoreHeading(game)}
          width={width}
          scale={scale}
          testIDPrefix="summary"
        />
        <ScorerList
          game={game}
          lines={listScorerLines(record, usePlayerDirectory())}
          maxLineCount={maxScorerCount}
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
