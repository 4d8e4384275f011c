import type { Bill } from '@mizan/domain/api/bills';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Fact } from '../../ui/Fact';
import { leftToRight, useFormat } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { Loaded } from '../../ui/Loaded';
import { recordTitle } from '../../ui/recordTitle';
import { Screen } from '../../ui/Screen';
import { DocumentBody } from '../documents/DocumentBody';
import { DocumentFacts } from '../documents/DocumentFacts';
import { DraftButtons } from '../documents/DraftButtons';
import { statusChip } from '../documents/naming';
import { SettleButton } from '../documents/SettleButton';
import { ReturnActions } from '../returns/ReturnActions';
import { reopenDraft, toBillForm, toBillInput } from './billForm';
import { useBill, useSaveBill } from './queries';
import { strings } from './strings';

export function BillScreen({ route }: ScreenProps<'Bill'>): ReactNode {
  return <Loaded from={useBill(route.params.id)}>{(bill) => <BillDetail bill={bill} />}</Loaded>;
}

function BillDetail({ bill }: { bill: Bill }): ReactNode {
  const format = useFormat();
  const { supplierNumber, supplierDate } = bill;

  return (
    <Screen>
      <Headline
        title={bill.status === 'draft' ? strings.notReceived : recordTitle(bill, format)}
        amount={bill.total}
        chip={statusChip(bill)}
      />
      {bill.status === 'draft' && <DraftActions draft={bill} />}
      <SettleButton document={bill} />
      <DocumentBody document={bill} />
      <DocumentFacts document={bill}>
        <Fact
          label={strings.supplierNumber}
          value={supplierNumber && leftToRight(supplierNumber)}
        />
        <Fact label={strings.supplierDate} value={supplierDate && format.day(supplierDate)} />
      </DocumentFacts>
      <ReturnActions original={bill} />
    </Screen>
  );
}

function DraftActions({ draft }: { draft: Bill }): ReactNode {
  const navigation = useAppNavigation();
  const { company } = useProfile();
  const saveBill = useSaveBill();
  const initial = reopenDraft(draft);

  return (
    <DraftButtons
      draft={draft}
      postLabel={strings.receive}
      post={() => saveBill(toBillInput(toBillForm(initial, draft.lines, company), 'received'))}
      onEdit={() => navigation.navigate('BillEditor', { initial })}
    />
  );
}
