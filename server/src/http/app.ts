import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import { refuse } from '@workforce/domain';
import fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { MAX_JSON_BYTES } from '../limits';
import { serveBrowserApp } from './browserApp';
import { drainOnClose } from './draining';
import { answerBrokenHttp, answerError } from './errors';
import { type Mounting, mountRoutes } from './mount';
import type { Route } from './route';

export interface AppOptions extends Mounting {
  routes: Route[];
  log: FastifyBaseLogger;
  version: string;
  appDir?: string;
}

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { log, admission } = options;
  const app = fastify({
    loggerInstance: log,
    childLoggerFactory: () => log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 10 * 60_000,
    exposeHeadRoutes: false,
    // Its own 503 is not in our error format; requests that reach a closing server are served.
    return503OnClosing: false,
    frameworkErrors: answerError,
    clientErrorHandler: answerBrokenHttp,
  });
  drainOnClose(app);
  app.decorateRequest('arrivedAt', 0).decorateRequest('pass', null);
  app.setValidatorCompiler<z.ZodType>(({ schema }) => data => {
    const result = schema.safeParse(data);
    return result.success ? { value: result.data } : { error: result.error };
  });
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw refuse.notFound('Call');
  });
  app.addHook('onResponse', (request, reply, done) => {
    const { pass, method } = request;
    const status = reply.statusCode;
    if (pass && status === 401) {
      admission.forget(request);
    }
    // The route's pattern, not the address: a query may hold a name or a position.
    const route = request.routeOptions.url;
    const ms = Math.round(reply.elapsedTime);
    log.info({ org: pass?.orgId, user: pass?.userId, method, route, status, ms });
    done();
  });

  await app.register(compress, { encodings: ['gzip'], globalDecompression: false, threshold: 512 });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'ISP Field Workforce', version: options.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  mountRoutes(app, options.routes, options);
  if (options.appDir) {
    serveBrowserApp(app, options.appDir);
  }
  return app;
}
