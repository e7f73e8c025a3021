import { getOpponent, mapSides, SIDES } from '../../src/domain/game/sides';
import { getScoringSystem, isPlayedInSets } from '../../src/domain/sports/scoringSystems';
import { findSport } from '../../src/domain/sports/sportLabels';

// The expected scores. This file shares no calculation or formatting with the app: it reads only
// the event rows, the game's own fields and the scoring system's data.

function findLeader(score) {
  return SIDES.find((side) => score[side] > score[getOpponent(side)]) ?? null;
}

function listCountedEvents({ events }, side, isIncluded) {
  return events.filter((event) => event.side === side && !event.isVoided && isIncluded(event));
}

/** Returns the totals, each side's text, such as "1-08 (11)", and the text of both. */
function describeScore(game, totals, goalCounts) {
  const { scoreFormat, events } = getScoringSystem(game);
  if (scoreFormat.kind !== 'goalsAndPoints') {
    return {
      totals,
      sideTexts: mapSides((side) => `${totals[side]}`),
      text: `${totals[1]}–${totals[2]}`,
    };
  }
  const goal = events.find(({ type }) => type === scoreFormat.goalType);
  const sideTexts = mapSides((side) => {
    const points = `${totals[side] - goal.points * goalCounts[side]}`.padStart(
      scoreFormat.pointDigitCount,
      '0',
    );
    return `${goalCounts[side]}${scoreFormat.separator}${points} (${totals[side]})`;
  });
  return { totals, sideTexts, text: `${sideTexts[1]} – ${sideTexts[2]}` };
}

/** Returns the points of the events that pass `isIncluded`. */
export function recountPoints(record, isIncluded = () => true) {
  const { events, scoreVariants = [], scoreFormat } = getScoringSystem(record.game);
  const getPoints = (event) =>
    [...events, ...scoreVariants].find(({ type }) => type === event.type)?.points ?? 0;
  const rows = mapSides((side) => listCountedEvents(record, side, isIncluded));
  return describeScore(
    record.game,
    mapSides((side) => rows[side].reduce((sum, event) => sum + getPoints(event), 0)),
    mapSides((side) => rows[side].filter(({ type }) => type === scoreFormat.goalType).length),
  );
}

export function recountPeriod(record, period) {
  return recountPoints(record, (event) => event.period === period);
}

/** Returns the running score, which restarts in each set, up to an event of `period` or its end. */
export function recountRunningScore(record, { period, sequence = Infinity }) {
  return recountPoints(record, (event) =>
    event.period === period
      ? event.sequence <= sequence
      : event.period < period && !isPlayedInSets(record.game),
  );
}

function recountSets(record, hasResult) {
  const { game, events } = record;
  const winners = Array.from(new Set(events.map(({ period }) => period)))
    .filter((period) => hasResult || period < game.currentPeriod)
    .map((period) => findLeader(recountPeriod(record, period).totals));
  return describeScore(
    game,
    mapSides((side) => winners.filter((winner) => winner === side).length),
  );
}

/** Returns the score that decides the game. `outcomes` is null unless the game is a result. */
export function recountGame(record) {
  const { game } = record;
  const { enteredResult } = game;
  const hasResult = game.state === 'finished' && !game.isIncomplete;
  const trackedScore = isPlayedInSets(game)
    ? recountSets(record, hasResult)
    : recountPoints(record);
  const score = enteredResult
    ? describeScore(game, enteredResult.score, enteredResult.goalCounts)
    : trackedScore;
  const shootout = hasResult && findLeader(score.totals) === null ? game.shootout : null;
  const winner = findLeader(shootout ?? score.totals);
  const outcomes = winner
    ? { [winner]: 'won', [getOpponent(winner)]: 'lost' }
    : { 1: 'drawn', 2: 'drawn' };
  const shootoutNoun = findSport(game.sport)?.shootoutNoun ?? 'shootout';
  return {
    ...score,
    outcomes: hasResult ? outcomes : null,
    shootoutSuffix: shootout ? ` (${shootout[1]}–${shootout[2]} ${shootoutNoun})` : '',
  };
}
