import type { ReactNode } from 'react';
import { listShownCounterTypes } from '../../domain/setup/gameCounters';
import { getCounterDefinition } from '../../domain/sports/eventDefinitions';
import { useNavigation } from '../../navigation/NavigationContext';
import { ValueRow } from '../../ui/controls/ListRow';
import { ICONS } from '../game/icons';
import { CountersSheet, type CountersSheetProps } from './CountersSheet';

export function CountersRow({
  testID,
  ...sheetProps
}: CountersSheetProps & { testID?: string }): ReactNode {
  const navigation = useNavigation();
  const [firstLabel = 'None', ...otherLabels] = listShownCounterTypes(sheetProps.setup).map(
    (type) => getCounterDefinition(type).pluralLabel,
  );
  return (
    <ValueRow
      icon={ICONS.tally}
      title="Extra counters"
      value={otherLabels.length === 0 ? firstLabel : `${firstLabel} +${otherLabels.length}`}
      onPress={() => navigation.openSheet(<CountersSheet {...sheetProps} />)}
      testID={testID}
    />
  );
}
