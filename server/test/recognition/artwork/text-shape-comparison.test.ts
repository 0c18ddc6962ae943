import sharp from 'sharp';
import { renderSampleCard } from '../../../../dev/sample-market';
import { COMPARISON_SIZE } from '../../../src/recognition/artwork/pixel-comparison';
import { compareTextShape } from '../../../src/recognition/artwork/text-shape-comparison';
import { decodeReference } from '../../../src/recognition/vision/decode';

async function compareBlurredCard(language: string) {
  const reference = await renderSampleCard('en:fw01-010', 240);
  const card = await renderSampleCard(`${language}:fw01-010`, 240);
  return compareTextShape(
    await decodeReference(
      await sharp(card).blur(1.5).toBuffer(),
      COMPARISON_SIZE,
    ),
    await decodeReference(reference, COMPARISON_SIZE),
  );
}

test('the same wording correlates strongly through blur', async () => {
  expect(await compareBlurredCard('en')).toBeGreaterThan(0.65);
});

test.each(['de', 'it'])(
  'the translation %s correlates weakly',
  async language => {
    expect(await compareBlurredCard(language)).toBeLessThan(0.35);
  },
);

test('covered text has no correlation', async () => {
  const reference = await decodeReference(
    await renderSampleCard('en:fw01-010', 240),
    COMPARISON_SIZE,
  );
  const data = new Uint8Array(reference.data.length);
  expect(compareTextShape({ ...reference, data }, reference)).toBeNull();
});
