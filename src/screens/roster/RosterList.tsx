import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayerMenuSheet } from '../../components/player/PlayerMenuSheet';
import { SHIRT_NUMBER_SIZE, ShirtNumber } from '../../components/team/ShirtNumber';
import type { Player } from '../../domain/players/player';
import { formatPlayer } from '../../domain/players/playerNames';
import type { TeamColor } from '../../domain/teams/team';
import { useNavigation } from '../../navigation/NavigationContext';
import { usePlayerDirectory } from '../../state/queries/usePlayers';
import { IconButton } from '../../ui/controls/IconButton';
import { Pressable } from '../../ui/controls/Pressable';
import { Card, useCardContentWidth } from '../../ui/layout/Card';
import { DividedRows } from '../../ui/layout/DividedRows';
import { Section } from '../../ui/layout/Section';
import { FittedText } from '../../ui/text/FittedText';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/tokens';

interface RosterRowProps {
  player: Player;
  color: TeamColor;
}

/** Memoized, because the screen renders on each key press. */
const RosterRow = memo(function RosterRow({ player, color }: RosterRowProps): ReactNode {
  const navigation = useNavigation();
  const name = usePlayerDirectory().get(player.id)?.name ?? '';
  const nameWidth = useCardContentWidth() - SHIRT_NUMBER_SIZE - MIN_TARGET_SIZE;
  return (
    <View style={styles.row}>
      <Pressable
        label={formatPlayer(player)}
        onPress={() => navigation.pushRoute({ name: 'player', playerId: player.id })}
        feedback="opacity"
        style={styles.player}
        testID="roster.playerRow"
      >
        <ShirtNumber number={player.shirtNumber} color={color} />
        <FittedText
          text={name}
          variant="label"
          width={nameWidth}
          maxLines={2}
          isMuted={player.isRetired}
        />
      </Pressable>
      <IconButton
        icon={Pencil}
        variant="plain"
        label={`Edit ${formatPlayer(player)}`}
        onPress={() => navigation.openSheet(<PlayerMenuSheet player={player} />)}
        testID="roster.playerMenu"
      />
    </View>
  );
});

interface RosterListProps {
  title: string;
  players: Player[];
  color: TeamColor;
}

/** Renders nothing when `players` is empty. */
export function RosterList({ title, players, color }: RosterListProps): ReactNode {
  if (players.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Card>
        <DividedRows>
          {players.map((player) => (
            <RosterRow key={player.id} player={player} color={color} />
          ))}
        </DividedRows>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  player: { flex: 1, minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
