import { stringify } from 'csv-stringify/sync';
import { Command, CommandRunner } from 'nest-commander';
import { Database } from '../database/database';
import { LINK_COLUMNS } from '../market-load/formats/links-csv';
import { queryDoubtfulLinks } from '../market-load/linking/doubtful-links';
import { printLine } from './output';

/** For the operator to read. A load ignores them. */
const REVIEW_COLUMNS = [
  'card_name',
  'product_name',
  'reason',
  'catalog_product_id',
  'candidate_ids',
];

@Command({
  name: 'doubtful-links',
  description:
    'List the finishes with no trusted Cardmarket product, as a links.csv with suggestions',
})
export class DoubtfulLinksCommand extends CommandRunner {
  constructor(private readonly database: Database) {
    super();
  }

  async run(): Promise<void> {
    const links = await queryDoubtfulLinks(this.database);
    const rows = links.map(link => [
      link.refId,
      link.finish,
      link.suggestion?.id,
      link.cardName,
      link.suggestion?.name,
      link.doubt,
      link.catalogProductId,
      link.candidateIds.join(' '),
    ]);
    printLine(
      stringify([[...LINK_COLUMNS, ...REVIEW_COLUMNS], ...rows], {
        escape_formulas: true,
        eof: false,
      }),
    );
  }
}
