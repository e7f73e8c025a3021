import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CompetitionReport } from '../../domain/competitions/competitionReport';
import { describeAdjustments, describeRules } from '../../domain/competitions/describeCompetition';
import {
  formatStandingValue,
  listStandingColumns,
} from '../../domain/competitions/standingColumns';
import { isFallbackName } from '../../domain/teams/names';
import { useNavigation } from '../../navigation/NavigationContext';
import { Card, useCardContentWidth } from '../../ui/layout/Card';
import { Table } from '../../ui/layout/Table';
import type { TableRow } from '../../ui/layout/tableCells';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';
import { POSITION_CREST_WIDTH, PositionCrest } from './PositionCrest';

const MIN_DETAIL_WIDTH = 440;

export function StandingsCard({
  report: { competition, standings },
}: {
  report: CompetitionReport;
}): ReactNode {
  const navigation = useNavigation();
  const hasDetails = useCardContentWidth() >= MIN_DETAIL_WIDTH;
  const columns = listStandingColumns(competition, standings).filter(
    ({ isDetail }) => hasDetails || !isDetail,
  );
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
