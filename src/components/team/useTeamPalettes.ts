import { mapSides, type BySide } from '../../domain/game/sides';
import type { TeamIdentity } from '../../domain/teams/team';
import { TEAM_COLOR_TOKENS, type TeamPalette } from '../../ui/theme/teamColors';
import { useScheme } from '../../ui/theme/theme';

export function useTeamPalettes(teams: BySide<TeamIdentity>): BySide<TeamPalette> {
  const scheme = useScheme();
  return mapSides((side) => TEAM_COLOR_TOKENS[teams[side].color][scheme]);
}
