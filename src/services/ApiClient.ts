import { nanoid } from '@reduxjs/toolkit';
import axios, { type AxiosInstance, isAxiosError } from 'axios';
import { type ApiFailure, toApiFailure } from './ApiFailure';
import type { LocalFile } from './Files';
import type { Services } from './Services';
import { TokenManager } from './TokenManager';
import type { Tokens } from './TokenStore';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;
const WRITE_RETRY_DELAYS_MS = [300, 1000];

const SESSION_CHANGED: ApiFailure = {
  statusCode: 401,
  code: 'unauthorized',
  message: 'The session changed while the request was pending.',
};

interface Upload {
  fieldName: string;
  file: LocalFile;
}

export interface ApiRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: object;
  data?: unknown;
  /** The default is JSON. */
  responseType?: 'blob';
  /** Sends a multipart body in place of `data`. */
  upload?: Upload;
  /** Pass a stored key for a write that may be resent after a restart. Other writes get a new one. */
  idempotencyKey?: string;
}

export class ApiClient {
  readonly tokenManager: TokenManager;
  private readonly http: AxiosInstance;

  constructor(
    private readonly services: Pick<
      Services,
      'apiUrl' | 'files' | 'tokenStore'
    >,
    onSessionExpired: () => void,
  ) {
    this.http = axios.create({
      baseURL: services.apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
    });
    this.tokenManager = new TokenManager(
      this.http,
      services.tokenStore,
      onSessionExpired,
    );
  }

  /** Resolves to the response body, or rejects with an {@link ApiFailure}. */
  async sendRequest<Body>(request: ApiRequest): Promise<Body> {
    const isWrite = (request.method ?? 'GET') !== 'GET';
    const keyedRequest = isWrite
      ? { ...request, idempotencyKey: request.idempotencyKey ?? nanoid() }
      : request;
    const retryDelays = isWrite ? [...WRITE_RETRY_DELAYS_MS] : [];
    const profileId = this.tokenManager.getTokens()?.profileId;
    for (;;) {
      try {
        return await this.sendWithRefresh<Body>(keyedRequest, profileId);
      } catch (error) {
        const failure = toApiFailure(error);
        const isRefused = failure.statusCode >= 400 && failure.statusCode < 500;
        const delayMs = retryDelays.shift();
        if (isRefused || delayMs === undefined) {
          throw failure;
        }
        await new Promise<void>(resolve => setTimeout(resolve, delayMs));
      }
    }
  }

  private async sendWithRefresh<Body>(
    request: ApiRequest,
    profileId?: string,
  ): Promise<Body> {
    const tokens = this.getProfileTokens(profileId);
    try {
      return await this.sendOnce<Body>(request, tokens);
    } catch (error) {
      // Only the status is tested, because the error body of a blob request is not parsed.
      if (!tokens || !isAxiosError(error) || error.response?.status !== 401) {
        throw error;
      }
      await this.tokenManager.refreshTokens(tokens);
      return this.sendOnce<Body>(request, this.getProfileTokens(profileId));
    }
  }

  /** Prevents a retry of one user's request from being sent as the next user to sign in. */
  private getProfileTokens(profileId?: string): Tokens | null {
    const tokens = this.tokenManager.getTokens();
    if (tokens?.profileId !== profileId) {
      throw SESSION_CHANGED;
    }
    return tokens;
  }

  private async sendOnce<Body>(
    { upload, idempotencyKey, ...config }: ApiRequest,
    tokens: Tokens | null,
  ): Promise<Body> {
    const response = await this.http.request<Body>({
      ...config,
      ...(upload && {
        data: await this.createForm(upload),
        timeout: UPLOAD_TIMEOUT_MS,
      }),
      headers: {
        ...(tokens && { Authorization: `Bearer ${tokens.accessToken}` }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        // Android refuses a form body under axios's default content type.
        ...(upload && { 'Content-Type': 'multipart/form-data' }),
      },
    });
    return response.data;
  }

  private async createForm({ fieldName, file }: Upload): Promise<FormData> {
    const form = new FormData();
    await this.services.files.appendToForm(form, fieldName, file);
    return form;
  }
}
