import type { CalendarDate } from '../common/calendar';
import type { CsvRow } from '../common/csv';
import type { Cents } from '../common/money';
import type { EuroConverter } from '../prices/euro-converter';
import { MAX_NOTE_LENGTH } from '../valuation/vault-item.entity';
import type { FileConventions } from './file-conventions';
import type {
  Candidate,
  CatalogMatcher,
  RowMatch,
} from './matching/catalog-matcher';
import { localizeCandidates, rankFileLanguages } from './matching/row-language';
import { shortenText, SkippedRowError, type SkipReason } from './skip-reasons';
import type { RowFields } from './table/row-fields';
import { createTimeSlicer } from './time-slicer';
import { isConvertedCondition } from './values/conditions';
import { type Grading, parseGrading } from './values/grading';
import { parseOwnedQuantity } from './values/ownership';
import { parsePurchaseDate, parsePurchasePrice } from './values/purchase';

export interface RowValues {
  quantity: number;
  /** Null for a sealed product. */
  grading: Grading | null;
  purchasePriceCents: Cents | null;
  acquiredAt: CalendarDate;
  note: string;
}

interface RowLabel {
  row: number;
  /** The row's name, set and number, as the file has them. */
  text: string;
}

export interface UsableRow extends RowLabel {
  status: 'matched' | 'ambiguous';
  candidates: Candidate[];
  values: RowValues;
}

interface UnmatchedRow extends RowLabel {
  status: 'unmatched';
  reason: SkipReason;
}

export type ResolvedRow = UsableRow | UnmatchedRow;

export interface MappedRow extends Pick<CsvRow, 'rowNumber'> {
  fields: RowFields;
  /** The first non-empty cell to the right of the last header. */
  extraCell: string | undefined;
}

interface ResolveContext {
  matcher: CatalogMatcher;
  conventions: FileConventions;
  converter: EuroConverter;
  today: CalendarDate;
}

function getRowText({
  name,
  setName,
  setCode,
  number,
  finish,
  cardId,
  cardmarketId,
}: RowFields): string {
  return shortenText(
    [name || cardId || cardmarketId, setName || setCode, number, finish]
      .filter(Boolean)
      .join(' · '),
  );
}

function assertWellFormed({ fields, extraCell }: MappedRow): void {
  // An unquoted separator, as in 5,50, shifts every later cell.
  if (extraCell) {
    throw new SkippedRowError('extra_cells', extraCell);
  }
  const longText = Object.values(fields).find(
    text => text.length > MAX_NOTE_LENGTH,
  );
  if (longText) {
    throw new SkippedRowError('text_too_long', longText);
  }
}

/** A Cardmarket condition has no exact equivalent, so the note keeps its original text. */
function getNote(
  { note, condition }: RowFields,
  { conditionScale }: FileConventions,
): string {
  const extendedNote = `${note} (Cardmarket: ${condition})`.trim();
  return isConvertedCondition(condition, conditionScale) &&
    extendedNote.length <= MAX_NOTE_LENGTH
    ? extendedNote
    : note;
}

function readRow(
  mappedRow: MappedRow,
  { matcher, conventions, converter, today }: ResolveContext,
): { match: RowMatch; values: RowValues } {
  assertWellFormed(mappedRow);
  const { fields } = mappedRow;
  const quantity = parseOwnedQuantity(fields, conventions.includesCustomLists);
  const match = matcher.matchRow(fields);
  if (match.candidates.length === 0) {
    throw new SkippedRowError('not_found', getRowText(fields));
  }
  const acquiredAt = parsePurchaseDate(fields.date, conventions, today);
  const values = {
    quantity,
    grading:
      match.candidates[0].finish === null
        ? null
        : parseGrading(fields, conventions.conditionScale),
    purchasePriceCents: parsePurchasePrice(
      fields,
      acquiredAt,
      conventions,
      converter,
    ),
    acquiredAt,
    note: getNote(fields, conventions),
  };
  return { match, values };
}

export async function resolveRows(
  mappedRows: readonly MappedRow[],
  context: ResolveContext,
): Promise<ResolvedRow[]> {
  const yieldIfDue = createTimeSlicer();
  const rows: ResolvedRow[] = [];
  const matchesByRow = new Map<UsableRow, RowMatch>();
  for (const mappedRow of mappedRows) {
    const label = {
      row: mappedRow.rowNumber,
      text: getRowText(mappedRow.fields),
    };
    try {
      const { match, values } = readRow(mappedRow, context);
      const row: UsableRow = {
        ...label,
        status: match.isCertain ? 'matched' : 'ambiguous',
        candidates: match.candidates,
        values,
      };
      matchesByRow.set(row, match);
      rows.push(row);
    } catch (error) {
      if (!(error instanceof SkippedRowError)) {
        throw error;
      }
      rows.push({ ...label, status: 'unmatched', reason: error.reason });
    }
    await yieldIfDue();
  }
  const fileLanguages = rankFileLanguages([...matchesByRow.values()]);
  for (const [row, match] of matchesByRow) {
    row.candidates = localizeCandidates(match, fileLanguages);
  }
  return rows;
}
