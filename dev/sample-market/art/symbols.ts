import type { CardElement, Rarity } from '../types';
import { mixColors } from './svg';
import { THEMES } from './themes';

const ENERGY_PATHS: Record<CardElement, string> = {
  grass: 'M-7 8C-12 -4 -2 -10 9 -9C10 2 5 10 -4 8L3 -3Z',
  fire: 'M0 10C-10 9 -10 -1 -5 -5L-3 0Q-4 -8 3 -12Q2 -6 7 -2C10 4 7 10 0 10Z',
  water: 'M0 -11C4 -4 8 -1 8 3A8 7.5 0 0 1 -8 3C-8 -1 -4 -4 0 -11Z',
  lightning: 'M4 -12L-8 2H-1L-4 12L8 -3H1Z',
  psychic: 'M-11 0Q0 -14 11 0Q0 14 -11 0ZM-4 0A4 4 0 1 0 4 0A4 4 0 1 0 -4 0Z',
  fighting: 'M-11 7L-3 -9L2 0L5 -4L11 7Z',
  darkness: 'M2 -10A10 10 0 1 0 10 3A8 8 0 0 1 2 -10Z',
  colorless: 'M0 -11L3 -3L11 0L3 3L0 11L-3 3L-11 0L-3 -3Z',
};

const STAR_PATH =
  'l2.4 5.200l5.6 .6l-4.2 3.800l1.2 5.600l-5 -2.900l-5 2.900l1.2 -5.600l-4.2 -3.800l5.6 -.6Z';
export const RARITY_PATHS: Record<Rarity, string> = {
  common: 'M-6 0A6 6 0 1 0 6 0A6 6 0 1 0 -6 0Z',
  uncommon: 'M0 -7L7 0L0 7L-7 0Z',
  rare: `M0 -8${STAR_PATH}`,
  illustration: `M0 -8${STAR_PATH}M18 -8${STAR_PATH}`,
};

export function drawEnergy(
  element: CardElement,
  x: number,
  y: number,
  radius: number,
): string {
  return `<g transform="translate(${x} ${y}) scale(${radius / 16})">
    <circle cy="1" r="17.5" fill="#0004"/>
    <circle r="16" fill="${mixColors(THEMES[element].color, '#ffffff', 0.2)}" stroke="#fff" stroke-width="2"/>
    <ellipse cx="-3" cy="-7" rx="9" ry="6" fill="#fff5"/><path d="${ENERGY_PATHS[element]}" fill="#1d1622"/>
  </g>`;
}
