import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EVENT_LABELS, type Play } from '../../domain/game/events';
import { getDistinctName } from '../../domain/teams/names';
import type { ByTeam, TeamIdentity } from '../../domain/teams/team';
import { recordPlay } from '../../state/actions/liveActions';
import { useLiveGame, useStores } from '../../state/StoresContext';
import { Pressable } from '../../ui/controls/Pressable';
import { useColors, useTeamPalette } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';
import type { Size } from './liveLayout';
import { StatButtonFace } from './StatButtonFace';
import { getStatFigures } from './statButtonValues';

interface StatButtonProps extends Play, Size {
  teams: ByTeam<TeamIdentity>;
  /** The layout's most frequent tap is filled with the team's color. */
  isPrimary: boolean;
  scale: number;
}

export function StatButton({
  team,
  type,
  teams,
  isPrimary,
  width,
  height,
  scale,
}: StatButtonProps): ReactNode {
  const stores = useStores();
  const colors = useColors();
  const palette = useTeamPalette(teams[team].color);
  const { count, detail } = useLiveGame((game) => getStatFigures(type, game.eventCounts[team]));
  const backgroundColor = isPrimary ? palette.fill : palette.tint;

  return (
    <Pressable
      label={`${getDistinctName(teams, team)} ${EVENT_LABELS[type]}, ${count}, ${detail}`}
      isRapid
      hasHitSlop
      onPress={() => recordPlay(stores, { team, type })}
      style={[
        styles.button,
        { width, height, backgroundColor },
        type === 'goal' && [styles.outlined, { borderColor: palette.fill }],
      ]}
      testID={`live.stat.${team}.${type}`}
    >
      <StatButtonFace
        type={type}
        count={count}
        detail={detail}
        width={width}
        height={height}
        scale={scale}
        textColor={isPrimary ? palette.onFill : colors.text}
        accentColor={isPrimary ? palette.onFill : palette.text}
        countTestID={`live.count.${team}.${type}`}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.lg },
  outlined: { borderWidth: 2 },
});
