import type { CompanyChanges, CompanySettings } from '@mizan/domain/api/companySettings';
import { useServerRecord } from '../../data/reads';
import { useSend } from '../../data/writes';

/** False until the server says otherwise. */
export function useCanChangeCurrency(): boolean {
  return useServerRecord<CompanySettings>('/company').data?.isCurrencyFixed === false;
}

export function useChangeCompany(): (changes: CompanyChanges) => Promise<CompanySettings> {
  const send = useSend();
  return (changes) => send('PATCH', '/company', changes);
}
