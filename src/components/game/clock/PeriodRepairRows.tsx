import SkipBack from 'lucide-react-native/icons/skip-back';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GameRecord } from '../../../domain/game/game';
import { findFirstActivity } from '../../../domain/periods/periodClock';
import { canMergeIntoPrevious } from '../../../domain/periods/periodMerge';
import { getPeriodNoun, getPeriodPhrase, isLivePeriod } from '../../../domain/periods/periods';
import { canCancelPeriodStart } from '../../../domain/periods/periodStart';
import { useNavigation, useSubmitSheet } from '../../../navigation/NavigationContext';
import { returnToBreak, returnToPreviousPeriod } from '../../../state/actions/live/periodActions';
import { useStores } from '../../../state/StoresContext';
import { ActionRow } from '../../../ui/controls/ListRow';
import { ConfirmSheet } from '../../sheets/ConfirmSheet';

interface PeriodProps {
  record: GameRecord;
  period: number;
}

function CancelStartRow({ record, period }: PeriodProps): ReactNode {
  const stores = useStores();
  const submitSheet = useSubmitSheet();
  const hasPossession = findFirstActivity(record, period) !== null;
  return (
    <ActionRow
      icon={TimerReset}
      title="It hasn’t started yet"
      subtitle={hasPossession ? 'Removes its possession time' : 'Resets the clock'}
      onPress={() => submitSheet(() => returnToBreak(stores, record.game.id))}
      testID="clock.cancelStart"
    />
  );
}

/** Merges `period` into the one before it. Moving rows cannot be reverted, so that asks first. */
function MergeRow({ record, period }: PeriodProps): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const submitSheet = useSubmitSheet();
  const { game } = record;
  const phrase = getPeriodPhrase(game, period);
  const previousPhrase = getPeriodPhrase(game, period - 1);
  const isLive = isLivePeriod(game, period);
  const title = isLive ? `Back to ${previousPhrase}` : `Join ${phrase} to ${previousPhrase}`;

  function mergePeriods(): boolean {
    return returnToPreviousPeriod(stores, game.id, period);
  }

  function handlePress(): boolean {
    if (period === game.currentPeriod && findFirstActivity(record, period) === null) {
      return mergePeriods();
    }
    const renumbering =
      period < game.periods.length ? ` Each later ${getPeriodNoun(game)} moves back by one.` : '';
    navigation.openSheet(
      <ConfirmSheet
        title={`${title}?`}
        message={`Everything you logged in ${phrase} moves to ${previousPhrase}.${renumbering}`}
        confirmLabel={isLive ? title : 'Join them'}
        onConfirm={mergePeriods}
      />,
    );
    return true;
  }

  return (
    <ActionRow
      icon={SkipBack}
      title={title}
      subtitle={`If you ended ${isLive ? 'it' : previousPhrase} by mistake`}
      onPress={() => submitSheet(handlePress)}
      testID="clock.previousPeriod"
    />
  );
}

/** The ways back from a period that was started or ended by mistake. */
export function PeriodRepairRows({ record, period }: PeriodProps): ReactNode {
  const { game } = record;
  const hasNextPeriod = period < game.periods.length || isLivePeriod(game, period + 1);
  const mergedPeriod = hasNextPeriod ? period + 1 : period;
  const canCancelStart = period === game.currentPeriod && canCancelPeriodStart(record);
  const canMerge = canMergeIntoPrevious(game, mergedPeriod);
  if (!canCancelStart && !canMerge) {
    return null;
  }
  return (
    <View>
      {canCancelStart && <CancelStartRow record={record} period={period} />}
      {canMerge && <MergeRow record={record} period={mergedPeriod} />}
    </View>
  );
}
