import { Refusal, type FieldProblems, type RefusalCode } from '@mizan/domain/refusals';
import { readImport, type FileToRead } from './readImport';
import { writeWorkbook, type ListToWrite } from './writeWorkbook';

// The entry point of the process that reads and writes files for the server.

export type Job = { read: FileToRead } | { write: ListToWrite };

/** A thrown refusal would lose its class between processes, so it travels as an answer. */
export type Answer<Result> =
  { result: Result } | { refusal: RefusalCode; fields?: FieldProblems } | { error: unknown };

function answer(job: Job): Answer<object> {
  try {
    return { result: 'read' in job ? readImport(job.read) : writeWorkbook(job.write) };
  } catch (error) {
    return error instanceof Refusal ? { refusal: error.code, fields: error.fields } : { error };
  }
}

process.on('message', (job: Job) => process.send?.(answer(job)));
