import { repeatMarkup, type Size } from '../art/svg';
import { drawText } from '../art/text';
import type { SampleCard } from '../types';

/** In the units of CARD_SIZE, which are tenths of a millimetre. */
export const SLAB_SIZE: Size = { width: 810, height: 1360 };

const GRADE_WORDS: Record<number, string> = {
  10: 'GEM MT',
  9: 'MINT',
  8: 'NM-MT',
};
const LABEL_TEXT_SIZE = 37;
const FIRST_BASELINE = 104;
const LINE_HEIGHT = 43;

function drawColumn(
  lines: string[],
  x: number,
  align: 'left' | 'right',
): string {
  return repeatMarkup(lines.length, index =>
    drawText(
      lines[index].toUpperCase(),
      x,
      FIRST_BASELINE + index * LINE_HEIGHT,
      {
        size: LABEL_TEXT_SIZE,
        font: 'regular',
        align,
        maximumWidth: 440,
      },
    ),
  );
}

function drawLabel(card: SampleCard, grade: number): string {
  const gradeWord = GRADE_WORDS[grade];
  if (!gradeWord) {
    throw new Error(
      `grade must be one of ${Object.keys(GRADE_WORDS)}; received ${grade}`,
    );
  }
  const year = card.set.releaseDate.slice(0, 4);
  const barcode = repeatMarkup(
    24,
    index =>
      `<rect x="${82 + index * 8}" y="205" width="${2 + ((index * index) % 5)}" height="30"/>`,
  );
  return `<rect x="56" y="52" width="698" height="204" fill="#fbfbf8" stroke="#d8232a" stroke-width="14"/>
    ${drawColumn([`${year} ${card.set.names.en}`, card.names.en, card.finishes[0]], 82, 'left')}
    ${drawColumn([`#${card.localId}`, gradeWord, String(grade), `10000${card.localId}`], 728, 'right')}
    ${barcode}
    ${drawText('PSA', 405, 242, { size: 46, align: 'center', color: '#1b4c9c' })}`;
}

/** Draws a PSA-style holder around `cardMarkup`. */
export function drawSlab(
  cardMarkup: string,
  card: SampleCard,
  grade: number,
): string {
  return `<rect width="${SLAB_SIZE.width}" height="${SLAB_SIZE.height}" rx="30"
      fill="#dfe8ee" fill-opacity="0.3" stroke="#fff" stroke-opacity="0.6" stroke-width="8"/>
    <rect x="72" y="350" width="666" height="916" rx="20"
      fill="#000" fill-opacity="0.25" stroke="#fff" stroke-opacity="0.4" stroke-width="5"/>
    ${drawLabel(card, grade)}
    <g transform="translate(90 368)">${cardMarkup}</g>`;
}
