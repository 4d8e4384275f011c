import { Refusal, type FieldProblems, type RefusalCode } from '@mizan/domain/refusals';
import { FileAnswer } from './fileAnswer';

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
  | { json: object }
  | { mediaType: string; bytes: Uint8Array }
  | { refusal: RefusalCode; fields?: FieldProblems };

export function toOutcome(read: () => object): Outcome {
  try {
    const answer = read();
    return answer instanceof FileAnswer ? { ...answer } : { json: answer };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: error.code, fields: error.fields };
  }
}

export function fromOutcome(outcome: Outcome): object {
  if ('refusal' in outcome) throw new Refusal(outcome.refusal, outcome.fields);
  if ('json' in outcome) return outcome.json;
  const { buffer, byteOffset, length } = outcome.bytes;
  return new FileAnswer(outcome.mediaType, Buffer.from(buffer, byteOffset, length));
}
