import { Refusal, errorBodySchema, refuse } from '@workforce/domain';
import axios, { type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { serverUrl } from '../../config';
import { type AccountScope, currentScope } from '../state';
import { NO_NETWORK, noNetwork } from './failure';
import { linkLost, linkRecovered } from './link';

const TIMEOUT_MS = 20_000;

export const http = axios.create({ timeout: TIMEOUT_MS, validateStatus: () => true });

export interface Call<Reply = unknown> {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: object;
  data?: unknown;
  headers?: Record<string, string>;
  timeout?: number;
  responseType?: 'text' | 'blob';
  /** A success that does not fit it is not from our server. */
  reply?: z.ZodType<Reply>;
}

function isOurSuccess(response: AxiosResponse, call: Call): boolean {
  if (call.responseType) {
    return !String(response.headers['content-type']).includes('html');
  }
  return response.status === 204 || (typeof response.data === 'object' && response.data !== null);
}

async function errorBodyOf(response: AxiosResponse): Promise<unknown> {
  const { data } = response;
  const isJson = String(response.headers['content-type']).includes('json');
  const isParsed = errorBodySchema.safeParse(data).success;
  // A call for text or a file gets its refusal in that form too.
  return isJson && !isParsed ? new Response(data).json().catch(() => null) : data;
}

/** A captive portal or a proxy can answer with any status, so only the body tells who spoke. */
async function readReply<Reply>(response: AxiosResponse, call: Call<Reply>): Promise<Reply> {
  const { status } = response;
  const foreign = (): Refusal => noNetwork({ foreignStatus: status });
  if (status >= 200 && status < 300) {
    const parsed = call.reply?.safeParse(response.data);
    if (!isOurSuccess(response, call) || parsed?.error) {
      throw foreign();
    }
    return parsed ? parsed.data : response.data;
  }
  const body = errorBodySchema.safeParse(await errorBodyOf(response)).data;
  if (!body) {
    throw foreign();
  }
  const { code, message, ...details } = body;
  const retryAfterS = Number(response.headers['retry-after']);
  throw new Refusal(status, code, message, retryAfterS > 0 ? { retryAfterS, ...details } : details);
}

/** One exchange with the server, outside any account. Throws a `Refusal`. */
export async function exchange<Reply>(
  call: Call<Reply>,
  token?: string,
  signal?: AbortSignal,
): Promise<Reply> {
  const { url, method, params, data, timeout, responseType } = call;
  const headers = token ? { ...call.headers, Authorization: `Bearer ${token}` } : call.headers;
  const response = await http
    .request({
      baseURL: serverUrl(),
      allowAbsoluteUrls: false,
      ...{ url, method, params, timeout, responseType, headers, signal },
      // Without a body a phone still names a content type, which the server would refuse.
      data: data ?? (method === 'POST' ? {} : undefined),
    })
    .catch(() => {
      throw noNetwork();
    });
  return readReply(response, call);
}

function noteLink(scope: AccountScope, answered: boolean): void {
  if (scope.getState().link.down === answered) {
    scope.put(answered ? linkRecovered() : linkLost());
  }
}

/** A call as the signed-in account. A reply that lands after its sign-out is discarded. */
export async function request<Reply>(
  call: Call<Reply>,
  scope: AccountScope | null = currentScope(),
): Promise<Reply> {
  if (!scope) {
    throw refuse.signedOut();
  }
  try {
    const reply = await exchange(call, scope.token, scope.signal);
    noteLink(scope, true);
    if (!scope.signal.aborted) {
      return reply;
    }
  } catch (error) {
    if (error instanceof Refusal && error.status === 401) {
      scope.expire();
    }
    if (!scope.signal.aborted) {
      noteLink(scope, error instanceof Refusal && error.code !== NO_NETWORK);
      throw error;
    }
  }
  throw refuse.signedOut();
}
