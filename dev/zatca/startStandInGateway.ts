import { once } from 'node:events';
import express, { type Request, type RequestHandler } from 'express';
import { pino } from 'pino';
import { createEInvoicingParts } from '../../server/src/features/eInvoicing/createEInvoicingParts';
import type { Connection } from '../../server/src/features/eInvoicing/gateway/call';
import type { EInvoicingParts } from '../../server/src/features/eInvoicing/parts';
import { createAuthority, verdict, type Answer, type Caller, type Stage } from './createAuthority';

/** A status to answer with; `lost` takes the call and drops the line; `silence` never answers. */
type Mishap = number | 'lost' | 'silence';

export interface StandInGateway {
  url: string;
  /** Every call so far, oldest first. */
  calls: Pick<Request, 'method' | 'path' | 'headers' | 'body'>[];
  /** What befalls the next calls, one each. Undefined leaves a call alone. */
  answerNext(...mishaps: (Mishap | undefined)[]): void;
  /** The server's real client and vault, aimed at this gateway. */
  connect(connection?: Partial<Connection>, keySecret?: string): EInvoicingParts;
  close(): void;
}

/** The tax authority's gateway, on loopback. It verifies each hash, stamp, QR and link of the chain. */
export async function startStandInGateway(clock = (): Date => new Date()): Promise<StandInGateway> {
  const authority = createAuthority(clock);
  const calls: StandInGateway['calls'] = [];
  const mishaps: (Mishap | undefined)[] = [];

  function open(handle: (request: Request) => Answer): RequestHandler {
    return (request, response) => {
      const { method, path, headers, body } = request;
      calls.push({ method, path, headers, body });
      const mishap = mishaps.shift();
      if (mishap === 'silence') return;
      const answer = typeof mishap === 'number' ? forced(mishap, request, handle) : handle(request);
      if (mishap === 'lost') response.destroy();
      else response.status(answer.status).json(answer.body);
    };
  }

  function forced(status: number, request: Request, handle: (request: Request) => Answer): Answer {
    if (status === 202) return verdict(202, { ...handle(request).body, warnings: ['BR-KSA-F-08'] });
    if (status === 400) return verdict(400, { errors: ['BR-KSA-44'] });
    if (status === 428) return { status, body: { value: grant('trial', request).body } };
    return { status };
  }

  function guarded(
    stage: Stage,
    handle: (caller: Caller, request: Request) => Answer,
  ): RequestHandler {
    return open((request) => {
      const caller = authority.authenticate(stage, request.get('Authorization') ?? '');
      return caller ? handle(caller, request) : { status: 401 };
    });
  }

  const grant = (stage: Stage, request: Request): Answer =>
    authority.grant(stage, request.get('OTP'), request.body.csr);
  const take = (way: 'reporting' | 'clearance'): RequestHandler =>
    guarded('production', (caller, { body }) => authority.take(caller, body, way));

  const routes = express
    .Router()
    .use(requireVersion, express.json({ limit: '20mb' }))
    .post(
      '/compliance',
      open((request) => grant('trial', request)),
    )
    .post(
      '/compliance/invoices',
      guarded('trial', (caller, { body }) => authority.tryDocument(caller, body)),
    )
    .post(
      '/production/csids',
      guarded('trial', (caller, { body }) => authority.goLive(caller, body.compliance_request_id)),
    )
    .patch(
      '/production/csids',
      guarded('production', (_caller, request) => grant('production', request)),
    )
    .post('/invoices/reporting/single', take('reporting'))
    .post('/invoices/clearance/single', take('clearance'));

  const listener = express().use('/:environment', routes).listen(0, '127.0.0.1').unref();
  await once(listener, 'listening');
  const address = listener.address();
  const url = `http://127.0.0.1:${typeof address === 'object' && address?.port}/core`;

  return {
    url,
    calls,
    answerNext: (...next) => void mishaps.push(...next),
    connect: (connection, keySecret = 'a secret that guards only stand-in keys') =>
      createEInvoicingParts(
        { url, fetch, log: pino({ level: 'error' }), ...connection },
        keySecret,
      ),
    close: () => listener.close().closeAllConnections(),
  };
}

const requireVersion: RequestHandler = (request, response, next) => {
  if (request.get('Accept-Version') === 'V2') next();
  else response.sendStatus(406);
};
