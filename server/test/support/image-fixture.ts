import sharp from 'sharp';

/** Returns a sharp pipeline for a plain red image. */
export function createImage(width = 60, height = 40) {
  return sharp({
    create: { width, height, channels: 3, background: 'red' },
    limitInputPixels: false,
  });
}
