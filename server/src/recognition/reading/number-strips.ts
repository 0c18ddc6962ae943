import type { Rectangle } from '../vision/geometry';

const STRIP_HEIGHT = 0.03;

/** Where cards print their collector number, in the card's unit coordinates. */
const NUMBER_POSITIONS = [
  // The first one includes the set and language code.
  { firstYear: 2020, lastYear: Infinity, left: 0.04, right: 0.33, y: 0.956 },
  { firstYear: 2019, lastYear: Infinity, left: 0.14, right: 0.33, y: 0.956 },
  { firstYear: 2017, lastYear: 2019, left: 0.085, right: 0.3, y: 0.945 },
  { firstYear: 2017, lastYear: 2019, left: 0.085, right: 0.3, y: 0.958 },
  { firstYear: 2011, lastYear: 2016, left: 0.755, right: 0.9, y: 0.956 },
  { firstYear: 2004, lastYear: 2016, left: 0.77, right: 0.92, y: 0.972 },
  { firstYear: 2002, lastYear: 2004, left: 0.73, right: 0.92, y: 0.929 },
  { firstYear: 0, lastYear: 2002, left: 0.82, right: 0.95, y: 0.964 },
];

/** Returns the strips that may hold the number of a card from one of `years`, in their order. */
export function listNumberStrips(years: number[]): Rectangle[] {
  const positions = years.flatMap(year =>
    NUMBER_POSITIONS.filter(
      ({ firstYear, lastYear }) => year >= firstYear && year <= lastYear,
    ),
  );
  return [...new Set(positions)].map(({ left, right, y }) => ({
    left,
    right,
    top: y - STRIP_HEIGHT / 2,
    bottom: y + STRIP_HEIGHT / 2,
  }));
}
