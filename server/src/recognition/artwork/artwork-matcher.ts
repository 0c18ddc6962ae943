import path from 'node:path';
import { decodeReference } from '../vision/decode';
import {
  getRegionCenter,
  measureRegion,
  type Transform,
} from '../vision/geometry';
import type { Photo } from '../vision/photo';
import { alignToReference } from './alignment';
import type { ArtworkIndex, ReferenceImage } from './artwork-index';
import {
  type Comparison,
  isSameArtwork,
  locatesCard,
  locatesCardPrecisely,
  sumSimilarity,
} from './comparison';
import { extractReferenceFeatures } from './feature-extraction';
import { COMPARISON_SIZE, extractDetail } from './pixel-comparison';
import { type Hypothesis, ViewSearch } from './view-search';
import type { View } from './views';
import { compareTextShape } from './text-shape-comparison';

/** An image with this share of the confirmed image's artwork votes may be a reprint of it. */
const MIN_RIVAL_VOTE_SHARE = 0.2;
const MAX_RIVAL_COUNT = 3;
const MAX_COMPARISONS_PER_VIEW = 4;

function isSameCardRegion(first: Transform, second: Transform): boolean {
  const [from, to] = [first, second].map(getRegionCenter);
  const distance = Math.hypot(to.x - from.x, to.y - from.y);
  return distance < measureRegion(first).width / 2;
}

/** Finds the reference images that one photo shows, and verifies them by their pixels. */
export class ArtworkMatcher {
  private readonly comparisonsByRefId = new Map<string, Comparison>();
  private readonly searches: ViewSearch[] = [];

  constructor(
    private readonly index: ArtworkIndex | null,
    private readonly mediaDirectory: string,
    private readonly photo: Photo,
  ) {}

  /** The best comparison with each image so far, most similar first. */
  listComparisons(): Comparison[] {
    return [...this.comparisonsByRefId.values()].sort(
      (first, second) =>
        sumSimilarity(second.similarity) - sumSimilarity(first.similarity),
    );
  }

  hasArtworkMatch(): boolean {
    return this.listComparisons().some(isSameArtwork);
  }

  isCardLocatedPrecisely(): boolean {
    return this.listComparisons().some(locatesCardPrecisely);
  }

  /** Returns the card's region, if its artwork or at least its frame has been found. */
  findCardRegion(): Transform | undefined {
    const comparisons = this.listComparisons();
    return (comparisons.find(isSameArtwork) ?? comparisons.find(locatesCard))
      ?.region;
  }

  async searchView(view: View): Promise<void> {
    const search = new ViewSearch(this.photo, view);
    this.searches.push(search);
    const hypotheses = this.index ? search.listHypotheses(this.index) : [];
    let comparisonCount = 0;
    for (const [rank, hypothesis] of hypotheses.entries()) {
      comparisonCount += Number(await this.testHypothesis(search, hypothesis));
      if (this.hasArtworkMatch()) {
        const minScore = hypothesis.artworkScore * MIN_RIVAL_VOTE_SHARE;
        const rivals = hypotheses
          .slice(rank + 1)
          .filter(rival => rival.artworkScore > minScore);
        for (const rival of rivals.slice(0, MAX_RIVAL_COUNT)) {
          await this.testHypothesis(search, rival);
        }
        return;
      }
      if (comparisonCount === MAX_COMPARISONS_PER_VIEW) {
        return;
      }
    }
  }

  /** Compares the photo with an image that other evidence suggests. */
  async verifyImage(image: ReferenceImage): Promise<void> {
    const previous = this.comparisonsByRefId.get(image.refId);
    if (previous && isSameArtwork(previous)) {
      return;
    }
    await this.compareWithLocatedCard(image);
    if (this.isCardLocatedPrecisely()) {
      return;
    }
    const features = await extractReferenceFeatures(this.getPath(image));
    for (const search of this.searches) {
      const region =
        !this.hasArtworkMatch() && search.locateReference(features);
      if (region) {
        await this.testRegion(image, region);
      }
    }
  }

  /** Does nothing unless the card has been located. */
  async compareWithLocatedCard(image: ReferenceImage): Promise<void> {
    const cardRegion = this.findCardRegion();
    if (cardRegion) {
      this.storeComparison(await this.compareImage(image, cardRegion));
    }
  }

  /** Returns whether the image could be located, and so was compared. */
  private async testHypothesis(
    search: ViewSearch,
    hypothesis: Hypothesis,
  ): Promise<boolean> {
    const region = search.locateHypothesis(hypothesis);
    const match = this.listComparisons().find(isSameArtwork);
    // In a photo of several cards, the first one matched is the subject.
    if (!region || (match && !isSameCardRegion(match.region, region))) {
      return false;
    }
    await this.testRegion(hypothesis.image, region);
    return true;
  }

  /** A low correlation in an unconfirmed region says nothing about the image, and is not kept. */
  private async testRegion(
    image: ReferenceImage,
    region: Transform,
  ): Promise<void> {
    const comparison = await this.compareImage(image, region);
    if (locatesCard(comparison)) {
      this.storeComparison(comparison);
    }
  }

  private async compareImage(
    image: ReferenceImage,
    initialRegion: Transform,
  ): Promise<Comparison> {
    const reference = await decodeReference(
      this.getPath(image),
      COMPARISON_SIZE,
    );
    const { region, pixels, similarity } = alignToReference(
      this.photo,
      initialRegion,
      extractDetail(reference),
    );
    const textShapeSimilarity = compareTextShape(pixels, reference);
    return { image, region, similarity, textShapeSimilarity };
  }

  private storeComparison(comparison: Comparison): void {
    const { image, similarity } = comparison;
    const previous = this.comparisonsByRefId.get(image.refId)?.similarity;
    if (!previous || sumSimilarity(similarity) > sumSimilarity(previous)) {
      this.comparisonsByRefId.set(image.refId, comparison);
    }
  }

  private getPath(image: ReferenceImage): string {
    return path.join(this.mediaDirectory, image.path);
  }
}
