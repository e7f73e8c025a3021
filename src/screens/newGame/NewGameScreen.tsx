import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useOpenLiveGame } from '../../components/game/useOpenLiveGame';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { LayoutPicker } from '../../components/setup/LayoutPicker';
import { TeamsCard } from '../../components/setup/TeamsCard';
import { CancelButton, StackTitleBar, TitleBarButton } from '../../components/TitleBar';
import { findCompetitionError } from '../../domain/competitions/gameCompetition';
import { joinDetails } from '../../domain/formatting/format';
import { findTeamsError, parseSetup } from '../../domain/setup/gameSetup';
import { changeSportText, resolveSetup, type SetupChoices } from '../../domain/setup/newGameForm';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { startGame } from '../../state/actions/gameActions';
import { useCompetitions } from '../../state/queries/useCompetitions';
import { useNewGameDefaults } from '../../state/queries/useNewGameDefaults';
import { useStores } from '../../state/StoresContext';
import { Button } from '../../ui/controls/Button';
import type { TextFieldRef } from '../../ui/controls/TextField';
import { useContentLayout } from '../../ui/layout/layout';
import { Section } from '../../ui/layout/Section';
import { CompetitionNote } from './CompetitionNote';
import { OptionsCard } from './OptionsCard';
import { SportField } from './SportField';

export function NewGameScreen(): ReactNode {
  const stores = useStores();
  const { isShort } = useContentLayout();
  const openLiveGame = useOpenLiveGame();
  const competitions = useCompetitions();
  const { initialForm, listings, recentTeams } = useNewGameDefaults();
  const [form, setForm] = useState(initialForm);
  const sportInputRef: TextFieldRef = useRef(null);
  const setup = resolveSetup(form, listings);
  const competitionError = findCompetitionError(setup, competitions);
  const teamsError = findTeamsError(setup);
  const parsedSetup = competitionError === null ? parseSetup(setup) : null;
  useDiscardGuard(form !== initialForm);

  const handleSportText = useCallback(
    (text: string) => setForm((currentForm) => changeSportText(currentForm, text)),
    [],
  );

  function addChoices(choices: SetupChoices): void {
    setForm((currentForm) => ({ ...currentForm, choices: { ...currentForm.choices, ...choices } }));
  }

  function handleStart(): void {
    if (parsedSetup) {
      openLiveGame(() => startGame(stores, parsedSetup));
    }
  }

  const startProps = {
    label: 'Start',
    isDisabled: parsedSetup === null,
    onPress: handleStart,
    testID: 'newGame.start',
  };
  return (
    <Screen hasTextField testID="newGame">
      <StackTitleBar
        title={joinDetails('New Game', isShort ? setup.competition : null)}
        left={<CancelButton testID="newGame.cancel" />}
        right={isShort ? <TitleBarButton side="right" {...startProps} /> : null}
      />
      <ScreenScrollView>
        <TeamsCard
          teams={form.teams}
          onChange={(teams) => setForm((currentForm) => ({ ...currentForm, teams }))}
          error={teamsError}
          recentTeams={recentTeams}
          onSubmitNames={() => sportInputRef.current?.focus()}
          testIDPrefix="newGame"
        />
        <SportField
          text={form.sportText}
          listings={listings}
          inputRef={sportInputRef}
          onChangeText={handleSportText}
        />
        <Section title="Buttons">
          <LayoutPicker setup={setup} onChange={addChoices} />
        </Section>
        <OptionsCard
          setup={setup}
          competitionError={teamsError ? null : competitionError}
          onChange={addChoices}
        />
      </ScreenScrollView>
      {!isShort && (
        <ScreenFooter>
          {setup.competition !== null && <CompetitionNote competition={setup.competition} />}
          <Button {...startProps} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
