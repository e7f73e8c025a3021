import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Poster,
  POSTER_CONTENT_WIDTH,
  POSTER_PANEL_CONTENT_WIDTH,
  POSTER_SIZE,
  PosterPanel,
} from '../../../components/share/Poster';
import {
  groupByDay,
  listScorerColumns,
  type CompetitionPane,
  type CompetitionReport,
} from '../../../domain/competitions/competitionReport';
import {
  describeAdjustments,
  describeCompetition,
  describePane,
  describeRules,
} from '../../../domain/competitions/describeCompetition';
import {
  formatStandingValue,
  listStandingColumns,
} from '../../../domain/competitions/standingColumns';
import { joinDetails } from '../../../domain/formatting/format';
import { formatFullDate } from '../../../domain/formatting/formatDate';
import { formatCompactResult } from '../../../domain/formatting/formatResult';
import type { GameListing } from '../../../domain/game/game';
import { FittedText } from '../../../ui/text/FittedText';
import { Text } from '../../../ui/theme/Text';
import { FIXED_COLORS } from '../../../ui/theme/tokens';
import { ResultLine } from '../ResultLine';
import { PosterTable } from './PosterTable';

/** What the caption, the name, the footnote and the panel's padding leave of a poster. */
const PANEL_CONTENT_HEIGHT = 410;
const TITLE_SIZE = POSTER_SIZE.width / 13.5;
const LAST_SCORER_POSITION = 10;
const DAY_HEIGHT = 26;
const RESULT_HEIGHT = 42;
const NOTES_HEIGHT = 14;

function StandingsPanel({ competition, standings }: CompetitionReport): ReactNode {
  const columns = listStandingColumns(competition, standings).filter(({ isDetail }) => !isDetail);
  const rows = standings.map((standing) => ({
    ...standing,
    key: standing.nameKey,
    name: standing.identity.name,
    values: columns.map((column) => formatStandingValue(column, standing)),
  }));
  return (
    <PosterTable
      titles={columns.map(({ title }) => title)}
      rows={rows}
      height={PANEL_CONTENT_HEIGHT}
    />
  );
}

function ScorersPanel(report: CompetitionReport): ReactNode {
  const columns = listScorerColumns(report);
  // By position, so that the cut does not separate players with the same score.
  const rows = report.scorers
    .filter(({ position }) => position <= LAST_SCORER_POSITION)
    .map((scorer) => ({
      ...scorer,
      key: scorer.player.id,
      name: scorer.player.name,
      detail: scorer.identity.name,
      values: columns.map(({ getValue }) => String(getValue(scorer))),
    }));
  return (
    <PosterTable
      titles={columns.map(({ title }) => title)}
      rows={rows}
      height={PANEL_CONTENT_HEIGHT}
    />
  );
}

function getResultHeight(listing: GameListing): number {
  return RESULT_HEIGHT + (formatCompactResult(listing).notes.length > 0 ? NOTES_HEIGHT : 0);
}

/** Returns the latest days that fit the panel whole, or as much of the latest day as fits. */
function listFittingResults(results: GameListing[]): GameListing[] {
  const fittingResults: GameListing[] = [];
  let height = 0;
  for (const { listings } of groupByDay(results)) {
    height += DAY_HEIGHT;
    for (const [index, listing] of listings.entries()) {
      height += getResultHeight(listing);
      if (height > PANEL_CONTENT_HEIGHT) {
        return fittingResults.length > 0 ? fittingResults : listings.slice(0, index);
      }
    }
    fittingResults.push(...listings);
  }
  return fittingResults;
}

function ResultsPanel({ results }: { results: GameListing[] }): ReactNode {
  return (
    <View>
      {groupByDay(results).map(({ playedAt, listings }) => (
        <View key={playedAt}>
          <Text variant="captionStrong" isMuted align="center" style={styles.day}>
            {formatFullDate(playedAt)}
          </Text>
          {listings.map((listing) => (
            <View key={listing.id} style={[styles.result, { height: getResultHeight(listing) }]}>
              <ResultLine listing={listing} width={POSTER_PANEL_CONTENT_WIDTH} isLarge />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function getContent(
  report: CompetitionReport,
  pane: CompetitionPane,
): { panel: ReactNode; footnote: string } {
  const { competition, results, standings } = report;
  switch (pane) {
    case 'table':
      return {
        panel: <StandingsPanel {...report} />,
        footnote: joinDetails(...describeAdjustments(standings), describeRules(competition)),
      };
    case 'results': {
      const shownResults = listFittingResults(results);
      return {
        panel: <ResultsPanel results={shownResults} />,
        footnote:
          shownResults.length < results.length
            ? `The latest ${shownResults.length} of ${results.length} games`
            : describeCompetition(competition, results),
      };
    }
    case 'scorers':
      return {
        panel: <ScorersPanel {...report} />,
        footnote: describeCompetition(competition, results),
      };
  }
}

interface CompetitionPosterProps {
  report: CompetitionReport;
  pane: CompetitionPane;
}

export function CompetitionPoster({ report, pane }: CompetitionPosterProps): ReactNode {
  const { panel, footnote } = getContent(report, pane);
  const [first, second] = report.standings;
  return (
    <Poster
      caption={describePane(report, pane)}
      gradient={{ leftColor: first?.identity.color, rightColor: second?.identity.color }}
    >
      <FittedText
        text={report.competition.name}
        variant="screenTitle"
        size={TITLE_SIZE}
        width={POSTER_CONTENT_WIDTH}
        color={FIXED_COLORS.onHeader}
        align="center"
      />
      <View style={styles.body}>
        <PosterPanel>{panel}</PosterPanel>
      </View>
      <FittedText
        text={footnote}
        variant="caption"
        width={POSTER_CONTENT_WIDTH}
        maxLines={2}
        color={FIXED_COLORS.onHeaderMuted}
        align="center"
      />
    </Poster>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, justifyContent: 'center' },
  day: { height: DAY_HEIGHT, paddingTop: 6 },
  result: { justifyContent: 'center' },
});
