import { Entity, PrimaryColumn } from 'typeorm';

/** One row for each load that changed cards, sets, finishes, links, sealed products or images. */
@Entity('catalog_revisions')
export class CatalogRevision {
  @PrimaryColumn('integer')
  revision!: number;
}
