import { isSaudi } from '@mizan/domain/saudiNumbers';
import { useProfile } from '../../data/profile';

/** Which keyboard a tax number opens. Outside Saudi Arabia some have letters. */
export function useTaxNumberKind(): 'digits' | 'code' {
  return isSaudi(useProfile().company) ? 'digits' : 'code';
}
