import { useWindowDimensions } from 'react-native';
import { LARGEST_TEXT_SCALE } from './tokens';

/** How many times its own size the phone sets text. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, LARGEST_TEXT_SCALE);
}
