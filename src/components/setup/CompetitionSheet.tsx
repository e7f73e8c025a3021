import { useState, type ReactNode } from 'react';
import {
  findCompetitionError,
  hasSameScoring,
  type CompetitionSetup,
} from '../../domain/competitions/gameCompetition';
import { findNameError, isSameName, sanitizeName } from '../../domain/teams/names';
import { useSubmitSheet } from '../../navigation/NavigationContext';
import { useCompetitions } from '../../state/queries/useCompetitions';
import { Chip, ChipGroup } from '../../ui/controls/Chip';
import { SheetHeading } from '../../ui/layout/SheetHeading';
import { NameForm } from '../sheets/NameForm';

interface CompetitionSheetProps {
  setup: CompetitionSetup;
  /** Receives a valid name, or null for none. Can return false to keep the sheet open. */
  onSelect(competition: string | null): boolean | void;
}

/** Picks one of the competitions that suit a game's scoring, or names a new one. */
export function CompetitionSheet({ setup, onSelect }: CompetitionSheetProps): ReactNode {
  const submitSheet = useSubmitSheet();
  const competitions = useCompetitions();
  const [text, setText] = useState(setup.competition ?? '');
  const names = competitions
    .filter((competition) => hasSameScoring(competition, setup))
    .map((competition) => competition.name)
    .reverse();
  const typedName = sanitizeName(text);
  const selectedName = names.find((name) => isSameName(name, typedName)) ?? (typedName || null);
  const findError = (competition: string | null): string | null =>
    findCompetitionError({ ...setup, competition }, competitions);

  function pickName(name: string | null): void {
    setText(name ?? '');
    if (findError(name) === null) {
      submitSheet(() => onSelect(name) !== false);
    }
  }

  return (
    <>
      <SheetHeading
        title="Competition"
        message={
          names.length === 0 ? 'Name a league or a cup, and its games get a table.' : undefined
        }
      />
      <NameForm
        label="Competition name"
        placeholder={names.length === 0 ? 'Such as U12 Spring' : 'Or name a new one'}
        value={text}
        onChangeText={setText}
        autoFocus={names.length === 0}
        error={findNameError(text) ?? findError(selectedName)}
        onSave={() => onSelect(selectedName) !== false}
      >
        {names.length > 0 && (
          <ChipGroup label="Competitions" role="radiogroup">
            {[null, ...names].map((name) => (
              <Chip
                key={name ?? ''}
                label={name ?? 'None'}
                isSelected={name === selectedName}
                isOnSurface
                onPress={() => pickName(name)}
                testID={name === null ? 'competition.none' : 'competition.option'}
              />
            ))}
          </ChipGroup>
        )}
      </NameForm>
    </>
  );
}
