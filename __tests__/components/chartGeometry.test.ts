import fc from 'fast-check';
import {
  type ChartPoint,
  createChartGeometry,
  findNearestPosition,
  PLOT_INSET,
} from '../../src/components/chart/chartGeometry';
import {
  describeChart,
  formatTickLabels,
  getAxisDates,
} from '../../src/components/chart/chartLabels';
import { createI18n } from '../../src/i18n/createI18n';
import { Formatter } from '../../src/i18n/Formatter';

const SIZE = { width: 216, height: 116 };
const formatter = new Formatter('en-GB');

/** Returns one point a day from 1 August 2026. */
function createPoints(values: Array<string | null>): ChartPoint[] {
  return values.map((valueEur, index) => ({
    date: new Date(Date.UTC(2026, 7, 1 + index)).toISOString().slice(0, 10),
    valueEur,
  }));
}

function createGeometry(values: Array<string | null>) {
  return createChartGeometry(createPoints(values), SIZE);
}

function getTickLabels(values: string[]) {
  return formatTickLabels(formatter, createGeometry(values).ticks);
}

test('a single point is a dot in the horizontal centre', () => {
  expect(createGeometry(['80.00']).isolatedPositions).toEqual([
    expect.objectContaining({ x: SIZE.width / 2 }),
  ]);
});

test('the cost of a single point spans the plot', () => {
  const points = [{ date: '2026-08-01', valueEur: '30.00', costEur: '0.00' }];

  expect(createChartGeometry(points, SIZE).costPath).toBe('M8,108H208');
});

test('a flat line lies in the vertical centre', () => {
  const { positions } = createGeometry(['500.00', '500.00', '500.00']);

  expect(positions.map(position => position.y)).toEqual([58, 58, 58]);
});

test('a line at zero has no negative axis label', () => {
  expect(getTickLabels(['0.00', '0.00']).at(-1)).toBe('€0.00');
});

test('a move of one cent in a large total looks flat', () => {
  const [start, end] = createGeometry(['8000.00', '8000.01']).positions;

  expect(start.y - end.y).toBeLessThan(0.1);
});

test('an axis of a few cents shows cents', () => {
  expect(getTickLabels(['0.02', '0.08'])).toEqual([
    '€0.08',
    '€0.06',
    '€0.04',
    '€0.02',
  ]);
});

test('an axis of six figures shows round whole euros', () => {
  expect(getTickLabels(['101234.56', '128765.43'])).toEqual([
    '€130,000',
    '€120,000',
    '€110,000',
    '€100,000',
  ]);
});

test('a day with no value splits the line', () => {
  const { valuePath } = createGeometry(['1.00', '2.00', null, '3.00', '4.00']);

  expect(valuePath.match(/M/g)).toHaveLength(2);
});

test('a value between two gaps is a dot', () => {
  const geometry = createGeometry(['1.00', '2.00', null, '3.00', null]);

  expect(geometry.isolatedPositions).toEqual([
    expect.objectContaining({ pointIndex: 3 }),
  ]);
});

test('points are spaced by date', () => {
  const points = ['2026-08-01', '2026-08-02', '2026-08-11'].map(date => ({
    date,
    valueEur: '1.00',
  }));

  const { positions } = createChartGeometry(points, SIZE);

  expect(positions.map(position => position.x)).toEqual([8, 28, 208]);
});

test('a mark lies on its point', () => {
  const points = createPoints(['1.00', '5.00', '5.00']);
  points[1].mark = 'added';

  const { marks, positions } = createChartGeometry(points, SIZE);

  expect(marks).toEqual([{ ...positions[1], mark: 'added' }]);
});

test('scrubbing over a gap selects the nearest value', () => {
  const { positions } = createGeometry(['1.00', null, null, null, '2.00']);

  expect(findNearestPosition(positions, 150).pointIndex).toBe(4);
});

describe('for any amounts', () => {
  const amounts = fc
    .tuple(fc.nat(1e9), fc.array(fc.nat(1e6), { minLength: 1 }))
    .map(([baseCents, offsets]) =>
      offsets.map(offset => ((baseCents + offset) / 100).toFixed(2)),
    );

  test('every point lies inside the plot', () => {
    fc.assert(
      fc.property(amounts, values =>
        createGeometry(values).positions.every(
          ({ y }) => y >= PLOT_INSET && y <= SIZE.height - PLOT_INSET,
        ),
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  test('no axis label repeats', () => {
    fc.assert(
      fc.property(amounts, values => {
        const labels = getTickLabels(values);
        return new Set(labels).size === labels.length;
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test('a month has its start, middle and end on the axis', () => {
  expect(getAxisDates(createPoints(Array(31).fill('1.00')))).toEqual([
    '2026-08-01',
    '2026-08-16',
    '2026-08-31',
  ]);
});

test('the text summary names the first, last, lowest and highest value', () => {
  const points = createPoints([null, '5.00', '9.00', '2.00', '6.00']);

  expect(describeChart(createI18n(['en']).t, formatter, 'Price', points)).toBe(
    'Price: from €5.00 on 2\u00a0Aug\u00a02026 to €6.00 on 5\u00a0Aug\u00a02026. Low €2.00, high €9.00.',
  );
});
