import multipart from '@fastify/multipart';
import { errorBodySchema } from '@workforce/domain';
import type { FastifyInstance, FastifySchema } from 'fastify';
import type { Admission } from './admission';
import { acceptJson } from './json';
import { type Method, type Pass, type Platform, RawJson, type Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    arrivedAt: number;
    pass: Pass | null;
  }
  interface FastifyContextConfig {
    route?: Route;
  }
}

export interface Mounting {
  admission: Admission;
  platform: Platform;
  clock: () => number;
}

function schemaOf({ summary, access, params, query, body, returns, upload }: Route): FastifySchema {
  return {
    summary,
    description: `Access: ${access}.`,
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && {
      consumes: [upload === 'bytes' ? 'application/octet-stream' : 'multipart/form-data'],
    }),
    response: { ...(returns && { 200: returns }), default: errorBodySchema },
  };
}

function mountOne(app: FastifyInstance, route: Route, mounting: Mounting): void {
  const { admission, platform, clock } = mounting;
  const { access } = route;
  const [method, url] = route.call.split(' ') as [Method, string];
  app.route({
    method,
    url,
    schema: schemaOf(route),
    config: { route },
    async onRequest(request, reply) {
      request.arrivedAt = clock();
      reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
      if (access === 'operator') {
        admission.admitOperator(request);
      } else if (access !== 'public') {
        await admission.admitStaff(request, access, route.hot ?? false);
      }
    },
    async handler(request, reply) {
      const { params, query, body, arrivedAt: now } = request;
      const input = { params, query, body, now, request, reply };
      const answer = await route.run(input, request.pass!, platform);
      if (answer instanceof RawJson) {
        reply.type('application/json; charset=utf-8');
        return answer.text;
      }
      return answer;
    },
  });
}

export function mountRoutes(app: FastifyInstance, routes: Route[], mounting: Mounting): void {
  const mount = (scope: FastifyInstance, upload: Route['upload']): void =>
    routes
      .filter(route => route.upload === upload)
      .forEach(route => mountOne(scope, route, mounting));

  app.register(async scope => {
    acceptJson(scope);
    mount(scope, undefined);
  });
  app.register(async scope => {
    await scope.register(multipart);
    mount(scope, 'multipart');
  });
  app.register(async scope => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _stream, done) => done(null));
    mount(scope, 'bytes');
  });
}
