import { Injectable } from '@nestjs/common';
import { SignInCode } from '../auth/sign-in-code.entity';
import { Database } from '../database/database';
import { JobQueue } from '../jobs/job-queue';
import { UserFileStore } from '../media/user-file-store';
import { Profile } from '../profiles/profile.entity';

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobQueue,
    private readonly files: UserFileStore,
  ) {}

  /** The caller holds the profile's lock. Foreign keys cascade to every other row of the user. */
  async deleteAccount({ id, email }: Profile): Promise<void> {
    await this.database.manager.delete(Profile, { id });
    await this.database.manager.delete(SignInCode, { email });
    await this.jobs.deleteProfileJobs(id);
    // Before the commit: after a failure the account still exists, so the user can retry.
    await this.files.deleteAllFiles(id);
  }
}
