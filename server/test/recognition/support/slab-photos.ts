import sharp from 'sharp';
import { renderSampleCard } from '../../../../dev/sample-market';
import { createDocument } from '../../../../dev/sample-market/art/svg';
import { drawText } from '../../../../dev/sample-market/art/text';

// Labels are drawn at 700 × 210, in tenths of a millimetre.
function drawPanel(color: string, height = 210) {
  return `<rect width="700" height="${height}" fill="${color}"/>`;
}

function drawLines(
  lines: string[],
  x: number,
  baseline: number,
  style: Parameters<typeof drawText>[3],
) {
  return lines
    .map((line, index) =>
      drawText(line, x, baseline + index * style.size * 1.25, style),
    )
    .join('');
}

function drawLargeGrade(grade: string, word: string, color = '#111') {
  return (
    drawText(word, 600, 92, { size: 26, align: 'center', color }) +
    drawText(grade, 600, 185, { size: 96, align: 'center', color })
  );
}

const DESCRIPTION = ['Solvarra', 'Ember Grove (2024)', '003/020 Holo'];

export const LABELS = {
  /** The older design, with no logo. */
  psa:
    drawPanel('#d8232a') +
    '<rect x="14" y="14" width="672" height="182" fill="#fafaf6"/>' +
    drawLines(['2024 EMBER GROVE', 'SOLVARRA-HOLO'], 30, 55, { size: 34 }) +
    drawLines(['#003', 'NM-MT', '8', '48151623'], 670, 55, {
      size: 34,
      align: 'right',
    }),
  bgs:
    drawPanel('#d3b465') +
    drawText('B', 75, 120, { size: 100, align: 'center' }) +
    drawText('BECKETT', 75, 170, { size: 25, align: 'center' }) +
    drawLines(['2024 EMBER GROVE', '#003 SOLVARRA'], 150, 45, { size: 28 }) +
    drawLines(['CENTERING  10', 'EDGES  9'], 150, 140, { size: 23 }) +
    drawLines(['CORNERS  9.5', 'SURFACE  10'], 345, 140, { size: 23 }) +
    drawText('9.5', 610, 100, { size: 88, align: 'center' }) +
    drawLines(['GEM MINT', '0012345678'], 610, 148, {
      size: 25,
      align: 'center',
    }),
  blueCgc:
    drawPanel('#eef4fa') +
    drawPanel('#2a8fd4', 52) +
    drawText('CGC UNIVERSAL GRADE', 350, 38, {
      size: 32,
      align: 'center',
      color: '#fff',
    }) +
    drawLines(DESCRIPTION, 20, 86, { size: 26 }) +
    drawText('Centering 9.5   Surface 8   Edges 9', 20, 192, { size: 22 }) +
    drawLargeGrade('8.5', 'NM/Mint+'),
  currentCgc:
    drawPanel('#f2f2f2') +
    drawPanel('#151515', 52) +
    drawText('CGC', 30, 42, { size: 42, color: '#fff' }) +
    drawText('CERTIFIED GUARANTY COMPANY', 180, 36, {
      size: 26,
      color: '#fff',
    }) +
    drawLines(DESCRIPTION, 20, 96, { size: 28 }) +
    drawLargeGrade('10', 'GEM MINT'),
  tag:
    drawPanel('#22252a') +
    drawText('TAG', 350, 44, { size: 40, align: 'center', color: '#fff' }) +
    drawLines(['SOLVARRA', '2024 EMBER GROVE', '#003', 'H1234567'], 20, 80, {
      size: 28,
      color: '#fff',
    }) +
    drawLargeGrade('10', 'GEM MINT', '#fff'),
  unbranded:
    drawPanel('#fafaf6') +
    drawLines(['2024 EMBER GROVE', 'SOLVARRA', '#003', '48151623'], 20, 50, {
      size: 32,
    }) +
    drawLargeGrade('9', 'MINT'),
};

/** Renders the sample card en:fw01-003 under one of LABELS, on a red table. */
export async function renderSlabPhoto(label: string) {
  const card = await renderSampleCard('en:fw01-003', 630);
  const markup = `<rect width="100%" height="100%" fill="#8c2b26"/>
    <g transform="rotate(4 600 800) translate(195 120)">
      <rect width="810" height="1360" rx="30" fill="#fff" fill-opacity="0.15"/>
      <g transform="translate(55 50)">${label}</g>
      <image x="90" y="368" width="630" height="880" href="data:image/png;base64,${card.toString('base64')}"/>
    </g>`;
  return sharp(createDocument(markup, { width: 1200, height: 1600 }, 900))
    .jpeg()
    .toBuffer();
}
