/** A calendar day in the company's time zone, as YYYY-MM-DD. Days sort as text. */
export type Day = string;

export interface Period {
  from: Day;
  to: Day;
}

export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const clocks = new Map<string, Intl.DateTimeFormat>();

// Numeric fields only: zone offsets, which date libraries ask Intl for, need polyfills on Hermes.
function clockOf(timeZone: string): Intl.DateTimeFormat {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
  clocks.set(timeZone, clock);
  return clock;
}

/** What a clock in that zone shows, as YYYY-MM-DDTHH:mm:ss. */
export function localTimeOf(instant: Date, timeZone: string): string {
  const [month, day, year, hour, minute, second] = clockOf(timeZone).format(instant).split(/\D+/);
  return `${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}:${second}`;
}

export function dayOf(instant: Date, timeZone: string): Day {
  return localTimeOf(instant, timeZone).slice(0, 10);
}

export function isDay(text: string): boolean {
  const isReadable = /^(19|20)\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text));
  return isReadable && shiftDay(text, 0) === text;
}

export function shiftDay(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

/** The month as YYYY-MM. */
export function monthOf(day: Day): string {
  return day.slice(0, 7);
}

export function monthSoFar(today: Day): Period {
  return { from: `${monthOf(today)}-01`, to: today };
}
