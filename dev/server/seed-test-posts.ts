import path from 'node:path';
import type { INestApplication } from '@nestjs/common';
import sharp from 'sharp';
import { CATALOG_IMAGE_DIRECTORY } from '../../server/src/catalog/catalog-image.entity';
import { SETTINGS, type Settings } from '../../server/src/config/settings';
import { Database } from '../../server/src/database/database';
import { Follow } from '../../server/src/follows/follow.entity';
import { FollowService } from '../../server/src/follows/follow.service';
import { Profile } from '../../server/src/profiles/profile.entity';
import { PostWriteService } from '../../server/src/social/post-write.service';
import { Post } from '../../server/src/social/post.entity';
import { UploadService } from '../../server/src/social/upload.service';
import { ValuationService } from '../../server/src/valuation/valuation.service';
import { getTestEmail } from './test-accounts';

const CAPTIONS = [
  'A sample post.',
  '',
  'A sample post: the most valuable item in this vault.',
];
const IMAGE_SIZE = { width: 960, height: 1200 };
const MAX_ARTWORK_SIDE = 960;

/** Centres the catalog image at `imageUrl` on a blurred copy of itself. */
async function renderPostImage(
  app: INestApplication,
  imageUrl: string,
): Promise<Buffer> {
  const imagePath = path.join(
    app.get<Settings>(SETTINGS).MEDIA_DIR,
    CATALOG_IMAGE_DIRECTORY,
    path.basename(imageUrl),
  );
  const artwork = await sharp(imagePath)
    .resize(MAX_ARTWORK_SIDE, MAX_ARTWORK_SIDE, { fit: 'inside' })
    .toBuffer();
  return sharp(imagePath)
    .resize(IMAGE_SIZE)
    .blur(30)
    .modulate({ brightness: 0.5 })
    .composite([{ input: artwork }])
    .jpeg()
    .toBuffer();
}

async function postMostValuableItems(
  app: INestApplication,
  author: Profile,
): Promise<void> {
  const valuedItems = (await app.get(ValuationService).listOwnedItems(author))
    .filter(({ entry }) => entry.imageUrl)
    .sort(
      (left, right) =>
        (left.value.valueCents ?? 0) - (right.value.valueCents ?? 0),
    )
    .slice(-CAPTIONS.length);
  for (const [index, { item, entry }] of valuedItems.entries()) {
    const image = await renderPostImage(app, entry.imageUrl!);
    const { url } = await app.get(UploadService).createUpload(author.id, image);
    await app.get(PostWriteService).createPost(author, {
      vaultItemId: item.id,
      imageUrl: url,
      caption: CAPTIONS[index],
    });
  }
}

/** Makes the `free` and `pro` test logins public, with posts, and following each other, once. */
export function seedTestPosts(app: INestApplication): Promise<void> {
  const database = app.get(Database);
  return database.runInTransaction(async () => {
    const { manager } = database;
    if ((await manager.exists(Post)) || (await manager.exists(Follow))) {
      return;
    }
    const authors = await manager.findBy(
      Profile,
      ['free', 'pro'].map(loginName => ({ email: getTestEmail(loginName) })),
    );
    for (const author of authors) {
      await manager.update(Profile, author.id, {
        isPrivate: false,
        showVaultValue: true,
        bio: 'A test account with sample data.',
      });
      await postMostValuableItems(app, author);
    }
    await app.get(FollowService).followProfile(authors[0], authors[1].handle);
    await app.get(FollowService).followProfile(authors[1], authors[0].handle);
  });
}
