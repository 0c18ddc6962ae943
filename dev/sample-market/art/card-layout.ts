import type { SampleCard } from '../types';
import type { Size } from './svg';

/** A card is 63 × 88 mm; one unit is 0.1 mm. */
export const CARD_SIZE: Size = { width: 630, height: 880 };

export function isFullArt(card: SampleCard): boolean {
  return card.rarity === 'illustration';
}

export function isFoil(card: SampleCard): boolean {
  return card.rarity === 'rare' || isFullArt(card);
}

export function getAttackBaseline(
  card: SampleCard,
  attackIndex: number,
): number {
  return isFullArt(card) ? 624 + attackIndex * 78 : 560 + attackIndex * 106;
}

export function getTextColors(card: SampleCard): {
  color: string;
  outlineColor?: string;
} {
  return isFullArt(card)
    ? { color: '#ffffff', outlineColor: '#1d1430' }
    : { color: '#17141c' };
}
