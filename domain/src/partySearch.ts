import type { PartyChanges } from './api/parties';
import { toSearchText } from './arabicText';
import { phoneSpellings } from './phones';

/** What finds a party, on the server and on a phone alike. */
export function partySearchText({ name, phone, taxNo }: PartyChanges): string {
  return toSearchText(name, taxNo, ...phoneSpellings(phone));
}
