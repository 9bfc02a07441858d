import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { FastifyInstance } from 'fastify';
import { gunzipSync } from 'node:zlib';

export const FAULTS = [
  'lostRequest',
  'lostReply',
  'lateRequest',
  'error500',
  'error500AfterWork',
  'gateway502',
  'timeout408',
  'tooMany429',
  'portalPage',
  'portalRefusal',
  'portalJson',
] as const;
export type Fault = (typeof FAULTS)[number];

export interface Exchange {
  method: string;
  path: string;
  token?: string;
  body?: ReturnType<typeof JSON.parse>;
  /** Headers and body, both ways, as sent. */
  bytes: number;
}

interface Answer {
  status: number;
  headers: Record<string, string>;
  data: string;
}

const page = (status: number): Answer => ({
  status,
  headers: { 'content-type': 'text/html' },
  data: '<!doctype html><title>Hotel Wi-Fi</title>',
});

const json = (status: number, body: object, headers = {}): Answer => ({
  status,
  headers: { 'content-type': 'application/json', ...headers },
  data: JSON.stringify(body),
});

const internal = json(500, { code: 'internal', message: 'Something went wrong on the server' });

const FALSE_ANSWERS: Partial<Record<Fault, Answer>> = {
  error500: internal,
  error500AfterWork: internal,
  gateway502: page(502),
  timeout408: json(408, { code: 'timeout', message: 'Too slow' }),
  tooMany429: json(429, { code: 'too_many_requests', message: 'Wait' }, { 'retry-after': '30' }),
  portalPage: page(200),
  portalRefusal: page(401),
  portalJson: json(200, { success: true }),
};

const headerBytes = (headers: object) =>
  Object.entries(headers).reduce((sum, [name, value]) => sum + `${name}: ${value}\r\n`.length, 2);

/** The air between one phone and the real server. */
export function simulatedNetwork(server: FastifyInstance) {
  const late: (() => Promise<unknown>)[] = [];

  const network = {
    /** Every request that the phone made, whatever became of it. */
    log: [] as Exchange[],
    /** Says what becomes of a request. */
    fault: (_call: Exchange): Fault | undefined => undefined,
    /** Holds the reply to a request back until the promise resolves. */
    hold: (_call: Exchange): Promise<unknown> | undefined => undefined,
    /** Lets the requests that the phone gave up on reach the server after all. */
    async deliverLate() {
      for (const send of late.splice(0)) await send();
    },
    carry,
  };

  async function reach(config: InternalAxiosRequestConfig, url: URL, call: Exchange) {
    const { 'Content-Type': type, ...rest } = config.headers.toJSON() as Record<string, string>;
    const headers = {
      ...rest,
      ...(typeof config.data === 'string' && { 'content-type': type }),
      host: url.host,
      'accept-encoding': 'gzip',
      'user-agent': 'okhttp/4.12.0',
    };
    const target = url.pathname + url.search;
    const method = call.method as 'GET';
    const reply = await server.inject({ method, url: target, headers, payload: config.data });
    call.bytes =
      `${method} ${target} HTTP/1.1\r\nHTTP/1.1 200 OK\r\n`.length +
      headerBytes(headers) +
      headerBytes(reply.headers) +
      (typeof config.data === 'string' ? Buffer.byteLength(config.data) : 0) +
      reply.rawPayload.length;
    const zipped = reply.headers['content-encoding'] === 'gzip';
    const data = (zipped ? gunzipSync(reply.rawPayload) : reply.rawPayload).toString();
    return { status: reply.statusCode, headers: reply.headers as Answer['headers'], data };
  }

  async function carry(config: InternalAxiosRequestConfig): ReturnType<AxiosAdapter> {
    const url = new URL(config.url!, config.baseURL);
    for (const [name, value] of Object.entries(config.params ?? {})) {
      if (value != null) url.searchParams.set(name, String(value));
    }
    const call: Exchange = {
      method: config.method!.toUpperCase(),
      path: url.pathname,
      token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
      bytes: 0,
    };
    network.log.push(call);
    const fault = network.fault(call);
    const arrives = !fault || fault === 'lostReply' || fault === 'error500AfterWork';
    if (fault === 'lateRequest') late.push(() => reach(config, url, call));
    const real = arrives ? await reach(config, url, call) : undefined;
    const answer = fault ? FALSE_ANSWERS[fault] : real;
    if (!answer) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return { ...answer, statusText: '', config };
  }

  return network;
}
