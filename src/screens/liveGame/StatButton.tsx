import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { EventInput } from '../../domain/game/events';
import type { BySide } from '../../domain/game/sides';
import { getEventDefinition } from '../../domain/sports/eventDefinitions';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import { getDistinctName } from '../../domain/teams/names';
import type { TeamIdentity } from '../../domain/teams/team';
import { recordEvent } from '../../state/actions/liveActions';
import { useLiveGame, useStores } from '../../state/StoresContext';
import { Pressable } from '../../ui/controls/Pressable';
import { useColors, useTeamPalette } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';
import type { Size } from './liveLayout';
import { StatButtonFace } from './StatButtonFace';
import { getStatButtonValues } from './statButtonValues';

interface StatButtonProps extends EventInput, Size {
  teams: BySide<TeamIdentity>;
  /** The layout's most frequent tap is filled with the team's color. */
  isPrimary: boolean;
  scale: number;
}

export function StatButton({
  side,
  type,
  teams,
  isPrimary,
  width,
  height,
  scale,
}: StatButtonProps): ReactNode {
  const stores = useStores();
  const colors = useColors();
  const palette = useTeamPalette(teams[side].color);
  const { count, detail } = useLiveGame((game) => getStatButtonValues(game, { side, type }));
  const definition = useLiveGame((game) => getEventDefinition(getScoringSystem(game), type));
  const backgroundColor = isPrimary ? palette.fill : palette.tint;

  return (
    <Pressable
      label={`${getDistinctName(teams, side)} ${definition.label}, ${count}, ${detail}`}
      isRapid
      hasHitSlop
      onPress={() => recordEvent(stores, { side, type })}
      style={[
        styles.button,
        { width, height, backgroundColor },
        type === 'goal' && [styles.outlined, { borderColor: palette.fill }],
      ]}
      testID={`live.stat.${side}.${type}`}
    >
      <StatButtonFace
        definition={definition}
        count={count}
        detail={detail}
        width={width}
        height={height}
        scale={scale}
        textColor={isPrimary ? palette.onFill : colors.text}
        accentColor={isPrimary ? palette.onFill : palette.text}
        countTestID={`live.count.${side}.${type}`}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.lg },
  outlined: { borderWidth: 2 },
});
