import { parse as parseForm } from 'node:querystring';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyReply } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../config/settings';
import { sendError } from './error.filter';
import type { ApiRequest } from './request-context';

const MAX_BODY_BYTES = 100 * 1024;
const MAX_PATH_PARAMETER_LENGTH = 1000;
const REQUEST_TIMEOUT_MS = 300_000;

function addBodyParsers(fastify: FastifyInstance): void {
  const parseJson = fastify.getDefaultJsonParser('remove', 'remove');
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request: ApiRequest, text, done) => {
      request.rawBody = text;
      // Many clients send this content type with every write, even one that has no body.
      parseJson(request, text || '{}', done);
    },
  );
  fastify.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (request: ApiRequest, text, done) => {
      request.rawBody = text;
      done(null, parseForm(text));
    },
  );
  // Leaves any other body unread. FileUploadInterceptor reads an upload after authentication.
  fastify.addContentTypeParser('*', (_request, _stream, done) => done(null));
}

function addResponseHeaders(fastify: FastifyInstance): void {
  const setSecurityHeaders = helmet();
  fastify.addHook('onRequest', (request, reply, done) => {
    // Keeps private responses out of HTTP caches. A route with cacheable content overrides it.
    reply.header('Cache-Control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
}

/** `Server.close` spares busy keep-alive connections, which would then delay the exit. */
function closeConnectionsOnShutdown(fastify: FastifyInstance): void {
  fastify.addHook('onResponse', (_request, _reply, done) => {
    if (!fastify.server.listening) {
      fastify.server.closeIdleConnections();
    }
    done();
  });
}

export function createHttpAdapter(settings: Settings): FastifyAdapter {
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    skipMiddie: true,
    trustProxy: (_address, hop) => hop < settings.TRUSTED_PROXY_COUNT,
    frameworkErrors: (
      error: Error,
      _request: ApiRequest,
      reply: FastifyReply,
    ) => sendError(error, reply),
    routerOptions: {
      ignoreTrailingSlash: true,
      maxParamLength: MAX_PATH_PARAMETER_LENGTH,
    },
  });
  const fastify = adapter.getInstance<FastifyInstance>();
  // Node's own answer to a malformed request, unlike Fastify's, says that the connection closes.
  fastify.server.removeAllListeners('clientError');
  addBodyParsers(fastify);
  addResponseHeaders(fastify);
  closeConnectionsOnShutdown(fastify);
  return adapter;
}
