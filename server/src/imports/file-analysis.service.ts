import { Injectable } from '@nestjs/common';
import { ExchangeRateService } from '../prices/exchange-rate.service';
import type { Profile } from '../profiles/profile.entity';
import { ProfileService } from '../profiles/profile.service';
import type { CatalogSnapshot } from '../catalog/catalog-snapshot';
import { CatalogService } from '../catalog/catalog.service';
import { guessConventions } from './file-conventions';
import type { Answers, ImportDto } from './import.dto';
import { CatalogMatcher } from './matching/catalog-matcher';
import { type ResolvedRow, resolveRows } from './resolve-rows';
import { shortenText } from './skip-reasons';
import { type ColumnMapping, guessMapping } from './table/column-mapping';
import { readTable, type Table } from './table/read-table';
import { getRowFields } from './table/row-fields';
import { getStatedCurrency } from './values/currencies';

export interface FileAnalysis extends Pick<ImportDto, 'columns' | 'questions'> {
  mapping: ColumnMapping;
  rows: ResolvedRow[];
}

function describeColumns({ headers, rows }: Table): ImportDto['columns'] {
  return headers.map((header, column) => ({
    header,
    example: shortenText(
      rows.find(row => row.cells[column])?.cells[column] ?? '',
    ),
  }));
}

/** Turns a file's text into resolved rows. It writes nothing. */
@Injectable()
export class FileAnalysisService {
  private readonly matchersBySnapshot = new WeakMap<
    CatalogSnapshot,
    Promise<CatalogMatcher>
  >();

  constructor(
    private readonly catalog: CatalogService,
    private readonly exchangeRates: ExchangeRateService,
    private readonly profiles: ProfileService,
  ) {}

  async analyzeFile(
    profile: Profile,
    fileText: string,
    answers: Answers,
    chosenMapping?: ColumnMapping,
  ): Promise<FileAnalysis> {
    const table = await readTable(fileText);
    const mapping = chosenMapping ?? guessMapping(table.headers);
    const mappedRows = table.rows.map(({ rowNumber, cells }) => ({
      rowNumber,
      fields: getRowFields(cells, mapping),
      extraCell: cells.slice(table.headers.length).find(Boolean),
    }));
    const allFields = mappedRows.map(row => row.fields);
    const { conventions, questions } = guessConventions(
      table.headers,
      mapping,
      allFields,
      answers,
    );
    const currencies = new Set([
      conventions.currency,
      ...allFields.map(getStatedCurrency),
    ]);
    const rows = await resolveRows(mappedRows, {
      conventions,
      matcher: await this.getMatcher(),
      converter: await this.exchangeRates.loadConverter([...currencies]),
      today: this.profiles.getToday(profile),
    });
    return { columns: describeColumns(table), mapping, questions, rows };
  }

  private async getMatcher(): Promise<CatalogMatcher> {
    const snapshot = await this.catalog.getSnapshot();
    const matcher =
      this.matchersBySnapshot.get(snapshot) ??
      CatalogMatcher.fromSnapshot(snapshot);
    this.matchersBySnapshot.set(snapshot, matcher);
    return matcher;
  }
}
