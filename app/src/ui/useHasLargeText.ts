import { useTextScale } from './useTextScale';

const LARGE_TEXT_SCALE = 1.3;

/** True where the phone's text is too large for two things to stand side by side. */
export function useHasLargeText(): boolean {
  return useTextScale() >= LARGE_TEXT_SCALE;
}
