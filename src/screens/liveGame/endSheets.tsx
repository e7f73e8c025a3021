import type { ReactNode } from 'react';
import { ShootoutSheet } from '../../components/game/ShootoutSheet';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { SheetCancelButton } from '../../components/sheets/SheetButtons';
import { formatScoreline } from '../../domain/formatting/formatScore';
import type { Game } from '../../domain/game/game';
import { getLeader, getPoints } from '../../domain/game/score';
import { canHaveShootout } from '../../domain/game/shootout';
import { getPeriodName, getPeriodPhrase, isOvertimeNext } from '../../domain/periods/periods';
import { isPlayedInSets } from '../../domain/sports/scoringSystems';
import { getDistinctName } from '../../domain/teams/names';
import { useNavigation, useSubmitSheet } from '../../navigation/NavigationContext';
import { endLivePeriod } from '../../state/actions/live/liveActions';
import { useStores } from '../../state/StoresContext';
import { Button } from '../../ui/controls/Button';
import { SheetHeading } from '../../ui/layout/SheetHeading';
import { endGameAndOpenSummary } from './endGameAndOpenSummary';

function describeSetResult(game: Game): string {
  const leader = getLeader(getPoints(game, game.currentPeriod));
  return leader === null
    ? 'It is level, so it goes to neither team.'
    : `It goes to ${getDistinctName(game.teams, leader)}.`;
}

export function EndPeriodSheet({ game }: { game: Game }): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const periodName = getPeriodName(game, game.currentPeriod).toLowerCase();
  const nextTapText = `Your next tap starts ${getPeriodPhrase(game, game.currentPeriod + 1)}.`;

  function handleConfirm(): boolean {
    const isSaved = endLivePeriod(stores);
    if (isSaved) {
      navigation.pushRoute({ name: 'summary', gameId: game.id, initialPeriod: game.currentPeriod });
    }
    return isSaved;
  }

  const text = isOvertimeNext(game)
    ? {
        title: 'Go to overtime?',
        message: `The clock stops. ${nextTapText} If the game is over, use End Game instead.`,
        confirmLabel: 'Go to overtime',
      }
    : {
        title: `End ${getPeriodPhrase(game, game.currentPeriod)}?`,
        message: `${isPlayedInSets(game) ? describeSetResult(game) : 'The clock stops.'} ${nextTapText}`,
        confirmLabel: `End ${periodName}`,
      };
  return <ConfirmSheet {...text} onConfirm={handleConfirm} />;
}

export function EndGameSheet({ game }: { game: Game }): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const submitSheet = useSubmitSheet();
  // Ending the game also ends the current set, which can change the score.
  const result: Game = { ...game, state: 'finished' };

  function openShootoutSheet(): void {
    navigation.openSheet(
      <ShootoutSheet
        teams={game.teams}
        shootout={game.shootout}
        saveLabel="End Game"
        onSave={(shootout) => endGameAndOpenSummary(stores, navigation, shootout)}
      />,
    );
  }

  return (
    <>
      <SheetHeading
        title="End this game?"
        message={`${formatScoreline(result)} will be the final score. You can reopen it later.`}
      />
      <Button
        label="End Game"
        onPress={() => submitSheet(() => endGameAndOpenSummary(stores, navigation))}
        testID="dialog.confirm"
      />
      {canHaveShootout(game) && (
        <Button
          label="Decided by a shootout"
          variant="secondary"
          onPress={openShootoutSheet}
          testID="dialog.shootout"
        />
      )}
      <SheetCancelButton />
    </>
  );
}
