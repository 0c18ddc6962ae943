import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

interface MockResponse {
  status: number;
  data?: unknown;
}

type RequestHandler = (
  request: InternalAxiosRequestConfig,
) => MockResponse | Promise<MockResponse>;

export const API_URL = 'http://127.0.0.1';
export const NO_RESPONSE: MockResponse = { status: 0 };

export function createErrorResponse(
  statusCode: number,
  code: string,
): MockResponse {
  return { status: statusCode, data: { statusCode, code, message: code } };
}

/** Answers the requests of every ApiClient created afterwards, and returns the list of requests. */
export function mockServer(handleRequest: RequestHandler) {
  const requests: InternalAxiosRequestConfig[] = [];
  axios.defaults.adapter = async config => {
    requests.push(config);
    const { status, data } = await handleRequest(config);
    const response = { status, data, config, statusText: '', headers: {} };
    if (status >= 200 && status < 300) {
      return response;
    }
    throw new AxiosError(
      'Request failed',
      undefined,
      config,
      undefined,
      status ? response : undefined,
    );
  };
  return requests;
}
