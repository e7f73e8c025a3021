import { useState, type ReactNode } from 'react';
import { PlayerSheet } from '../../../components/player/PlayerSheet';
import {
  applyCorrection,
  hasCorrectedField,
  type EventCorrection,
} from '../../../domain/corrections/corrections';
import type { StatEvent } from '../../../domain/game/events';
import type { Game } from '../../../domain/game/game';
import type { PlayerField } from '../../../domain/players/attribution';
import { getEventDefinition } from '../../../domain/sports/eventDefinitions';
import { getScoringSystem } from '../../../domain/sports/scoringSystems';
import { formatEventTime } from '../../../domain/timeline/timeline';
import { useNavigation } from '../../../navigation/NavigationContext';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import {
  editTimelineEvent,
  removeTimelineEvent,
} from '../../../state/actions/corrections/correctionActions';
import { useStores } from '../../../state/StoresContext';
import { CorrectionForm } from './CorrectionForm';
import { PeriodField, PlayerRows, TypeField } from './eventFields';

interface EventSheetProps {
  game: Game;
  event: StatEvent;
}

export function EventSheet({ game, event }: EventSheetProps): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const [correction, setCorrection] = useState<EventCorrection>({});
  const draft = applyCorrection(game, event, correction);
  useDiscardGuard(hasCorrectedField(event, draft));

  function changeDraft(changes: EventCorrection): void {
    setCorrection((current) => ({ ...current, ...changes }));
  }

  function saveDraft(): boolean {
    return editTimelineEvent(stores, game.id, event.sequence, correction);
  }

  /** The player sheet replaces this one, so the draft is saved first. */
  function openPlayerSheet(field: PlayerField): void {
    if (saveDraft()) {
      navigation.openSheet(<PlayerSheet game={game} event={draft} field={field} />);
    }
  }

  return (
    <CorrectionForm
      title={getEventDefinition(getScoringSystem(game), event.type).label}
      game={game}
      period={event.period}
      time={formatEventTime(game, event).toLowerCase()}
      selectedSide={draft.side}
      onSelectSide={(side) => changeDraft({ side })}
      onRemove={() => removeTimelineEvent(stores, game.id, event.sequence)}
      onSave={saveDraft}
    >
      <TypeField game={game} event={draft} onSelect={(type) => changeDraft({ type })} />
      <PeriodField game={game} event={draft} onSelect={(period) => changeDraft({ period })} />
      <PlayerRows game={game} event={draft} onSelect={openPlayerSheet} />
    </CorrectionForm>
  );
}
