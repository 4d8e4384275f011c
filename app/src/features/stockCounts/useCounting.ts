import type { Product } from '@mizan/domain/api/products';
import { limits } from '@mizan/domain/limits';
import { ONE_UNIT } from '@mizan/domain/money';
import { Refusal } from '@mizan/domain/refusals';
import { useRef, useState } from 'react';
import type { CountedLine, UnsentCount } from '../../data/countedLines';
import { useDevice } from '../../data/phone';
import { UserError } from '../../ui/errorText';
import { strings } from './strings';

interface Counting {
  lines: CountedLine[];
  /** Answers with the product's quantity so far. */
  addOne(product: Product): Promise<number>;
  /** Brings the product's line to the top, to be typed in. */
  bringUp(product: Product): Promise<unknown>;
  recount(line: CountedLine, qty: number | null): Promise<unknown>;
  remove(line: CountedLine): Promise<unknown>;
}

/** Shows each change at once and stores it as it is made, so that a restart loses nothing. */
export function useCounting(unsent: UnsentCount, storedLines: CountedLine[]): Counting {
  const { now } = useDevice();
  const [lines, setLines] = useState(storedLines);
  // Two scans can come between one render and the next.
  const latest = useRef(storedLines);
  const otherThan = (id: string): CountedLine[] => latest.current.filter((line) => line.id !== id);

  function show(next: CountedLine[]): void {
    latest.current = next;
    setLines(next);
  }

  function lineOf({ id, name, unit, isService }: Product): CountedLine {
    if (isService) throw new Refusal('serviceHasNoStock');
    if (otherThan(id).length >= limits.lines) throw new UserError(strings.full);
    const earlier = latest.current.find((line) => line.id === id);
    return earlier ?? { id, name, unit, qty: null, countedAt: now().toISOString() };
  }

  function putFirst(line: CountedLine): Promise<unknown> {
    show([line, ...otherThan(line.id)]);
    return unsent.put(line);
  }

  return {
    lines,
    bringUp: async (product) => putFirst(lineOf(product)),

    // The line keeps its time, since what was scanned earlier may have been sold by now.
    async addOne(product) {
      const line = lineOf(product);
      const qty = (line.qty || 0) + ONE_UNIT;
      await putFirst({ ...line, qty });
      return qty;
    },

    recount(line, qty) {
      const recounted = { ...line, qty, countedAt: now().toISOString() };
      show(latest.current.map((each) => (each.id === line.id ? recounted : each)));
      return unsent.put(recounted);
    },

    remove({ id }) {
      show(otherThan(id));
      return unsent.remove(id);
    },
  };
}
