import { listEditableCounterTypes } from '../corrections/corrections';
import type { GameFacts } from '../game/game';
import { hasPasses } from '../sports/eventDefinitions';
import type { ScoringSystem } from '../sports/scoringSystem';
import { getScoringSystem } from '../sports/scoringSystems';

/** `main` is `shots` and the counters together. */
export type TimelineFilter = 'main' | 'shots' | 'passes' | 'possession' | 'removed';

export interface TimelineFilterOption {
  value: TimelineFilter;
  label: string;
  /** The heading of an empty list. */
  emptyTitle: string;
}

function getScoresLabel({ scoreNoun, scoreFormat }: ScoringSystem): string {
  if (scoreNoun === 'goal') {
    return 'Goals';
  }
  return scoreFormat.kind === 'sets' ? 'Points' : 'Scores';
}

function createOption(value: TimelineFilter, ...nouns: string[]): TimelineFilterOption {
  return {
    value,
    label: nouns.join(' and '),
    emptyTitle: `No ${nouns.join(' or ').toLowerCase()}`,
  };
}

/** Returns the filters that suit the game. The first is the default. */
export function listTimelineFilters(
  game: GameFacts,
): [TimelineFilterOption, ...TimelineFilterOption[]] {
  const system = getScoringSystem(game);
  const attemptNouns = system.attemptNoun ? [`${system.attemptNoun}s`] : [];
  const shotsOption = createOption('shots', getScoresLabel(system), ...attemptNouns);
  const otherOptions: TimelineFilterOption[] = [
    ...(hasPasses(system) ? [createOption('passes', 'Passes')] : []),
    ...(system.hasNoPossession ? [] : [createOption('possession', 'Possession')]),
    { value: 'removed', label: 'Removed', emptyTitle: 'Nothing removed' },
  ];
  if (listEditableCounterTypes(game).length === 0) {
    return [shotsOption, ...otherOptions];
  }
  const label = hasPasses(system) ? 'Main plays' : 'All plays';
  return [{ value: 'main', label, emptyTitle: 'No plays' }, shotsOption, ...otherOptions];
}
