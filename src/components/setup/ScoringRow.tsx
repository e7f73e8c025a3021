import type { ReactNode } from 'react';
import { joinDetails } from '../../domain/formatting/format';
import type { GameSetup } from '../../domain/game/game';
import type { ScoringSystem } from '../../domain/sports/scoringSystem';
import { getScoringSystem, SCORING_SYSTEMS } from '../../domain/sports/scoringSystems';
import { useNavigation } from '../../navigation/NavigationContext';
import { ValueRow } from '../../ui/controls/ListRow';
import { ICONS } from '../game/icons';
import { ChoiceSheet } from '../sheets/ChoiceSheet';
import { NoticeSheet } from '../sheets/NoticeSheet';

/** Lists the scores and their values, such as "Try 5 · Conversion 2", or else the buttons. */
function describeScoringSystem({ events }: ScoringSystem): string {
  const scores = events.filter(({ role }) => role === 'score');
  if (scores.every(({ points }) => points === 1)) {
    return joinDetails(...events.map(({ label }) => label));
  }
  return joinDetails(
    ...scores.map(({ label, points }) =>
      label.includes(String(points)) ? label : `${label} ${points}`,
    ),
  );
}

const SYSTEM_OPTIONS = SCORING_SYSTEMS.map((system) => ({
  value: system.id,
  label: system.name,
  description: describeScoringSystem(system),
  icon: ICONS[system.sports[0]?.icon ?? 'point'],
}));

type SystemChoice = Pick<GameSetup, 'scoringSystemId'>;

interface ScoringRowProps {
  setup: SystemChoice;
  /** Can return false to keep the sheet open. */
  onChange(changes: SystemChoice): boolean | void;
  /** Why the system cannot be changed. The row then explains this instead of offering a choice. */
  lockReason?: string;
  testID?: string;
}

export function ScoringRow({ setup, onChange, lockReason, testID }: ScoringRowProps): ReactNode {
  const navigation = useNavigation();
  const sheet =
    lockReason === undefined ? (
      <ChoiceSheet
        title="Scoring"
        options={SYSTEM_OPTIONS}
        value={setup.scoringSystemId}
        onSelect={(scoringSystemId) => onChange({ scoringSystemId })}
        testIDPrefix="scoring"
      />
    ) : (
      <NoticeSheet title="Scoring can’t be changed" message={lockReason} />
    );
  return (
    <ValueRow
      icon={ICONS.goal}
      title="Scoring"
      value={getScoringSystem(setup).name}
      onPress={() => navigation.openSheet(sheet)}
      testID={testID}
    />
  );
}
