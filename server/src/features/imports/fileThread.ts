import path from 'node:path';
import { Refusal } from '@mizan/domain/refusals';
import { Piscina } from 'piscina';
import type { FileToRead, ReadFile } from './files/readImport';
import type { ReadAnswer } from './files/worker';
import type { ListToWrite } from './files/writeWorkbook';

const MAX_WAITING_FILES = 4;
const filename = path.join(__dirname, 'files/worker.ts');

// One file at a time, on a thread that ends when it is idle and so gives its memory back.
let pool: Piscina | undefined;

function openPool(): Piscina {
  pool ??= new Piscina({
    execArgv: ['--require', require.resolve('tsx/cjs')],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 1000,
    resourceLimits: { maxOldGenerationSizeMb: 160, maxYoungGenerationSizeMb: 8 },
  });
  if (pool.queueSize >= MAX_WAITING_FILES) throw new Refusal('tooManyRequests');
  return pool;
}

export async function readOffThread(file: FileToRead): Promise<ReadFile> {
  const answer: ReadAnswer = await openPool()
    .run(file, { filename, name: 'readFile' })
    .catch(refuseIfOutOfMemory);
  if ('refusal' in answer) throw new Refusal(answer.refusal, answer.fields);
  return answer;
}

export function writeOffThread(list: ListToWrite): Promise<Uint8Array> {
  return openPool().run(list, { filename, name: 'writeWorkbook' }).catch(refuseIfOutOfMemory);
}

function refuseIfOutOfMemory(error: NodeJS.ErrnoException): never {
  throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new Refusal('fileTooLarge') : error;
}
