import { isAxiosError } from 'axios';
import type { Schemas } from '../types/api';

/** The server's error body. `statusCode` is 0 if no response arrived. */
export type ApiFailure = Schemas['ErrorDto'];

export function isApiFailure(value: unknown): value is ApiFailure {
  return (
    typeof value === 'object' &&
    value !== null &&
    'statusCode' in value &&
    'code' in value
  );
}

export function toApiFailure(error: unknown): ApiFailure {
  if (isApiFailure(error)) {
    return error;
  }
  if (!isAxiosError(error)) {
    return { statusCode: 0, code: 'unexpected', message: String(error) };
  }
  // A response in another shape comes from a proxy or a captive portal, not from our server.
  return isApiFailure(error.response?.data)
    ? error.response.data
    : { statusCode: 0, code: 'network', message: error.message };
}

/** True if the same request may succeed later; false if the server refused it. */
export function isTransientFailure({ statusCode }: ApiFailure): boolean {
  return statusCode === 0 || statusCode === 429 || statusCode >= 500;
}
