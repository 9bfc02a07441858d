import type { FastifyInstance } from 'fastify';

export type Call = <Answer>(
  method: 'GET' | 'POST' | 'PATCH',
  url: string,
  payload?: object,
) => Promise<Answer>;

/** Sample data goes in through the API, so that every rule applies to it. */
export function callerWith(app: FastifyInstance, token: string): Call {
  return async (method, url, payload) => {
    const headers = { authorization: `Bearer ${token}` };
    const reply = await app.inject({ method, url, payload, headers });
    if (reply.statusCode !== 200) {
      throw new Error(`Sample data: ${method} ${url} answered ${reply.body}`);
    }
    return reply.json();
  };
}
