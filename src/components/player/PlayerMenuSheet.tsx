import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Player } from '../../domain/players/player';
import { formatPlayer } from '../../domain/players/playerNames';
import { comparePlayers, listTeamPlayers } from '../../domain/players/roster';
import { isolateName } from '../../domain/teams/names';
import { useNavigation, useSubmitSheet } from '../../navigation/NavigationContext';
import { editPlayer, mergePlayers, removePlayer } from '../../state/actions/teams/rosterActions';
import { usePlayerDirectory, usePlayers } from '../../state/queries/usePlayers';
import { useTeamColor } from '../../state/queries/useTeamColor';
import { useStores } from '../../state/StoresContext';
import { ActionRow } from '../../ui/controls/ListRow';
import { Divider } from '../../ui/layout/Card';
import { DividedRows } from '../../ui/layout/DividedRows';
import { SheetHeading } from '../../ui/layout/SheetHeading';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { ShirtNumber } from '../team/ShirtNumber';
import { PlayerFormSheet } from './PlayerFormSheet';

function MergeSheet({ player, teammates }: { player: Player; teammates: Player[] }): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const directory = usePlayerDirectory();
  const color = useTeamColor(player.teamName);
  const getName = ({ id }: Player): string => isolateName(directory.get(id)?.name ?? '');

  function confirmMerge(teammate: Player): void {
    navigation.openSheet(
      <ConfirmSheet
        title={`Merge ${getName(player)} into ${getName(teammate)}?`}
        message={`${getName(teammate)} gets every play and assist of both. This can’t be undone.`}
        confirmLabel="Merge"
        onConfirm={() => mergePlayers(stores, player, teammate)}
      />,
    );
  }

  return (
    <>
      <SheetHeading
        title={`Merge ${getName(player)}`}
        message="Choose the entry to keep. It gets the plays of both."
      />
      <View>
        <DividedRows>
          {teammates.map((teammate) => (
            <ActionRow
              key={teammate.id}
              leading={<ShirtNumber number={teammate.shirtNumber} color={color} />}
              title={getName(teammate)}
              onPress={() => confirmMerge(teammate)}
              testID="player.mergeTarget"
            />
          ))}
        </DividedRows>
      </View>
    </>
  );
}

/** Edits, merges, retires or deletes a player. */
export function PlayerMenuSheet({ player }: { player: Player }): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const submitSheet = useSubmitSheet();
  const teammates = listTeamPlayers(usePlayers(), player.teamName)
    .filter(({ id }) => id !== player.id)
    .sort(comparePlayers);
  const { isRetired } = player;

  function openForm(): void {
    navigation.openSheet(
      <PlayerFormSheet
        title="Edit player"
        player={player}
        onSave={(details) => editPlayer(stores, player, details)}
        onCancel={navigation.closeSheet}
      />,
    );
  }

  function confirmDeletion(): void {
    navigation.openSheet(
      <ConfirmSheet
        title={`Delete ${isolateName(formatPlayer(player))}?`}
        message="Their name is removed from every game. Their plays still count for the team. This can’t be undone."
        confirmLabel="Delete player"
        isDestructive
        onConfirm={() => removePlayer(stores, player)}
      />,
    );
  }

  return (
    <>
      <SheetHeading title={formatPlayer(player)} />
      <View>
        <ActionRow
          icon={Pencil}
          title="Edit number or name"
          onPress={openForm}
          testID="player.edit"
        />
        <Divider />
        <ActionRow
          icon={isRetired ? UserCheck : UserMinus}
          title={isRetired ? 'Back in the team' : 'Retire'}
          subtitle={
            isRetired ? 'Offer them after a play again' : 'Keep their plays, and stop offering them'
          }
          onPress={() => submitSheet(() => editPlayer(stores, player, { isRetired: !isRetired }))}
          testID="player.retire"
        />
        <Divider />
        {teammates.length > 0 && (
          <>
            <ActionRow
              icon={Merge}
              title="Merge with another player"
              subtitle="If you added them twice"
              onPress={() =>
                navigation.openSheet(<MergeSheet player={player} teammates={teammates} />)
              }
              testID="player.merge"
            />
            <Divider />
          </>
        )}
        <ActionRow
          icon={Trash2}
          title="Delete player"
          isDestructive
          onPress={confirmDeletion}
          testID="player.delete"
        />
      </View>
    </>
  );
}
