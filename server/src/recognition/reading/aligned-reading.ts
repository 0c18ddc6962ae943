import type { PhotoReader, TextBox } from '../ocr/photo-reader';
import {
  isCardLikely,
  isCardSettled,
  isLanguageSettled,
  isSettled,
  type Outcome,
} from '../ranking/outcomes';
import type { Ranker } from '../ranking/ranker';
import type { Transform } from '../vision/geometry';
import { type Band, detectBand, readStrip } from './card-bands';
import { listNumberStrips } from './number-strips';

/** The collector number moved from the right corner to the left one in this year. */
const FIRST_YEAR_WITH_LEFT_NUMBER = 2017;
const MIN_STRIP_PROBABILITY = 0.02;
const MATCHED_ARTWORK_EVIDENCE = 0.7;
const MAX_STRIP_COUNT = 4;
const MAX_ASPECT_RATIO = 10;
/** A box that is less elongated holds a symbol or a few digits. */
const MIN_WORD_ASPECT_RATIO = 1.8;

interface ReadingStep extends Band {
  maxLineCount: number;
  /** Boxes are read in descending order of priority. */
  getPriority(box: TextBox): number;
  /** Tells whether this band has nothing left to decide. */
  isDone(ranking: Outcome[]): boolean;
}

/** Names and moves are the largest words on a card. */
function prioritizeLargeWords({ height, aspectRatio }: TextBox): number {
  return aspectRatio < MIN_WORD_ASPECT_RATIO ? height / 2 : height;
}

function hasMatchedArtwork(ranking: Outcome[]): boolean {
  return (ranking[0].evidence.artwork ?? 0) >= MATCHED_ARTWORK_EVIDENCE;
}

/** Once the artwork has matched, words tell only the language: reprints have the same ones. */
function isWordingSettled(ranking: Outcome[]): boolean {
  return hasMatchedArtwork(ranking)
    ? isLanguageSettled(ranking)
    : isSettled(ranking);
}

function createCornerStep(left: number, right: number): ReadingStep {
  return {
    bounds: { left, top: 0.895, right, bottom: 1.005 },
    cardWidth: 860,
    maxLineCount: 4,
    // The number is a short line in the lower half of the band.
    getPriority: ({ aspectRatio, center }) =>
      -Math.abs(Math.log(aspectRatio / 3.3)) - 3 * Math.abs(center.y - 0.57),
    isDone: isCardLikely,
  };
}

const HEADER: ReadingStep = {
  bounds: { left: 0, top: -0.005, right: 1, bottom: 0.19 },
  cardWidth: 352,
  maxLineCount: 3,
  getPriority: prioritizeLargeWords,
  isDone: isWordingSettled,
};
const BODY: ReadingStep = {
  bounds: { left: 0, top: 0.48, right: 1, bottom: 0.95 },
  cardWidth: 384,
  maxLineCount: 7,
  getPriority: prioritizeLargeWords,
  isDone: isWordingSettled,
};
const FADED_BODY: ReadingStep = { ...BODY, isSharpened: true };
/** Where most cards have their name. The reader copes with more blur than the detector does. */
const NAME_STRIP = { left: 0.17, top: 0.032, right: 0.68, bottom: 0.095 };
const LEFT_CORNER = createCornerStep(0, 0.44);
const RIGHT_CORNER = createCornerStep(0.61, 1);

/** Lists the release years of the leading cards. An unknown year counts as recent. */
function listLikelyYears(ranking: Outcome[]): number[] {
  const years = ranking
    .filter(({ card }) => card !== null)
    .filter(
      ({ probability }, rank) =>
        rank === 0 || probability >= MIN_STRIP_PROBABILITY,
    )
    .map(({ card }) => card?.year ?? Infinity);
  return years.length > 0 ? years : [Infinity];
}

/** The detection model often misses print this small, so the usual positions are read first. */
async function readNumberStrips(
  reader: PhotoReader,
  ranker: Ranker,
  cardRegion: Transform,
): Promise<void> {
  const strips = listNumberStrips(listLikelyYears(ranker.rankOutcomes()));
  for (const strip of strips.slice(0, MAX_STRIP_COUNT)) {
    if (isCardSettled(ranker.rankOutcomes())) {
      return;
    }
    ranker.addLine(await readStrip(reader, cardRegion, strip), 'card');
  }
}

/** Reads the parts of a located card in order of usefulness, until the ranking is settled. */
export async function readAlignedCard(
  reader: PhotoReader,
  ranker: Ranker,
  cardRegion: Transform,
): Promise<void> {
  async function runStep(step: ReadingStep): Promise<void> {
    if (step.isDone(ranker.rankOutcomes())) {
      return;
    }
    const boxes = await detectBand(reader, cardRegion, step);
    boxes.sort(
      (first, second) => step.getPriority(second) - step.getPriority(first),
    );
    for (const box of boxes.slice(0, step.maxLineCount)) {
      ranker.addLine(await reader.readBox(box, MAX_ASPECT_RATIO), 'card');
      if (step.isDone(ranker.rankOutcomes())) {
        return;
      }
    }
  }

  // The number often settles the language too, but where it is depends on the card's year.
  if (hasMatchedArtwork(ranker.rankOutcomes())) {
    await readNumberStrips(reader, ranker, cardRegion);
    await runStep(HEADER);
  } else {
    await runStep(HEADER);
    await readNumberStrips(reader, ranker, cardRegion);
  }
  await runStep(BODY);
  await runStep(FADED_BODY);
  if (!isWordingSettled(ranker.rankOutcomes())) {
    ranker.addLine(await readStrip(reader, cardRegion, NAME_STRIP), 'card');
  }
  const corners = listLikelyYears(ranker.rankOutcomes()).map(year =>
    year >= FIRST_YEAR_WITH_LEFT_NUMBER ? LEFT_CORNER : RIGHT_CORNER,
  );
  for (const corner of new Set(corners)) {
    await runStep(corner);
  }
}
