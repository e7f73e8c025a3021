import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { formatDuration, joinDetails } from '../../domain/formatting/format';
import type { EventType, StatEvent } from '../../domain/game/events';
import type { Game } from '../../domain/game/game';
import { getPeriodElapsedMs, getPeriodName } from '../../domain/periods/periods';
import { canHavePlayer, type PlayerField } from '../../domain/players/attribution';
import { canHaveRoster } from '../../domain/players/roster';
import { getEventDefinition, hasPasses } from '../../domain/sports/eventDefinitions';
import type { EventRole, ScoringSystem } from '../../domain/sports/scoringSystem';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import { getDistinctName, isolateName } from '../../domain/teams/names';
import { useNavigation, useSubmitSheet } from '../../navigation/NavigationContext';
import {
  setEventNewPlayer,
  setEventPlayer,
  setScoreKind,
} from '../../state/actions/teams/attributionActions';
import { useStores } from '../../state/StoresContext';
import { Button } from '../../ui/controls/Button';
import { ButtonPair } from '../../ui/controls/ButtonPair';
import { SheetHeading } from '../../ui/layout/SheetHeading';
import { SheetCancelButton } from '../sheets/SheetButtons';
import { AutoAskRow } from './AutoAskRow';
import { NameTeamSheet } from './NameTeamSheet';
import { PlayerFormSheet } from './PlayerFormSheet';
import { PlayerGrid } from './PlayerGrid';
import { ScoreKindChips } from './ScoreKindChips';

function getTitle(system: ScoringSystem, type: EventType, field: PlayerField): string {
  if (field === 'assistPlayerId') {
    return 'Who assisted?';
  }
  const titles: Partial<Record<EventRole, string>> = {
    score: 'Who scored?',
    savedShot: 'Who shot?',
    miss: 'Who missed?',
  };
  return titles[getEventDefinition(system, type).role] ?? 'Who was it?';
}

/** Formats as "Hawks · 1st half, 38:12". The event is named unless "Who scored?" says it all. */
function formatEventDetail(
  game: Game,
  { side, type, period, occurredAt, isCorrection }: StatEvent,
): string {
  const system = getScoringSystem(game);
  const { role, label } = getEventDefinition(system, type);
  const teamName = getDistinctName(game.teams, side);
  if (role !== 'score' || system.scoreNoun !== 'goal') {
    return joinDetails(teamName, label);
  }
  const time = isCorrection
    ? ''
    : `, ${formatDuration(getPeriodElapsedMs(game, period, occurredAt))}`;
  return joinDetails(teamName, getPeriodName(game, period) + time);
}

interface PlayerSheetProps {
  game: Game;
  event: StatEvent;
  field: PlayerField;
  /** True on Live Game, where "Ask after every play" applies. */
  hasAutoAskSwitch?: boolean;
  /** Called with the changed game and event when a choice closes the sheet. */
  onSaved?(game: Game, event: StatEvent): void;
}

/** Asks who made or assisted an event that is already saved. One tap saves and closes. */
export function PlayerSheet({
  field,
  hasAutoAskSwitch = false,
  onSaved,
  ...props
}: PlayerSheetProps): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const submitSheet = useSubmitSheet();
  const [game, setGame] = useState(props.game);
  const [event, setEvent] = useState(props.event);
  const [isAdding, setIsAdding] = useState(false);
  const system = getScoringSystem(game);
  const key = { gameId: game.id, sequence: event.sequence };
  const teamName = game.teams[event.side].name;
  const heading = {
    title: getTitle(system, event.type, field),
    detail: formatEventDetail(game, event),
  };

  function reportSave(savedEvent: StatEvent | null): boolean {
    if (savedEvent) {
      onSaved?.(game, savedEvent);
    }
    return savedEvent !== null;
  }

  function selectPlayer(playerId: string | null): void {
    submitSheet(() => reportSave(setEventPlayer(stores, key, field, playerId)));
  }

  /** A kind that still has a scorer leaves the sheet open. */
  function selectKind(type: EventType): void {
    if (canHavePlayer(system, type)) {
      setEvent(setScoreKind(stores, key, type) ?? event);
    } else {
      submitSheet(() => reportSave(setScoreKind(stores, key, type)));
    }
  }

  function showPlayers(nextGame: Game): void {
    Keyboard.dismiss();
    setGame(nextGame);
    setIsAdding(false);
  }

  const kindChips = field === 'playerId' && (
    <ScoreKindChips game={game} event={event} onSelect={selectKind} />
  );
  if (!canHaveRoster(game.teams, event.side)) {
    return (
      <NameTeamSheet game={game} side={event.side} onNamed={showPlayers}>
        {kindChips}
      </NameTeamSheet>
    );
  }
  if (isAdding) {
    return (
      <PlayerFormSheet
        {...heading}
        onSave={(details) => reportSave(setEventNewPlayer(stores, key, field, details))}
        onCancel={() => showPlayers(game)}
      />
    );
  }
  return (
    <>
      <SheetHeading {...heading} />
      <PlayerGrid
        game={game}
        event={event}
        field={field}
        onSelect={selectPlayer}
        onAdd={() => setIsAdding(true)}
      />
      {kindChips}
      {hasAutoAskSwitch && (
        <AutoAskRow
          teamName={teamName}
          subtitle={`For ${isolateName(teamName)}${hasPasses(system) ? ', except passes' : ''}`}
        />
      )}
      {event[field] === null ? (
        <Button
          label={event.type === props.event.type ? 'Skip' : 'Done'}
          variant="secondary"
          onPress={navigation.closeSheet}
          testID="player.skip"
        />
      ) : (
        <ButtonPair>
          <SheetCancelButton testID="player.cancel" />
          <Button
            label={field === 'playerId' ? 'No player' : 'No assist'}
            variant="secondary"
            onPress={() => selectPlayer(null)}
            testID="player.clear"
          />
        </ButtonPair>
      )}
    </>
  );
}
