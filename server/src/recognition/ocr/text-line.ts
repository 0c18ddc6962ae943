import { foldText } from '../../catalog/fold-text';

/** The symbol of a frame that shows no character, a space or punctuation. */
export const BLANK = '';

/** A symbol this much less likely than the frame's best one costs a whole error. */
const MIN_PROBABILITY_RATIO = 0.003;
const MIN_PROBABILITY = 0.001;

/** For a symbol that was read: what else it may be, and how likely that is in proportion. */
const LOOKALIKES: Record<string, Record<string, number>> = {
  o: { 0: 0.7 },
  l: { 1: 0.5, i: 0.4, '/': 0.1 },
  i: { 1: 0.5, l: 0.4, '/': 0.1 },
  s: { 5: 0.1 },
  b: { 8: 0.1, 6: 0.1 },
  0: { o: 0.5 },
  1: { l: 0.3, i: 0.3, '/': 0.1 },
  5: { s: 0.2 },
  7: { '/': 0.2 },
};

/** The OCR model scans a line in narrow slices, or frames, and scores every symbol in each. */
export interface TextLine {
  /** The most likely reading, with its spaces and punctuation. */
  rawText: string;
  /** `rawText` after `normalizeText`. */
  text: string;
  /** The mean probability of the characters read. */
  confidence: number;
  /** The most likely symbol of each frame. */
  frameSymbols: string[];
  /** Per frame: 0 for the most likely symbol, up to 1. An absent symbol costs 1 throughout. */
  costsBySymbol: Map<string, Float32Array>;
}

/** Keeps what OCR reads reliably: unaccented lower-case letters, digits and the slash. */
export function normalizeText(text: string): string {
  return text.split('/').map(foldText).join('/').replaceAll(' ', '');
}

/** The model's output classes, as printed and as normalized symbols. */
export interface Alphabet {
  characters: string[];
  symbols: string[];
}

export function createAlphabet(dictionary: string[]): Alphabet {
  const characters = [BLANK, ...dictionary, ' '];
  return { characters, symbols: characters.map(normalizeText) };
}

/** Runs over thousands of classes for each frame, so it does nothing else. */
function listLikelyClasses(probabilities: Float32Array): number[] {
  const classes: number[] = [];
  for (let index = 0; index < probabilities.length; index++) {
    if (probabilities[index] >= MIN_PROBABILITY) {
      classes.push(index);
    }
  }
  return classes;
}

function decodeFrame(
  probabilities: Float32Array,
  { symbols }: Alphabet,
): { bestClass: number; costs: Map<string, number> } {
  const totals = new Map<string, number>();
  const addProbability = (symbol: string, probability: number): void => {
    totals.set(symbol, (totals.get(symbol) ?? 0) + probability);
  };
  let bestClass = 0;
  for (const index of listLikelyClasses(probabilities)) {
    const probability = probabilities[index];
    addProbability(symbols[index], probability);
    Object.entries(LOOKALIKES[symbols[index]] ?? {}).forEach(
      ([symbol, ratio]) => addProbability(symbol, probability * ratio),
    );
    bestClass = probability > probabilities[bestClass] ? index : bestClass;
  }
  const maxTotal = Math.max(...totals.values());
  const costs = new Map<string, number>();
  for (const [symbol, total] of totals) {
    const cost = Math.log(maxTotal / total) / -Math.log(MIN_PROBABILITY_RATIO);
    costs.set(symbol, Math.min(1, cost));
  }
  return { bestClass, costs };
}

/** Decodes the model's output: one row of class probabilities per frame (CTC). */
export function decodeTextLine(
  output: Float32Array,
  alphabet: Alphabet,
): TextLine {
  const classCount = alphabet.characters.length;
  const frameCount = output.length / classCount;
  const costsBySymbol = new Map<string, Float32Array>();
  const frameSymbols: string[] = [];
  let rawText = '';
  let probabilitySum = 0;
  let previousClass = 0;

  for (let frame = 0; frame < frameCount; frame++) {
    const row = output.subarray(frame * classCount, (frame + 1) * classCount);
    const { bestClass, costs } = decodeFrame(row, alphabet);
    for (const [symbol, cost] of costs) {
      const symbolCosts =
        costsBySymbol.get(symbol) ?? new Float32Array(frameCount).fill(1);
      symbolCosts[frame] = cost;
      costsBySymbol.set(symbol, symbolCosts);
    }
    frameSymbols.push(alphabet.symbols[bestClass]);
    // A character that spans adjacent frames is emitted once.
    if (bestClass !== 0 && bestClass !== previousClass) {
      rawText += alphabet.characters[bestClass];
      probabilitySum += row[bestClass];
    }
    previousClass = bestClass;
  }
  return {
    rawText,
    text: normalizeText(rawText),
    confidence: probabilitySum / Math.max(1, rawText.length),
    frameSymbols,
    costsBySymbol,
  };
}
