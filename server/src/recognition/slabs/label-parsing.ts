import { type Grader, GRADES_BY_GRADER } from '../../prices/tier';
import type { RecognizedSlab } from '../recognition';

/** A number this much taller than the label's median line is the grade, not a subgrade. */
const MIN_GRADE_HEIGHT_RATIO = 1.35;
const MAX_PSA_GRADE_HEIGHT_RATIO = 1.6;
const MIN_PSA_FIELD_COUNT = 3;

// All patterns apply to upper-case text without spaces.
const OTHER_GRADERS =
  /^(TAG|ACE|SGC|AGS|ARS|AOG|GSG|PGS|GMA|MNT|CCC|HGA|CSG|EGS|MGC|SFG)(GRADING|GRADE)?$|GRAAD|GETGRADED|COLLECTAURA|APGRADING|PURE?GRADING/;
const CGC_MARKS = /^.?CGC|CGC$|GUARANTY|UNIVERSALGRADE/;
const BGS_MARKS = /BECKET|ECKETT|^BGS/;
const BGS_CERTIFICATE = /(^|\D)00\d{8}$/;
const PSA_MARKS = /^PSA$/;
const PSA_CERTIFICATE = /(^|\D)\d{8,9}$/;
const PSA_CARD_NUMBER = /(#[A-Z]*|^[=EF])\d+$/;
const GRADE_NUMBER = /^(10|[1-9]([.,]?5)?)$/;
const LABEL_TITLE =
  /^(19|20)\d\d.{0,2}(P[O0.]|[A-Z]{3})|^POK.MON.{0,2}(19|20)\d\d/;

/**
 * The first match counts. A short word must fill its line, since card names end in EX too.
 * A blurred M reads as N.
 */
const GRADE_WORDS: [pattern: RegExp, grade: number][] = [
  [/PRISTINE|PERFECT|GE[MN]-?M(IN)?T/, 10],
  [/NM.?M(IN)?T|^[NM]{1,2}-MT/, 8],
  [/EX.?(MT|NM)\W*\d?$/, 6],
  [/NEARMINT|^NM\W*\d?$/, 7],
  [/(M|^N)[I1L]NT\W*\d?$/, 9],
  [/VG.?EX/, 4],
  [/EXCELLENT|^EX\W*\d?$/, 5],
  [/VERYGOOD|^VG\W*\d?$/, 3],
  [/GOOD\W*\d?$/, 2],
  [/^(FR|FAIR)$/, 1.5],
  [/^(PR|POOR)$/, 1],
];

export interface LabelLine {
  rawText: string;
  /** In any unit that all the lines share. */
  height: number;
}

function compactText(rawText: string): string {
  return rawText.normalize('NFKC').toUpperCase().replaceAll(' ', '');
}

/** Tells whether a line is the first of a label, which names the year and the game or set. */
export function isLabelTitle(rawText: string): boolean {
  const text = compactText(rawText);
  return LABEL_TITLE.test(text) && !/NINTEN|CREATURES/.test(text);
}

function hasGradeWord(text: string): boolean {
  return GRADE_WORDS.some(([pattern]) => pattern.test(text));
}

export function isLabelText(rawText: string): boolean {
  const text = compactText(rawText);
  const patterns = [
    CGC_MARKS,
    BGS_MARKS,
    PSA_CARD_NUMBER,
    /\d{7}|^POK.MON$|^\d\.5$/,
  ];
  return (
    isLabelTitle(text) ||
    hasGradeWord(text) ||
    patterns.some(pattern => pattern.test(text))
  );
}

/** A raw card can show one or two of these fields by chance, such as a Pokédex number. */
function hasPsaFields(texts: string[]): boolean {
  const hasCardNumber = texts.some(text => PSA_CARD_NUMBER.test(text));
  const fieldCount = [
    hasCardNumber,
    texts.some(isLabelTitle),
    texts.some(hasGradeWord),
    texts.some(text => PSA_CERTIFICATE.test(text)),
  ].filter(Boolean).length;
  // PSA's logo can read as PCA, another grader. PSA's form of card number then decides.
  return (
    fieldCount >= MIN_PSA_FIELD_COUNT &&
    (hasCardNumber || !texts.includes('PCA'))
  );
}

/** Every grader uses the same grade words, so a grader needs a mark of its own. */
function identifyGrader(texts: string[], hasPsaDesign: boolean): Grader | null {
  const hasText = (pattern: RegExp): boolean =>
    texts.some(text => pattern.test(text));
  if (hasText(OTHER_GRADERS)) {
    return null;
  }
  if (hasText(CGC_MARKS)) {
    return 'CGC';
  }
  if (hasText(BGS_MARKS) || hasText(BGS_CERTIFICATE)) {
    return 'BGS';
  }
  // PSA's older labels have no logo on the front.
  return hasText(PSA_MARKS) || (hasPsaDesign && hasPsaFields(texts))
    ? 'PSA'
    : null;
}

function findWordGrade(texts: string[], grader: Grader): number | undefined {
  for (const [pattern, grade] of GRADE_WORDS) {
    const text = texts.find(candidate => pattern.test(candidate));
    if (text) {
      // Gem Mint is 9.5 at BGS, and on CGC's older blue label.
      const isOlderScale =
        grader === 'BGS' || texts.some(other => other.includes('UNIVERSAL'));
      if (/GE[MN]/.test(text) && isOlderScale) {
        return 9.5;
      }
      return text.includes('+') ? grade + 0.5 : grade;
    }
  }
}

function findNumberGrade(
  lines: LabelLine[],
  minHeight: number,
): number | undefined {
  const text = lines
    .filter(line => line.height >= minHeight)
    .sort((first, second) => second.height - first.height)
    .map(line => compactText(line.rawText))
    .find(candidate => GRADE_NUMBER.test(candidate));
  return text ? Number(text.replace(/^(\d)[.,]?5$/, '$1.5')) : undefined;
}

/** Returns null unless the lines are those of a PSA, BGS or CGC label with a legible grade. */
export function parseLabel(
  lines: LabelLine[],
  hasRedBorder: boolean,
): RecognizedSlab | null {
  const texts = lines.map(line => compactText(line.rawText));
  const heights = lines
    .map(line => line.height)
    .sort((low, high) => low - high);
  const medianHeight = heights[Math.floor(heights.length / 2)];
  // PSA prints its grade at the size of the other text, and has no subgrades.
  const hasLargeGrade =
    findNumberGrade(lines, medianHeight * MAX_PSA_GRADE_HEIGHT_RATIO) !==
    undefined;
  const grader = identifyGrader(texts, hasRedBorder && !hasLargeGrade);
  if (!grader) {
    return null;
  }
  const minHeight =
    grader === 'PSA' ? 0 : medianHeight * MIN_GRADE_HEIGHT_RATIO;
  const numberGrade = findNumberGrade(lines, minHeight);
  const wordGrade = findWordGrade(texts, grader);
  // A small lone digit is misread more often than a word, but a plus sign is easily lost.
  const prefersNumber =
    grader !== 'PSA' || Math.floor(numberGrade ?? 0) === wordGrade;
  const grade =
    (prefersNumber ? numberGrade : wordGrade) ?? wordGrade ?? numberGrade;
  return grade !== undefined && GRADES_BY_GRADER[grader].includes(grade)
    ? { grader, grade }
    : null;
}
