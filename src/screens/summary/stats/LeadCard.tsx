import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../../domain/formatting/format';
import { getPeriodNoun } from '../../../domain/periods/periods';
import { hasKnownOrder, summarizeLead } from '../../../domain/statistics/lead';
import type { Metric } from '../../../domain/statistics/metrics';
import { filterByPeriod } from '../../../domain/statistics/statistics';
import { Card, CARD_PADDING } from '../../../ui/layout/Card';
import { ChartFigure } from '../../../ui/layout/Chart';
import { Text } from '../../../ui/theme/Text';
import { ComparisonRow } from '../ComparisonRow';
import { CardNote } from './CardNote';
import { LeadChart } from './LeadChart';
import type { ScopeProps } from './ScopeProps';

const BIGGEST_LEAD: Metric = {
  key: 'biggestLead',
  label: 'Biggest lead',
  group: 'unlisted',
  unit: 'count',
  definition: 'The most that a team was ahead by.',
};

const LONGEST_RUN: Metric = {
  key: 'longestRun',
  label: 'Longest run',
  group: 'unlisted',
  unit: 'count',
  definition: 'The most that a team scored without reply.',
};

export function LeadCard({ analysis: { game, leads }, scope }: ScopeProps): ReactNode {
  const periodLeads = filterByPeriod(leads, scope.period);
  const { leadChangeCount, biggestLead, longestRun } = summarizeLead(game, periodLeads);
  const leadChanges =
    leadChangeCount === 0 ? 'No lead changes' : formatCount(leadChangeCount, 'lead change');
  return (
    <Card
      title="Lead"
      accessory={
        <Text
          variant="caption"
          isMuted
          maxFontSizeMultiplier={1.3}
          style={styles.leadChanges}
          testID="summary.leadChanges"
        >
          {leadChanges}
        </Text>
      }
      testID="summary.card.lead"
    >
      {!hasKnownOrder(periodLeads) && (
        <CardNote
          text={`Scores added later are drawn at the end of their ${getPeriodNoun(game)}, and are in no run.`}
        />
      )}
      <ChartFigure
        description={`The lead after each score. ${leadChanges}.`}
        testID="summary.leadChart"
      >
        <LeadChart
          game={game}
          periodLeads={periodLeads}
          biggestLead={Math.max(biggestLead[1], biggestLead[2])}
        />
      </ChartFigure>
      <ComparisonRow
        metric={BIGGEST_LEAD}
        team1Value={biggestLead[1]}
        team2Value={biggestLead[2]}
        teams={game.teams}
        testIDPrefix="summary"
      />
      <ComparisonRow
        metric={LONGEST_RUN}
        team1Value={longestRun[1]?.points ?? 0}
        team2Value={longestRun[2]?.points ?? 0}
        teams={game.teams}
        testIDPrefix="summary"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  leadChanges: { marginRight: CARD_PADDING - 2 },
});
