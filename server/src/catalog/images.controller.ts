import path from 'node:path';
import { Get, Inject, Next, Param, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import type { NextFunction, Response } from 'express';
import { Public } from '../auth/auth.guard';
import { NotFoundError } from '../common/api-error';
import { SETTINGS, type Settings } from '../config/settings';
import { ApiController } from '../http/api-controller';
import { CATALOG_IMAGE_DIRECTORY } from './catalog-image.entity';

// A file name is a content hash, so its response never changes.
const IMAGE_HEADERS = {
  'Cache-Control': 'public, max-age=31536000, immutable',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

@ApiExcludeController()
@ApiController('images')
export class ImagesController {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  @Get(':fileName')
  @Public()
  @SkipThrottle()
  sendImage(
    @Param('fileName') fileName: string,
    @Res() response: Response,
    @Next() next: NextFunction,
  ): void {
    const root = path.join(this.settings.MEDIA_DIR, CATALOG_IMAGE_DIRECTORY);
    response.sendFile(fileName, { root, headers: IMAGE_HEADERS }, error => {
      if (error && !response.headersSent) {
        next(new NotFoundError('Image', fileName));
      }
    });
  }
}
