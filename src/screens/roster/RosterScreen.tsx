import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AutoAskRow } from '../../components/player/AutoAskRow';
import {
  PlayerFields,
  usePlayerForm,
  type FocusRequest,
} from '../../components/player/PlayerFields';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackTitleBar, TitleBarButton } from '../../components/TitleBar';
import { formatCount } from '../../domain/formatting/format';
import { EMPTY_PLAYER_FORM, type PlayerForm } from '../../domain/players/playerForm';
import { formatPlayer } from '../../domain/players/playerNames';
import { comparePlayers, listTeamPlayers } from '../../domain/players/roster';
import { isolateName } from '../../domain/teams/names';
import { useCloseScreen } from '../../navigation/NavigationContext';
import { addPlayer } from '../../state/actions/teams/rosterActions';
import { showToast } from '../../state/feedback';
import { usePlayers } from '../../state/queries/usePlayers';
import { useTeamColor } from '../../state/queries/useTeamColor';
import { useStores } from '../../state/StoresContext';
import { Button } from '../../ui/controls/Button';
import { Card } from '../../ui/layout/Card';
import { useContentLayout } from '../../ui/layout/layout';
import { Text } from '../../ui/theme/Text';
import { MIN_TARGET_SIZE } from '../../ui/theme/tokens';
import { RosterList } from './RosterList';

export function RosterScreen({ teamName }: { teamName: string }): ReactNode {
  const stores = useStores();
  const closeScreen = useCloseScreen();
  const { isShort } = useContentLayout();
  const color = useTeamColor(teamName);
  const roster = listTeamPlayers(usePlayers(), teamName).sort(comparePlayers);
  const form = usePlayerForm();
  const [focusRequest, setFocusRequest] = useState<FocusRequest | null>(
    roster.length === 0 ? { field: 'shirtNumber' } : null,
  );
  const savedValuesRef = useRef<PlayerForm>(null);

  /** The keyboard stays open, on the field with which this player began. */
  function addTypedPlayer(): boolean {
    // The second tap of a double tap can arrive before the cleared form renders.
    const details = savedValuesRef.current === form.values ? null : form.submit();
    if (!details) {
      return false;
    }
    const player = addPlayer(stores, teamName, details);
    if (!player) {
      return false;
    }
    savedValuesRef.current = form.values;
    form.setValues(EMPTY_PLAYER_FORM);
    setFocusRequest({ field: details.shirtNumber === null ? 'name' : 'shirtNumber' });
    showToast(stores, { kind: 'success', message: `Added ${isolateName(formatPlayer(details))}` });
    return true;
  }

  function handleDone(): void {
    const isBlank = `${form.values.shirtNumber}${form.values.name}`.trim() === '';
    if (isBlank) {
      closeScreen();
      return;
    }
    const isAdded = addTypedPlayer();
    if (isAdded) {
      closeScreen();
    }
  }

  // In a short window it is beside the fields, where the keyboard does not cover it.
  const addButton = (
    <Button
      label="Add player"
      icon={Plus}
      onPress={addTypedPlayer}
      style={styles.addButton}
      testID="player.save"
    />
  );
  const activePlayers = roster.filter((player) => !player.isRetired);
  return (
    <Screen hasTextField testID="roster">
      <StackTitleBar
        title={teamName}
        right={
          <TitleBarButton side="right" label="Done" onPress={handleDone} testID="roster.done" />
        }
      />
      <ScreenScrollView>
        <Card title="Add a player">
          <PlayerFields
            form={form}
            focusRequest={focusRequest}
            returnKeyType="next"
            onSubmit={addTypedPlayer}
          >
            {isShort && addButton}
          </PlayerFields>
          {!isShort && addButton}
        </Card>
        {roster.length === 0 ? (
          <Text variant="caption" isMuted align="center">
            A shirt number, a name or both. Names stay on this phone unless you share them.
          </Text>
        ) : (
          <Card>
            <AutoAskRow teamName={teamName} subtitle="A full box score in two taps a play" />
          </Card>
        )}
        <RosterList
          title={formatCount(activePlayers.length, 'player')}
          players={activePlayers}
          color={color}
        />
        <RosterList
          title="Retired"
          players={roster.filter((player) => player.isRetired)}
          color={color}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  addButton: { minHeight: MIN_TARGET_SIZE },
});
