import {
  groupByDay,
  type CompetitionPane,
  type CompetitionReport,
} from '../../domain/competitions/competitionReport';
import {
  describeAdjustments,
  describePane,
  describeRules,
} from '../../domain/competitions/describeCompetition';
import {
  formatStandingValue,
  listStandingColumns,
} from '../../domain/competitions/standingColumns';
import { formatCount, joinDetails } from '../../domain/formatting/format';
import { formatFullDate } from '../../domain/formatting/formatDate';
import { formatScoreline } from '../../domain/formatting/formatScore';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import { isolateName } from '../../domain/teams/names';

// A chat has no columns, so each row is a sentence, without its zeros.

function listTableLines({ competition, standings }: CompetitionReport): string[] {
  const columns = listStandingColumns(competition, standings)
    .filter(({ isDetail }) => !isDetail)
    .slice(0, -1);
  const rows = standings.map((standing) => {
    const { position, identity, points } = standing;
    const figures = columns
      .filter(({ getValue }) => (getValue(standing) ?? 0) !== 0)
      .map((column) => `${column.name.toLowerCase()} ${formatStandingValue(column, standing)}`);
    return `${position}. ${isolateName(identity.name)}: ${formatCount(points, 'pt')} (${figures.join(', ')})`;
  });
  return [...rows, '', ...describeAdjustments(standings), describeRules(competition)];
}

function listResultLines({ results }: CompetitionReport): string[] {
  return groupByDay(results)
    .flatMap(({ playedAt, listings }) => [
      '',
      formatFullDate(playedAt),
      ...listings.map(formatScoreline),
    ])
    .slice(1);
}

function listTopScorerLines({ competition, scorers }: CompetitionReport): string[] {
  const { scoreNoun } = getScoringSystem(competition);
  return scorers.map(
    ({ position, player, identity, score }) =>
      `${position}. ${isolateName(player.name)} (${isolateName(identity.name)}): ${formatCount(score, scoreNoun)}`,
  );
}

const LINE_BUILDERS = {
  table: listTableLines,
  results: listResultLines,
  scorers: listTopScorerLines,
};

export function createCompetitionText(report: CompetitionReport, pane: CompetitionPane): string {
  const title = joinDetails(isolateName(report.competition.name), describePane(report, pane));
  return [title, '', ...LINE_BUILDERS[pane](report)].join('\n');
}
