import type { FastifyInstance } from 'fastify';

export type Json = ReturnType<typeof JSON.parse>;

export interface Reply {
  status: number;
  body: Json;
  bytes: Buffer;
  headers: Record<string, string>;
}

/** A server in this process, or the address of one. */
export type Target = FastifyInstance | string;

/** Calls the API with one token. A Buffer is sent as bytes, FormData as multipart, the rest as JSON. */
export function clientOf(target: Target, token?: string) {
  async function send(method: string, path: string, body?: unknown, extraHeaders = {}) {
    const isJson = body !== undefined && !(body instanceof Buffer || body instanceof FormData);
    const payload = (isJson ? JSON.stringify(body) : body) as string;
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body instanceof Buffer && { 'content-type': 'application/octet-stream' }),
      ...(isJson && { 'content-type': 'application/json' }),
      ...extraHeaders,
    };
    let reply: Omit<Reply, 'body'>;
    if (typeof target === 'string') {
      const response = await fetch(target + path, { method, headers, body: payload });
      const bytes = Buffer.from(await response.arrayBuffer());
      reply = { status: response.status, bytes, headers: Object.fromEntries(response.headers) };
    } else {
      const response = await target.inject({
        method: method as 'GET',
        url: path,
        headers,
        payload,
      });
      const replyHeaders = response.headers as Record<string, string>;
      reply = { status: response.statusCode, bytes: response.rawPayload, headers: replyHeaders };
    }
    const text = reply.bytes.toString();
    const answer = reply.headers['content-type']?.includes('/json') ? JSON.parse(text) : text;
    return { ...reply, body: answer } as Reply;
  }

  /** The body of a call that must succeed. */
  async function succeed(method: string, path: string, body?: unknown): Promise<Json> {
    const reply = await send(method, path, body);
    if (reply.status !== 200) {
      throw new Error(`${method} ${path} answered ${reply.status} ${JSON.stringify(reply.body)}`);
    }
    return reply.body;
  }

  return {
    send,
    get: (path: string) => send('GET', path),
    post: (path: string, body?: unknown) => send('POST', path, body),
    patch: (path: string, body?: unknown) => send('PATCH', path, body),
    ok: {
      get: (path: string) => succeed('GET', path),
      post: (path: string, body?: unknown) => succeed('POST', path, body),
      patch: (path: string, body?: unknown) => succeed('PATCH', path, body),
    },
  };
}

export type Client = ReturnType<typeof clientOf>;
