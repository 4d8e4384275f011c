import path from 'node:path';
import { ports } from './addresses';
import { createDevServer } from './createDevServer';

const app = createDevServer(path.join(__dirname, '../.data'), {
  async send({ to, text }) {
    console.log(`Sign-in code for ${to}: ${/\d{6}/.exec(text)?.[0]}`);
  },
});

app.listen(ports.server, (error) => {
  if (error) throw error;
  console.log('Ready. Delete .data to start the demo company afresh.');
});
