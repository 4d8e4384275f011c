import { amountDue } from '@mizan/domain/aging';
import type { PartyKind } from '@mizan/domain/api/parties';
import type { AgedParty } from '@mizan/domain/api/reports';
import type { Day } from '@mizan/domain/days';
import { whatsAppUrl } from '@mizan/domain/phones';
import { useDevice } from '../../../data/phone';
import { useProfile } from '../../../data/profile';
import { useFormat } from '../../../ui/format';
import { strings } from '../strings';

/** Drafts a reminder in WhatsApp, for a customer who has something due today. */
export function useReminder(
  party: AgedParty,
  kind: PartyKind,
  asOf: Day | undefined,
): (() => Promise<void>) | undefined {
  const device = useDevice();
  const format = useFormat();
  const { company } = useProfile();
  if (kind !== 'customer' || asOf || amountDue(party) === 0) return undefined;

  const message = strings.reminder(party.name, format.money(amountDue(party)), company.name);
  // With no number, WhatsApp asks whom to send it to.
  const url =
    whatsAppUrl(party.phone ?? '', company.currency, message) ??
    `https://wa.me/?text=${encodeURIComponent(message)}`;
  return () => device.openUrl(url);
}
