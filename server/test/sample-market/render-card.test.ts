import sharp from 'sharp';
import { renderSampleCard } from '../../../dev/sample-market';

describe('renderSampleCard', () => {
  it('renders a 63:88 image at the requested width', async () => {
    const image = await renderSampleCard('en:fw01-001', 315);

    expect(await sharp(image).metadata()).toMatchObject({
      width: 315,
      height: 440,
    });
  });

  it('renders the same bytes for the same printing', async () => {
    const firstImage = await renderSampleCard('en:fw01-023', 315);
    const secondImage = await renderSampleCard('en:fw01-023', 315);

    expect(firstImage.equals(secondImage)).toBe(true);
  });

  it('renders each language differently', async () => {
    const englishImage = await renderSampleCard('en:fw01-001', 315);
    const italianImage = await renderSampleCard('it:fw01-001', 315);

    expect(englishImage.equals(italianImage)).toBe(false);
  });

  it('gives a reprint the art of its original', async () => {
    const renderArt = async (refId: string) =>
      sharp(await renderSampleCard(refId, 630))
        .extract({ left: 50, top: 102, width: 530, height: 366 })
        .raw()
        .toBuffer();

    const originalArt = await renderArt('en:fw01-006');
    const reprintArt = await renderArt('en:fw03-020');

    expect(reprintArt.equals(originalArt)).toBe(true);
  });

  it('rejects a language in which the set was not printed', async () => {
    await expect(renderSampleCard('it:fw02-001', 315)).rejects.toThrow(
      'refId "it:fw02-001" is not a printing',
    );
  });
});
