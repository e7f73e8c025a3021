import type { Side } from '../../game/sides';

export interface KeyPoint {
  /** The team that `sentence` is about. */
  side: Side;
  /** The number to show beside the sentence, such as "5–1", "76.9%" or "+3". */
  figure: string;
  sentence: string;
  /** The size of the finding as a multiple of the smallest one worth reporting. */
  effect: number;
  /** What it is calculated from. Two key points with a source in common repeat one another. */
  sources: string[];
}
