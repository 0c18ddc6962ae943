import { Injectable } from '@nestjs/common';
import { IsNull } from 'typeorm';
import { NotFoundError } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { FollowService } from '../follows/follow.service';
import { IS_VISIBLE_TO_VIEWER } from '../follows/visibility';
import type { Profile } from '../profiles/profile.entity';
import type { CreateReportDto } from './collector.dto';
import { Report } from './report.entity';

@Injectable()
export class ReportService {
  constructor(
    private readonly database: Database,
    private readonly follows: FollowService,
    private readonly clock: Clock,
  ) {}

  /** Repeating a report stores no second row. */
  async createReport(
    reporter: Profile,
    handle: string,
    { reason, postId }: CreateReportDto,
  ): Promise<void> {
    const { manager } = this.database;
    const reported = await this.follows.lockRelationship(reporter, handle);
    const fields = {
      reporterId: reporter.id,
      reportedId: reported.id,
      reason,
      reportedText: postId
        ? await this.getVisibleCaption(reporter.id, reported.id, postId)
        : reported.bio,
    };
    const isRepeat = await manager.existsBy(Report, {
      ...fields,
      postId: postId ?? IsNull(),
    });
    if (!isRepeat) {
      await manager.insert(Report, {
        ...fields,
        postId,
        createdAt: this.clock.now(),
      });
    }
  }

  private async getVisibleCaption(
    viewerId: string,
    authorId: string,
    postId: string,
  ): Promise<string> {
    const [post] = await this.database.query<{ caption: string }>(
      `SELECT caption FROM posts JOIN profiles ON profiles.id = author_id
       WHERE author_id = $2 AND posts.id = $3 AND ${IS_VISIBLE_TO_VIEWER}`,
      [viewerId, authorId, postId],
    );
    if (!post) {
      throw new NotFoundError('Post', postId);
    }
    return post.caption;
  }
}
