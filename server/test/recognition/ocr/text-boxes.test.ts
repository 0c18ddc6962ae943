import { findTextBoxes } from '../../../src/recognition/ocr/text-boxes';
import {
  getRegionCenter,
  measureRegion,
} from '../../../src/recognition/vision/geometry';
import { waitForOpenCv } from '../../../src/recognition/vision/opencv';

const SIZE = { width: 96, height: 96 };

beforeAll(waitForOpenCv);

function findBoxesOfCore(
  left: number,
  top: number,
  width: number,
  height: number,
) {
  const probabilities = new Float32Array(SIZE.width * SIZE.height);
  for (let y = top; y < top + height; y++) {
    probabilities.fill(
      0.9,
      y * SIZE.width + left,
      y * SIZE.width + left + width,
    );
  }
  return findTextBoxes(probabilities, SIZE);
}

test('a box is centered on the marked core and taller than it', () => {
  const [box] = findBoxesOfCore(10, 20, 61, 7);
  expect(getRegionCenter(box)).toEqual({
    x: expect.closeTo(40),
    y: expect.closeTo(23),
  });
  expect(measureRegion(box).height).toBeCloseTo(17, 0);
});

test('a vertical core gives a box rotated by a quarter turn', () => {
  const [box] = findBoxesOfCore(20, 10, 7, 61);
  expect(measureRegion(box).angle).toBeCloseTo(Math.PI / 2);
});

test('the core of one tall digit gives an upright box', () => {
  const [box] = findBoxesOfCore(20, 10, 8, 14);
  expect(measureRegion(box).angle).toBeCloseTo(0);
});

test('a core of a few pixels is ignored', () => {
  expect(findBoxesOfCore(20, 10, 2, 2)).toEqual([]);
});
