import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { groupBy } from '../collections';
import { formatCount } from '../formatting/format';
import { calculateScoreParts } from '../formatting/formatScore';
import { sumEventCounts } from '../game/eventCounts';
import type { StatEvent } from '../game/events';
import type { GameRecord } from '../game/game';
import { mapSides, type BySide } from '../game/sides';
import { getPeriodElapsedMs, getPeriodName, getShortPeriodName } from '../periods/periods';
import { hasKnownStart } from '../periods/periodStart';
import { getEventDefinition, listTypesWithRole } from '../sports/eventDefinitions';
import type { ScoringSystem } from '../sports/scoringSystem';
import { getScoringSystem } from '../sports/scoringSystems';
import { isolateName } from '../teams/names';
import { canHavePlayer } from './attribution';
import { findPlayer, type PlayerDirectory } from './playerNames';

/** From this number of scores on, a game lists its top scorers instead of minutes. */
const HIGH_SCORE_COUNT = 12;
const TOP_SCORER_COUNT = 3;

interface ScorerDetail {
  /** A minute or a total, such as "5′" or "21 pts". Null when the minute is unknown. */
  value: string | null;
  /** Drawn smaller, after `value`. */
  periodName: string | null;
}

export interface ScorerLine {
  /** Unique within a side. */
  name: string;
  details: ScorerDetail[];
}

/** Groups `scores` by `getName`, in the order of each name's first score. A null name is left out. */
function groupScores(
  scores: StatEvent[],
  getName: (score: StatEvent) => string | null,
): { name: string; events: StatEvent[] }[] {
  return Array.from(groupBy(scores, getName)).flatMap(([name, events]) =>
    name === null ? [] : { name, events },
  );
}

/** Everyone who is level with the last top scorer is listed too. */
function listTopScorerLines(
  system: ScoringSystem,
  scores: StatEvent[],
  directory: PlayerDirectory,
): ScorerLine[] {
  const scorers = groupScores(
    scores,
    (score) => findPlayer(directory, score.playerId)?.name ?? null,
  )
    .map(({ name, events }) => ({
      name,
      ...calculateScoreParts(system, sumEventCounts(events.map(({ type }) => ({ [type]: 1 })))),
    }))
    .sort((first, second) => second.total - first.total);
  const minTotal = scorers[TOP_SCORER_COUNT - 1]?.total ?? 0;
  const noun = system.scoreNoun === 'goal' ? 'goal' : 'pt';
  return scorers
    .filter(({ total }) => total >= minTotal)
    .map(({ name, total, breakdown }) => ({
      name,
      details: [{ value: breakdown ?? formatCount(total, noun), periodName: null }],
    }));
}

/** Names the kind of score too, unless every score is a goal: "Maya", "Maya (try)", "Own goal". */
function getLineName(
  system: ScoringSystem,
  score: StatEvent,
  directory: PlayerDirectory,
): string | null {
  const { label } = getEventDefinition(system, score.type);
  if (!canHavePlayer(system, score.type)) {
    return label;
  }
  const player = findPlayer(directory, score.playerId);
  return (
    player &&
    (system.scoreNoun === 'goal' ? player.name : `${player.name} (${label.toLowerCase()})`)
  );
}

function listMinutes(record: GameRecord, scores: StatEvent[]): ScorerDetail[] {
  const { game } = record;
  const details = scores.map(({ period, occurredAt, isCorrection }) => {
    if (isCorrection || !hasKnownStart(record, period)) {
      return { value: null, periodName: getPeriodName(game, period) };
    }
    const minute = millisecondsToMinutes(getPeriodElapsedMs(game, period, occurredAt)) + 1;
    const isOnlyPeriod = period === 1 && game.regulationPeriodCount === 1;
    return {
      value: `${minute}′`,
      periodName: isOnlyPeriod ? null : getShortPeriodName(game, period),
    };
  });
  if (details.some(({ value }) => value !== null)) {
    return details;
  }
  return scores.length > 1 ? [{ value: `×${scores.length}`, periodName: null }] : [];
}

/** Lists who scored in `period`, or in the full game when that is null. */
export function listScorerLines(
  record: GameRecord,
  directory: PlayerDirectory,
  period: number | null = null,
): BySide<ScorerLine[]> {
  const system = getScoringSystem(record.game);
  const scoreTypes = listTypesWithRole(system, 'score');
  const allScores = record.events
    .filter((event) => !event.isVoided && scoreTypes.includes(event.type))
    .filter((event) => period === null || event.period === period)
    .sort((first, second) => first.period - second.period || first.sequence - second.sequence);
  return mapSides((side) => {
    const scores = allScores.filter((score) => score.side === side);
    if (system.isHighScoring || allScores.length >= HIGH_SCORE_COUNT) {
      return listTopScorerLines(system, scores, directory);
    }
    return groupScores(scores, (score) => getLineName(system, score, directory)).map(
      ({ name, events }) => ({ name, details: listMinutes(record, events) }),
    );
  });
}

/** Returns the mark that keeps a number in the name apart from the first detail: "#4 · 1 pt". */
export function getNameSeparator({ name, details }: ScorerLine): string {
  return details.length > 0 && /\d$/.test(name) ? ' ·' : '';
}

/** Formats as "Maya 5′ 1st, 22′ 2nd". */
export function formatScorerLine(line: ScorerLine): string {
  const texts = line.details.map(({ value, periodName }) =>
    [value, periodName].filter(Boolean).join(' '),
  );
  return `${isolateName(line.name)}${getNameSeparator(line)} ${texts.join(', ')}`.trimEnd();
}

/** Formats one side as "Maya 5′ 1st, 22′ 2nd; Ade 18′ 1st". */
export function formatScorerLines(lines: ScorerLine[]): string {
  return lines.map(formatScorerLine).join('; ');
}
