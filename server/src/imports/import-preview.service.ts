import { Injectable } from '@nestjs/common';
import { CatalogService } from '../catalog/catalog.service';
import { NotFoundError } from '../common/api-error';
import { formatEuros } from '../common/money';
import { Database } from '../database/database';
import type { Profile } from '../profiles/profile.entity';
import { ItemWriteService } from '../valuation/item-write.service';
import type { FileAnalysis } from './file-analysis.service';
import type { ImportJob } from './import-job.entity';
import type { ImportDto, ImportRowPageDto } from './import.dto';
import type { ResolvedRow } from './resolve-rows';

const PAGE_SIZE = 25;

@Injectable()
export class ImportPreviewService {
  constructor(
    private readonly database: Database,
    private readonly catalog: CatalogService,
    private readonly itemWriter: ItemWriteService,
  ) {}

  async createPreview(
    profile: Profile,
    job: ImportJob,
    { rows, ...analysis }: FileAnalysis,
  ): Promise<ImportDto> {
    const matched = rows.flatMap(row => (row.status === 'matched' ? row : []));
    const ambiguous = rows.filter(row => row.status === 'ambiguous');
    const unmatched = rows.filter(row => row.status === 'unmatched');
    return {
      id: job.id,
      fileName: job.fileName,
      ...analysis,
      rowCounts: {
        matched: matched.length,
        ambiguous: ambiguous.length,
        unmatched: unmatched.length,
      },
      preview: {
        matched: await this.createPage(matched, 0),
        ambiguous: await this.createPage(ambiguous, 0),
        unmatched: await this.createPage(unmatched, 0),
      },
      matchedUnitCount: matched.reduce(
        (sum, row) => sum + row.values.quantity,
        0,
      ),
      remainingUnitCapacity:
        await this.itemWriter.getRemainingCapacity(profile),
      previouslyImportedAt: await this.findPreviousImportTime(job),
    };
  }

  async createPage(
    rows: readonly ResolvedRow[],
    offset: number,
  ): Promise<ImportRowPageDto> {
    const pageRows = rows.slice(offset, offset + PAGE_SIZE);
    const entries = await this.catalog.getEntries(
      pageRows.flatMap(row =>
        row.status === 'unmatched'
          ? []
          : row.candidates.map(candidate => candidate.refId),
      ),
    );
    const items = pageRows.map(resolvedRow => {
      const { row, text } = resolvedRow;
      if (resolvedRow.status === 'unmatched') {
        return {
          row,
          text,
          candidates: [],
          values: null,
          reason: resolvedRow.reason,
        };
      }
      const { quantity, grading, purchasePriceCents, acquiredAt } =
        resolvedRow.values;
      const candidates = resolvedRow.candidates.map(({ refId, finish }) => {
        const entry = entries.get(refId);
        if (!entry) {
          throw new NotFoundError('Catalog entry', refId);
        }
        return { entry, finish };
      });
      return {
        row,
        text,
        candidates,
        values: {
          quantity,
          grading,
          acquiredAt,
          purchasePriceEur: formatEuros(purchasePriceCents),
        },
        reason: null,
      };
    });
    return {
      items,
      nextCursor:
        offset + PAGE_SIZE < rows.length ? String(offset + PAGE_SIZE) : null,
    };
  }

  private async findPreviousImportTime({
    ownerId,
    fileHash,
  }: ImportJob): Promise<string | null> {
    const [{ createdAt }] = await this.database.query<{
      createdAt: Date | null;
    }>(
      `SELECT max(created_at) AS "createdAt" FROM import_jobs
       WHERE owner_id = $1 AND file_hash = $2 AND (result->'rowsAdded')::integer > 0`,
      [ownerId, fileHash],
    );
    return createdAt?.toISOString() ?? null;
  }
}
