import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Crest } from '../../components/team/Crest';
import { TeamName } from '../../components/team/TeamName';
import type { Game } from '../../domain/game/game';
import { getOpponent, type Side } from '../../domain/game/sides';
import { getDistinctName } from '../../domain/teams/names';
import { useNavigation } from '../../navigation/NavigationContext';
import { Pressable } from '../../ui/controls/Pressable';
import { Icon } from '../../ui/theme/Icon';
import { createStylesHook, useColors } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';
import { EditTeamSheet } from './editSheets';

export function TeamButton({ game, side }: { game: Game; side: Side }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Pressable
      label={`Edit name and colour, ${getDistinctName(game.teams, side)}`}
      onPress={() => navigation.openSheet(<EditTeamSheet game={game} side={side} />)}
      style={styles.button}
      testID={`edit.team.${side}`}
    >
      <Crest identity={game.teams[side]} size={30} />
      <TeamName
        name={game.teams[side].name}
        opponentName={game.teams[getOpponent(side)].name}
        variant="labelMedium"
        maxLines={2}
        style={styles.name}
      />
      <Icon glyph={Pencil} size={16} color={useColors().textMuted} />
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexGrow: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  name: { flex: 1 },
}));
