import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import type { ButtonLayout, GameSetup } from '../../domain/game/game';
import { SwitchRow } from '../../ui/controls/ListRow';
import { SegmentedControl, type Option } from '../../ui/controls/SegmentedControl';

const LAYOUT_OPTIONS: Option<ButtonLayout>[] = [
  { value: 'oneTeam', label: 'One team' },
  { value: 'bothTeams', label: 'Both teams' },
  { value: 'shotsOnly', label: 'Shots only' },
];

type ButtonSetup = Pick<GameSetup, 'buttonLayout' | 'isAutomaticPossession'>;

interface ButtonLayoutPickerProps {
  setup: ButtonSetup;
  onChange(changes: Partial<ButtonSetup>): void;
}

export function ButtonLayoutPicker({ setup, onChange }: ButtonLayoutPickerProps): ReactNode {
  return (
    <>
      <SegmentedControl
        label="Buttons"
        options={LAYOUT_OPTIONS}
        value={setup.buttonLayout}
        onChange={(buttonLayout) => onChange({ buttonLayout })}
        testIDPrefix="layout"
      />
      {setup.buttonLayout === 'bothTeams' && (
        <SwitchRow
          icon={Zap}
          title="Automatic possession"
          subtitle="Log both teams’ passes and the clock follows them"
          isOn={setup.isAutomaticPossession}
          onChange={(isAutomaticPossession) => onChange({ isAutomaticPossession })}
          testID="layout.automaticPossession"
        />
      )}
    </>
  );
}
