import type { CardElement, Rarity, Stage, Translations } from './types';

export function createTranslations(
  en: string,
  de: string,
  fr: string,
  it = en,
  es = en,
): Translations {
  return { en, de, fr, it, es };
}

export const LABELS = {
  creature: createTranslations(
    'Pokemon',
    'Pokémon',
    'Pokémon',
    'Pokémon',
    'Pokémon',
  ),
  trainer: createTranslations(
    'Trainer',
    'Trainer',
    'Dresseur',
    'Allenatore',
    'Entrenador',
  ),
  hp: createTranslations('HP', 'KP', 'PV', 'PS', 'PS'),
  weakness: createTranslations(
    'weakness',
    'Schwäche',
    'Faiblesse',
    'debolezza',
    'Debilidad',
  ),
  resistance: createTranslations(
    'resistance',
    'Resistenz',
    'Résistance',
    'resistenza',
    'Resistencia',
  ),
  retreat: createTranslations(
    'retreat',
    'Rückzug',
    'Retraite',
    'ritirata',
    'Retirada',
  ),
  itemRule: createTranslations(
    'Discard this card after you use it.',
    'Lege diese Karte nach dem Einsatz ab.',
    'Défaussez cette carte après usage.',
    'Scarta questa carta dopo averla usata.',
    'Descarta esta carta después de usarla.',
  ),
};

export const STAGE_NAMES: Record<Stage, Translations> = {
  basic: createTranslations('Basic', 'Basis', 'Base', 'Base', 'Básico'),
  stage1: createTranslations(
    'Stage1',
    'Rang 1',
    'Niveau 1',
    'Livello 1',
    'Fase 1',
  ),
  stage2: createTranslations(
    'Stage2',
    'Rang 2',
    'Niveau 2',
    'Livello 2',
    'Fase 2',
  ),
  item: createTranslations('Item', 'Itemkarte', 'Objet', 'Strumento', 'Objeto'),
};

export const RARITY_NAMES: Record<Rarity, Translations> = {
  common: createTranslations('Common', 'Häufig', 'Commune', 'Comune', 'Común'),
  uncommon: createTranslations(
    'Uncommon',
    'Ungewöhnlich',
    'Peu Commune',
    'Non comune',
    'Infrecuente',
  ),
  rare: createTranslations('Rare', 'Selten', 'Rare', 'Rara', 'Rara'),
  illustration: createTranslations(
    'Illustration rare',
    'Selten, Illustration',
    'Illustration rare',
    'Rara illustrazione',
    'Rara Ilustración',
  ),
};

export const ELEMENT_NAMES: Record<CardElement, Translations> = {
  grass: createTranslations('Grass', 'Pflanze', 'Plante', 'Erba', 'Planta'),
  fire: createTranslations('Fire', 'Feuer', 'Feu', 'Fuoco', 'Fuego'),
  water: createTranslations('Water', 'Wasser', 'Eau', 'Acqua', 'Agua'),
  lightning: createTranslations(
    'Lightning',
    'Elektro',
    'Électrique',
    'Lampo',
    'Rayo',
  ),
  psychic: createTranslations('Psychic', 'Psycho', 'Psy', 'Psico', 'Psíquico'),
  fighting: createTranslations('Fighting', 'Kampf', 'Combat', 'Lotta', 'Lucha'),
  darkness: createTranslations(
    'Darkness',
    'Unlicht',
    'Obscurité',
    'Oscurità',
    'Oscura',
  ),
  colorless: createTranslations(
    'Colorless',
    'Farblos',
    'Incolore',
    'Incolore',
    'Incolora',
  ),
};

export const ILLUSTRATORS: Record<Rarity, string> = {
  common: 'Foilworth Studio',
  uncommon: 'Foilworth Studio',
  rare: 'Foilworth Workshop',
  illustration: 'Foilworth Atelier',
};
