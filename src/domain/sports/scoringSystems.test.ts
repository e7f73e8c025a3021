import { listPeriodCounts } from '../setup/setupOptions';
import { listMetrics } from '../statistics/metrics';
import { listEventDefinitions, listSuggestedCounterTypes } from './eventDefinitions';
import { SCORING_SYSTEMS } from './scoringSystems';
import { findSport, SPORTS } from './sportLabels';

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function listMissing(values, knownValues) {
  return values.filter((value) => value !== undefined && !knownValues.includes(value));
}

test('every released system keeps its id', () => {
  const releasedIds = [
    'goals',
    'basketball',
    'netball',
    'rugbyUnion',
    'rugbyLeague',
    'americanFootball',
    'gaelicFootball',
    'hurling',
    'australianRules',
    'ultimate',
    'volleyball',
    'points',
  ];

  expect(SCORING_SYSTEMS.map(({ id }) => id)).toEqual(expect.arrayContaining(releasedIds));
});

test('system ids are unique', () => {
  expect(listDuplicates(SCORING_SYSTEMS.map(({ id }) => id))).toEqual([]);
});

test('each counter type has one definition', () => {
  const counters = new Set(SPORTS.flatMap(({ suggestedCounters }) => suggestedCounters));

  expect(listDuplicates(Array.from(counters, ({ type }) => type))).toEqual([]);
});

describe.each(SCORING_SYSTEMS)('$name', (system) => {
  const setup = { scoringSystemId: system.id, counters: [] };
  const definitions = listEventDefinitions(system);
  const types = definitions.map(({ type }) => type);
  const metricKeys = listMetrics(setup).map(({ key }) => key);
  const eventMetricKeys = system.metrics.map(({ key }) => key);

  test('has event types that differ from each other and from every counter', () => {
    expect(listDuplicates([...types, ...listSuggestedCounterTypes()])).toEqual([]);
  });

  test('has metric keys that differ from each other and from every counter', () => {
    expect(listDuplicates([...metricKeys, ...listSuggestedCounterTypes()])).toEqual([]);
  });

  test('has one button for each event', () => {
    expect(system.buttonRows.flat().sort()).toEqual(system.events.map(({ type }) => type).sort());
  });

  test('has at most three rows of one or two buttons', () => {
    expect(system.buttonRows.map((row) => row.length).join('')).toMatch(/^[12]{1,3}$/);
  });

  test('gives points to its scores and to nothing else', () => {
    expect(definitions.filter(({ points }) => points > 0)).toEqual(
      definitions.filter(({ role }) => role === 'score'),
    );
  });

  test('refers only to event types that it defines', () => {
    const referencedTypes = [
      system.primaryType,
      system.scoreFormat.goalType,
      ...(system.assistedTypes ?? []),
      ...definitions.map(({ baseType }) => baseType),
      ...system.metrics.flatMap((metric) => [...metric.types, ...(metric.outOfTypes ?? [])]),
    ];

    expect(listMissing(referencedTypes, types)).toEqual([]);
  });

  test('shows on buttons, steppers and box scores only metrics that count its events', () => {
    const referencedKeys = [
      ...definitions.flatMap(({ metricKey, stepperMetricKey }) => [metricKey, stepperMetricKey]),
      ...definitions.flatMap(({ detail = '' }) =>
        Array.from(detail.matchAll(/\{(.*?)\}/g), ([, key]) => key),
      ),
      ...system.playerColumns.map(({ metricKey }) => metricKey),
    ];

    expect(listMissing(referencedKeys, eventMetricKeys)).toEqual([]);
  });

  test('shares and averages only metrics that exist', () => {
    expect(listMissing([...system.headlineKeys, ...system.teamKeys], metricKeys)).toEqual([]);
  });

  test('offers the usual periods of each of its sports', () => {
    const periodCounts = system.sports.map(({ regulationPeriodCount }) => regulationPeriodCount);

    expect(listMissing(periodCounts, listPeriodCounts(setup))).toEqual([]);
  });

  test('is found from each name of each of its sports', () => {
    const names = system.sports.flatMap(({ name, aliases = [] }) => [name, ...aliases]);

    expect(names.filter((name) => findSport(name)?.scoringSystemId !== system.id)).toEqual([]);
  });
});
