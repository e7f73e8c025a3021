import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  listScorerColumns,
  type CompetitionReport,
  type ScorerColumn,
} from '../../domain/competitions/competitionReport';
import type { Scorer } from '../../domain/players/playerTotals';
import { DEFAULT_TEAM_FILTER, type TeamFilter } from '../../domain/teams/teamFilter';
import { useNavigation } from '../../navigation/NavigationContext';
import { Pressable } from '../../ui/controls/Pressable';
import { Card, Divider, useCardContentWidth } from '../../ui/layout/Card';
import { getValueVariant } from '../../ui/layout/tableCells';
import { FittedText } from '../../ui/text/FittedText';
import { MaxFontScaleContext, Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';
import { POSITION_CREST_WIDTH, PositionCrest } from './PositionCrest';
import { usePagedItems } from './usePagedItems';

const MAX_FONT_SCALE = 1.25;
const FIGURE_WIDTH = 54;

interface ScorerRowProps {
  scorer: Scorer;
  columns: ScorerColumn[];
  filter: TeamFilter;
}

function ScorerRow({ scorer, columns, filter }: ScorerRowProps): ReactNode {
  const navigation = useNavigation();
  const { position, player, identity } = scorer;
  const width =
    useCardContentWidth() - POSITION_CREST_WIDTH - SPACING.sm - columns.length * FIGURE_WIDTH;
  const figures = columns.map(({ name, getValue }) => `${name} ${getValue(scorer)}`);
  return (
    <Pressable
      label={[position, player.name, identity.name, ...figures].join(', ')}
      onPress={() => navigation.pushRoute({ name: 'player', playerId: player.id, filter })}
      feedback="opacity"
      style={styles.row}
      testID="scorers.row"
    >
      <PositionCrest position={position} identity={identity} />
      <View style={styles.names}>
        <FittedText text={player.name} variant="labelSmall" width={width} maxLines={2} />
        <FittedText text={identity.name} variant="footnote" width={width} maxLines={2} isMuted />
      </View>
      {columns.map((column) => {
        const isLast = column === columns.at(-1);
        return (
          <Text
            key={column.name}
            variant={getValueVariant(isLast)}
            isMuted={!isLast}
            align="right"
            style={styles.figure}
          >
            {column.getValue(scorer)}
          </Text>
        );
      })}
    </Pressable>
  );
}

export function ScorersPane({ report }: { report: CompetitionReport }): ReactNode {
  const [scorers, moreButton] = usePagedItems(report.scorers);
  const columns = listScorerColumns(report);
  const filter = { ...DEFAULT_TEAM_FILTER, competition: report.competition.name };
  return (
    <>
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <Card testID="scorers">
          <View aria-hidden style={styles.titles}>
            {columns.map(({ title }) => (
              <Text key={title} variant="footnote" isMuted align="right" style={styles.figure}>
                {title}
              </Text>
            ))}
          </View>
          {scorers.map((scorer) => (
            <Fragment key={scorer.player.id}>
              <Divider />
              <ScorerRow scorer={scorer} columns={columns} filter={filter} />
            </Fragment>
          ))}
        </Card>
      </MaxFontScaleContext>
      {moreButton}
    </>
  );
}

const styles = StyleSheet.create({
  titles: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingTop: SPACING.md,
    paddingBottom: 5,
  },
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  names: { flex: 1, alignItems: 'flex-start', marginLeft: SPACING.sm },
  figure: { width: FIGURE_WIDTH },
});
