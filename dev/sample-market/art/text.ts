import { type Font, openSync } from 'fontkit';

type FontName = keyof typeof FONTS;

/** A line of text in font units. */
interface TextPath {
  pathData: string;
  advance: number;
}

interface TextStyle {
  size: number;
  font?: FontName;
  color?: string;
  outlineColor?: string;
  align?: keyof typeof ALIGNMENT_RATIOS;
  /** Longer text is condensed to this width. */
  maximumWidth?: number;
}

const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };

function openFont(variant: string): Font {
  return openSync(
    require.resolve(`@fontsource/cabin/files/cabin-latin-${variant}.woff2`),
  ) as Font;
}

const FONTS = {
  regular: openFont('500-normal'),
  bold: openFont('700-normal'),
  italic: openFont('700-italic'),
};

// Layout is slow, and most text repeats from card to card.
const textPathCache = new Map<string, TextPath>();

function layOutText(text: string, font: Font): TextPath {
  const { glyphs, positions } = font.layout(text, { liga: false });
  let advance = 0;
  let pathData = '';
  glyphs.forEach((glyph, index) => {
    pathData += glyph.path.translate(advance, 0).toSVG();
    advance += positions[index].xAdvance;
  });
  return { pathData, advance };
}

function getTextPath(text: string, fontName: FontName): TextPath {
  const key = `${fontName} ${text}`;
  const textPath = textPathCache.get(key) ?? layOutText(text, FONTS[fontName]);
  textPathCache.set(key, textPath);
  return textPath;
}

/** Draws `text` as glyph outlines, so that rendering needs no system font. */
export function drawText(
  text: string,
  x: number,
  baseline: number,
  style: TextStyle,
): string {
  const {
    size,
    font = 'bold',
    color = '#17141c',
    outlineColor,
    align = 'left',
    maximumWidth = Infinity,
  } = style;
  const { pathData, advance } = getTextPath(text, font);
  const scaleY = size / FONTS[font].unitsPerEm;
  const scaleX = Math.min(scaleY, maximumWidth / advance);
  const left = x - advance * scaleX * ALIGNMENT_RATIOS[align];
  const outline = outlineColor
    ? `stroke="${outlineColor}" stroke-width="${FONTS[font].unitsPerEm * 0.17}" paint-order="stroke"`
    : '';
  return `<path transform="translate(${left} ${baseline}) scale(${scaleX} ${-scaleY})" fill="${color}" ${outline} d="${pathData}"/>`;
}
