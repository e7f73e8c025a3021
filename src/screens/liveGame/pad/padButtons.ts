import { CARD_COLORS } from '../../../components/game/icons';
import type { EventType } from '../../../domain/game/events';
import type { GameSetup } from '../../../domain/game/game';
import type { Side } from '../../../domain/game/sides';
import { getCounterDefinition, getEventDefinition } from '../../../domain/sports/eventDefinitions';
import type { EventDefinition, IconName } from '../../../domain/sports/scoringSystem';
import { getScoringSystem } from '../../../domain/sports/scoringSystems';
import { getDistinctName } from '../../../domain/teams/names';
import type { TeamColor } from '../../../domain/teams/team';
import type { LiveLayout } from '../liveLayout';
import { layOutFace, type FaceLayout, type FaceTexts } from './faceLayout';
import type { PadSetup } from './padRows';
import { hasLoneOpponentButton, listPadSlots, type PadSlot } from './padSlots';
import { getButtonMetrics, type ButtonMetrics } from './statButtonValues';

type ButtonVariant = 'filled' | 'outlined' | 'tinted' | 'neutral';

/** Everything about a stat button that no tap changes. */
export interface PadButton extends PadSlot {
  /** The team and the event, for a screen reader. */
  spokenName: string;
  icon: IconName;
  teamColor: TeamColor;
  variant: ButtonVariant;
  face: FaceLayout;
  /** The labels from which a truncation of this one must stay distinguishable. */
  siblingLabels: string[];
  metrics: ButtonMetrics;
}

function getVariant({ type, role }: EventDefinition, primaryType?: EventType): ButtonVariant {
  if (type === primaryType) {
    return 'filled';
  }
  if (role === 'counter') {
    return 'neutral';
  }
  return role === 'score' ? 'outlined' : 'tinted';
}

/** A referee's card is drawn beside its label, in place of the word "card". */
function getFaceTexts(definition: EventDefinition): FaceTexts {
  const { icon, label, shortLabel = label } = definition;
  return CARD_COLORS[icon] ? { label: shortLabel } : definition;
}

export function listPadButtons(
  setup: PadSetup & Pick<GameSetup, 'teams'>,
  layout: LiveLayout,
  columnSides: readonly Side[],
): PadButton[] {
  const { teams, counters } = setup;
  const system = getScoringSystem(setup);
  const slots = listPadSlots(setup, layout, columnSides);
  // Shots only has no pass buttons, so its last button is the filled one.
  const primarySlot = slots.find(({ type }) => type === system.primaryType) ?? slots.at(-1);
  const counterLabels = counters.map(({ type }) => getCounterDefinition(type).label);

  return slots.map((slot) => {
    const definition = getEventDefinition(system, slot.type);
    const teamName = getDistinctName(teams, slot.side);
    const isOpponent = !columnSides.includes(slot.side);
    const showsTeamName = isOpponent && hasLoneOpponentButton(setup);
    const texts = showsTeamName ? { label: `${teamName} scored` } : getFaceTexts(definition);
    // Team 2's misses have no button in My team, so a percentage of its attempts would be false.
    const detail = isOpponent ? undefined : definition.detail;
    return {
      ...slot,
      spokenName: `${teamName} ${definition.label}`,
      icon: definition.icon,
      teamColor: teams[slot.side].color,
      variant: getVariant(definition, isOpponent ? undefined : primarySlot?.type),
      face: layOutFace({ ...texts, detail }, slot.frame, layout.buttonScale),
      siblingLabels: showsTeamName ? [`${teams[1].name} scored`] : counterLabels,
      metrics: getButtonMetrics(setup, { ...definition, detail }),
    };
  });
}
