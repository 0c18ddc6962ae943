import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type { Response } from 'express';
import { ZodValidationException } from 'nestjs-zod';
import type { ZodError } from 'zod';
import { ApiError } from '../common/api-error';
import { getErrorMessage } from '../common/error-message';
import type { ErrorDto } from './error.dto';

const MAX_REPORTED_ISSUE_COUNT = 10;

const CODE_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'request_too_large',
  429: 'rate_limited',
};

function getStatusCode(error: unknown): number {
  if (error instanceof HttpException) {
    return error.getStatus();
  }
  // Express middleware marks the errors that are safe to show with `expose`.
  const { expose, statusCode } = Object(error);
  return expose === true ? statusCode : 500;
}

function toErrorDto(error: unknown): ErrorDto {
  if (error instanceof ApiError) {
    const { statusCode, code, message, details } = error;
    return { statusCode, code, message, details };
  }
  if (error instanceof ZodValidationException) {
    const { issues } = error.getZodError() as ZodError;
    return {
      statusCode: 400,
      code: 'invalid_request',
      message: issues
        .slice(0, MAX_REPORTED_ISSUE_COUNT)
        .map(issue => `${issue.path.join('.') || 'body'}: ${issue.message}`)
        .join('; '),
      details: { field: issues[0].path.join('.') },
    };
  }
  const statusCode = getStatusCode(error);
  return statusCode < 500
    ? {
        statusCode,
        code: CODE_BY_STATUS[statusCode] ?? 'invalid_request',
        message: getErrorMessage(error),
      }
    : { statusCode, code: 'server_error', message: 'Internal server error.' };
}

/** Gives every failure the shape of {@link ErrorDto}. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const body = toErrorDto(error);
    if (body.statusCode >= 500) {
      this.logger.error({ err: error }, 'Request failed');
    }
    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response
      .status(body.statusCode)
      .set('Cache-Control', 'no-store')
      .type('json')
      .json(body);
  }
}
