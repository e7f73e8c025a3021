import { sumBy } from '../../../domain/collections';
import type { EventInput, EventType } from '../../../domain/game/events';
import type { Side } from '../../../domain/game/sides';
import { MIN_TARGET_SIZE } from '../../../ui/theme/tokens';
import type { LiveLayout, Size } from '../liveLayout';
import { listOpponentTypes, listPadRows, type PadSetup } from './padRows';

/** A rectangle in the pad's coordinates. */
interface Frame extends Size {
  left: number;
  top: number;
}

export interface PadSlot extends EventInput {
  frame: Frame;
}

/** Returns the height above the first buttons: the team toggle or the headings, and a gap. */
function getHeadingOffset(setup: PadSetup, { headingHeight, gap }: LiveLayout): number {
  if (setup.buttonLayout === 'oneTeam') {
    return MIN_TARGET_SIZE + gap;
  }
  return hasLoneOpponentButton(setup) ? 0 : headingHeight + gap;
}

/** Team 2's only button in My team carries the team's name, so it needs no heading. */
export function hasLoneOpponentButton(setup: PadSetup): boolean {
  return setup.buttonLayout === 'myTeam' && listOpponentTypes(setup).length === 1;
}

/** Returns the frame at `index` of `count` equal frames that fill `frame` from left to right. */
function sliceFrame(frame: Frame, index: number, count: number, gap: number): Frame {
  const width = (frame.width - gap * (count - 1)) / count;
  return { ...frame, left: frame.left + index * (width + gap), width };
}

function fillRow(side: Side, types: EventType[], frame: Frame, gap: number): PadSlot[] {
  return types.map((type, index) => ({
    side,
    type,
    frame: sliceFrame(frame, index, types.length, gap),
  }));
}

/** Positions every stat button, in reading order. `columnSides` has one side for each column. */
export function listPadSlots(
  setup: PadSetup,
  layout: LiveLayout,
  columnSides: readonly Side[],
): PadSlot[] {
  const { padSize, gap, columnGap, minRowHeight } = layout;
  const slots: PadSlot[] = [];
  let top = getHeadingOffset(setup, layout);

  function takeRowFrame(height: number): Frame {
    const frame = { left: 0, top, width: padSize.width, height };
    top += height + gap;
    return frame;
  }

  if (setup.buttonLayout === 'myTeam') {
    slots.push(...fillRow(2, listOpponentTypes(setup), takeRowFrame(minRowHeight), gap));
  }
  const rows = listPadRows(setup);
  const spareHeight = padSize.height - top + gap - rows.length * (minRowHeight + gap);
  const totalGrowth = sumBy(rows, ({ growth }) => growth);
  for (const { types, growth } of rows) {
    // In a window that is too short, every row gives up the same height.
    const share = spareHeight < 0 ? 1 / rows.length : growth / totalGrowth;
    const rowFrame = takeRowFrame(Math.floor(minRowHeight + spareHeight * share));
    columnSides.forEach((side, index) => {
      const columnFrame = sliceFrame(rowFrame, index, columnSides.length, columnGap);
      slots.push(...fillRow(side, types, columnFrame, gap));
    });
  }
  return slots;
}
