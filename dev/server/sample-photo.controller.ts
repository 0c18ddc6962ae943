import {
  Get,
  Header,
  Param,
  ParseIntPipe,
  Query,
  StreamableFile,
} from '@nestjs/common';
import { Public } from '../../server/src/auth/auth.guard';
import { ApiController } from '../../server/src/http/api-controller';
import { renderSamplePhoto } from '../sample-market/photo/sample-photo';

/** Serves the pictures that the browser's camera shows in place of a webcam. */
@ApiController('dev/sample-photos')
export class SamplePhotoController {
  @Get(':refId')
  @Public()
  @Header('Cache-Control', 'max-age=3600')
  async getPhoto(
    @Param('refId') refId: string,
    @Query('grade', new ParseIntPipe({ optional: true })) grade?: number,
  ): Promise<StreamableFile> {
    return new StreamableFile(await renderSamplePhoto(refId, grade), {
      type: 'image/jpeg',
    });
  }
}
