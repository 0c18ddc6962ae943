import sharp from 'sharp';
import { CARD_SIZE } from '../art/card-layout';
import { renderSampleCard } from '../art/render';
import { createDocument, repeatMarkup, type Size } from '../art/svg';
import { SAMPLE_CARDS } from '../catalog';
import { drawSlab, SLAB_SIZE } from './slab';

const PHOTO_SIZE: Size = { width: 1200, height: 1600 };
const CARD_SCALE = 0.92;
const SLAB_SCALE = 0.66;
const TILT_DEGREES = [-3, 2, -1.5, 3];
const GRAIN_LINE_COUNT = 70;

function drawTable(): string {
  const grain = repeatMarkup(GRAIN_LINE_COUNT, index => {
    const y =
      (index * PHOTO_SIZE.height) / GRAIN_LINE_COUNT + 9 * Math.sin(index * 7);
    return `<path d="M0 ${y} q300 ${22 * Math.sin(index / 3)} 600 0 t600 0"
      fill="none" stroke="#000" stroke-opacity="0.09" stroke-width="${1 + ((index * 5) % 7)}"/>`;
  });
  return `<radialGradient id="table" r="0.75">
      <stop stop-color="#6a5340"/><stop offset="1" stop-color="#211811"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#table)"/>${grain}`;
}

function drawCentered(
  markup: string,
  { width, height }: Size,
  scale: number,
  tiltDegrees: number,
): string {
  return `<g transform="translate(${PHOTO_SIZE.width / 2} ${PHOTO_SIZE.height / 2})
      rotate(${tiltDegrees}) scale(${scale}) translate(${-width / 2} ${-height / 2})">
    <rect x="6" y="10" width="${width}" height="${height}" rx="30" fill-opacity="0.3"/>${markup}</g>`;
}

/** Renders a JPEG of the printing `refId` on a table. With `psaGrade`, the card is in a slab. */
export async function renderSamplePhoto(
  refId: string,
  psaGrade?: number,
): Promise<Buffer> {
  const cardImage = await renderSampleCard(refId, CARD_SIZE.width);
  const card = SAMPLE_CARDS.find(({ id }) => refId.endsWith(id))!;
  const tiltDegrees = TILT_DEGREES[Number(card.localId) % TILT_DEGREES.length];
  const cardMarkup = `<image width="${CARD_SIZE.width}" height="${CARD_SIZE.height}"
    href="data:image/png;base64,${cardImage.toString('base64')}"/>`;
  const subject = psaGrade
    ? drawCentered(
        drawSlab(cardMarkup, card, psaGrade),
        SLAB_SIZE,
        SLAB_SCALE,
        tiltDegrees,
      )
    : drawCentered(cardMarkup, CARD_SIZE, CARD_SCALE, tiltDegrees);
  return sharp(
    createDocument(drawTable() + subject, PHOTO_SIZE, PHOTO_SIZE.width),
  )
    .jpeg({ quality: 90 })
    .toBuffer();
}
