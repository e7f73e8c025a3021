import type { GameListing, GameSetup } from '../game/game';
import { memoize } from '../memoize';
import { findSport, getLabelSystemId } from '../sports/sportLabels';
import { isSameName, parseSport } from '../teams/names';
import { getDefaultLayout, getUsualPeriodCount } from './setupOptions';

type SportDefaults = Omit<GameSetup, 'teams' | 'competition'>;

/** Returns the games that were tracked, in reverse order of being set up. */
export function listTrackedGames(listings: GameListing[]): GameListing[] {
  return listings
    .filter(({ enteredResult }) => enteredResult === null)
    .sort((first, second) => second.createdAt - first.createdAt);
}

/**
 * Returns the choices that a sport label brings. The latest game with that label supplies the
 * periods and any scoring override, and the latest of that sport the counters and the layout.
 * `earlierGames` are newest first.
 */
export function getSportDefaults(labelText: string, earlierGames: GameSetup[]): SportDefaults {
  const sport = parseSport(labelText);
  const knownSport = findSport(sport);
  const hasLabel = memoize((label: string | null) => isSameName(label ?? '', sport ?? ''));
  const hasSport = memoize((label: string | null) => findSport(label) === knownSport);
  const labelGame = earlierGames.find((game) => hasLabel(game.sport));
  const sportGame = knownSport ? earlierGames.find((game) => hasSport(game.sport)) : labelGame;

  const scoringSystemId = labelGame?.hasScoringOverride
    ? labelGame.scoringSystemId
    : getLabelSystemId(sport);
  const defaultLayout = getDefaultLayout({ scoringSystemId });
  const layoutGame = [sportGame, ...earlierGames].find(
    (game) => game && getDefaultLayout(game) === defaultLayout,
  );
  return {
    sport,
    scoringSystemId,
    hasScoringOverride: scoringSystemId !== getLabelSystemId(sport),
    regulationPeriodCount:
      labelGame?.regulationPeriodCount ?? getUsualPeriodCount({ sport, scoringSystemId }),
    buttonLayout: layoutGame?.buttonLayout ?? defaultLayout,
    isAutomaticPossession: layoutGame?.isAutomaticPossession ?? false,
    counters: sportGame?.counters ?? [],
  };
}
