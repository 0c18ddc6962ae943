import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ZodValidationException } from 'nestjs-zod';
import type { ZodError } from 'zod';
import { ApiError } from '../common/api-error';
import { getErrorMessage } from '../common/error-message';
import type { ErrorDto } from './error.dto';

const MAX_REPORTED_ISSUE_COUNT = 10;

const logger = new Logger('ErrorFilter');

const CODE_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'request_too_large',
};

function getStatusCode(error: unknown): number {
  if (error instanceof HttpException) {
    return error.getStatus();
  }
  // Fastify sets `statusCode` on its errors, and on that of a request that the client aborted.
  return Object(error).statusCode ?? 500;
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
export function sendError(error: unknown, reply: FastifyReply): void {
  const body = toErrorDto(error);
  if (body.statusCode >= 500) {
    logger.error({ err: error, req: reply.request }, 'Request failed');
  }
  if (reply.raw.headersSent) {
    reply.raw.destroy();
    return;
  }
  if (body.statusCode === HttpStatus.PAYLOAD_TOO_LARGE) {
    // Fastify would close the connection, and a client that is still sending would miss the error.
    reply.removeHeader('Connection');
  }
  reply
    .status(body.statusCode)
    .header('Cache-Control', 'no-store')
    .type('application/json')
    .send(body);
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendError(error, host.switchToHttp().getResponse());
  }
}
