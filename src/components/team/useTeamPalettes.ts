import { mapTeams, type ByTeam, type TeamIdentity } from '../../domain/teams/team';
import { TEAM_COLOR_TOKENS, type TeamPalette } from '../../ui/theme/teamColors';
import { useScheme } from '../../ui/theme/theme';

export function useTeamPalettes(teams: ByTeam<TeamIdentity>): ByTeam<TeamPalette> {
  const scheme = useScheme();
  return mapTeams((team) => TEAM_COLOR_TOKENS[teams[team].color][scheme]);
}
