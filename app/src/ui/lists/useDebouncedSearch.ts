import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** The search as it stood at the last pause in typing, so the server is not asked per letter. */
export function useDebouncedSearch(search: string): string | undefined {
  const [settled, setSettled] = useState(search);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(search), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [search]);
  return settled.trim() || undefined;
}
