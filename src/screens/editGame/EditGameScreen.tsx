import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { DamagedGameScreen } from '../../components/game/DamagedGameScreen';
import { PeriodFilter } from '../../components/game/PeriodFilter';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TeamBadge } from '../../components/team/TeamBadge';
import { DoneButton, StackTitleBar } from '../../components/TitleBar';
import type { Game } from '../../domain/game/game';
import type { Side } from '../../domain/game/sides';
import { getDistinctName } from '../../domain/teams/names';
import { useNavigation } from '../../navigation/NavigationContext';
import { useGame } from '../../state/queries/useGame';
import { ButtonPair } from '../../ui/controls/ButtonPair';
import { Pressable } from '../../ui/controls/Pressable';
import { Icon } from '../../ui/theme/Icon';
import { Text } from '../../ui/theme/Text';
import { createStylesHook, useColors } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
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

function EditableTeamField({ game, side }: { game: Game; side: Side }): ReactNode {
  return (
    <EditableField
      label={`Edit name and colour, ${getDistinctName(game.teams, side)}`}
      sheet={<EditTeamSheet game={game} side={side} />}
      testID={`edit.team.${side}`}
    >
      <TeamBadge identity={game.teams[side]} size={32} />
      <Text variant="label" numberOfLines={1} style={useStyles().value}>
        {game.teams[side].name}
      </Text>
    </EditableField>
  );
}

export function EditGameScreen({ gameId }: { gameId: string }): ReactNode {
  const styles = useStyles();
  const game = useGame(gameId);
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
          <EditableTeamField game={game} side={1} />
          <EditableTeamField game={game} side={2} />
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
