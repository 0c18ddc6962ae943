import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Get, Header, Inject, Param, StreamableFile } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { Public } from '../auth/auth.guard';
import { NotFoundError } from '../common/api-error';
import { SETTINGS, type Settings } from '../config/settings';
import { ApiController } from '../http/api-controller';
import { RateLimit } from '../http/rate-limit';
import { CATALOG_IMAGE_DIRECTORY } from './catalog-image.entity';

const IMAGE_FILE_NAME = /^[\w-]{1,100}\.(webp|jpeg|png)$/;

async function readOptionalFile(filePath: string): Promise<Buffer | undefined> {
  try {
    return await readFile(filePath);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      return undefined;
    }
    throw error;
  }
}

@ApiExcludeController()
@ApiController('images')
export class ImagesController {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  /** A file name is a content hash, so its response never changes. */
  @Get(':fileName')
  @Public()
  @RateLimit('unlimited')
  @Header('Cache-Control', 'public, max-age=31536000, immutable')
  @Header('Cross-Origin-Resource-Policy', 'cross-origin')
  async getImage(@Param('fileName') fileName: string): Promise<StreamableFile> {
    const format = IMAGE_FILE_NAME.exec(fileName)?.[1];
    const image =
      format &&
      (await readOptionalFile(
        path.join(this.settings.MEDIA_DIR, CATALOG_IMAGE_DIRECTORY, fileName),
      ));
    if (!image) {
      throw new NotFoundError('Image', fileName);
    }
    return new StreamableFile(image, { type: `image/${format}` });
  }
}
