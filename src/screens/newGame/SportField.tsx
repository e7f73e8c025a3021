import { memo, useState, type ReactNode } from 'react';
import { SportChips } from '../../components/setup/SportChips';
import type { GameListing } from '../../domain/game/game';
import { suggestSports } from '../../domain/sports/sportSuggestions';
import { findNameError } from '../../domain/teams/names';
import { ChipRow } from '../../ui/controls/Chip';
import { InlineError } from '../../ui/controls/InlineError';
import { TextField, type TextFieldRef } from '../../ui/controls/TextField';
import { Section } from '../../ui/layout/Section';

interface SportFieldProps {
  text: string;
  listings: GameListing[];
  inputRef: TextFieldRef;
  onChangeText(text: string): void;
}

/** Memoized, so that typing a team's name does not re-render every sport's chip. */
export const SportField = memo(function SportField({
  text,
  listings,
  inputRef,
  onChangeText,
}: SportFieldProps): ReactNode {
  // The chips follow only what was typed, so that tapping one never moves it.
  const [sports, setSports] = useState(() => suggestSports(text, listings));
  const error = findNameError(text);
  return (
    <Section title="Sport (optional)">
      <TextField
        label="Sport"
        placeholder="Type one or pick below"
        value={text}
        onChangeText={(typedText) => {
          setSports(suggestSports(typedText, listings));
          onChangeText(typedText);
        }}
        hasError={error !== null}
        inputRef={inputRef}
        testID="newGame.sport"
      />
      <InlineError message={error} />
      {/* A new key returns the row to its start, where the best match is. */}
      <ChipRow key={sports[0]?.name} label="Sports">
        <SportChips sports={sports} text={text} onSelect={onChangeText} />
      </ChipRow>
    </Section>
  );
});
