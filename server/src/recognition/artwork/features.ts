import type { Point, Size } from '../vision/geometry';

/** A descriptor has 256 bits, stored as 32-bit integers. */
export const DESCRIPTOR_LENGTH = 8;
/** Each octave (pyramid level) is smaller than the previous one by this factor. */
export const OCTAVE_SCALE = 1.25;
/** The size at which reference images are indexed. */
export const REFERENCE_SIZE: Size = { width: 256, height: 358 };

const ANGLE_STEP = (2 * Math.PI) / 128;

/** A distinctive corner in an image. `angle` is in radians. */
export interface Keypoint extends Point {
  angle: number;
  octave: number;
}

/** Keypoints, each with a descriptor: a bit string that encodes the pixels around it. */
export type Features = {
  keypoints: Int32Array;
  descriptors: Int32Array;
};

/** Packs a keypoint into 32 bits: x (11), y (11), angle (7) and octave (3). */
export function packKeypoint({ x, y, angle, octave }: Keypoint): number {
  const angleSteps = Math.round(angle / ANGLE_STEP) & 0x7f;
  return (
    (Math.round(x) << 21) | (Math.round(y) << 10) | (angleSteps << 3) | octave
  );
}

export function unpackKeypoint(packed: number): Keypoint {
  return {
    x: packed >>> 21,
    y: (packed >>> 10) & 0x7ff,
    angle: ((packed >>> 3) & 0x7f) * ANGLE_STEP,
    octave: packed & 0x7,
  };
}

export function copyDescriptor(
  source: Int32Array,
  sourceIndex: number,
  target: Int32Array,
  targetIndex: number,
): void {
  for (let offset = 0; offset < DESCRIPTOR_LENGTH; offset++) {
    target[targetIndex * DESCRIPTOR_LENGTH + offset] =
      source[sourceIndex * DESCRIPTOR_LENGTH + offset];
  }
}

export function selectFeatures(
  features: Features,
  indexes: Int32Array,
): Features {
  const descriptors = new Int32Array(indexes.length * DESCRIPTOR_LENGTH);
  indexes.forEach((sourceIndex, targetIndex) =>
    copyDescriptor(features.descriptors, sourceIndex, descriptors, targetIndex),
  );
  const keypoints = indexes.map(index => features.keypoints[index]);
  return { keypoints, descriptors };
}
