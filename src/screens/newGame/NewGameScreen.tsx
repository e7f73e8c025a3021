import { useRef, useState, type ReactNode } from 'react';
import { ButtonLayoutPicker } from '../../components/game/ButtonLayoutPicker';
import { useOpenLiveGame } from '../../components/game/useOpenLiveGame';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { StackTitleBar, TitleBarButton } from '../../components/TitleBar';
import type { GameSetup } from '../../domain/game/game';
import { parseSetup } from '../../domain/game/gameSetup';
import { suggestTeams } from '../../domain/game/listings';
import { SIDES, type Side } from '../../domain/game/sides';
import { replaceTeam } from '../../domain/teams/team';
import { useCloseScreen } from '../../navigation/NavigationContext';
import { startGame } from '../../state/actions/gameActions';
import { useNewGameDefaults } from '../../state/queries/useNewGameDefaults';
import { useStores } from '../../state/StoresContext';
import { Button } from '../../ui/controls/Button';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import type { TextFieldRef } from '../../ui/controls/TextField';
import { useContentLayout } from '../../ui/layout/layout';
import { Section } from '../../ui/layout/Section';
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
  const defaults = useNewGameDefaults();
  const [form, setForm] = useState(defaults.setup);
  // The opponent changes most often, so its field offers recent teams first.
  const [suggestedSide, setSuggestedSide] = useState<Side>(2);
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
        {SIDES.map((side) => (
          <TeamField
            key={side}
            side={side}
            teams={form.teams}
            suggestions={
              side === suggestedSide ? suggestTeams(defaults.recentTeams, form.teams, side) : []
            }
            onChange={(identity) => updateForm({ teams: replaceTeam(form.teams, side, identity) })}
            onFocus={() => setSuggestedSide(side)}
            inputRef={side === 2 ? team2InputRef : undefined}
            onSubmitEditing={() => (side === 1 ? team2InputRef : sportInputRef).current?.focus()}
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
