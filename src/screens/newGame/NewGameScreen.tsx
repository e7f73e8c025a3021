import { useRef, useState, type ReactNode } from 'react';
import { ButtonLayoutPicker } from '../../components/ButtonLayoutPicker';
import { useOpenLiveGame } from '../../components/useOpenLiveGame';
import type { GameSetup } from '../../domain/game';
import { parseSetup } from '../../domain/gameSetup';
import { suggestTeams } from '../../domain/history';
import { replaceTeam, TEAMS, type Team } from '../../domain/team';
import { useCloseScreen } from '../../navigation/NavigationContext';
import { startGame } from '../../state/gameActions';
import { useStores } from '../../state/StoresContext';
import { Button } from '../../ui/Button';
import { useContentLayout } from '../../ui/layout';
import { Screen, ScreenFooter, ScreenScrollView } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import type { TextFieldRef } from '../../ui/TextField';
import { StackTitleBar, TitleBarButton } from '../../ui/TitleBar';
import { loadInitialForm } from './initialForm';
import { SportField } from './SportField';
import { TeamField } from './TeamField';

const PERIOD_OPTIONS = [
  { value: 1, label: '1 period' },
  { value: 2, label: 'Halves' },
  { value: 3, label: '3 periods' },
  { value: 4, label: 'Quarters' },
];

export function NewGameScreen(): ReactNode {
  const stores = useStores();
  const closeScreen = useCloseScreen();
  const { isShort } = useContentLayout();
  const openLiveGame = useOpenLiveGame();
  const [initialForm] = useState(() => loadInitialForm(stores.database));
  const [form, setForm] = useState(initialForm.setup);
  // The opponent changes most often, so its field offers recent teams first.
  const [suggestedTeam, setSuggestedTeam] = useState<Team>(2);
  const team2InputRef: TextFieldRef = useRef(null);
  const sportInputRef: TextFieldRef = useRef(null);
  const setup = parseSetup(form);

  function updateForm(changes: Partial<GameSetup>): void {
    setForm((currentForm) => ({ ...currentForm, ...changes }));
  }

  function handleStart(): void {
    if (setup) {
      openLiveGame(() => startGame(stores, setup));
    }
  }

  const startProps = {
    label: 'Start',
    isDisabled: setup === null,
    onPress: handleStart,
    testID: 'newGame.start',
  };
  return (
    <Screen hasTextField testID="newGame">
      <StackTitleBar
        title="New Game"
        left={
          <TitleBarButton
            side="left"
            label="Cancel"
            onPress={closeScreen}
            testID="newGame.cancel"
          />
        }
        right={isShort ? <TitleBarButton side="right" {...startProps} /> : null}
      />
      <ScreenScrollView>
        {TEAMS.map((team) => (
          <TeamField
            key={team}
            team={team}
            teams={form.teams}
            suggestions={
              team === suggestedTeam ? suggestTeams(initialForm.recentTeams, form.teams, team) : []
            }
            onChange={(identity) => updateForm({ teams: replaceTeam(form.teams, team, identity) })}
            onFocus={() => setSuggestedTeam(team)}
            inputRef={team === 2 ? team2InputRef : undefined}
            onSubmitEditing={() => (team === 1 ? team2InputRef : sportInputRef).current?.focus()}
          />
        ))}
        <SportField text={form.sport ?? ''} inputRef={sportInputRef} onChange={updateForm} />
        <Section title="Played in">
          <SegmentedControl
            label="Played in"
            options={PERIOD_OPTIONS}
            value={form.regulationPeriodCount}
            onChange={(regulationPeriodCount) => updateForm({ regulationPeriodCount })}
            testIDPrefix="newGame.periods"
          />
        </Section>
        <Section title="Buttons">
          <ButtonLayoutPicker setup={form} onChange={updateForm} />
        </Section>
      </ScreenScrollView>
      {!isShort && (
        <ScreenFooter>
          <Button {...startProps} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
