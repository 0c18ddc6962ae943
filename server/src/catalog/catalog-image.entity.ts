import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** The subdirectory of MEDIA_DIR that holds catalog images. */
export const CATALOG_IMAGE_DIRECTORY = 'catalog';

@Entity('catalog_images')
export class CatalogImage {
  @PrimaryColumn('text', { collation: 'C' })
  refId!: string;

  @Index()
  @Column({ type: 'text', collation: 'C' })
  marketKey!: string;

  /** The unmodified image, named by its content hash. */
  @Column('text')
  fileName!: string;

  @Column('text')
  thumbnailFileName!: string;

  /** Size and modification time of the source file, so that a load can skip it unread. */
  @Column('text')
  sourceVersion!: string;
}
