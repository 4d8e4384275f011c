const PAUSE_MS = 400;
// A scanner takes about a tenth of this and a quick thumb twice it, which leaves room for a slow phone.
const MOST_MS_PER_KEY = 90;
const SHORTEST_CODE = 6;

interface Scan {
  code: string;
  /** What the field showed before the code ran into it. */
  textBefore: string;
}

interface ScanWatch {
  /** The field has taken the focus, and its text is selected. */
  start(): void;
  noteKey(textBefore: string): void;
  /** Enter has arrived. Answers with the scan that it ends, if it ends one. */
  end(text: string): Scan | undefined;
}

/** Tells a scanner that types from a person, by its run of quick keys that ends in Enter. */
export function createScanWatch(now: () => Date): ScanWatch {
  let run: { textBefore: string; position: number; startedAt: number } | undefined;
  let lastKeyAt = 0;

  return {
    start() {
      run = undefined;
    },

    noteKey(textBefore) {
      const time = now().getTime();
      if (!run || time - lastKeyAt >= PAUSE_MS) {
        // The first run replaces the selected text, and a later one follows what was typed.
        run = { textBefore, position: run ? textBefore.length : 0, startedAt: time };
      }
      lastKeyAt = time;
    },

    end(text) {
      if (!run) return undefined;
      const code = text.slice(run.position);
      const isQuick = now().getTime() - run.startedAt <= code.length * MOST_MS_PER_KEY;
      if (!isQuick || code.length < SHORTEST_CODE) return undefined;
      return { code, textBefore: run.textBefore };
    },
  };
}
