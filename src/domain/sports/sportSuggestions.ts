import type { GameSetup } from '../game/game';
import { filterByName } from '../search';
import { isBlankName } from '../teams/names';
import { findSport, listMatchingSports, SPORTS, type KnownSport } from './sportLabels';

const SPORTS_IN_DISPLAY_ORDER = [
  ...SPORTS.filter(({ isFeatured }) => isFeatured),
  ...SPORTS.filter(({ isFeatured }) => !isFeatured).sort((first, second) =>
    first.name < second.name ? -1 : 1,
  ),
];

/**
 * Returns the sports to offer for `label`. One that names several, such as "Rugby", narrows them
 * to those. Otherwise its matches come first, then the sports of `earlierGames`, then the rest.
 */
export function suggestSports(
  label: string,
  earlierGames: Pick<GameSetup, 'sport'>[],
): KnownSport[] {
  const namedSports = listMatchingSports(label);
  if (namedSports.length > 1) {
    return namedSports;
  }
  const partialMatches = isBlankName(label) ? [] : filterByName(SPORTS_IN_DISPLAY_ORDER, label);
  const earlierLabels = Array.from(new Set(earlierGames.map(({ sport }) => sport)));
  const earlierSports = earlierLabels.flatMap((earlierLabel) => findSport(earlierLabel) ?? []);
  return Array.from(
    new Set([...namedSports, ...partialMatches, ...earlierSports, ...SPORTS_IN_DISPLAY_ORDER]),
  );
}
