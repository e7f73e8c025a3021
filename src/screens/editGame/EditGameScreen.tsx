import { useState, type ReactNode } from 'react';
import { DamagedGameScreen } from '../../components/game/DamagedGameScreen';
import { PeriodFilter } from '../../components/game/PeriodFilter';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { DoneButton, StackTitleBar } from '../../components/TitleBar';
import { listEditablePeriods } from '../../domain/corrections/corrections';
import { useGame } from '../../state/queries/useGame';
import { ButtonPair } from '../../ui/controls/ButtonPair';
import { DetailsCard } from './DetailsCard';
import { getGameDetails } from './gameDetails';
import { SteppersCard } from './SteppersCard';
import { TeamButton } from './TeamButton';

export function EditGameScreen({ gameId }: { gameId: string }): ReactNode {
  const game = useGame(gameId);
  const [chosenPeriod, setChosenPeriod] = useState<number | null>(null);
  if (!game) {
    return <DamagedGameScreen gameId={gameId} />;
  }
  const periods = listEditablePeriods(game);
  // Lowering the number of periods can take the chosen one away.
  const period = periods.find((candidate) => candidate === chosenPeriod) ?? null;
  return (
    <Screen testID="edit">
      <StackTitleBar title="Edit Game" right={<DoneButton testID="edit.done" />} />
      <ScreenScrollView>
        <ButtonPair>
          <TeamButton game={game} side={1} />
          <TeamButton game={game} side={2} />
        </ButtonPair>
        <PeriodFilter
          game={game}
          periods={periods}
          period={period}
          onChange={setChosenPeriod}
          testIDPrefix="edit.period"
        />
        <SteppersCard game={game} period={period} />
        <DetailsCard game={getGameDetails(game)} />
      </ScreenScrollView>
    </Screen>
  );
}
