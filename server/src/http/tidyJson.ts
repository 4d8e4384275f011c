import { limits } from '@mizan/domain/limits';
import { Refusal } from '@mizan/domain/refusals';

/**
 * Trims every text of a parsed body, in place. Deep nesting and long lists are refused here, since
 * validation would overflow the stack on the one and check every element of the other.
 */
export function tidyJson(value: unknown, field = 'request', depth = 0): unknown {
  // SQLite ends a text at a NUL, and cannot store half of a surrogate pair.
  if (typeof value === 'string') return value.replace(/[\0\p{Cs}]/gu, '').trim();
  if (!hasFields(value)) return value;

  if (depth >= limits.bodyDepth) throw new Refusal('invalidInput', { request: 'invalid' });
  // Such an object throws when a schema compares it with a neighbouring field.
  if (Object.hasOwn(value, 'toString')) throw new Refusal('invalidInput', { [field]: 'invalid' });
  if (Array.isArray(value) && value.length > limits.lines) {
    throw new Refusal('invalidInput', { [field]: 'tooMany' });
  }

  for (const key of Object.keys(value)) value[key] = tidyJson(value[key], key, depth + 1);
  return value;
}

function hasFields(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
