import { useState, type ReactNode } from 'react';
import { NameForm } from '../../components/sheets/NameForm';
import { ColorGrid } from '../../components/team/ColorGrid';
import type { Game } from '../../domain/game/game';
import { getOpponent, type Side } from '../../domain/game/sides';
import { FALLBACK_NAMES, findNameError, parseSport, parseTeamName } from '../../domain/teams/names';
import { replaceTeam } from '../../domain/teams/team';
import { changeGameSetup } from '../../state/actions/gameActions';
import { useStores } from '../../state/StoresContext';
import { SheetHeading } from '../../ui/layout/SheetHeading';

export function EditTeamSheet({ game, side }: { game: Game; side: Side }): ReactNode {
  const stores = useStores();
  const [name, setName] = useState(game.teams[side].name);
  const [color, setColor] = useState(game.teams[side].color);

  function saveTeam(): boolean {
    const teams = replaceTeam(game.teams, side, { name: parseTeamName(name, side), color });
    return changeGameSetup(stores, game.id, { teams });
  }

  return (
    <>
      <SheetHeading title="Name and colour" />
      <NameForm
        label="Team name"
        placeholder={FALLBACK_NAMES[side]}
        value={name}
        onChangeText={setName}
        error={findNameError(name)}
        onSave={saveTeam}
      >
        <ColorGrid
          selectedColor={color}
          opponentColor={game.teams[getOpponent(side)].color}
          onSelect={setColor}
        />
      </NameForm>
    </>
  );
}

export function EditSportSheet({ game }: { game: Game }): ReactNode {
  const stores = useStores();
  const [sport, setSport] = useState(game.sport ?? '');
  return (
    <>
      <SheetHeading title="Sport" />
      <NameForm
        label="Sport"
        placeholder="Optional"
        value={sport}
        onChangeText={setSport}
        autoFocus
        error={findNameError(sport)}
        onSave={() => changeGameSetup(stores, game.id, { sport: parseSport(sport) })}
      />
    </>
  );
}
