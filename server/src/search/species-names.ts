import type { SnapshotCard } from '../catalog/catalog-snapshot';
import { tokenizeText } from './tokenizer';

/** Derives the western names of each Pokémon from the catalog, to find Japanese cards by them. */
export class SpeciesNames {
  /** By language, the shortest card name: the one with no prefix or suffix. */
  private readonly namesByDexId = new Map<number, Map<string, string>>();
  private readonly dexIdsByJapaneseName = new Map<string, number>();

  addCard({ dexIds, language, name }: SnapshotCard): void {
    if (dexIds.length !== 1) {
      return;
    }
    const [dexId] = dexIds;
    if (language === 'ja') {
      this.dexIdsByJapaneseName.set(name, dexId);
      return;
    }
    const names = this.namesByDexId.get(dexId) ?? new Map<string, string>();
    if (name.length < (names.get(language)?.length ?? Infinity)) {
      this.namesByDexId.set(dexId, names.set(language, name));
    }
  }

  listWesternNames(japaneseCard: SnapshotCard): string[] {
    // Many Japanese cards lack a Pokédex number that another card of the same Pokémon has.
    const dexIds =
      japaneseCard.dexIds.length > 0
        ? japaneseCard.dexIds
        : tokenizeText(japaneseCard.name).flatMap(
            term => this.dexIdsByJapaneseName.get(term) ?? [],
          );
    return dexIds.flatMap(dexId => [
      ...(this.namesByDexId.get(dexId)?.values() ?? []),
    ]);
  }
}
