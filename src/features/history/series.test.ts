import * as fc from 'fast-check';
import { createLinePath, getGridValues } from './chart-geometry';
import { createStateSeries, createStatisticSeries, findNearestPoint } from './series';
import { createTimeline } from './timeline';

const RANGE = { startMs: 0, endMs: 240_000 };

/** One row per entry of `states`, spread evenly over `RANGE`. */
function createRows(states: unknown[]) {
  return states.map((s, index) => ({ s, lu: (index * 240) / states.length }));
}

function createLongRows(getState: (index: number) => string) {
  return createRows(Array.from({ length: 100_000 }, (_, index) => getState(index)));
}

function createHour(hour: number, mean: number) {
  return { startMs: hour * 3_600_000, endMs: (hour + 1) * 3_600_000, mean, min: mean - 1, max: mean + 2, change: null };
}

describe('createStateSeries', () => {
  test('the average is the arithmetic mean, however long each value lasted', () => {
    const rows = [
      { s: '10', lu: 0 },
      { s: '20', lu: 238 },
      { s: '60', lu: 239 },
    ];

    expect(createStateSeries(rows, RANGE)?.figures).toEqual({ min: 10, average: 30, max: 60, sum: 90 });
  });

  test.each(['unavailable', 'unknown', '', 'Infinity', null, undefined])('the state %p is not a value', (state) => {
    expect(createStateSeries(createRows(['4', state, '8']), RANGE)?.figures).toMatchObject({ min: 4, average: 6 });
  });

  test('an attribute of zero is a value', () => {
    const rows = [0, null, 4].map((temperature, index) => ({ s: 'heat', lu: index, a: { temperature } }));

    expect(createStateSeries(rows, RANGE, { attribute: 'temperature' })?.figures).toMatchObject({ min: 0, average: 2 });
  });

  test('a malformed row does not hide the others', () => {
    expect(createStateSeries([{ s: '1', lu: 0 }, null, { s: '3', lu: 9 }], RANGE)?.figures.average).toBe(2);
  });

  test('rows without a number give no series', () => {
    expect(createStateSeries(createRows(['unavailable']), RANGE)).toBeNull();
  });

  test('an outage is a gap from its start to its end', () => {
    expect(createStateSeries(createRows(['4', 'unavailable', '8']), RANGE)?.segments).toEqual([
      [
        { timeMs: 0, value: 4 },
        { timeMs: 80_000, value: 4 },
      ],
      [
        { timeMs: 160_000, value: 8 },
        { timeMs: 240_000, value: 8 },
      ],
    ]);
  });

  test('a value that lasts is drawn level until it changes', () => {
    expect(createStateSeries(createRows(['4', '8']), RANGE)?.segments[0]?.[1]).toEqual({ timeMs: 120_000, value: 4 });
  });

  test.each([
    ['noise', (index: number) => String(Math.sin(index * index))],
    ['noise with outages', (index: number) => (index % 7 > 0 ? 'unavailable' : String(Math.sin(index * index)))],
  ])('100,000 points of %s are drawn in at most 1,000 path points', (_, getState) => {
    const segments = createStateSeries(createLongRows(getState), RANGE)?.segments ?? [];

    const pathPointCount = createLinePath(segments, { getX: Number, getY: Number }).match(/[ML]/g)?.length;

    expect(pathPointCount).toBeGreaterThan(480);
    expect(pathPointCount).toBeLessThanOrEqual(1_000);
  });

  test('downsampling keeps a single peak and a single dip', () => {
    const rows = createLongRows((index) => ({ 50_001: '99', 50_002: '-99' })[index] ?? '1');

    const values = createStateSeries(rows, RANGE)
      ?.segments.flat()
      .map(({ value }) => value);

    expect(values).toEqual(expect.arrayContaining([99, -99]));
  });

  test('downsampling never changes the figures', async () => {
    const valuesArbitrary = fc.array(fc.integer({ min: -999, max: 999 }), {
      minLength: 1,
      maxLength: 500,
      size: 'max',
    });
    await fc.assert(
      fc.property(valuesArbitrary, fc.integer({ min: 1, max: 240 }), (values, bucketCount) => {
        const sum = values.reduce((total, value) => total + value);
        const expected = { min: Math.min(...values), average: sum / values.length, max: Math.max(...values), sum };

        expect(createStateSeries(createRows(values.map(String)), RANGE, { bucketCount })?.figures).toEqual(expected);
      }),
    );
  });
});

describe('createStatisticSeries', () => {
  test('the figures are the lowest min, the mean of the means and the highest max', () => {
    const series = createStatisticSeries([createHour(0, 10), createHour(1, 20)]);

    expect(series?.figures).toMatchObject({ min: 9, average: 15, max: 22 });
  });

  test('a missing hour is a gap', () => {
    const series = createStatisticSeries([createHour(0, 10), createHour(1, 20), createHour(3, 30)]);

    expect(series?.segments.map((points) => points.length)).toEqual([2, 1]);
  });
});

test.each([
  [10_000, 4],
  [120_000, undefined],
  [230_000, 8],
])('the scrubber at %d ms reads %p', (timeMs, expected) => {
  const series = createStateSeries(createRows(['4', 'unavailable', '8']), RANGE);

  expect(findNearestPoint(series!, timeMs, 1_000)?.value).toBe(expected);
});

test.each([
  [18.2, 22.7, [18, 21, 24]],
  [-3, 1240, [-100, 600, 1300]],
  [5, 5, [4, 5, 6]],
  [0, 0, [0, 1, 2]],
])('the gridlines of %d to %d are %j', (min, max, expected) => {
  expect(getGridValues(min, max)).toEqual(expected);
});

test('the gridlines of a constant value ignore the rounding error of its average', () => {
  const average = (0.1 + 0.1 + 0.1) / 3;

  expect(getGridValues(0.1, average)).toEqual([-0.9, 0.1, 1.1]);
});

describe('createTimeline', () => {
  test('the totals add up each state until the end of the range', () => {
    expect(createTimeline(createRows(['on', 'off', 'on']), RANGE)?.totals).toEqual([
      { state: 'on', durationMs: 160_000 },
      { state: 'off', durationMs: 80_000 },
    ]);
  });

  test('a state that has just begun gets a visible bar inside the range', () => {
    const rows = [
      { s: 'off', lu: 0 },
      { s: 'on', lu: 239.99 },
    ];

    expect(createTimeline(rows, RANGE)?.periods.at(-1)?.bar).toEqual({ startMs: 239_000, endMs: 240_000 });
  });

  test('a brief state gets a visible bar and keeps its true duration', () => {
    const rows = [
      { s: 'off', lu: 0 },
      { s: 'on', lu: 100 },
      { s: 'off', lu: 100.25 },
    ];

    const expected = { state: 'on', startMs: 100_000, endMs: 100_250, bar: { startMs: 100_000, endMs: 101_000 } };
    expect(createTimeline(rows, RANGE)?.periods[1]).toEqual(expected);
  });

  test('100,000 changes are drawn as at most 241 bars', () => {
    const rows = createLongRows((index) => (index % 2 ? 'on' : 'off'));

    expect(createTimeline(rows, RANGE)?.periods.length).toBeLessThanOrEqual(241);
  });
});
