import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { Refusal } from '@mizan/domain/refusals';
import type { Answer, Job } from './files/main';
import type { FileToRead, ReadFile } from './files/readImport';
import type { ListToWrite } from './files/writeWorkbook';

// Files are read and written one at a time, in a process that ends when it is idle. A thread would
// not do: much of its memory stays with the server after it has ended.

const MAX_JOBS = 5;
const IDLE_MS = 1000;
const HEAP_LIMITS = ['--max-old-space-size=128', '--max-semi-space-size=2'];

let child: ChildProcess | undefined;
let idleTimer: NodeJS.Timeout | undefined;
let lastJob: Promise<unknown> = Promise.resolve();
let jobCount = 0;

export const readInFileProcess = (read: FileToRead): Promise<ReadFile> => runInTurn({ read });
export const writeInFileProcess = (write: ListToWrite): Promise<Uint8Array> => runInTurn({ write });

async function runInTurn<Result>(job: Job): Promise<Result> {
  if (jobCount === MAX_JOBS) throw new Refusal('tooManyRequests');
  jobCount += 1;
  clearTimeout(idleTimer);
  const result = lastJob.then(() => run<Result>(job));
  lastJob = Promise.allSettled([result]).then(() => {
    jobCount -= 1;
    if (jobCount === 0) idleTimer = setTimeout(stop, IDLE_MS).unref();
  });
  return result;
}

function run<Result>(job: Job): Promise<Result> {
  const running = child?.connected ? child : start();
  child = running;
  return new Promise<Result>((resolve, reject) => {
    running.once('message', (answer: Answer<Result>) => {
      if ('result' in answer) resolve(answer.result);
      else reject('error' in answer ? answer.error : new Refusal(answer.refusal, answer.fields));
    });
    running.once('exit', (code, signal) => {
      const isOutOfMemory = signal === 'SIGABRT';
      reject(
        isOutOfMemory
          ? new Refusal('fileTooLarge')
          : new Error(`The file process ended: ${signal ?? code}`),
      );
    });
    running.once('error', reject);
    running.send(job, (error) => error && reject(error));
  }).finally(() => {
    for (const event of ['message', 'exit', 'error']) running.removeAllListeners(event);
  });
}

function start(): ChildProcess {
  const started = fork(path.join(__dirname, 'files/main.ts'), {
    execArgv: ['--require', require.resolve('tsx/cjs'), ...HEAP_LIMITS],
    serialization: 'advanced',
  });
  // It must not keep a closed server's process alive.
  started.unref();
  started.channel?.unref();
  return started;
}

function stop(): void {
  child?.kill();
  child = undefined;
}
