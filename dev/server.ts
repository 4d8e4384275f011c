import path from 'node:path';
import type { Mailer } from '../server/src/mailer';
import { ports } from './addresses';
import { createDevServer } from './createDevServer';
import { PORTAL_CODE } from './zatca/createAuthority';
import { startStandInGateway } from './zatca/startStandInGateway';

const mailer: Mailer = {
  async send({ to, text }) {
    const code = /^\d{6}$/m.exec(text)?.[0];
    console.log(code ? `Sign-in code for ${to}: ${code}` : `Invitation for ${to}`);
  },
};

async function start(): Promise<void> {
  const gateway = await startStandInGateway();
  const app = createDevServer(path.join(__dirname, '../.data'), mailer, gateway.connect());
  app.listen(ports.server, (error) => {
    if (error) throw error;
    console.log('Ready. Delete .data to start the demo company afresh.');
    console.log(`The stand-in tax gateway's one-time code is ${PORTAL_CODE}.`);
  });
}

void start();
