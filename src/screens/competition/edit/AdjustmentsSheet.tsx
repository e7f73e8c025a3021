import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Crest } from '../../../components/team/Crest';
import {
  getAdjustment,
  setAdjustment,
  type Competition,
} from '../../../domain/competitions/competition';
import { formatSignedNumber } from '../../../domain/competitions/standingColumns';
import type { Standing } from '../../../domain/competitions/standings';
import type { TeamIdentity } from '../../../domain/teams/team';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { IconButton } from '../../../ui/controls/IconButton';
import { SheetHeading } from '../../../ui/layout/SheetHeading';
import { FittedText } from '../../../ui/text/FittedText';
import { Text } from '../../../ui/theme/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { SaveRulesButtons } from './SaveRulesButtons';

interface AdjustmentRowProps {
  identity: TeamIdentity;
  points: number;
  onStep(teamName: string, delta: 1 | -1): void;
}

// A stepper, because the numeric keypad of iOS has no minus sign.
const AdjustmentRow = memo(function AdjustmentRow({
  identity,
  points,
  onStep,
}: AdjustmentRowProps): ReactNode {
  const { name } = identity;
  const pointsText = formatSignedNumber(points);
  return (
    <View style={styles.row}>
      <Crest identity={identity} size={24} />
      <FittedText text={name} variant="label" maxLines={2} style={styles.name} />
      <IconButton
        icon={Minus}
        variant="filled"
        label={`Deduct a point from ${name}, ${pointsText}`}
        onPress={() => onStep(name, -1)}
        testID="adjustment.decrement"
      />
      <Text
        variant="value"
        isMuted={points === 0}
        align="center"
        maxFontSizeMultiplier={1}
        style={styles.points}
      >
        {pointsText}
      </Text>
      <IconButton
        icon={Plus}
        variant="filled"
        label={`Add a point to ${name}, ${pointsText}`}
        onPress={() => onStep(name, 1)}
        testID="adjustment.increment"
      />
    </View>
  );
});

interface AdjustmentsSheetProps {
  competition: Competition;
  standings: Standing[];
}

export function AdjustmentsSheet({ competition, standings }: AdjustmentsSheetProps): ReactNode {
  const [rules, setRules] = useState(competition.rules);
  const stepAdjustment = useCallback((teamName: string, delta: number) => {
    setRules((current) =>
      setAdjustment(current, teamName, getAdjustment(current, teamName) + delta),
    );
  }, []);
  useDiscardGuard(
    standings.some(
      ({ identity, adjustment }) => getAdjustment(rules, identity.name) !== adjustment,
    ),
  );
  return (
    <>
      <SheetHeading
        title="Bonus points and deductions"
        message="They change a team’s points, and are marked in the table."
      />
      <View>
        {standings.map(({ nameKey, identity }) => (
          <AdjustmentRow
            key={nameKey}
            identity={identity}
            points={getAdjustment(rules, identity.name)}
            onStep={stepAdjustment}
          />
        ))}
      </View>
      <SaveRulesButtons competition={competition} changes={{ adjustments: rules.adjustments }} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, marginHorizontal: SPACING.sm },
  points: { minWidth: 36 },
});
