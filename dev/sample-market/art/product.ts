import { PRODUCT_KIND_NAMES } from '../catalog';
import type { SampleProduct } from '../types';
import type { SceneLayout } from './landscape';
import { drawScene } from './scene';
import { defineGradient, mixColors, repeatMarkup, type Size } from './svg';
import { drawText } from './text';
import { THEMES } from './themes';

/** A card's aspect ratio, so that products fit the same thumbnails. */
export const PRODUCT_SIZE: Size = { width: 630, height: 880 };

const PACK_LAYOUT: SceneLayout = {
  width: 470,
  height: 740,
  baseline: 500,
  subjectScale: 1.45,
};
const BOX_LAYOUT: SceneLayout = {
  width: 490,
  height: 600,
  baseline: 410,
  subjectScale: 1.3,
};
const ELITE_BOX_LAYOUT: SceneLayout = {
  width: 490,
  height: 500,
  baseline: 330,
  subjectScale: 1.12,
};

function getDarkColor(product: SampleProduct, ratio: number): string {
  return mixColors(THEMES[product.cover.element].color, '#1a1038', ratio);
}

function drawLogo(
  product: SampleProduct,
  x: number,
  baseline: number,
  size: number,
): string {
  return drawText(product.set.names.en.toUpperCase(), x, baseline, {
    size,
    font: 'italic',
    align: 'center',
    color: 'url(#gold)',
    outlineColor: '#1d1430',
    maximumWidth: 420,
  });
}

function drawFront(product: SampleProduct, layout: SceneLayout): string {
  const { width, height } = layout;
  return `${defineGradient('gold', ['#ff9f2e', '#ffe27a', '#fffbe8'])}
    <clipPath id="front"><rect width="${width}" height="${height}"/></clipPath>
    <g clip-path="url(#front)">${drawScene(product.cover, layout, { isFoil: true })}</g>
    <path d="M0 ${height - 84}Q${width / 2} ${height - 54} ${width} ${height - 84}V${height}H0Z" fill="${getDarkColor(product, 0.65)}"/>
    ${drawLogo(product, width / 2, height - 96, 68)}
    ${drawText(PRODUCT_KIND_NAMES[product.kind].toUpperCase(), width / 2, height - 22, { size: 32, color: '#ffffff', align: 'center' })}`;
}

function drawPack(product: SampleProduct): string {
  const { width, height } = PACK_LAYOUT;
  const seal = `<path d="M0 1V-40${'l5 -7l5 7'.repeat(width / 10)}V1Z" fill="${getDarkColor(product, 0.3)}"/>
    <path d="${repeatMarkup(width / 10, index => `M${index * 10 + 5} -40v34`)}" stroke="#fff5" stroke-width="3"/>`;
  return `<g transform="translate(80 70)">
    ${drawFront(product, PACK_LAYOUT)}${seal}<g transform="translate(0 ${height}) scale(1 -1)">${seal}</g>
    ${defineGradient('wrapper', ['#00000060', '#ffffff50', ...Array<string>(12).fill('#ffffff00'), '#ffffff30', '#00000070'], 'x2="1"')}
    <rect width="${width}" height="${height}" fill="url(#wrapper)"/>
  </g>`;
}

function drawBox(product: SampleProduct, layout: SceneLayout): string {
  const { width, height } = layout;
  return `<g transform="translate(22 ${(PRODUCT_SIZE.height - height) / 2 + 20}) skewY(3)">
    <path d="M0 0l96 -76h${width}L${width} 0Z" fill="${getDarkColor(product, 0.15)}"/>
    <path d="M${width} 0l96 -76v${height}l-96 76Z" fill="${getDarkColor(product, 0.6)}"/>
    ${drawFront(product, layout)}
    <g transform="translate(${width / 2 + 30} -24) skewX(-45) scale(1 .8)">${drawText('FOILWORTH', 0, 0, { size: 50, color: '#ffffff', align: 'center' })}</g>
    <g transform="translate(${width + 32} ${height / 2 - 28}) skewY(-38) rotate(90)">${drawLogo(product, 0, 0, 46)}</g>
    <path d="M0 0H${width}V${height}M${width} 0l96 -76" fill="none" stroke="#fff8" stroke-width="2.5"/>
  </g>`;
}

export function drawProduct(product: SampleProduct): string {
  if (product.kind === 'pack') {
    return drawPack(product);
  }
  return drawBox(
    product,
    product.kind === 'box' ? BOX_LAYOUT : ELITE_BOX_LAYOUT,
  );
}
