import { getItemEffect } from '../stats';
import type { CreatureStats, SampleCard, SampleLanguage } from '../types';
import { LABELS, RARITY_NAMES, STAGE_NAMES } from '../vocabulary';
import { getAttackBaseline, getTextColors, isFullArt } from './card-layout';
import { drawText } from './text';

function drawCreatureText(
  card: SampleCard,
  stats: CreatureStats,
  language: SampleLanguage,
): string[] {
  const colors = getTextColors(card);
  const hpLabelRight = stats.hp < 100 ? 494 : 476;
  return [
    drawText(card.names[language], 136, 76, {
      ...colors,
      size: 44,
      maximumWidth: 300,
    }),
    drawText(LABELS.hp[language], hpLabelRight, 76, {
      ...colors,
      size: 20,
      align: 'right',
    }),
    ...stats.attacks.flatMap((attack, index) => {
      const baseline = getAttackBaseline(card, index);
      return [
        drawText(attack.names[language], 204, baseline, {
          ...colors,
          size: 33,
          maximumWidth: 300,
        }),
        drawText(attack.effects[language], 48, baseline + 31, {
          ...colors,
          size: 22,
          font: 'regular',
          maximumWidth: 534,
        }),
      ];
    }),
    drawText(LABELS.weakness[language], 50, 772, { size: 18 }),
    drawText(LABELS.resistance[language], 226, 772, { size: 18 }),
    drawText(LABELS.retreat[language], 406, 772, { size: 18 }),
  ];
}

function drawTrainerText(card: SampleCard, language: SampleLanguage): string[] {
  const name = card.names[language];
  return [
    drawText(name, 136, 73, {
      size: name.length > 30 ? 27 : 42,
      maximumWidth: 456,
    }),
    drawText(LABELS.trainer[language].toUpperCase(), 315, 570, {
      size: 40,
      font: 'italic',
      align: 'center',
      color: '#ffffff',
      outlineColor: '#2c5a9c',
    }),
    drawText(getItemEffect(card)[language], 315, 636, {
      size: 24,
      font: 'regular',
      align: 'center',
      maximumWidth: 534,
    }),
    drawText(LABELS.itemRule[language], 370, 763, {
      size: 20,
      font: 'regular',
      align: 'center',
    }),
  ];
}

/** Draws the text that differs between a card's languages. */
export function drawCardText(
  card: SampleCard,
  language: SampleLanguage,
): string {
  // TCGdex writes "Stage1" where a card prints "Stage 1".
  const stageName = STAGE_NAMES[card.stage][language].replace(
    'Stage',
    'Stage ',
  );
  const caption = `${card.set.names[language]}  ·  ${RARITY_NAMES[card.rarity][language]}`;
  return [
    drawText(stageName.toUpperCase(), 68, 67, {
      size: 19,
      font: 'italic',
      align: 'center',
      maximumWidth: 84,
    }),
    isFullArt(card)
      ? ''
      : drawText(caption, 315, 488, {
          size: 15,
          font: 'regular',
          align: 'center',
        }),
    ...(card.stats
      ? drawCreatureText(card, card.stats, language)
      : drawTrainerText(card, language)),
    drawText(`${card.set.code} ${language.toUpperCase()}`, 79, 841, {
      size: 18,
      color: '#ffffff',
      align: 'center',
      maximumWidth: 68,
    }),
  ].join('');
}
