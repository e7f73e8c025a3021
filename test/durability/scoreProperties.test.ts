import {
  formatScoreParts,
  formatSideScore,
  getGameScoreParts,
  getLiveScoreParts,
} from '../../src/domain/formatting/formatScore';
import { getScoreHeading } from '../../src/domain/formatting/scoreHeading';
import { getOpponent, mapSides, SIDES } from '../../src/domain/game/sides';
import { canHaveRoster } from '../../src/domain/players/roster';
import { isPlayedInSets } from '../../src/domain/sports/scoringSystems';
import { analyzeGame } from '../../src/domain/statistics/gameAnalysis';
import { createGameReport } from '../../src/domain/statistics/gameReport';
import { listLeads, listPeriodLeads } from '../../src/domain/statistics/lead';
import { getDistinctName, getNameKey } from '../../src/domain/teams/names';
import { countResults, listTeamHistories } from '../../src/domain/teams/teamHistory';
import { listTimelineFilters } from '../../src/domain/timeline/timelineFilters';
import { buildTimeline } from '../../src/domain/timeline/timelineItems';
import { formatSummaryText } from '../../src/serialization/text/summaryText';
import { exportGameEvents, exportGameTotals } from '../../src/state/actions/files/gameExports';
import { readDateStyle } from '../../src/state/clock';
import { getSharedPlayerDirectory } from '../../src/state/queries/usePlayers';
import { readListings } from '../support/leagueSteps';
import { listCsvCells } from '../support/readCsv';
import { getLiveGame } from '../support/storeSteps';
import { recountGame, recountPeriod, recountPoints, recountRunningScore } from './recountScore';
import { describeInvariants, forEveryGame } from './scenarios/describeInvariants';

// Each figure is read through the function that its screen or file calls.

const CSV_OUTCOMES = { won: 'Win', drawn: 'Draw', lost: 'Loss' };

function formatSides(parts) {
  return mapSides((side) => formatSideScore(parts[side]));
}

function checkLiveGame(stores, records) {
  for (const record of records.filter(({ game }) => game.state !== 'finished')) {
    const { game } = record;
    const expected = isPlayedInSets(game)
      ? recountPeriod(record, game.currentPeriod)
      : recountPoints(record);

    expect(formatSides(getLiveScoreParts(getLiveGame(stores)))).toEqual(expected.sideTexts);
  }
}

function checkHistory(stores, records) {
  const scores = readListings(stores).map((listing) => formatSides(getGameScoreParts(listing)));

  expect(scores.reverse()).toEqual(records.map((record) => recountGame(record).sideTexts));
}

function checkSummaryHeader(record) {
  expect(formatSides(getScoreHeading(record.game).parts)).toEqual(recountGame(record).sideTexts);
}

function checkSummaryPeriods(record, _stores, timestamp) {
  const { periods } = analyzeGame(record, timestamp);

  expect(periods.map(({ statistics }) => mapSides((side) => statistics[side].points))).toEqual(
    periods.map(({ period }) => recountPeriod(record, period).totals),
  );
}

function checkLeadChart(record) {
  const leads = listPeriodLeads(record);
  const expectedScores = leads.map(({ period }) => recountRunningScore(record, { period }).totals);

  expect(leads.map((lead) => listLeads([lead]).at(-1))).toEqual(
    expectedScores.map((score) => score[1] - score[2]),
  );
}

function checkTimeline(record) {
  const { game } = record;
  const items = buildTimeline(record, listTimelineFilters(game)[0].value);
  const { text, shootoutSuffix } = recountGame(record);
  const expectedTexts = items.map((item, index) =>
    index === 0 && game.state === 'finished'
      ? text + shootoutSuffix
      : recountRunningScore(record, item.event ?? item).text,
  );

  expect(
    items.map(({ kind, score }) =>
      kind === 'divider' ? score : formatScoreParts(score[1], score[2]),
    ),
  ).toEqual(expectedTexts);
}

