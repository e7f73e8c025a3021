import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import type { GameSetup } from '../../domain/game/game';
import { SwitchRow } from '../../ui/controls/ListRow';

type PossessionSetup = Pick<GameSetup, 'buttonLayout' | 'isAutomaticPossession'>;

interface AutomaticPossessionRowProps {
  setup: PossessionSetup;
  onChange(changes: PossessionSetup): void;
}

/** Automatic possession works only in the Both teams layout, so turning it on selects that. */
export function AutomaticPossessionRow({
  setup,
  onChange,
}: AutomaticPossessionRowProps): ReactNode {
  return (
    <SwitchRow
      icon={Zap}
      title="Automatic possession"
      subtitle="Log both teams’ passes and the clock follows them"
      isOn={setup.buttonLayout === 'bothTeams' && setup.isAutomaticPossession}
      onChange={(isAutomaticPossession) =>
        onChange({ buttonLayout: 'bothTeams', isAutomaticPossession })
      }
      testID="layout.automaticPossession"
    />
  );
}
