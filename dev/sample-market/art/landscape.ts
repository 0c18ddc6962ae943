import type { Random } from '../random';
import { getSprite } from './sprites';
import { defineGradient, mixColors, repeatMarkup, type Size } from './svg';
import type { SpriteGroup, Theme } from './themes';

export interface SceneLayout extends Size {
  /** The y coordinate on which the subject stands. */
  baseline: number;
  subjectScale: number;
}

export interface Scene extends SceneLayout {
  random: Random;
  theme: Theme;
  horizon: number;
  zenithColor: string;
  horizonColor: string;
}

type Range = [minimum: number, maximum: number];

function drawSprite(
  { random }: Scene,
  group: SpriteGroup,
  x: number,
  y: number,
  scale: number,
  maximumTilt = 5,
): string {
  const color = random.pickItem(group.colors);
  const tilt = random.getNumber(-maximumTilt, maximumTilt);
  const scaleX =
    scale * random.pickItem([-1, 1]) * random.getNumber(0.88, 1.12);
  return `<g fill="${color}" color="${color}" transform="translate(${x} ${y}) rotate(${tilt}) scale(${scaleX} ${scale})">
    ${getSprite(random.pickItem(group.spriteIds))}</g>`;
}

/** Draws one sprite at a random position in each of `count` equal columns. */
function scatterSprites(
  scene: Scene,
  group: SpriteGroup,
  count: number,
  yRange: Range,
  scaleRange: Range,
  maximumTilt?: number,
): string {
  const { random, width } = scene;
  return repeatMarkup(count, index => {
    const x = (random.getNumber(index, index + 1) * width) / count;
    return drawSprite(
      scene,
      group,
      x,
      random.getNumber(...yRange),
      random.getNumber(...scaleRange),
      maximumTilt,
    );
  });
}

function drawSky(scene: Scene): string {
  const { random, width, horizon } = scene;
  const sunX = width * random.pickItem([0.14, 0.22, 0.78, 0.86]);
  const rays = repeatMarkup(
    12,
    index =>
      `<path d="M0 0L900 0L900 ${random.getNumber(70, 220)}Z" transform="rotate(${index * 30 + random.getNumber(0, 12)})"/>`,
  );
  const stars = repeatMarkup(
    50,
    () => `M${random.getNumber(0, width)} ${random.getNumber(0, horizon)}h.1`,
  );
  return `${defineGradient('sky', [scene.zenithColor, scene.horizonColor])}
    <rect width="${width}" height="${horizon + 30}" fill="url(#sky)"/>
    <path d="${stars}" stroke="#fff" stroke-opacity=".6" stroke-width="2"/>
    <g transform="translate(${sunX} ${horizon * random.getNumber(0.22, 0.4)})">
      <g fill="#fff" fill-opacity=".08">${rays}</g>
      <circle r="110" fill="url(#glow)"/><circle r="${random.getNumber(22, 34)}" fill="#fffbe2"/>
    </g>
    ${scatterSprites(scene, scene.theme.skyObjects, 6, [30, horizon * 0.65], [0.5, 1.2])}`;
}

/** Draws a mountain range; `hazeRatio` fades it into the horizon color. */
function drawRidge(
  { random, width, horizon, theme, horizonColor }: Scene,
  maximumHeight: number,
  hazeRatio: number,
): string {
  const color = mixColors(theme.ridgeColor, horizonColor, hazeRatio);
  return repeatMarkup(6, index => {
    const x = (random.getNumber(index - 0.4, index + 0.4) * width) / 5;
    const scale = (maximumHeight * random.getNumber(0.55, 1)) / 100;
    const getJitter = (): number => random.getNumber(-10, 10);
    const litSlope = `M-130 10L${-62 + getJitter()} -46L${-40 + getJitter()} -54L0 -100`;
    return `<g transform="translate(${x} ${horizon + 10}) scale(${scale})">
      <path fill="${color}" d="${litSlope}L${34 + getJitter()} -66L${56 + getJitter()} -58L130 10Z"/>
      <path fill="${mixColors(color, '#ffffff', 0.2)}" d="${litSlope}L${getJitter()} -70L${-18 + getJitter()} -52L${getJitter()} -34L-40 10Z"/>
    </g>`;
  });
}

function drawGround({
  random,
  width,
  height,
  horizon,
  theme,
  horizonColor,
}: Scene): string {
  const shadowColor = mixColors(theme.groundColor, '#14143c', 0.4);
  const slopes = repeatMarkup(3, index => {
    const getY = (): number => horizon + index * 38 + random.getNumber(-14, 14);
    return `<path fill="url(#ground)" d="M0 ${getY()}C${width * 0.3} ${getY() - 14} ${width * 0.6} ${getY() + 10} ${width} ${getY()}V${height}H0Z"/>`;
  });
  const tufts = repeatMarkup(60, () => {
    const bladeHeight = random.getNumber(4, 12);
    return `M${random.getNumber(0, width)} ${random.getNumber(horizon + 24, height)}l-4 ${-bladeHeight}l6 ${bladeHeight - 2}l${random.getNumber(1, 7)} ${-bladeHeight - 2}l-1 ${bladeHeight + 4}Z`;
  });
  return `${defineGradient('ground', [mixColors(theme.groundColor, horizonColor, 0.35), theme.groundColor, shadowColor])}
    ${slopes}<path d="${tufts}" fill="${shadowColor}" fill-opacity=".6"/>`;
}

export function drawLandscape(scene: Scene): string {
  const { theme, horizon, baseline, subjectScale } = scene;
  const { landmarks, groundObjects, particles } = theme;
  const nearLandmarkScales: Range = [0.7 * subjectScale, 1.15 * subjectScale];
  return [
    drawSky(scene),
    drawRidge(scene, 125 * subjectScale, 0.58),
    drawRidge(scene, 75 * subjectScale, 0.25),
    scatterSprites(
      scene,
      landmarks,
      11,
      [horizon + 8, horizon + 14],
      [0.3, 0.6],
    ),
    drawGround(scene),
    scatterSprites(
      scene,
      landmarks,
      5,
      [horizon + 18, horizon + 40],
      nearLandmarkScales,
    ),
    scatterSprites(
      scene,
      groundObjects,
      10,
      [horizon + 40, baseline - 10],
      [0.4, 0.7],
    ),
    scatterSprites(scene, particles, 18, [10, baseline], [0.25, 0.7], 50),
    scatterSprites(
      scene,
      groundObjects,
      6,
      [baseline - 14, baseline],
      [0.7, 1],
    ),
  ].join('');
}

export function drawForeground(scene: Scene): string {
  const { random, width, height, baseline, theme } = scene;
  const cornerSprites = [0.02, 0.13, 0.88, 0.99].map(ratio =>
    drawSprite(
      scene,
      theme.foreground,
      width * ratio,
      height + 8,
      random.getNumber(0.7, 1.35),
      16,
    ),
  );
  const yRange: Range = [baseline + 40, baseline + 60];
  return (
    scatterSprites(scene, theme.groundObjects, 7, yRange, [0.6, 0.85]) +
    cornerSprites.join('')
  );
}
