import { useMemo } from 'react';
import { PlayerSheet } from '../../components/player/PlayerSheet';
import { joinDetails } from '../../domain/formatting/format';
import { formatEventName } from '../../domain/formatting/formatEvent';
import type { StatEvent } from '../../domain/game/events';
import type { Game } from '../../domain/game/game';
import {
  canHaveAssist,
  canHavePlayer,
  getPromptKind,
  type PlayerField,
} from '../../domain/players/attribution';
import { findPlayer } from '../../domain/players/playerNames';
import { canHaveRoster, isAutoAskTeam, listActivePlayers } from '../../domain/players/roster';
import { getEventDefinition } from '../../domain/sports/eventDefinitions';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import { isolateName } from '../../domain/teams/names';
import type { Navigation } from '../../navigation/navigation';
import { useNavigation } from '../../navigation/NavigationContext';
import { readEvent } from '../../state/actions/teams/attributionActions';
import { showToast } from '../../state/feedback';
import { getPlayerDirectory } from '../../state/queries/usePlayers';
import { requireLiveGame, type Stores, type Toast, type ToastAction } from '../../state/stores';
import { useStores } from '../../state/StoresContext';

/** Returns the "Who?" toast for an event that was just saved, or null. It can open the sheet instead. */
type PlayerPrompt = (game: Game, event: StatEvent) => Toast | null;

function createPlayerPrompt(stores: Stores, navigation: Navigation): PlayerPrompt {
  function openPlayerSheet(game: Game, event: StatEvent, field: PlayerField): void {
    navigation.openSheet(
      <PlayerSheet
        game={game}
        event={event}
        field={field}
        hasAutoAskSwitch
        onSaved={(savedGame, savedEvent) => confirmChoice(savedGame, savedEvent, field)}
      />,
      { isRapid: isAutoAskTeam(stores.settingsStore.getState(), game.teams[event.side].name) },
    );
  }

  /** The event is read again on a press, because Timeline can give it a player meanwhile. */
  function createAction(
    label: string,
    game: Game,
    { sequence }: StatEvent,
    field: PlayerField,
  ): ToastAction {
    function handlePress(): void {
      const event = readEvent(stores, { gameId: game.id, sequence });
      if (event) {
        openPlayerSheet(requireLiveGame(stores.gameStore.getState()), event, field);
      }
    }
    return { label, onPress: handlePress, survives: ['clock', 'pass'] };
  }

  /** Names the choice, so that a wrong one is noticed. A toast that outranks Who? stays instead. */
  function confirmChoice(game: Game, event: StatEvent, field: PlayerField): void {
    if (stores.toastStore.getState().toast?.action) {
      return;
    }
    const system = getScoringSystem(game);
    const directory = getPlayerDirectory(stores.rosterStore.getState().players, true);
    const player = findPlayer(directory, event[field]);
    const label = field === 'playerId' ? getEventDefinition(system, event.type).label : 'Assist';
    showToast(stores, {
      kind: 'info',
      message: joinDetails(player && isolateName(player.name), label),
      action:
        field === 'playerId' && canHaveAssist(system, event.type)
          ? createAction('Assist?', game, event, 'assistPlayerId')
          : createAction('Change', game, event, field),
    });
  }

  return (game, event) => {
    const system = getScoringSystem(game);
    if (!canHavePlayer(system, event.type)) {
      return null;
    }
    const teamName = game.teams[event.side].name;
    const hasRoster = canHaveRoster(game.teams, event.side);
    const promptKind = getPromptKind(system, event.type, {
      hasPlayers:
        hasRoster && listActivePlayers(stores.rosterStore.getState().players, teamName).length > 0,
      isAutoAsk: hasRoster && isAutoAskTeam(stores.settingsStore.getState(), teamName),
    });
    if (promptKind === 'sheet') {
      openPlayerSheet(game, event, 'playerId');
    }
    if (promptKind !== 'toast') {
      return null;
    }
    return {
      kind: 'info',
      message: formatEventName(game, event),
      action: createAction('Who?', game, event, 'playerId'),
    };
  };
}

/** The result is stable, subscribes to no store and reads nothing from the database. */
export function usePlayerPrompt(): PlayerPrompt {
  const stores = useStores();
  const navigation = useNavigation();
  return useMemo(() => createPlayerPrompt(stores, navigation), [stores, navigation]);
}
