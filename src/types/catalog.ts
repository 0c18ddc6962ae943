import type { Schemas } from './api';

export type CatalogEntry = Schemas['CatalogEntryDto'];
export type CardLanguage = NonNullable<CatalogEntry['language']>;
