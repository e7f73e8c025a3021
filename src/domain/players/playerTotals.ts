import type { GameListing } from '../game/game';
import { calculateScore, isResult } from '../game/score';
import { getScoringSystem } from '../sports/scoringSystems';
import type { TeamIdentity } from '../teams/team';
import type { GameSide } from '../teams/teamHistory';
import { buildBoxScore, type BoxScore } from './boxScore';
import { createSideGame, type BoxScoreColumn, type SideGame } from './boxScoreColumns';
import type { PlayerCounts } from './playerCounts';
import type { NamedPlayer, PlayerDirectory } from './playerNames';

/** The stored counts of each finished game that has a player, by game id. */
export type PlayerCountsByGame = ReadonlyMap<string, PlayerCounts[]>;

/**
 * Returns the results of `games`, which are newest first, in which the team has a player. Games of
 * another scoring system than the newest one's are left out, because their counts do not add up.
 */
export function listGamesWithPlayers<Source extends GameSide>(
  games: Source[],
  countsByGame: PlayerCountsByGame,
): (Source & SideGame)[] {
  const sideGames = games.flatMap((game) => {
    const { listing, side } = game;
    const playerCounts = countsByGame.get(listing.id) ?? [];
    return isResult(listing) && playerCounts.some((counts) => counts.side === side)
      ? [createSideGame(game, playerCounts)]
      : [];
  });
  const scoringSystemId = sideGames[0]?.listing.scoringSystemId;
  return sideGames.filter(({ listing }) => listing.scoringSystemId === scoringSystemId);
}

export interface Scorer {
  /** 1-based. Players with the same score share it. */
  position: number;
  player: NamedPlayer;
  /** The player's team in their newest game. */
  identity: TeamIdentity;
  score: number;
  assistCount: number;
}

/** Returns everyone who scored in the results among `listings`, which are newest first. */
export function listScorers(
  listings: GameListing[],
  countsByGame: PlayerCountsByGame,
  directory: PlayerDirectory,
): Scorer[] {
  const totals = new Map<string, Omit<Scorer, 'position'>>();
  for (const listing of listings.filter(isResult)) {
    for (const counts of countsByGame.get(listing.id) ?? []) {
      const player = directory.get(counts.playerId);
      if (player) {
        const identity = listing.teams[counts.side];
        const total = totals.get(player.id) ?? { player, identity, score: 0, assistCount: 0 };
        total.score += calculateScore(getScoringSystem(listing), counts.eventCounts);
        total.assistCount += counts.assistCount;
        totals.set(player.id, total);
      }
    }
  }
  const scorers = Array.from(totals.values())
    .filter(({ score }) => score > 0)
    .sort(
      (first, second) =>
        second.score - first.score ||
        second.assistCount - first.assistCount ||
        first.player.name.localeCompare(second.player.name),
    );
  const scores = scorers.map(({ score }) => score);
  return scorers.map((scorer) => ({ ...scorer, position: scores.indexOf(scorer.score) + 1 }));
}

/** Returns a team's totals over `games`, or null if it has no player in any of them. */
export function buildSeasonBoxScore(
  games: GameSide[],
  countsByGame: PlayerCountsByGame,
  directory: PlayerDirectory,
): BoxScore | null {
  const sideGames = listGamesWithPlayers(games, countsByGame);
  const [newestGame] = sideGames;
  return newestGame
    ? buildBoxScore(getScoringSystem(newestGame.listing), sideGames, directory)
    : null;
}

/** Says which columns count fewer games than the score does, or returns null if none does. */
export function describeCoverage(columns: BoxScoreColumn[]): string | null {
  const gameCount = Math.max(...columns.map(({ games }) => games.length));
  const trackedCounts = new Set(columns.map(({ games }) => games.length));
  trackedCounts.delete(gameCount);
  const sentences = Array.from(trackedCounts, (trackedCount) => {
    const titles = columns
      .filter(({ games }) => games.length === trackedCount)
      .map(({ title }) => title);
    return `${titles.join(', ')}: tracked in ${trackedCount} of ${gameCount} games.`;
  });
  return sentences.join(' ') || null;
}
