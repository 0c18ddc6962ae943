import { Random } from '../random';
import type { CreatureStats, SampleCard } from '../types';
import { ILLUSTRATORS } from '../vocabulary';
import {
  CARD_SIZE,
  getAttackBaseline,
  getTextColors,
  isFoil,
  isFullArt,
} from './card-layout';
import type { SceneLayout } from './landscape';
import { drawScene } from './scene';
import { defineGradient, mixColors, repeatMarkup } from './svg';
import { drawEnergy, RARITY_PATHS } from './symbols';
import { drawText } from './text';
import { THEMES } from './themes';

const WINDOW_LAYOUT: SceneLayout = {
  width: 534,
  height: 372,
  baseline: 340,
  subjectScale: 1.15,
};
const FULL_ART_LAYOUT: SceneLayout = {
  ...CARD_SIZE,
  baseline: 566,
  subjectScale: 1.62,
};
const TRAINER_COLOR = '#8fa0b8';

function drawFramedArt(card: SampleCard): string {
  const color = card.stats ? THEMES[card.element].color : TRAINER_COLOR;
  const random = new Random(card.names.en);
  const { width, height } = WINDOW_LAYOUT;
  const waves = repeatMarkup(7, index => {
    const getY = (): number => index * 130 + random.getNumber(-90, 90);
    return `<path d="M0 ${getY()}Q315 ${getY()} 630 ${getY()}v40Q315 ${getY()} 0 ${getY()}Z"/>`;
  });
  return `${defineGradient(
    'panel',
    [0.42, 0, 0.2, 0.6, 0.3].map(ratio => mixColors(color, '#ffffff', ratio)),
  )}
    <rect width="630" height="880" fill="url(#panel)"/><g fill="#fff" fill-opacity=".16">${waves}</g>
    <rect x="45" y="98" width="${width + 12}" height="${height + 12}" rx="9" fill="#0003"/>
    <rect x="42" y="94" width="${width + 12}" height="${height + 12}" rx="9" fill="url(#plate)"/>
    <clipPath id="window"><rect width="${width}" height="${height}"/></clipPath>
    <g transform="translate(48 100)" clip-path="url(#window)">
      ${drawScene(card, WINDOW_LAYOUT, { isFoil: isFoil(card) })}
    </g>
    <path d="M40 472H590L598 483L590 494H40L32 483Z" fill="url(#plate)" stroke="#0004"/>`;
}

function drawFullArt(card: SampleCard): string {
  const scrimColor = mixColors(THEMES[card.element].ridgeColor, '#0c0830', 0.5);
  return `${drawScene(card, FULL_ART_LAYOUT, { isFoil: true })}
    ${defineGradient('scrim', [`${scrimColor}00`, `${scrimColor}a0`, `${scrimColor}d0`, `${scrimColor}f0`])}
    <rect y="560" width="630" height="320" fill="url(#scrim)"/>`;
}

function drawBorder(card: SampleCard): string {
  const colors = isFoil(card)
    ? [
        '#f6e3a8',
        '#f3c4e0',
        '#b9c8f5',
        '#b8efe2',
        '#fff6d0',
        '#e6b8ea',
        '#a9cdf0',
      ]
    : ['#e9ecf0', '#b9bfc9', '#eef0f4', '#aeb5c1', '#dde1e7'];
  return `${defineGradient('border', colors, 'x2="1" y2="1"')}
    <path fill="url(#border)" fill-rule="evenodd" d="M0 0H630V880H0Z
      M34 22H596Q608 22 608 34V846Q608 858 596 858H34Q22 858 22 846V34Q22 22 34 22Z"/>
    <rect x="22" y="22" width="586" height="836" rx="11" fill="none" stroke="#0004" stroke-width="1.5"/>`;
}

function drawStats(card: SampleCard, stats: CreatureStats): string {
  const colors = getTextColors(card);
  const attacks = stats.attacks.map(({ cost, damage }, attackIndex) => {
    const baseline = getAttackBaseline(card, attackIndex);
    return (
      repeatMarkup(cost.length, index =>
        drawEnergy(cost[index], 64 + index * 35, baseline - 11, 15),
      ) +
      drawText(String(damage), 582, baseline, {
        ...colors,
        size: 36,
        align: 'right',
      })
    );
  });
  return `${drawText(String(stats.hp), 548, 76, { ...colors, size: 44, align: 'right' })}
    ${drawEnergy(card.element, 576, 59, 21)}${attacks.join('')}
    <path d="M40 750H590L598 766L590 782H40L32 766Z" fill="url(#plate)" stroke="#0004"/>
    <path d="M212 756v20M392 756v20" stroke="#0005"/>
    ${drawEnergy(stats.weakness, 148, 766, 11)}${drawText('×2', 165, 774, { size: 22 })}
    ${repeatMarkup(stats.retreatCost, index => drawEnergy('colorless', 496 + index * 28, 766, 11))}`;
}

function drawFooter(card: SampleCard): string {
  const { color } = getTextColors(card);
  const collectorNumber = `${card.localId}/${String(card.set.officialCount).padStart(3, '0')}`;
  return `${drawText(`Illus. ${ILLUSTRATORS[card.rarity]}`, 42, 811, { color, size: 16, font: 'italic' })}
    <rect x="41" y="822" width="76" height="25" rx="5" fill="#17141c" stroke="#fff" stroke-width="1.5"/>
    ${drawText(collectorNumber, 128, 842, { color, size: 22 })}
    <path transform="translate(232 834)" d="${RARITY_PATHS[card.rarity]}" fill="${color}"/>
    ${drawText('Foilworth', 588, 842, { color, size: 16, font: 'italic', align: 'right' })}`;
}

/** Draws everything on a card that is the same in all of its languages. */
export function drawCardBackground(card: SampleCard): string {
  return `${defineGradient('plate', ['#ffffff', '#eceef2', '#bfc5cf'])}
    <clipPath id="interior"><rect x="21" y="21" width="588" height="838"/></clipPath>
    <g clip-path="url(#interior)">${isFullArt(card) ? drawFullArt(card) : drawFramedArt(card)}</g>
    ${drawBorder(card)}
    <path d="M26 44H124Q122 74 102 76H26Q12 60 26 44Z" fill="url(#plate)" stroke="#0006"/>
    ${card.stats ? drawStats(card, card.stats) : '<rect x="150" y="730" width="440" height="52" rx="20" fill="#cfe4fa" stroke="#3d78c4" stroke-width="2"/>'}
    ${drawFooter(card)}`;
}
