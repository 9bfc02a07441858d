import { Refusal, type Account } from '@workforce/domain';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { http } from '../src/services/api';

type Json = ReturnType<typeof JSON.parse>;

export interface Call {
  method: string;
  path: string;
  /** The `:name` parts of the route. */
  params: Record<string, string>;
  query: Json;
  body: Json;
  token: string | undefined;
}

/** Returns or resolves the reply's body, or throws a `Refusal`. */
type Handler = (call: Call) => unknown;

export const page = <Item>(items: Item[], nextCursor: string | null = null) => ({
  items,
  nextCursor,
});

export const tokenOf = (account: Account) => `token-of-${account.user.id}`;

/** Answers the app's HTTP calls from a script. Out of the box: an organisation with no work in it. */
export function scriptedServer(account: Account) {
  const routes: { pattern: RegExp; handler: Handler }[] = [];
  const calls: Call[] = [];

  const server = {
    calls,
    offline: false,
    /** `on('GET /tickets/:id', body or handler)`. The latest script for a route wins. */
    on(route: string, reply: Handler | object) {
      const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
      routes.unshift({
        pattern,
        handler: typeof reply === 'function' ? (reply as Handler) : () => reply,
      });
    },
    refuse(route: string, refusal: Refusal) {
      server.on(route, () => Promise.reject(refusal));
    },
    /** The calls made to exactly this method and path. */
    callsTo: (route: string) => calls.filter(call => `${call.method} ${call.path}` === route),
  };

  async function answer(call: Call) {
    const line = `${call.method} ${call.path}`;
    const route = routes.find(({ pattern }) => pattern.test(line));
    try {
      if (!route) throw new Refusal(404, 'not_found', `Nothing is scripted for ${line}`);
      call.params = { ...route.pattern.exec(line)?.groups };
      return { status: 200, body: await route.handler(call) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return {
        status: error.status,
        body: { ...error.details, code: error.code, message: error.message },
      };
    }
  }

  http.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    if (server.offline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const call: Call = {
      method: config.method!.toUpperCase(),
      path: config.url!,
      params: {},
      query: JSON.parse(JSON.stringify(config.params ?? {})),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
    };
    calls.push(call);
    const { status, body } = await answer(call);
    const headers = { 'content-type': 'application/json' };
    return { status, statusText: '', headers, config, data: JSON.stringify(body ?? {}) };
  };

  server.on('POST /auth/login', { ...account, token: tokenOf(account) });
  server.on('POST /auth/logout', {});
  server.on('GET /me', account);
  server.on('GET /home', { openTickets: 0, visitsToday: 0, pendingTasks: 0, unreadAlerts: 0 });
  server.on('GET /users', page([account.user]));
  server.on('GET /notifications', () => ({
    ...page([]),
    unreadCount: 0,
    nextAfter: new Date().toISOString(),
  }));
  for (const list of [
    'duty/sessions',
    'tickets',
    'visits',
    'tasks',
    'collections',
    'teams',
    'customers',
  ]) {
    server.on(`GET /${list}`, page([]));
  }
  return server;
}

export type ScriptedServer = ReturnType<typeof scriptedServer>;
