import path from 'node:path';
import { decodeReference } from '../vision/decode';
import {
  getRegionCenter,
  measureRegion,
  type Transform,
} from '../vision/geometry';
import type { Photo } from '../vision/photo';
import { alignToReference, sumSimilarity } from './alignment';
import type { ArtworkIndex, ReferenceImage } from './artwork-index';
import { extractReferenceFeatures } from './feature-extraction';
import {
  COMPARISON_SIZE,
  extractDetail,
  type Similarity,
} from './pixel-comparison';
import { type Hypothesis, ViewSearch } from './view-search';
import type { View } from './views';

/** The same artwork mostly correlates above 0.8, and another below 0.3. */
const MIN_ARTWORK_SIMILARITY = 0.55;
/** A card with the same frame correlates above this, which still tells where the card is. */
const MIN_LAYOUT_SIMILARITY = 0.4;
/** An image with this share of the confirmed image's artwork votes may be a reprint of it. */
const MIN_RIVAL_VOTE_SHARE = 0.2;
const MAX_RIVAL_COUNT = 3;
const MAX_COMPARISONS_PER_VIEW = 4;

export interface Comparison {
  image: ReferenceImage;
  region: Transform;
  similarity: Similarity;
}

export function isSameArtwork({ similarity }: Comparison): boolean {
  return similarity.artwork >= MIN_ARTWORK_SIMILARITY;
}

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

  /** Returns the card's region, if its artwork or at least its frame has been found. */
  findCardRegion(): Transform | undefined {
    const comparisons = this.listComparisons();
    const best =
      comparisons.find(isSameArtwork) ??
      comparisons.find(
        ({ similarity }) => similarity.layout >= MIN_LAYOUT_SIMILARITY,
      );
    return best?.region;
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
    const cardRegion = this.findCardRegion();
    if (cardRegion) {
      await this.compareImage(image, cardRegion);
    }
    if (this.hasArtworkMatch()) {
      return;
    }
    const features = await extractReferenceFeatures(this.getPath(image));
    for (const search of this.searches) {
      const region =
        !this.hasArtworkMatch() && search.locateReference(features);
      if (region) {
        await this.compareImage(image, region);
      }
    }
  }

  /** Returns whether the image could be located, and so was compared. */
  private async testHypothesis(
    search: ViewSearch,
    { image, features }: Hypothesis,
  ): Promise<boolean> {
    const region = search.locateReference(features);
    const match = this.listComparisons().find(isSameArtwork);
    // In a photo of several cards, the first one matched is the subject.
    if (!region || (match && !isSameCardRegion(match.region, region))) {
      return false;
    }
    await this.compareImage(image, region);
    return true;
  }

  private async compareImage(
    image: ReferenceImage,
    initialRegion: Transform,
  ): Promise<void> {
    const pixels = await decodeReference(this.getPath(image), COMPARISON_SIZE);
    const { region, similarity } = alignToReference(
      this.photo,
      initialRegion,
      extractDetail(pixels),
    );
    const previous = this.comparisonsByRefId.get(image.refId)?.similarity;
    if (!previous || sumSimilarity(similarity) > sumSimilarity(previous)) {
      this.comparisonsByRefId.set(image.refId, { image, region, similarity });
    }
  }

  private getPath(image: ReferenceImage): string {
    return path.join(this.mediaDirectory, image.path);
  }
}
