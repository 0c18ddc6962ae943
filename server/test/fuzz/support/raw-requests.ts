import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import fc from 'fast-check';
import { corruptBytes, invalidText } from './invalid-values';
import type { Operation, RequestValues } from './operations';

export interface RawRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: Buffer | string;
}

const BOUNDARY = 'test-boundary';
const MULTIPART_TYPE = `multipart/form-data; boundary=${BOUNDARY}`;
const NESTING_DEPTH = 20_000;

const MALFORMED_ESCAPES = ['%', '%zz', '%E0%A4%A', '%ED%A0%80', '%ff', '%00'];

const UNEXPECTED_HEADERS: RawRequest['headers'][] = [
  { 'content-type': 'text/plain' },
  { 'content-type': ';' },
  { 'content-type': 'application/json; charset=unknown' },
  { 'content-type': 'application/json; charset=utf-16' },
  { 'content-type': 'application/x-www-form-urlencoded' },
  { 'content-type': 'multipart/form-data' },
  { 'content-type': MULTIPART_TYPE },
  { 'content-encoding': 'gzip' },
  { 'content-encoding': 'unknown' },
  { 'idempotency-key': 'ÿ\t%' },
  { 'idempotency-key': 'k'.repeat(5000) },
  { authorization: 'Bearer e30.e30.ÿ' },
  { range: 'bytes=99999999-' },
  { 'if-match': '"other"' },
];

const UNEXPECTED_BODIES = [
  '',
  'null',
  '[]',
  '{"__proto__":{"a":1}}',
  '{"quantity":1e999}',
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
];

function encodeComponent(value: unknown) {
  const text =
    typeof value === 'string' ? value : JSON.stringify(value ?? null);
  // The round trip replaces unpaired surrogates, on which encodeURIComponent throws.
  return encodeURIComponent(Buffer.from(text).toString());
}

function encodePart(disposition: string, content: Buffer | string) {
  return Buffer.concat([
    Buffer.from(
      `--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`,
    ),
    Buffer.from(content),
    Buffer.from('\r\n'),
  ]);
}

/** Encodes `values` as they are, whatever their types. An upload route gets `file` as its body. */
export function encodeRequest(
  operation: Operation,
  values: Partial<RequestValues>,
  file: Buffer,
): RawRequest {
  const pathname = operation.path.replace(/{(\w+)}/g, (_, name) =>
    encodeComponent(values.pathValues?.[name]),
  );
  const queryString = Object.entries(values.query ?? {})
    .map(entry => entry.map(encodeComponent).join('='))
    .join('&');
  const target = {
    method: operation.method,
    path: `${pathname}?${queryString}`,
  };
  if (operation.fileFieldName) {
    const filePart = encodePart(
      `name="${operation.fileFieldName}"; filename="upload"`,
      file,
    );
    const body = Buffer.concat([filePart, Buffer.from(`--${BOUNDARY}--\r\n`)]);
    return { ...target, headers: { 'content-type': MULTIPART_TYPE }, body };
  }
  return {
    ...target,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(values.body),
  };
}

function generateMalformedPath(path: string) {
  const escape = fc.constantFrom(...MALFORMED_ESCAPES);
  return fc.oneof(
    escape.map(text => path.replace('?', `${text}?`)),
    escape.map(text => path + text),
    // Repeats each query parameter.
    fc.constant(`${path}&${path.split('?')[1]}`),
  );
}

function generateMalformedMultipart(body: Buffer) {
  const extraDisposition = fc.oneof(
    invalidText.map(text => `name="${text}"`),
    invalidText.map(text => `name="file"; filename="${text}"`),
  );
  return fc.oneof(
    corruptBytes(body),
    extraDisposition.map(disposition =>
      Buffer.concat([encodePart(disposition, 'text'), body]),
    ),
  );
}

/** Breaks the URL encoding, a header or the body's syntax of `request`. */
export function generateMalformedRequest(
  request: RawRequest,
): fc.Arbitrary<RawRequest> {
  const validBody = Buffer.from(request.body ?? '{}');
  const malformedBody =
    request.headers['content-type'] === MULTIPART_TYPE
      ? generateMalformedMultipart(validBody)
      : fc.oneof(
          corruptBytes(validBody),
          fc.constantFrom(...UNEXPECTED_BODIES),
        );
  return fc.oneof(
    generateMalformedPath(request.path).map(path => ({ ...request, path })),
    fc.constantFrom(...UNEXPECTED_HEADERS).map(headers => ({
      ...request,
      headers: { ...request.headers, ...headers },
    })),
    malformedBody.map(body => ({ ...request, body })),
  );
}

/** Sends the exact path and bytes of `request`, which supertest and fetch would normalise. */
export async function sendRawRequest(
  serverUrl: string,
  { method, path, headers, body = '' }: RawRequest,
) {
  const request = createRequest(serverUrl, {
    method,
    path,
    headers: { ...headers, 'content-length': Buffer.byteLength(body) },
  }).end(body);
  const [response] = await once(request, 'response');
  return {
    status: response.statusCode as number,
    text: await readText(response),
  };
}
