import concurrently from 'concurrently';
import { localNetworkAddress, ports } from './addresses';
import { demoEmails } from './demo/team';

const host = localNetworkAddress();

// Offline, the Expo CLI asks nothing of the internet or of an Expo account.
const expoSettings = (serverHost: string): Record<string, string> => ({
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_SERVER_URL: `http://${serverHost}:${ports.server}`,
});

console.log(`
Mizan is starting. Ctrl-C stops it.

  Browser preview  http://localhost:${ports.preview}
  Phone            exp://${host}:${ports.phone}
  Server           http://localhost:${ports.server}

Sign in as ${Object.values(demoEmails).join(', ')}, or with
any other email to create a company. The code is printed here.
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'tsx watch --clear-screen=false dev/server.ts' },
    {
      name: 'phone',
      command: `expo start --port ${ports.phone}`,
      cwd: 'app',
      env: expoSettings(host),
    },
    {
      name: 'preview',
      command: `expo start --port ${ports.preview}`,
      cwd: 'dev/preview',
      env: expoSettings('localhost'),
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
result.catch(() => {
  process.exitCode = 1;
});
