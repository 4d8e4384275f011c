import {
  boolean,
  number,
  object,
  string,
  type NumberSchema,
  type ObjectShape,
  type StringSchema,
} from 'yup';
import { isDay } from '../days';
import { limits } from '../limits';
import { FULL_RATE } from '../money';

// Every message here is a code, which the phone words in Arabic.

/** An object that must be there and has no other fields. */
export function exactly<Shape extends ObjectShape>(shape: Shape) {
  return object(shape).exact('unknownField').required('required');
}

export function text(maxLength: number): StringSchema {
  // Forms trim here. The server checks strictly, which skips this, and trims as it parses.
  return string()
    .transform((value: string | null) => value?.trim() ?? value)
    .max(maxLength, 'tooLong');
}

export function requiredText(maxLength: number): StringSchema<string> {
  return text(maxLength).required('required').matches(/\S/, 'required');
}

export function choice<Value extends string>(
  values: readonly Value[],
): StringSchema<Value | undefined> {
  return string<Value>().oneOf(values, 'invalid');
}

export function integer(min: number, max: number): NumberSchema {
  const belowMin = min === 1 ? 'mustBePositive' : 'tooSmall';
  return number()
    .typeError('notANumber')
    .integer('notANumber')
    .min(min, belowMin)
    .max(max, 'tooLarge');
}

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const TIME_WITH_ZONE = /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-][01]\d:[0-5]\d)$/;

function isInstant(value: string): boolean {
  return isDay(value.slice(0, 10)) && TIME_WITH_ZONE.test(value.slice(10));
}

export const id = string().matches(UUID, 'invalid');
export const requiredId = id.required('required');
export const name = requiredText(limits.nameLength);
export const note = text(limits.noteLength);
export const email = text(254).email('invalidEmail');
export const phone = text(32).matches(
  /^[\d٠-٩۰-۹+()\s.\-\u200E\u200F\u202A-\u202E]{5,}$/,
  'invalidPhone',
);
export const flag = boolean();
export const amount = integer(0, limits.amount);
export const positiveAmount = integer(1, limits.amount);
export const quantity = integer(1, limits.quantity);
export const rate = integer(0, FULL_RATE);
export const day = string().test('day', 'invalidDate', (value) => value == null || isDay(value));
export const instant = string().test(
  'instant',
  'invalidDate',
  (value) => value == null || isInstant(value),
);

/** A yes or no in a query string, where everything is text. */
export const queryFlag = choice(['true', 'false']);

export const noInput = exactly({});
