import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { DamagedGameScreen } from '../../components/DamagedGameScreen';
import { PeriodFilter } from '../../components/PeriodFilter';
import { TeamBadge } from '../../components/TeamBadge';
import { selectGame } from '../../database/gameQueries';
import type { Game } from '../../domain/game';
import { getDistinctName } from '../../domain/names';
import type { Team } from '../../domain/team';
import { useNavigation } from '../../navigation/NavigationContext';
import { useFocusedQuery } from '../../navigation/useFocusedQuery';
import type { Database } from '../../services/Database';
import { ButtonPair } from '../../ui/ButtonPair';
import { Icon } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { createStylesHook, useColors } from '../../ui/theme';
import { DoneButton, StackTitleBar } from '../../ui/TitleBar';
import { RADIUS, SPACING } from '../../ui/tokens';
import { EditSportSheet, EditTeamSheet } from './editSheets';
import { SteppersCard } from './SteppersCard';

interface EditableFieldProps {
  label: string;
  sheet: ReactNode;
  testID: string;
}

function EditableField({
  label,
  sheet,
  testID,
  children,
}: PropsWithChildren<EditableFieldProps>): ReactNode {
  const navigation = useNavigation();
  return (
    <Pressable
      label={label}
      onPress={() => navigation.openSheet(sheet)}
      style={useStyles().field}
      testID={testID}
    >
      {children}
      <Icon glyph={Pencil} size={17} color={useColors().textMuted} />
    </Pressable>
  );
}

function EditableTeamField({ game, team }: { game: Game; team: Team }): ReactNode {
  return (
    <EditableField
      label={`Edit name and colour, ${getDistinctName(game.teams, team)}`}
      sheet={<EditTeamSheet game={game} team={team} />}
      testID={`edit.team.${team}`}
    >
      <TeamBadge identity={game.teams[team]} size={32} />
      <Text variant="label" numberOfLines={1} style={useStyles().value}>
        {game.teams[team].name}
      </Text>
    </EditableField>
  );
}

export function EditGameScreen({ gameId }: { gameId: string }): ReactNode {
  const styles = useStyles();
  const game = useFocusedQuery(
    useCallback((database: Database) => selectGame(database, gameId), [gameId]),
  );
  const [period, setPeriod] = useState<number | null>(null);
  if (!game) {
    return <DamagedGameScreen gameId={gameId} />;
  }
  const sport = game.sport ?? 'None';
  return (
    <Screen testID="edit">
      <StackTitleBar title="Edit Game" right={<DoneButton testID="edit.done" />} />
      <ScreenScrollView>
        <ButtonPair>
          <EditableTeamField game={game} team={1} />
          <EditableTeamField game={game} team={2} />
        </ButtonPair>
        <PeriodFilter game={game} period={period} onChange={setPeriod} testIDPrefix="edit.period" />
        <SteppersCard game={game} period={period} />
        <EditableField
          label={`Edit sport, ${sport}`}
          sheet={<EditSportSheet game={game} />}
          testID="edit.sport"
        >
          <Text isMuted style={styles.fieldName}>
            Sport
          </Text>
          <Text
            variant="label"
            isMuted={game.sport === null}
            numberOfLines={1}
            style={styles.value}
          >
            {sport}
          </Text>
        </EditableField>
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 10,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  fieldName: { paddingLeft: 6 },
  value: { flex: 1 },
}));
