import { Refusal, type FieldProblems, type RefusalCode } from '@mizan/domain/refusals';
import { FileAnswer } from './fileAnswer';
import { spool, type SpooledFile } from './spool';

/** A GET that is answered on another thread, so that no sale waits for it. */
export interface LongRead {
  path: string;
  userId: string;
  now: Date;
  query: object;
  id: string;
}

/** An answer or a refusal as plain data, since no class survives the way between threads. */
export type Outcome =
  { json: object } | { file: SpooledFile } | { refusal: RefusalCode; fields?: FieldProblems };

export function toOutcome(read: () => object, spoolFolder: string): Outcome {
  try {
    const answer = read();
    return answer instanceof FileAnswer ? { file: spool(answer, spoolFolder) } : { json: answer };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: error.code, fields: error.fields };
  }
}
