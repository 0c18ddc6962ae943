import {
  CARD_LANGUAGES,
  type CardLanguage,
} from '../../catalog/catalog-entry.dto';
import type { Comparison } from '../artwork/comparison';
import type { CardIndex } from '../cards/card-index';
import { type IndexedCard, isJapaneseCard } from '../cards/indexed-card';
import { TextSearch } from '../cards/text-search';
import type { TextLine } from '../ocr/text-line';
import {
  type ArtworkCandidate,
  listArtworkCandidates,
} from './artwork-evidence';
import { applySoftmax, scoreEvidence } from './evidence';
import { collectLabelEvidence } from './label-evidence';
import { collectLanguageEvidence } from './language-evidence';
import type { Outcome } from './outcomes';
import {
  collectDesignEvidence,
  collectEditionEvidence,
  measureWordingDeficit,
} from './text-evidence';
import { Transcript } from './transcript';

const TEXT_CANDIDATE_COUNT = 40;
const TEXT_CANDIDATE_COUNT_WITH_ARTWORK = 8;

type UnscoredOutcome = Omit<Outcome, 'probability'>;

/** Accumulates what one photo shows, and ranks the outcomes that could explain it. */
export class Ranker {
  private readonly cardText = new Transcript();
  private readonly labelText = new Transcript();
  private readonly textSearch: TextSearch;
  private comparisons: Comparison[] = [];
  private artworkCandidates: ArtworkCandidate[] = [];
  private ranking: Outcome[] | null = null;

  constructor(private readonly index: CardIndex) {
    this.textSearch = new TextSearch(index);
  }

  /** `comparisons` must be sorted, most similar first. */
  setComparisons(comparisons: Comparison[]): void {
    this.comparisons = comparisons;
    this.artworkCandidates = listArtworkCandidates(this.index, comparisons);
    this.ranking = null;
  }

  addLine(line: TextLine, source: 'card' | 'label'): void {
    (source === 'card' ? this.cardText : this.labelText).addLine(line);
    this.textSearch.addText(line.text);
    this.ranking = null;
  }

  /** Returns every outcome, most probable first. The probabilities sum to 1. */
  rankOutcomes(): Outcome[] {
    this.ranking ??= this.computeRanking();
    return this.ranking;
  }

  private computeRanking(): Outcome[] {
    const candidates = this.listCandidates();
    const languageEvidence = collectLanguageEvidence(
      this.cardText,
      this.labelText,
      this.comparisons,
    );
    const outcomes: UnscoredOutcome[] = [
      ...candidates.flatMap(candidate => this.listPrintings(candidate)),
      ...this.listUnlistedPrintings(candidates),
    ].map(({ card, language, evidence }) => ({
      card,
      language,
      evidence: { ...evidence, ...languageEvidence.get(language!) },
    }));
    outcomes.push({ card: null, language: null, evidence: { isNoCard: 1 } });
    return applySoftmax(outcomes.map(({ evidence }) => scoreEvidence(evidence)))
      .map((probability, index) => ({ ...outcomes[index], probability }))
      .sort((first, second) => second.probability - first.probability);
  }

  /** Lists the cards suggested by artwork or text, with the evidence that reprints share. */
  private listCandidates(): ArtworkCandidate[] {
    const marketKeys = new Set(
      this.artworkCandidates.map(({ card }) => card.marketKey),
    );
    const hasArtwork = this.artworkCandidates.some(
      ({ evidence }) => evidence.artwork === 1,
    );
    const textCandidates = this.textSearch
      .listBestCards(
        hasArtwork ? TEXT_CANDIDATE_COUNT_WITH_ARTWORK : TEXT_CANDIDATE_COUNT,
      )
      .filter(card => !marketKeys.has(card.marketKey))
      .map(card => ({
        card,
        evidence: { isArtworkAbsent: card.image ? 1 : 0 },
      }));
    return [...this.artworkCandidates, ...textCandidates].map(candidate => ({
      ...candidate,
      evidence: {
        ...candidate.evidence,
        ...collectDesignEvidence(candidate.card, this.cardText),
      },
    }));
  }

  private listPrintings({
    card,
    evidence,
  }: ArtworkCandidate): UnscoredOutcome[] {
    const edition = {
      ...collectEditionEvidence(card, this.cardText),
      ...collectLabelEvidence(card, this.labelText),
    };
    return card.printings.map(({ language, isDerived }) => ({
      card,
      language,
      evidence: {
        ...evidence,
        ...edition,
        wordingDeficit: measureWordingDeficit(card, language, this.cardText),
        isDerived: Number(isDerived),
      },
    }));
  }

  /** The photo may show a reprint or translation of the best candidate that the catalog lacks. */
  private listUnlistedPrintings(
    candidates: ArtworkCandidate[],
  ): UnscoredOutcome[] {
    const scores = candidates.map(({ evidence }) => scoreEvidence(evidence));
    const best = candidates[scores.indexOf(Math.max(...scores))];
    if (!best) {
      return [];
    }
    return CARD_LANGUAGES.map(language => ({
      card: null,
      language,
      evidence: {
        ...best.evidence,
        ...(hasScriptOf(best.card, language)
          ? {
              wordingDeficit: measureWordingDeficit(
                best.card,
                language,
                this.cardText,
              ),
            }
          : { name: 0, moves: 0, missingWords: 0 }),
        labelText: collectLabelEvidence(best.card, this.labelText).labelText,
        isArtworkAbsent: 0,
        isArtworkDifferent: 0,
        [language === 'ja' ? 'isUnlistedJapanese' : 'isUnlistedWestern']: 1,
      },
    }));
  }
}

function hasScriptOf(card: IndexedCard, language: CardLanguage): boolean {
  return isJapaneseCard(card) === (language === 'ja');
}
