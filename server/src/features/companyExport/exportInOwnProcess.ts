import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

// Node's default takes far more memory, for little more speed.
const HEAP_LIMIT = '--max-semi-space-size=4';

/** The zip that `exportCompany` makes, made where no sale waits for it. */
export async function* exportInOwnProcess(
  dataDir: string,
  ownerId: string,
): AsyncGenerator<Buffer> {
  const program = ['--require', require.resolve('tsx/cjs'), require.resolve('./exportProgram.ts')];
  const child = spawn(process.execPath, [HEAP_LIMIT, ...program, dataDir, ownerId]);
  await once(child, 'spawn');
  const ended = Promise.all([once(child, 'exit'), text(child.stderr)]);
  try {
    yield* child.stdout;
    const [[code, signal], problem] = await ended;
    // Thrown, so that half a zip never ends as a whole answer does.
    if (code !== 0) throw new Error(problem || `The export's process ended: ${signal ?? code}`);
  } finally {
    child.kill();
  }
}
