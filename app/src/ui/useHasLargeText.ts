import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_SCALE = 1.3;

/** True where the phone's text is too large for two things to stand side by side. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
}
