import { selectGameList } from '../../src/database/queries/gameQueries';
import { selectPlayerCountsByGame } from '../../src/database/queries/totalsQueries';
import { buildGameBoxScores, formatFigure } from '../../src/domain/players/boxScore';
import { createPlayerDirectory, formatPlayer } from '../../src/domain/players/playerNames';
import { listTeamPlayers } from '../../src/domain/players/roster';
import { getNameKey } from '../../src/domain/teams/names';
import { listTeamHistories } from '../../src/domain/teams/teamHistory';
import { recordEvent } from '../../src/state/actions/live/liveActions';
import { setEventPlayer } from '../../src/state/actions/teams/attributionActions';
import { addPlayer } from '../../src/state/actions/teams/rosterActions';
import { getLiveGame, readRecord } from './storeSteps';

// A player is written as `formatPlayer` formats them: "Maya #7", "Maya" or "#7".

export function parsePlayer(text) {
  const [name, shirtNumber = null] = text.split('#');
  return { name: name.trim() || null, shirtNumber };
}

/** Returns players whose ids are their 1-based positions. */
export function buildPlayers(texts, teamName = 'Hawks') {
  return texts.map((text, index) => ({
    ...parsePlayer(text),
    id: String(index + 1),
    teamName,
    isRetired: false,
  }));
}

export function getPlayers(stores) {
  return stores.rosterStore.getState().players;
}

export function getPlayer(stores, text, teamName = 'Hawks') {
  return listTeamPlayers(getPlayers(stores), teamName).find(
    (player) => formatPlayer(player) === text,
  );
}

export function listRoster(stores, teamName = 'Hawks') {
  return listTeamPlayers(getPlayers(stores), teamName).map(formatPlayer);
}

export function getDirectory(stores) {
  return createPlayerDirectory(getPlayers(stores), true);
}

export function addPlayers(stores, texts, teamName = 'Hawks') {
  return texts.map((text) => addPlayer(stores, teamName, parsePlayer(text)));
}

export function getLatestEventKey(stores) {
  const { id, latestEvent } = getLiveGame(stores);
  return { gameId: id, sequence: latestEvent.sequence };
}

/** Records an event with a player and optionally an assist, and adds either if the team lacks them. */
export function recordPlayerEvent(stores, side, type, playerText, assistText) {
  recordEvent(stores, { side, type });
  const teamName = getLiveGame(stores).teams[side].name;
  for (const [field, text] of Object.entries({
    playerId: playerText,
    assistPlayerId: assistText,
  })) {
    if (text) {
      const player =
        getPlayer(stores, text, teamName) ?? addPlayer(stores, teamName, parsePlayer(text));
      setEventPlayer(stores, getLatestEventKey(stores), field, player.id);
    }
  }
}

/** Returns the titles, then each row, as text. */
export function formatBoxScore({ columns, rows, noPlayerFigures, totalFigures }) {
  const formatRow = (name, figures) => [name, ...figures.map(formatFigure)].join(' ');
  return [
    columns.map(({ title }) => title).join(', '),
    ...rows.map(({ player, figures }) => formatRow(player.name, figures)),
    ...(noPlayerFigures ? [formatRow('No player', noPlayerFigures)] : []),
    formatRow('Total', totalFigures),
  ];
}

export function readBoxScore(stores, side = 1, gameId) {
  return formatBoxScore(buildGameBoxScores(readRecord(stores, gameId), getDirectory(stores))[side]);
}

export function readTeamGames({ database }, teamName = 'Hawks') {
  const histories = listTeamHistories(selectGameList(database).listings);
  return histories.find(({ nameKey }) => nameKey === getNameKey(teamName))?.games ?? [];
}

export function readPlayerCounts({ database }) {
  return selectPlayerCountsByGame(database);
}
