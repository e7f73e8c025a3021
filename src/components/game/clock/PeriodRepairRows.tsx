import SkipBack from 'lucide-react-native/icons/skip-back';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GameRecord } from '../../../domain/game/game';
import { findFirstActivity } from '../../../domain/game/periodClock';
import { canMergeIntoPrevious } from '../../../domain/game/periodMerge';
import { getPeriodNoun, getPeriodPhrase } from '../../../domain/game/periods';
import { canCancelPeriodStart } from '../../../domain/game/periodStart';
import { useNavigation, useSubmitSheet } from '../../../navigation/NavigationContext';
import { returnToBreak, returnToPreviousPeriod } from '../../../state/actions/periodActions';
import { useStores } from '../../../state/StoresContext';
import { ActionRow } from '../../../ui/controls/ListRow';
import { ConfirmSheet } from '../../sheets/ConfirmSheet';

interface PeriodRepairRowsProps {
  record: GameRecord;
  period: number;
}

/** The ways back from a period that was started, or reached, by mistake. */
export function PeriodRepairRows({ record, period }: PeriodRepairRowsProps): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const submitSheet = useSubmitSheet();
  const { game } = record;
  const canCancelStart = period === game.currentPeriod && canCancelPeriodStart(record);
  const canReturn = canMergeIntoPrevious(game, period);
  if (!canCancelStart && !canReturn) {
    return null;
  }
  const hasActivity = findFirstActivity(record, period) !== null;
  const isLive = period === game.currentPeriod && game.state !== 'finished';
  const previousPhrase = getPeriodPhrase(game, Math.max(1, period - 1));
  const returnLabel = `${isLive ? 'Back to' : 'Join to'} ${previousPhrase}`;

  /** Moving plays cannot be reversed in one step, so it asks first. */
  function handleReturn(): boolean {
    const returnToPrevious = (): boolean => returnToPreviousPeriod(stores, game.id, period);
    if (!hasActivity && period === game.currentPeriod) {
      return returnToPrevious();
    }
    const renumbering =
      period < game.periods.length ? ` Each later ${getPeriodNoun(game)} moves back by one.` : '';
    navigation.openSheet(
      <ConfirmSheet
        title={`${returnLabel}?`}
        message={`Everything you logged in ${getPeriodPhrase(game, period)} moves to ${previousPhrase}.${renumbering}`}
        confirmLabel={returnLabel}
        onConfirm={returnToPrevious}
      />,
    );
    return true;
  }

  return (
    <View>
      {canCancelStart && (
        <ActionRow
          icon={TimerReset}
          title="It hasn’t started yet"
          subtitle={hasActivity ? 'Removes its possession time' : 'Resets the clock'}
          onPress={() => submitSheet(() => returnToBreak(stores, game.id))}
          testID="clock.cancelStart"
        />
      )}
      {canReturn && (
        <ActionRow
          icon={SkipBack}
          title={returnLabel}
          subtitle="If you ended it by mistake"
          onPress={() => submitSheet(handleReturn)}
          testID="clock.previousPeriod"
        />
      )}
    </View>
  );
}
