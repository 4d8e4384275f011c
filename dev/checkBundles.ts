// Fails if a phone bundle is too large, or holds anything but the app, the domain and their libraries.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MOST_MEGABYTES = 6;
const exportDir = process.argv[2] ?? 'app/dist';

for (const platform of ['ios', 'android']) {
  const dir = path.join(exportDir, '_expo/static/js', platform);
  const sources = readdirSync(dir)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file): string[] => JSON.parse(readFileSync(path.join(dir, file), 'utf8')).sources);

  if (!sources.includes('/app/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list the app`);
  }
  const strays = sources.filter((source) => /^\/(dev|tests|bench|server)\//.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);

  const bytecode = readdirSync(dir).find((file) => file.endsWith('.hbc'));
  if (!bytecode) throw new Error(`The ${platform} export has no Hermes bytecode`);
  const megabytes = statSync(path.join(dir, bytecode)).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(2)} MB`);
  if (megabytes >= MOST_MEGABYTES) throw new Error(`The ${platform} bundle is too large`);
}
