import Diff from 'lucide-react-native/icons/diff';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { Competition } from '../../../domain/competitions/competition';
import type { CompetitionReport } from '../../../domain/competitions/competitionReport';
import { describeRules } from '../../../domain/competitions/describeCompetition';
import { isolateName } from '../../../domain/teams/names';
import { useNavigation } from '../../../navigation/NavigationContext';
import { removeCompetition } from '../../../state/actions/teams/competitionActions';
import { useStores } from '../../../state/StoresContext';
import { ActionRow, ValueRow } from '../../../ui/controls/ListRow';
import { Divider } from '../../../ui/layout/Card';
import { SheetHeading } from '../../../ui/layout/SheetHeading';
import { AdjustmentsSheet } from './AdjustmentsSheet';
import { RenameCompetitionSheet } from './RenameCompetitionSheet';
import { TableRulesSheet } from './TableRulesSheet';

function DeleteCompetitionSheet({ competition }: { competition: Competition }): ReactNode {
  const stores = useStores();
  return (
    <ConfirmSheet
      title={`Delete ${isolateName(competition.name)}?`}
      message="Its table and rules will be deleted. Its games stay in History and in each team’s record. This can’t be undone."
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => removeCompetition(stores, competition)}
    />
  );
}

interface EditCompetitionSheetProps {
  report: CompetitionReport;
  onRenamed(name: string): void;
}

export function EditCompetitionSheet({
  report: { competition, standings },
  onRenamed,
}: EditCompetitionSheetProps): ReactNode {
  const { openSheet, pushRoute } = useNavigation();
  return (
    <>
      <SheetHeading title="Edit competition" />
      <View>
        <ValueRow
          icon={Pencil}
          title="Name"
          value={competition.name}
          onPress={() =>
            openSheet(<RenameCompetitionSheet competition={competition} onRenamed={onRenamed} />)
          }
          testID="competition.rename"
        />
        <Divider />
        <ActionRow
          icon={ListChecks}
          title="Add or remove games"
          subtitle="Choose from the games in History"
          onPress={() => pushRoute({ name: 'competitionGames', competitionName: competition.name })}
          testID="competition.games"
        />
        <Divider />
        <ActionRow
          icon={ListOrdered}
          title="Table rules"
          subtitle={describeRules(competition)}
          onPress={() => openSheet(<TableRulesSheet competition={competition} />)}
          testID="competition.rules"
        />
        <Divider />
        <ActionRow
          icon={Diff}
          title="Bonus points and deductions"
          isDisabled={standings.length === 0}
          onPress={() =>
            openSheet(<AdjustmentsSheet competition={competition} standings={standings} />)
          }
          testID="competition.adjustments"
        />
        <Divider />
        <ActionRow
          icon={Trash}
          title="Delete competition"
          isDestructive
          onPress={() => openSheet(<DeleteCompetitionSheet competition={competition} />)}
          testID="competition.delete"
        />
      </View>
    </>
  );
}
