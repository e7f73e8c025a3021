import type { ReactNode } from 'react';
import { PANE_TITLES, type CompetitionPane } from '../../domain/competitions/competitionReport';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';

interface PaneSwitchProps {
  panes: CompetitionPane[];
  value: CompetitionPane;
  onChange(pane: CompetitionPane): void;
  testIDPrefix: string;
}

export function PaneSwitch({ panes, ...props }: PaneSwitchProps): ReactNode {
  const options = panes.map((value) => ({ value, label: PANE_TITLES[value] }));
  return panes.length > 1 && <SegmentedControl {...props} label="View" options={options} />;
}
