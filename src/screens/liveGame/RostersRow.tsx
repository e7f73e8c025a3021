import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NameTeamSheet } from '../../components/player/NameTeamSheet';
import { Crest } from '../../components/team/Crest';
import { formatCount } from '../../domain/formatting/format';
import type { Game } from '../../domain/game/game';
import { SIDES, type Side } from '../../domain/game/sides';
import { canHaveRoster, listActivePlayers } from '../../domain/players/roster';
import { getDistinctName } from '../../domain/teams/names';
import { useNavigation } from '../../navigation/NavigationContext';
import { usePlayers } from '../../state/queries/usePlayers';
import { ActionRow } from '../../ui/controls/ListRow';
import { DividedRows } from '../../ui/layout/DividedRows';
import { SheetHeading } from '../../ui/layout/SheetHeading';

const CREST_SIZE = 32;

function RostersSheet({ game }: { game: Game }): ReactNode {
  const navigation = useNavigation();
  const players = usePlayers();

  function openRoster(currentGame: Game, side: Side): void {
    if (canHaveRoster(currentGame.teams, side)) {
      navigation.pushRoute({ name: 'roster', teamName: currentGame.teams[side].name });
    } else {
      navigation.openSheet(
        <NameTeamSheet
          game={currentGame}
          side={side}
          onNamed={(namedGame) => openRoster(namedGame, side)}
        />,
      );
    }
  }

  return (
    <>
      <SheetHeading
        title="Players"
        message="Once a team has players, you can say who made each play."
      />
      <View>
        <DividedRows>
          {SIDES.map((side) => {
            const playerCount = listActivePlayers(players, game.teams[side].name).length;
            return (
              <ActionRow
                key={side}
                leading={<Crest identity={game.teams[side]} size={CREST_SIZE} />}
                title={getDistinctName(game.teams, side)}
                subtitle={playerCount === 0 ? 'Add players' : formatCount(playerCount, 'player')}
                onPress={() => openRoster(game, side)}
                testID={`rosters.team.${side}`}
              />
            );
          })}
        </DividedRows>
      </View>
    </>
  );
}

/** The game menu's way to both rosters. A team has no page until its first game has ended. */
export function RostersRow({ game }: { game: Game }): ReactNode {
  const navigation = useNavigation();
  return (
    <ActionRow
      icon={Users}
      title="Players"
      onPress={() => navigation.openSheet(<RostersSheet game={game} />)}
      testID="menu.players"
    />
  );
}
