import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAGE_EMBLEM_SIZE, PageTitle } from '../../components/PageTitle';
import { Crest } from '../../components/team/Crest';
import { describeForm, FormBadges } from '../../components/team/FormBadges';
import { formatCount, joinDetails } from '../../domain/formatting/format';
import { isPlayedInSets } from '../../domain/sports/scoringSystems';
import type { RecordSport } from '../../domain/teams/recordSport';
import type { TeamIdentity } from '../../domain/teams/team';
import {
  countResults,
  GAME_RESULTS,
  getForm,
  RESULT_LABELS,
  type TeamGame,
} from '../../domain/teams/teamHistory';
import { useContentLayout } from '../../ui/layout/layout';
import { Text } from '../../ui/theme/Text';
import { SchemeContext } from '../../ui/theme/theme';
import { FIXED_COLORS, SPACING } from '../../ui/theme/tokens';

interface TeamHeaderProps {
  identity: TeamIdentity;
  sport: RecordSport;
  games: TeamGame[];
}

export function TeamHeader({ identity, sport, games }: TeamHeaderProps): ReactNode {
  const { isNarrow } = useContentLayout();
  const counts = countResults(games);
  const form = getForm(games);
  const scored = isPlayedInSets(sport) ? formatCount(counts.scored, 'set') : counts.scored;
  return (
    <>
      <PageTitle
        emblem={<Crest identity={identity} size={PAGE_EMBLEM_SIZE} isOnHeader />}
        title={identity.name}
        subtitle={joinDetails(
          formatCount(games.length, 'game'),
          `${scored} for, ${counts.conceded}\u00A0against`,
        )}
        testID="team.name"
      />
      <View style={styles.row}>
        <View style={[styles.record, isNarrow && styles.narrowRecord]}>
          {GAME_RESULTS.map((result) => (
            <View key={result} accessible style={styles.result}>
              <Text
                variant={isNarrow ? 'countSmall' : 'countMedium'}
                color={FIXED_COLORS.onHeader}
                maxFontSizeMultiplier={1.5}
                testID={`team.${result}`}
              >
                {counts[result]}
              </Text>
              <Text variant="caption" color={FIXED_COLORS.onHeaderMuted}>
                {RESULT_LABELS[result].word}
              </Text>
            </View>
          ))}
        </View>
        <View accessible aria-label={describeForm(form)} testID="team.form">
          <SchemeContext value="dark">
            <FormBadges form={form} />
          </SchemeContext>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingTop: SPACING.md,
  },
  record: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 14 },
  narrowRecord: { columnGap: SPACING.sm },
  result: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
