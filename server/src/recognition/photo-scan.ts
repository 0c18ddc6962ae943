import { ArtworkMatcher } from './artwork/artwork-matcher';
import {
  CENTER_VIEW,
  createCardView,
  createView,
  FINE_VIEW,
  STANDARD_VIEW,
  STRETCHED_VIEWS,
  TEXT_SURROUNDINGS_VIEW,
  type ViewOptions,
} from './artwork/views';
import type { RecognitionIndex } from './indexing/index-loader';
import type { OcrEngine } from './ocr/ocr-engine';
import { PhotoReader } from './ocr/photo-reader';
import { isCardLikely, isSettled, type Outcome } from './ranking/outcomes';
import { Ranker } from './ranking/ranker';
import { readAlignedCard } from './reading/aligned-reading';
import { findTextArea, readTextArea } from './reading/unaligned-reading';
import type { RecognizedSlab } from './recognition';
import { isLabelText } from './slabs/label-parsing';
import {
  type LocatedLine,
  readLabelLines,
  recognizeSlab,
} from './slabs/label-reading';
import { decodePhoto } from './vision/decode';
import type { Transform } from './vision/geometry';
import { Photo } from './vision/photo';

const MAX_PHOTO_SIDE = 4096;
/** Relative to the leading card. */
const MIN_VERIFIED_ODDS = 0.01;
/** Below this, a candidate comes from a chance match in text that is not a card's. */
const MIN_VERIFIED_PROBABILITY = 1e-4;
const MAX_VERIFIED_IMAGE_COUNT = 4;
/** A comparison is cheap once the frame is located, and a name alone leaves many candidates. */
const MAX_IMAGE_COUNT_FOR_FRAME = 16;

export interface ScanResult {
  ranking: Outcome[];
  slab: RecognizedSlab | null;
}

/** Runs the stages of recognition on one photo, cheapest first, until the card is known. */
class PhotoScan {
  private readonly matcher: ArtworkMatcher;
  private readonly reader: PhotoReader;
  private readonly ranker: Ranker;
  private slab: RecognizedSlab | null = null;

  constructor(
    private readonly photo: Photo,
    { artwork, cards, mediaDirectory }: RecognitionIndex,
    engine: OcrEngine,
  ) {
    this.matcher = new ArtworkMatcher(artwork, mediaDirectory, photo);
    this.reader = new PhotoReader(engine, photo);
    this.ranker = new Ranker(cards);
  }

  async runStages(): Promise<ScanResult> {
    const { region } = this.photo;
    const stages = [
      () => this.searchArtwork(region, STANDARD_VIEW),
      () => this.searchArtwork(region, CENTER_VIEW),
      () => this.searchText(),
      ...STRETCHED_VIEWS.map(view => () => this.searchArtwork(region, view)),
      () => this.searchArtwork(region, FINE_VIEW),
    ];
    for (const runStage of stages) {
      await runStage();
      if (this.isSearchComplete()) {
        break;
      }
    }
    return {
      ranking: this.ranker.rankOutcomes(),
      slab: this.slab,
    };
  }

  /** Once the frame is located precisely, another search could find nothing new. */
  private isSearchComplete(): boolean {
    return (
      this.matcher.isCardLocatedPrecisely() ||
      isCardLikely(this.ranker.rankOutcomes())
    );
  }

  private async searchArtwork(
    region: Transform,
    options: ViewOptions,
  ): Promise<void> {
    const previousRegion = this.matcher.findCardRegion();
    await this.matcher.searchView(createView(region, options));
    const cardRegion = this.matcher.findCardRegion();
    if (this.matcher.hasArtworkMatch()) {
      await this.readCard();
    } else if (cardRegion && !previousRegion) {
      // Only the frame matched. That locates the card for a closer search, and for reading.
      await this.matcher.searchView(createCardView(cardRegion));
      await this.readCard();
    }
  }

  private async searchText(): Promise<void> {
    const area = await findTextArea(this.reader);
    if (!area) {
      return;
    }
    const lines: LocatedLine[] = [];
    let hasLabel = false;
    for await (const locatedLine of readTextArea(
      this.reader,
      area.textRegion,
    )) {
      lines.push(locatedLine);
      hasLabel ||= isLabelText(locatedLine.line.rawText);
      this.ranker.addLine(locatedLine.line, 'card');
      if (!hasLabel && isSettled(this.ranker.rankOutcomes())) {
        break;
      }
    }
    if (hasLabel) {
      this.addLabelLines(lines);
    }
    if (isSettled(this.ranker.rankOutcomes()) && !hasLabel) {
      return;
    }
    if (area.surroundings && !this.isSearchComplete()) {
      await this.searchArtwork(area.surroundings, TEXT_SURROUNDINGS_VIEW);
    }
    if (this.matcher.isCardLocatedPrecisely()) {
      return;
    }
    await this.verifyLikelyImages();
    if (this.matcher.hasArtworkMatch()) {
      await this.readCard();
    }
  }

  private addLabelLines(lines: LocatedLine[]): void {
    lines.forEach(({ line }) => this.ranker.addLine(line, 'label'));
    this.slab = recognizeSlab(this.photo, lines) ?? this.slab;
  }

  private async readCard(): Promise<void> {
    const cardRegion = this.matcher.findCardRegion()!;
    this.ranker.setComparisons(this.matcher.listComparisons());
    this.addLabelLines(await readLabelLines(this.reader, cardRegion));
    await readAlignedCard(this.reader, this.ranker, cardRegion);
    await this.verifyLikelyImages();
  }

  /** Compares the photo with the images of leading candidates that the search did not match. */
  private async verifyLikelyImages(): Promise<void> {
    const outcomes = this.ranker.rankOutcomes().filter(({ card }) => card);
    const minProbability = Math.max(
      MIN_VERIFIED_PROBABILITY,
      (outcomes.at(0)?.probability ?? 0) * MIN_VERIFIED_ODDS,
    );
    const images = new Set(
      outcomes
        .filter(({ probability }) => probability >= minProbability)
        .flatMap(({ card }) => card?.image ?? []),
    );
    for (const image of [...images].slice(0, MAX_VERIFIED_IMAGE_COUNT)) {
      await this.matcher.verifyImage(image);
    }
    for (const image of [...images].slice(
      MAX_VERIFIED_IMAGE_COUNT,
      MAX_IMAGE_COUNT_FOR_FRAME,
    )) {
      if (!this.matcher.hasArtworkMatch()) {
        await this.matcher.compareWithLocatedCard(image);
      }
    }
    this.ranker.setComparisons(this.matcher.listComparisons());
  }
}

/** Recognizes the card in an encoded image. */
export async function scanPhoto(
  image: Uint8Array,
  index: RecognitionIndex,
  engine: OcrEngine,
): Promise<ScanResult> {
  const photo = new Photo(await decodePhoto(image, MAX_PHOTO_SIDE));
  return new PhotoScan(photo, index, engine).runStages();
}
