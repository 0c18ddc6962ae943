import querystring from 'node:querystring';
import {
  Body,
  Get,
  HttpCode,
  Param,
  Patch,
  Post,
  Query,
  UploadedFile,
} from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { IdParamsDto } from '../common/id-params.dto';
import { ApiController } from '../http/api-controller';
import { FileUpload } from '../http/file-upload';
import { CurrentProfile } from '../http/request-context';
import { Profile } from '../profiles/profile.entity';
import {
  ConfirmImportDto,
  ImportDto,
  ImportResultDto,
  ImportRowPageDto,
  ImportRowsQueryDto,
  UpdateImportDto,
} from './import.dto';
import { ImportService } from './import.service';
import { MAX_FILE_MEGABYTES } from './table/read-table';

@ApiController('imports')
export class ImportsController {
  constructor(private readonly imports: ImportService) {}

  @Post()
  @FileUpload({ fieldName: 'file', maxMegabytes: MAX_FILE_MEGABYTES })
  @ApiCreatedResponse({ type: ImportDto })
  createImport(
    @CurrentProfile() profile: Profile,
    @UploadedFile() file: Express.Multer.File,
  ): Promise<ImportDto> {
    // React Native's FormData percent-encodes the file name.
    const fileName = querystring.unescape(file.originalname);
    return this.imports.createImport(profile, fileName, file.buffer);
  }

  @Patch(':id')
  @ApiOkResponse({ type: ImportDto })
  updateImport(
    @CurrentProfile() profile: Profile,
    @Param() { id }: IdParamsDto,
    @Body() changes: UpdateImportDto,
  ): Promise<ImportDto> {
    return this.imports.updateImport(profile, id, changes);
  }

  @Get(':id/rows')
  @ApiOkResponse({ type: ImportRowPageDto })
  listRows(
    @CurrentProfile() profile: Profile,
    @Param() { id }: IdParamsDto,
    @Query() query: ImportRowsQueryDto,
  ): Promise<ImportRowPageDto> {
    return this.imports.listRows(profile, id, query);
  }

  @Post(':id/confirm')
  @HttpCode(200)
  @ApiOkResponse({ type: ImportResultDto })
  confirmImport(
    @CurrentProfile() profile: Profile,
    @Param() { id }: IdParamsDto,
    @Body() body: ConfirmImportDto,
  ): Promise<ImportResultDto> {
    return this.imports.confirmImport(profile, id, body);
  }
}
