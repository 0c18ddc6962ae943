import type { TextBox } from '../../../src/recognition/ocr/photo-reader';
import { createTextArea } from '../../../src/recognition/reading/text-area';
import {
  createRotatedRegion,
  measureRegion,
} from '../../../src/recognition/vision/geometry';

const PHOTO_SIZE = { width: 3000, height: 4000 };

function createArea(lineCount: number, width: number) {
  const lines = Array.from({ length: lineCount }, (_, index) => ({
    region: createRotatedRegion(
      { x: 1500, y: 2000 + 50 * index },
      { width, height: 40 },
      0,
    ),
  }));
  return createTextArea(lines as TextBox[], 0, PHOTO_SIZE);
}

test('the surroundings of a single line are read', () => {
  const { textRegion, surroundings } = createArea(1, 500);
  expect(textRegion).toBe(surroundings);
});

test('several lines are read without their surroundings', () => {
  expect(measureRegion(createArea(4, 500).textRegion).height).toBeLessThan(500);
});

test('text that spans the photo has no surroundings to search', () => {
  expect(createArea(4, 2500).surroundings).toBeNull();
});
