import { createHash, randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { IsNull, LessThan } from 'typeorm';
import { NotFoundError } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { JobHandler } from '../jobs/job-handler.decorator';
import type { Profile } from '../profiles/profile.entity';
import { ItemWriteService } from '../valuation/item-write.service';
import {
  type FileAnalysis,
  FileAnalysisService,
} from './file-analysis.service';
import { ImportJob } from './import-job.entity';
import { ImportPreviewService } from './import-preview.service';
import type {
  ConfirmImportDto,
  ImportDto,
  ImportResultDto,
  ImportRowPageDto,
  ImportRowsQueryDto,
  UpdateImportDto,
} from './import.dto';
import { planImport } from './plan-import';
import type { ResolvedRow } from './resolve-rows';
import { describeSkipReason, shortenText } from './skip-reasons';
import { decodeImportFile } from './table/read-table';

const UNCONFIRMED_RETENTION_DAYS = 1;
const MAX_UNCONFIRMED_COUNT = 20;

@Injectable()
export class ImportService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly analyzer: FileAnalysisService,
    private readonly previews: ImportPreviewService,
    private readonly itemWriter: ItemWriteService,
  ) {}

  async createImport(
    profile: Profile,
    fileName: string,
    content: Buffer,
  ): Promise<ImportDto> {
    const fileText = decodeImportFile(content);
    const analysis = await this.analyzer.analyzeFile(profile, fileText, {});
    const job: ImportJob = {
      id: randomUUID(),
      ownerId: profile.id,
      fileName: shortenText(fileName.replace(/\p{C}/gu, '')),
      fileHash: createHash('sha256').update(fileText).digest('base64url'),
      fileText,
      mapping: analysis.mapping,
      answers: {},
      rowsJson: JSON.stringify(analysis.rows),
      result: null,
      createdAt: this.clock.now(),
    };
    await this.deleteSurplusImports(profile.id);
    await this.database.manager.insert(ImportJob, job);
    return this.previews.createPreview(profile, job, analysis);
  }

  async updateImport(
    profile: Profile,
    id: string,
    changes: UpdateImportDto,
  ): Promise<ImportDto> {
    const job = await this.loadJob(profile, id);
    if (job.result) {
      throw new NotFoundError('Unconfirmed import', id);
    }
    const analysis = await this.reanalyzeFile(profile, job, changes);
    await this.database.manager.update(ImportJob, id, {
      mapping: analysis.mapping,
      answers: { ...job.answers, ...changes.answers },
      rowsJson: JSON.stringify(analysis.rows),
    });
    return this.previews.createPreview(profile, job, analysis);
  }

  async listRows(
    profile: Profile,
    id: string,
    { status, cursor }: ImportRowsQueryDto,
  ): Promise<ImportRowPageDto> {
    const rows: ResolvedRow[] = JSON.parse(
      (await this.loadJob(profile, id)).rowsJson,
    );
    return this.previews.createPage(
      rows.filter(row => row.status === status),
      cursor,
    );
  }

  /** A repeated confirmation returns the first result and adds nothing. */
  async confirmImport(
    profile: Profile,
    id: string,
    { choices = [], ...changes }: ConfirmImportDto,
  ): Promise<ImportResultDto> {
    const job = await this.loadJob(profile, id);
    if (job.result) {
      return job.result;
    }
    const rows: ResolvedRow[] =
      changes.mapping || changes.answers
        ? (await this.reanalyzeFile(profile, job, changes)).rows
        : JSON.parse(job.rowsJson);
    const candidateIndexByRow = new Map(
      choices.map(choice => [choice.row, choice.candidateIndex]),
    );
    const { items, skippedRows } = planImport(
      rows,
      candidateIndexByRow,
      await this.itemWriter.getRemainingCapacity(profile),
    );
    await this.itemWriter.addItems(profile, items);
    const result = {
      rowsTotal: rows.length,
      rowsAdded: items.length,
      rowsSkipped: skippedRows.length,
      errors: skippedRows.map(skippedRow => ({
        ...skippedRow,
        reason: describeSkipReason(skippedRow),
      })),
    };
    await this.database.manager.update(ImportJob, id, {
      result,
      fileText: '',
      rowsJson: '[]',
    });
    return result;
  }

  @JobHandler({ name: 'delete_unconfirmed_imports', schedule: '30 3 * * *' })
  async deleteUnconfirmedImports(): Promise<void> {
    await this.database.manager.delete(ImportJob, {
      result: IsNull(),
      createdAt: LessThan(
        subDays(this.clock.now(), UNCONFIRMED_RETENTION_DAYS),
      ),
    });
  }

  private reanalyzeFile(
    profile: Profile,
    job: ImportJob,
    { mapping, answers }: UpdateImportDto,
  ): Promise<FileAnalysis> {
    return this.analyzer.analyzeFile(
      profile,
      job.fileText,
      { ...job.answers, ...answers },
      mapping ?? job.mapping,
    );
  }

  /** Bounds the storage that one user's uploads can take. */
  private async deleteSurplusImports(ownerId: string): Promise<void> {
    await this.database.query(
      `DELETE FROM import_jobs WHERE id IN (
         SELECT id FROM import_jobs WHERE owner_id = $1 AND result IS NULL
         ORDER BY created_at DESC OFFSET $2)`,
      [ownerId, MAX_UNCONFIRMED_COUNT - 1],
    );
  }

  private async loadJob(profile: Profile, id: string): Promise<ImportJob> {
    const job = await this.database.manager.findOneBy(ImportJob, {
      id,
      ownerId: profile.id,
    });
    if (!job) {
      throw new NotFoundError('Import', id);
    }
    return job;
  }
}
