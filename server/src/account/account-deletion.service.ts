import { Injectable } from '@nestjs/common';
import { SignInCode } from '../auth/sign-in-code.entity';
import { Database } from '../database/database';
import { JobHandler } from '../jobs/job-handler.decorator';
import { JobQueue } from '../jobs/job-queue';
import { UserFileStore } from '../media/user-file-store';
import { Profile } from '../profiles/profile.entity';

const DELETE_FILES_JOB = 'delete_account_files';
const DELETE_FILES_DELAY_SECONDS = 60;

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobQueue,
    private readonly files: UserFileStore,
  ) {}

  /** Files go only after the commit, so a deletion that fails leaves the account whole. */
  async deleteAccount({ id: profileId, email }: Profile): Promise<void> {
    await this.database.runInTransaction(async () => {
      // This waits for the profile's lock, and cascades to every other row of the user.
      await this.database.manager.delete(Profile, profileId);
      await this.database.manager.delete(SignInCode, { email });
      await this.jobs.deleteProfileJobs(profileId);
      // Runs only if this process stops before it has deleted the files.
      await this.jobs.enqueue(
        DELETE_FILES_JOB,
        { profileId },
        { delaySeconds: DELETE_FILES_DELAY_SECONDS },
      );
    });
    await this.deleteFiles({ profileId });
    await this.jobs.deleteProfileJobs(profileId);
  }

  @JobHandler({ name: DELETE_FILES_JOB })
  deleteFiles({ profileId }: { profileId: string }): Promise<void> {
    return this.files.deleteAllFiles(profileId);
  }
}
