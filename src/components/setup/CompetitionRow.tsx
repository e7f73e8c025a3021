import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CompetitionSetup } from '../../domain/competitions/gameCompetition';
import { useNavigation } from '../../navigation/NavigationContext';
import { InlineError } from '../../ui/controls/InlineError';
import { ValueRow } from '../../ui/controls/ListRow';
import { SPACING } from '../../ui/theme/tokens';
import { CompetitionSheet } from './CompetitionSheet';

interface CompetitionRowProps {
  setup: CompetitionSetup;
  /** Receives null for no competition. Can return false to keep the sheet open. */
  onChange(competition: string | null): boolean | void;
  error?: string | null;
  testID: string;
}

export function CompetitionRow({
  setup,
  onChange,
  error = null,
  testID,
}: CompetitionRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={error !== null && styles.rowWithError}>
      <ValueRow
        icon={Trophy}
        title="Competition"
        value={setup.competition ?? 'None'}
        onPress={() => navigation.openSheet(<CompetitionSheet setup={setup} onSelect={onChange} />)}
        testID={testID}
      />
      <InlineError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  rowWithError: { paddingBottom: SPACING.lg },
});
