import { Refusal, type FieldProblems, type RefusalCode } from '@mizan/domain/refusals';
import { readImport, type FileToRead, type ReadFile } from './readImport';

export { writeWorkbook } from './writeWorkbook';

/** A thrown refusal would lose its class between threads, so it travels as an answer. */
export type ReadAnswer = ReadFile | { refusal: RefusalCode; fields?: FieldProblems };

export function readFile(file: FileToRead): ReadAnswer {
  try {
    return readImport(file);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: error.code, fields: error.fields };
  }
}
