import sharp, { type OutputInfo, type Sharp } from 'sharp';
import { SAMPLE_CARDS } from '../catalog';
import type { SampleCard, SampleLanguage, SampleProduct } from '../types';
import { drawCardBackground } from './card-background';
import { CARD_SIZE } from './card-layout';
import { drawCardText } from './card-text';
import { drawProduct, PRODUCT_SIZE } from './product';
import { createDocument } from './svg';

interface RawImage {
  data: Buffer;
  info: OutputInfo;
}

/** The background is the slow layer, so a card's languages share one rendering. */
export function renderCardBackground(
  card: SampleCard,
  width: number,
): Promise<RawImage> {
  return sharp(createDocument(drawCardBackground(card), CARD_SIZE, width))
    .raw()
    .toBuffer({ resolveWithObject: true });
}

export function addCardText(
  background: RawImage,
  card: SampleCard,
  language: SampleLanguage,
): Sharp {
  const { width, height, channels } = background.info;
  return sharp(background.data, { raw: { width, height, channels } }).composite(
    [{ input: createDocument(drawCardText(card, language), CARD_SIZE, width) }],
  );
}

export function renderProduct(product: SampleProduct, width: number): Sharp {
  return sharp(createDocument(drawProduct(product), PRODUCT_SIZE, width));
}

/**
 * Renders the printing `refId`, such as `de:fw01-006`, as a PNG `width` pixels
 * wide with transparent corners. Cards without a reference image render too.
 */
export async function renderSampleCard(
  refId: string,
  width: number,
): Promise<Buffer> {
  const [languageCode, cardId] = refId.split(':');
  const card = SAMPLE_CARDS.find(({ id }) => id === cardId);
  const language = card?.set.languages.find(code => code === languageCode);
  if (!card || !language) {
    throw new Error(`refId "${refId}" is not a printing of the sample market`);
  }
  const background = await renderCardBackground(card, width);
  const image = await addCardText(background, card, language).png().toBuffer();
  const cornerMask = createDocument(
    '<rect width="100%" height="100%" rx="28"/>',
    CARD_SIZE,
    width,
  );
  return sharp(image)
    .composite([{ input: cornerMask, blend: 'dest-in' }])
    .png()
    .toBuffer();
}
