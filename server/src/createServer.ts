import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { createStreams } from './changes/streams';
import { answerError, answerNotFound } from './http/errors';
import { mountRoutes } from './http/mountRoutes';
import { createRates } from './http/rates';
import { routers, routes } from './routes';
import type { ServerParts, Services } from './services';

export function createServer(parts: ServerParts): { app: Express; services: Services } {
  const services = { ...parts, streams: createStreams(), rates: createRates(parts.clock) };
  const app = express();
  app.disable('etag');
  app.use(helmet());
  // For a sync or a report's file. The quickest level already saves most of the bytes.
  app.use(compression({ threshold: '64kb', level: 1 }));

  app.get('/health', (_request, response) => {
    response.json({ status: 'ok' });
  });
  for (const createRouter of routers) app.use(createRouter(services));
  mountRoutes(app, services, routes);

  app.use(answerNotFound);
  app.use(answerError(parts.log));
  return { app, services };
}
