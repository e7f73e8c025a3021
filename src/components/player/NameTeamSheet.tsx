import { useState, type PropsWithChildren, type ReactNode } from 'react';
import type { Game } from '../../domain/game/game';
import type { Side } from '../../domain/game/sides';
import { findRosterNameError } from '../../domain/players/playerForm';
import { findNameError, isFallbackName, parseTeamName } from '../../domain/teams/names';
import { nameGameTeam } from '../../state/actions/teams/rosterActions';
import { useStores } from '../../state/StoresContext';
import { SheetHeading } from '../../ui/layout/SheetHeading';
import { NameForm } from '../sheets/NameForm';

interface NameTeamSheetProps {
  game: Game;
  side: Side;
  /** Called with the renamed game. The sheet stays open. */
  onNamed(game: Game): void;
}

/** Asks for the name that a team needs before it can have players. See `canHaveRoster`. */
export function NameTeamSheet({
  game,
  side,
  onNamed,
  children,
}: PropsWithChildren<NameTeamSheetProps>): ReactNode {
  const stores = useStores();
  const { name } = game.teams[side];
  const isUnnamed = isFallbackName(name);
  const [text, setText] = useState(isUnnamed ? '' : name);
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const error = findRosterNameError(game.teams, side, text);

  function saveName(): boolean {
    setSubmittedText(text);
    if (error !== null) {
      return false;
    }
    const renamedGame = nameGameTeam(stores, game.id, side, parseTeamName(text, side));
    if (renamedGame) {
      onNamed(renamedGame);
    }
    return false;
  }

  return (
    <>
      <NameForm
        label="Team name"
        placeholder="Team name"
        value={text}
        onChangeText={setText}
        autoFocus
        error={text === submittedText ? error : findNameError(text)}
        saveLabel="Next"
        onSave={saveName}
      >
        <SheetHeading
          title={isUnnamed ? `What is ${name} called?` : 'Name this team first'}
          message={
            isUnnamed
              ? 'Players are kept under their team’s name, ready for its next game.'
              : 'Both teams have the same name. Change this one, so that each keeps its own players.'
          }
        />
      </NameForm>
      {children}
    </>
  );
}
