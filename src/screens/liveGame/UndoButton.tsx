import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatEventName } from '../../domain/formatting/formatEvent';
import { getEventDefinition } from '../../domain/sports/eventDefinitions';
import type { EventDefinition } from '../../domain/sports/scoringSystem';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import { undoLastEvent } from '../../state/actions/live/undoActions';
import { useLiveGame, useStores } from '../../state/StoresContext';
import { Pressable } from '../../ui/controls/Pressable';
import { FittedText } from '../../ui/text/FittedText';
import { estimateTextWidth } from '../../ui/text/textWidth';
import { Icon } from '../../ui/theme/Icon';
import { Text, TYPOGRAPHY } from '../../ui/theme/Text';
import { useTeamPalette } from '../../ui/theme/theme';
import { MIN_FONT_SIZE, SPACING } from '../../ui/theme/tokens';

const ICON_SIZE = 20;

function chooseEventLabel({ label, shortLabel = label }: EventDefinition, width: number): string {
  const smallestFont = { ...TYPOGRAPHY.footnoteStrong, fontSize: MIN_FONT_SIZE };
  return estimateTextWidth(label, smallestFont) <= width ? label : shortLabel;
}

/** Names the event that it would void, in that team's color. */
export function UndoButton({ width }: { width: number }): ReactNode {
  const stores = useStores();
  const system = useLiveGame(getScoringSystem);
  const { eventName, type, color } = useLiveGame((game) => ({
    eventName: game.latestEvent && formatEventName(game, game.latestEvent),
    type: game.latestEvent?.type,
    color: game.teams[game.latestEvent?.side ?? 1].color,
  }));
  const palette = useTeamPalette(color);
  const definition = type === undefined ? null : getEventDefinition(system, type);
  const textWidth = width - ICON_SIZE - SPACING.xs;

  return (
    <Pressable
      label={eventName ? `Undo ${eventName}` : 'Undo'}
      isDisabled={!definition}
      isRapid
      feedback="opacity"
      onPress={() => undoLastEvent(stores)}
      style={[styles.button, { width }]}
      testID="live.undo"
    >
      <Icon glyph={Undo2} size={ICON_SIZE} />
      <View>
        <Text variant="footnoteStrong">Undo</Text>
        {definition && (
          <FittedText
            text={chooseEventLabel(definition, textWidth)}
            variant="footnoteStrong"
            width={textWidth}
            color={palette.text}
            testID="live.undoEvent"
          />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
});
