import type { Side } from '../../../domain/game/sides';
import { listLeads, type PeriodLead } from '../../../domain/statistics/lead';

/** A horizontal part of the step chart. */
interface Plateau {
  startX: number;
  endX: number;
  lead: number;
}

interface LeadPlot {
  width: number;
  /** The y of a level score. */
  centerY: number;
  /** The height of a lead of 1. */
  unitHeight: number;
}

/** Periods are equally wide, and so are a period's steps, because the clock may not have run. */
function listPlateaus(periodLeads: PeriodLead[], width: number): Plateau[] {
  const periodWidth = width / periodLeads.length;
  return periodLeads.flatMap((periodLead, periodIndex) => {
    const leads = listLeads([periodLead]);
    const getX = (index: number): number =>
      Math.round((periodIndex + index / leads.length) * periodWidth * 10) / 10;
    return leads.map((lead, index) => ({ startX: getX(index), endX: getX(index + 1), lead }));
  });
}

/**
 * Returns the SVG path around the parts in which `side` led: above the center for team 1, below it
 * for team 2. A lead at the end stays open.
 */
export function createLeadPath(
  periodLeads: PeriodLead[],
  side: Side,
  { width, centerY, unitHeight }: LeadPlot,
): string {
  let path = '';
  let wasLeading = false;
  for (const { startX, endX, lead } of listPlateaus(periodLeads, width)) {
    const isLeading = side === 1 ? lead > 0 : lead < 0;
    if (isLeading !== wasLeading) {
      path += isLeading ? `M${startX} ${centerY}` : `V${centerY}`;
    }
    if (isLeading) {
      path += `V${(centerY - lead * unitHeight).toFixed(1)}H${endX}`;
    }
    wasLeading = isLeading;
  }
  return path;
}
