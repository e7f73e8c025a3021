import { getScoringSystem } from '../sports/scoringSystems';
import type { TeamGame } from '../teams/teamHistory';
import { calculateFigure, calculateFigures, listPlayerCounts, type Figure } from './boxScore';
import { listBoxScoreColumns, type BoxScoreColumn } from './boxScoreColumns';
import { listGamesWithPlayers, type PlayerCountsByGame } from './playerTotals';

export interface PlayerGame {
  game: TeamGame;
  /** One for each column, or null where this game did not track it. */
  figures: (Figure | null)[];
}

/** One player's figures, game by game. */
export interface PlayerHistory {
  columns: BoxScoreColumn[];
  /** Newest first. */
  games: PlayerGame[];
  totalFigures: Figure[];
}

/** Returns the games in which the player has an event or an assist. Who else played is unknown. */
export function listPlayerGames(
  games: TeamGame[],
  countsByGame: PlayerCountsByGame,
  playerId: string,
): TeamGame[] {
  return games.filter(({ listing, side }) =>
    countsByGame
      .get(listing.id)
      ?.some((counts) => counts.playerId === playerId && counts.side === side),
  );
}

/** `games` are the player's games of one sport, newest first. Returns null if there are none. */
export function buildPlayerHistory(
  games: TeamGame[],
  countsByGame: PlayerCountsByGame,
  playerId: string,
): PlayerHistory | null {
  const sideGames = listGamesWithPlayers(games, countsByGame);
  const [newestGame] = sideGames;
  if (!newestGame) {
    return null;
  }
  const columns = listBoxScoreColumns(getScoringSystem(newestGame.listing), sideGames);
  return {
    columns,
    games: sideGames.map((game) => ({
      game,
      figures: columns.map((column) =>
        column.games.includes(game)
          ? calculateFigure(column, listPlayerCounts(game, playerId))
          : null,
      ),
    })),
    totalFigures: calculateFigures(columns, (game) => listPlayerCounts(game, playerId)),
  };
}
