import { Injectable } from '@nestjs/common';
import type { CatalogEntry } from '../catalog/catalog-entry.dto';
import { CatalogService } from '../catalog/catalog.service';
import { formatEuros } from '../common/money';
import { type Page, toPage } from '../common/page';
import { Database } from '../database/database';
import type { Revisions } from '../revisions/revision.service';
import { formatVisibleCollectorQuery } from './collector-sql';
import type { Collector } from './collector.dto';
import type { PostDto } from './post.dto';
import { Post } from './post.entity';
import { getUploadUrl } from './upload.service';

const PAGE_SIZE = 20;
const ROW_LIMIT = PAGE_SIZE + 1;
const FIRST_PAGE_CURSOR = String(Number.MAX_SAFE_INTEGER);
const SCANNED_POST_COUNT = 3000;

const FOLLOWEE_QUERY = `SELECT followee_id FROM follows WHERE follower_id = $1 AND status = 'accepted'`;

// Scans only the latest posts of all users. That fills a page if the followees post often.
// IS TRUE makes the IN a hash lookup instead of a join, so the scan stops at a full page.
const FEED_BY_TIME_QUERY = `
  SELECT * FROM (
    SELECT * FROM posts WHERE sequence < $2 ORDER BY sequence DESC LIMIT ${SCANNED_POST_COUNT}
  ) AS latest_posts
  WHERE (author_id IN (${FOLLOWEE_QUERY})) IS TRUE`;

// Finds posts of any age. The newest n posts come from the n followees who posted last, so
// every other followee costs one index lookup.
const FEED_BY_AUTHOR_QUERY = `
  SELECT author_posts.* FROM (
    ${FOLLOWEE_QUERY}
    ORDER BY (SELECT max(sequence) FROM posts WHERE author_id = followee_id AND sequence < $2)
      DESC NULLS LAST
    LIMIT ${ROW_LIMIT}
  ) AS latest_authors,
  LATERAL (
    SELECT * FROM posts WHERE author_id = followee_id AND sequence < $2
    ORDER BY sequence DESC LIMIT ${ROW_LIMIT}
  ) AS author_posts`;

interface PostRow extends Post {
  author: Collector;
}

function toPostDto(post: PostRow, entry: CatalogEntry): PostDto {
  return {
    id: post.id,
    author: post.author,
    imageUrl: getUploadUrl(post.uploadId),
    caption: post.caption,
    entry,
    finish: post.finish,
    tier: post.tier,
    valueEur: formatEuros(post.valueCents),
    isEstimated: post.isEstimated,
    priceSource: post.priceSource,
    priceDate: post.priceDate,
    createdAt: post.createdAt.toISOString(),
  };
}

/** Reads the posts that the user `viewerId` may see, newest first. */
@Injectable()
export class PostReadService {
  constructor(
    private readonly database: Database,
    private readonly catalog: CatalogService,
  ) {}

  async listFeed(
    viewerId: string,
    revisions: Revisions,
    cursor: string = FIRST_PAGE_CURSOR,
  ): Promise<Page<PostDto>> {
    const page = await this.loadPage(
      FEED_BY_TIME_QUERY,
      [viewerId, cursor],
      revisions,
    );
    const isFullPage = page.nextCursor !== null;
    return isFullPage
      ? page
      : this.loadPage(FEED_BY_AUTHOR_QUERY, [viewerId, cursor], revisions);
  }

  listProfilePosts(
    viewerId: string,
    handle: string,
    cursor: string = FIRST_PAGE_CURSOR,
  ): Promise<Page<PostDto>> {
    return this.loadPage(
      `SELECT * FROM posts
       WHERE author_id = (SELECT id FROM profiles WHERE handle = $2) AND sequence < $3`,
      [viewerId, handle, cursor],
    );
  }

  async getOwnPost(authorId: string, postId: string): Promise<PostDto> {
    const { items } = await this.loadPage('SELECT * FROM posts WHERE id = $2', [
      authorId,
      postId,
    ]);
    return items[0];
  }

  /** `postQuery` selects rows of `posts`. Every read passes through the visibility rule here. */
  private async loadPage(
    postQuery: string,
    parameters: [viewerId: string, ...rest: unknown[]],
    knownRevisions?: Revisions,
  ): Promise<Page<PostDto>> {
    const rows = await this.database.query<PostRow>(
      `SELECT ${this.database.getSelectList(Post)}, to_json(author) AS author
       FROM (${postQuery} ORDER BY sequence DESC LIMIT ${ROW_LIMIT}) AS posts,
       LATERAL (${formatVisibleCollectorQuery('author_id')}) AS author
       ORDER BY sequence DESC`,
      parameters,
    );
    const { items, nextCursor } = toPage(rows, PAGE_SIZE, post =>
      String(post.sequence),
    );
    const entries = await this.catalog.getEntries(
      items.map(post => post.refId),
      knownRevisions,
    );
    return {
      items: items.map(post => toPostDto(post, entries.get(post.refId)!)),
      nextCursor,
    };
  }
}
