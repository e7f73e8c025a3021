import { formatCount, joinDetails } from '../formatting/format';
import { formatLocalDate } from '../formatting/formatDate';
import type { GameListing } from '../game/game';
import { getScoringSystem, isPlayedInSets } from '../sports/scoringSystems';
import { getNameKey, isolateName } from '../teams/names';
import { getDistinctOvertimePoints, type Competition } from './competition';
import { PANE_TITLES, type CompetitionPane, type CompetitionReport } from './competitionReport';
import type { Standing } from './standings';

/** Formats as "Soccer · 8 teams · 28 games". */
export function describeCompetition({ sport }: Competition, results: GameListing[]): string {
  if (results.length === 0) {
    return joinDetails(sport, 'No results yet');
  }
  const spellings = new Set(results.flatMap(({ teams }) => [teams[1].name, teams[2].name]));
  const teamCount = new Set(Array.from(spellings, getNameKey)).size;
  return joinDetails(
    sport && isolateName(sport),
    formatCount(teamCount, 'team'),
    formatCount(results.length, 'game'),
  );
}

/** Returns what separates teams that are level on points, such as "Goal difference". */
export function getMarginName(competition: Competition): string {
  const { ranksByScoreRatio, scoreNoun } = getScoringSystem(competition);
  if (ranksByScoreRatio) {
    return 'Percentage';
  }
  if (isPlayedInSets(competition)) {
    return 'Set difference';
  }
  return scoreNoun === 'goal' ? 'Goal difference' : 'Points difference';
}

/** Formats as "Win 3 · Draw 1 · Goal difference breaks ties". */
export function describeRules(competition: Competition): string {
  const { points, isHeadToHeadFirst } = competition.rules;
  const { overtimeWin, overtimeLoss } = getDistinctOvertimePoints(competition);
  return joinDetails(
    `Win ${points.win}`,
    overtimeWin === null ? null : `Overtime win ${overtimeWin}`,
    `Draw ${points.draw}`,
    overtimeLoss === null ? null : `Overtime loss ${overtimeLoss}`,
    points.loss === 0 ? null : `Loss ${points.loss}`,
    `${isHeadToHeadFirst ? 'Head-to-head' : getMarginName(competition)} breaks ties`,
  );
}

/** Returns a line such as "Owls: 3 points deducted" for each team with an adjustment. */
export function describeAdjustments(standings: Standing[]): string[] {
  return standings
    .filter(({ adjustment }) => adjustment !== 0)
    .map(({ identity, adjustment }) => {
      const change =
        adjustment > 0
          ? formatCount(adjustment, 'bonus point')
          : `${formatCount(-adjustment, 'point')} deducted`;
      return `${isolateName(identity.name)}: ${change}`;
    });
}

/** Formats as "Table as of 6 Mar 2027", with the date of the latest result. */
export function describePane(
  { results: [latestResult] }: CompetitionReport,
  pane: CompetitionPane,
): string {
  const title = PANE_TITLES[pane];
  return latestResult
    ? `${title} as of ${formatLocalDate(latestResult.playedAt, 'd MMM yyyy')}`
    : title;
}
