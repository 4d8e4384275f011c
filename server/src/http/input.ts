import { limits } from '@mizan/domain/limits';
import { Refusal, type FieldProblems } from '@mizan/domain/refusals';
import { json } from 'express';
import { ValidationError, type AnySchema, type InferType } from 'yup';

export function trimStrings(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.trim() : value;
}

export const readJson = json({ limit: limits.bodyBytes, reviver: trimStrings });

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
