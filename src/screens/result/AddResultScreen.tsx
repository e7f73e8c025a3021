import { useMemo, useRef, useState, type ReactNode } from 'react';
import { convertToLocalDateTime } from '../../domain/formatting/formatDate';
import type { Game } from '../../domain/game/game';
import {
  createResultForm,
  getCompetitionSport,
  type ResultForm,
} from '../../domain/setup/resultForm';
import { getSportDefaults } from '../../domain/setup/sportDefaults';
import { createBlankTeams, listRecentTeams } from '../../domain/teams/recentTeams';
import { useCloseScreen } from '../../navigation/NavigationContext';
import { addResult } from '../../state/actions/resultActions';
import { readClock } from '../../state/clock';
import { useCompetition } from '../../state/queries/useCompetitions';
import { useInitialListings } from '../../state/queries/useListings';
import { useStores } from '../../state/StoresContext';
import { Button } from '../../ui/controls/Button';
import { ResultFormFields } from './ResultFormFields';
import { ResultLayout } from './ResultLayout';
import { SavedResultsCard } from './SavedResultsCard';
import { useResultForm } from './useResultForm';

export function AddResultScreen({ competitionName }: { competitionName?: string }): ReactNode {
  const stores = useStores();
  const closeScreen = useCloseScreen();
  const competition = useCompetition(competitionName);
  // Saved results go after the games read at first, so that the chips keep their positions.
  const listings = useInitialListings();
  const [savedResults, setSavedResults] = useState<Game[]>([]);
  const earlierGames = useMemo(() => [...listings, ...savedResults], [listings, savedResults]);
  const [isTypingNames, setIsTypingNames] = useState(false);
  const savedFormRef = useRef<ResultForm>(null);
  const state = useResultForm(() =>
    createResultForm({
      ...(competition
        ? getCompetitionSport(competition)
        : getSportDefaults(listings[0]?.sport ?? '', listings)),
      teams: createBlankTeams(listRecentTeams(listings)),
      competition: competition?.name ?? null,
      playedAt: convertToLocalDateTime(readClock(stores).wallClockMs),
    }),
  );
  const isEverythingSaved = savedResults.length > 0 && !state.isEdited;

  /** Returns null if nothing was saved, as on the second tap of a double tap. */
  function saveForm(): Game | null {
    const isAlreadySaved = isEverythingSaved || savedFormRef.current === state.form;
    const fields = isAlreadySaved ? null : state.submitForm();
    if (!fields) {
      return null;
    }
    const game = addResult(stores, fields);
    if (game) {
      savedFormRef.current = state.form;
    }
    return game;
  }

  function saveAndClose(): void {
    const game = saveForm();
    if (game || isEverythingSaved) {
      closeScreen();
    }
  }

  function saveAndAddAnother(): void {
    const game = saveForm();
    if (game) {
      const recentTeams = listRecentTeams([...earlierGames, game]);
      // After a new team, the next one probably has no chip either.
      setIsTypingNames(recentTeams.length > listRecentTeams(earlierGames).length);
      setSavedResults([...savedResults, game]);
      state.resetForm(createResultForm({ ...state.form, teams: createBlankTeams(recentTeams) }));
    }
  }

  return (
    <ResultLayout
      title="Add a result"
      closeLabel={isEverythingSaved ? 'Done' : undefined}
      onSave={saveAndClose}
      secondaryButton={
        <Button
          label="Save and add another"
          variant="secondary"
          onPress={saveAndAddAnother}
          testID="result.saveAndAddAnother"
        />
      }
      formKey={savedResults.length}
    >
      <ResultFormFields state={state} earlierGames={earlierGames} autoFocus={isTypingNames} />
      {savedResults.length > 0 && <SavedResultsCard games={savedResults} />}
    </ResultLayout>
  );
}
