import { BUTTON_LAYOUTS, type ButtonLayout, type GameSetup } from '../game/game';
import { hasPasses } from '../sports/eventDefinitions';
import { getScoringSystem, isPlayedInSets } from '../sports/scoringSystems';
import { findSport } from '../sports/sportLabels';

// The choices that a scoring system allows.

type SystemChoice = Pick<GameSetup, 'scoringSystemId'>;

const TIMED_PERIOD_COUNTS = [1, 2, 3, 4];
const SET_COUNTS = [3, 5];
export const DEFAULT_PERIOD_COUNT = 2;

/** Shots only leaves out the passes, so it needs a system that has them. */
export function listButtonLayouts(setup: SystemChoice): ButtonLayout[] {
  const system = getScoringSystem(setup);
  return BUTTON_LAYOUTS.filter((layout) => layout !== 'shotsOnly' || hasPasses(system));
}

/** Returns true for a layout that shows both teams' buttons at once. */
export function hasTwoColumns(buttonLayout: ButtonLayout): boolean {
  return buttonLayout === 'bothTeams' || buttonLayout === 'shotsOnly';
}

export function getDefaultLayout(setup: SystemChoice): ButtonLayout {
  return getScoringSystem(setup).defaultLayout ?? 'oneTeam';
}

export function supportsAutomaticPossession(setup: SystemChoice): boolean {
  const system = getScoringSystem(setup);
  return hasPasses(system) && !system.hasNoPossession;
}

export function listPeriodCounts(setup: SystemChoice): number[] {
  return isPlayedInSets(setup) ? SET_COUNTS : TIMED_PERIOD_COUNTS;
}

/** Returns the periods of the labelled sport, or of the system's first sport if they don't suit. */
export function getUsualPeriodCount(setup: Pick<GameSetup, 'sport' | 'scoringSystemId'>): number {
  const sport = [findSport(setup.sport), ...getScoringSystem(setup).sports].find(
    (candidate) => candidate && listPeriodCounts(setup).includes(candidate.regulationPeriodCount),
  );
  return sport?.regulationPeriodCount ?? DEFAULT_PERIOD_COUNT;
}

/** Replaces each choice that the setup's scoring system does not allow. */
export function normalizeSetup<Setup extends GameSetup>(setup: Setup): Setup {
  const { buttonLayout, regulationPeriodCount } = setup;
  return {
    ...setup,
    buttonLayout: listButtonLayouts(setup).includes(buttonLayout) ? buttonLayout : 'bothTeams',
    isAutomaticPossession: setup.isAutomaticPossession && supportsAutomaticPossession(setup),
    regulationPeriodCount: listPeriodCounts(setup).includes(regulationPeriodCount)
      ? regulationPeriodCount
      : getUsualPeriodCount(setup),
  };
}
