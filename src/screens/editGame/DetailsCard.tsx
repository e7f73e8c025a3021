import Tag from 'lucide-react-native/icons/tag';
import { memo, type ReactNode } from 'react';
import { ICONS } from '../../components/game/icons';
import { ShootoutSheet } from '../../components/game/ShootoutSheet';
import { CompetitionRow } from '../../components/setup/CompetitionRow';
import { CountersRow } from '../../components/setup/CountersRow';
import { DateRow } from '../../components/setup/DateRow';
import { PeriodsRow } from '../../components/setup/PeriodsRow';
import { ScoringRow } from '../../components/setup/ScoringRow';
import { NoticeSheet } from '../../components/sheets/NoticeSheet';
import { formatScore } from '../../domain/formatting/formatScore';
import { getPeriodNoun, getPeriodPhrase } from '../../domain/periods/periods';
import type { SetupChanges } from '../../domain/setup/setupChanges';
import { useNavigation } from '../../navigation/NavigationContext';
import { changeGameSetup, setGameDate, setShootout } from '../../state/actions/gameActions';
import { setRegulationPeriodCount } from '../../state/actions/live/periodActions';
import { useStores } from '../../state/StoresContext';
import { ValueRow } from '../../ui/controls/ListRow';
import { Card, Divider } from '../../ui/layout/Card';
import { EditSportSheet } from './editSheets';
import type { GameDetails } from './gameDetails';

const SCORING_LOCK_REASON =
  'The plays in this game were counted with it. To change it, remove every play first.';

interface DetailsProps {
  game: GameDetails;
}

function ShootoutRow({ game }: DetailsProps): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const sheet = (
    <ShootoutSheet
      teams={game.teams}
      shootout={game.shootout}
      onSave={(shootout) => setShootout(stores, game.id, shootout)}
      onRemove={() => setShootout(stores, game.id, null)}
    />
  );
  return (
    <ValueRow
      icon={ICONS.target}
      title="Shootout"
      value={game.shootout ? formatScore(game.shootout) : 'None'}
      onPress={() => navigation.openSheet(sheet)}
      testID="edit.shootout"
    />
  );
}

function DetailRows({ game }: DetailsProps): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const saveChanges = (changes: SetupChanges): boolean => changeGameSetup(stores, game.id, changes);

  function savePeriodCount(count: number): boolean {
    if (count >= game.minPeriodCount) {
      return setRegulationPeriodCount(stores, game.id, count);
    }
    navigation.openSheet(
      <NoticeSheet
        title={`This game has reached ${getPeriodPhrase(game, game.minPeriodCount)}`}
        message={`To have fewer, first move those plays to an earlier ${getPeriodNoun(game)} in Timeline.`}
      />,
    );
    return true;
  }

  return (
    <Card>
      <ValueRow
        icon={Tag}
        title="Sport"
        value={game.sport ?? 'None'}
        onPress={() => navigation.openSheet(<EditSportSheet game={game} />)}
        testID="edit.sport"
      />
      <Divider />
      <ScoringRow
        setup={game}
        onChange={saveChanges}
        lockReason={game.isScoringLocked ? SCORING_LOCK_REASON : undefined}
        testID="edit.scoring"
      />
      <Divider />
      <PeriodsRow setup={game} onChange={savePeriodCount} testID="edit.periods" />
      <Divider />
      <CountersRow setup={game} onChange={saveChanges} testID="edit.counters" />
      <Divider />
      <DateRow
        playedAt={game.playedAt}
        onChange={(playedAt) => setGameDate(stores, game.id, playedAt)}
        testID="edit.date"
      />
      <Divider />
      <CompetitionRow
        setup={game}
        onChange={(competition) => saveChanges({ competition })}
        testID="edit.competition"
      />
      {game.isShootoutEditable && (
        <>
          <Divider />
          <ShootoutRow game={game} />
        </>
      )}
    </Card>
  );
}

/** Compares by value, because a finished game is read from the database again after each change. */
function areDetailsEqual(previous: DetailsProps, next: DetailsProps): boolean {
  return JSON.stringify(previous) === JSON.stringify(next);
}

/** Everything about a game that is not a count or a team. Memoized, so that a stepper tap skips it. */
export const DetailsCard = memo(DetailRows, areDetailsEqual);
