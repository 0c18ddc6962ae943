import type { ArtworkIndex } from '../artwork/artwork-index';
import type { CardIndex } from '../cards/card-index';
import { IndexFileCache } from './index-file-cache';
import { getIndexPaths } from './index-paths';

export interface RecognitionIndex {
  cards: CardIndex;
  /** Null until the first load has indexed its images. */
  artwork: ArtworkIndex | null;
  /** The directory to which the paths of reference images are relative. */
  mediaDirectory: string;
}

export class IndexLoader {
  private readonly cardFile: IndexFileCache<CardIndex>;
  private readonly artworkFile: IndexFileCache<ArtworkIndex>;

  constructor(private readonly mediaDirectory: string) {
    const paths = getIndexPaths(mediaDirectory);
    this.cardFile = new IndexFileCache(paths.cardFile);
    this.artworkFile = new IndexFileCache(paths.artworkFile);
  }

  /** `index` is the newest stored one, or null before the first load. Do not keep it afterwards. */
  runWithIndex<Result>(
    operation: (index: RecognitionIndex | null) => Promise<Result>,
  ): Promise<Result> {
    const { cardFile, artworkFile, mediaDirectory } = this;
    return cardFile.runWithContent(cards =>
      artworkFile.runWithContent(artwork =>
        operation(cards && { cards, artwork, mediaDirectory }),
      ),
    );
  }
}
