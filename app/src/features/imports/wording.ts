import type { RowProblem } from '@mizan/domain/api/imports';
import { groupThousands } from '@mizan/domain/money';
import { fieldProblemText } from '../../ui/errorText';
import type { Format } from '../../ui/format';
import { cellProblems, strings } from './strings';

export function wholeNumber(format: Format, count: number): string {
  return format.digits(groupThousands(String(count)));
}

/** Keeps a cell's text in its own direction, whichever that is, inside Arabic text. */
export function isolated(text: string): string {
  return `\u2068${text}\u2069`;
}

export function causeOf(format: Format, { code, repeats }: RowProblem): string {
  if (repeats) return strings.repeats(format.digits(repeats));
  return cellProblems[code] ?? fieldProblemText(code);
}
