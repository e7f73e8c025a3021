import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { GameRecord, PossessionSegment } from '../../../domain/game/game';
import { closeSegment } from '../../../domain/game/possession';
import { useNavigation } from '../../../navigation/NavigationContext';
import { pausePossession } from '../../../state/actions/live/liveActions';
import { requireLiveGame } from '../../../state/stores';
import { useStores } from '../../../state/StoresContext';
import { SegmentSheet } from './SegmentSheet';

interface RunningSegmentSheetProps {
  record: GameRecord;
  segment: PossessionSegment;
}

/** Pauses the clock and then opens the correction sheet of the segment that this closes. */
export function RunningSegmentSheet({ record, segment }: RunningSegmentSheetProps): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();

  function pauseAndCorrect(): boolean {
    pausePossession(stores);
    const { openSegment, updatedAt } = requireLiveGame(stores.gameStore.getState());
    if (openSegment === null) {
      navigation.openSheet(
        <SegmentSheet record={record} segment={closeSegment(segment, updatedAt)} />,
      );
    }
    return openSegment === null;
  }

  return (
    <ConfirmSheet
      title="This possession is still running"
      message="Pause the clock to change its team or length, or to remove it."
      confirmLabel="Pause and correct"
      onConfirm={pauseAndCorrect}
    />
  );
}
