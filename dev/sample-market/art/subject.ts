import type { Subject } from '../types';
import { defineSprite } from './sprites';
import { defineGradient, mixColors } from './svg';

const SHARED_SPRITE_IDS = [
  'bust',
  'wings',
  'wing-feather',
  'tail-flame',
  'face',
  'nose',
  'whiskers',
  'open-eye',
];
const SHADOW_TINT = '#3a1f6b';

/** A sprite's path whose class names a palette color is shaded and outlined. */
const SHADED_PATH_PATTERN =
  /<path class="(main|light|accent|iris|shadow)" d="(.+?)"\/>/g;
const COLOR_VARIABLE_PATTERN = /var\(--(\w+)\)/g;

/** Cel shading: a lit copy of the shape, offset towards the light, covers a dark one. */
function drawShadedPath(
  pathData: string,
  colorName: string,
  color: string,
  clipId: string,
): string {
  return `<clipPath id="${clipId}"><path d="${pathData}"/></clipPath>
    <path d="${pathData}" fill="${mixColors(color, SHADOW_TINT, 0.24)}"/>
    <g clip-path="url(#${clipId})"><path d="${pathData}" fill="url(#lit-${colorName})" transform="translate(-6 -7)"/></g>
    <path d="${pathData}" fill="none" stroke="var(--ink)" stroke-width="3"/>`;
}

/** Assembles a subject from its parts. It stands on the origin, about 270 units tall. */
export function drawSubject({ parts, palette }: Subject): string {
  const colors: Record<string, string> = {
    ...palette,
    shadow: mixColors(palette.main, SHADOW_TINT, 0.25),
    ink: mixColors(palette.main, '#1c0c24', 0.84),
  };
  const gradients = Object.entries(colors).map(([name, color]) =>
    defineGradient(
      `lit-${name}`,
      [mixColors(color, '#fffbe8', 0.34), color],
      'gradientUnits="userSpaceOnUse" x1="-70" y1="-110" x2="0" y2="0"',
    ),
  );
  const sprites = [
    ...SHARED_SPRITE_IDS.map(spriteId => defineSprite(spriteId)),
    ...parts.map(spriteId => defineSprite(spriteId, spriteId.split('-')[0])),
  ];
  const markup = `<style>
      .line { fill: none }
      .line, .outlined { stroke: var(--ink); stroke-width: 2.3 }
      .spots { stroke: var(--light); stroke-width: 8 }
    </style>
    ${gradients.join('')}${sprites.join('')}<use href="#body"/>`;
  return markup
    .replace(
      SHADED_PATH_PATTERN,
      (_, name: string, pathData: string, offset: number) =>
        drawShadedPath(pathData, name, colors[name], `shape-${offset}`),
    )
    .replace(COLOR_VARIABLE_PATTERN, (_, name: string) => colors[name]);
}
