import { promisify } from 'node:util';
import {
  applyDecorators,
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import multer, { MulterError } from 'multer';
import type { Observable } from 'rxjs';
import { ApiError } from '../common/api-error';
import { getErrorMessage } from '../common/error-message';
import { RateLimit } from './rate-limit';
import { getRequest } from './request-context';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_TEXT_FIELD_COUNT = 10;
const MAX_TEXT_FIELD_BYTES = 4096;

interface UploadOptions {
  fieldName: string;
  maxMegabytes: number;
  /** Replaces the content before the write transaction begins, so it holds no connection. */
  transformContent?(content: Buffer): Promise<Buffer>;
}

const UploadMetadata = Reflector.createDecorator<UploadOptions>();

/** Accepts one required multipart file, which the handler reads with `@UploadedFile()`. */
export function FileUpload(options: UploadOptions): MethodDecorator {
  return applyDecorators(
    UploadMetadata(options),
    RateLimit('RATE_LIMIT_UPLOADS_PER_MINUTE'),
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: [options.fieldName],
        properties: {
          [options.fieldName]: { type: 'string', format: 'binary' },
        },
      },
    }),
  );
}

function toUploadError(
  error: unknown,
  { fieldName, maxMegabytes }: UploadOptions,
): ApiError {
  return error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
    ? new ApiError(
        413,
        'file_too_large',
        `File "${fieldName}" is too large: the limit is ${maxMegabytes} MB.`,
        { maxMegabytes },
      )
    : new ApiError(
        400,
        'invalid_request',
        `Cannot read multipart file "${fieldName}": ${getErrorMessage(error)}.`,
      );
}

/** Runs before WriteTransactionInterceptor, so that a slow upload holds no connection. */
@Injectable()
export class FileUploadInterceptor implements NestInterceptor {
  constructor(private readonly reflector: Reflector) {}

  async intercept(
    context: ExecutionContext,
    next: CallHandler,
  ): Promise<Observable<unknown>> {
    const options = this.reflector.get(UploadMetadata, context.getHandler());
    if (options) {
      await this.receiveFile(context, options);
    }
    return next.handle();
  }

  private async receiveFile(
    context: ExecutionContext,
    options: UploadOptions,
  ): Promise<void> {
    const request = getRequest(context);
    const parseMultipart = multer({
      defParamCharset: 'utf8',
      limits: {
        fileSize: options.maxMegabytes * BYTES_PER_MEGABYTE,
        fields: MAX_TEXT_FIELD_COUNT,
        fieldSize: MAX_TEXT_FIELD_BYTES,
        // A name such as `a[4294967294]` would become an array of that length.
        fieldNestingDepth: 0,
      },
    }).single(options.fieldName);
    // Multer needs only Node's own request, although its types name that of Express.
    const rawRequest = request.raw as Parameters<typeof parseMultipart>[0];
    try {
      await promisify(parseMultipart)(
        rawRequest,
        context.switchToHttp().getResponse().raw,
      );
    } catch (error) {
      throw toUploadError(error, options);
    }
    request.file = rawRequest.file;
    if (!request.file?.size) {
      throw new ApiError(
        400,
        'file_empty',
        `Multipart file "${options.fieldName}" is missing or empty.`,
      );
    }
    if (options.transformContent) {
      request.file.buffer = await options.transformContent(request.file.buffer);
    }
  }
}
