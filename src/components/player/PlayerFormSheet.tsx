import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlayerDetails } from '../../domain/players/player';
import { useSubmitSheet } from '../../navigation/NavigationContext';
import { Button } from '../../ui/controls/Button';
import { ButtonPair } from '../../ui/controls/ButtonPair';
import { useContentLayout } from '../../ui/layout/layout';
import { SheetHeading, type SheetHeadingProps } from '../../ui/layout/SheetHeading';
import { SPACING } from '../../ui/theme/tokens';
import { PlayerFields, usePlayerForm, type FocusRequest } from './PlayerFields';

const NUMBER_FOCUS: FocusRequest = { field: 'shirtNumber' };

interface PlayerFormSheetProps extends SheetHeadingProps {
  player?: PlayerDetails;
  /** Returns false to keep the sheet open with its text. */
  onSave(details: PlayerDetails): boolean;
  onCancel(): void;
}

/** Adds a player, or edits `player`. In a short window the buttons are beside the fields. */
export function PlayerFormSheet({
  player,
  onSave,
  onCancel,
  ...heading
}: PlayerFormSheetProps): ReactNode {
  const submitSheet = useSubmitSheet();
  const { isShort } = useContentLayout();
  const form = usePlayerForm({ shirtNumber: player?.shirtNumber ?? '', name: player?.name ?? '' });

  function handleSave(): void {
    const details = form.submit();
    if (details) {
      submitSheet(() => onSave(details));
    }
  }

  return (
    <>
      <SheetHeading {...heading} />
      <View style={[styles.group, isShort && styles.row]}>
        <View style={isShort && styles.fields}>
          <PlayerFields
            form={form}
            focusRequest={NUMBER_FOCUS}
            returnKeyType="done"
            onSubmit={handleSave}
          />
        </View>
        <View style={isShort && styles.buttons}>
          <ButtonPair>
            <Button label="Cancel" variant="secondary" onPress={onCancel} testID="player.cancel" />
            <Button label="Save" onPress={handleSave} testID="player.save" />
          </ButtonPair>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  fields: { flex: 4 },
  buttons: { flex: 3 },
});
