import { Refusal, type FieldProblems } from '@mizan/domain/refusals';
import { ValidationError, type AnySchema, type InferType } from 'yup';

// Strict, because yup would otherwise cast "1 2" to 12.
export function validate<Schema extends AnySchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  try {
    return schema.validateSync(input, { strict: true, abortEarly: false, disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new Refusal('invalidInput', problemsOf(error));
  }
}

function problemsOf(error: ValidationError): FieldProblems {
  const problems: FieldProblems = {};
  for (const { path, type, message } of error.inner) {
    const isWrongType = type === 'typeError' || type === 'nullable';
    problems[path || 'request'] ??= isWrongType ? 'invalid' : message;
  }
  return problems;
}
