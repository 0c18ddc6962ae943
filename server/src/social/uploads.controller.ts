import {
  Get,
  Param,
  Post,
  Query,
  StreamableFile,
  UploadedFile,
} from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiOkResponse,
  ApiProduces,
} from '@nestjs/swagger';
import { IdParamsDto } from '../common/id-params.dto';
import { ApiController } from '../http/api-controller';
import { FileUpload } from '../http/file-upload';
import { CurrentProfile } from '../http/request-context';
import { reencodeImage } from '../media/image-encoding';
import { Profile } from '../profiles/profile.entity';
import { UploadDto, UploadQueryDto } from './upload.dto';
import { UploadService } from './upload.service';

const MAX_SIDE_PIXELS = 1350;
const MAX_AVATAR_SIDE_PIXELS = 400;

@ApiController('media')
export class UploadsController {
  constructor(private readonly uploads: UploadService) {}

  @Post()
  @FileUpload({
    fieldName: 'file',
    maxMegabytes: 15,
    transformContent: image => reencodeImage(image, MAX_SIDE_PIXELS),
  })
  @ApiCreatedResponse({ type: UploadDto })
  async createUpload(
    @CurrentProfile() profile: Profile,
    @UploadedFile() file: Express.Multer.File,
    @Query() { purpose }: UploadQueryDto,
  ): Promise<UploadDto> {
    const jpeg =
      purpose === 'avatar'
        ? await reencodeImage(file.buffer, MAX_AVATAR_SIDE_PIXELS)
        : file.buffer;
    return this.uploads.createUpload(profile.id, jpeg);
  }

  @Get(':id')
  @ApiProduces('image/jpeg')
  @ApiOkResponse({ schema: { type: 'string', format: 'binary' } })
  async getImage(
    @CurrentProfile() profile: Profile,
    @Param() { id }: IdParamsDto,
  ): Promise<StreamableFile> {
    const jpeg = await this.uploads.readImage(profile.id, id);
    return new StreamableFile(jpeg, { type: 'image/jpeg' });
  }
}
