import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Competition } from '../../domain/competitions/competition';
import { describeCompetition } from '../../domain/competitions/describeCompetition';
import { listCompetitionResults } from '../../domain/competitions/standings';
import type { GameListing } from '../../domain/game/game';
import { useNavigation } from '../../navigation/NavigationContext';
import { Pressable } from '../../ui/controls/Pressable';
import { useContentLayout } from '../../ui/layout/layout';
import { FittedText } from '../../ui/text/FittedText';
import { Icon } from '../../ui/theme/Icon';
import { Text } from '../../ui/theme/Text';
import { createStylesHook, useColors } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';

interface CompetitionRowProps {
  competition: Competition;
  /** Every game. */
  listings: GameListing[];
}

export const CompetitionRow = memo(function CompetitionRow({
  competition,
  listings,
}: CompetitionRowProps): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const colors = useColors();
  const size = useContentLayout().isNarrow ? 32 : 40;
  const { name } = competition;
  const details = describeCompetition(competition, listCompetitionResults(competition, listings));
  return (
    <Pressable
      label={`${name}, ${details}`}
      onPress={() => navigation.pushRoute({ name: 'competition', competitionName: name })}
      feedback="opacity"
      style={styles.row}
      testID="teams.competitionRow"
    >
      <View style={[styles.emblem, { width: size, height: size }]}>
        <Icon glyph={Trophy} size={size * 0.55} color={colors.onHeader} />
      </View>
      <View style={styles.text}>
        <FittedText text={name} variant="label" maxLines={2} />
        <Text variant="caption" isMuted>
          {details}
        </Text>
      </View>
      <Icon glyph={ChevronRight} size={18} color={colors.textMuted} />
    </Pressable>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  emblem: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.headerNeutral,
  },
  text: { flex: 1 },
}));
