import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Crest } from '../../components/team/Crest';
import { describeForm, FormBadges } from '../../components/team/FormBadges';
import { formatCount, joinDetails } from '../../domain/formatting/format';
import { DEFAULT_TEAM_FILTER, filterTeamGames } from '../../domain/teams/teamFilter';
import {
  countResults,
  GAME_RESULTS,
  getForm,
  RESULT_LABELS,
  type TeamHistory,
} from '../../domain/teams/teamHistory';
import { useNavigation } from '../../navigation/NavigationContext';
import { Pressable } from '../../ui/controls/Pressable';
import { useContentLayout, useHasLargeText } from '../../ui/layout/layout';
import { FittedText } from '../../ui/text/FittedText';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';

export const TeamRow = memo(function TeamRow({ history }: { history: TeamHistory }): ReactNode {
  const navigation = useNavigation();
  const { isNarrow } = useContentLayout();
  const hasLargeText = useHasLargeText();
  const { nameKey, identity } = history;
  const games = filterTeamGames(history.games, DEFAULT_TEAM_FILTER);
  // A team with several sports shows its latest, and says which that is.
  const sportLabel = games.length < history.games.length ? (games[0]?.sport.label ?? null) : null;
  const counts = countResults(games);
  const results = GAME_RESULTS.filter((result) => counts[result] > 0);
  const form = getForm(games);
  const gameCount = formatCount(games.length, 'game');
  const spokenRecord = results.map((result) => `${counts[result]} ${result}`).join(', ');
  const recordText = results
    .map((result) => `${counts[result]}\u00A0${RESULT_LABELS[result].letter}`)
    .join(', ');

  return (
    <Pressable
      label={`${identity.name}, ${joinDetails(sportLabel, gameCount)}, ${spokenRecord}. ${describeForm(form)}`}
      onPress={() => navigation.pushRoute({ name: 'team', nameKey })}
      feedback="opacity"
      style={styles.row}
      testID="teams.teamRow"
    >
      <Crest identity={identity} size={isNarrow ? 32 : 40} />
      <View style={styles.text}>
        <FittedText text={identity.name} variant="label" maxLines={3} />
        <Text variant="caption" isMuted>
          {joinDetails(sportLabel ?? (isNarrow ? null : gameCount), recordText)}
        </Text>
        {hasLargeText && <FormBadges form={form} />}
      </View>
      {!hasLargeText && <FormBadges form={form} />}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
