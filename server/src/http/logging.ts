import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Params, PinoLogger } from 'nestjs-pino';
import type { Settings } from '../config/settings';

/** Logs an allowlist of fields: headers, query strings and SQL parameters can hold secrets. */
export function createLoggerOptions(settings: Settings): Params {
  return {
    // The module's middleware would create a logger for each request.
    forRoutes: [],
    pinoHttp: {
      level: settings.LOG_LEVEL,
      wrapSerializers: false,
      serializers: {
        req: ({ id, method, url }: FastifyRequest) => ({
          id,
          method,
          path: url.split('?')[0],
        }),
        res: ({ statusCode }: FastifyReply) => ({ statusCode }),
        err: ({ message, stack }: Error) => ({ message, stack }),
      },
    },
  };
}

export function logResponses(
  fastify: FastifyInstance,
  logger: PinoLogger,
): void {
  fastify.addHook('onResponse', (req, res, done) => {
    const responseTime = Math.round(res.elapsedTime);
    logger.info({ req, res, responseTime }, 'request completed');
    done();
  });
}
