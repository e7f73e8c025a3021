import { mapTeams, TEAMS, type ByTeam, type Team } from '../teams/team';

export const STAT_EVENT_TYPES = [
  'goal',
  'shotOnNet',
  'shotMiss',
  'passComplete',
  'passAttempt',
] as const;
export type StatEventType = (typeof STAT_EVENT_TYPES)[number];

export const EVENT_LABELS: Record<StatEventType, string> = {
  goal: 'Goal',
  shotOnNet: 'Shot on net',
  shotMiss: 'Shot (miss)',
  passComplete: 'Pass complete',
  passAttempt: 'Pass attempt',
};

/** What happened, and for which team. */
export interface Play {
  team: Team;
  type: StatEventType;
}

export interface StatEvent extends Play {
  sequence: number;
  period: number;
  occurredAt: number;
  isVoided: boolean;
  /** True when a stepper added the event, so `occurredAt` is not the time of the play. */
  isCorrection: boolean;
}

/** The number of non-voided events of each type. */
export type EventCounts = Record<StatEventType, number>;

export function isPass(type: StatEventType): boolean {
  return type === 'passComplete' || type === 'passAttempt';
}

/** Returns true for an event that counts and whose `occurredAt` is the time of the play. */
export function isTimedEvent(event: StatEvent): boolean {
  return !event.isVoided && !event.isCorrection;
}

export function createEventCounts(): ByTeam<EventCounts> {
  return mapTeams(() => ({ goal: 0, shotOnNet: 0, shotMiss: 0, passComplete: 0, passAttempt: 0 }));
}

export function countEvents(events: StatEvent[]): ByTeam<EventCounts> {
  const counts = createEventCounts();
  for (const event of events) {
    if (!event.isVoided) {
      counts[event.team][event.type] += 1;
    }
  }
  return counts;
}

export function adjustEventCount(
  counts: ByTeam<EventCounts>,
  { team, type }: Play,
  delta: 1 | -1,
): ByTeam<EventCounts> {
  return { ...counts, [team]: { ...counts[team], [type]: counts[team][type] + delta } };
}

export function hasAnyEvent(counts: ByTeam<EventCounts>): boolean {
  return TEAMS.some((team) => STAT_EVENT_TYPES.some((type) => counts[team][type] > 0));
}

export function getScore(counts: ByTeam<EventCounts>): ByTeam<number> {
  return mapTeams((team) => counts[team].goal);
}
