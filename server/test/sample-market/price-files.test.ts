import { parse } from 'csv-parse/sync';
import {
  createPriceFiles,
  createRateFiles,
} from '../../../dev/sample-market/files/price-files';
import type { TextFile } from '../../../dev/sample-market/files/sync-directory';

function parseRows(files: TextFile[]) {
  return files.flatMap(file =>
    parse<Record<string, string>>(file.content, { columns: true }),
  );
}

describe('sample price files', () => {
  const files = createPriceFiles('2026-08-22');
  const rows = parseRows(files);

  it('cover a full year and end today', () => {
    expect([rows.at(0)?.date, rows.at(-1)?.date]).toEqual([
      '2025-08-01',
      '2026-08-22',
    ]);
  });

  it('change only in the current month on the next day', () => {
    const changedFiles = createPriceFiles('2026-08-23').filter(
      (file, index) => file.content !== files[index].content,
    );

    expect(changedFiles.map(file => file.name)).toEqual(['sample-2026-08.csv']);
  });

  it('give a past month the same prices half a year later', () => {
    const isJuly = (file: TextFile) => file.name === 'sample-2026-07.csv';

    const laterFiles = createPriceFiles('2027-02-22');

    expect(laterFiles.filter(isJuly)).toEqual([files.find(isJuly)]);
  });

  it('name "Sample data" as the source of every row', () => {
    expect(new Set(rows.map(row => row.source))).toEqual(
      new Set(['Sample data']),
    );
  });

  it('have weekly movers in both directions', () => {
    const getTrends = (date: string) =>
      rows
        .filter(row => row.date === date && row.finish === 'normal')
        .map(row => Number(row.trend));
    const previousTrends = getTrends('2026-08-15');

    const ratios = getTrends('2026-08-22').map(
      (trend, index) => trend / previousTrends[index],
    );

    expect(Math.max(...ratios)).toBeGreaterThan(1.05);
    expect(Math.min(...ratios)).toBeLessThan(0.95);
  });
});

describe('sample rate file', () => {
  it('includes the preceding Friday when the history starts on a Sunday', () => {
    const rows = parseRows(createRateFiles('2026-06-15'));

    expect(rows.at(-1)?.Date).toBe('2025-05-30');
  });
});
