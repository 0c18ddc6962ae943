import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { NotFoundError } from '../common/api-error';
import { toCalendarDate } from '../common/calendar';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import type { Profile } from '../profiles/profile.entity';
import { ValuationService } from '../valuation/valuation.service';
import { PostReadService } from './post-read.service';
import type { CreatePostDto, PostDto } from './post.dto';
import { Post } from './post.entity';
import { getUploadUrl, UploadService } from './upload.service';

@Injectable()
export class PostWriteService {
  constructor(
    private readonly database: Database,
    private readonly valuation: ValuationService,
    private readonly uploads: UploadService,
    private readonly reads: PostReadService,
    private readonly clock: Clock,
  ) {}

  async createPost(
    author: Profile,
    { vaultItemId, imageUrl, caption }: CreatePostDto,
  ): Promise<PostDto> {
    const { item, value } = await this.valuation.getValuedItem(
      author,
      vaultItemId,
    );
    const id = randomUUID();
    await this.database.manager.insert(Post, {
      id,
      authorId: author.id,
      vaultItemId,
      uploadId: await this.uploads.getOwnUploadId(
        author.id,
        imageUrl,
        'imageUrl',
      ),
      caption,
      refId: item.refId,
      finish: item.finish,
      tier: item.tier,
      valueCents: value.price?.cents ?? null,
      isEstimated: Boolean(value.price?.estimateReason),
      priceSource: value.price?.source ?? null,
      priceDate: value.price && toCalendarDate(value.price.day),
      createdAt: this.clock.now(),
    });
    return this.reads.getOwnPost(author.id, id);
  }

  async deletePost(authorId: string, postId: string): Promise<void> {
    const [post] = await this.database.query<{ uploadId: string }>(
      'DELETE FROM posts WHERE id = $1 AND author_id = $2 RETURNING upload_id AS "uploadId"',
      [postId, authorId],
    );
    if (!post) {
      throw new NotFoundError('Post', postId);
    }
    await this.uploads.deleteUploadIfUnused(getUploadUrl(post.uploadId));
  }
}
