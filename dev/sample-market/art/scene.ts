import { Random } from '../random';
import type { Subject } from '../types';
import { drawFoilSheen, drawLightArcs, drawSparkles } from './foil';
import {
  drawForeground,
  drawLandscape,
  type Scene,
  type SceneLayout,
} from './landscape';
import { defineSprite } from './sprites';
import { drawSubject } from './subject';
import { THEMES } from './themes';

function defineGlow(id: string, color: string): string {
  return `<radialGradient id="${id}"><stop stop-color="${color}e0"/><stop offset="1" stop-color="${color}00"/></radialGradient>`;
}

function createScene(subject: Subject, layout: SceneLayout): Scene {
  const random = new Random(`${subject.names.en} ${layout.height}`);
  const theme = THEMES[subject.element];
  const [zenithColor, horizonColor] = random.pickItem(theme.skies);
  const horizon = layout.baseline - random.getNumber(70, 100);
  return { ...layout, random, theme, horizon, zenithColor, horizonColor };
}

/** Draws a subject in its element's scenery. Reprints get the same picture. */
export function drawScene(
  subject: Subject,
  layout: SceneLayout,
  { isFoil }: { isFoil: boolean },
): string {
  const scene = createScene(subject, layout);
  const { random, theme, width, baseline, subjectScale } = scene;
  const scaleX = subjectScale * random.pickItem([-1, 1]);
  return `${defineGlow('glow', '#fff3c0')}${defineGlow('aura', theme.auraColor)}
    ${defineSprite('blossom')}${defineSprite('cloud')}
    ${drawLandscape(scene)}
    ${isFoil ? drawFoilSheen(scene) + drawSparkles(scene) : ''}
    <g transform="translate(${width / 2} ${baseline}) scale(${scaleX} ${subjectScale})">
      <g transform="translate(0 -135)"><circle r="180" fill="url(#aura)"/>${isFoil ? drawLightArcs(scene) : ''}</g>
      <ellipse rx="104" ry="15" fill="#14143c" fill-opacity=".3"/>
      <g transform="rotate(${random.getNumber(-3, 3)})">${drawSubject(subject)}</g>
    </g>
    ${drawForeground(scene)}`;
}
