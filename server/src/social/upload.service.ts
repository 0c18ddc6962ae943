import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns/subHours';
import { z } from 'zod';
import { ApiError, NotFoundError } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { IS_VISIBLE_TO_VIEWER } from '../follows/visibility';
import { JobHandler } from '../jobs/job-handler.decorator';
import { JobQueue } from '../jobs/job-queue';
import { UserFileStore } from '../media/user-file-store';
import { ProfileService } from '../profiles/profile.service';
import type { UploadDto } from './upload.dto';
import { Upload } from './upload.entity';

export const MAX_UPLOAD_COUNT = 2000;
const UNUSED_RETENTION_HOURS = 24;
const DELETE_FILE_JOB = 'delete_upload_file';
const URL_PREFIX = '/media/';

// A SQL condition on a row of `uploads` joined to its owner's row of `profiles`.
const IS_UNUSED = `(
  NOT EXISTS (SELECT FROM posts WHERE upload_id = uploads.id)
  AND profiles.avatar_url IS DISTINCT FROM '${URL_PREFIX}' || uploads.id)`;

export function getUploadUrl(uploadId: string): string {
  return URL_PREFIX + uploadId;
}

function parseUploadId(url: string): string | null {
  const id = url.slice(URL_PREFIX.length);
  const isCanonicalId = z.uuid().lowercase().safeParse(id).success;
  return url.startsWith(URL_PREFIX) && isCanonicalId ? id : null;
}

function getFilePath(uploadId: string): string {
  return `uploads/${uploadId}.jpg`;
}

@Injectable()
export class UploadService {
  constructor(
    private readonly database: Database,
    private readonly profiles: ProfileService,
    private readonly jobs: JobQueue,
    private readonly files: UserFileStore,
    private readonly clock: Clock,
  ) {}

  async createUpload(ownerId: string, jpeg: Buffer): Promise<UploadDto> {
    const { manager } = this.database;
    if ((await manager.countBy(Upload, { ownerId })) >= MAX_UPLOAD_COUNT) {
      throw new ApiError(
        409,
        'upload_limit',
        `The account has reached the limit of ${MAX_UPLOAD_COUNT} images.`,
        { limit: MAX_UPLOAD_COUNT },
      );
    }
    const id = randomUUID();
    await manager.insert(Upload, { id, ownerId, createdAt: this.clock.now() });
    await this.files.writeFile(ownerId, getFilePath(id), jpeg);
    return { url: getUploadUrl(id) };
  }

  /** Only its owner can read an upload that no post or avatar uses. */
  async readImage(viewerId: string, uploadId: string): Promise<Buffer> {
    const [upload] = await this.database.query<Upload>(
      `SELECT ${this.database.getSelectList(Upload)}
       FROM uploads JOIN profiles ON profiles.id = owner_id
       WHERE uploads.id = $2 AND ${IS_VISIBLE_TO_VIEWER} AND (owner_id = $1 OR NOT ${IS_UNUSED})`,
      [viewerId, uploadId],
    );
    if (!upload) {
      throw new NotFoundError('Image', uploadId);
    }
    return this.files.readFile(upload.ownerId, getFilePath(upload.id));
  }

  /** Returns the id in `url`. Refuses the request's `field` unless `ownerId` uploaded it. */
  async getOwnUploadId(
    ownerId: string,
    url: string,
    field: string,
  ): Promise<string> {
    const [upload] = await this.database.query<{ id: string }>(
      'SELECT id FROM uploads WHERE id = $1 AND owner_id = $2',
      [parseUploadId(url), ownerId],
    );
    if (!upload) {
      throw new ApiError(
        400,
        'unknown_upload',
        `${field} "${url}" is not an upload of the caller.`,
        { field },
      );
    }
    return upload.id;
  }

  /** The caller holds the owner's profile lock, so no post or avatar can start to use `url`. */
  async deleteUploadIfUnused(url: string): Promise<void> {
    const [upload] = await this.database.query<Upload>(
      `DELETE FROM uploads USING profiles
       WHERE uploads.id = $1 AND profiles.id = owner_id AND ${IS_UNUSED}
       RETURNING ${this.database.getSelectList(Upload)}`,
      [parseUploadId(url)],
    );
    if (upload) {
      await this.jobs.enqueue(DELETE_FILE_JOB, {
        profileId: upload.ownerId,
        uploadId: upload.id,
      });
    }
  }

  /** A job, so that the file stays if the row's deletion is rolled back. */
  @JobHandler({ name: DELETE_FILE_JOB })
  deleteFile(job: { profileId: string; uploadId: string }): Promise<void> {
    return this.files.deleteFile(job.profileId, getFilePath(job.uploadId));
  }

  @JobHandler({ name: 'delete_abandoned_uploads', schedule: '30 3 * * *' })
  async deleteAbandonedUploads(): Promise<void> {
    const uploads = await this.database.query<Upload>(
      `SELECT ${this.database.getSelectList(Upload)}
       FROM uploads JOIN profiles ON profiles.id = owner_id
       WHERE uploads.created_at < $1 AND ${IS_UNUSED}`,
      [subHours(this.clock.now(), UNUSED_RETENTION_HOURS)],
    );
    for (const { id, ownerId } of uploads) {
      await this.database.runInTransaction(async () => {
        await this.profiles.lockProfile(ownerId);
        await this.deleteUploadIfUnused(getUploadUrl(id));
      });
    }
  }
}
