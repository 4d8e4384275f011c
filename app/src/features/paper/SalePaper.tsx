import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { preferencesAtom, type Preferences } from '../../data/atoms';
import type { EntryOf } from '../../data/outbox';
import { changePreferences, usePhone } from '../../data/phone';
import { useProfile } from '../../data/profile';
import { useWorkspace } from '../../data/workspace';
import { Card } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { ChoiceInput } from '../../ui/forms/ChoiceField';
import type { Option } from '../../ui/options';
import { PaperButtons } from './PaperButtons';
import type { PrintedSale } from './printedSale';
import { readQueuedSale } from './queuedSale';
import { ROLL_MILLIMETRES, saleReceipt } from './saleReceipt';
import { saleSheet } from './saleSheet';
import { strings } from './strings';

/** Shares or prints an invoice or a credit note. */
export function SalePaper({ sale }: { sale: PrintedSale }): ReactNode {
  return <SizeAndButtons readSale={async () => sale} />;
}

export function QueuedSalePaper({ entry }: { entry: EntryOf<'invoice'> }): ReactNode {
  const workspace = useWorkspace();
  const { company } = useProfile();
  return <SizeAndButtons readSale={() => readQueuedSale(workspace, company, entry)} />;
}

function SizeAndButtons({ readSale }: { readSale(): Promise<PrintedSale> }): ReactNode {
  const phone = usePhone();
  const format = useFormat();
  const { paperSize = 'a4' } = useAtomValue(preferencesAtom);
  const layOut = paperSize === 'a4' ? saleSheet : saleReceipt;
  const sizes: Option<Preferences['paperSize']>[] = [
    { value: 'a4', label: strings.a4 },
    { value: 'receipt', label: strings.receipt(format.digits(ROLL_MILLIMETRES)) },
  ];

  return (
    <Card>
      <ChoiceInput
        options={sizes}
        value={paperSize}
        onChange={(size) => changePreferences(phone, { paperSize: size })}
      />
      <PaperButtons layOut={async (issuer) => layOut(await readSale(), issuer)} />
    </Card>
  );
}
