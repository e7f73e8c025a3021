import type { ReactNode } from 'react';
import { SheetCancelButton } from '../../components/sheets/SheetButtons';
import { formatCount } from '../../domain/formatting/format';
import { formatScore } from '../../domain/formatting/formatScore';
import type { Game } from '../../domain/game/game';
import { getPoints } from '../../domain/game/score';
import type { MissedSetEnd } from '../../domain/periods/missedSetEnd';
import { getPeriodPhrase } from '../../domain/periods/periods';
import { useSubmitSheet } from '../../navigation/NavigationContext';
import { endLivePeriod, endSetWhereWon } from '../../state/actions/live/liveActions';
import { useStores } from '../../state/StoresContext';
import { Button } from '../../ui/controls/Button';
import { SheetHeading } from '../../ui/layout/SheetHeading';

interface MissedSetEndSheetProps {
  game: Game;
  missedEnd: MissedSetEnd;
}

/** Asks where a set ended, when points were recorded after the one that won it. */
export function MissedSetEndSheet({ game, missedEnd }: MissedSetEndSheetProps): ReactNode {
  const stores = useStores();
  const submitSheet = useSubmitSheet();
  const { points, laterPointCount } = missedEnd;
  const currentPoints = getPoints(game, game.currentPeriod);
  const nextSet = getPeriodPhrase(game, game.currentPeriod + 1);
  return (
    <>
      <SheetHeading
        title={`When did ${getPeriodPhrase(game, game.currentPeriod)} end?`}
        message={`If it ended at ${formatScore(points)}, ${nextSet} gets the ${formatCount(laterPointCount, 'point')} since then.`}
      />
      <Button
        label={`At ${formatScore(points)}`}
        onPress={() => submitSheet(() => endSetWhereWon(stores, game.id))}
        testID="dialog.endSetWhereWon"
      />
      <Button
        label={`Now, at ${formatScore(currentPoints)}`}
        variant="secondary"
        onPress={() => submitSheet(() => endLivePeriod(stores))}
        testID="dialog.confirm"
      />
      <SheetCancelButton />
    </>
  );
}
