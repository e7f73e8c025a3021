import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Game } from '../../../domain/game/game';
import type { EventEntry } from '../../../domain/game/timeline';
import { getEventDefinition } from '../../../domain/sports/eventDefinitions';
import { getScoringSystem } from '../../../domain/sports/scoringSystems';
import { editTimelineEvent, removeTimelineEvent } from '../../../state/actions/correctionActions';
import { useStores } from '../../../state/StoresContext';
import { Chip } from '../../../ui/controls/Chip';
import { SPACING } from '../../../ui/theme/tokens';
import { CorrectionForm } from './CorrectionForm';

interface EventSheetProps {
  game: Game;
  entry: EventEntry;
}

export function EventSheet({ game, entry }: EventSheetProps): ReactNode {
  const stores = useStores();
  const [side, setSide] = useState(entry.side);
  const [type, setType] = useState(entry.type);
  return (
    <CorrectionForm
      title={getEventDefinition(getScoringSystem(game), entry.type).label}
      game={game}
      entry={entry}
      selectedSide={side}
      onSelectSide={setSide}
      onRemove={() => removeTimelineEvent(stores, game.id, entry.sequence)}
      onSave={() => editTimelineEvent(stores, game.id, entry.sequence, { side, type })}
    >
      <View role="radiogroup" aria-label="Play" style={styles.types}>
        {getScoringSystem(game).events.map(({ type: option, label }) => (
          <Chip
            key={option}
            label={label}
            isSelected={option === type}
            isOnSurface
            onPress={() => setType(option)}
            testID={`timeline.type.${option}`}
          />
        ))}
      </View>
    </CorrectionForm>
  );
}

const styles = StyleSheet.create({
  types: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginTop: -SPACING.xs,
    marginBottom: SPACING.sm,
  },
});
