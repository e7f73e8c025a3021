import type { Sport } from './scoringSystem';
import { DEFAULT_SYSTEM_ID, SCORING_SYSTEMS } from './scoringSystems';

export interface KnownSport extends Sport {
  scoringSystemId: string;
}

export const SPORTS: KnownSport[] = SCORING_SYSTEMS.flatMap(({ id, sports }) =>
  sports.map((sport) => ({ ...sport, scoringSystemId: id })),
);

/** Matches `name` as whole words, with any separator or none between them: "Ice-hockey". */
function createNamePattern(name: string): RegExp {
  return new RegExp(`(^|[^a-z])${name.replaceAll(' ', '[^a-z]*')}($|[^a-z])`, 'i');
}

const SPORT_PATTERNS = SPORTS.map((sport) => ({
  sport,
  namePatterns: [sport.name, ...(sport.aliases ?? [])].map(createNamePattern),
  familyPattern: sport.familyName === undefined ? null : createNamePattern(sport.familyName),
}));

/** Returns the sports that `label` can mean: one for "U10 soccer", several for "Rugby". */
export function listMatchingSports(label: string): KnownSport[] {
  const nameMatches = SPORT_PATTERNS.filter(({ namePatterns }) =>
    namePatterns.some((pattern) => pattern.test(label)),
  );
  const matches =
    nameMatches.length > 0
      ? nameMatches
      : SPORT_PATTERNS.filter(({ familyPattern }) => familyPattern?.test(label));
  return matches.map(({ sport }) => sport);
}

/** Returns the sport that `label` names, or null if it names none or several. */
export function findSport(label: string | null): KnownSport | null {
  const [sport = null, ...otherSports] = listMatchingSports(label ?? '');
  return otherSports.length === 0 ? sport : null;
}

/** Returns the id of the system that `label` gives. */
export function getLabelSystemId(label: string | null): string {
  return findSport(label)?.scoringSystemId ?? DEFAULT_SYSTEM_ID;
}
