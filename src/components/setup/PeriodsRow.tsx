import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { formatCount } from '../../domain/formatting/format';
import type { GameSetup } from '../../domain/game/game';
import { getPeriodNoun } from '../../domain/periods/periods';
import { listPeriodCounts } from '../../domain/setup/setupOptions';
import { useNavigation } from '../../navigation/NavigationContext';
import { ValueRow } from '../../ui/controls/ListRow';
import { ChoiceSheet } from '../sheets/ChoiceSheet';

type PeriodSetup = Pick<GameSetup, 'scoringSystemId' | 'regulationPeriodCount'>;

function describePeriods(setup: PeriodSetup): string {
  const count = setup.regulationPeriodCount;
  return {
    half: 'Halves',
    quarter: 'Quarters',
    period: formatCount(count, 'period'),
    set: `Best of ${count} sets`,
  }[getPeriodNoun(setup)];
}

interface PeriodsRowProps {
  setup: PeriodSetup;
  /** Can return false to keep the sheet open. */
  onChange(regulationPeriodCount: number): boolean | void;
  /** Each option's testID is this, a dot and its number of periods. */
  testID: string;
}

export function PeriodsRow({ setup, onChange, testID }: PeriodsRowProps): ReactNode {
  const navigation = useNavigation();

  function openPeriodsSheet(): void {
    navigation.openSheet(
      <ChoiceSheet
        title="Played in"
        options={listPeriodCounts(setup).map((regulationPeriodCount) => ({
          value: regulationPeriodCount,
          label: describePeriods({ ...setup, regulationPeriodCount }),
        }))}
        value={setup.regulationPeriodCount}
        onSelect={onChange}
        testIDPrefix={testID}
      />,
    );
  }

  return (
    <ValueRow
      icon={Timer}
      title="Played in"
      value={describePeriods(setup)}
      onPress={openPeriodsSheet}
      testID={testID}
    />
  );
}
