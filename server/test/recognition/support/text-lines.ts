import {
  createAlphabet,
  decodeTextLine,
} from '../../../src/recognition/ocr/text-line';

/** Decodes frames given as probabilities by character. The empty string is the blank. */
export function decodeFrames(frames: Record<string, number>[]) {
  const characters = new Set(frames.flatMap(Object.keys));
  const alphabet = createAlphabet([...characters].filter(key => key.trim()));
  const output = frames.flatMap(frame =>
    alphabet.characters.map(character => frame[character] ?? 0),
  );
  return decodeTextLine(Float32Array.from(output), alphabet);
}

/** Returns the line that the OCR model gives when it is certain of `text`. */
export function createTextLine(text: string) {
  return decodeFrames(
    [...text].flatMap(character => [{ [character]: 1 }, { '': 1 }]),
  );
}
