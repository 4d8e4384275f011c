import type { ReturnableDocument } from '@mizan/domain/api/returns';
import type { ReactNode } from 'react';
import { openRecord } from '../../navigation/openRecord';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { ListRow } from '../../ui/lists/ListRow';
import { recordTitle } from '../../ui/recordTitle';
import { PartyLink } from '../parties/PartyLink';
import { DocumentLines } from './DocumentLines';
import { Settlements } from './Settlements';
import { strings } from './strings';

/** The party, lines, returns and payments of an invoice or a bill. */
export function DocumentBody({ document }: { document: ReturnableDocument }): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const { status, partyId, party, lines, paid, returns } = document;
  const settlements = document.settlements.filter(
    ({ documentId }) => !returns.some(({ id }) => id === documentId),
  );

  return (
    <>
      {partyId && party && <PartyLink id={partyId} name={party.name} />}
      <DocumentLines
        lines={lines}
        totals={document}
        paid={status === 'draft' ? undefined : paid}
        paidLabel={returns.length > 0 ? strings.paidAndReturned : strings.paid}
      />
      <RowGroup title={strings.returns}>
        {returns.map((each) => (
          <ListRow
            key={each.id}
            title={recordTitle(each, format)}
            details={[format.day(each.date), each.note]}
            amount={each.total}
            onPress={() => openRecord(navigation, each.kind, each.id)}
          />
        ))}
      </RowGroup>
      <Settlements title={strings.settlements} settlements={settlements} />
    </>
  );
}
