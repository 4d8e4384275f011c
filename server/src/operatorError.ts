import { ValidationError } from 'yup';

/** Something that whoever runs the server can put right. It is printed without a stack. */
export class OperatorError extends Error {}

/** Runs one of the server's programs. A failure is printed under `heading`, and ends the process. */
export function runProgram(heading: string, program: () => Promise<void>): void {
  program().catch((error: unknown) => {
    console.error([heading, ...explain(error)].join('\n  '));
    process.exit(1);
  });
}

// Never the error object itself: a ValidationError holds every setting, secrets included.
function explain(error: unknown): string[] {
  if (ValidationError.isError(error)) return error.errors;
  if (error instanceof OperatorError) return error.message.split('\n');
  return [error instanceof Error ? (error.stack ?? error.message) : String(error)];
}
