import path from 'node:path';
import { ports } from './addresses';
import { createDevServer } from './createDevServer';

const app = createDevServer(path.join(__dirname, '../.data'), {
  async send({ to, text }) {
    const code = /^\d{6}$/m.exec(text)?.[0];
    console.log(code ? `Sign-in code for ${to}: ${code}` : `Invitation for ${to}`);
  },
});

app.listen(ports.server, (error) => {
  if (error) throw error;
  console.log('Ready. Delete .data to start the demo company afresh.');
});
