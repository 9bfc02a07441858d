import path from 'node:path';
import helmet from '@fastify/helmet';
import files from '@fastify/static';
import { refuse } from '@workforce/domain';
import type { FastifyInstance } from 'fastify';

const POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  // react-native-web writes its style sheets at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'"],
  connectSrc: ["'self'", 'blob:'],
  workerSrc: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

const HASHED_NAME = /[0-9a-f]{8,}\.\w+$/;

/** Serves the browser build under /app/. Any path there that is not a file is a screen. */
export function serveBrowserApp(app: FastifyInstance, appDir: string): void {
  const schema = { hide: true };
  app.get('/', { schema }, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', { schema }, (_request, reply) => reply.redirect('/app/'));
  app.register(
    async scope => {
      await scope.register(helmet, {
        contentSecurityPolicy: { useDefaults: false, directives: POLICY },
        strictTransportSecurity: false,
      });
      await scope.register(files, {
        root: path.resolve(appDir),
        cacheControl: false,
        setHeaders: (response, file) =>
          response.setHeader(
            'cache-control',
            HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      });
      scope.setNotFoundHandler((request, reply) => {
        if (request.method !== 'GET' || !request.headers.accept?.includes('text/html')) {
          throw refuse.notFound('File');
        }
        return reply.sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