function checkTeamRecords(stores, records) {
  const expectedRecords = {};
  for (const record of records) {
    const { teams } = record.game;
    const { totals, outcomes } = recountGame(record);
    // An unnamed team, and a team that plays itself, have neither a roster nor a record.
    for (const side of SIDES.filter((anySide) => outcomes && canHaveRoster(teams, anySide))) {
      const counts = (expectedRecords[getNameKey(teams[side].name)] ??= {
        won: 0,
        drawn: 0,
        lost: 0,
        scored: 0,
        conceded: 0,
      });
      counts[outcomes[side]] += 1;
      counts.scored += totals[side];
      counts.conceded += totals[getOpponent(side)];
    }
  }
  const histories = listTeamHistories(readListings(stores));

  expect(
    Object.fromEntries(histories.map(({ nameKey, games }) => [nameKey, countResults(games)])),
  ).toEqual(expectedRecords);
}

function checkSharedText(record, stores, timestamp) {
  const playerDirectory = getSharedPlayerDirectory(stores);
  const report = createGameReport(record, { period: null, timestamp, playerDirectory });
  const [scoreline] = formatSummaryText(report, readDateStyle(stores)).split('\n');
  const names = mapSides((side) => getDistinctName(record.game.teams, side));
  const { text, shootoutSuffix } = recountGame(record);

  expect(scoreline).toBe(`${names[1]} ${text} ${names[2]}${shootoutSuffix}`);
}

function buildResultCells(record, side) {
  const { totals, outcomes } = recountGame(record);
  return [`${totals[side]}`, `${totals[getOpponent(side)]}`, CSV_OUTCOMES[outcomes?.[side]] ?? ''];
}

function readCells(file, headers) {
  return listCsvCells(file, [...headers, 'Team game score', 'Opponent game score', 'Result']);
}

function checkTotalsCsv(record, stores, timestamp) {
  const { game, events } = record;
  const countedPeriods = events.filter(({ isVoided }) => !isVoided).map(({ period }) => period);
  const periodCount = Math.max(1, game.periods.length, ...countedPeriods);
  const expectedRows = SIDES.flatMap((side) => {
    const resultCells = buildResultCells(record, side);
    if (game.enteredResult) {
      return [[isPlayedInSets(game) ? '' : resultCells[0], ...resultCells]];
    }
    return Array.from({ length: periodCount }, (_, index) => [
      `${recountPeriod(record, index + 1).totals[side]}`,
      ...resultCells,
    ]);
  });

  expect(readCells(exportGameTotals(stores, record, timestamp), ['Period score'])).toEqual(
    expectedRows,
  );
}

function checkEventsCsv(record, stores) {
  const resultCells = mapSides((side) => buildResultCells(record, side));
  const eventRows = record.events
    .filter(({ isVoided }) => !isVoided)
    .sort((first, second) => first.period - second.period)
    .map((event) => {
      const { totals } = recountRunningScore(record, event);
      return [
        `${totals[event.side]}`,
        `${totals[getOpponent(event.side)]}`,
        ...resultCells[event.side],
      ];
    });
  const finalScoreRow = [...resultCells[1].slice(0, 2), ...resultCells[1]];
  const hasOnlyFinalScore = eventRows.length === 0 && recountGame(record).outcomes !== null;

  expect(readCells(exportGameEvents(stores, record), ['Team score', 'Opponent score'])).toEqual(
    hasOnlyFinalScore ? [finalScoreRow] : eventRows,
  );
}

describeInvariants(
  { seed: 20270109, runCount: 1 },
  {
    'Live Game shows the recounted score': checkLiveGame,
    'History shows the recounted scores': checkHistory,
    'Summary’s header shows the recounted score': forEveryGame(checkSummaryHeader),
    'Summary’s periods show their recounted points': forEveryGame(checkSummaryPeriods),
    'the lead chart ends each period at the recounted lead': forEveryGame(checkLeadChart),
    'Timeline shows the recounted score in every row': forEveryGame(checkTimeline),
    'each team’s record sums its recounted results': checkTeamRecords,
    'the shared text starts with the recounted score': forEveryGame(checkSharedText),
    'the totals CSV has the recounted scores': forEveryGame(checkTotalsCsv),
    'the events CSV has the recounted scores': forEveryGame(checkEventsCsv),
  },
);
