import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Competition } from '../../../domain/competitions/competition';
import { getMarginName } from '../../../domain/competitions/describeCompetition';
import {
  createTablePointsForm,
  findTablePointsError,
  parseTablePoints,
  type TablePointsField,
} from '../../../domain/competitions/tablePointsForm';
import { isPlayedInSets } from '../../../domain/sports/scoringSystems';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { InlineError } from '../../../ui/controls/InlineError';
import { SwitchRow } from '../../../ui/controls/ListRow';
import { NumberField } from '../../../ui/controls/NumberField';
import { Divider } from '../../../ui/layout/Card';
import { SheetHeading } from '../../../ui/layout/SheetHeading';
import { Text } from '../../../ui/theme/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { SaveRulesButtons } from './SaveRulesButtons';

interface PointsRow {
  field: TablePointsField;
  label: string;
  /** The field whose points apply while this one is blank. */
  fallbackField?: TablePointsField;
}

const REGULATION_ROWS: PointsRow[] = [
  { field: 'win', label: 'Win' },
  { field: 'draw', label: 'Draw' },
  { field: 'loss', label: 'Loss' },
];

const OVERTIME_ROWS: PointsRow[] = [
  { field: 'overtimeWin', label: 'Overtime or shootout win', fallbackField: 'win' },
  { field: 'overtimeLoss', label: 'Overtime or shootout loss', fallbackField: 'loss' },
];

export function TableRulesSheet({ competition }: { competition: Competition }): ReactNode {
  const { rules } = competition;
  const initialForm = createTablePointsForm(rules.points);
  const [form, setForm] = useState(initialForm);
  const [isHeadToHeadFirst, setIsHeadToHeadFirst] = useState(rules.isHeadToHeadFirst);
  const rows = isPlayedInSets(competition)
    ? REGULATION_ROWS
    : [...REGULATION_ROWS, ...OVERTIME_ROWS];
  const points = parseTablePoints(form);
  useDiscardGuard(
    isHeadToHeadFirst !== rules.isHeadToHeadFirst ||
      rows.some(({ field }) => form[field] !== initialForm[field]),
  );

  return (
    <>
      <SheetHeading title="Table rules" message="Points for each result." />
      <View style={styles.rows}>
        {rows.map(({ field, label, fallbackField }) => {
          const error = findTablePointsError(form, field);
          return (
            <Fragment key={field}>
              <View style={styles.row}>
                <Text aria-hidden variant="label" style={styles.label}>
                  {label}
                </Text>
                <NumberField
                  label={`${label} points`}
                  value={form[field]}
                  placeholder={fallbackField && form[fallbackField]}
                  onChangeText={(text) => setForm({ ...form, [field]: text })}
                  hasError={error !== null}
                  testID={`rules.${field}`}
                />
              </View>
              <InlineError message={error} />
            </Fragment>
          );
        })}
        <Divider />
        <SwitchRow
          title="Head-to-head first"
          subtitle={`Teams level on points are ranked by the games between them before ${getMarginName(competition).toLowerCase()}.`}
          isOn={isHeadToHeadFirst}
          onChange={setIsHeadToHeadFirst}
          testID="rules.headToHead"
        />
      </View>
      <SaveRulesButtons
        competition={competition}
        changes={points && { points, isHeadToHeadFirst }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
