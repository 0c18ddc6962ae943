import cv from '@techstark/opencv-js';

export { cv };
export type Mat = InstanceType<typeof cv.Mat>;

/** Row-major 8-bit pixels: one channel for grayscale, three for RGB. */
export interface Bitmap {
  data: Uint8Array;
  width: number;
  height: number;
}

interface Deletable {
  delete(): void;
}

type Track = <Resource extends Deletable>(resource: Resource) => Resource;

const initialization = new Promise<void>(resolve => {
  cv.onRuntimeInitialized = resolve;
});

/** Resolves once the WebAssembly module is compiled. Nothing in `cv` works before that. */
export function waitForOpenCv(): Promise<void> {
  return initialization;
}

/** OpenCV objects are not garbage collected: those passed to `track` are deleted on return. */
export function runWithCleanup<Result>(
  operation: (track: Track) => Result,
): Result {
  const resources: Deletable[] = [];
  try {
    return operation(resource => {
      resources.push(resource);
      return resource;
    });
  } finally {
    resources.forEach(resource => resource.delete());
  }
}

export function createMat({ data, width, height }: Bitmap): Mat {
  const type = data.length === width * height ? cv.CV_8UC1 : cv.CV_8UC3;
  const mat = new cv.Mat(height, width, type);
  mat.data.set(data);
  return mat;
}

export function copyToBitmap(mat: Mat): Bitmap {
  return { data: mat.data.slice(), width: mat.cols, height: mat.rows };
}
