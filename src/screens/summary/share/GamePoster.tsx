import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Poster,
  POSTER_CONTENT_WIDTH,
  POSTER_PANEL_CONTENT_WIDTH,
  POSTER_SIZE,
  PosterPanel,
} from '../../../components/share/Poster';
import { joinDetails } from '../../../domain/formatting/format';
import { formatFullDate } from '../../../domain/formatting/formatDate';
import { formatScore } from '../../../domain/formatting/formatScore';
import { getPoints } from '../../../domain/game/score';
import { SIDES } from '../../../domain/game/sides';
import { getPeriodName, getShortPeriodName } from '../../../domain/periods/periods';
import { isPlayedInSets } from '../../../domain/sports/scoringSystems';
import type { GameReport } from '../../../domain/statistics/gameReport';
import { isolateName } from '../../../domain/teams/names';
import { FittedText } from '../../../ui/text/FittedText';
import { Text } from '../../../ui/theme/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { ComparisonRow } from '../ComparisonRow';
import { ScoreBanner } from '../header/ScoreBanner';
import { estimateScorerLineCount, ScorerList } from '../header/ScorerList';
import { selectPosterRows } from './posterRows';
import { ScoreBackdrop } from './ScoreBackdrop';

const BANNER_SCALE = 1.8;
const ROW_SCALE = 1.2;
const SCORER_SIZE = 18;
const MAX_SCORER_COUNT = 11;
const MAX_PANEL_ROW_COUNT = 5;
/** A row of the panel is about as high as this many lines of scorers. */
const SCORER_LINES_PER_ROW = 2.5;
const MAX_PERIOD_COUNT = 6;

/** Returns the number of rows that fit in the panel below the scorers. */
function countPanelRows({ scorerLines }: GameReport): number {
  const lineCounts = SIDES.map((side) =>
    estimateScorerLineCount(
      scorerLines[side].slice(0, MAX_SCORER_COUNT),
      POSTER_CONTENT_WIDTH,
      SCORER_SIZE,
    ),
  );
  return MAX_PANEL_ROW_COUNT - Math.ceil(Math.max(...lineCounts) / SCORER_LINES_PER_ROW);
}

function PeriodScores({ game, scoredPeriods }: GameReport): ReactNode {
  const width = POSTER_PANEL_CONTENT_WIDTH / scoredPeriods.length;
  const getName =
    scoredPeriods.length > 3 && !isPlayedInSets(game) ? getShortPeriodName : getPeriodName;
  return (
    <View style={styles.periods}>
      {scoredPeriods.map((period) => (
        <View key={period} accessible style={[styles.period, { width }]}>
          <Text isMuted>{getName(game, period)}</Text>
          <FittedText
            text={formatScore(getPoints(game, period))}
            variant="countMedium"
            width={width - SPACING.sm}
          />
        </View>
      ))}
    </View>
  );
}

export function GamePoster({ report }: { report: GameReport }): ReactNode {
  const { game, heading, scorerLines, scoredPeriods } = report;
  const { teams } = game;
  const panelRowCount = countPanelRows(report);
  // Two halves say little, so they only fill a panel that has few statistics.
  const shouldShowPeriods =
    isPlayedInSets(game) || scoredPeriods.length > 2 || report.rows.length < 3;
  const hasPeriods =
    scoredPeriods.length > 0 &&
    scoredPeriods.length <= MAX_PERIOD_COUNT &&
    panelRowCount > 0 &&
    shouldShowPeriods;
  const rows = selectPosterRows(report.rows, panelRowCount - (hasPeriods ? 1 : 0));
  const hasPanel = hasPeriods || rows.length > 0;
  const title = game.competition ?? game.sport;

  return (
    <Poster
      caption={joinDetails(title && isolateName(title), formatFullDate(game.playedAt))}
      gradient={{ leftColor: teams[1].color, rightColor: teams[2].color }}
    >
      <View style={styles.result}>
        {!hasPanel && <ScoreBackdrop />}
        <ScoreBanner
          teams={teams}
          heading={heading}
          width={POSTER_SIZE.width - 2 * SPACING.lg}
          scale={BANNER_SCALE}
          hasStatusPill
          testIDPrefix="share"
        />
        <ScorerList
          game={game}
          lines={scorerLines}
          maxLineCount={MAX_SCORER_COUNT}
          width={POSTER_CONTENT_WIDTH}
          size={SCORER_SIZE}
          testIDPrefix="share"
        />
      </View>
      {hasPanel && (
        <PosterPanel>
          {hasPeriods && <PeriodScores {...report} />}
          {rows.map(({ metric, values }) => (
            <ComparisonRow
              key={metric.key}
              metric={metric}
              team1Value={values[1]}
              team2Value={values[2]}
              teams={teams}
              scale={ROW_SCALE}
              testIDPrefix="share"
            />
          ))}
        </PosterPanel>
      )}
    </Poster>
  );
}

const styles = StyleSheet.create({
  result: { flex: 1, justifyContent: 'center', gap: SPACING.lg },
  periods: { flexDirection: 'row', paddingBottom: SPACING.xs },
  period: { alignItems: 'center' },
});
