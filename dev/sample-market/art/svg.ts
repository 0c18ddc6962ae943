export interface Size {
  width: number;
  height: number;
}

/** Interpolates two `#rrggbb` colors; `ratio` 0 gives `from` and 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const toChannels = Buffer.from(to.slice(1), 'hex');
  const channels = Buffer.from(from.slice(1), 'hex').map(
    (channel, index) => channel + (toChannels[index] - channel) * ratio,
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** Defines a gradient with evenly spaced `colors`, vertical by default. */
export function defineGradient(
  id: string,
  colors: string[],
  attributes = 'x2="0" y2="1"',
): string {
  const stops = colors.map(
    (color, index) =>
      `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" ${attributes}>${stops.join('')}</linearGradient>`;
}

export function repeatMarkup(
  count: number,
  drawItem: (index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

/** Wraps `markup`, drawn in `viewBox` units, as a document `pixelWidth` wide. */
export function createDocument(
  markup: string,
  viewBox: Size,
  pixelWidth: number,
): Buffer {
  const pixelHeight = Math.round((pixelWidth * viewBox.height) / viewBox.width);
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelWidth}" height="${pixelHeight}" viewBox="0 0 ${viewBox.width} ${viewBox.height}"
      preserveAspectRatio="none" stroke-linecap="round" stroke-linejoin="round">${markup}</svg>`,
  );
}
