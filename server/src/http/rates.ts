import { MINUTE_MS } from '@mizan/domain/days';
import { Refusal } from '@mizan/domain/refusals';

export interface Rates {
  /** Counts one request by that user or website, and refuses it if the minute's are used up. */
  count(callerId: string, perMinute: number): void;
}

export function createRates(clock: () => Date): Rates {
  const counts = new Map<string, number>();
  let countedMinute = 0;

  return {
    count(callerId, perMinute) {
      const minute = Math.floor(clock().getTime() / MINUTE_MS);
      if (minute !== countedMinute) counts.clear();
      countedMinute = minute;

      const count = (counts.get(callerId) ?? 0) + 1;
      if (count > perMinute) throw new Refusal('tooManyRequests');
      counts.set(callerId, count);
    },
  };
}
