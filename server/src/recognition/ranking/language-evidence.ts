import {
  CARD_LANGUAGES,
  type CardLanguage,
} from '../../catalog/catalog-entry.dto';
import type { Comparison } from '../artwork/comparison';
import { normalizeText } from '../ocr/text-line';
import { collectTextShapeEvidence } from './artwork-evidence';
import { type Evidence, sumValues } from './evidence';
import { WORDS_BY_LANGUAGE } from './language-words';
import type { Transcript } from './transcript';

/** Among hundreds of stock words, some always match this weakly by chance. */
const MIN_WORD_MATCH = 0.4;
const MAX_WORD_DEFICIT = 2.5;
const HIT_POINT_LABEL_SCORE = 0.5;
/** A label that names no language usually holds an English card. */
const UNSTATED_LANGUAGE_SCORE = 0.25;
const JAPANESE_CHARACTERS = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/gu;
const ENERGY_SYMBOL_READINGS = /[水本米木国]/g;
const LATIN_WORD = /[a-z]{6}/;
const HIT_POINTS = /(hp|kp|pv|ps|pi)\d{1,2}0|\d0(hp|kp|pv|ps|pi)/;

const STOCK_WORDS = new Map(
  CARD_LANGUAGES.map(language => [
    language,
    WORDS_BY_LANGUAGE[language].stockWords.split(',').map(normalizeText),
  ]),
);

function scoreWords(transcript: Transcript, words: string[]): number {
  return sumValues(
    words
      .filter(word => transcript.matchTerm(word) >= MIN_WORD_MATCH)
      .map(word => transcript.weighTerm(word) ** 2),
  );
}

function scoreStockWords(cardText: Transcript, language: CardLanguage): number {
  const hasHitPointLabel = cardText.lines.some(({ text }) => {
    const [, prefix, suffix] = HIT_POINTS.exec(text) ?? [];
    return WORDS_BY_LANGUAGE[language].hitPointLabels.includes(
      prefix ?? suffix,
    );
  });
  return (
    scoreWords(cardText, STOCK_WORDS.get(language)!) +
    (hasHitPointLabel ? HIT_POINT_LABEL_SCORE : 0)
  );
}

/** The OCR model has few kana, and reads the others as similar Chinese characters. */
function scoreJapaneseScript(cardText: Transcript): number {
  const counts = cardText.lines.map(({ text }) => {
    const count =
      text.replace(ENERGY_SYMBOL_READINGS, '').match(JAPANESE_CHARACTERS)
        ?.length ?? 0;
    // Any symbol or smudge may be read as one such character.
    return LATIN_WORD.test(text) ? 0 : Math.max(0, count - 0.5);
  });
  return Math.log1p(sumValues(counts));
}

function scoreLabelLanguage(
  labelText: Transcript,
  language: CardLanguage,
): number {
  if (language !== 'en') {
    return scoreWords(labelText, WORDS_BY_LANGUAGE[language].labelNames);
  }
  return labelText.lines.length > 0 ? UNSTATED_LANGUAGE_SCORE : 0;
}

/** Collects the evidence for each language that does not depend on the card. */
export function collectLanguageEvidence(
  cardText: Transcript,
  labelText: Transcript,
  comparisons: Comparison[],
): Map<CardLanguage, Evidence> {
  const wordScores = CARD_LANGUAGES.map(language =>
    scoreStockWords(cardText, language),
  );
  const bestWordScore = Math.max(...wordScores);
  return new Map(
    CARD_LANGUAGES.map((language, index) => [
      language,
      {
        ...collectTextShapeEvidence(comparisons, language),
        isNotEnglish: Number(language !== 'en'),
        stockWordDeficit: Math.min(
          MAX_WORD_DEFICIT,
          bestWordScore - wordScores[index],
        ),
        japaneseScript: language === 'ja' ? 0 : scoreJapaneseScript(cardText),
        labelLanguage: scoreLabelLanguage(labelText, language),
      },
    ]),
  );
}
