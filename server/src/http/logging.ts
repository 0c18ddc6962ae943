import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Params } from 'nestjs-pino';
import type { Settings } from '../config/settings';

/** Logs an allowlist of fields: headers, query strings and SQL parameters can hold secrets. */
export function createLoggerOptions(settings: Settings): Params {
  return {
    pinoHttp: {
      level: settings.LOG_LEVEL,
      serializers: {
        req: ({ id, method, url }: IncomingMessage) => ({
          id,
          method,
          path: url?.split('?')[0],
        }),
        res: ({ statusCode }: ServerResponse) => ({ statusCode }),
        err: ({ message, stack }: Error) => ({ message, stack }),
      },
    },
  };
}
