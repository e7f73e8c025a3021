import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CompetitionReport } from '../../domain/competitions/competitionReport';
import { describeAdjustments, describeRules } from '../../domain/competitions/describeCompetition';
import {
  formatStandingValue,
  listStandingColumns,
  type StandingColumn,
} from '../../domain/competitions/standingColumns';
import { isFallbackName } from '../../domain/teams/names';
import { useNavigation } from '../../navigation/NavigationContext';
import { Card, useCardContentWidth } from '../../ui/layout/Card';
import { Table } from '../../ui/layout/Table';
import type { TableRow } from '../../ui/layout/tableCells';
import { estimateTextWidth } from '../../ui/text/textWidth';
import { Text, TYPOGRAPHY } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';
import { POSITION_CREST_WIDTH, PositionCrest } from './PositionCrest';

const MIN_DETAIL_WIDTH = 440;
/** What a row takes apart from its name, when it has wins, draws and losses. */
const FIGURES_WIDTH = 185;

/** Leaves out wins, draws and losses rather than cut a name that two lines could otherwise hold. */
function listFittingColumns(
  { competition, standings }: CompetitionReport,
  width: number,
): StandingColumn[] {
  const nameWidths = standings.map(({ identity }) =>
    estimateTextWidth(identity.name, TYPOGRAPHY.labelSmall),
  );
  const hasResultCounts = Math.max(...nameWidths) / 2 <= width - FIGURES_WIDTH;
  return listStandingColumns(competition, standings).filter(
    ({ isDetail, isResultCount }) =>
      (!isDetail || width >= MIN_DETAIL_WIDTH) && (!isResultCount || hasResultCounts),
  );
}

export function StandingsCard({ report }: { report: CompetitionReport }): ReactNode {
  const navigation = useNavigation();
  const { competition, standings } = report;
  const columns = listFittingColumns(report, useCardContentWidth());
  const valueTestIDs = columns.map((column) =>
    column === columns.at(-1) ? 'standings.points' : undefined,
  );
  const rows = standings.map((standing): TableRow => {
    const { nameKey, identity, position } = standing;
    const openTeam = (): void =>
      navigation.pushRoute({ name: 'team', nameKey, competitionName: competition.name });
    return {
      key: nameKey,
      name: identity.name,
      spokenName: `${position}, ${identity.name}`,
      leading: <PositionCrest position={position} identity={identity} />,
      values: columns.map((column) => formatStandingValue(column, standing)),
      // An unnamed team has no page.
      onPress: isFallbackName(identity.name) ? undefined : openTeam,
      testID: 'standings.row',
      nameTestID: 'standings.team',
      valueTestIDs,
    };
  });
  return (
    <>
      <Card style={styles.card}>
        <Table
          columns={columns.map(({ title, name }) => ({ title, spokenTitle: name }))}
          rows={rows}
          leadingWidth={POSITION_CREST_WIDTH}
          testID="standings"
        />
      </Card>
      <View style={styles.notes} testID="standings.notes">
        {[...describeAdjustments(standings), describeRules(competition)].map((note) => (
          <Text key={note} variant="caption" isMuted align="center">
            {note}
          </Text>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm },
  notes: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
});
