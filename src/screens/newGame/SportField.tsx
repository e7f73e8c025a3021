import type { ReactNode } from 'react';
import type { GameSetup } from '../../domain/game/game';
import { SPORT_PRESETS } from '../../domain/game/gameSetup';
import { findNameError, isSameName } from '../../domain/teams/names';
import { Chip, ChipRow } from '../../ui/controls/Chip';
import { InlineError } from '../../ui/controls/InlineError';
import { Section } from '../../ui/layout/Section';
import { TextField, type TextFieldRef } from '../../ui/controls/TextField';

interface SportFieldProps {
  text: string;
  inputRef: TextFieldRef;
  onChange(changes: Partial<GameSetup>): void;
}

export function SportField({ text, inputRef, onChange }: SportFieldProps): ReactNode {
  const error = findNameError(text);
  return (
    <Section title="Sport (optional)">
      <TextField
        label="Sport"
        placeholder="Type one or pick below"
        value={text}
        onChangeText={(sport) => onChange({ sport })}
        hasError={error !== null}
        inputRef={inputRef}
        testID="newGame.sport"
      />
      <InlineError message={error} />
      <ChipRow label="Sports">
        {SPORT_PRESETS.map((preset) => (
          <Chip
            key={preset.sport}
            label={preset.sport}
            isSelected={isSameName(preset.sport, text)}
            onPress={() => onChange(preset)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
