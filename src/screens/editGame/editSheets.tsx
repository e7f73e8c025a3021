import { useState, type ReactNode } from 'react';
import { SportChips } from '../../components/setup/SportChips';
import { NameForm } from '../../components/sheets/NameForm';
import { ColorGrid } from '../../components/team/ColorGrid';
import { findCompetitionError } from '../../domain/competitions/gameCompetition';
import type { Game } from '../../domain/game/game';
import { getOpponent, type Side } from '../../domain/game/sides';
import { SPORTS } from '../../domain/sports/sportLabels';
import {
  findNameError,
  findRequiredNameError,
  parseSport,
  sanitizeName,
} from '../../domain/teams/names';
import { replaceTeam } from '../../domain/teams/team';
import { changeGameSetup } from '../../state/actions/gameActions';
import { useCompetitions } from '../../state/queries/useCompetitions';
import { useStores } from '../../state/StoresContext';
import { ChipRow } from '../../ui/controls/Chip';
import { SheetHeading } from '../../ui/layout/SheetHeading';
import type { GameDetails } from './gameDetails';

export function EditTeamSheet({ game, side }: { game: Game; side: Side }): ReactNode {
  const stores = useStores();
  const [name, setName] = useState(game.teams[side].name);
  const [color, setColor] = useState(game.teams[side].color);
  const competitions = useCompetitions();
  const teams = replaceTeam(game.teams, side, { name: sanitizeName(name), color });
  const error =
    findRequiredNameError(name) ?? findCompetitionError({ ...game, teams }, competitions);

  return (
    <>
      <SheetHeading title="Name and colour" />
      <NameForm
        label="Team name"
        placeholder="Team name"
        value={name}
        onChangeText={setName}
        error={error}
        onSave={() => changeGameSetup(stores, game.id, { teams })}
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

export function EditSportSheet({ game }: { game: GameDetails }): ReactNode {
  const stores = useStores();
  const [sport, setSport] = useState(game.sport ?? '');
  const competitions = useCompetitions();
  const error =
    findNameError(sport) ??
    findCompetitionError({ ...game, sport: parseSport(sport) }, competitions);
  return (
    <>
      <SheetHeading title="Sport" />
      <NameForm
        label="Sport"
        placeholder="Optional"
        value={sport}
        onChangeText={setSport}
        autoFocus
        error={error}
        onSave={() => changeGameSetup(stores, game.id, { sport: parseSport(sport) })}
      >
        <ChipRow label="Sports">
          <SportChips sports={SPORTS} text={sport} onSelect={setSport} isOnSurface />
        </ChipRow>
      </NameForm>
    </>
  );
}
