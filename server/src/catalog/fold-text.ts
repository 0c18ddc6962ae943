const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  '♀': ' f ',
  '♂': ' m ',
  "'": '',
  '’': '',
};

/**
 * Normalizes text for comparison: lower case, no Latin diacritics or apostrophes, and one space
 * between words. Kana keep their voicing marks.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ßæœ♀♂'’]/g, character => REPLACEMENTS[character])
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
