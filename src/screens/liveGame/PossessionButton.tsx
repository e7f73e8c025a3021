import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TeamName } from '../../components/team/TeamName';
import { getOpponent, type Side } from '../../domain/game/sides';
import { getDistinctName } from '../../domain/teams/names';
import { setPossession } from '../../state/actions/live/liveActions';
import { useLiveGame } from '../../state/StoresContext';
import { Pressable } from '../../ui/controls/Pressable';
import { FittedText } from '../../ui/text/FittedText';
import { useTeamPalette } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import type { LiveLayout } from './liveLayout';
import { useLiveTap } from './useLiveTap';

const BORDER_WIDTH = 2;

interface PossessionButtonProps {
  side: Side;
  layout: LiveLayout;
}

export function PossessionButton({ side, layout }: PossessionButtonProps): ReactNode {
  const { barWidth, pauseButtonWidth, gap, buttonScale } = layout;
  const innerWidth = (barWidth - pauseButtonWidth) / 2 - gap - 2 * BORDER_WIDTH;
  const runLiveTap = useLiveTap();
  const teams = useLiveGame((game) => game.teams);
  const hasPossession = useLiveGame((game) => game.openSegment?.side === side);
  const palette = useTeamPalette(teams[side].color);
  const color = hasPossession ? palette.onFill : palette.text;
  const caption = hasPossession ? 'In possession' : 'Give possession';

  return (
    <Pressable
      role="radio"
      label={`${getDistinctName(teams, side)}, ${caption}`}
      isSelected={hasPossession}
      isRapid
      hasHitSlop
      onPress={() => runLiveTap((stores) => setPossession(stores, side))}
      style={[
        styles.button,
        { borderColor: palette.fill },
        hasPossession && { backgroundColor: palette.fill },
      ]}
      testID={`live.possession.${side}`}
    >
      <TeamName
        name={teams[side].name}
        opponentName={teams[getOpponent(side)].name}
        variant="label"
        size={Math.round(16 * buttonScale)}
        minSize={Math.floor(13 * buttonScale)}
        width={innerWidth - SPACING.sm}
        color={color}
      />
      <FittedText
        text={caption}
        variant="footnote"
        size={Math.round(12 * buttonScale)}
        maxFontSizeMultiplier={1}
        width={innerWidth}
        color={color}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.lg,
  },
});
