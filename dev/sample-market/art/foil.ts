import type { Scene } from './landscape';
import { getSprite } from './sprites';
import { defineGradient, repeatMarkup } from './svg';

const SPECTRUM = [
  '#ff7ad9',
  '#ffe36a',
  '#ffffff',
  '#6affd8',
  '#6aa8ff',
  '#c07aff',
];

/** Draws rainbow bands and bright facets, blended into the scenery below. */
export function drawFoilSheen({ random, width, height }: Scene): string {
  const facets = repeatMarkup(46, () => {
    const getOffset = (): string =>
      `${random.getNumber(-46, 46)} ${random.getNumber(-46, 46)}`;
    return `<path fill="${random.pickItem(SPECTRUM)}"
      d="M${random.getNumber(0, width)} ${random.getNumber(0, height)}l${getOffset()}l${getOffset()}Z"/>`;
  });
  return `${defineGradient('foil', [...SPECTRUM, ...SPECTRUM], 'x2="1" y2="1"')}
    <g style="mix-blend-mode: overlay" opacity=".5">
      <rect width="${width}" height="${height}" fill="url(#foil)"/>${facets}
    </g>`;
}

/** Draws arcs of light around the origin. */
export function drawLightArcs({ random, theme }: Scene): string {
  return repeatMarkup(9, index => {
    const radius = random.getNumber(112, 178);
    const innerRadius = radius * random.getNumber(1.06, 1.2);
    return `<path fill="${random.pickItem([theme.auraColor, '#ffffff'])}" fill-opacity=".8" transform="rotate(${index * 40 + random.getNumber(0, 30)})"
      d="M${radius} 0A${radius} ${radius} 0 0 1 0 ${radius}A${innerRadius} ${innerRadius} 0 0 0 ${radius} 0Z"/>`;
  });
}

export function drawSparkles({ random, width, baseline }: Scene): string {
  return repeatMarkup(20, () => {
    const position = `${random.getNumber(0, width)} ${random.getNumber(baseline * 0.18, baseline)}`;
    return `<g fill="#fff" transform="translate(${position}) scale(${random.getNumber(0.2, 0.85)})">${getSprite('sparkle')}</g>`;
  });
}
