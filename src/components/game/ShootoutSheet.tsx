import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { findShootoutError, parseShootout } from '../../domain/game/shootout';
import { getOpponent, mapSides, SIDES, type BySide } from '../../domain/game/sides';
import { getDistinctName } from '../../domain/teams/names';
import type { TeamIdentity } from '../../domain/teams/team';
import { useSubmitSheet } from '../../navigation/NavigationContext';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { Button } from '../../ui/controls/Button';
import { InlineError } from '../../ui/controls/InlineError';
import { NumberField } from '../../ui/controls/NumberField';
import { SheetHeading } from '../../ui/layout/SheetHeading';
import { SPACING } from '../../ui/theme/tokens';
import { SheetButtons } from '../sheets/SheetButtons';
import { Crest } from '../team/Crest';
import { TeamName } from '../team/TeamName';

interface ShootoutSheetProps {
  teams: BySide<TeamIdentity>;
  shootout: BySide<number> | null;
  saveLabel?: string;
  /** Returns false to keep the sheet open with its numbers. */
  onSave(shootout: BySide<number>): boolean;
  /** Adds a Remove button while `shootout` is not null. Returns false to keep the sheet open. */
  onRemove?(): boolean;
}

export function ShootoutSheet({
  teams,
  shootout,
  saveLabel = 'Save',
  onSave,
  onRemove,
}: ShootoutSheetProps): ReactNode {
  const submitSheet = useSubmitSheet();
  const secondInputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const initialTexts = mapSides((side) => String(shootout?.[side] ?? ''));
  const [texts, setTexts] = useState(initialTexts);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const error = isSubmitted ? findShootoutError(texts) : null;
  useDiscardGuard(SIDES.some((side) => texts[side] !== initialTexts[side]));

  function saveShootout(): boolean {
    setIsSubmitted(true);
    const parsedShootout = parseShootout(texts);
    if (parsedShootout === null) {
      return false;
    }
    return onSave(parsedShootout);
  }

  return (
    <>
      <SheetHeading title="Shootout" message="How many did each team score?" />
      {SIDES.map((side) => (
        <View key={side} style={styles.row}>
          <Crest identity={teams[side]} size={32} />
          <TeamName
            name={teams[side].name}
            opponentName={teams[getOpponent(side)].name}
            variant="labelLarge"
            maxLines={2}
            style={styles.name}
          />
          <NumberField
            label={`${getDistinctName(teams, side)} shootout score`}
            value={texts[side]}
            onChangeText={(text) => setTexts((current) => ({ ...current, [side]: text }))}
            isScore
            hasError={error?.sides.includes(side)}
            inputRef={side === 2 ? secondInputRef : undefined}
            returnKeyType={side === 1 ? 'next' : 'done'}
            onSubmitEditing={
              side === 1 ? () => secondInputRef.current?.focus() : () => submitSheet(saveShootout)
            }
            testID={`shootout.score.${side}`}
          />
        </View>
      ))}
      <InlineError message={error?.message ?? null} />
      <SheetButtons confirmLabel={saveLabel} onConfirm={saveShootout} />
      {shootout && onRemove && (
        <Button
          label="Remove shootout"
          variant="dangerMuted"
          onPress={() => submitSheet(onRemove)}
          testID="shootout.remove"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});
